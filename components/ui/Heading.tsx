import {StyleSheet, View} from 'react-native';
import {GUTTER, layout} from '../../stylesheets';
import {AppText} from './AppText';
import {CountPill} from './CountPill';

const styles = StyleSheet.create({
  heading: {paddingHorizontal: GUTTER, paddingTop: 18, paddingBottom: 4},
});

export const Heading = ({title, count}: {title: string; count?: number}) => (
  <View style={[layout.row, styles.heading]}>
    <AppText role="heading" size="heading" tone="accent" style={layout.shrink}>
      {title}
    </AppText>
    {count !== undefined && <CountPill count={count} />}
  </View>
);
