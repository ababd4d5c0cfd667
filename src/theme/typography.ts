import type { TextStyle } from 'react-native';

// Each weight is its own family, because Android ignores fontWeight on a font loaded at run time.
export const fontFamilies = {
  regular: 'Inter_400Regular',
  semiBold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  extraBold: 'Inter_800ExtraBold',
} as const;

export const MAX_FONT_SCALE = 1.6;

export const typography = {
  display: {
    fontFamily: fontFamilies.extraBold,
    fontSize: 36,
    lineHeight: 44,
    letterSpacing: -0.8,
  },
  title: { fontFamily: fontFamilies.extraBold, fontSize: 28, lineHeight: 34, letterSpacing: -0.5 },
  section: { fontFamily: fontFamilies.bold, fontSize: 20, lineHeight: 26 },
  reading: {
    fontFamily: fontFamilies.bold,
    fontSize: 24,
    lineHeight: 30,
    fontVariant: ['tabular-nums'],
  },
  row: { fontFamily: fontFamilies.semiBold, fontSize: 16, lineHeight: 22 },
  bodyLarge: { fontFamily: fontFamilies.regular, fontSize: 16, lineHeight: 23 },
  body: { fontFamily: fontFamilies.regular, fontSize: 14, lineHeight: 20 },
  label: { fontFamily: fontFamilies.semiBold, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: fontFamilies.regular, fontSize: 12, lineHeight: 17 },
  chip: { fontFamily: fontFamilies.semiBold, fontSize: 12, lineHeight: 16 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
