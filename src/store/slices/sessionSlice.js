import { createSlice } from '@reduxjs/toolkit';

export const sessionSlice = createSlice({
  name: 'session',
  initialState: { userId: null, membershipId: null, role: null },
  reducers: {
    identityChanged(state, { payload: identity }) {
      state.userId = identity?.userId ?? null;
      state.membershipId = identity?.membershipId ?? null;
      state.role = identity?.role ?? null;
    },
  },
});

export const { identityChanged } = sessionSlice.actions;
export const selectSession = (state) => state.session;

export const startSession =
  (tokens) =>
  (_dispatch, _getState, { session }) =>
    session.startSession(tokens);

export const signOut =
  () =>
  (_dispatch, _getState, { session }) =>
    session.signOut();

/** Continues as `membershipId`, with the role that the server now has for it. */
export const switchMembership =
  (membershipId) =>
  (_dispatch, _getState, { session }) =>
    session.switchMembership(membershipId);
