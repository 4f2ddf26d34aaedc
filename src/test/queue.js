import { waitFor } from '@testing-library/react-native';
import { jwtDecode } from 'jwt-decode';

import { createTokenStore } from '../services/tokenStore';
import { createStore } from '../store';
import { restoreState, startSynchronization } from '../store/lifecycle';
import { enqueueMutations, selectUserMutations } from '../store/slices/queueSlice';
import { createTokens } from './factories';
import { createTestServices } from './services';
import { createErrorResponse, createTestServer } from './testServer';

const runningApps = new Set();

afterEach(() => runningApps.forEach((app) => app.kill()));

/**
 * Starts the app's store, session and queue on `services`, without screens. After `kill()` they send no
 * request and get no response, like a process that the phone ended.
 */
export async function launchApp(services) {
  let isRunning = true;
  const stopIfKilled = () => (isRunning ? undefined : new Promise(() => {}));
  async function httpAdapter(config) {
    await stopIfKilled();
    return services.httpAdapter(config).finally(stopIfKilled);
  }
  const store = createStore({ ...services, httpAdapter });
  const stopSynchronization = store.dispatch(startSynchronization());
  await store.dispatch(restoreState());

  const app = {
    ...store,
    enqueue: (...inputs) => store.dispatch(enqueueMutations(inputs)),
    listMutations: () => selectUserMutations(store.getState()),
    /** Resolves once the queue matches `expected`, an array of partial mutations. */
    waitForMutations: (expected) => waitFor(() => expect(app.listMutations()).toMatchObject(expected)),
    kill() {
      isRunning = false;
      runningApps.delete(app);
      stopSynchronization();
    },
  };
  runningApps.add(app);
  return app;
}

/** Launches the app as a technician, against a test server with `responses`. */
export async function launchSignedInApp(responses) {
  const server = createTestServer(responses);
  const services = createTestServices(server);
  await createTokenStore(services).saveTokens(createTokens({ role: 'tech' }));
  return { app: await launchApp(services), server, services };
}

/** Returns a responder that, like the server, appends a request to its `rows` once per idempotency key. */
export function createIdempotentResponder(response = { id: 'row-1' }) {
  const bodiesByKey = new Map();

  function respond(request) {
    const key = request.headers['Idempotency-Key'];
    const body = JSON.stringify(request.data);
    if (!key || !bodiesByKey.has(key)) {
      bodiesByKey.set(key, body);
      respond.rows.push(request);
    }
    return bodiesByKey.get(key) === body ? response : createErrorResponse(409, 'idempotency_key_reused');
  }
  respond.rows = [];
  return respond;
}

export function getMembershipId(request) {
  return jwtDecode(request.headers.Authorization.replace('Bearer ', '')).membership_id;
}

/** Lets the test server, which answers in the next iteration of the event loop, run for `count` iterations. */
export async function runEventLoop(count = 10) {
  for (let index = 0; index < count; index += 1) {
    await new Promise((resolve) => setImmediate(resolve));
  }
}

/** Replaces the clock and its timers, but not the event loop on which the test server runs. */
export function installFakeClock() {
  jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick', 'queueMicrotask'] });
}
