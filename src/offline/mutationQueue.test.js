import { waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { connectionChanged } from '../store/slices/connectionSlice';
import { dismissMutation, replayQueue, selectPendingCount } from '../store/slices/queueSlice';
import { selectSession, signOut, startSession } from '../store/slices/sessionSlice';
import { createTokens } from '../test/factories';
import { createNoteInput, createPhotoInput, createStatusInput, INPUTS_BY_TYPE } from '../test/mutationInputs';
import { createIdempotentResponder, getMembershipId, launchApp, launchSignedInApp, runEventLoop } from '../test/queue';
import { createErrorResponse, createResponse } from '../test/testServer';
import { createCache } from './cache';
import { createDatabase } from './database';
import { MIGRATIONS } from './migrations';
import { MUTATION_TYPES } from './mutationTypes';

const ROW = { id: 'row-1' };
const SENT = { state: 'sent' };
const UNREACHABLE = { state: 'pending', error: { code: 'network' } };

async function queueOffline(inputs, responses) {
  const phone = await launchSignedInApp(responses);
  phone.services.photoFiles.fileNames.add('photo-1.jpg');
  phone.server.isReachable = false;
  await phone.app.enqueue(...inputs);
  await runEventLoop();
  return phone;
}

function restartOnline({ app, server, services }) {
  app.kill();
  server.isReachable = true;
  return launchApp(services);
}

it('makes one row when the app is killed during a request', async () => {
  const commitNote = createIdempotentResponder();
  const phone = await launchSignedInApp({ 'POST /audit': (request) => new Promise(() => commitNote(request)) });
  await phone.app.enqueue(createNoteInput('Faucet ordered'));
  await runEventLoop();
  phone.server.responses['POST /audit'] = commitNote;

  const app = await restartOnline(phone);

  await app.waitForMutations([SENT]);
  expect(phone.server.listRequests('POST /audit')).toHaveLength(2);
  expect(commitNote.rows).toHaveLength(1);
});

it.each(Object.keys(MUTATION_TYPES))('repeats the same request after the response to %s is lost', async (type) => {
  const phone = await queueOffline([INPUTS_BY_TYPE[type]]);
  const { method, url, expectedStatus } = await MUTATION_TYPES[type].buildRequest(INPUTS_BY_TYPE[type], phone.services);
  const commitRow = createIdempotentResponder(createResponse(expectedStatus, ROW));
  phone.server.responses[`${method} ${url}`] = jest.fn(commitRow).mockImplementationOnce((request) => {
    commitRow(request);
    throw new Error('response lost');
  });
  phone.services.network.setConnected(true);
  await waitFor(() => expect(commitRow.rows).toHaveLength(1));

  const app = await restartOnline(phone);

  await app.waitForMutations([SENT]);
  expect(commitRow.rows).toHaveLength(1);
});

it('sends 1,000 mutations once and in order when reconnection, foreground and retry fire together', async () => {
  const indexes = Array.from({ length: 1000 }, (_, index) => index);
  const inputs = indexes.map((index) => createNoteInput(String(index), `turn-${index % 10}`));
  const { app, server } = await queueOffline(inputs, { 'POST /audit': ROW });
  const [, changeAppState] = AppState.addEventListener.mock.lastCall;

  server.isReachable = true;
  app.dispatch(connectionChanged(true));
  changeAppState('active');
  app.dispatch(replayQueue());

  await waitFor(() => expect(selectPendingCount(app.getState())).toBe(0), { timeout: 100_000 });
  const notes = server.listRequests('POST /audit').map(({ data }) => data);
  const notesByTurn = notes.sort((a, b) => a.turn_id.localeCompare(b.turn_id));
  expect(notesByTurn.map(({ body }) => Number(body))).toEqual(indexes.sort((a, b) => (a % 10) - (b % 10)));
});

it('holds the later mutations of a stuck turn, and none of another turn', async () => {
  const { app } = await launchSignedInApp({
    'POST /audit': ({ data }) => (data.body === 'first' ? createErrorResponse(500, 'internal') : ROW),
  });

  await app.enqueue(createNoteInput('first'), createNoteInput('second'), createNoteInput('other', 'turn-2'));
  await runEventLoop();

  expect(app.listMutations().map(({ state }) => state)).toEqual(['pending', 'pending', 'sent']);
});

it('queues the same id only once', async () => {
  const input = { ...createNoteInput('Faucet ordered'), id: 'note-1' };
  const { app } = await queueOffline([input]);

  await app.enqueue(input);

  expect(app.listMutations()).toHaveLength(1);
});

it.each([
  [
    'a reset of the cache',
    ({ openDatabase }) => createCache(createDatabase(openDatabase)).deleteEntriesUntil(Date.now()),
  ],
  [
    'a migration of the schema',
    ({ openDatabase }) =>
      createDatabase(openDatabase, [...MIGRATIONS, 'ALTER TABLE mutations ADD priority;']).executeStatement(
        'SELECT priority FROM mutations',
      ),
  ],
])('sends a walk and its photo after %s', async (_name, changeStorage) => {
  const phone = await queueOffline([INPUTS_BY_TYPE.saveWalk, createPhotoInput('photo-1', 'walk')], {
    'POST /walks': ROW,
    'POST /photos': ROW,
  });

  await changeStorage(phone.services);
  const app = await restartOnline(phone);

  await app.waitForMutations([SENT, SENT]);
});

it('sends the queue with the previous refresh token after the response to a refresh is lost', async () => {
  const { app, server } = await launchSignedInApp({
    'POST /audit': ({ headers }) =>
      headers.Authorization.endsWith('-3') ? ROW : createErrorResponse(401, 'unauthenticated'),
    'POST /auth/refresh': jest.fn(() => createTokens({ version: 3 })).mockRejectedValueOnce(new Error('response lost')),
  });
  await app.enqueue(createNoteInput('Faucet ordered'));
  await runEventLoop();
  expect(app.listMutations()).toMatchObject([UNREACHABLE]);

  app.dispatch(replayQueue());

  await app.waitForMutations([SENT]);
  expect(server.listRequests('POST /auth/refresh')[1].data.refresh_token).toBe('refresh-user-1-1');
});

describe('with another user on the phone', () => {
  async function switchUser() {
    const phone = await queueOffline([createNoteInput('Faucet ordered')], { 'POST /audit': ROW });
    await phone.app.dispatch(signOut());
    await phone.app.dispatch(startSession(createTokens({ userId: 'user-2' })));
    phone.services.network.setConnected(true);
    await runEventLoop();
    return phone;
  }

  it("neither shows nor sends the first user's mutations", async () => {
    const { app, server } = await switchUser();

    expect(app.listMutations()).toEqual([]);
    expect(server.listRequests('POST /audit')).toEqual([]);
  });

  it('sends them when the first user returns', async () => {
    const { app, server } = await switchUser();

    await app.dispatch(signOut());
    await app.dispatch(startSession(createTokens()));

    await app.waitForMutations([SENT]);
    expect(server.listRequests('POST /audit').map(getMembershipId)).toEqual(['membership-of-user-1']);
  });
});

it("sends one organization's mutation as its own membership while the user stays in another", async () => {
  const phone = await queueOffline([createNoteInput('Faucet ordered')], {
    'POST /audit': ROW,
    'POST /auth/refresh': ({ data }) => createTokens({ membershipId: data.membership_id, version: 2 }),
  });
  await phone.app.dispatch(startSession(createTokens({ membershipId: 'membership-2' })));

  const app = await restartOnline(phone);

  await app.waitForMutations([SENT]);
  expect(phone.server.listRequests('POST /audit').map(getMembershipId)).toEqual(['membership-of-user-1']);
  expect(selectSession(app.getState()).membershipId).toBe('membership-2');
});

describe('a Finish whose photo has no file', () => {
  async function sendAfterMissingPhoto(inputs) {
    const responses = { 'POST /audit': ROW, 'POST /photos': ROW, 'PATCH /tasks/task-1': ROW };
    const app = await restartOnline(await queueOffline([createPhotoInput('missing'), ...inputs], responses));
    await runEventLoop();
    return { app, states: app.listMutations().map(({ state }) => state) };
  }

  it('waits, while later work of the turn is sent', async () => {
    const { states } = await sendAfterMissingPhoto([createStatusInput('finished'), createNoteInput('Done')]);

    expect(states).toEqual(['failed', 'pending', 'sent']);
  });

  it('is sent after another photo of the task', async () => {
    const { states } = await sendAfterMissingPhoto([createStatusInput('finished'), createPhotoInput('photo-1')]);

    expect(states).toEqual(['failed', 'sent', 'sent']);
  });

  it('is sent when the server already has a photo', async () => {
    const { states } = await sendAfterMissingPhoto([createStatusInput('finished', { hasUploadedPhoto: true })]);

    expect(states).toEqual(['failed', 'sent']);
  });

  it('is left to the server once the failed photo is removed', async () => {
    const { app } = await sendAfterMissingPhoto([createStatusInput('finished')]);

    await app.dispatch(dismissMutation('missing'));

    await app.waitForMutations([SENT]);
  });
});
