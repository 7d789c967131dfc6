/** Android finds a font by its file name and iOS by its PostScript name. These are both. */
export const fonts = {
  regular: 'AtkinsonHyperlegibleNext-Regular',
  bold: 'AtkinsonHyperlegibleNext-Bold',
};

/** The least height of anything that can be tapped, for a wet thumb. */
export const TARGET = 48;
export const GUTTER = 16;
export const RADIUS = 6;
