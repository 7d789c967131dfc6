import type {ReactNode} from 'react';
import {ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {GUTTER, layout, themedStyles} from '../../stylesheets';

const useStyles = themedStyles(colors => ({
  // With large text or an open keyboard, it scrolls rather than crowd out the screen.
  footer: {flexGrow: 0, maxHeight: '48%', backgroundColor: colors.panel},
  footerContent: {paddingHorizontal: GUTTER, paddingVertical: 8, gap: 6},
}));

/** Keeps a screen clear of notches and the home bar, with a footer in reach of the thumb. */
export const Screen = ({children, footer}: {children: ReactNode; footer?: ReactNode}) => {
  const styles = useStyles();
  // Not SafeAreaView, which keeps the bottom inset while the keyboard is up.
  const {bottom, left, right} = useSafeAreaInsets();
  return (
    <View
      role="main"
      style={[layout.fill, {paddingBottom: bottom, paddingLeft: left, paddingRight: right}]}>
      <View style={layout.fill}>{children}</View>
      {!!footer && (
        <ScrollView
          style={styles.footer}
          contentContainerStyle={styles.footerContent}
          keyboardShouldPersistTaps="handled"
          alwaysBounceVertical={false}>
          {footer}
        </ScrollView>
      )}
    </View>
  );
};
