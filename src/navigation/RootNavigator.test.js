import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { createTask, createTokens } from '../test/factories';
import { createInboxPage, createNotification } from '../test/notificationFactories';
import { renderApp } from '../test/renderApp';
import { createTestPush } from '../test/services/push';
import { createList, createResponse } from '../test/testServer';

beforeEach(() => Linking.addEventListener.mockClear());

function renderTechnicianApp(options) {
  return renderApp({
    role: 'tech',
    responses: {
      'GET /notifications': createInboxPage([]),
      'GET /tasks': createList([]),
      'GET /tasks/task-1': createTask({ scope: 'Replace the faucet' }),
      'GET /tasks/task-2': createTask({ id: 'task-2', scope: 'Patch the wall' }),
      'POST /auth/code': createResponse(204),
      'POST /auth/verify': createTokens({ role: 'tech' }),
    },
    ...options,
  });
}

function openLink(url) {
  return act(async () => Linking.addEventListener.mock.calls.forEach(([, listener]) => listener({ url })));
}

function findMyWork() {
  return screen.findByRole('heading', { name: 'My work' });
}

it('opens the link that launched the app', async () => {
  Linking.getInitialURL.mockResolvedValueOnce('turnstead://tasks/task-1');

  await renderTechnicianApp();

  expect(await screen.findByText(/Replace the faucet/)).toBeOnTheScreen();
});

it('opens a link that arrived before sign-in', async () => {
  const { user } = await renderTechnicianApp({ isSignedIn: false });
  await user.paste(await screen.findByLabelText('E-mail'), 'luis@example.com');
  await openLink('turnstead://tasks/task-1');

  await user.press(screen.getByRole('button', { name: 'Send code' }));
  fireEvent.changeText(await screen.findByLabelText('6-digit code'), '482913');

  expect(await screen.findByText(/Replace the faucet/)).toBeOnTheScreen();
});

it('opens a linked task once, above the current one', async () => {
  const { user } = await renderTechnicianApp();
  await findMyWork();
  for (const taskId of ['task-1', 'task-2', 'task-2']) {
    await openLink(`turnstead://tasks/${taskId}`);
  }
  await screen.findByText(/Patch the wall/);

  await user.press(screen.getByRole('button', { name: 'Back' }));

  expect(await screen.findByText(/Replace the faucet/)).toBeOnTheScreen();
});

it('opens the first tab for a link that the role cannot open', async () => {
  await renderTechnicianApp();
  await findMyWork();
  await openLink('turnstead://tasks/task-1');
  await screen.findByText(/Replace the faucet/);

  await openLink('turnstead://turns/turn-1');

  expect(await findMyWork()).toBeOnTheScreen();
  expect(screen.queryByText(/Replace the faucet/, { includeHiddenElements: true })).toBeNull();
});

it('registers for push after sign-in', async () => {
  const { services } = await renderTechnicianApp();

  await waitFor(() => expect(services.push.register).toHaveBeenCalledTimes(1));
});

it('opens the task of the push that launched the app', async () => {
  await renderTechnicianApp({ services: { push: createTestPush({ turn_id: 'turn-1', task_id: 'task-1' }) } });

  expect(await screen.findByText(/Replace the faucet/)).toBeOnTheScreen();
});

it('opens the inbox for a push without a turn or task', async () => {
  const { services } = await renderTechnicianApp();
  await waitFor(() => expect(services.push.register).toHaveBeenCalled());

  await act(async () => services.push.fireEvent({}));

  expect(await screen.findByText('All caught up')).toBeOnTheScreen();
});

it('shows a new notification in the badge of the Inbox tab', async () => {
  const { server, services } = await renderTechnicianApp();
  await findMyWork();
  server.responses['GET /notifications'] = createInboxPage([createNotification()], { unread_count: 120 });

  services.socket.connections[0].onEvent('notification:new', { turn_id: 'turn-1' });

  expect(await screen.findByLabelText('Inbox, 99+ unread')).toHaveTextContent(/99\+/);
});
