import type { Theme } from '@react-navigation/native';

import { type ColorScheme, palettes } from '@/theme/palettes';
import { fontFamilies } from '@/theme/textStyles';

function createNavigationTheme(colorScheme: ColorScheme): Theme {
  const { accent, background, surface, text, border } = palettes[colorScheme];
  return {
    dark: colorScheme === 'dark',
    colors: { primary: accent, notification: accent, card: surface, background, text, border },
    fonts: {
      regular: { fontFamily: fontFamilies.medium, fontWeight: 'normal' },
      medium: { fontFamily: fontFamilies.semiBold, fontWeight: 'normal' },
      bold: { fontFamily: fontFamilies.bold, fontWeight: 'normal' },
      heavy: { fontFamily: fontFamilies.bold, fontWeight: 'normal' },
    },
  };
}

export const navigationThemes = {
  light: createNavigationTheme('light'),
  dark: createNavigationTheme('dark'),
};
