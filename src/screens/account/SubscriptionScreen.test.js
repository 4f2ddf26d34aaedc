import { screen, waitFor } from '@testing-library/react-native';

import { createBilling } from '../../services/billing';
import { findButton } from '../../test/queries';
import { renderScreen } from '../../test/render';
import { createTestBilling } from '../../test/services/billing';
import { createSubscription } from '../../test/teamFactories';
import { createErrorResponse } from '../../test/testServer';
import SubscriptionScreen from './SubscriptionScreen';

function renderSubscription({ responses, ...options } = {}) {
  return renderScreen(SubscriptionScreen, {
    role: 'pm',
    responses: { 'GET /billing': createSubscription(), ...responses },
    ...options,
  });
}

afterEach(() => jest.useRealTimers());

it('shows the days left in the trial', async () => {
  await renderSubscription();

  expect(await screen.findByText('12')).toBeOnTheScreen();
});

it('shows a service manager whom to ask instead of purchases', async () => {
  await renderSubscription({ role: 'sm' });

  expect(await findButton('Call Priya Mehta')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Start plan' })).toBeNull();
});

it('shows the support contact where nothing can be bought', async () => {
  await renderSubscription({ services: { billing: createBilling() } });

  expect(await findButton('support@example.com')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Start plan' })).toBeNull();
});

it("sends only the receipt when the store's status differs from the server's", async () => {
  const billing = createTestBilling();
  billing.getStatus.mockResolvedValue({ status: 'past_due', receipt: 'receipt-2', canPurchase: true });

  const { server } = await renderSubscription({ services: { billing } });

  await waitFor(() => expect(server.listRequests('POST /billing/sync')[0].data).toEqual({ receipt: 'receipt-2' }));
});

it('shows a receipt that the server refuses', async () => {
  const { user } = await renderSubscription({
    responses: { 'POST /billing/sync': createErrorResponse(400, 'invalid_receipt') },
  });

  await user.press(await findButton('Start plan'));

  expect(await screen.findByText('We could not confirm this purchase.')).toBeOnTheScreen();
});

it('shows a failure of the store', async () => {
  const { user, services } = await renderSubscription();
  services.billing.startPlan.mockRejectedValue(new Error('store unavailable'));

  await user.press(await findButton('Start plan'));

  expect(await screen.findByText('The store could not finish this. Try again.')).toBeOnTheScreen();
});

it('offers Retry when the store stalls for 15 seconds', async () => {
  jest.useFakeTimers({ advanceTimers: true, doNotFake: ['setImmediate', 'nextTick', 'queueMicrotask'] });
  const { user, services } = await renderSubscription();
  services.billing.startPlan.mockReturnValue(new Promise(() => {}));
  await user.press(await findButton('Start plan'));

  await jest.advanceTimersByTimeAsync(15_000);

  expect(await findButton('Retry')).toBeEnabled();
});

it('says when there is nothing to restore', async () => {
  const { user } = await renderSubscription();

  await user.press(await findButton('Restore purchase'));

  expect(await screen.findByText('We found no earlier purchase.')).toBeOnTheScreen();
});
