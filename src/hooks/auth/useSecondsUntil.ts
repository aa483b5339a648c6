import { useEffect, useState } from 'react';

const SECOND_MS = 1000;

/** Counts down to `timestamp` by the clock, so that time spent in the background counts too. */
export function useSecondsUntil(timestamp: number): number {
  const [now, setNow] = useState(Date.now);
  const isCounting = now < timestamp;

  useEffect(() => {
    if (!isCounting) return undefined;
    const timer = setInterval(() => setNow(Date.now()), SECOND_MS);
    return () => clearInterval(timer);
  }, [isCounting]);

  return Math.max(0, Math.ceil((timestamp - now) / SECOND_MS));
}
