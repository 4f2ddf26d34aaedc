import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createMember, createProperty, createUnit } from '../../test/factories';
import { createTemplate, createTurnPlan, findRequestBody, pressButtons, reconnectForm } from '../../test/planning';
import { findButton } from '../../test/queries';
import { renderScreen } from '../../test/render';
import { createErrorResponse, createList } from '../../test/testServer';
import ScheduleTurnScreen from './ScheduleTurnScreen';

const SAVE_ROUTE = 'POST /turn-batches';
const RESPONSES = {
  'GET /properties': createList([createProperty(), createProperty({ id: 'property-2', name: 'Cedar Ridge' })]),
  'GET /properties/property-1/units': createList([
    createUnit(),
    createUnit({ id: 'unit-2', number: '207' }),
    createUnit({ id: 'unit-3', number: '312', open_turn_id: 'turn-3', open_turn_stage: 'vacant' }),
    createUnit({ id: 'unit-4', number: '415', archived: true }),
  ]),
  'GET /members': createList([createMember(), createMember({ user_id: 'user-3', name: 'Sam Reed' })]),
  'GET /templates': createList([
    createTemplate(),
    createTemplate({ id: 'template-2', name: 'Light turn', trades: ['maintenance', 'inspection'] }),
  ]),
  'POST /turn-plans': ({ data }) => createTurnPlan(data),
  [SAVE_ROUTE]: createList([{ id: 'turn-1', unit_id: 'unit-1', stage: 'vacant' }]),
};
const CONFLICT = createErrorResponse(409, 'open_turn_exists', {
  details: { unit_id: 'unit-1', unit_number: '204', turn_id: 'turn-9' },
});

/** Opens the form with unit 204 chosen, unless `params` says otherwise. */
function renderForm(responses, params = { propertyId: 'property-1', unitId: 'unit-1' }) {
  return renderScreen(ScheduleTurnScreen, { params, responses: { ...RESPONSES, ...responses } });
}

const findSavedTurns = async (server) => (await findRequestBody(server, SAVE_ROUTE)).turns;

describe('units', () => {
  it('requires a unit', async () => {
    const { user } = await renderForm({}, {});

    await pressButtons(user, 'Schedule turn');

    expect(await screen.findByRole('alert')).toHaveTextContent('Choose at least one unit.');
  });

  it('saves one turn for each chosen unit', async () => {
    const { user, server } = await renderForm();
    await pressButtons(user, /^Units:/);

    await user.press(await screen.findByRole('checkbox', { name: /Unit 207/ }));
    await pressButtons(user, 'Done', 'Schedule 2 turns');

    expect(await findSavedTurns(server)).toMatchObject([{ unit_id: 'unit-1' }, { unit_id: 'unit-2' }]);
  });

  it('offers neither an archived unit nor one with an open turn', async () => {
    const { user } = await renderForm();

    await pressButtons(user, /^Units:/);

    expect(await screen.findAllByRole('checkbox')).toHaveLength(2);
  });

  it('links a unit to its open turn', async () => {
    const { user, navigationActions } = await renderForm();

    await pressButtons(user, /^Units:/, /Unit 312/);

    expect(navigationActions).toMatchObject([{ name: 'TurnDetail', params: { turnId: 'turn-3' } }]);
  });

  it('clears the units when the property changes', async () => {
    const { user } = await renderForm();
    await pressButtons(user, /^Units:/);

    await user.press(screen.getByRole('radio', { name: 'Cedar Ridge' }));

    expect(await screen.findByText('Cedar Ridge · none selected')).toBeOnTheScreen();
  });

  it.each([
    ['Add property', [], 'PropertyForm'],
    ['Add units', [createProperty({ unit_count: 0 })], 'PropertyDetail'],
  ])('offers "%s" when there is nothing to schedule', async (label, properties, expectedScreen) => {
    const { user, navigationActions } = await renderForm({ 'GET /properties': createList(properties) }, {});

    await pressButtons(user, label);

    expect(navigationActions).toMatchObject([{ name: expectedScreen }]);
  });
});

describe('dates', () => {
  it('moves the suggested deadline with move-out', async () => {
    const { user } = await renderForm();

    await pressButtons(user, 'Move-out: Tue, Jan 12', 'Friday, January 29');

    expect(await findButton('Deadline: Fri, Feb 5')).toBeOnTheScreen();
  });

  it('keeps an edited deadline and due date when move-out changes', async () => {
    const { user, server } = await renderForm();
    await pressButtons(user, /^Deadline:/, 'Monday, January 25', /^Paint date:/, 'Friday, January 22');

    await pressButtons(user, /^Move-out:/, 'Thursday, January 14', 'Schedule turn');

    expect(await findSavedTurns(server)).toMatchObject([
      { deadline: '2027-01-25', tasks: [{ due_date: '2027-01-15' }, { due_date: '2027-01-22' }, {}] },
    ]);
  });

  it.each([
    [/^Deadline:/, 'Deadline must be on or after move-out.'],
    [/^Next move-in:/, 'Lease date must be on or after move-out.'],
    [/^Paint date:/, 'Due date must be between move-out and the deadline.'],
  ])('blocks Save when move-out passes the date in %s', async (field, expected) => {
    const { user, server } = await renderForm();
    await pressButtons(user, field, 'Friday, January 15');

    await pressButtons(user, /^Move-out:/, 'Friday, January 29', 'Schedule turn');

    expect(await screen.findByRole('alert')).toHaveTextContent(expected);
    expect(server.listRequests(SAVE_ROUTE)).toEqual([]);
  });

  it('keeps the input when the properties are refetched', async () => {
    const { user, server, services } = await renderForm();
    await pressButtons(user, /^Deadline:/, 'Monday, January 25');
    server.responses['GET /properties'] = createList([createProperty({ today: '2027-01-13' })]);

    await reconnectForm(services);

    expect(await findButton('Move-out: Wed, Jan 13')).toBeOnTheScreen();
    expect(await findButton('Deadline: Mon, Jan 25')).toBeOnTheScreen();
  });

  it("shows the last unit's deadline once the work is spread", async () => {
    await renderForm({
      'POST /turn-plans': ({ data }) =>
        createTurnPlan(data, { can_spread: true, last_deadline: data.spread ? '2027-01-22' : '2027-01-19' }),
    });

    fireEvent(await screen.findByRole('switch', { name: 'Spread the work' }), 'valueChange', true);

    expect(await screen.findByText('Last unit: Fri, Jan 22')).toBeOnTheScreen();
  });

  it('retries a plan that did not load', async () => {
    const { user, server } = await renderForm({ 'POST /turn-plans': createErrorResponse(500, 'internal') });
    await screen.findByText('No suggested dates yet');
    server.responses['POST /turn-plans'] = RESPONSES['POST /turn-plans'];

    await pressButtons(user, 'Retry');

    expect(await findButton('Deadline: Tue, Jan 19')).toBeOnTheScreen();
  });
});

describe('tasks', () => {
  it('warns about an overbooked assignee', async () => {
    await renderForm({
      'POST /turn-plans': ({ data }) => {
        const plan = createTurnPlan(data);
        plan.tasks[0].over_capacity = true;
        return plan;
      },
    });

    expect(await screen.findByText('Overbooked · 2 jobs that day')).toBeOnTheScreen();
  });

  it("shows each candidate's jobs on the due date", async () => {
    const { user } = await renderForm();

    await user.press(await screen.findByText('Maintenance'));

    expect(await screen.findByRole('radio', { name: /Luis Vega/ })).toHaveTextContent(/2 jobs that day/);
    expect(screen.getByRole('radio', { name: /Sam Reed/ })).toHaveTextContent(/Free that day/);
  });

  it('keeps an edited assignee when the template changes', async () => {
    const { user, server } = await renderForm();
    await user.press(await screen.findByText('Maintenance'));
    await user.press(await screen.findByRole('radio', { name: /Sam Reed/ }));

    await user.press(screen.getByRole('radio', { name: 'Light turn' }));
    await pressButtons(user, 'Schedule turn');

    expect(await findSavedTurns(server)).toMatchObject([
      { tasks: [{ assignee_id: 'user-3' }, { trade: 'inspection' }] },
    ]);
  });

  it('saves an edited scope', async () => {
    const { user, server } = await renderForm();
    await pressButtons(user, 'Edit Paint');

    await user.press(screen.getByRole('radio', { name: 'Full paint' }));
    await pressButtons(user, 'Done', 'Schedule turn');

    expect((await findSavedTurns(server))[0].tasks[1].scope).toBe('Full paint');
  });

  it.each([
    ['removes a task', ['Edit Paint', 'Remove task'], ['maintenance', 'inspection']],
    [
      'adds paint from its optional row',
      ['Edit Paint', 'Remove task', /Add paint/],
      ['maintenance', 'paint', 'inspection'],
    ],
    ['adds a task', ['Add task', 'Carpet'], ['maintenance', 'paint', 'carpet', 'inspection']],
  ])('%s', async (_name, buttonNames, expectedTrades) => {
    const { user, server } = await renderForm();

    await pressButtons(user, ...buttonNames, 'Schedule turn');

    expect((await findSavedTurns(server))[0].tasks.map(({ trade }) => trade)).toEqual(expectedTrades);
  });
});

describe('saving', () => {
  it("opens the board on the new turn's stage", async () => {
    const { user, navigationActions } = await renderForm();

    await pressButtons(user, 'Schedule turn');

    await waitFor(() =>
      expect(navigationActions).toMatchObject([
        { name: 'Tabs', params: { screen: 'Board', params: { stage: 'vacant' } } },
      ]),
    );
  });

  it('sends one request when Save is tapped twice', async () => {
    const { user, server } = await renderForm({ [SAVE_ROUTE]: () => new Promise(() => {}) });

    await pressButtons(user, 'Schedule turn', 'Schedule turn');

    await waitFor(() => expect(server.listRequests(SAVE_ROUTE)).toHaveLength(1));
  });

  it('links a conflict to the existing turn', async () => {
    const { user, navigationActions } = await renderForm({ [SAVE_ROUTE]: CONFLICT });

    await pressButtons(user, 'Schedule turn', 'View turn');

    expect(screen.getByText('Unit 204 already has an active turn.')).toBeOnTheScreen();
    expect(navigationActions).toMatchObject([{ name: 'TurnDetail', params: { turnId: 'turn-9' } }]);
  });

  it('removes the unit of a conflict', async () => {
    const { user } = await renderForm({ [SAVE_ROUTE]: CONFLICT });

    await pressButtons(user, 'Schedule turn', 'Remove unit');

    expect(await findButton('Units: Choose units at Maple Court')).toBeOnTheScreen();
    expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
  });

  it('disables Save offline, says why and keeps the input', async () => {
    const { services } = await renderForm();
    const saveButton = await findButton('Schedule turn');
    await screen.findAllByText('Luis Vega');

    act(() => services.network.setConnected(false));

    expect(await screen.findByText('You are offline, and this needs a connection.')).toBeOnTheScreen();
    expect(saveButton).toBeDisabled();
    expect(await findButton('Units: 204, Maple Court')).toBeOnTheScreen();
  });
});
