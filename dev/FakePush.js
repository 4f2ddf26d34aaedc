const FAKE_TOKEN = 'fake-push-token';

/**
 * Returns a PushService whose events come from `fireEvent({ turn_id, task_id })`. It is also the global
 * `fakePush`, for the debugger's console and for browser tests.
 */
export function createFakePush() {
  const listeners = new Set();
  let pendingEvent = null;

  const fakePush = {
    registeredToken: null,

    async register() {
      fakePush.registeredToken = FAKE_TOKEN;
      return FAKE_TOKEN;
    },

    onReceive(listener) {
      listeners.add(listener);
      if (pendingEvent) {
        fakePush.fireEvent(pendingEvent);
      }
      return () => listeners.delete(listener);
    },

    fireEvent(event) {
      pendingEvent = listeners.size === 0 ? event : null;
      listeners.forEach((listener) => listener(event));
    },
  };
  globalThis.fakePush = fakePush;
  return fakePush;
}
