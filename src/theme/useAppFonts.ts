import { useFonts } from 'expo-font';

import monoBoldFont from '../../assets/fonts/JetBrainsMono-Bold.ttf';
import monoFont from '../../assets/fonts/JetBrainsMono-Medium.ttf';
import boldFont from '../../assets/fonts/Manrope-Bold.ttf';
import mediumFont from '../../assets/fonts/Manrope-Medium.ttf';
import semiBoldFont from '../../assets/fonts/Manrope-SemiBold.ttf';
import { fontFamilies } from './textStyles';

/** Returns true once loading has ended. After a load error, text uses the system font. */
export function useAppFonts(): boolean {
  const [isLoaded, error] = useFonts({
    [fontFamilies.medium]: mediumFont,
    [fontFamilies.semiBold]: semiBoldFont,
    [fontFamilies.bold]: boldFont,
    [fontFamilies.mono]: monoFont,
    [fontFamilies.monoBold]: monoBoldFont,
  });
  return isLoaded || error !== null;
}
