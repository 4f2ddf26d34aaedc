import { addBreadcrumb, close as closeSentry, setContext, setExtra } from '@sentry/react-native';

import { createCrashReports } from './crashReports';

const mockSendEnvelope = jest.fn();

// The real SDK builds the event. Only its transport is replaced.
jest.mock('@sentry/react-native', () => {
  // From its import on, the SDK starts intervals that would keep Jest from exiting.
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate', 'setTimeout', 'clearTimeout'] });
  const sentry = jest.requireActual('@sentry/react-native');
  const transport = () => ({ send: mockSendEnvelope, flush: async () => true });
  return { ...sentry, init: jest.fn((options) => sentry.init({ ...options, enableNative: false, transport })) };
});

// In development the SDK asks Metro for source positions.
jest.mock('@sentry/react-native/dist/js/integrations/debugsymbolicator', () => ({
  debugSymbolicatorIntegration: () => ({ name: 'DebugSymbolicator' }),
}));

const PRIVATE_TEXT = 'dana@example.com Bearer secret-token market_rent_cents=146000 file:///photos/kitchen.jpg';

function sendCrashReport() {
  const crashReports = createCrashReports('https://key@sentry.invalid/1');
  crashReports.setIdentity({ userId: 'user-1', role: 'sm' });
  addBreadcrumb({ message: PRIVATE_TEXT });
  setExtra('request', PRIVATE_TEXT);
  setContext('state', { text: PRIVATE_TEXT });

  return new Promise((resolve) => {
    mockSendEnvelope.mockImplementation(async (envelope) => {
      resolve(envelope);
      return {};
    });
    crashReports.reportError(new TypeError(PRIVATE_TEXT, { cause: new Error(PRIVATE_TEXT) }));
  });
}

afterEach(async () => {
  await closeSentry();
  jest.clearAllMocks();
});

it('does not start Sentry without a DSN', () => {
  createCrashReports(undefined).reportError(new Error('render failed'));

  expect(jest.requireMock('@sentry/react-native').init).not.toHaveBeenCalled();
});

it('sends the error type, its stack, the user id and the role', async () => {
  const [, [[, event]]] = await sendCrashReport();

  expect(event.user).toEqual({ id: 'user-1' });
  expect(event.tags).toEqual({ role: 'sm' });
  expect(event.exception.values).toContainEqual(
    expect.objectContaining({ type: 'TypeError', stacktrace: { frames: expect.any(Array) } }),
  );
});

it('sends no e-mail address, token, rent or photo', async () => {
  const envelope = await sendCrashReport();

  expect(JSON.stringify(envelope)).not.toMatch(/dana@|secret-token|market_rent|kitchen/);
});
