import { screen, waitFor } from '@testing-library/react-native';

import App from '../App';
import { OPEN_STAGES } from '../config/turns';
import { createProperty, createTask, createTurn, USER_ID } from '../test/factories';
import { runEventLoop } from '../test/queue';
import { renderAndRestore } from '../test/render';
import { renderApp } from '../test/renderApp';
import { createList } from '../test/testServer';

/** Opens the role's first tab until each of `responses` is requested, then starts the app again without a network. */
async function restartOffline(role, responses) {
  const { server, services } = await renderApp({ role, responses });
  await waitFor(() =>
    expect(server.requests.map(({ route }) => route)).toEqual(expect.arrayContaining(Object.keys(responses))),
  );
  await runEventLoop();
  screen.unmount();
  server.isReachable = false;
  return renderAndRestore(<App services={services} />);
}

it('opens a task that was never opened, with its punch items and walks', async () => {
  const punchItem = { id: 'item-1', task_id: 'task-1', trade: 'maintenance', description: 'Re-caulk tub', photos: [] };
  const walk = { id: 'walk-1', kind: 'move_out', walked_by: USER_ID, walked_at: '2027-01-04T18:00:00Z', items: [] };
  const user = await restartOffline('tech', {
    'GET /tasks': createList([createTask({ punch_items: [punchItem] })]),
    'GET /turns/turn-1/walks': createList([walk]),
  });

  await user.press(await screen.findByText('Unit 204 · Maintenance'));

  expect(await screen.findByText('Move-out walk')).toBeOnTheScreen();
  expect(screen.getByText('Re-caulk tub')).toBeOnTheScreen();
});

function restartOfflineWithBoard() {
  const stageTotals = OPEN_STAGES.map((stage) => ({
    stage,
    turn_count: stage === 'vacant' ? 1 : 0,
    vacancy_loss_cents: 0,
  }));
  return restartOffline('pm', {
    'GET /properties': createList([createProperty()]),
    'GET /turns': { ...createList([createTurn()]), stage_totals: stageTotals },
  });
}

it('opens the board of a manager who never visited it', async () => {
  const user = await restartOfflineWithBoard();

  await user.press(await screen.findByText('Board'));

  expect(await screen.findByText('Unit 204')).toBeOnTheScreen();
});

it('starts the walk of a turn that the manager never opened', async () => {
  const user = await restartOfflineWithBoard();
  await user.press(await screen.findByText('Board'));
  await user.press(await screen.findByText('Unit 204'));

  await user.press(await screen.findByRole('button', { name: 'Walk unit' }));

  expect(await screen.findByText('Move-out walk · 204')).toBeOnTheScreen();
});

it('opens My work of a manager who never visited it', async () => {
  const user = await restartOffline('sm', { 'GET /tasks': createList([createTask({ trade: 'inspection' })]) });

  await user.press(await screen.findByText('My work'));

  expect(await screen.findByText('Unit 204 · Inspection')).toBeOnTheScreen();
});
