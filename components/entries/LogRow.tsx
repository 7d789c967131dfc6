import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {formatLogVolume, type Volume} from '../../models/volume';
import {layout} from '../../stylesheets';
import {AppText, type Tone} from '../ui/AppText';
import {Icon, type IconName} from '../ui/Icon';
import {Row} from '../ui/Row';

type Props = {
  logNumber: string;
  volume?: Volume;
  detail?: string | null;
  icon?: IconName;
  /** Of the icon and the detail. */
  tone?: Tone;
  /** For the few lines above a keyboard. */
  isCompact?: boolean;
  onPress?: () => void;
  children?: ReactNode;
};

const styles = StyleSheet.create({
  roomy: {paddingVertical: 7},
  compact: {paddingVertical: 0},
  line: {justifyContent: 'space-between', rowGap: 0},
});

export const LogRow = ({
  logNumber,
  volume,
  detail,
  icon,
  tone = 'muted',
  isCompact,
  onPress,
  children,
}: Props) => (
  <Row onPress={onPress} style={isCompact ? styles.compact : styles.roomy}>
    {icon && <Icon name={icon} tone={tone} />}
    <View style={layout.fill}>
      <View style={[layout.wrap, styles.line]}>
        <AppText size="title" style={layout.shrink}>
          {logNumber}
        </AppText>
        {volume !== undefined && <AppText>{formatLogVolume(volume)}</AppText>}
      </View>
      {!!detail && (
        <AppText size="small" tone={tone}>
          {detail}
        </AppText>
      )}
    </View>
    {children}
  </Row>
);
