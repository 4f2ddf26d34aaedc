import { screen } from '@testing-library/react-native';

import { createInboxPage, createNotification } from '../../test/notificationFactories';
import { renderScreen } from '../../test/render';
import { createErrorResponse, createResponse } from '../../test/testServer';
import InboxScreen from './InboxScreen';

function renderInbox(notifications, { role, responses } = {}) {
  return renderScreen(InboxScreen, {
    role,
    responses: { 'GET /notifications': () => createInboxPage(notifications), ...responses },
  });
}

function createReadResponder(notification) {
  return () => {
    notification.read = true;
    return createResponse(204);
  };
}

it('groups notifications by the date at the property', async () => {
  const dates = ['2027-01-12', '2027-01-11', '2027-01-12', '2027-01-08'];
  await renderInbox(dates.map((date, index) => createNotification({ id: `id-${index}`, created_date: date })));
  await screen.findByText('Friday, January 8');

  const headings = screen.getAllByRole('heading').map((heading) => heading.props.children);

  expect(headings).toEqual(['Inbox', 'Today', 'Yesterday', 'Friday, January 8']);
});

it('shows the time at the property', async () => {
  await renderInbox([createNotification()]);

  expect(await screen.findByText('Maple Court · Jan 12, 3:05 PM')).toBeOnTheScreen();
});

it.each([
  ['sm', { name: 'TurnDetail', params: { turnId: 'turn-1' } }],
  ['vendor', { name: 'Task', params: { taskId: 'task-1' } }],
])('opens the screen of role %s on a tap', async (role, expected) => {
  const { user, navigationActions } = await renderInbox([createNotification({ read: true })], { role });

  await user.press(await screen.findByRole('button', { name: /assigned you/ }));

  expect(navigationActions).toMatchObject([expected]);
});

it('marks a tapped notification read', async () => {
  const notifications = [createNotification(), createNotification({ id: 'notification-2', event: 'turn_ready' })];
  const { user, server } = await renderInbox(notifications, {
    responses: { 'POST /notifications/notification-1/read': createReadResponder(notifications[0]) },
  });

  await user.press(await screen.findByRole('button', { name: /^Unread.*assigned you/ }));

  expect(await screen.findByRole('button', { name: /^Priya Mehta assigned you/ })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Unread.*rent-ready/ })).toBeOnTheScreen();
  expect(server.listRequests('POST /notifications/notification-1/read')).toHaveLength(1);
});

it('marks all read', async () => {
  const notification = createNotification();
  const { user, server } = await renderInbox([notification], {
    responses: { 'POST /notifications/read': createReadResponder(notification) },
  });

  await user.press(await screen.findByRole('button', { name: 'Mark all read' }));

  expect(await screen.findByRole('button', { name: /^Priya Mehta assigned you/ })).toBeOnTheScreen();
  expect(server.listRequests('POST /notifications/read')).toHaveLength(1);
});

it('keeps notifications unread when Mark all read fails', async () => {
  const { user } = await renderInbox([createNotification()], {
    responses: { 'POST /notifications/read': createErrorResponse(500, 'internal') },
  });

  await user.press(await screen.findByRole('button', { name: 'Mark all read' }));

  expect(await screen.findByText('Something went wrong on our side. Try again.')).toBeOnTheScreen();
  expect(await screen.findByRole('button', { name: /^Unread/ })).toBeOnTheScreen();
});

it('loads the next page at the end of the list', async () => {
  const firstPage = createInboxPage([createNotification()], { next_cursor: '7' });
  const secondPage = createInboxPage([createNotification({ id: 'notification-2', event: 'turn_ready' })]);

  await renderScreen(InboxScreen, {
    responses: { 'GET /notifications': ({ params }) => (params.cursor === '7' ? secondPage : firstPage) },
  });

  expect(await screen.findByText('Unit 204 is rent-ready')).toBeOnTheScreen();
});

it('says what an empty inbox will hold', async () => {
  await renderInbox([], { role: 'tech' });

  expect(await screen.findByText('New jobs, date changes and notes will show up here.')).toBeOnTheScreen();
});
