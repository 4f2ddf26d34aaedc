/** `launchEvent` is the push that started the app. */
export function createTestPush(launchEvent) {
  let currentListener = null;
  return {
    register: jest.fn(async () => 'test-push-token'),

    onReceive(listener) {
      currentListener = listener;
      if (launchEvent) {
        listener(launchEvent);
      }
      return () => {
        currentListener = null;
      };
    },

    fireEvent: (event) => currentListener(event),
  };
}
