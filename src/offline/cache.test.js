import { baseApi } from '../store/api/baseApi';
import '../store/api/taskApi';
import { signOut, startSession } from '../store/slices/sessionSlice';
import { createTokens } from '../test/factories';
import { installFakeClock, launchApp, launchSignedInApp, runEventLoop } from '../test/queue';
import { createErrorResponse, createList, createResponse } from '../test/testServer';
import { createTestDatabase } from '../test/services/database';
import { createCache } from './cache';
import { createDatabase } from './database';
import { createMutationTable } from './mutationTable';

const TASKS = [{ id: 'task-1' }];

beforeEach(installFakeClock);

async function fetchTasks(app) {
  const { data } = await app.dispatch(baseApi.endpoints.listTasks.initiate(undefined, { forceRefetch: true }));
  await runEventLoop();
  return data?.items;
}

/** Caches the tasks, calls `act(phone)`, and returns the tasks that a cold start without a network shows. */
async function readOfflineAfter(act) {
  const phone = await launchSignedInApp({ 'GET /tasks': createList(TASKS) });
  await fetchTasks(phone.app);
  await act(phone);
  await runEventLoop();
  phone.app.kill();
  phone.server.isReachable = false;
  return fetchTasks(await launchApp(phone.services));
}

const refetchWith =
  (response) =>
  ({ app, server }) => {
    server.responses['GET /tasks'] = response;
    return fetchTasks(app);
  };
const advanceDays = (dayCount) => () => jest.setSystemTime(Date.now() + dayCount * 86_400_000);
const continueAs =
  (identity) =>
  ({ app }) =>
    app.dispatch(startSession(createTokens(identity)));

async function signOutAndIn({ app }) {
  await app.dispatch(signOut());
  await app.dispatch(startSession(createTokens({ role: 'tech' })));
}

it.each([
  ['a Wi-Fi login page', refetchWith(createResponse(200, '<html>Log in</html>'))],
  ['a server error', refetchWith(createErrorResponse(500, 'internal'))],
  ['13 days, with an expired access token', advanceDays(13)],
])('still holds a response after %s', async (_name, act) => {
  expect(await readOfflineAfter(act)).toEqual(TASKS);
});

it.each([
  ['a 404', refetchWith(createErrorResponse(404, 'not_found'))],
  ['15 days', advanceDays(15)],
  ['a sign-out', signOutAndIn],
  ['a change of role', continueAs({ role: 'vendor' })],
  ['a switch to another organization', continueAs({ role: 'tech', membershipId: 'membership-2' })],
])('shows nothing after %s', async (_name, act) => {
  expect(await readOfflineAfter(act)).toBeUndefined();
});

it('stores a mutation before a backlog of cache writes', async () => {
  const database = createDatabase(createTestDatabase());
  const cache = createCache(database);
  const cacheWrites = ['a', 'b', 'c'].map((key) => cache.writeEntry('membership-1', key, {}));

  const insertion = createMutationTable(database).insertMutations([{ id: 'note-1', userId: 'user-1' }]);

  expect(await Promise.race([insertion.then(() => 'mutation'), cacheWrites[1].then(() => 'cache')])).toBe('mutation');
});

it.each([
  [999_000, 1, 'second'],
  [1_000_000, 29, 'first'],
  [1_000_000, 30, 'second'],
])('after a response of %i characters and another %i seconds later, holds the %s', async (length, seconds, id) => {
  const tasks = await readOfflineAfter(async (phone) => {
    await refetchWith(createList([{ id: 'first', scope: 'x'.repeat(length) }]))(phone);
    jest.setSystemTime(Date.now() + seconds * 1000);
    await refetchWith(createList([{ id: 'second' }]))(phone);
  });

  expect(tasks.map((task) => task.id)).toEqual([id]);
});
