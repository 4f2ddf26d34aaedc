import { createListenerMiddleware, isFulfilled, isRejectedWithValue } from '@reduxjs/toolkit';

import { CACHE_RETENTION_MS } from '../offline/cache';
import { isAccessError } from '../utils/errors';
import { baseApi } from './api/baseApi';
import { selectSession } from './slices/sessionSlice';

/** Returns the middleware that keeps the phone's storage and the queue in step with the store. */
export function createListeners(extra) {
  const { middleware, startListening } = createListenerMiddleware({ extra });
  startListening({ predicate: isSettledQuery, effect: updateCacheEntry });
  startListening({ predicate: detectSessionChange('userId'), effect: loadUserStorage });
  startListening({ predicate: detectSessionChange('userId', 'membershipId', 'role'), effect: resetQueries });
  startListening({ predicate: isWritableAccount, effect: resumeQueue });
  return middleware;
}

function isSettledQuery(action) {
  return (isFulfilled(action) || isRejectedWithValue(action)) && action.meta.arg?.type === 'query';
}

function isWritableAccount(action) {
  const isAccount = isFulfilled(action) && action.meta.arg?.endpointName === 'getAccount';
  return isAccount && action.payload.organization?.plan_status !== 'lapsed';
}

function detectSessionChange(...fields) {
  return (_action, state, previousState) =>
    fields.some((field) => selectSession(state)[field] !== selectSession(previousState)[field]);
}

async function updateCacheEntry({ meta }, { getState, extra: { cache } }) {
  const { membershipId } = selectSession(getState());
  const key = meta.arg.queryCacheKey;
  const entry = getState()[baseApi.reducerPath].queries[key];
  // A response that was requested before a change of membership has no entry.
  if (!membershipId || entry?.requestId !== meta.requestId) {
    return;
  }
  if (entry.status === 'fulfilled') {
    await cache.writeEntry(membershipId, key, entry.data);
  } else if (isAccessError(entry.error)) {
    await cache.deleteEntry(membershipId, key);
  }
}

/** Signing out deletes everything that the server also has. Unsent mutations and drafts wait for their user. */
async function loadUserStorage(_action, { getState, extra: { cache, mutationTable, queue, services } }) {
  const { userId } = selectSession(getState());
  const expiredUntil = Date.now() - (userId ? CACHE_RETENTION_MS : 0);
  const deletions = [cache.deleteEntriesUntil(expiredUntil), mutationTable.deleteMutationsSentUntil(expiredUntil)];
  queue.loadQueue(userId);
  if (!userId) {
    deletions.push(services.cacheFiles.deleteAll());
  }
  await Promise.all(deletions);
}

/** A new role in the same membership also empties the cache, which may hold what that role must not see. */
async function resetQueries(_action, { dispatch, getState, getOriginalState, extra: { cache } }) {
  const { membershipId } = selectSession(getState());
  const isRoleChange = membershipId !== null && membershipId === selectSession(getOriginalState()).membershipId;
  dispatch(baseApi.util.resetApiState());
  if (isRoleChange) {
    await cache.deleteEntriesUntil(Date.now());
  }
}

function resumeQueue(_action, { getState, extra: { queue } }) {
  queue.resumeMembership(selectSession(getState()).membershipId);
}
