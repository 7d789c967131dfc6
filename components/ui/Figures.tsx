import {StyleSheet, View} from 'react-native';
import {layout} from '../../stylesheets';
import {AppText, type Tone} from './AppText';

type Figure = {label: string; value: string | number; testID: string; tone?: Tone};

const styles = StyleSheet.create({
  figures: {justifyContent: 'space-around', columnGap: 16},
  figure: {alignItems: 'center'},
});

/** Large numbers side by side, each over its label. */
export const Figures = ({
  figures,
  size = 'figure',
}: {
  figures: Figure[];
  size?: 'figure' | 'heading';
}) => (
  <View style={[layout.wrap, styles.figures]}>
    {figures.map(({label, value, testID, tone = 'accent'}) => (
      <View key={testID} accessible style={styles.figure}>
        <AppText size={size} tone={tone} testID={testID}>
          {value}
        </AppText>
        <AppText tone="muted">{label}</AppText>
      </View>
    ))}
  </View>
);
