import { useEffect, useState } from 'react';

const TICK_INTERVAL_MS = 15_000;

/** Returns the time in epoch milliseconds, and renders again as it passes. */
export function useNow(): number {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);
  return now;
}
