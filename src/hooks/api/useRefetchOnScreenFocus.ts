import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef } from 'react';

/** Refetches when the user comes back to a screen that stayed mounted, as tabs do. */
export function useRefetchOnScreenFocus(
  refetch: (options: { cancelRefetch: false }) => Promise<unknown>,
  { enabled } = { enabled: true },
): void {
  const navigation = useNavigation();
  // A screen that mounts in focus gets a focus event too, when its queries have only just started.
  const wasUnfocused = useRef(!navigation.isFocused());
  const handleFocus = useEffectEvent(() => {
    if (enabled && wasUnfocused.current) void refetch({ cancelRefetch: false });
  });

  useEffect(() => navigation.addListener('focus', () => handleFocus()), [navigation]);
  useEffect(
    () =>
      navigation.addListener('blur', () => {
        wasUnfocused.current = true;
      }),
    [navigation],
  );
}
