import { screen, waitFor } from '@testing-library/react-native';

import { createProperty } from '../../test/factories';
import { renderScreen } from '../../test/render';
import { createErrorResponse, createList } from '../../test/testServer';
import ImportScreen from './ImportScreen';

const NEW_TURN = {
  key: 'new-204',
  property_name: 'Elm Flats',
  unit_number: '204',
  turn_id: null,
  move_out_date: '2027-01-31',
  lease_date: null,
  previous_move_out_date: null,
  previous_lease_date: null,
  warnings: [],
};
const EDITED_TURN = {
  ...NEW_TURN,
  key: 'edited-207',
  unit_number: '207',
  turn_id: 'turn-1',
  previous_move_out_date: '2027-01-20',
  warnings: ['dates_edited'],
};
const RESULT = {
  created_property_count: 1,
  created_unit_count: 2,
  updated_unit_count: 0,
  created_turn_count: 1,
  updated_turn_count: 0,
  skipped_turn_count: 0,
};
const PREVIEW = {
  unit_count: 2,
  total_market_rent_cents: 295550,
  new_unit_count: 2,
  changed_unit_count: 0,
  unchanged_unit_count: 0,
  missing_rent_count: 0,
  printed_unit_count: null,
  printed_market_rent_cents: null,
  totals_match: null,
  headers: ['Unit', 'Rent'],
  columns: [{ field: 'unit', index: 0 }],
  groups: [{ name: 'ELM FLATS', unit_count: 2, property_id: null, property_name: 'Elm Flats' }],
  rows: [],
  turns: [NEW_TURN, EDITED_TURN],
  turn_count: 2,
  problems: [],
  problem_count: 0,
};

async function chooseFile({ preview, responses, pickedDocument } = {}) {
  const rendered = await renderScreen(ImportScreen, {
    responses: {
      'GET /properties': createList([createProperty()]),
      'POST /imports/preview': { ...PREVIEW, ...preview },
      'POST /imports': RESULT,
      ...responses,
    },
  });
  if (pickedDocument) {
    rendered.services.documentPicker.pickDocument.mockResolvedValue(pickedDocument);
  }
  const pressControl = async (role, name) => rendered.user.press(await screen.findByRole(role, { name }));
  const listOptions = (route) =>
    rendered.server.listRequests(route).map(({ data }) => JSON.parse(data.getAll('options')[0]));
  await pressControl('button', 'Choose a file');
  return { ...rendered, pressControl, listOptions };
}

it('shows the total rent before anything is saved', async () => {
  const { listOptions } = await chooseFile();

  expect(await screen.findByText('$2,955.50 market rent a month')).toBeOnTheScreen();
  expect(listOptions('POST /imports')).toEqual([]);
});

it("says when the file's own totals differ", async () => {
  await chooseFile({ preview: { totals_match: false, printed_unit_count: 3 } });

  expect(await screen.findByText(/The file's own totals differ: 3 units\./)).toBeOnTheScreen();
});

it('shows a problem with its row number', async () => {
  await chooseFile({
    preview: {
      problem_count: 1,
      problems: [{ sheet_name: '', row_number: 3, code: 'invalid_rent', value: 'call office' }],
    },
  });

  expect(await screen.findByText('Row 3')).toBeOnTheScreen();
  expect(screen.getByText(/“call office” is not a rent/)).toBeOnTheScreen();
});

it('does not select a turn whose dates a person edited', async () => {
  await chooseFile();

  expect(await screen.findByRole('checkbox', { name: /Unit 204/ })).toBeChecked();
  expect(screen.getByRole('checkbox', { name: /Unit 207/ })).not.toBeChecked();
});

it('confirms only the ticked turns', async () => {
  const { pressControl, listOptions } = await chooseFile();
  await pressControl('checkbox', /Unit 204/);
  await pressControl('checkbox', /Unit 207/);

  await pressControl('button', 'Import 2 units and 1 turn');

  await screen.findByText('Import finished');
  expect(listOptions('POST /imports')).toMatchObject([{ turn_keys: ['edited-207'] }]);
});

it('confirms with the chosen property', async () => {
  const { pressControl, listOptions } = await chooseFile();
  await pressControl('button', /Elm Flats/);
  await pressControl('radio', 'Maple Court');
  await pressControl('button', 'Use this property');
  await waitFor(() => expect(screen.queryByText('Use this property')).not.toBeOnTheScreen());

  await pressControl('button', /^Import 2 units/);

  await screen.findByText('Import finished');
  expect(listOptions('POST /imports')[0].groups).toEqual([{ name: 'ELM FLATS', property_id: 'property-1' }]);
});

it('shows progress while it saves', async () => {
  const { pressControl } = await chooseFile({ responses: { 'POST /imports': () => new Promise(() => {}) } });

  await pressControl('button', /^Import 2 units/);

  expect(await screen.findByRole('progressbar')).toBeOnTheScreen();
});

it('names the cause and the remedy of a refused file', async () => {
  await chooseFile({ responses: { 'POST /imports/preview': createErrorResponse(400, 'import_pdf') } });

  expect(await screen.findByRole('alert')).toHaveTextContent(/Export the same report as Excel or CSV\./);
});

it('refuses a file over 10 MB without sending it', async () => {
  const { listOptions } = await chooseFile({ pickedDocument: { name: 'all.xlsx', size: 10_485_761, uploadPart: '' } });

  expect(await screen.findByRole('alert')).toHaveTextContent(/This file is over 10 MB\./);
  expect(listOptions('POST /imports/preview')).toEqual([]);
});

it('releases the picked file on leaving', async () => {
  const { pressControl, services } = await chooseFile();
  await pressControl('button', /^Import 2 units/);

  await pressControl('button', 'Done');

  await waitFor(() => expect(services.documentPicker.releaseDocument).toHaveBeenCalledTimes(1));
});
