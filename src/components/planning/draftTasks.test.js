import { listDraftTasks } from './draftTasks';

const createTemplate = (...trades) => ({
  tasks: trades.map((trade, index) => ({ trade, scope: '', working_day_offset: index + 1 })),
});
const listKeys = (template, edits) => listDraftTasks(template, edits).map(({ key }) => key);

const LIGHT_TEMPLATE = createTemplate('maintenance', 'cleaning', 'inspection');
const ADDED_PAINT = { paint_0: { trade: 'paint', isIncluded: true } };

it('gives two tasks of one trade different keys', () => {
  expect(listKeys(createTemplate('paint', 'paint', 'inspection'), {})).toEqual(['paint_0', 'paint_1', 'inspection_0']);
});

it('inserts added paint before cleaning, on the day of the previous task', () => {
  expect(listDraftTasks(LIGHT_TEMPLATE, ADDED_PAINT)[1]).toMatchObject({ trade: 'paint', working_day_offset: 1 });
});

it('inserts other work before the inspection', () => {
  const edits = { other_0: { trade: 'other', isIncluded: true } };

  expect(listKeys(LIGHT_TEMPLATE, edits)).toEqual(['maintenance_0', 'cleaning_0', 'other_0', 'inspection_0']);
});

it('does not repeat an added task that the template has', () => {
  expect(listKeys(createTemplate('paint', 'inspection'), ADDED_PAINT)).toEqual(['paint_0', 'inspection_0']);
});

it('leaves out a removed task', () => {
  expect(listKeys(LIGHT_TEMPLATE, { cleaning_0: { isIncluded: false } })).toEqual(['maintenance_0', 'inspection_0']);
});
