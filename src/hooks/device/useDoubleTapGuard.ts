import { useEffect, useState } from 'react';

// Longer than a double tap and than a sheet's transition.
const GUARD_DURATION_MS = 500;

/**
 * True for a moment after `isShown` turns true. It disables an irreversible action whose button
 * appears under the finger that pressed the previous one.
 */
export function useDoubleTapGuard(isShown: boolean): boolean {
  const [isGuarded, setIsGuarded] = useState(true);

  useEffect(() => {
    if (!isShown) return undefined;
    const timer = setTimeout(() => setIsGuarded(false), GUARD_DURATION_MS);
    return () => {
      clearTimeout(timer);
      setIsGuarded(true);
    };
  }, [isShown]);

  return isGuarded;
}
