import {useEffect, type ReactNode} from 'react';
import {StyleSheet, View, type GestureResponderEvent} from 'react-native';
import {create} from 'zustand';
import {layout, TARGET} from '../../stylesheets';

const DOUBLE_TAP_MS = 350;

type Spot = {left: number; top: number};

let touched: Spot | undefined;
const useShield = create<{spot?: Spot}>(() => ({}));

/** Makes a tap's handler cover the spot for a moment, whatever the tap brings up there. */
export const shielded =
  <Args extends unknown[]>(onTap: (...args: Args) => unknown) =>
  (...args: Args) => {
    // A key or a screen reader touches nothing.
    if (touched) {
      useShield.setState({spot: touched});
      touched = undefined;
    }
    onTap(...args);
  };

const noteTouch = ({nativeEvent: {pageX, pageY}}: GestureResponderEvent) => {
  touched = {left: pageX - TARGET / 2, top: pageY - TARGET / 2};
  return false;
};

const styles = StyleSheet.create({
  page: {overflow: 'hidden'},
  shield: {position: 'absolute', width: TARGET, height: TARGET, userSelect: 'none'},
});

const Shield = () => {
  const spot = useShield(state => state.spot);
  useEffect(() => {
    const timer = spot && setTimeout(() => useShield.setState({spot: undefined}), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [spot]);
  return spot ? (
    <View
      testID="tap-shield"
      onStartShouldSetResponder={() => true}
      style={[styles.shield, spot]}
    />
  ) : null;
};

/** The second half of a double tap lands on a shield, and so not on a dialog, row or day under it. */
export const DoubleTapGuard = ({children}: {children: ReactNode}) => (
  <View style={[layout.fill, styles.page]} onStartShouldSetResponderCapture={noteTouch}>
    {children}
    <Shield />
  </View>
);
