import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { RefreshControl, ScrollView } from 'react-native';

import * as cardText from '../../components/board/cardText';
import { createBoardResponse } from '../../test/boardFactories';
import { createMember, createProperty, createTurn } from '../../test/factories';
import { renderScreen } from '../../test/render';
import { createErrorResponse, createList } from '../../test/testServer';
import BoardScreen from './BoardScreen';
import UnitHistoryScreen from './UnitHistoryScreen';

function createBoardTurn(unitNumber, overrides) {
  const tasks = [{ trade: 'paint', status: 'assigned', has_assignee: true }];
  return createTurn({ id: `turn-${unitNumber}`, unit_number: unitNumber, tasks, ...overrides });
}

/** Returns a GET /turns responder that applies only the stage and search filters. */
function createTurnResponder(turns) {
  return ({ params }) => {
    const items = turns.filter(
      (turn) => params.stage.includes(turn.stage) && turn.unit_number.includes(params.search ?? ''),
    );
    return createBoardResponse(items, params.stage);
  };
}

function renderBoard(turns, { responses, ...options } = {}) {
  return renderScreen(BoardScreen, {
    responses: {
      'GET /turns': createTurnResponder(turns),
      'GET /properties': createList([createProperty()]),
      'GET /members': createList([createMember()]),
      ...responses,
    },
    ...options,
  });
}

async function applyFilter(user, role, name) {
  await user.press(screen.getByRole('button', { name: 'Filter and sort' }));
  await user.press(await screen.findByRole(role, { name }));
  await user.press(screen.getByRole('button', { name: 'Show turns' }));
}

function refreshBoard() {
  return act(() => screen.UNSAFE_getAllByType(RefreshControl)[0].props.onRefresh());
}

const getLastParams = (server) => server.listRequests('GET /turns').at(-1).params;
const findSelectedChip = (name) => screen.findByRole('tab', { name, selected: true });

describe('a card', () => {
  it.each([
    ['the day and the deadline', {}, 'Day 10 · Due Jan 15'],
    ['a future move-out', { days_since_move_out: -2, move_out_date: '2027-01-14' }, 'Moves out Jan 14 · Due Jan 15'],
    ['the days overdue', { days_overdue: 3 }, '3 days overdue'],
    ['a blocker', { blocked: true, blocker_reason: 'carpet on back order' }, 'Blocked: carpet on back order'],
    ['a reported problem', { blocked: true, blocker_category: 'no_access' }, 'Blocked: No access'],
    ['a lease date', { lease_date: '2027-02-01' }, 'Pre-leased'],
    ['a move-in at risk', { lease_date: '2027-01-15', risk: 'move_in_at_risk' }, 'Move-in at risk'],
    ['a lease date that has passed', { lease_date: '2027-01-11', risk: 'move_in_at_risk' }, 'Lease date passed'],
    ['a declined task', { tasks: [{ trade: 'carpet', status: 'declined', has_assignee: false }] }, 'Carpet declined'],
  ])('shows %s', async (_description, overrides, expected) => {
    await renderBoard([createBoardTurn('204', overrides)]);

    expect(await screen.findByText(expected)).toBeOnTheScreen();
  });

  it('shows the loss of an overdue turn in red', async () => {
    await renderBoard([createBoardTurn('204', { days_overdue: 1 })]);

    expect(await screen.findByText('$480')).toHaveStyle({ color: '#c81e1e' });
  });

  it('opens its turn', async () => {
    const { user, navigationActions } = await renderBoard([createBoardTurn('204')]);

    await user.press(await screen.findByText('Unit 204'));

    expect(navigationActions).toMatchObject([{ name: 'TurnDetail', params: { turnId: 'turn-204' } }]);
  });

  it('is the only one to render when its turn changes', async () => {
    const { server } = await renderBoard([createBoardTurn('101', { stage: 'notice' }), createBoardTurn('102')]);
    await screen.findByText('Unit 102');
    const describeTiming = jest.spyOn(cardText, 'describeTiming');
    server.responses['GET /turns'] = createTurnResponder([
      createBoardTurn('102'),
      createBoardTurn('101', { stage: 'notice', risk: 'at_risk' }),
    ]);

    await refreshBoard();
    await screen.findByText('At risk');

    expect(describeTiming.mock.calls.map(([turn]) => turn.unit_number)).toEqual(['101']);
  });
});

describe('the selected stage', () => {
  it('starts as the first stage that has turns', async () => {
    await renderBoard([createBoardTurn('101', { stage: 'ready' }), createBoardTurn('102', { stage: 'in_progress' })]);

    expect(await findSelectedChip(/In progress/)).toBeOnTheScreen();
  });

  it('follows the stage param', async () => {
    await renderBoard([createBoardTurn('101')], { params: { stage: 'inspection' } });
    await screen.findByText('Unit 101');

    expect(await findSelectedChip(/Inspection/)).toBeOnTheScreen();
  });

  it('follows a swipe', async () => {
    await renderBoard([createBoardTurn('101')]);
    await screen.findByText('Unit 101');
    const columns = screen.UNSAFE_getAllByType(ScrollView).find(({ props }) => props.snapToInterval);

    fireEvent.scroll(columns, { nativeEvent: { contentOffset: { x: 0 } } });

    expect(await findSelectedChip(/Notice/)).toBeOnTheScreen();
  });

  it('stays when a refetch adds a turn to an earlier stage', async () => {
    const { server } = await renderBoard([createBoardTurn('101')]);
    await screen.findByText('Unit 101');
    server.responses['GET /turns'] = createTurnResponder([
      createBoardTurn('101'),
      createBoardTurn('102', { stage: 'notice' }),
    ]);

    await refreshBoard();
    await screen.findByText('Unit 102');

    expect(await findSelectedChip(/Vacant/)).toBeOnTheScreen();
  });
});

describe('filters', () => {
  it.each([
    ['checkbox', 'Blocked', { blocked: true }],
    ['radio', 'Loss', { sort: 'loss' }],
    ['checkbox', 'Leased', { stage: ['leased'], sort: 'move_out_date' }],
  ])('sends the %s %s to the server', async (role, name, expected) => {
    const { user, server } = await renderBoard([createBoardTurn('204')]);

    await applyFilter(user, role, name);

    await waitFor(() => expect(getLastParams(server)).toMatchObject(expected));
  });

  it('are remembered after a restart', async () => {
    const { user, services } = await renderBoard([createBoardTurn('204')]);
    await applyFilter(user, 'checkbox', 'Overdue');
    screen.unmount();

    await renderBoard([], { services });

    expect(await screen.findByText('1 filter on')).toBeOnTheScreen();
  });

  it('jump to the stage of a searched unit', async () => {
    const { user } = await renderBoard([createBoardTurn('101'), createBoardTurn('312', { stage: 'ready' })]);
    await user.press(screen.getByRole('button', { name: 'Search' }));

    await user.type(screen.getByLabelText('Unit number'), '31');

    expect(await findSelectedChip(/Ready/)).toBeOnTheScreen();
  });

  it('can be cleared when nothing matches', async () => {
    const { user } = await renderBoard([createBoardTurn('204')]);
    await applyFilter(user, 'checkbox', 'Cancelled');
    await screen.findByText('No turns match');

    await user.press(screen.getByRole('button', { name: 'Clear filters' }));

    expect(await screen.findByText('Unit 204')).toBeOnTheScreen();
  });
});

describe('a column with more than one page', () => {
  function respondWithPages({ params }) {
    const stageTotals = params.stage.map((stage) =>
      stage === 'vacant'
        ? { stage, turn_count: 2400, vacancy_loss_cents: 190400 }
        : { stage, turn_count: 0, vacancy_loss_cents: 0 },
    );
    return params.cursor
      ? { items: [createBoardTurn('102')], next_cursor: null, stage_totals: [] }
      : { items: [createBoardTurn('101')], next_cursor: 'page-2', stage_totals: stageTotals };
  }

  it("shows the server's totals", async () => {
    await renderBoard([], { responses: { 'GET /turns': respondWithPages } });

    const column = within(await screen.findByLabelText('Vacant'));

    expect(await column.findByText('Vacant · 2400')).toBeOnTheScreen();
    expect(column.getByText('$1,904 lost so far')).toBeOnTheScreen();
  });

  it('loads the next page at its end', async () => {
    await renderBoard([], { responses: { 'GET /turns': respondWithPages } });

    expect(await screen.findByText('Unit 102')).toBeOnTheScreen();
  });
});

it('offers to schedule a turn when there is none', async () => {
  const { user, navigationActions } = await renderBoard([]);
  await screen.findByText('No active turns — schedule one.');

  await user.press(screen.getByRole('button', { name: 'Schedule turn' }));

  expect(navigationActions).toMatchObject([{ name: 'ScheduleTurn' }]);
});

it('opens from the cache after a restart without a connection', async () => {
  const { server, services } = await renderBoard([createBoardTurn('204')]);
  await screen.findByText('Unit 204');
  screen.unmount();
  server.isReachable = false;

  await renderBoard([], { services });

  expect(await screen.findByText('Unit 204')).toBeOnTheScreen();
});

it('loads the board on Retry after a server error', async () => {
  const { user, server } = await renderBoard([], { responses: { 'GET /turns': createErrorResponse(500, 'internal') } });
  const retryButton = await screen.findByRole('button', { name: 'Retry' });
  server.responses['GET /turns'] = createTurnResponder([createBoardTurn('204')]);

  await user.press(retryButton);

  expect(await screen.findByText('Unit 204')).toBeOnTheScreen();
});

it("lists a unit's closed turns in its history", async () => {
  const leasedTurn = createBoardTurn('204', { stage: 'leased', risk: undefined, lease_date: '2027-01-12' });
  const { server } = await renderScreen(UnitHistoryScreen, {
    params: { unitId: 'unit-1', unitNumber: '204' },
    responses: { 'GET /turns': createTurnResponder([leasedTurn]) },
  });

  expect(await screen.findByText('10 days vacant · Move-out Jan 2, 2027')).toBeOnTheScreen();
  expect(getLastParams(server).unit_id).toBe('unit-1');
});
