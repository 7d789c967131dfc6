import {StyleSheet, Text, type TextProps} from 'react-native';
import {fonts, useColors} from '../../stylesheets';

export type Tone = 'text' | 'muted' | 'accent' | 'error' | 'success' | 'onBrand' | 'page';

const sizes = StyleSheet.create({
  small: {fontFamily: fonts.regular, fontSize: 14},
  smallBold: {fontFamily: fonts.bold, fontSize: 14},
  body: {fontFamily: fonts.regular, fontSize: 16},
  bold: {fontFamily: fonts.bold, fontSize: 16},
  band: {fontFamily: fonts.bold, fontSize: 18},
  large: {fontFamily: fonts.regular, fontSize: 20},
  title: {fontFamily: fonts.bold, fontSize: 20},
  heading: {fontFamily: fonts.bold, fontSize: 25},
  figure: {fontFamily: fonts.bold, fontSize: 32},
  tabular: {fontVariant: ['tabular-nums']},
});

type Props = TextProps & {size?: Exclude<keyof typeof sizes, 'tabular'>; tone?: Tone};

export const AppText = ({size = 'body', tone = 'text', style, ...props}: Props) => (
  <Text style={[sizes[size], sizes.tabular, {color: useColors()[tone]}, style]} {...props} />
);
