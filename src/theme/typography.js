// Each weight is a separate family, named as its file and its PostScript name.
export const fonts = {
  regular: 'HankenGrotesk-Regular',
  medium: 'HankenGrotesk-Medium',
  semiBold: 'HankenGrotesk-SemiBold',
  bold: 'HankenGrotesk-Bold',
  serif: 'Fraunces-Regular',
};

function defineTextStyle(fontFamily, fontSize, lineHeight, letterSpacing = 0) {
  return { fontFamily, fontSize, lineHeight, letterSpacing };
}

export const textStyles = {
  pageTitle: defineTextStyle(fonts.regular, 34, 39, -1),
  sectionTitle: defineTextStyle(fonts.semiBold, 22, 28, -0.2),
  cardTitle: defineTextStyle(fonts.semiBold, 17, 22),
  rowTitle: defineTextStyle(fonts.medium, 15, 20),
  button: defineTextStyle(fonts.semiBold, 15, 20),
  body: defineTextStyle(fonts.regular, 15, 21),
  control: defineTextStyle(fonts.medium, 14, 18),
  caption: defineTextStyle(fonts.regular, 13.5, 18),
  tag: defineTextStyle(fonts.semiBold, 11.5, 15),
  label: {
    ...defineTextStyle(fonts.medium, 11, 15, 0.88),
    textTransform: 'uppercase',
  },
  review: defineTextStyle(fonts.serif, 15.5, 22),
  reviewLarge: defineTextStyle(fonts.serif, 19, 27),
};

/** The floating bars have a fixed height, so their text scales only this far. */
export const BAR_MAX_FONT_SCALE = 1.3;
