import { act, screen, waitFor } from '@testing-library/react-native';

import * as cardText from '../components/board/cardText';
import * as taskText from '../components/work/taskText';
import { createBoardResponse } from '../test/boardFactories';
import { createTask, createTurn } from '../test/factories';
import { renderApp } from '../test/renderApp';
import { createList } from '../test/testServer';

const UNIT_NUMBERS = ['101', '102', '103'];

afterEach(() => jest.restoreAllMocks());

/** Returns one row of `createRow` for each unit, with `changes` in that of unit 102. */
function createRows(createRow, changes) {
  return UNIT_NUMBERS.map((number) => createRow({ id: number, unit_number: number, ...(number === '102' && changes) }));
}

function emitTaskEvent({ socket }) {
  act(() => socket.connections[0].onEvent('task:updated', { turn_id: '102' }));
}

it('re-renders one card of the board for one event', async () => {
  const responses = { 'GET /turns': createBoardResponse(createRows(createTurn)) };
  const { server, services } = await renderApp({ role: 'sm', responses });
  await screen.findByText('Unit 103');
  const describeTiming = jest.spyOn(cardText, 'describeTiming');
  server.responses['GET /turns'] = createBoardResponse(createRows(createTurn, { risk: 'at_risk' }));

  emitTaskEvent(services);
  await screen.findByText('At risk');

  expect(describeTiming.mock.calls.map(([turn]) => turn.unit_number)).toEqual(['102']);
});

it('re-renders one card of My work for one event', async () => {
  const responses = { 'GET /tasks': createList(createRows(createTask)) };
  const { server, services } = await renderApp({ role: 'tech', responses });
  await screen.findByText('Unit 103 · Maintenance');
  const formatTaskTitle = jest.spyOn(taskText, 'formatTaskTitle');
  server.responses['GET /tasks'] = createList(createRows(createTask, { status: 'started' }));

  emitTaskEvent(services);
  await screen.findByText('Started');

  expect(formatTaskTitle.mock.calls.map(([, task]) => task.unit_number)).toEqual(['102']);
});

it('refetches a hidden tab only when it is opened again', async () => {
  const responses = {
    'GET /turns': createBoardResponse(createRows(createTurn)),
    'GET /blockers': { items: [], at_risk_items: [], daily_loss_cents: 0 },
  };
  const { user, server, services } = await renderApp({ role: 'sm', responses });
  await user.press(await screen.findByText('Schedule'));
  await screen.findByText('Nothing is blocking rent-ready');
  await user.press(screen.getByText('Board'));
  server.responses['GET /turns'] = createBoardResponse(createRows(createTurn, { risk: 'at_risk' }));
  emitTaskEvent(services);
  await screen.findByText('At risk');
  expect(server.listRequests('GET /blockers')).toHaveLength(1);

  await user.press(screen.getByText('Schedule'));

  await waitFor(() => expect(server.listRequests('GET /blockers')).toHaveLength(2));
});
