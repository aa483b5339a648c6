import { useEffect, useState } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

export function useIsVoiceOverEnabled(): boolean {
  const [isEnabled, setIsEnabled] = useState(false);

  useEffect(() => {
    if (Platform.OS !== 'ios') return undefined;
    void AccessibilityInfo.isScreenReaderEnabled().then(setIsEnabled);
    const subscription = AccessibilityInfo.addEventListener('screenReaderChanged', setIsEnabled);
    return () => subscription.remove();
  }, []);

  return isEnabled;
}
