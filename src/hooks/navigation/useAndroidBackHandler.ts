import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** While `enabled` and the screen is focused, Android's back action calls `onBack` and does not navigate. */
export function useAndroidBackHandler(onBack: () => void, { enabled }: { enabled: boolean }): void {
  const isActive = useIsFocused() && enabled && Platform.OS === 'android';
  const handleBack = useEffectEvent(onBack);

  useEffect(() => {
    if (!isActive) return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handleBack();
      return true;
    });
    return () => subscription.remove();
  }, [isActive]);
}
