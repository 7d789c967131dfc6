import {View} from 'react-native';
import {ProgressBar} from 'react-native-paper';
import {themedStyles, useColors} from '../../stylesheets';

const useStyles = themedStyles(colors => ({
  frame: {
    height: 12,
    borderRadius: 6,
    borderWidth: 1,
    borderColor: colors.outline,
    overflow: 'hidden',
  },
  track: {height: 10, backgroundColor: colors.page},
}));

export const Meter = ({label, fraction}: {label: string; fraction: number}) => {
  const styles = useStyles();
  return (
    <View style={styles.frame}>
      <ProgressBar
        aria-label={label}
        aria-valuenow={Math.floor(fraction * 100)}
        aria-busy={false}
        progress={fraction}
        // Set, not animated, so that it stays true while the thread is busy. Paper ignores a 0.
        animatedValue={fraction || Number.EPSILON}
        color={useColors().brand}
        style={styles.track}
      />
    </View>
  );
};
