import { useEffect, useState } from 'react';

/**
 * Returns `[value, setValue]` for a control that changes rapidly. `value` follows at once, and
 * reaches `onCommit` once it has been unchanged for `delayMs`, so the parent renders only then.
 */
export function useBufferedState(committedValue, onCommit, delayMs = 150) {
  const [pendingValue, setPendingValue] = useState(null);
  useEffect(() => {
    if (pendingValue === null) return undefined;
    const timer = setTimeout(() => {
      onCommit(pendingValue);
      setPendingValue(null);
    }, delayMs);
    return () => clearTimeout(timer);
  }, [pendingValue, onCommit, delayMs]);
  return [pendingValue ?? committedValue, setPendingValue];
}
