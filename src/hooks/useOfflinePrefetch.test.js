import { screen, waitFor } from '@testing-library/react-native';

import App from '../App';
import { createBoardResponse } from '../test/boardFactories';
import { createProperty, createTask, createTurn, USER_ID } from '../test/factories';
import { runEventLoop } from '../test/queue';
import { createTestPhone, renderAndRestore } from '../test/render';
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
  return restartOffline('pm', {
    'GET /properties': createList([createProperty()]),
    'GET /turns': createBoardResponse([createTurn()]),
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

it('prefetches the board of all properties when the remembered property is archived', async () => {
  const property = createProperty({ archived: true });
  const { server, services } = await createTestPhone({
    role: 'pm',
    responses: { 'GET /properties': createList([property]), 'GET /turns': createBoardResponse([]) },
  });
  const settings = { [`membership-of-${USER_ID}/propertyId`]: property.id };
  await services.settingsStorage.setItem('settings', JSON.stringify(settings));

  await renderAndRestore(<App services={services} />);

  await waitFor(() =>
    expect(server.listRequests('GET /turns').map(({ params }) => params.property_id)).toEqual([property.id, null]),
  );
});

it('opens My work of a manager who never visited it', async () => {
  const user = await restartOffline('sm', { 'GET /tasks': createList([createTask({ trade: 'inspection' })]) });

  await user.press(await screen.findByText('My work'));

  expect(await screen.findByText('Unit 204 · Inspection')).toBeOnTheScreen();
});
