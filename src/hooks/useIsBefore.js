import { useEffect, useState } from 'react';

/** The largest delay that setTimeout accepts. */
const MAX_DELAY_MS = 2 ** 31 - 1;

/** Returns whether `timestamp`, in epoch milliseconds, is still ahead, and renders again when it passes. */
export function useIsBefore(timestamp) {
  const [checkedAt, setCheckedAt] = useState(() => Date.now());
  const isBefore = checkedAt < timestamp;

  useEffect(() => {
    if (!isBefore) {
      return undefined;
    }
    const timer = setTimeout(() => setCheckedAt(timestamp), Math.min(timestamp - Date.now(), MAX_DELAY_MS));
    return () => clearTimeout(timer);
  }, [isBefore, timestamp]);

  return isBefore;
}
