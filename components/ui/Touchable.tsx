import type {ReactNode} from 'react';
import {StyleSheet, type PressableProps, type ViewProps} from 'react-native';
import {TouchableRipple} from 'react-native-paper';
import {TARGET, useColors} from '../../stylesheets';
import {shielded} from './DoubleTapGuard';

export type TapProps = Pick<
  PressableProps,
  'role' | 'aria-label' | 'aria-checked' | 'aria-expanded' | 'testID'
> & {
  disabled?: boolean;
  style?: ViewProps['style'];
  onPress?: () => unknown;
};

const styles = StyleSheet.create({
  target: {minHeight: TARGET, minWidth: TARGET},
  disabled: {opacity: 0.45},
});

/** What every control of Paper's gets: room for a thumb, a pressed look, and the double-tap guard. */
export const useTapProps = ({style, onPress, ...props}: TapProps) => ({
  role: 'button' as const,
  borderless: true,
  rippleColor: useColors().pressed,
  ...props,
  onPress: onPress && shielded(() => onPress()),
  style: [styles.target, style, props.disabled && styles.disabled],
});

export const Touchable = ({children, ...props}: TapProps & {children: ReactNode}) => (
  <TouchableRipple {...useTapProps(props)}>
    <>{children}</>
  </TouchableRipple>
);
