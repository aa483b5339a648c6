import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect } from 'react';
import { useColorScheme } from 'react-native';

import type { DeviceServices } from '@/services/device/deviceServices';
import { usePreferencesStore } from '@/stores/usePreferencesStore';
import { type ColorScheme, palettes } from '@/theme/palettes';

/** Resolves the appearance preference, and applies it to the system's own surfaces. */
export function useAppColorScheme({ setColorScheme }: DeviceServices): ColorScheme {
  const appearance = usePreferencesStore((state) => state.appearance);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const colorScheme = appearance === 'system' ? systemScheme : appearance;

  useEffect(() => {
    setColorScheme(appearance === 'system' ? 'unspecified' : appearance);
  }, [appearance, setColorScheme]);

  useEffect(() => {
    void setBackgroundColorAsync(palettes[colorScheme].background);
  }, [colorScheme]);

  return colorScheme;
}
