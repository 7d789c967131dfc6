import {StyleSheet, View} from 'react-native';
import {layout} from '../../stylesheets';
import {AppText, type Tone} from './AppText';
import {Icon} from './Icon';
import {Row} from './Row';

type Props = {
  label: string;
  value: string;
  tone?: Tone;
  detail?: string;
  testID?: string;
  onPress: () => void;
};

const styles = StyleSheet.create({row: {paddingVertical: 7}});

/** A labelled value that opens its picker. */
export const SelectRow = ({label, value, tone, detail, ...props}: Props) => (
  <Row aria-label={`${label}: ${value}`} style={styles.row} {...props}>
    <View style={layout.fill}>
      <AppText size="small" tone="muted">
        {label}
      </AppText>
      <AppText size="title" tone={tone}>
        {value}
      </AppText>
      {!!detail && (
        <AppText size="small" tone="muted">
          {detail}
        </AppText>
      )}
    </View>
    <Icon name="chevron-down" />
  </Row>
);
