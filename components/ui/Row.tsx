import type {ComponentProps} from 'react';
import {StyleSheet, View} from 'react-native';
import {GUTTER, layout, TARGET, themedStyles} from '../../stylesheets';
import {Touchable} from './Touchable';

const useStyles = themedStyles(colors => ({
  row: {
    minHeight: TARGET,
    paddingHorizontal: GUTTER,
    paddingVertical: 4,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: colors.hairline,
  },
}));

/** A hairline list row, which is a button when it has `onPress`. */
export const Row = ({style, ...props}: ComponentProps<typeof Touchable>) => {
  const rowStyle = [layout.row, useStyles().row, style];
  return props.onPress ? (
    <Touchable style={rowStyle} {...props} />
  ) : (
    <View style={rowStyle}>{props.children}</View>
  );
};
