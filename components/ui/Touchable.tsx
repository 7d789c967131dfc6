import type {ReactNode} from 'react';
import {Pressable, StyleSheet, View, type PressableProps, type ViewProps} from 'react-native';
import {TARGET, themedStyles} from '../../stylesheets';

type Props = Omit<PressableProps, 'style' | 'children'> & {
  style?: ViewProps['style'];
  children: ReactNode;
};

const useStyles = themedStyles(colors => ({
  target: {minHeight: TARGET, minWidth: TARGET, overflow: 'hidden'},
  disabled: {opacity: 0.45},
  pressed: {...StyleSheet.absoluteFill, backgroundColor: colors.pressed, pointerEvents: 'none'},
}));

/** Large enough for a thumb, and shows that it was pressed. */
export const Touchable = ({style, children, ...props}: Props) => {
  const styles = useStyles();
  return (
    <Pressable
      role="button"
      style={[styles.target, style, props.disabled && styles.disabled]}
      {...props}>
      {({pressed}) => (
        <>
          {children}
          {pressed && <View style={styles.pressed} />}
        </>
      )}
    </Pressable>
  );
};
