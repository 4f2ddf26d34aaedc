import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { useStore } from 'react-redux';

import SessionMonitor from '../../components/account/SessionMonitor';
import { useSession } from '../../hooks/useSession';
import { writeDraft } from '../../store/drafts';
import { enqueueMutations } from '../../store/slices/queueSlice';
import { createAccount, createTokens } from '../../test/factories';
import { findButton } from '../../test/queries';
import { renderScreen } from '../../test/render';
import { createSubscription } from '../../test/teamFactories';
import { createErrorResponse, createList, createResponse } from '../../test/testServer';
import AccountScreen from './AccountScreen';

const MEMBERSHIPS = createList([
  { id: 'membership-of-user-1', org_name: 'Alder Living', role: 'sm', open_task_count: 0 },
  { id: 'membership-2', org_name: 'Birch Homes', role: 'vendor', open_task_count: 3 },
]);
const NOTE = { type: 'addNote', turnId: 'turn-1', unitNumber: '204', payload: { body: 'Keys are in the office.' } };

async function renderAccount({ responses, ...options } = {}) {
  const captureStore = jest.fn();
  function SignedInAccount(screenProps) {
    captureStore(useStore());
    return (
      <>
        {useSession().userId && <AccountScreen {...screenProps} />}
        <SessionMonitor />
      </>
    );
  }
  const rendered = await renderScreen(SignedInAccount, {
    responses: { 'GET /me/memberships': MEMBERSHIPS, ...responses },
    ...options,
  });
  await screen.findByText('Birch Homes');
  return { ...rendered, store: captureStore.mock.lastCall[0] };
}

it('saves the phone number', async () => {
  const { user, server } = await renderAccount({ responses: { 'PATCH /me': createAccount() } });
  await user.press(await findButton('Edit profile'));
  await user.paste(await screen.findByLabelText('Phone'), '555-0142');

  await user.press(await findButton('Save'));

  await waitFor(() => expect(server.listRequests('PATCH /me')).toMatchObject([{ data: { phone: '555-0142' } }]));
});

it('restores an e-mail preference that was not saved', async () => {
  const account = createAccount();
  account.user.email_reminders = true;
  await renderAccount({ responses: { 'GET /me': account, 'PATCH /me': createErrorResponse(503, 'unavailable') } });

  fireEvent(screen.getByRole('switch', { name: 'Reminders' }), 'valueChange', false);

  expect(await screen.findByText('The server is busy. Try again.')).toBeOnTheScreen();
  expect(screen.getByRole('switch', { name: 'Reminders' })).toBeChecked();
});

it('changes the language', async () => {
  const { user } = await renderAccount();

  await user.press(screen.getByRole('radio', { name: 'Español' }));

  expect(await findButton('Editar perfil')).toBeOnTheScreen();
});

it('switches to the organization with open tasks', async () => {
  const { user, store } = await renderAccount({
    responses: { 'POST /auth/refresh': ({ data }) => createTokens({ membershipId: data.membership_id }) },
  });

  await user.press(screen.getByRole('radio', { name: /Vendor · 3 open tasks/ }));

  await waitFor(() => expect(store.getState().session.membershipId).toBe('membership-2'));
});

it('signs out at once when every change is sent', async () => {
  const { user, store } = await renderAccount();

  await user.press(await findButton('Sign out'));

  await waitFor(() => expect(store.getState().session.userId).toBeNull());
});

it('warns before signing out with an unsent change', async () => {
  const { user, services, store } = await renderAccount();
  act(() => services.network.setConnected(false));
  await act(() => store.dispatch(enqueueMutations([NOTE])));

  await user.press(await findButton('Sign out'));

  expect(await screen.findByText('1 change is not sent yet')).toBeOnTheScreen();
  expect(await findButton('Sign out anyway')).toBeEnabled();
});

it('deletes viewed photos and shared files on sign-out', async () => {
  const { user, services } = await renderAccount();

  await user.press(await findButton('Sign out'));

  await waitFor(() => expect(services.cacheFiles.deleteAll).toHaveBeenCalledTimes(1));
});

it('deletes the account with its successor and its closure', async () => {
  const candidates = [{ membership_id: 'membership-9', display_name: 'Luis Vega', role: 'tech' }];
  const successions = createList([
    { org_id: 'org-1', org_name: 'Alder Living', candidates },
    { org_id: 'org-2', org_name: 'Birch Homes', candidates: [] },
  ]);
  const { user, server, store } = await renderAccount({
    responses: { 'GET /me/successions': successions, 'DELETE /me': createResponse(204) },
  });
  await user.press(await findButton('Delete account'));
  await user.press(await screen.findByRole('radio', { name: /Luis Vega/ }));

  await user.press(await findButton('Delete my account'));

  await waitFor(() => expect(store.getState().session.userId).toBeNull());
  expect(server.listRequests('DELETE /me')[0].params).toEqual({
    successor_membership_ids: ['membership-9'],
    closed_org_ids: ['org-2'],
  });
});

it("deletes the account's drafts, unsent changes and photos from the phone", async () => {
  const { user, services, store } = await renderAccount({
    responses: { 'POST /audit': createErrorResponse(500, 'internal'), 'DELETE /me': createResponse(204) },
  });
  const inputs = { kitchen: { sink: { photos: [{ fileName: 'sink.jpg' }] } } };
  services.photoFiles.fileNames.add('sink.jpg');
  await store.dispatch(writeDraft('walk/turn-1', { rooms: ['kitchen'], inputs }));
  await store.dispatch(enqueueMutations([NOTE]));
  await user.press(await findButton('Delete account'));

  await user.press(await findButton('Delete my account'));

  await waitFor(() => expect(services.photoFiles.fileNames.size).toBe(0));
  const database = await services.openDatabase();
  expect(await database.getAllAsync('SELECT document FROM drafts UNION SELECT document FROM mutations')).toEqual([]);
});

it('sends a paused change after the plan is renewed from the prompt', async () => {
  const account = createAccount({ role: 'pm' });
  account.organization.plan_status = 'lapsed';
  const { user, server, store } = await renderAccount({
    role: 'pm',
    responses: {
      'GET /me': account,
      'GET /billing': createSubscription(),
      'POST /audit': createErrorResponse(402, 'plan_lapsed'),
      'POST /billing/sync': () => {
        account.organization.plan_status = 'active';
        server.responses['POST /audit'] = { id: 'note-1' };
        return createSubscription({ plan_status: 'active' });
      },
    },
  });
  await act(() => store.dispatch(enqueueMutations([NOTE])));

  await user.press(await findButton('Start plan'));

  await waitFor(() => expect(store.getState().queue.mutations).toMatchObject([{ state: 'sent' }]));
  expect(screen.queryByText('The subscription has lapsed')).toBeNull();
});
