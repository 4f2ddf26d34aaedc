import { installFakeClock, launchSignedInApp, runEventLoop } from '../test/queue';
import { createList } from '../test/testServer';
import { baseApi } from './api/baseApi';
import './api/taskApi';
import { connectionChanged } from './slices/connectionSlice';

beforeEach(installFakeClock);

it('refetches a query that was running at the reconnection and fails after it', async () => {
  let failRequest;
  const { app, server } = await launchSignedInApp({
    'GET /tasks': () => new Promise((_resolve, reject) => (failRequest = reject)),
  });
  const firstAttempt = app.dispatch(baseApi.endpoints.listTasks.initiate());
  await runEventLoop();
  server.responses['GET /tasks'] = createList([]);

  app.dispatch(connectionChanged(true));
  failRequest(new Error('network unreachable'));
  await firstAttempt;
  await runEventLoop();

  expect(server.listRequests('GET /tasks')).toHaveLength(2);
});
