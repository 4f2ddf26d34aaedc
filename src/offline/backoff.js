const INITIAL_DELAY_MS = 2_000;
const MAX_DELAY_MS = 120_000;

/** Keeps one exponential backoff per key, and calls `onElapsed` whenever a delay ends. */
export function createBackoff(onElapsed) {
  const timersByKey = new Map();
  const nextDelaysByKey = new Map();

  return {
    isWaiting: (key) => timersByKey.has(key),

    recordFailure(key) {
      const delayMs = nextDelaysByKey.get(key) ?? INITIAL_DELAY_MS;
      nextDelaysByKey.set(key, Math.min(delayMs * 2, MAX_DELAY_MS));
      clearTimeout(timersByKey.get(key));
      const timer = setTimeout(() => {
        timersByKey.delete(key);
        onElapsed();
      }, delayMs);
      timersByKey.set(key, timer);
    },

    recordSuccess(key) {
      nextDelaysByKey.delete(key);
    },

    resetAll() {
      timersByKey.forEach((timer) => clearTimeout(timer));
      timersByKey.clear();
      nextDelaysByKey.clear();
    },
  };
}
