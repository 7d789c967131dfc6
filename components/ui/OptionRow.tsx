import {AppText} from './AppText';
import {Icon} from './Icon';
import {ListRow} from './ListRow';

type Props = {label: string; detail?: string; isChosen?: boolean; onPress: () => void};

export const OptionRow = ({label, detail, isChosen, onPress}: Props) => (
  <ListRow
    title={<AppText size={isChosen ? 'title' : 'large'}>{label}</AppText>}
    description={
      !!detail && (
        <AppText size="small" tone="muted">
          {detail}
        </AppText>
      )
    }
    right={isChosen && <Icon name="check" />}
    onPress={onPress}
  />
);
