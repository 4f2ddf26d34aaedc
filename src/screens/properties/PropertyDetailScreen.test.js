import { screen, waitFor } from '@testing-library/react-native';

import { createProperty, createUnit } from '../../test/factories';
import { renderScreen } from '../../test/render';
import { createErrorResponse, createList, createResponse } from '../../test/testServer';
import PropertyDetailScreen from './PropertyDetailScreen';

const UNIT_WITH_TURN = createUnit({ open_turn_id: 'turn-1', open_turn_stage: 'vacant' });

async function renderDetail({ property = createProperty(), units = [createUnit()], responses } = {}) {
  const rendered = await renderScreen(PropertyDetailScreen, {
    params: { propertyId: 'property-1' },
    responses: {
      'GET /properties': createList([property]),
      'GET /properties/property-1/units': createList(units),
      ...responses,
    },
  });

  async function pressButtons(...names) {
    for (const name of names) {
      await rendered.user.press(await screen.findByRole('button', { name }));
    }
  }
  async function findRequestBody(route) {
    await waitFor(() => expect(rendered.server.listRequests(route)).toHaveLength(1));
    return rendered.server.listRequests(route)[0].data;
  }
  return { ...rendered, pressButtons, findRequestBody };
}

it('finds a unit by a misspelled floor plan', async () => {
  const { user } = await renderDetail({
    units: [createUnit(), createUnit({ id: 'unit-2', number: '310', floor_plan: 'Studio' })],
  });

  await user.paste(await screen.findByLabelText('Search units'), 'studoi');

  await waitFor(() => expect(screen.queryByText('Unit 204')).not.toBeOnTheScreen());
  expect(screen.getByText('Unit 310')).toBeOnTheScreen();
});

it('adds a range of units in one request', async () => {
  const route = 'POST /properties/property-1/unit-ranges';
  const { user, pressButtons, findRequestBody } = await renderDetail({
    units: [],
    responses: { [route]: { created_count: 24, skipped_count: 0 } },
  });
  await pressButtons('Add units');
  await user.press(screen.getByRole('tab', { name: 'A range' }));
  await user.paste(screen.getByLabelText('First unit'), '101');
  await user.paste(screen.getByLabelText('Last unit'), '124');
  await user.paste(screen.getByLabelText('Market rent'), '1495.50');

  await pressButtons('Save units');

  expect(await findRequestBody(route)).toEqual({
    first_number: '101',
    last_number: '124',
    floor_plan: '',
    market_rent_cents: 149550,
  });
});

it('shows that a unit number is taken and keeps the input', async () => {
  const { pressButtons } = await renderDetail({
    responses: { 'PATCH /units/unit-1': createErrorResponse(409, 'unit_number_taken', { field: 'number' }) },
  });

  await pressButtons(/Unit 204/, 'Edit unit', 'Save unit');

  expect(await screen.findByRole('alert')).toHaveTextContent('This property already has that unit number.');
  expect(screen.getByLabelText('Market rent')).toHaveDisplayValue('1460');
});

it('schedules a turn for a unit that has none', async () => {
  const { pressButtons, navigationActions } = await renderDetail();

  await pressButtons(/Unit 204/, 'Schedule turn');

  expect(navigationActions).toMatchObject([
    { name: 'ScheduleTurn', params: { propertyId: 'property-1', unitId: 'unit-1' } },
  ]);
});

it("opens a unit's active turn", async () => {
  const { pressButtons, navigationActions } = await renderDetail({ units: [UNIT_WITH_TURN] });

  await pressButtons(/Unit 204/, /Open active turn/);

  expect(navigationActions).toMatchObject([{ name: 'TurnDetail', params: { turnId: 'turn-1' } }]);
});

it('disables Delete for a unit with an active turn', async () => {
  const { pressButtons } = await renderDetail({ units: [UNIT_WITH_TURN] });

  await pressButtons(/Unit 204/);

  expect(screen.getByRole('button', { name: /Delete/ })).toBeDisabled();
});

it('restores an archived property', async () => {
  const route = 'PATCH /properties/property-1';
  const { pressButtons, findRequestBody } = await renderDetail({
    property: createProperty({ archived: true }),
    responses: { [route]: createProperty() },
  });

  await pressButtons('Property actions', 'Restore', 'Restore');

  expect(await findRequestBody(route)).toEqual({ archived: false });
});

it('leaves after deleting the property', async () => {
  const { pressButtons, navigation } = await renderDetail({
    responses: { 'DELETE /properties/property-1': createResponse(204) },
  });

  await pressButtons('Property actions', 'Delete', 'Delete');

  await waitFor(() => expect(navigation.getCurrentRoute().name).toBe('Previous'));
});

it('says that a deleted property is gone', async () => {
  await renderDetail({ responses: { 'GET /properties/property-1/units': createErrorResponse(404, 'not_found') } });

  expect(await screen.findByText('This is no longer available.')).toBeOnTheScreen();
});
