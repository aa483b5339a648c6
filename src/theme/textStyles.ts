import type { TextStyle } from 'react-native';

// One family per weight: Android falls back to the system font when fontWeight is set on a
// family that was loaded at run time.
export const fontFamilies = {
  medium: 'Manrope-Medium',
  semiBold: 'Manrope-SemiBold',
  bold: 'Manrope-Bold',
  mono: 'JetBrainsMono-Medium',
  monoBold: 'JetBrainsMono-Bold',
};

const { medium, semiBold, bold, mono, monoBold } = fontFamilies;

export const textStyles = {
  amountLarge: { fontFamily: bold, fontSize: 44, lineHeight: 52, letterSpacing: -1.4 },
  titleLarge: { fontFamily: bold, fontSize: 28, lineHeight: 34, letterSpacing: -0.8 },
  title: { fontFamily: bold, fontSize: 23, lineHeight: 29, letterSpacing: -0.5 },
  amount: { fontFamily: bold, fontSize: 20, lineHeight: 24, letterSpacing: -0.4 },
  itemTitle: { fontFamily: bold, fontSize: 16, lineHeight: 21, letterSpacing: -0.2 },
  bodyLarge: { fontFamily: medium, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: medium, fontSize: 15, lineHeight: 22 },
  bodyStrong: { fontFamily: semiBold, fontSize: 15, lineHeight: 22 },
  label: { fontFamily: semiBold, fontSize: 14, lineHeight: 20 },
  note: { fontFamily: medium, fontSize: 14, lineHeight: 20 },
  secondary: { fontFamily: medium, fontSize: 13, lineHeight: 18 },
  secondaryStrong: { fontFamily: bold, fontSize: 13, lineHeight: 18 },
  mono: { fontFamily: mono, fontSize: 11, lineHeight: 16 },
  overline: {
    fontFamily: mono,
    fontSize: 11,
    lineHeight: 16,
    letterSpacing: 0.9,
    textTransform: 'uppercase',
  },
  badge: {
    fontFamily: monoBold,
    fontSize: 11,
    lineHeight: 16,
    letterSpacing: 0.4,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof textStyles;
