/** Each weight is its own family, because Android replaces a bold custom font with the system's. */
export const FONTS = {
  amiri: "Amiri_400Regular",
  regular: "ReadexPro_400Regular",
  semiBold: "ReadexPro_600SemiBold",
} as const;

/** Stacked vowel marks in Amiri are clipped below this line height. */
export const AMIRI_LINE_HEIGHT_RATIO = 2.25;

/** The system font scale multiplies a size that the reader already chose, so it is limited. */
export const AMIRI_MAX_SCALE = 1.3;

export const LINE_HEIGHT_RATIOS = { ar: 1.7, fr: 1.45 } as const;

/** `maxScale` limits the system font scale for text that is large already or has a fixed slot. */
export const TEXT_VARIANTS = {
  title: { fontFamily: FONTS.semiBold, fontSize: 28, maxScale: 1.3 },
  heading: { fontFamily: FONTS.semiBold, fontSize: 20, maxScale: 1.3 },
  button: { fontFamily: FONTS.semiBold, fontSize: 16, maxScale: 1.5 },
  label: { fontFamily: FONTS.semiBold, fontSize: 15, maxScale: 1.6 },
  body: { fontFamily: FONTS.regular, fontSize: 16, maxScale: 2 },
  caption: { fontFamily: FONTS.regular, fontSize: 13, maxScale: 1.6 },
  control: { fontFamily: FONTS.regular, fontSize: 13, maxScale: 1.3 },
  controlStrong: { fontFamily: FONTS.semiBold, fontSize: 13, maxScale: 1.3 },
  iconLabel: { fontFamily: FONTS.regular, fontSize: 11, maxScale: 1.15 },
  iconLabelStrong: { fontFamily: FONTS.semiBold, fontSize: 11, maxScale: 1.15 },
} as const;

export type TextVariant = keyof typeof TEXT_VARIANTS;
