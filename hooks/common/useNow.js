import { useCallback, useSyncExternalStore } from 'react';
import { useSession } from '../data/useSession';

/** Server-corrected time in epoch milliseconds, rounded down to a multiple of `resolutionMs`. */
export function useNow(resolutionMs = 15_000) {
  const { timeSync } = useSession();
  const subscribe = useCallback((onTick) => {
    const timer = setInterval(onTick, 1000);
    return () => clearInterval(timer);
  }, []);
  return useSyncExternalStore(
    subscribe,
    () => Math.floor(timeSync.getCorrectedTime() / resolutionMs) * resolutionMs,
  );
}
