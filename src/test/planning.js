import { act, screen, waitFor } from '@testing-library/react-native';

import { addDays } from '../utils/dates';
import { USER_ID } from './factories';

/** Returns a template with one task of each of `trades`, on consecutive days. */
export function createTemplate({ trades = ['maintenance', 'paint', 'inspection'], ...overrides } = {}) {
  const tasks = trades.map((trade, index) => ({ trade, scope: '', working_day_offset: index + 1 }));
  return { id: 'template-1', name: 'Standard turn', is_default: true, tasks, ...overrides };
}

/** Answers a POST /turn-plans `request` as if every day were a working day. "user-2" has two jobs on each. */
export function createTurnPlan(request, overrides) {
  const { move_out_date, lease_date } = request;
  const deadline = request.deadline ?? addDays(move_out_date, 7);
  const tasks = request.tasks.map(({ working_day_offset: offset, ...task }) => ({
    assignee_id: task.trade === 'inspection' ? USER_ID : 'user-2',
    ...task,
    due_date: task.due_date ?? addDays(move_out_date, offset),
  }));

  return {
    turns: request.unit_ids.map((unitId) => ({ unit_id: unitId, move_out_date, deadline, lease_date, tasks })),
    tasks: tasks.map((task) => ({
      assignee_id: task.assignee_id,
      first_due_date: task.due_date,
      last_due_date: task.due_date,
      existing_task_counts: { 'user-2': 2 },
      over_capacity: false,
    })),
    first_deadline: deadline,
    last_deadline: deadline,
    days_to_ready: 3,
    days_over_target: 0,
    move_in_at_risk: false,
    notified_count: 1,
    can_spread: false,
    ...overrides,
  };
}

/** Presses, in order, the button with each of `names`. */
export async function pressButtons(user, ...names) {
  for (const name of names) {
    await user.press(await screen.findByRole('button', { name }));
  }
}

/** Waits until `server` has received exactly one request to `route`, and returns its body. */
export async function findRequestBody(server, route) {
  await waitFor(() => expect(server.listRequests(route)).toHaveLength(1));
  return server.listRequests(route)[0].data;
}

/** Takes the phone offline until the open form says so, and then online, which refetches every query. */
export async function reconnectForm(services) {
  act(() => services.network.setConnected(false));
  await screen.findByText('You are offline, and this needs a connection.');
  act(() => services.network.setConnected(true));
}
