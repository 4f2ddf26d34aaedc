import { randomUUID } from 'expo-crypto';

import { isDefect } from '../config/walkChecklist';
import { createPhotoMutation } from '../offline/mutationTypes/photo';
import { isOnPunchList, listPhotos, listRatedEntries } from '../utils/walkDraft';
import { getEntryLabel } from '../utils/walkRooms';

/** Returns the inputs for enqueueMutations that save `draft`: the walk, then its photos. */
export function createWalkMutations(t, draft) {
  const { id, kind, rooms } = draft;
  const { turnId, unitNumber, propertyId, floorPlan } = draft.unit;
  const items = listRatedEntries(draft).map((entry) => convertEntry(t, entry));
  const owner = { turnId, unitNumber, ownerType: 'walk', ownerId: id };
  return [
    { id, type: 'saveWalk', turnId, unitNumber, payload: { propertyId, floorPlan, kind, rooms, items } },
    ...listPhotos(draft).map((photo) => createPhotoMutation(photo, owner)),
  ];
}

function convertEntry(t, entry) {
  const note = entry.note.trim();
  const item = {
    room: entry.room,
    item: entry.item,
    condition: entry.condition,
    note,
    resident_damage: isDefect(entry) && entry.residentDamage,
    photo_ids: entry.photos.map(({ id }) => id),
  };
  if (!isOnPunchList(entry)) {
    return item;
  }
  const summary = t(`walk.punchDescriptions.${entry.condition}`, { item: getEntryLabel(t, entry) });
  return { ...item, punch_item: { id: randomUUID(), description: `${summary} ${note}`.trim(), trade: entry.trade } };
}
