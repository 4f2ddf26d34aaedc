import { selectIsOnline } from '../store/slices/connectionSlice';
import { createNoteInput } from '../test/mutationInputs';
import { installFakeClock, launchSignedInApp, runEventLoop } from '../test/queue';
import { createResponse } from '../test/testServer';

beforeEach(installFakeClock);

it('counts a network with a Wi-Fi login page as offline', async () => {
  const { app, services } = await launchSignedInApp({ 'GET /healthz': createResponse(200, '<html>Log in</html>') });

  services.network.setConnected(true);
  await runEventLoop();

  expect(selectIsOnline(app.getState())).toBe(false);
});

it('stays online after one unanswered request while the server is reachable', async () => {
  const { app } = await launchSignedInApp({ 'POST /audit': () => Promise.reject(new Error('connection reset')) });

  await app.enqueue(createNoteInput('Faucet ordered'));
  await runEventLoop();

  expect(selectIsOnline(app.getState())).toBe(true);
});

it('notices within 5 seconds that the server is back, without a network event', async () => {
  const { app, server, services } = await launchSignedInApp();
  services.network.setConnected(false);
  await runEventLoop();
  expect(selectIsOnline(app.getState())).toBe(false);

  server.isReachable = true;
  jest.advanceTimersByTime(5_000);
  await runEventLoop();

  expect(selectIsOnline(app.getState())).toBe(true);
});
