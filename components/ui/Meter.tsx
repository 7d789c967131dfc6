import {View} from 'react-native';
import {themedStyles} from '../../stylesheets';

const useStyles = themedStyles(colors => ({
  track: {
    height: 12,
    borderRadius: 6,
    borderWidth: 1,
    borderColor: colors.outline,
    overflow: 'hidden',
  },
  bar: {height: '100%', backgroundColor: colors.brand},
}));

/** Not animated, so that it stays true while the thread is busy. */
export const Meter = ({label, fraction}: {label: string; fraction: number}) => {
  const styles = useStyles();
  const percent = Math.floor(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}>
      <View style={[styles.bar, {width: `${percent}%`}]} />
    </View>
  );
};
