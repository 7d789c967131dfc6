import {View} from 'react-native';
import {themedStyles} from '../../stylesheets';
import {AppText} from './AppText';

const useStyles = themedStyles(colors => ({
  pill: {
    minWidth: 40,
    alignItems: 'center',
    paddingHorizontal: 9,
    paddingVertical: 3,
    borderRadius: 12,
    backgroundColor: colors.brand,
  },
}));

export const CountPill = ({count}: {count: number}) => (
  <View style={useStyles().pill}>
    <AppText size="smallBold" tone="onBrand">
      {count}
    </AppText>
  </View>
);
