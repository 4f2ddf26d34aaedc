import { createTokens } from '../test/factories';
import { createTestServices } from '../test/services';
import { createErrorResponse, createResponse, createTestServer } from '../test/testServer';
import { createSession } from './session';
import { createTokenStore } from './tokenStore';

const UNAUTHENTICATED = createErrorResponse(401, 'unauthenticated');

/** Restores a session whose access token the server refuses. It accepts the token of version 2. */
async function restoreExpiredSession(refreshResponse) {
  const server = createTestServer({
    'GET /tasks': ({ headers }) => (headers.Authorization.endsWith('signature-2') ? { items: [] } : UNAUTHENTICATED),
    'POST /auth/refresh': refreshResponse,
  });
  const services = createTestServices(server);
  const tokenStore = createTokenStore(services);
  await tokenStore.saveTokens(createTokens());
  const onIdentityChange = jest.fn();
  const session = createSession(services, onIdentityChange);
  await session.restoreSession();
  const sendRequests = (count) =>
    Promise.allSettled(Array.from({ length: count }, () => session.sendRequest({ url: '/tasks' })));
  return { session, server, services, tokenStore, sendRequests, getIdentity: () => onIdentityChange.mock.lastCall[0] };
}

it('restores the identity without a request', async () => {
  const { server, getIdentity } = await restoreExpiredSession();

  expect(getIdentity()).toEqual({ userId: 'user-1', membershipId: 'membership-of-user-1', role: 'sm' });
  expect(server.requests).toEqual([]);
});

it('ignores tokens that the secure store kept from an earlier installation', async () => {
  const { session, services, getIdentity } = await restoreExpiredSession();
  await services.settingsStorage.removeItem('hasStoredTokens');

  await session.restoreSession();

  expect(getIdentity()).toBeNull();
});

it('refreshes once when five requests get a 401 together', async () => {
  const { server, sendRequests } = await restoreExpiredSession(createTokens({ version: 2 }));

  const results = await sendRequests(5);

  expect(results.map(({ value }) => value.status)).toEqual([200, 200, 200, 200, 200]);
  expect(server.listRequests('POST /auth/refresh')).toHaveLength(1);
});

it('shares one failed refresh between five requests', async () => {
  const { server, sendRequests } = await restoreExpiredSession(createErrorResponse(503, 'unavailable'));

  const results = await sendRequests(5);

  expect(results.map(({ reason }) => reason.status)).toEqual([503, 503, 503, 503, 503]);
  expect(server.listRequests('POST /auth/refresh')).toHaveLength(1);
});

it('stores the rotated refresh token', async () => {
  const { tokenStore, sendRequests } = await restoreExpiredSession(createTokens({ version: 2 }));

  await sendRequests(1);

  expect(await tokenStore.loadTokens()).toMatchObject({ refresh_token: 'refresh-user-1-2' });
});

it.each([
  ['times out', () => Promise.reject(Object.assign(new Error('timeout'), { code: 'ETIMEDOUT' }))],
  ['gets a 500', createErrorResponse(500, 'internal')],
  ["gets a proxy's 401", createResponse(401, '<html>Sign in to the Wi-Fi</html>')],
  ['gets JSON without tokens', createResponse(200, { captive: true })],
])('stays signed in when the refresh %s', async (_name, refreshResponse) => {
  const { tokenStore, sendRequests, getIdentity } = await restoreExpiredSession(refreshResponse);

  await sendRequests(1);

  expect(getIdentity()).toMatchObject({ userId: 'user-1' });
  expect(await tokenStore.loadTokens()).toMatchObject({ refresh_token: 'refresh-user-1-1' });
});

it('signs out when the server refuses the refresh token', async () => {
  const { tokenStore, sendRequests, getIdentity } = await restoreExpiredSession(UNAUTHENTICATED);

  await sendRequests(1);

  expect(getIdentity()).toBeNull();
  expect(await tokenStore.loadTokens()).toBeNull();
});

it('continues without a membership after a deactivation', async () => {
  const { sendRequests, getIdentity } = await restoreExpiredSession(({ data }) =>
    data.membership_id ? createErrorResponse(401, 'membership_inactive') : createTokens({ role: null, version: 2 }),
  );

  await sendRequests(1);

  expect(getIdentity()).toEqual({ userId: 'user-1', membershipId: null, role: null });
});

it('signs out while the server is unreachable', async () => {
  const { session, server, tokenStore } = await restoreExpiredSession();
  server.isReachable = false;

  await session.signOut();

  expect(await tokenStore.loadTokens()).toBeNull();
});
