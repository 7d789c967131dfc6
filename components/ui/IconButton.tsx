import {StyleSheet} from 'react-native';
import {RADIUS} from '../../stylesheets';
import type {Tone} from './AppText';
import {Icon, type IconName} from './Icon';
import {Touchable} from './Touchable';

type Props = {label: string; icon: IconName; tone?: Tone; onPress: () => void};

const styles = StyleSheet.create({
  button: {alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS},
});

export const IconButton = ({label, icon, tone, onPress}: Props) => (
  <Touchable aria-label={label} onPress={onPress} style={styles.button}>
    <Icon name={icon} tone={tone} />
  </Touchable>
);
