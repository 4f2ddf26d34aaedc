import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createTask } from '../../test/factories';
import { runEventLoop } from '../../test/queue';
import { renderScreen } from '../../test/render';
import { createErrorResponse, createList, createResponse } from '../../test/testServer';
import MyWorkScreen from './MyWorkScreen';

const UPDATE_ROUTE = 'PATCH /tasks/task-1';
const PHOTO = { id: 'photo-1', upload_state: 'uploaded' };
const PUNCH_ITEM = {
  id: 'item-1',
  task_id: 'task-1',
  trade: 'maintenance',
  description: 'Re-caulk tub',
  done: false,
  photos: [],
};

async function renderMyWork(tasks, { role = 'tech', responses } = {}) {
  const phone = await renderScreen(MyWorkScreen, {
    role,
    responses: {
      'GET /tasks': createList(tasks.map(createTask)),
      [UPDATE_ROUTE]: createTask(),
      'POST /photos': PHOTO,
      ...responses,
    },
  });
  const listUpdates = () => phone.server.listRequests(UPDATE_ROUTE).map(({ data }) => data);
  return {
    ...phone,
    listUpdates,
    waitForUpdates: (expected) => waitFor(() => expect(listUpdates()).toMatchObject(expected)),
    pressButton: async (name) => phone.user.press(await screen.findByRole('button', { name, disabled: false })),
  };
}

describe('the list', () => {
  it('groups tasks by due date, overdue first and finished last', async () => {
    await renderMyWork([
      { id: 'a', due_date: '2027-01-08', status: 'finished', finished_at: '2027-01-08T20:00:00Z' },
      { id: 'b', due_date: '2027-01-10' },
      { id: 'c', due_date: '2027-01-11' },
      { id: 'd', due_date: '2027-01-12' },
      { id: 'e', due_date: '2027-01-13' },
      { id: 'f', due_date: '2027-01-14' },
    ]);

    await screen.findByText('Recently finished · 1');

    expect(screen.getAllByRole('heading').map(({ props }) => props.children)).toEqual([
      'My work',
      'Overdue · 2',
      'Today · 1',
      'Tomorrow · 1',
      'Thursday, January 14 · 1',
      'Recently finished · 1',
    ]);
  });

  it.each([
    ['ready for you', {}],
    ['earlier work still open', { predecessor_tasks_finished: false }],
    ['occupied until Jan 13', { move_out_date: '2027-01-13' }],
  ])('says "%s"', async (expected, overrides) => {
    await renderMyWork([{ status: 'accepted', ...overrides }]);

    expect(await screen.findByText(`Maple Court, 120 Main St · ${expected}`)).toBeOnTheScreen();
  });

  it('explains an empty list', async () => {
    await renderMyWork([]);

    expect(await screen.findByText('No jobs right now')).toBeOnTheScreen();
  });

  it('opens the walk of a started task', async () => {
    const { pressButton, navigationActions } = await renderMyWork([{ status: 'started' }]);

    await pressButton('Walk unit');

    expect(navigationActions).toMatchObject([
      {
        name: 'Walk',
        params: { turnId: 'turn-1', unitNumber: '204', floorPlan: '2 bd / 2 ba', propertyId: 'property-1' },
      },
    ]);
  });

  it('offers a vendor no walk', async () => {
    await renderMyWork([{ status: 'started', trade: 'carpet' }], { role: 'vendor' });

    await screen.findByRole('button', { name: 'Finish' });

    expect(screen.queryByRole('button', { name: 'Walk unit' })).toBeNull();
  });
});

describe('Accept, Start and Decline', () => {
  it('shows a status at once while offline, marked as not sent', async () => {
    const { pressButton, services } = await renderMyWork([{}]);
    await screen.findByText('Assigned');
    services.network.setConnected(false);

    await pressButton('Accept');

    expect(screen.getByText('Accepted')).toBeOnTheScreen();
    expect(await screen.findByText('Not sent yet')).toBeOnTheScreen();
  });

  it('does not start a task on a double tap of Accept', async () => {
    const { listUpdates } = await renderMyWork([{}]);

    fireEvent.press(await screen.findByRole('button', { name: 'Accept' }));
    fireEvent.press(screen.getByRole('button', { name: 'Start' }));
    await runEventLoop();

    expect(listUpdates()).toMatchObject([{ status: 'accepted' }]);
  });

  it('names the assignee for whom a status is meant', async () => {
    const { pressButton, waitForUpdates } = await renderMyWork([{}]);

    await pressButton('Accept');

    await waitForUpdates([{ expected_assignee_id: 'user-1' }]);
  });

  it('asks before a start before move-out', async () => {
    const { pressButton, listUpdates, waitForUpdates } = await renderMyWork([
      { status: 'accepted', move_out_date: '2027-01-13' },
    ]);
    await pressButton('Start');
    expect(listUpdates()).toEqual([]);

    await pressButton('Start anyway');

    await waitForUpdates([{ status: 'started' }]);
  });

  it('does not confirm an early start on a double tap of Start', async () => {
    const { listUpdates } = await renderMyWork([{ status: 'accepted', move_out_date: '2027-01-13' }]);

    fireEvent.press(await screen.findByRole('button', { name: 'Start' }));
    fireEvent.press(screen.getByRole('button', { name: 'Start anyway' }));
    await runEventLoop();

    expect(listUpdates()).toEqual([]);
  });

  it('sends the reason of a decline', async () => {
    const { user, pressButton, waitForUpdates } = await renderMyWork([{}], {
      responses: { [UPDATE_ROUTE]: createResponse(204) },
    });

    await pressButton('Decline');
    await user.paste(screen.getByLabelText('Reason (optional)'), 'Out sick');
    await pressButton('Decline job');

    await waitForUpdates([{ status: 'declined', reason: 'Out sick' }]);
  });

  it("returns to the server's status after a conflict", async () => {
    const { pressButton } = await renderMyWork([{}], {
      responses: { [UPDATE_ROUTE]: createErrorResponse(409, 'task_updated') },
    });

    await pressButton('Accept');

    expect(await screen.findByText('Change not applied — task was updated.')).toBeOnTheScreen();
    expect(screen.getByText('Assigned')).toBeOnTheScreen();
  });

  it('says so when the phone cannot store a status', async () => {
    const { pressButton, services } = await renderMyWork([{}]);
    jest.spyOn(await services.openDatabase(), 'withTransactionAsync').mockRejectedValue(new Error('disk full'));

    await pressButton('Accept');

    expect(await screen.findByText(/^This was not saved/)).toBeOnTheScreen();
    expect(screen.getByText('Assigned')).toBeOnTheScreen();
  });
});

describe('Finish', () => {
  it('stays blocked when the camera is cancelled', async () => {
    const { pressButton, listUpdates, services } = await renderMyWork([{ status: 'started' }]);
    services.camera.takePhoto.mockResolvedValue([]);

    await pressButton('Finish');
    await pressButton('Take photo and finish');
    await runEventLoop();

    expect(screen.getByText('Add a photo to finish.')).toBeOnTheScreen();
    expect(listUpdates()).toEqual([]);
  });

  it('sends the photo before the status', async () => {
    const { pressButton, waitForUpdates, server } = await renderMyWork([{ status: 'started' }]);

    await pressButton('Finish');
    await pressButton('Take photo and finish');

    await waitForUpdates([{ status: 'finished' }]);
    expect(server.requests.map(({ route }) => route).filter((route) => !route.startsWith('GET'))).toEqual([
      'POST /photos',
      UPDATE_ROUTE,
    ]);
  });

  it('needs no new photo when the task has one', async () => {
    const { pressButton, waitForUpdates } = await renderMyWork([{ status: 'started', photos: [PHOTO] }]);

    await pressButton('Finish');
    await pressButton('Finish job');

    await waitForUpdates([{ status: 'finished' }]);
  });

  it('warns about open punch items', async () => {
    const { pressButton } = await renderMyWork([{ status: 'started', punch_items: [PUNCH_ITEM] }]);

    await pressButton('Finish');

    expect(screen.getByText('1 punch item is not done, and will stay open.')).toBeOnTheScreen();
  });

  it("is sent after Retake when its photo's file is missing", async () => {
    const { pressButton, listUpdates, waitForUpdates, services } = await renderMyWork([{ status: 'started' }]);
    jest.spyOn(services.photoFiles, 'getUploadPart').mockResolvedValueOnce(null);
    await pressButton('Finish');
    await pressButton('Take photo and finish');
    await screen.findByText(/^This job needs a new photo/);
    expect(listUpdates()).toEqual([]);

    await pressButton('Retake');

    await waitForUpdates([{ status: 'finished' }]);
  });
});

describe('an inspection', () => {
  const INSPECTION = { trade: 'inspection', status: 'started' };

  it('passes with a photo', async () => {
    const { pressButton, waitForUpdates } = await renderMyWork([INSPECTION]);

    await pressButton('Pass');
    await pressButton('Take photo and pass');

    await waitForUpdates([{ status: 'finished' }]);
  });

  it('shows a failure at once while offline', async () => {
    const { pressButton, services } = await renderMyWork([{ ...INSPECTION, punch_items: [PUNCH_ITEM] }]);
    await pressButton('Fail');
    services.network.setConnected(false);

    await pressButton('Fail and send back');

    expect(await screen.findByText('Failed inspection')).toBeOnTheScreen();
  });
});
