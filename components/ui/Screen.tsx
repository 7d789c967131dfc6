import type {ReactNode} from 'react';
import {ScrollView, View} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';
import {GUTTER, layout, themedStyles} from '../../stylesheets';

const useStyles = themedStyles(colors => ({
  // With large text or an open keyboard, it scrolls rather than crowd out the screen.
  footer: {flexGrow: 0, maxHeight: '48%', backgroundColor: colors.panel},
  footerContent: {paddingHorizontal: GUTTER, paddingVertical: 8, gap: 6},
}));

/** Keeps a screen clear of notches and the home bar, with a footer in reach of the thumb. */
export const Screen = ({children, footer}: {children: ReactNode; footer?: ReactNode}) => {
  const styles = useStyles();
  return (
    <SafeAreaView role="main" edges={['bottom', 'left', 'right']} style={layout.fill}>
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
    </SafeAreaView>
  );
};
