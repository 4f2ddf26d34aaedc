import { selectSession } from './slices/sessionSlice';

export const readDraft =
  (key) =>
  (_dispatch, getState, { drafts }) =>
    drafts.readDraft(selectSession(getState()).membershipId, key);

export const listDrafts =
  (keyPrefix) =>
  (_dispatch, getState, { drafts }) =>
    drafts.listDrafts(selectSession(getState()).membershipId, keyPrefix);

export const writeDraft =
  (key, draft) =>
  (_dispatch, getState, { drafts }) =>
    drafts.writeDraft(selectSession(getState()), key, draft);

export const deleteDraft =
  (key) =>
  (_dispatch, getState, { drafts }) =>
    drafts.deleteDraft(selectSession(getState()).membershipId, key);
