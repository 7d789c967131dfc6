import type {ReactNode} from 'react';
import {View} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';
import {GUTTER, layout, themedStyles} from '../../stylesheets';

const useStyles = themedStyles(colors => ({
  footer: {paddingHorizontal: GUTTER, paddingVertical: 8, gap: 6, backgroundColor: colors.panel},
}));

/** Keeps a screen clear of notches and the home bar, with a footer in reach of the thumb. */
export const Screen = ({children, footer}: {children: ReactNode; footer?: ReactNode}) => {
  const styles = useStyles();
  return (
    <SafeAreaView role="main" edges={['bottom', 'left', 'right']} style={layout.fill}>
      <View style={layout.fill}>{children}</View>
      {!!footer && <View style={styles.footer}>{footer}</View>}
    </SafeAreaView>
  );
};
