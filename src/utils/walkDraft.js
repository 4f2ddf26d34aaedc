import { CONDITIONS, isDefect, suggestTrade } from '../config/walkChecklist';
import { createRoomKey, listRoomItems, sortRooms } from './walkRooms';

export const NOT_APPLICABLE = 'not_applicable';
export const WALK_DRAFT_KEY_PREFIX = 'walk/';

/**
 * @typedef {object} WalkDraft An unsaved walk. It is immutable: an edit returns a new draft.
 * @property {string} id The walk's id.
 * @property {{ turnId: string, unitNumber: string, floorPlan: string, propertyId: string }} unit
 * @property {string} kind
 * @property {string[]} rooms
 * @property {string} currentRoom
 * @property {Record<string, Record<string, object>>} inputs The changed fields of each entry, by room and item.
 */

export function getWalkDraftKey(turnId) {
  return WALK_DRAFT_KEY_PREFIX + turnId;
}

/** Returns the state of one checklist item. Its `condition` is null, NOT_APPLICABLE or one of CONDITIONS. */
export function getEntry(draft, { room, item }) {
  const defaults = { condition: null, note: '', photos: [], residentDamage: false, isPunchItem: true };
  return { room, item, ...defaults, trade: suggestTrade(item), ...draft.inputs[room]?.[item] };
}

export function listEntries(draft, rooms = draft.rooms) {
  return rooms.flatMap((room) => listRoomItems(room).map((item) => getEntry(draft, { room, item })));
}

/** Returns the entries that the saved walk includes. */
export function listRatedEntries(draft) {
  return listEntries(draft).filter(({ condition }) => CONDITIONS.includes(condition));
}

export function listPhotos(draft) {
  return listEntries(draft).flatMap(({ photos }) => photos);
}

export function isOnPunchList(entry) {
  return isDefect(entry) && entry.isPunchItem;
}

export function getProgress(draft, rooms) {
  const entries = listEntries(draft, rooms);
  return { checkedCount: entries.filter(({ condition }) => condition).length, itemCount: entries.length };
}

export function updateEntry(draft, { room, item }, changes) {
  const roomInputs = { ...draft.inputs[room], [item]: { ...draft.inputs[room]?.[item], ...changes } };
  return { ...draft, inputs: { ...draft.inputs, [room]: roomInputs } };
}

/** Rates every unchecked item of `room` as good. */
export function completeRoom(draft, room) {
  return listEntries(draft, [room])
    .filter(({ condition }) => !condition)
    .reduce((updated, entry) => updateEntry(updated, entry, { condition: 'good' }), draft);
}

/** Adds a room of `type` and opens it. */
export function addRoom(draft, type) {
  const room = createRoomKey(draft.rooms, type);
  return { ...draft, rooms: sortRooms([...draft.rooms, room]), currentRoom: room };
}

/** Removes `room` with its inputs, and opens the room that takes its position. */
export function removeRoom(draft, room) {
  const rooms = draft.rooms.filter((otherRoom) => otherRoom !== room);
  const currentRoom = rooms[draft.rooms.indexOf(room)] ?? rooms.at(-1);
  return { ...draft, rooms, currentRoom, inputs: { ...draft.inputs, [room]: {} } };
}
