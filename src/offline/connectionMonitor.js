const PROBE_TIMEOUT_MS = 8_000;
const PROBE_INTERVAL_MS = 5_000;

/**
 * Reports whether the server is reachable through `onChange(isOnline)`. A phone can have a network
 * that reaches nothing, so only an answer from the server counts as online.
 */
export function createConnectionMonitor({ session, network, onChange }) {
  let isOnline = true;
  let isProbing = false;
  let unsubscribe = null;
  let probeTimer = null;

  function setOnline(nextIsOnline) {
    if (!unsubscribe || nextIsOnline === isOnline) {
      return;
    }
    isOnline = nextIsOnline;
    clearInterval(probeTimer);
    probeTimer = isOnline ? null : setInterval(probeServer, PROBE_INTERVAL_MS);
    onChange(isOnline);
  }

  async function probeServer() {
    if (isProbing) {
      return;
    }
    isProbing = true;
    const [result] = await Promise.allSettled([
      session.sendPublicRequest({ url: '/healthz', timeout: PROBE_TIMEOUT_MS }),
    ]);
    isProbing = false;
    setOnline(result.status === 'fulfilled');
  }

  return {
    startMonitoring() {
      unsubscribe = network.subscribe(probeServer);
    },

    stopMonitoring() {
      unsubscribe();
      unsubscribe = null;
      clearInterval(probeTimer);
    },

    /** Takes a request's error, or null after a success. One unanswered request only prompts a probe. */
    recordResult(error) {
      if (error?.status === 0) {
        probeServer();
      } else if (!error) {
        setOnline(true);
      }
    },
  };
}
