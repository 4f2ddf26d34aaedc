import { useIsBefore } from './useIsBefore';

const DOUBLE_TAP_INTERVAL_MS = 500;

/** Returns whether to disable a button that a tap at `tappedAt` put under the user's finger. */
export function useDoubleTapLock(tappedAt) {
  return useIsBefore(tappedAt + DOUBLE_TAP_INTERVAL_MS);
}
