import { useEffect, useState } from 'react';
import { useSelector } from 'react-redux';

import { selectIsOnline } from '../store/slices/connectionSlice';
import { selectPendingCount, selectPendingError } from '../store/slices/queueSlice';

const SLOW_SEND_THRESHOLD_MS = 4_000;

/** Returns whether changes wait for longer than an ordinary request takes, which is when the user needs to know. */
export function useIsQueueDelayed() {
  const hasPending = useSelector((state) => selectPendingCount(state) > 0);
  const isInterrupted = useSelector((state) => !selectIsOnline(state) || Boolean(selectPendingError(state)));
  const [isSlow, setIsSlow] = useState(false);

  useEffect(() => {
    if (!hasPending) {
      return undefined;
    }
    const timer = setTimeout(() => setIsSlow(true), SLOW_SEND_THRESHOLD_MS);
    return () => {
      clearTimeout(timer);
      setIsSlow(false);
    };
  }, [hasPending]);

  return hasPending && (isInterrupted || isSlow);
}
