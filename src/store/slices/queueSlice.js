import { createSelector, createSlice } from '@reduxjs/toolkit';
import { randomUUID } from 'expo-crypto';

import { selectSession } from './sessionSlice';

/** Mirrors the mutation queue, which is the source of truth. */
export const queueSlice = createSlice({
  name: 'queue',
  initialState: { mutations: [] },
  reducers: {
    mutationsChanged: (_state, { payload: mutations }) => ({ mutations }),
  },
});

export const { mutationsChanged } = queueSlice.actions;

/** The user's mutations in every organization. */
export const selectUserMutations = (state) => state.queue.mutations;

/** The current membership's mutations. */
export const selectMutations = createSelector([selectUserMutations, selectSession], (mutations, { membershipId }) =>
  mutations.filter((mutation) => mutation.membershipId === membershipId),
);

const countInStates = (states) => (mutations) => mutations.filter(({ state }) => states.includes(state)).length;
export const selectPendingCount = createSelector(selectUserMutations, countInStates(['pending']));
export const selectRefusedCount = createSelector(selectUserMutations, countInStates(['failed', 'rejected']));

/** The error of the oldest mutation that is still pending after an attempt. */
export const selectPendingError = createSelector(
  selectUserMutations,
  (mutations) => mutations.find(({ state, error }) => state === 'pending' && error)?.error,
);

/**
 * Returns the mutations to show on top of query data with `requestedAt`: those that the server had
 * not confirmed by then. The data may hold one already, so applying a mutation must be idempotent.
 */
export function filterUnconfirmedMutations(mutations, requestedAt) {
  return mutations.filter(({ state, sentAt }) => state === 'pending' || (state === 'sent' && sentAt >= requestedAt));
}

/**
 * Queues `inputs`, all or none, and deletes the draft `draftKey` with them.
 *
 * @param {{ type: string, turnId: string, unitNumber: string, payload: object, id?: string }[]} inputs
 */
export const enqueueMutations =
  (inputs, draftKey) =>
  (_dispatch, getState, { queue }) => {
    const { userId, membershipId } = selectSession(getState());
    const defaults = {
      userId,
      membershipId,
      occurredAt: new Date().toISOString(),
      state: 'pending',
      sentAt: null,
      error: null,
    };
    return queue.enqueueMutations(
      inputs.map((input) => ({ id: randomUUID(), ...defaults, ...input })),
      draftKey,
    );
  };

export const replayQueue =
  () =>
  (_dispatch, _getState, { queue }) =>
    queue.replayQueue();

export const retryMutation =
  (mutationId, payload) =>
  (_dispatch, _getState, { queue }) =>
    queue.retryMutation(mutationId, payload);

export const dismissMutation =
  (mutationId) =>
  (_dispatch, _getState, { queue }) =>
    queue.dismissMutation(mutationId);
