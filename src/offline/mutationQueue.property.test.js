import { ApiError } from '../services/httpClient';
import { createNoteInput } from '../test/mutationInputs';
import { createIdempotentResponder, installFakeClock, runEventLoop } from '../test/queue';
import { createTestDatabase } from '../test/services/database';
import { createDatabase } from './database';
import { createMutationQueue } from './mutationQueue';
import { createMutationTable } from './mutationTable';

const SEQUENCE_COUNT = 1000;
const STEP_COUNT = 30;
const USER_ID = 'user-1';
const TEMPORARY_STATUSES = [0, 401, 402, 408, 429, 500];
const REFUSAL_STATUSES = { failed: 400, rejected: 409 };

/** A linear congruential generator, so that a seed always gives the same sequence. */
function createRandom(seed) {
  let state = Math.imul(seed, 2654435761);
  function getFraction() {
    state = (Math.imul(state, 1664525) + 1013904223) >>> 0;
    return state / 2 ** 32;
  }
  return { getFraction, pickItem: (items) => items[Math.floor(getFraction() * items.length)] };
}

/** Starts a new queue on the stored mutations. The previous queue's requests may still arrive, but get no response. */
function restartQueue(simulation) {
  const { random, table, openRequests } = simulation;
  simulation.queue?.loadQueue(null);
  openRequests.forEach((openRequest) => Object.assign(openRequest, { resolve() {}, reject() {} }));

  const injectFaults = (operation) => (input) =>
    simulation.hasFaults && random.getFraction() < 0.1 ? Promise.reject(new Error('disk error')) : operation(input);
  simulation.queue = createMutationQueue({
    table: {
      listMutations: injectFaults(table.listMutations),
      insertMutations: injectFaults(table.insertMutations),
      updateMutation: injectFaults(table.updateMutation),
    },
    session: {
      sendRequest: (request) => new Promise((resolve, reject) => openRequests.add({ request, resolve, reject })),
    },
    onChange() {},
    onAttempt() {},
  });
  simulation.queue.loadQueue(USER_ID);
}

/** A note's body starts with the state in which the note has to end. */
async function enqueueNotes(simulation) {
  const { queue, random } = simulation;
  const turnId = random.pickItem(['turn-1', 'turn-1', 'turn-2', 'turn-3']);
  const mutations = Array.from({ length: random.pickItem([1, 1, 2]) }, () => {
    const id = `note-${(simulation.noteCount += 1)}`;
    const finalState = random.pickItem(['sent', 'sent', 'sent', 'sent', 'sent', 'failed', 'rejected']);
    return { ...createNoteInput(`${finalState} ${id}`, turnId), id, userId: USER_ID, state: 'pending', sentAt: null };
  });
  const [result] = await Promise.allSettled([queue.enqueueMutations(mutations)]);
  if (result.status === 'fulfilled') {
    simulation.savedNotes.push(...mutations.map(({ payload: { body } }) => ({ turnId, body })));
  }
}

const getFinalState = (body) => body.split(' ')[0];

/** Lets one open request, not necessarily the oldest, reach the server. */
function deliverRequest({ random, openRequests, commitNote }, { errorStatus, isResponseLost } = {}) {
  const openRequest = random.pickItem([...openRequests]);
  if (!openRequest) {
    return;
  }
  openRequests.delete(openRequest);
  const { request, resolve, reject } = openRequest;
  const status = errorStatus ?? REFUSAL_STATUSES[getFinalState(request.data.body)] ?? 201;
  const data = status === 201 && commitNote(request);
  if (data && !isResponseLost) {
    resolve({ status, data });
  } else {
    reject(new ApiError(isResponseLost ? 0 : status, { code: 'injected' }));
  }
}

function signInAgain({ queue }) {
  queue.loadQueue(null);
  queue.loadQueue(USER_ID);
}

const STEPS = [
  enqueueNotes,
  enqueueNotes,
  deliverRequest,
  deliverRequest,
  (simulation) => deliverRequest(simulation, { isResponseLost: true }),
  (simulation) => deliverRequest(simulation, { errorStatus: simulation.random.pickItem(TEMPORARY_STATUSES) }),
  restartQueue,
  signInAgain,
  ({ queue }) => queue.replayQueue(),
  ({ random }) => jest.advanceTimersByTime(random.pickItem([2_000, 120_000])),
];

async function runSequence(seed, table) {
  const simulation = {
    table,
    random: createRandom(seed),
    commitNote: createIdempotentResponder(),
    openRequests: new Set(),
    savedNotes: [],
    noteCount: 0,
    hasFaults: true,
  };
  restartQueue(simulation);
  for (let stepIndex = 0; stepIndex < STEP_COUNT; stepIndex += 1) {
    await simulation.random.pickItem(STEPS)(simulation);
    await runEventLoop(1);
  }

  simulation.hasFaults = false;
  simulation.queue.replayQueue();
  do {
    deliverRequest(simulation);
    await runEventLoop(1);
  } while (simulation.openRequests.size > 0);
  simulation.queue.loadQueue(null);
  return simulation;
}

/** The sort is stable, so it keeps the order within each turn. */
const sortByTurn = (notes) => [...notes].sort((a, b) => a.turnId.localeCompare(b.turnId));

it('loses, doubles and reorders nothing in 1,000 random sequences of actions, faults and restarts', async () => {
  installFakeClock();
  const database = createDatabase(createTestDatabase());
  const table = createMutationTable(database);

  for (let seed = 1; seed <= SEQUENCE_COUNT; seed += 1) {
    const { commitNote, savedNotes } = await runSequence(seed, table);

    const serverNotes = commitNote.rows.map(({ data }) => ({ turnId: data.turn_id, body: data.body }));
    const storedStates = (await table.listMutations(USER_ID)).map(({ state }) => state);
    expect({ seed, serverNotes: sortByTurn(serverNotes), storedStates }).toEqual({
      seed,
      serverNotes: sortByTurn(savedNotes.filter(({ body }) => getFinalState(body) === 'sent')),
      storedStates: savedNotes.map(({ body }) => getFinalState(body)),
    });
    await database.executeStatement('DELETE FROM mutations');
  }
});
