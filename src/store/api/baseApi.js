import { freeze } from '@reduxjs/toolkit';
import { createApi } from '@reduxjs/toolkit/query/react';

import { ApiError } from '../../services/httpClient';
import { selectSession } from '../slices/sessionSlice';
import { subscriptionPromptOpened } from '../slices/subscriptionSlice';

/** Each area injects its endpoints. An endpoint's `query` returns an axios request, with `idempotencyKey` or `isPublic`. */
export const baseApi = createApi({
  baseQuery: executeRequest,
  // 'Turn' is one turn's data, by id. 'TurnList' is anything derived from several turns, by screen.
  tagTypes: ['Account', 'Member', 'Notification', 'Property', 'Task', 'Template', 'Turn', 'TurnList'],
  refetchOnMountOrArgChange: 5,
  refetchOnFocus: true,
  refetchOnReconnect: true,
  endpoints: () => ({}),
});

/** Returns the tags of every query that a change to the turn `turnId` can affect. */
export function listTurnTags(turnId) {
  return [{ type: 'Turn', id: turnId }, 'TurnList', 'Task'];
}

/** Returns the 'TurnList' tags that a query provides. A live event refetches it while one of `screenNames` is current. */
export function listScreenTags(...screenNames) {
  return screenNames.map((screenName) => ({ type: 'TurnList', id: screenName }));
}

/** Adds `requestedAt`, in epoch milliseconds, to every query's data: it gives the data's age. */
async function executeRequest({ isPublic, idempotencyKey, ...request }, queryApi) {
  const { session, connectionMonitor } = queryApi.extra;
  const isQuery = queryApi.type === 'query';
  const cacheRead = Promise.allSettled([isQuery && restoreCachedData(queryApi)]);
  const requestedAt = Date.now();
  try {
    const sendRequest = isPublic ? session.sendPublicRequest : session.sendRequest;
    const { data } = await sendRequest({
      ...request,
      headers: { ...request.headers, 'Idempotency-Key': idempotencyKey },
    });
    connectionMonitor.recordResult(null);
    // Immer walks and freezes all of a new value, unless its root is frozen already.
    return { data: isQuery ? freeze({ ...data, requestedAt }) : data };
  } catch (error) {
    if (!(error instanceof ApiError)) {
      throw error;
    }
    connectionMonitor.recordResult(error);
    if (error.code === 'plan_lapsed') {
      queryApi.dispatch(subscriptionPromptOpened());
    }
    await cacheRead;
    return { error: error.toJSON() };
  }
}

/** Gives a query that has no data its stored response, while its request is under way. */
async function restoreCachedData({ endpoint, queryCacheKey, dispatch, getState, extra }) {
  const getEntry = () => getState()[baseApi.reducerPath].queries[queryCacheKey];
  const { requestId, originalArgs, data } = getEntry();
  if (data) {
    return;
  }
  const cachedData = await extra.cache.readEntry(selectSession(getState()).membershipId, queryCacheKey);
  if (cachedData && getEntry()?.requestId === requestId && !getEntry().data) {
    const patch = { op: 'replace', path: [], value: freeze(cachedData) };
    dispatch(baseApi.util.patchQueryData(endpoint, originalArgs, [patch]));
  }
}
