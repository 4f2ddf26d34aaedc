import { baseApi } from '../store/api/baseApi';
import '../store/api/accountApi';
import { dismissMutation, replayQueue, retryMutation } from '../store/slices/queueSlice';
import { selectSession, startSession } from '../store/slices/sessionSlice';
import { selectIsSubscriptionPromptOpen } from '../store/slices/subscriptionSlice';
import { createAccount, createTokens } from '../test/factories';
import { createNoteInput } from '../test/mutationInputs';
import { installFakeClock, launchApp, launchSignedInApp, runEventLoop } from '../test/queue';
import { createErrorResponse, createResponse } from '../test/testServer';

const NOTE = { id: 'note-1' };

beforeEach(installFakeClock);

async function sendNote(response, otherResponses) {
  const phone = await launchSignedInApp({ 'POST /audit': response, ...otherResponses });
  await phone.app.enqueue(createNoteInput('Faucet ordered'));
  await runEventLoop();
  return phone;
}

async function advanceClock(milliseconds) {
  jest.advanceTimersByTime(milliseconds);
  await runEventLoop();
}

it('marks a mutation as sent after the expected response', async () => {
  const { app } = await sendNote(NOTE);

  expect(app.listMutations()).toMatchObject([{ state: 'sent', error: null }]);
});

it.each([
  ['a network error', () => Promise.reject(new Error('connection reset'))],
  ['a timeout', () => Promise.reject(Object.assign(new Error('timeout'), { code: 'ETIMEDOUT' }))],
  ['a 408', createErrorResponse(408, 'timeout')],
  ['a 429', createErrorResponse(429, 'rate_limited')],
  ['a 500', createErrorResponse(500, 'internal')],
  ['a 503', createErrorResponse(503, 'unavailable')],
  ['a Wi-Fi login page', createResponse(200, '<html>Accept the terms</html>')],
  ["a proxy's 403", createResponse(403, '<html>Blocked</html>')],
  ["a gateway's JSON 404", createResponse(404, { message: 'no route' })],
  ['an unexpected success status', createResponse(200, NOTE)],
  ['a success without the row', createResponse(201, { ok: true })],
])('sends a mutation again 2 seconds after %s', async (_name, response) => {
  const { app, server } = await sendNote(response);
  expect(app.listMutations()).toMatchObject([{ state: 'pending' }]);
  server.responses['POST /audit'] = NOTE;

  await advanceClock(2_000);

  expect(app.listMutations()).toMatchObject([{ state: 'sent' }]);
});

it('doubles the delay between attempts up to 2 minutes', async () => {
  const startedAt = Date.now();
  const attemptSeconds = [];
  await sendNote(() => {
    attemptSeconds.push((Date.now() - startedAt) / 1000);
    return createErrorResponse(500, 'internal');
  });

  for (let second = 0; second < 370; second += 2) {
    await advanceClock(2_000);
  }

  expect(attemptSeconds).toEqual([0, 2, 6, 14, 30, 62, 126, 246, 366]);
});

it('keeps a mutation after 200 failed attempts', async () => {
  const { app, server } = await sendNote(createErrorResponse(500, 'internal'));

  for (let attemptCount = 1; attemptCount < 200; attemptCount += 1) {
    app.dispatch(replayQueue());
    await runEventLoop();
  }

  expect(server.listRequests('POST /audit')).toHaveLength(200);
  expect(app.listMutations()).toMatchObject([{ state: 'pending' }]);
});

describe('after a 401', () => {
  const UNAUTHENTICATED = createErrorResponse(401, 'unauthenticated');

  it('refreshes only once per attempt', async () => {
    const { app, server } = await sendNote(UNAUTHENTICATED, { 'POST /auth/refresh': createTokens({ version: 2 }) });

    expect(server.requests.map(({ route }) => route)).toEqual(['POST /audit', 'POST /auth/refresh', 'POST /audit']);
    expect(app.listMutations()).toMatchObject([{ state: 'pending' }]);
  });

  it('keeps the queue through a refused refresh until the same user signs in', async () => {
    const { app, server } = await sendNote(UNAUTHENTICATED, { 'POST /auth/refresh': UNAUTHENTICATED });
    expect(selectSession(app.getState()).userId).toBeNull();
    server.responses['POST /audit'] = NOTE;

    await app.dispatch(startSession(createTokens({ version: 2 })));
    await runEventLoop();

    expect(app.listMutations()).toMatchObject([{ state: 'sent' }]);
  });
});

describe('after a 402', () => {
  const PLAN_LAPSED = createErrorResponse(402, 'plan_lapsed');

  it('opens the subscription prompt', async () => {
    const { app } = await sendNote(PLAN_LAPSED);

    expect(selectIsSubscriptionPromptOpen(app.getState())).toBe(true);
  });

  it('makes no further attempt', async () => {
    const { server } = await sendNote(PLAN_LAPSED);

    await advanceClock(600_000);

    expect(server.listRequests('POST /audit')).toHaveLength(1);
  });

  it('resumes when the account shows a renewed plan', async () => {
    const { app, server } = await sendNote(PLAN_LAPSED, { 'GET /me': createAccount() });
    server.responses['POST /audit'] = NOTE;

    await app.dispatch(baseApi.endpoints.getAccount.initiate());
    await runEventLoop();

    expect(app.listMutations()).toMatchObject([{ state: 'sent' }]);
  });
});

it.each([
  [403, 'forbidden', 'rejected'],
  [404, 'not_found', 'rejected'],
  [409, 'task_updated', 'rejected'],
  [400, 'invalid_value', 'failed'],
  [413, 'too_large', 'failed'],
])('stops after one %i and keeps the text through a restart', async (status, code, state) => {
  const { app, server, services } = await sendNote(createErrorResponse(status, code));

  app.kill();
  const restartedApp = await launchApp(services);
  await advanceClock(600_000);

  expect(server.listRequests('POST /audit')).toHaveLength(1);
  expect(restartedApp.listMutations()).toMatchObject([{ state, error: { code }, payload: { body: 'Faucet ordered' } }]);
});

it('sends a failed mutation again on retry', async () => {
  const { app, server } = await sendNote(createErrorResponse(400, 'invalid_value'));
  server.responses['POST /audit'] = NOTE;

  await app.dispatch(retryMutation(app.listMutations()[0].id));
  await runEventLoop();

  expect(app.listMutations()).toMatchObject([{ state: 'sent' }]);
});

it('deletes a dismissed mutation from the database', async () => {
  const { app, services } = await sendNote(createErrorResponse(409, 'task_updated'));

  await app.dispatch(dismissMutation(app.listMutations()[0].id));
  app.kill();
  const restartedApp = await launchApp(services);
  await runEventLoop();

  expect(restartedApp.listMutations()).toEqual([]);
});
