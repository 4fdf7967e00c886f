/** Android finds a bundled font by its file name, so each weight is a family of its own. */
export const FONTS = {
  regular: 'Heebo_400Regular',
  medium: 'Heebo_500Medium',
  semibold: 'Heebo_600SemiBold',
  bold: 'Heebo_700Bold',
  serif: 'NotoSerifHebrew_400Regular',
  serifBold: 'NotoSerifHebrew_700Bold',
} as const;

export const TYPOGRAPHY = {
  headline: {fontFamily: FONTS.bold, fontSize: 24, lineHeight: 32},
  title: {fontFamily: FONTS.semibold, fontSize: 20, lineHeight: 28},
  subtitle: {fontFamily: FONTS.semibold, fontSize: 18, lineHeight: 26},
  label: {fontFamily: FONTS.semibold, fontSize: 16, lineHeight: 22},
  bodyMedium: {fontFamily: FONTS.medium, fontSize: 16, lineHeight: 22},
  body: {fontFamily: FONTS.regular, fontSize: 16, lineHeight: 24},
  smallMedium: {fontFamily: FONTS.medium, fontSize: 14, lineHeight: 20},
  small: {fontFamily: FONTS.regular, fontSize: 14, lineHeight: 20},
  caption: {fontFamily: FONTS.regular, fontSize: 12, lineHeight: 16},
  /** Only for the book's own words. */
  book: {fontFamily: FONTS.serif, fontSize: 18, lineHeight: 30},
  verse: {fontFamily: FONTS.serifBold, fontSize: 21, lineHeight: 36},
} as const;

export type TextVariant = keyof typeof TYPOGRAPHY;
