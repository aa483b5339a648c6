import '@/i18n/i18n';

import { hide as hideSplashScreen, preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { useAppColorScheme } from '@/hooks/device/useAppColorScheme';
import { DeviceServicesContext } from '@/hooks/device/useDeviceServices';
import { type AppEnvironment, useAppStartup } from '@/hooks/session/useAppStartup';
import { useCaptureDeepLinks } from '@/navigation/deepLinks';
import { ErrorBoundary } from '@/navigation/ErrorBoundary';
import { RootNavigator } from '@/navigation/RootNavigator';
import { ThemeProvider } from '@/theme/ThemeProvider';
import { useAppFonts } from '@/theme/useAppFonts';

void preventAutoHideAsync();

export function App(environment: AppEnvironment): ReactElement | null {
  const isRestored = useAppStartup(environment);
  const areFontsLoaded = useAppFonts();
  const colorScheme = useAppColorScheme(environment.deviceServices);
  useCaptureDeepLinks(isRestored);

  const isReady = isRestored && areFontsLoaded;
  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <DeviceServicesContext value={environment.deviceServices}>
            <ThemeProvider colorScheme={colorScheme}>
              <StatusBar style={colorScheme === 'dark' ? 'light' : 'dark'} />
              <ErrorBoundary>
                <RootNavigator colorScheme={colorScheme} />
              </ErrorBoundary>
            </ThemeProvider>
          </DeviceServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
