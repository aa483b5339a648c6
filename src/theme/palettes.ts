export type ColorScheme = 'light' | 'dark';

const darkPalette = {
  background: '#0B0B0D',
  surface: '#161619',
  surfaceMuted: '#232328',
  text: '#FAFAFB',
  textMuted: '#A6A6B0',
  border: '#28282E',
  inputBorder: '#6A6A76',
  accent: '#B09AFC',
  textOnAccent: '#130B2E',
  accentTint: '#1E1935',
  accentBorder: '#453A78',
  success: '#8FEBB4',
  successTint: '#12271D',
  warning: '#F7CF72',
  warningTint: '#2B2312',
  danger: '#FF9292',
  dangerTint: '#301719',
  info: '#8EC5FF',
  infoTint: '#132335',
  backdrop: 'rgba(0, 0, 0, 0.66)',
};

export type Palette = typeof darkPalette;

const lightPalette: Palette = {
  background: '#FAFAFB',
  surface: '#FFFFFF',
  surfaceMuted: '#EFEFF2',
  text: '#0B0B0D',
  textMuted: '#5B5B66',
  border: '#E4E4E9',
  inputBorder: '#8C8C98',
  accent: '#6D35E0',
  textOnAccent: '#FFFFFF',
  accentTint: '#F3EEFF',
  accentBorder: '#D6C7FB',
  success: '#0F7340',
  successTint: '#E4F7EB',
  warning: '#845600',
  warningTint: '#FFF4D9',
  danger: '#B42323',
  dangerTint: '#FDEBEB',
  info: '#1D5BB0',
  infoTint: '#E8F1FD',
  backdrop: 'rgba(11, 11, 13, 0.45)',
};

export const palettes: Record<ColorScheme, Palette> = { dark: darkPalette, light: lightPalette };

/** Colours that are the same in both schemes. */
export const brandColors = {
  violet: '#9B7BFA',
  mint: '#8FEBB4',
  black: '#0B0B0D',
  white: '#FFFFFF',
};
