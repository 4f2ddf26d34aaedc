import { act, screen, waitFor } from '@testing-library/react-native';
import { Linking, RefreshControl } from 'react-native';

import { createTurn, createTurnTask } from '../../test/factories';
import { renderScreen } from '../../test/render';
import { renderTurnDetail } from '../../test/renderTurnDetail';
import { createErrorResponse } from '../../test/testServer';
import TurnDetailScreen from './TurnDetailScreen';

const PREVIEW_ROUTE = 'POST /turns/turn-1/reschedule/preview';
const RESCHEDULE_ROUTE = 'POST /turns/turn-1/reschedule';
const TURN_ROUTE = 'PATCH /turns/turn-1';
const TASK_ROUTE = 'PATCH /tasks/task-1';

function createPreview(overrides) {
  return {
    move_out_date: '2027-01-02',
    deadline: '2027-01-15',
    holdover: false,
    reason_required: false,
    lease_date_conflict: false,
    risk: 'on_track',
    tasks: [{ id: 'task-1', trade: 'paint', previous_due_date: '2027-01-11', due_date: '2027-01-13' }],
    ...overrides,
  };
}

async function pressButtons(user, ...names) {
  for (const name of names) {
    await user.press(await screen.findByRole('button', { name }));
  }
}

function findRequestData(server, route) {
  return waitFor(() => {
    expect(server.listRequests(route)).toHaveLength(1);
    return server.listRequests(route)[0].data;
  });
}

it.each([
  ['the loss', {}, '$480'],
  [
    'the total by a future lease date',
    { lease_date: '2027-01-22', projected_loss_cents: 96000 },
    '$960 in total by the lease date, Jan 22',
  ],
  ['the original deadline', { original_deadline: '2027-01-09' }, 'was Jan 9'],
  ['the late task', { delay: { trade: 'paint', working_day_count: 1, later_task_count: 3 } }, 'Paint is 1 day late'],
  [
    'why a move-in is at risk',
    { lease_date: '2027-01-15', risk: 'move_in_at_risk' },
    'Work does not end before move-in',
  ],
])('shows %s', async (_description, overrides, expected) => {
  await renderTurnDetail(overrides);

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

it('says when the turn is outside the access of the user', async () => {
  await renderScreen(TurnDetailScreen, { params: { turnId: 'turn-9' } });

  expect(await screen.findByText('This turn is not available to you.')).toBeOnTheScreen();
});

describe('turn actions', () => {
  it.each([
    ['Mark ready', 'Mark ready', 'POST /turns/turn-1/advance', { stage: 'ready', reason: 'Why' }],
    [
      'Advance to Inspection',
      'Advance to Inspection',
      'POST /turns/turn-1/advance',
      { stage: 'inspection', reason: 'Why' },
    ],
    ['Roll back to Vacant', 'Roll back', 'POST /turns/turn-1/rollback', { reason: 'Why' }],
    ['Set blocker', 'Set blocker', 'PUT /turns/turn-1/blocker', { reason: 'Why' }],
    ['Cancel turn', 'Cancel turn', 'POST /turns/turn-1/cancel', { reason: 'Why' }],
  ])('%s sends its reason', async (actionName, submitName, route, expected) => {
    const { user, server } = await renderTurnDetail(
      { stage: 'in_progress', rollback_stage: 'vacant' },
      { [route]: {} },
    );
    await pressButtons(user, 'Turn actions', actionName);
    await user.paste(screen.getByLabelText(/^Reason/), 'Why');

    await pressButtons(user, submitName);

    expect(await findRequestData(server, route)).toEqual(expected);
  });

  it('needs a reason to mark a turn with unfinished work ready', async () => {
    const { user } = await renderTurnDetail();

    await pressButtons(user, 'Turn actions', 'Mark ready', 'Mark ready');

    expect(await screen.findByText('Fill this in.')).toBeOnTheScreen();
  });

  it('offers no stage or date change on a cancelled turn', async () => {
    const tasks = [createTurnTask({ status: 'withdrawn' })];
    const { user } = await renderTurnDetail({
      stage: 'cancelled',
      cancelled_date: '2027-01-12',
      risk: undefined,
      tasks,
    });

    await pressButtons(user, 'Turn actions');

    expect(screen.getByRole('button', { name: 'Unit history' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Mark|Roll back|Move dates|Change|lease|blocker/ })).toBeNull();
  });

  it('clears a blocker', async () => {
    const route = 'DELETE /turns/turn-1/blocker';
    const blocker = { blocked: true, blocker_reason: 'Leak', blocked_at: '2027-01-11T18:00:00Z' };
    const { user, server } = await renderTurnDetail(blocker, { [route]: {} });
    await pressButtons(user, 'Clear blocker');

    await user.press(screen.getByText('Clear blocker'));

    await waitFor(() => expect(server.listRequests(route)).toHaveLength(1));
  });

  it.each([
    ['Tuesday, January 12', 'This unfinished task will be withdrawn.'],
    ['Wednesday, January 13', /stays on the board as pre-leased/],
  ])('says what a lease date of %s will do', async (dayName, expected) => {
    const { user } = await renderTurnDetail();

    await pressButtons(user, /^Lease date/, 'Lease date: Choose a date', dayName);

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  it('corrects the rent', async () => {
    const { user, server } = await renderTurnDetail({}, { [TURN_ROUTE]: {} });
    await pressButtons(user, 'Turn actions', 'Correct rent');
    await user.paste(screen.getByDisplayValue('1460'), '1495.50');

    await pressButtons(user, 'Save');

    expect(await findRequestData(server, TURN_ROUTE)).toEqual({ market_rent_cents: 149550 });
  });

  it('shows why the server refused a deadline', async () => {
    const refusal = createErrorResponse(400, 'deadline_before_task', { field: 'deadline' });
    const { user } = await renderTurnDetail({}, { [TURN_ROUTE]: refusal });

    await pressButtons(user, /^Deadline/, 'Deadline: Fri, Jan 15', 'Monday, January 11', 'Save');

    expect(await screen.findByText('Move the tasks that are due after this date first.')).toBeOnTheScreen();
  });

  it("keeps a sheet's input through a refetch", async () => {
    const { user, server } = await renderTurnDetail();
    await pressButtons(user, 'Turn actions', 'Set blocker');
    await user.paste(screen.getByLabelText('Reason'), 'Water leak');
    server.responses['GET /turns/turn-1'] = createTurn({ stage: 'in_progress', vacancy_loss_cents: 52800 });

    await act(() => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());
    await screen.findByText('$528');

    expect(screen.getByLabelText('Reason')).toHaveDisplayValue('Water leak');
  });
});

describe('moving dates', () => {
  it('previews the shifted tasks without saving', async () => {
    const { user, server } = await renderTurnDetail({}, { [PREVIEW_ROUTE]: createPreview() });

    await pressButtons(user, 'Turn actions', 'Move dates');

    expect(await screen.findByText('was Mon, Jan 11')).toBeOnTheScreen();
    expect(server.listRequests(RESCHEDULE_ROUTE)).toEqual([]);
  });

  it('saves an early move-out', async () => {
    const { user, server } = await renderTurnDetail(
      { stage: 'notice', move_out_date: '2027-01-14', days_since_move_out: -2 },
      {
        [PREVIEW_ROUTE]: ({ data }) => createPreview({ deadline: data.move_out_date, tasks: [] }),
        [RESCHEDULE_ROUTE]: {},
      },
    );
    await pressButtons(user, /^Move-out/, 'New move-out: Thu, Jan 14', 'Monday, January 11');
    await waitFor(() => expect(screen.getAllByText('Mon, Jan 11')).toHaveLength(2));

    await pressButtons(user, 'Save new dates');

    expect(await findRequestData(server, RESCHEDULE_ROUTE)).toEqual({ move_out_date: '2027-01-11', reason: '' });
  });

  it('saves a holdover past the lease date once that date is cleared', async () => {
    const respondWithPreview = ({ data }) =>
      createPreview({ holdover: true, reason_required: true, lease_date_conflict: data.lease_date !== null });
    const { user, server } = await renderTurnDetail(
      { lease_date: '2027-01-12' },
      { [PREVIEW_ROUTE]: respondWithPreview, [RESCHEDULE_ROUTE]: {} },
    );
    await pressButtons(user, 'Turn actions', 'Resident is still here', 'Lease date: Tue, Jan 12', 'Clear date');
    await user.paste(screen.getByLabelText('Reason'), 'Movers are late');

    await user.press(await screen.findByRole('button', { name: 'Save new dates', disabled: false }));

    expect(await findRequestData(server, RESCHEDULE_ROUTE)).toEqual({
      move_out_date: '2027-01-13',
      lease_date: null,
      reason: 'Movers are late',
    });
  });
});

describe('task actions', () => {
  it('adds a task', async () => {
    const route = 'POST /turns/turn-1/tasks';
    const { user, server } = await renderTurnDetail({}, { [route]: {} });
    await pressButtons(user, 'Add task');
    await user.press(screen.getByRole('radio', { name: 'Paint' }));
    await pressButtons(user, 'Assign to: Unassigned');
    await user.press(await screen.findByRole('radio', { name: /Ana Ruiz/ }));

    await pressButtons(user, 'Save task');

    expect(await findRequestData(server, route)).toMatchObject({
      trade: 'paint',
      assignee_id: 'user-3',
      due_date: '2027-01-12',
    });
  });

  it('reassigns a task', async () => {
    const { user, server } = await renderTurnDetail({}, { [TASK_ROUTE]: {} });
    await pressButtons(user, /Maintenance/, /Reassign/);

    await user.press(await screen.findByRole('radio', { name: /Ana Ruiz/ }));

    expect(await findRequestData(server, TASK_ROUTE)).toEqual({ assignee_id: 'user-3' });
  });

  it('reassigns a declined task from its alert', async () => {
    const task = createTurnTask({ status: 'declined', assignee_id: null, declined_by_name: 'Luis Vega' });
    const { user, server } = await renderTurnDetail({ tasks: [task] }, { [TASK_ROUTE]: {} });
    await pressButtons(user, 'Reassign');

    await user.press(await screen.findByRole('radio', { name: /Ana Ruiz/ }));

    expect(await findRequestData(server, TASK_ROUTE)).toEqual({ assignee_id: 'user-3' });
  });

  it('moves a task past the deadline with a reason', async () => {
    const { user, server } = await renderTurnDetail({}, { [TASK_ROUTE]: {} });
    await pressButtons(user, /Maintenance/, /Reschedule/, 'Monday, January 18');
    await user.paste(screen.getByLabelText('Reason'), 'Part is late');

    await pressButtons(user, 'Save date');

    expect(await findRequestData(server, TASK_ROUTE)).toEqual({ due_date: '2027-01-18', reason: 'Part is late' });
  });

  it.each([
    ['Withdraw task', 'started', 'withdrawn'],
    ['Reopen task', 'finished', 'assigned'],
  ])('%s turns %s into %s after a confirmation', async (actionName, status, expected) => {
    const { user, server } = await renderTurnDetail({ tasks: [createTurnTask({ status })] }, { [TASK_ROUTE]: {} });

    await pressButtons(user, /Maintenance/, actionName, actionName);

    expect(await findRequestData(server, TASK_ROUTE)).toEqual({ status: expected, reason: '' });
  });

  it('does not offer to withdraw the only inspection', async () => {
    const { user } = await renderTurnDetail({ tasks: [createTurnTask({ trade: 'inspection' })] });

    await pressButtons(user, /Inspection/);

    expect(screen.getByRole('button', { name: /Reassign/ })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Withdraw task' })).toBeNull();
  });

  it('calls the assignee', async () => {
    const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue();
    const { user } = await renderTurnDetail();

    await pressButtons(user, /Maintenance/, /Call Luis Vega/);

    expect(openURL).toHaveBeenCalledWith('tel:5550100142');
  });

  it('opens the task', async () => {
    const { user, navigationActions } = await renderTurnDetail();

    await pressButtons(user, /Maintenance/, /Open task/);

    expect(navigationActions).toMatchObject([{ name: 'Task', params: { taskId: 'task-1' } }]);
  });
});
