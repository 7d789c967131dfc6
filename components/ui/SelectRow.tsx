import {AppText, type Tone} from './AppText';
import {Icon} from './Icon';
import {ListRow} from './ListRow';

type Props = {
  label: string;
  value: string;
  tone?: Tone;
  detail?: string;
  testID?: string;
  onPress: () => void;
};

/** A labelled value that opens its picker. */
export const SelectRow = ({label, value, tone, ...props}: Props) => (
  <ListRow
    aria-label={`${label}: ${value}`}
    title={
      <>
        <AppText size="small" tone="muted">
          {label}
        </AppText>
        <AppText size="title" tone={tone}>
          {value}
        </AppText>
      </>
    }
    right={<Icon name="chevron-down" />}
    {...props}
  />
);
