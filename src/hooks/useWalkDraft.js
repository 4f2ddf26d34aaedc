import { randomUUID } from 'expo-crypto';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { deleteDraft, writeDraft } from '../store/drafts';
import { enqueueMutations } from '../store/slices/queueSlice';
import { createWalkMutations } from '../store/walkMutations';
import { getWalkDraftKey, listPhotos } from '../utils/walkDraft';
import { parseRoom, suggestRooms } from '../utils/walkRooms';
import { useServices } from './useServices';
import { useWalks } from './useWalks';

/**
 * Edits the walk of `unit`, starting from `storedDraft`. When that is null, `draft` follows the server's
 * suggestions until the first input. `storageState` is then saved or failed after each write.
 */
export function useWalkDraft(unit, storedDraft) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { photoFiles } = useServices();
  const [suggestedDraft, previewRoom] = useSuggestedDraft(unit);
  const [editedDraft, setEditedDraft] = useState(storedDraft);
  const [storageState, setStorageState] = useState(storedDraft ? 'saved' : null);
  // Inputs can arrive faster than renders, and a photo can arrive after the screen has closed.
  const editedDraftRef = useRef(storedDraft);
  const isClosedRef = useRef(false);
  const draftKey = getWalkDraftKey(unit.turnId);
  const draft = editedDraft ?? suggestedDraft;

  const deletePhotos = (photos) => Promise.allSettled(photos.map(({ fileName }) => photoFiles.deletePhoto(fileName)));

  /** Stores `edit(draft)`, and then deletes the files of the photos that the edit removed. */
  async function updateDraft(edit) {
    if (isClosedRef.current) {
      return;
    }
    const previous = editedDraftRef.current ?? suggestedDraft;
    const next = edit(previous);
    editedDraftRef.current = next;
    setEditedDraft(next);
    try {
      await dispatch(writeDraft(draftKey, next));
    } catch {
      setStorageState('failed');
      return;
    }
    setStorageState('saved');
    const keptPhotos = new Set(listPhotos(next));
    await deletePhotos(listPhotos(previous).filter((photo) => !keptPhotos.has(photo)));
  }

  /** Dispatches `thunk`, which deletes the stored draft. No later input may store it again. */
  async function closeDraft(thunk) {
    isClosedRef.current = true;
    try {
      await dispatch(thunk);
    } catch (error) {
      isClosedRef.current = false;
      throw error;
    }
  }

  return {
    draft,
    storageState,
    updateDraft,
    openRoom: (room) =>
      editedDraftRef.current ? updateDraft((current) => ({ ...current, currentRoom: room })) : previewRoom(room),
    saveWalk: () => closeDraft(enqueueMutations(createWalkMutations(t, draft), draftKey)),

    async discardWalk() {
      await closeDraft(deleteDraft(draftKey));
      await deletePhotos(listPhotos(draft));
    },
  };
}

/** Returns an empty draft with the floor plan's latest rooms, and a function that opens one of them. */
function useSuggestedDraft(unit) {
  const { query, unconfirmedMutations } = useWalks(unit.turnId);
  const [id] = useState(() => randomUUID());
  const [previewedRoom, setPreviewedRoom] = useState(null);

  const queuedWalk = unconfirmedMutations.findLast(
    ({ payload }) => unit.floorPlan && payload.floorPlan === unit.floorPlan && payload.propertyId === unit.propertyId,
  );
  const latestRooms = (queuedWalk?.payload.rooms ?? query.currentData?.rooms ?? []).filter(parseRoom);
  const rooms = latestRooms.length > 0 ? latestRooms : suggestRooms(unit.floorPlan);
  const currentRoom = rooms.includes(previewedRoom) ? previewedRoom : rooms[0];
  const kind = query.currentData?.suggested_kind ?? 'move_out';
  return [{ id, unit, kind, rooms, currentRoom, inputs: {} }, setPreviewedRoom];
}
