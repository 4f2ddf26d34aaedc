import { screen, waitFor } from '@testing-library/react-native';

import { createAccount, createTokens } from './test/factories';
import { renderApp } from './test/renderApp';

it('shows the tabs of a changed role without a new sign-in', async () => {
  await renderApp({
    role: 'tech',
    responses: { 'GET /me': createAccount({ role: 'sm' }), 'POST /auth/refresh': createTokens({ role: 'sm' }) },
  });

  expect(await screen.findByText('More')).toBeOnTheScreen();
});

it("saves the app's language to the server", async () => {
  const account = createAccount({ role: 'tech' });
  account.user.language = 'es';

  const { server } = await renderApp({ role: 'tech', responses: { 'GET /me': account } });

  await waitFor(() => expect(server.listRequests('PATCH /me')).toMatchObject([{ data: { language: 'en' } }]));
});

it('gives crash reports the user id and role', async () => {
  const { services } = await renderApp({ role: 'tech' });

  expect(services.crashReports.setIdentity).toHaveBeenLastCalledWith({ userId: 'user-1', role: 'tech' });
});
