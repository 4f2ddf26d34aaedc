const COALESCING_DELAY_MS = 400;
const MIN_FLUSH_INTERVAL_MS = 3_000;

/** Passes the events of a burst to `onFlush` together, and those of a steady stream every MIN_FLUSH_INTERVAL_MS. */
export function createEventBuffer(onFlush) {
  const pendingEvents = [];
  let flushTimer = null;

  function flushEvents() {
    flushTimer = null;
    if (pendingEvents.length > 0) {
      flushTimer = setTimeout(flushEvents, MIN_FLUSH_INTERVAL_MS);
      onFlush(pendingEvents.splice(0));
    }
  }

  return {
    addEvent(name, payload) {
      pendingEvents.push({ name, payload });
      flushTimer ??= setTimeout(flushEvents, COALESCING_DELAY_MS);
    },
    discardEvents: () => clearTimeout(flushTimer),
  };
}
