import { act, screen, waitFor } from '@testing-library/react-native';

import { createMember, createTask, createTurn, createTurnTask } from '../../test/factories';
import { renderScreen } from '../../test/render';
import { createErrorResponse, createList, createResponse } from '../../test/testServer';
import { createPunchItem } from '../../test/walkFactories';
import FailInspectionSheet from './FailInspectionSheet';
import PunchChecklist from './PunchChecklist';
import TaskPunchList from './TaskPunchList';
import TurnPunchList from './TurnPunchList';

const RESPONSES = {
  'GET /members': createList([createMember()]),
  'POST /photos': { id: 'photo-1' },
  'POST /punch-items': { id: 'item-2' },
  'PATCH /punch-items/item-1': createResponse(204),
  'POST /punch-items/item-1/assignment': createResponse(204),
  'POST /tasks/task-1/failure': createResponse(204),
};

function renderForTask(Component, taskFields, responses) {
  const task = createTask({ status: 'started', punch_items: [createPunchItem()], ...taskFields });
  return renderScreen(() => <Component task={task} requestedAt={0} onClose={() => {}} />, {
    role: 'tech',
    responses: { ...RESPONSES, ...responses },
  });
}

function renderForTurn(turnFields) {
  const turn = createTurn({ requestedAt: 0, punch_items: [createPunchItem({ needs_assignee: true })], ...turnFields });
  return renderScreen(() => <TurnPunchList turn={turn} />, { responses: RESPONSES });
}

const getButton = (name) => screen.getByRole('button', { name });
const getCheckbox = () => screen.getByRole('checkbox', { name: 'Re-caulk tub' });

async function findWrites(server, expectedCount) {
  const listWrites = () => server.requests.filter(({ route }) => !route.startsWith('GET'));
  await waitFor(() => expect(listWrites()).toHaveLength(expectedCount));
  return listWrites();
}

it('ticks an item in one tap without a network', async () => {
  const { user, services } = await renderForTask(PunchChecklist);
  act(() => services.network.setConnected(false));

  await user.press(getCheckbox());

  expect(getCheckbox()).toBeChecked();
});

it("shows the server's version after a refused tick", async () => {
  const responses = { 'PATCH /punch-items/item-1': createErrorResponse(409, 'task_updated') };
  const { user, server } = await renderForTask(PunchChecklist, {}, responses);

  await user.press(getCheckbox());

  await findWrites(server, 1);
  await waitFor(() => expect(getCheckbox()).not.toBeChecked());
});

it("adds an item of the task's trade, and then its photo", async () => {
  const { user, server } = await renderForTask(TaskPunchList, { trade: 'carpet', punch_items: [] });
  await user.press(getButton('Add punch item'));
  await user.paste(screen.getByLabelText('What needs fixing'), 'Pet stain');
  await user.press(getButton('Add photo'));
  await user.press(getButton('Take photo'));
  await screen.findByLabelText('Photo 1');

  await user.press(getButton('Save item'));

  expect(await findWrites(server, 2)).toMatchObject([
    { route: 'POST /punch-items', data: { task_id: 'task-1', description: 'Pet stain', trade: 'carpet' } },
    { route: 'POST /photos' },
  ]);
  expect(screen.getByRole('checkbox', { name: 'Pet stain' })).toBeOnTheScreen();
});

it('sends only the edited field', async () => {
  const { user, server } = await renderForTask(TaskPunchList);
  await user.press(getButton(/Re-caulk tub/));
  await user.paste(screen.getByLabelText('What needs fixing'), 'Re-caulk shower');

  await user.press(getButton('Save item'));

  const [{ data }] = await findWrites(server, 1);
  expect(data).toEqual({ description: 'Re-caulk shower', occurred_at: expect.any(String) });
});

it('sends an item back to the person who finished its trade, in one tap', async () => {
  const { user, server } = await renderForTurn({ tasks: [createTurnTask({ status: 'finished' })] });

  await user.press(getButton('Send back to Luis Vega'));

  expect(await findWrites(server, 1)).toMatchObject([{ route: 'POST /punch-items/item-1/assignment' }]);
});

it('asks who gets an item whose trade has no task', async () => {
  const { user, server } = await renderForTurn({ tasks: [] });
  await user.press(getButton('Assign'));

  await user.press(await screen.findByRole('radio', { name: /Luis Vega/ }));

  expect(await findWrites(server, 1)).toMatchObject([{ data: { assignee_id: 'user-2' } }]);
});

it('is read-only on a closed turn', async () => {
  await renderForTurn({ stage: 'leased' });

  expect(getCheckbox()).toBeDisabled();
  expect(screen.queryByRole('button', { name: 'Add punch item' })).toBeNull();
});

it('does not fail an inspection without a punch item', async () => {
  const { user } = await renderForTask(FailInspectionSheet, { trade: 'inspection', punch_items: [] });

  await user.press(getButton('Fail and send back'));

  expect(await screen.findByRole('alert')).toHaveTextContent('Add a punch item that says what to fix.');
});

it('adds the typed item before it fails the inspection', async () => {
  const { user, server } = await renderForTask(FailInspectionSheet, { trade: 'inspection', punch_items: [] });
  await user.paste(screen.getByLabelText('What needs fixing'), 'Oven is greasy');
  await user.press(screen.getByRole('radio', { name: 'Cleaning' }));

  await user.press(getButton('Fail and send back'));

  expect(await findWrites(server, 2)).toMatchObject([
    { route: 'POST /punch-items', data: { description: 'Oven is greasy', trade: 'cleaning' } },
    { route: 'POST /tasks/task-1/failure' },
  ]);
});

it('fails an inspection with an item that was just added', async () => {
  const { user, server } = await renderForTask(FailInspectionSheet, { trade: 'inspection', punch_items: [] });
  await user.paste(screen.getByLabelText('What needs fixing'), 'Oven is greasy');
  await user.press(getButton('Add another item'));
  await waitFor(() => expect(screen.getByLabelText('What needs fixing')).toHaveDisplayValue(''));

  await user.press(getButton('Fail and send back'));

  expect(await findWrites(server, 2)).toMatchObject([
    { route: 'POST /punch-items' },
    { route: 'POST /tasks/task-1/failure' },
  ]);
});
