import { CHECKLIST } from '../config/walkChecklist';

const ROOM_TYPES = Object.keys(CHECKLIST);
const ITEMS = new Set(Object.values(CHECKLIST).flat());

/** A room's key is its type, with a number from the second room of that type on: "bath", "bath_2". */
const ROOM_KEY_PATTERN = /^([a-z]+)(?:_(\d+))?$/;

const BEDROOM_COUNT_PATTERN = /\b([0-6])\s*-?\s*(?:bd|br|bed|rec)/i;
const BATH_COUNT_PATTERN = /(?:^|[^\d.])([1-6](?:\.\d+)?)\s*-?\s*ba/i;
const COUNT_PAIR_PATTERN = /\b([0-6])\s*[x/]\s*([1-6](?:\.\d+)?)(?!\d)/i;

/** Returns `{ type, number }`, or null for a room that is not in the checklist. */
export function parseRoom(room) {
  const [, type, number = 1] = ROOM_KEY_PATTERN.exec(room) ?? [];
  return ROOM_TYPES.includes(type) ? { type, number: Number(number) } : null;
}

/** Returns a room's name in the language of `t`. A room that is not in the checklist keeps its text. */
export function getRoomLabel(t, room) {
  const parsed = parseRoom(room);
  if (!parsed) {
    return room;
  }
  const name = t(`walk.rooms.${parsed.type}`);
  return parsed.number > 1 ? `${name} ${parsed.number}` : name;
}

/** getRoomLabel for a checklist item. */
export function getItemLabel(t, item) {
  return ITEMS.has(item) ? t(`walk.items.${item}`) : item;
}

/** "Kitchen · Sink and faucet". */
export function getEntryLabel(t, { room, item }) {
  return `${getRoomLabel(t, room)} · ${getItemLabel(t, item)}`;
}

export function listRoomItems(room) {
  return CHECKLIST[parseRoom(room).type];
}

/** Returns the first key of `type` that is not among `rooms`. */
export function createRoomKey(rooms, type) {
  let key = type;
  for (let number = 2; rooms.includes(key); number += 1) {
    key = `${type}_${number}`;
  }
  return key;
}

export function sortRooms(rooms) {
  return [...rooms].sort((roomA, roomB) => {
    const [a, b] = [parseRoom(roomA), parseRoom(roomB)];
    return ROOM_TYPES.indexOf(a.type) - ROOM_TYPES.indexOf(b.type) || a.number - b.number;
  });
}

/** Returns the rooms for a floor plan's first walk, from a name such as "2 bd / 1.5 ba", "2x2" or "Studio". */
export function suggestRooms(floorPlan) {
  const [, pairBedroomCount, pairBathCount] = COUNT_PAIR_PATTERN.exec(floorPlan) ?? [];
  const defaultBedroomCount = /studio/i.test(floorPlan) ? 0 : 1;
  const bedroomCount = Number(BEDROOM_COUNT_PATTERN.exec(floorPlan)?.[1] ?? pairBedroomCount ?? defaultBedroomCount);
  const bathCount = Math.ceil(Number(BATH_COUNT_PATTERN.exec(floorPlan)?.[1] ?? pairBathCount ?? 1));
  const types = [
    'exterior',
    'kitchen',
    ...Array(bathCount).fill('bath'),
    ...Array(bedroomCount).fill('bedroom'),
    'living',
  ];
  return types.reduce((rooms, type) => [...rooms, createRoomKey(rooms, type)], []);
}
