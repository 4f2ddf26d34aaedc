import { jwtDecode } from 'jwt-decode';

import { createSerialExecutor } from '../utils/serialExecutor';
import { ApiError, createHttpClient } from './httpClient';
import { createTokenStore } from './tokenStore';

const UNAUTHORIZED = 401;
const EXPIRY_MARGIN_MS = 30_000;

/** @typedef {{ userId: string, membershipId: string | null, role: string | null }} Identity */

/**
 * Owns the tokens and sends authenticated requests. The refresh token belongs to the user, and each
 * access token to one membership.
 *
 * @param {(identity: Identity | null) => void} onIdentityChange
 */
export function createSession(services, onIdentityChange) {
  const sendPublicRequest = createHttpClient(services);
  const tokenStore = createTokenStore(services);
  // Every refresh rotates the refresh token, so changes to the tokens must not overlap.
  const runSerially = createSerialExecutor();
  const grantsByMembershipId = new Map();
  const refreshesByMembershipId = new Map();
  let identity = null;
  let refreshToken = null;

  function setIdentity(nextIdentity) {
    identity = nextIdentity;
    onIdentityChange(identity);
  }

  async function saveTokens(tokens, { makeCurrent }) {
    const grant = decodeGrant(tokens.access_token, Date.now());
    const nextIdentity = makeCurrent ? grant.identity : identity;
    grantsByMembershipId.set(grant.identity.membershipId, grant);
    refreshToken = tokens.refresh_token;
    const { accessToken } = grantsByMembershipId.get(nextIdentity.membershipId);
    await tokenStore.saveTokens({ access_token: accessToken, refresh_token: refreshToken });
    setIdentity(nextIdentity);
  }

  async function deleteTokens() {
    await tokenStore.deleteTokens();
    grantsByMembershipId.clear();
    refreshToken = null;
    setIdentity(null);
  }

  async function refreshTokens(membershipId, { makeCurrent }) {
    if (!refreshToken) {
      throw new ApiError(UNAUTHORIZED, { code: 'unauthenticated' });
    }
    try {
      const data = { refresh_token: refreshToken, membership_id: membershipId };
      const response = await sendPublicRequest({ method: 'POST', url: '/auth/refresh', data });
      if (!response.data.access_token) {
        throw new ApiError(0, { code: 'network' });
      }
      await saveTokens(response.data, { makeCurrent });
      return response.data.access_token;
    } catch (error) {
      if (error.code === 'unauthenticated') {
        await deleteTokens();
      } else if (error.code === 'membership_inactive' && membershipId === identity?.membershipId) {
        await refreshTokens(null, { makeCurrent: true });
      }
      throw error;
    }
  }

  function findValidToken(membershipId, refusedToken) {
    const grant = grantsByMembershipId.get(membershipId);
    const isValid = grant && grant.accessToken !== refusedToken && Date.now() < grant.expiresAt;
    return isValid ? grant.accessToken : null;
  }

  /** Concurrent callers share one refresh, and also its failure, so that their timeouts do not add up. */
  function shareRefresh(membershipId) {
    if (!refreshesByMembershipId.has(membershipId)) {
      const refresh = runSerially(() =>
        refreshTokens(membershipId, { makeCurrent: membershipId === identity?.membershipId }),
      ).finally(() => refreshesByMembershipId.delete(membershipId));
      refreshesByMembershipId.set(membershipId, refresh);
    }
    return refreshesByMembershipId.get(membershipId);
  }

  async function getAccessToken(membershipId = identity?.membershipId, refusedToken = null) {
    return findValidToken(membershipId, refusedToken) ?? shareRefresh(membershipId);
  }

  /** Sends `request` as `membershipId`, by default the current one. After a 401 it refreshes once. */
  async function sendRequest(request, membershipId = identity?.membershipId) {
    const sendWithToken = (token) =>
      sendPublicRequest({ ...request, headers: { ...request.headers, Authorization: `Bearer ${token}` } });

    const accessToken = await getAccessToken(membershipId);
    try {
      return await sendWithToken(accessToken);
    } catch (error) {
      if (error.status !== UNAUTHORIZED) {
        throw error;
      }
      return sendWithToken(await getAccessToken(membershipId, accessToken));
    }
  }

  /** Restores the stored session without a request, so that the app opens offline. */
  async function restoreSession() {
    const tokens = await tokenStore.loadTokens();
    const grant = tokens && decodeGrant(tokens.access_token);
    if (grant) {
      grantsByMembershipId.set(grant.identity.membershipId, grant);
      refreshToken = tokens.refresh_token;
    }
    setIdentity(grant?.identity ?? null);
  }

  /** Continues as the user and membership of newly issued `tokens`. */
  function startSession(tokens) {
    grantsByMembershipId.clear();
    return saveTokens(tokens, { makeCurrent: true });
  }

  /** Does not wait for the server: when it is unreachable, the unused session expires there. */
  async function signOut() {
    const data = { refresh_token: refreshToken };
    await deleteTokens();
    Promise.allSettled([sendPublicRequest({ method: 'POST', url: '/auth/sign-out', data })]);
  }

  return {
    sendPublicRequest,
    sendRequest,
    getAccessToken,
    restoreSession,
    startSession: (tokens) => runSerially(() => startSession(tokens)),
    switchMembership: (membershipId) => runSerially(() => refreshTokens(membershipId, { makeCurrent: true })),
    signOut: () => runSerially(signOut),
  };
}

/** With `receivedAt`, the token's lifetime counts from then, which a wrong phone clock does not affect. */
function decodeGrant(accessToken, receivedAt) {
  const claims = jwtDecode(accessToken);
  const issuedAt = receivedAt ?? claims.iat * 1000;
  return {
    accessToken,
    expiresAt: issuedAt + (claims.exp - claims.iat) * 1000 - EXPIRY_MARGIN_MS,
    identity: { userId: claims.sub, membershipId: claims.membership_id ?? null, role: claims.role ?? null },
  };
}
