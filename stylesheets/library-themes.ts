import {DarkTheme, DefaultTheme, type Theme} from '@react-navigation/native';
import {MD3DarkTheme, MD3LightTheme, type MD3Theme} from 'react-native-paper';
import {palettes, type Colors} from './colors';
import {fonts} from './metrics';

// The weight is in the font file. Asking for one as well makes Android fall back to Roboto.
const regular = {fontFamily: fonts.regular, fontWeight: 'normal'} as const;
const bold = {fontFamily: fonts.bold, fontWeight: 'normal'} as const;

// The calendar writes in Paper's smallest sizes.
const readable = {fontSize: 16, lineHeight: 22};

const paperTheme = (base: MD3Theme, colors: Colors): MD3Theme => ({
  ...base,
  roundness: 2,
  fonts: Object.fromEntries(
    Object.entries(base.fonts).map(([variant, font]) => [
      variant,
      {
        ...font,
        ...(/^(label|title|headline)/.test(variant) ? bold : regular),
        ...(/Small$/.test(variant) && readable),
        letterSpacing: 0,
      },
    ]),
  ) as MD3Theme['fonts'],
  colors: {
    ...base.colors,
    // Paper writes text in `primary`, which the sky blue is too pale for.
    primary: colors.accent,
    onPrimary: colors.page,
    primaryContainer: colors.brand,
    onPrimaryContainer: colors.onBrand,
    background: colors.page,
    onBackground: colors.text,
    surface: colors.page,
    onSurface: colors.text,
    surfaceVariant: colors.panel,
    onSurfaceVariant: colors.muted,
    outline: colors.outline,
    outlineVariant: colors.hairline,
    error: colors.error,
    backdrop: colors.backdrop,
    elevation: {...base.colors.elevation, level3: colors.page},
  },
});

const navigationTheme = (base: Theme, colors: Colors): Theme => ({
  ...base,
  fonts: {regular, medium: bold, bold, heavy: bold},
  colors: {
    ...base.colors,
    primary: colors.onBrand,
    background: colors.page,
    card: colors.brand,
    text: colors.onBrand,
    border: colors.brand,
  },
});

export const libraryThemes = {
  light: {
    paper: paperTheme(MD3LightTheme, palettes.light),
    navigation: navigationTheme(DefaultTheme, palettes.light),
  },
  dark: {
    paper: paperTheme(MD3DarkTheme, palettes.dark),
    navigation: navigationTheme(DarkTheme, palettes.dark),
  },
};
