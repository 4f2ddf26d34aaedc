import { configureStore, createListenerMiddleware } from '@reduxjs/toolkit';

import { createTestSocket } from '../test/services/socket';
import { baseApi } from './api/baseApi';
import { startLiveUpdates } from './liveUpdates';

const ALL_TAGS = ['Account', 'Member', 'Notification', 'Property', 'Task', 'Turn', 'TurnList'];
const BOARD_TAG = { type: 'TurnList', id: 'Board' };

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function createTestNavigation() {
  let currentRoute = { name: 'Board' };
  let onStateChange = null;
  return {
    isReady: () => true,
    getCurrentRoute: () => currentRoute,
    addListener(_eventName, listener) {
      onStateChange = listener;
      return () => (onStateChange = null);
    },
    navigate(name) {
      currentRoute = { name };
      onStateChange();
    },
  };
}

/** `invalidations` collects the tags of each invalidation. */
async function startClient() {
  const socket = createTestSocket();
  const session = {
    getAccessToken: jest.fn(async (_membershipId, refusedToken) => (refusedToken ? 'fresh' : 'stored')),
  };
  const listeners = createListenerMiddleware();
  const invalidations = [];
  listeners.startListening({
    actionCreator: baseApi.util.invalidateTags,
    effect: ({ payload }) => invalidations.push(payload),
  });
  const store = configureStore({
    reducer: () => null,
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({ thunk: { extraArgument: { services: { socket }, session } } }).prepend(
        listeners.middleware,
      ),
  });
  const navigation = createTestNavigation();
  const stopUpdates = store.dispatch(startLiveUpdates('membership-1', navigation));
  await jest.advanceTimersByTimeAsync(0);
  return { store, session, navigation, connections: socket.connections, invalidations, stopUpdates };
}

async function startConnectedClient() {
  const client = await startClient();
  client.connections[0].onConnect();
  client.invalidations.length = 0;
  return { ...client, connection: client.connections[0] };
}

it('refetches everything on connection', async () => {
  const { connections, invalidations } = await startClient();

  connections[0].onConnect();

  expect(invalidations).toEqual([ALL_TAGS]);
});

it.each([
  ['turn:updated', [{ type: 'Turn', id: 'turn-1' }, 'Task', BOARD_TAG]],
  ['task:updated', [{ type: 'Turn', id: 'turn-1' }, 'Task', BOARD_TAG]],
  ['notification:new', ['Notification']],
])('invalidates the tags of %s', async (name, expected) => {
  const { connection, invalidations } = await startConnectedClient();

  connection.onEvent(name, { turn_id: 'turn-1' });
  await jest.advanceTimersByTimeAsync(400);

  expect(invalidations).toEqual([expected]);
});

it('coalesces a burst of events into one invalidation', async () => {
  const { connection, invalidations } = await startConnectedClient();

  for (let index = 0; index < 100; index += 1) {
    connection.onEvent('turn:updated', { turn_id: `turn-${index}` });
    await jest.advanceTimersByTimeAsync(4);
  }

  expect(invalidations.map((tags) => tags.length)).toEqual([102]);
});

it('invalidates every 3 seconds under a steady stream of events', async () => {
  const { connection, invalidations } = await startConnectedClient();

  for (let index = 0; index < 100; index += 1) {
    connection.onEvent('turn:updated', { turn_id: `turn-${index}` });
    await jest.advanceTimersByTimeAsync(100);
  }

  expect(invalidations).toHaveLength(4);
});

describe("a hidden screen's lists", () => {
  async function startClientAfterEvent() {
    const client = await startConnectedClient();
    client.connection.onEvent('turn:updated', { turn_id: 'turn-1' });
    await jest.advanceTimersByTimeAsync(400);
    client.invalidations.length = 0;
    return client;
  }

  it('are refetched once when the screen opens after an event', async () => {
    const { navigation, invalidations } = await startClientAfterEvent();

    ['Schedule', 'Board', 'Schedule'].forEach(navigation.navigate);

    expect(invalidations.flat()).toEqual([{ type: 'TurnList', id: 'Schedule' }]);
  });

  it('are refetched once in the background, 60 seconds after an event', async () => {
    const { invalidations } = await startClientAfterEvent();

    await jest.advanceTimersByTimeAsync(60_000);

    expect(invalidations).toEqual([['TurnList']]);
    expect(jest.getTimerCount()).toBe(0);
  });

  it('are not refetched when the screen opens without an event', async () => {
    const { navigation, invalidations } = await startConnectedClient();

    navigation.navigate('Schedule');

    expect(invalidations.flat()).toEqual([]);
  });
});

it('polls every 60 seconds while the socket is down', async () => {
  const { connection, invalidations } = await startConnectedClient();

  connection.onClose({ isTokenRefused: false });
  await jest.advanceTimersByTimeAsync(179_999);

  expect(invalidations).toEqual([ALL_TAGS, ALL_TAGS]);
});

it('polls when the socket never connects', async () => {
  const { invalidations } = await startClient();

  await jest.advanceTimersByTimeAsync(60_000);

  expect(invalidations).toEqual([ALL_TAGS]);
});

it('does not poll while connected', async () => {
  const { invalidations } = await startConnectedClient();

  await jest.advanceTimersByTimeAsync(600_000);

  expect(invalidations).toEqual([]);
});

it.each([
  [false, 'stored'],
  [true, 'fresh'],
])('reconnects after isTokenRefused %s with the %s token', async (isTokenRefused, expected) => {
  const { connection, connections } = await startConnectedClient();

  connection.onClose({ isTokenRefused });
  await jest.advanceTimersByTimeAsync(1_000);

  expect(connections.map(({ token }) => token)).toEqual(['stored', expected]);
});

it('refetches the account when the server refuses the token', async () => {
  const { connection, invalidations } = await startConnectedClient();

  connection.onClose({ isTokenRefused: true });

  expect(invalidations).toEqual([['Account']]);
});

it('reconnects within 30 seconds after a long failure to get a token', async () => {
  const { connection, connections, session } = await startConnectedClient();
  session.getAccessToken.mockRejectedValue(new Error('network unreachable'));
  connection.onClose({ isTokenRefused: true });
  await jest.advanceTimersByTimeAsync(600_000);
  session.getAccessToken.mockResolvedValue('fresh');

  await jest.advanceTimersByTimeAsync(30_000);

  expect(connections.map(({ token }) => token)).toEqual(['stored', 'fresh']);
});

it.each(['onOnline', 'onFocus'])('reconnects once, without the delay, at %s', async (actionName) => {
  const { store, connection, connections } = await startConnectedClient();
  connection.onClose({ isTokenRefused: false });

  store.dispatch(baseApi.internalActions[actionName]());
  store.dispatch(baseApi.internalActions[actionName]());
  await jest.advanceTimersByTimeAsync(0);

  expect(connections).toHaveLength(2);
});

it('replaces an unanswered connection attempt once the phone is online', async () => {
  const { store, connections } = await startClient();

  store.dispatch(baseApi.internalActions.onOnline());
  await jest.advanceTimersByTimeAsync(0);

  expect(connections.map(({ isClosed }) => isClosed)).toEqual([true, false]);
});

it('closes the socket when stopped', async () => {
  const { connection, stopUpdates } = await startConnectedClient();

  stopUpdates();

  expect(connection.isClosed).toBe(true);
});

it('leaves no timer when stopped', async () => {
  const { connection, stopUpdates } = await startConnectedClient();
  connection.onEvent('turn:updated', { turn_id: 'turn-1' });
  await jest.advanceTimersByTimeAsync(400);
  connection.onClose({ isTokenRefused: false });

  stopUpdates();

  expect(jest.getTimerCount()).toBe(0);
});
