/**
 * @typedef {{ turn_id?: string, task_id?: string }} PushEvent A push notification that the user opened.
 *
 * @typedef {object} PushService
 * @property {() => Promise<string | null>} register Resolves with this phone's token, or null when push is unavailable.
 * @property {(listener: (event: PushEvent) => void) => () => void} onReceive Returns a function that unsubscribes.
 *   An event that arrives without a listener, such as the one that launched the app, goes to the next listener.
 */

/**
 * No push provider is configured, so the phone gets no token and no event. The inbox and e-mail do not depend on push.
 *
 * @returns {PushService}
 */
export function createPush() {
  return {
    register: async () => null,
    onReceive: () => () => {},
  };
}
