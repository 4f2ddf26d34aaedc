import { CHECKLIST } from '../config/walkChecklist';
import en from '../i18n/en.json';
import { getItemLabel, getRoomLabel, suggestRooms } from './walkRooms';

const translateKey = (key) => key.split('.').reduce((strings, name) => strings[name], en);

it.each([
  ['1 bd / 1 ba', ['bath', 'bedroom']],
  ['2BR/1.5BA', ['bath', 'bath_2', 'bedroom', 'bedroom_2']],
  ['2x1', ['bath', 'bedroom', 'bedroom_2']],
  ['Studio', ['bath']],
  ['A12 Birch', ['bath', 'bedroom']],
  ['', ['bath', 'bedroom']],
])('suggests the rooms of the floor plan %j', (floorPlan, expected) => {
  expect(suggestRooms(floorPlan)).toEqual(['exterior', 'kitchen', ...expected, 'living']);
});

it('numbers a second room of one type', () => {
  expect(getRoomLabel(translateKey, 'bedroom_2')).toBe('Bedroom 2');
});

it('keeps the text of a room or item that is not in the checklist', () => {
  expect([getRoomLabel(translateKey, 'constructor'), getItemLabel(translateKey, 'Wine rack')]).toEqual([
    'constructor',
    'Wine rack',
  ]);
});

it('has a label for exactly the items of the checklist', () => {
  expect(new Set(Object.keys(en.walk.items))).toEqual(new Set(Object.values(CHECKLIST).flat()));
});
