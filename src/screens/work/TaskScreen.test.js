import { screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { createMember, createTask, USER_ID } from '../../test/factories';
import { renderScreen } from '../../test/render';
import { createErrorResponse, createList, createResponse } from '../../test/testServer';
import TaskScreen from './TaskScreen';

const OTHER_ASSIGNEE = { assignee_id: 'user-2', assignee_name: 'Luis Vega' };

async function renderTask(overrides, { role = 'tech', responses } = {}) {
  const task = createTask(overrides);
  const phone = await renderScreen(TaskScreen, {
    role,
    params: { taskId: task.id },
    responses: {
      'GET /tasks': createList([]),
      'GET /members': createList([createMember()]),
      'GET /tasks/task-1': task,
      'PATCH /tasks/task-1': task,
      'POST /tasks/task-1/problem': createResponse(204),
      ...responses,
    },
  });
  return {
    ...phone,
    pressButton: async (name) => phone.user.press(await screen.findByRole('button', { name, disabled: false })),
    waitForRequest: (route, data) => waitFor(() => expect(phone.server.listRequests(route)).toMatchObject([{ data }])),
  };
}

function createNote({ ageMinutes = 0, ...overrides } = {}) {
  const timestamp = new Date(Date.now() - ageMinutes * 60_000).toISOString();
  const author = { actor_id: USER_ID, actor_name: 'Dana Ortiz' };
  return {
    id: 'note-1',
    ...author,
    body: 'Faucet ordered',
    retracted: false,
    occurred_at: timestamp,
    created_at: timestamp,
    ...overrides,
  };
}

it('shows the entry instructions', async () => {
  await renderTask({ entry_instructions: 'Key in the office' });

  expect(await screen.findByText('Key in the office')).toBeOnTheScreen();
});

it("calls the property's contact", async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue();
  const { pressButton } = await renderTask({ contact_phone: '(555) 010-2000' });

  await pressButton('Call Maple Court');

  expect(openUrl).toHaveBeenCalledWith('tel:5550102000');
});

it('tells a former assignee that the task is gone, although the list still holds it', async () => {
  await renderTask(
    {},
    {
      responses: {
        'GET /tasks': createList([createTask()]),
        'GET /tasks/task-1': createErrorResponse(404, 'not_found'),
      },
    },
  );

  expect(await screen.findByText('This job is no longer assigned to you.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Accept' })).toBeNull();
});

it('declines an accepted task offline', async () => {
  const { pressButton, services } = await renderTask({ status: 'accepted' });
  await pressButton('Decline');
  services.network.setConnected(false);

  await pressButton('Decline job');

  expect(await screen.findByText('This job is no longer assigned to you.')).toBeOnTheScreen();
});

describe('Report a problem', () => {
  it('sends the category and the details', async () => {
    const { user, pressButton, waitForRequest } = await renderTask();

    await pressButton('Report a problem');
    await user.press(screen.getByRole('radio', { name: 'Waiting for a part' }));
    await user.paste(screen.getByLabelText('Details (optional)'), 'Mixer valve');
    await pressButton('Send report');

    await waitForRequest('POST /tasks/task-1/problem', { category: 'waiting_for_part', reason: 'Mixer valve' });
  });

  it('shows the report on the task afterwards', async () => {
    const { user, pressButton } = await renderTask();

    await pressButton('Report a problem');
    await user.press(screen.getByRole('radio', { name: 'No access' }));
    await pressButton('Send report');

    expect(await screen.findByText(/^You reported: No access · /)).toBeOnTheScreen();
  });

  it('needs details for another problem', async () => {
    const { user, pressButton } = await renderTask();

    await pressButton('Report a problem');
    await user.press(screen.getByRole('radio', { name: 'Other problem' }));
    await pressButton('Send report');

    expect(await screen.findByText('Fill this in.')).toBeOnTheScreen();
  });
});

describe('notes', () => {
  it('shows a note that is written offline', async () => {
    const { user, pressButton, services } = await renderTask();
    await pressButton('Add note');
    services.network.setConnected(false);

    await user.paste(screen.getByLabelText('Note'), 'Faucet ordered');
    await pressButton('Save note');

    expect(await screen.findByText('Faucet ordered')).toBeOnTheScreen();
    expect(screen.getByText('Not sent yet')).toBeOnTheScreen();
  });

  it('lets the author delete a note after 9 minutes', async () => {
    const route = 'POST /audit/note-1/retraction';
    const { pressButton, waitForRequest } = await renderTask(
      { notes: [createNote({ ageMinutes: 9 })] },
      { responses: { [route]: createNote() } },
    );

    await pressButton('Delete note');
    await pressButton('Delete');

    await waitForRequest(route);
  });

  it.each([
    ['after 11 minutes', { ageMinutes: 11 }],
    ["of another person's note", { actor_id: 'user-2' }],
  ])('offers no deletion %s', async (_name, overrides) => {
    await renderTask({ notes: [createNote(overrides)] });

    await screen.findByText('Faucet ordered');

    expect(screen.queryByRole('button', { name: 'Delete note' })).toBeNull();
  });

  it('strikes a retracted note through', async () => {
    await renderTask({ notes: [createNote({ retracted: true })] });

    expect(await screen.findByText('Faucet ordered')).toHaveStyle({ textDecorationLine: 'line-through' });
  });
});

describe("a manager on another person's task", () => {
  it('records a start without the acceptance', async () => {
    const { pressButton, waitForRequest } = await renderTask(OTHER_ASSIGNEE, { role: 'sm' });

    await pressButton('Record status');
    await pressButton('Started');

    await waitForRequest('PATCH /tasks/task-1', { status: 'started' });
  });

  it('needs a photo to record a finish', async () => {
    const { pressButton } = await renderTask(OTHER_ASSIGNEE, { role: 'sm' });

    await pressButton('Record status');
    await pressButton('Finished');

    expect(screen.getByText('Add a photo to finish.')).toBeOnTheScreen();
  });

  it('opens the turn', async () => {
    const { pressButton, navigationActions } = await renderTask(OTHER_ASSIGNEE, { role: 'sm' });

    await pressButton('Open turn');

    expect(navigationActions).toMatchObject([{ name: 'TurnDetail', params: { turnId: 'turn-1' } }]);
  });
});
