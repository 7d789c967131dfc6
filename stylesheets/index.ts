import {StyleSheet, useColorScheme, type TextStyle} from 'react-native';
import {palettes, type Colors} from './colors';
import {GUTTER} from './metrics';

export * from './metrics';

export const useScheme = () => (useColorScheme() === 'dark' ? 'dark' : 'light');

export const useColors = () => palettes[useScheme()];

/** Builds a component's light and dark sheets once, and returns the hook that picks one. */
export const themedStyles = <Sheet extends Record<string, TextStyle>>(
  build: (colors: Colors) => Sheet,
) => {
  const sheets = {
    light: StyleSheet.create(build(palettes.light)),
    dark: StyleSheet.create(build(palettes.dark)),
  };
  return () => sheets[useScheme()];
};

export const layout = StyleSheet.create({
  fill: {flex: 1},
  grow: {flexGrow: 1, flexShrink: 1},
  shrink: {flexShrink: 1},
  row: {flexDirection: 'row', alignItems: 'center', gap: 8},
  wrap: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 8},
  stack: {gap: 12},
  block: {paddingHorizontal: GUTTER, paddingVertical: 12, gap: 12},
  tight: {paddingVertical: 8, gap: 8},
  gutters: {paddingHorizontal: GUTTER},
  centredText: {textAlign: 'center'},
  untouchable: {pointerEvents: 'none'},
});
