import { act, screen, waitFor } from '@testing-library/react-native';

import MyWorkScreen from '../screens/work/MyWorkScreen';
import { createTask } from '../test/factories';
import { renderScreen } from '../test/render';
import { createList } from '../test/testServer';

it('keeps a sheet that opens while the previous status is being stored', async () => {
  const { user, server, services } = await renderScreen(MyWorkScreen, {
    role: 'tech',
    responses: {
      'GET /tasks': createList([createTask({ status: 'accepted' }), createTask({ id: 'task-2', status: 'assigned' })]),
      'PATCH /tasks/task-1': createTask({ status: 'started' }),
    },
  });
  const startButton = await screen.findByRole('button', { name: 'Start' });
  let finishWrite;
  const connection = await services.openDatabase();
  connection.withTransactionAsync = () => new Promise((resolve) => (finishWrite = resolve));
  await user.press(startButton);
  await user.press(screen.getByRole('button', { name: 'Decline' }));

  await act(async () => finishWrite());
  await waitFor(() => expect(server.listRequests('PATCH /tasks/task-1')).toHaveLength(1));

  expect(screen.getByRole('button', { name: 'Close' })).toBeOnTheScreen();
});
