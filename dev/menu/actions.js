import { createHttpClient } from '../../src/services/httpClient';
import { createTokenStore } from '../../src/services/tokenStore';
import { MAILBOX_URL } from '../addresses';

/** Runs the real code flow with the code from the local mailbox, and stores the tokens for the app's next start. */
export async function signInAs(services, email) {
  const sendRequest = createHttpClient(services);
  await sendRequest({ method: 'POST', url: '/auth/code', data: { email } });
  const { data: messages } = await sendRequest({ url: MAILBOX_URL, params: { to: email } });
  const code = messages.map(({ text }) => text.match(/code is (\d{6})\s/)?.[1]).find(Boolean);
  const { data: tokens } = await sendRequest({ method: 'POST', url: '/auth/verify', data: { email, code } });
  await createTokenStore(services).saveTokens(tokens);
}

/** Uses the stored access token without refreshing it, because a refresh would rotate the running app's refresh token. */
export async function pushNewestNotification(services) {
  const tokens = await createTokenStore(services).loadTokens();
  if (!tokens) {
    throw new Error('Sign in first.');
  }
  const sendRequest = createHttpClient(services);
  const headers = { Authorization: `Bearer ${tokens.access_token}` };
  const [notification] = (await sendRequest({ url: '/notifications', headers })).data.items;
  if (!notification) {
    throw new Error('This account has no notifications.');
  }
  services.push.fireEvent({ turn_id: notification.turn_id, task_id: notification.task_id });
}
