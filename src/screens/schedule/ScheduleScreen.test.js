import { act, screen, waitFor } from '@testing-library/react-native';

import { createMember, createProperty, createTask, createTurn, TODAY } from '../../test/factories';
import { renderScreen } from '../../test/render';
import { createList, createResponse } from '../../test/testServer';
import ScheduleScreen from './ScheduleScreen';

const TURN_FIELDS = { turn_id: 'turn-1', unit_number: '204', property_name: 'Maple Court', lease_date: null };

function createScheduledTask(overrides) {
  return {
    id: 'task-1',
    trade: 'paint',
    scope: '',
    assignee_id: 'user-2',
    due_date: TODAY,
    status: 'assigned',
    blocking: false,
    ...overrides,
  };
}

function renderSchedule({ causes, tasks = [], turn, responses }) {
  const blockers = causes ? [{ ...TURN_FIELDS, today: TODAY, daily_loss_cents: 4800, causes }] : [];
  const weekTurn = {
    ...TURN_FIELDS,
    stage: 'vacant',
    move_out_date: '2027-01-02',
    days_since_move_out: 10,
    days_overdue: 0,
    tasks,
    ...turn,
  };
  return renderScreen(ScheduleScreen, {
    responses: {
      'GET /properties': createList([createProperty()]),
      'GET /members': createList([createMember()]),
      'GET /blockers': { ...createList(blockers), at_risk_items: [], daily_loss_cents: 4800 },
      'GET /schedule': {
        ...createList([weekTurn]),
        today: TODAY,
        start_date: '2027-01-11',
        working_dates: ['2027-01-11', TODAY],
      },
      ...responses,
    },
  });
}

async function openView(name, options) {
  const rendered = await renderSchedule(options);
  await rendered.user.press(screen.getByRole('tab', { name }));
  return rendered;
}

describe('Blocking', () => {
  it('says when nothing is blocking', async () => {
    await renderSchedule({});

    expect(await screen.findByText('Nothing is blocking rent-ready')).toBeOnTheScreen();
  });

  it('reassigns a declined task in place', async () => {
    const task = createScheduledTask({ assignee_id: null, status: 'declined' });
    const { user, server } = await renderSchedule({
      causes: [{ kind: 'task_declined', task, actor_id: 'user-2' }],
      responses: { 'PATCH /tasks/task-1': createTask() },
    });

    await user.press(await screen.findByRole('button', { name: 'Reassign' }));
    await user.press(await screen.findByRole('radio', { name: 'Luis Vega' }));

    await waitFor(() =>
      expect(server.listRequests('PATCH /tasks/task-1')).toMatchObject([{ data: { assignee_id: 'user-2' } }]),
    );
  });

  it('disables reassignment offline', async () => {
    const task = createScheduledTask({ assignee_id: null, status: 'declined' });
    const { user, services } = await renderSchedule({ causes: [{ kind: 'task_declined', task, actor_id: 'user-2' }] });
    await user.press(await screen.findByRole('button', { name: 'Reassign' }));
    await screen.findByRole('radio', { name: 'Luis Vega' });

    services.network.setConnected(false);

    await waitFor(() => expect(screen.getByRole('radio', { name: 'Luis Vega' })).toBeDisabled());
  });

  it('sends one reminder for a task that has not started', async () => {
    const { user } = await renderSchedule({
      causes: [{ kind: 'task_not_started', task: createScheduledTask({ due_date: '2027-01-11' }) }],
      responses: { 'POST /tasks/task-1/reminder': createResponse(204) },
    });

    await user.press(await screen.findByRole('button', { name: 'Send reminder' }));

    expect(await screen.findByRole('button', { name: 'Reminder sent' })).toBeDisabled();
  });

  it('disables Send reminder offline', async () => {
    const { services } = await renderSchedule({ causes: [{ kind: 'task_not_started', task: createScheduledTask() }] });
    await screen.findByRole('button', { name: 'Send reminder' });

    act(() => services.network.setConnected(false));

    expect(await screen.findByRole('button', { name: 'Send reminder', disabled: true })).toBeOnTheScreen();
  });

  it("shows a reported problem in the worker's words", async () => {
    await renderSchedule({
      causes: [{ kind: 'blocked', category: 'waiting_for_part', reason: 'range', actor_id: 'user-2' }],
    });

    expect(await screen.findByText('Waiting for a part: range')).toBeOnTheScreen();
  });
});

describe('Day', () => {
  it('lists unassigned work first', async () => {
    await openView('Day', { tasks: [createScheduledTask(), createScheduledTask({ id: 'task-2', assignee_id: null })] });

    await screen.findByText('Luis Vega · 1');

    expect(screen.getAllByRole('heading', { name: / · 1$/ })[0]).toHaveTextContent('Unassigned · 1');
  });

  it('carries late work into today', async () => {
    await openView('Day', { tasks: [createScheduledTask({ due_date: '2027-01-08' })] });

    expect(await screen.findByText(/was due Jan 8/)).toBeOnTheScreen();
  });

  it("lists the day's move-ins", async () => {
    await openView('Day', { turn: { lease_date: TODAY } });

    expect(await screen.findByText('Unit 204 moves in')).toBeOnTheScreen();
  });

  it('offers to clear a filter that matches nothing', async () => {
    const { user } = await openView('Day', { tasks: [createScheduledTask()] });

    await user.press(screen.getByRole('button', { name: 'Filter work' }));
    await user.press(screen.getByRole('checkbox', { name: 'Carpet' }));
    await user.press(screen.getByRole('button', { name: 'Done' }));

    expect(await screen.findByRole('button', { name: 'Clear filters' })).toBeOnTheScreen();
  });
});

describe('Week', () => {
  it('shows two tasks in a weekend cell', async () => {
    await openView('Week', {
      tasks: ['task-1', 'task-2'].map((id) => createScheduledTask({ id, due_date: '2027-01-16' })),
    });

    expect(
      await screen.findAllByRole('button', { name: 'Unit 204, Paint, Saturday, January 16, Assigned' }),
    ).toHaveLength(2);
  });

  it("opens a cell's task", async () => {
    const { user } = await openView('Week', {
      tasks: [createScheduledTask()],
      responses: { 'GET /turns/turn-1': createTurn() },
    });

    await user.press(await screen.findByRole('button', { name: /^Unit 204, Paint/ }));

    expect(await screen.findByRole('button', { name: 'Reassign' })).toBeOnTheScreen();
  });

  it("prints the week with users' text escaped", async () => {
    const { user, services } = await openView('Week', { tasks: [createScheduledTask()], turn: { unit_number: '<b>' } });
    await screen.findByText('Day 10');

    await user.press(screen.getByRole('button', { name: 'Print this week' }));

    expect(services.printing.printHtml).toHaveBeenCalledWith(expect.stringContaining('&lt;b&gt;'));
  });
});
