import { screen } from '@testing-library/react-native';

import { renderTurnDetail } from '../../test/renderTurnDetail';
import { createList } from '../../test/testServer';

const AUDIT_ROUTE = 'GET /turns/turn-1/audit';

function createNote(overrides) {
  return {
    id: 'entry-1',
    turn_id: 'turn-1',
    task_id: null,
    actor_id: 'user-2',
    actor_name: 'Luis Vega',
    kind: 'note',
    code: 'note_added',
    params: {},
    body: 'Keys are at the office',
    retracted: false,
    occurred_at: '2027-01-04T18:00:00Z',
    created_at: '2027-01-04T18:00:00Z',
    ...overrides,
  };
}

async function renderActivity(auditResponse) {
  const view = await renderTurnDetail({}, { [AUDIT_ROUTE]: auditResponse });
  await view.user.press(screen.getByRole('tab', { name: 'Activity' }));
  return view;
}

it("shows an entry's time in the property's time zone", async () => {
  await renderActivity(createList([createNote({ kind: 'blocker', code: 'blocker_set' })]));

  expect(await screen.findByText(/Luis Vega · Jan 4, 10:00\sAM/)).toBeOnTheScreen();
});

it('names the assignee in the params of an entry', async () => {
  const params = { trade: 'paint', assignee_id: 'user-3' };
  await renderActivity(createList([createNote({ kind: 'schedule_edit', code: 'task_updated', params })]));

  expect(await screen.findByText('Assigned to Ana Ruiz')).toBeOnTheScreen();
});

it('strikes a deleted note through', async () => {
  await renderActivity(createList([createNote({ retracted: true })]));

  expect(await screen.findByText('Keys are at the office')).toHaveStyle({ textDecorationLine: 'line-through' });
});

it('loads earlier entries', async () => {
  const { user } = await renderActivity(({ params }) =>
    params.cursor
      ? createList([createNote({ id: 'entry-0', body: 'First note' })])
      : { items: [createNote()], next_cursor: '1' },
  );

  await user.press(await screen.findByRole('button', { name: 'Show more' }));

  expect(await screen.findByText('First note')).toBeOnTheScreen();
});

it('shows a queued note when the trail cannot be loaded', async () => {
  const { user, server } = await renderTurnDetail();
  server.isReachable = false;
  await user.press(screen.getByRole('button', { name: 'Add note' }));
  await user.paste(screen.getByLabelText('Note'), 'Fridge is missing');
  await user.press(screen.getByRole('button', { name: 'Save note' }));

  await user.press(screen.getByRole('tab', { name: 'Activity' }));

  expect(await screen.findByText('Fridge is missing')).toBeOnTheScreen();
});
