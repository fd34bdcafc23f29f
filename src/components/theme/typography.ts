/** One family per weight, named by its PostScript name, because Android finds a font by file name. */
export const FONT_FAMILIES = {
  regular: 'IBMPlexSans-Regular',
  medium: 'IBMPlexSans-Medium',
  semiBold: 'IBMPlexSans-SemiBold',
};

export type FontWeight = keyof typeof FONT_FAMILIES;

const { regular, medium, semiBold } = FONT_FAMILIES;

export const TEXT_STYLES = {
  display: { fontFamily: regular, fontSize: 56, lineHeight: 60, letterSpacing: -2.5 },
  metricLarge: { fontFamily: regular, fontSize: 26, lineHeight: 30, letterSpacing: -0.5 },
  largeTitle: { fontFamily: semiBold, fontSize: 32, lineHeight: 38, letterSpacing: -0.6 },
  title: { fontFamily: semiBold, fontSize: 22, lineHeight: 28, letterSpacing: -0.3 },
  headline: { fontFamily: semiBold, fontSize: 17, lineHeight: 22 },
  fieldValue: { fontFamily: medium, fontSize: 17, lineHeight: 22 },
  bodyLarge: { fontFamily: regular, fontSize: 17, lineHeight: 24 },
  body: { fontFamily: regular, fontSize: 15, lineHeight: 20 },
  label: { fontFamily: medium, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: regular, fontSize: 13, lineHeight: 18 },
  axis: { fontFamily: medium, fontSize: 11, lineHeight: 14 },
};

export type TextVariant = keyof typeof TEXT_STYLES;
