import {AppText} from './AppText';
import {Icon} from './Icon';
import {ListRow} from './ListRow';

type Props = {label: string; detail?: string; isChosen?: boolean; onPress: () => void};

export const OptionRow = ({label, isChosen, ...row}: Props) => (
  <ListRow
    title={<AppText size={isChosen ? 'title' : 'large'}>{label}</AppText>}
    right={isChosen && <Icon name="check" />}
    {...row}
  />
);
