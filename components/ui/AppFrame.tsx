import {useEffect, useMemo, useState, type ReactNode} from 'react';
import {Keyboard, KeyboardAvoidingView, Platform} from 'react-native';
import {SafeAreaInsetsContext, useSafeAreaInsets} from 'react-native-safe-area-context';
import {themedStyles} from '../../stylesheets';
import {DoubleTapGuard} from './DoubleTapGuard';

const useStyles = themedStyles(colors => ({page: {flex: 1, backgroundColor: colors.page}}));

const useIsKeyboardUp = () => {
  const [isUp, setUp] = useState(false);
  useEffect(() => {
    // The same events that KeyboardAvoidingView follows.
    const moment = Platform.OS === 'ios' ? 'Will' : 'Did';
    const subscriptions = [
      Keyboard.addListener(`keyboard${moment}Show`, () => setUp(true)),
      Keyboard.addListener(`keyboard${moment}Hide`, () => setUp(false)),
    ];
    return () => subscriptions.forEach(subscription => subscription.remove());
  }, []);
  return isUp;
};

/** Goes around Paper's portal too, so that dialogs also make room for the keyboard. */
export const AppFrame = ({children}: {children: ReactNode}) => {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isKeyboardUp = useIsKeyboardUp();
  // The keyboard covers the home bar, whose inset would be a dead strip above it.
  const usedInsets = useMemo(
    () => (isKeyboardUp ? {...insets, bottom: 0} : insets),
    [insets, isKeyboardUp],
  );
  return (
    <DoubleTapGuard>
      <KeyboardAvoidingView behavior="padding" style={styles.page}>
        <SafeAreaInsetsContext value={usedInsets}>{children}</SafeAreaInsetsContext>
      </KeyboardAvoidingView>
    </DoubleTapGuard>
  );
};
