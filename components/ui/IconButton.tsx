import {StyleSheet} from 'react-native';
import {IconButton as PaperIconButton} from 'react-native-paper';
import {RADIUS, useColors} from '../../stylesheets';
import type {Tone} from './AppText';
import type {IconName} from './Icon';
import {useTapProps, type TapProps} from './Touchable';

type Props = TapProps & {label: string; icon: IconName; tone?: Tone};

const styles = StyleSheet.create({button: {margin: 0, borderRadius: RADIUS}});

export const IconButton = ({label, icon, tone = 'accent', ...props}: Props) => (
  <PaperIconButton
    icon={icon}
    iconColor={useColors()[tone]}
    accessibilityLabel={label}
    // It is large enough, and would take taps from its neighbour.
    hitSlop={0}
    {...useTapProps({...props, style: styles.button})}
  />
);
