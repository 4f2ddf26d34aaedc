import { createTokenStore } from '../services/tokenStore';
import { replayQueue } from '../store/slices/queueSlice';
import { selectSession, signOut, startSession } from '../store/slices/sessionSlice';
import { createTokens } from '../test/factories';
import {
  createIdempotentResponder,
  createNoteInput,
  getMembershipId,
  installFakeClock,
  launchApp,
  runEventLoop,
} from '../test/queue';
import { createTestServices } from '../test/services';
import { createErrorResponse, createResponse, createTestServer } from '../test/testServer';

const SEQUENCE_COUNT = 1000;
const STEP_COUNT = 30;
const MEMBERSHIP_IDS = ['membership-a', 'membership-b'];
const TEMPORARY_FAILURES = [
  createErrorResponse(401, 'unauthenticated'),
  createErrorResponse(402, 'plan_lapsed'),
  createErrorResponse(429, 'rate_limited'),
  createErrorResponse(500, 'internal'),
  createResponse(200, '<html>Wi-Fi login</html>'),
];
const REFUSALS_BY_STATE = {
  failed: createErrorResponse(400, 'invalid_value'),
  rejected: createErrorResponse(409, 'task_updated'),
};

/** A linear congruential generator, so that a seed always gives the same sequence. */
function createRandom(seed) {
  let state = Math.imul(seed, 2654435761);
  function getFraction() {
    state = (Math.imul(state, 1664525) + 1013904223) >>> 0;
    return state / 2 ** 32;
  }
  return { getFraction, pickItem: (items) => items[Math.floor(getFraction() * items.length)] };
}

/** Builds a phone whose server and database fail at random for as long as `hasFaults` is true. */
async function createSimulation(seed) {
  const random = createRandom(seed);
  const commitNote = createIdempotentResponder();
  const simulation = { random, rows: commitNote.rows, acceptedNotes: [], noteCount: 0, hasFaults: true };
  const injectFault = (probability) => simulation.hasFaults && random.getFraction() < probability;
  let tokenVersion = 0;
  simulation.issueTokens = (membershipId) => createTokens({ membershipId, version: (tokenVersion += 1) });

  const loseResponses = (responder) => async (request) => {
    await runEventLoop(random.pickItem([0, 0, 1, 3]));
    const response = responder(request);
    await runEventLoop(random.pickItem([0, 0, 1, 3]));
    if (injectFault(0.2)) {
      throw new Error('response lost');
    }
    return response;
  };
  const server = createTestServer({
    'POST /auth/refresh': loseResponses(({ data }) => simulation.issueTokens(data.membership_id)),
    'POST /audit': loseResponses((request) => {
      const [finalState] = request.data.body.split(' ');
      return injectFault(0.25)
        ? random.pickItem(TEMPORARY_FAILURES)
        : (REFUSALS_BY_STATE[finalState] ?? commitNote(request));
    }),
  });

  simulation.services = createTestServices(server);
  const connection = await simulation.services.openDatabase();
  const { runAsync } = connection;
  connection.runAsync = (sql, params) =>
    /^(INSERT|UPDATE)/.test(sql) && injectFault(0.05) ? Promise.reject(new Error('disk full')) : runAsync(sql, params);
  await createTokenStore(simulation.services).saveTokens(simulation.issueTokens(MEMBERSHIP_IDS[0]));
  simulation.app = await launchApp(simulation.services);
  return simulation;
}

async function enqueueNotes(simulation) {
  const { app, random } = simulation;
  const { membershipId } = selectSession(app.getState());
  const turnId = `${membershipId}/turn-${random.pickItem([1, 2])}`;
  const notes = Array.from({ length: random.pickItem([1, 1, 2]) }, () => {
    const state = random.pickItem(['sent', 'sent', 'sent', 'sent', 'sent', 'failed', 'rejected']);
    return { membershipId, turnId, state, body: `${state} ${(simulation.noteCount += 1)}` };
  });
  const [result] = await Promise.allSettled([app.enqueue(...notes.map(({ body }) => createNoteInput(body, turnId)))]);
  if (result.status === 'fulfilled') {
    simulation.acceptedNotes.push(...notes);
  }
}

async function restartApp(simulation) {
  simulation.app.kill();
  simulation.app = await launchApp(simulation.services);
}

async function signInAgain({ app, random, issueTokens }) {
  await app.dispatch(signOut());
  await app.dispatch(startSession(issueTokens(random.pickItem(MEMBERSHIP_IDS))));
}

const STEPS = [
  enqueueNotes,
  enqueueNotes,
  restartApp,
  signInAgain,
  ({ app }) => app.dispatch(replayQueue()),
  ({ services, random }) => services.network.setConnected(random.pickItem([true, true, false])),
  ({ random }) => jest.advanceTimersByTime(random.pickItem([2_000, 120_000, 900_000])),
  () => runEventLoop(3),
  () => runEventLoop(8),
];

async function drainQueue(simulation) {
  simulation.hasFaults = false;
  simulation.services.network.setConnected(true);
  await restartApp(simulation);
  let remainingRoundCount = 100;
  do {
    await runEventLoop();
    remainingRoundCount -= 1;
  } while (remainingRoundCount > 0 && simulation.app.listMutations().some(({ state }) => state === 'pending'));
}

const isUnsent = ({ state }) => state !== 'sent';

/** The sort is stable, so it keeps the order within each turn. */
function sortByTurn(notes) {
  return notes
    .map(({ membershipId, turnId, body }) => ({ membershipId, turnId, body }))
    .sort((a, b) => a.turnId.localeCompare(b.turnId));
}

it('loses, doubles and reorders nothing in 1,000 random sequences of actions, faults and restarts', async () => {
  installFakeClock();

  for (let seed = 1; seed <= SEQUENCE_COUNT; seed += 1) {
    const simulation = await createSimulation(seed);
    for (let stepIndex = 0; stepIndex < STEP_COUNT; stepIndex += 1) {
      await simulation.random.pickItem(STEPS)(simulation);
      await runEventLoop(1);
    }
    await drainQueue(simulation);

    const { app, rows, acceptedNotes, services } = simulation;
    const serverNotes = rows.map((row) => ({
      membershipId: getMembershipId(row),
      turnId: row.data.turn_id,
      body: row.data.body,
    }));
    expect({
      seed,
      serverNotes: sortByTurn(serverNotes),
      unsentNotes: app
        .listMutations()
        .filter(isUnsent)
        .map(({ membershipId, turnId, state, payload }) => ({ membershipId, turnId, state, body: payload.body })),
    }).toEqual({
      seed,
      serverNotes: sortByTurn(acceptedNotes.filter(({ state }) => state === 'sent')),
      unsentNotes: acceptedNotes.filter(isUnsent),
    });
    app.kill();
    await (await services.openDatabase()).closeAsync();
  }
});
