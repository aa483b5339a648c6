import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

/** Refetches when the user comes back to a screen that stayed mounted, as tabs do. */
export function useRefetchOnScreenFocus(
  refetch: (options: { cancelRefetch: false }) => Promise<unknown>,
): void {
  const navigation = useNavigation();
  // The first focus can follow the mount's own fetch, which `cancelRefetch: false` reuses.
  const handleFocus = useEffectEvent(() => void refetch({ cancelRefetch: false }));

  useEffect(() => navigation.addListener('focus', () => handleFocus()), [navigation]);
}
