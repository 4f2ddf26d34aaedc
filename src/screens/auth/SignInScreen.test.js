import { fireEvent, screen } from '@testing-library/react-native';

import { createTokens } from '../../test/factories';
import { renderApp } from '../../test/renderApp';
import { createErrorResponse, createResponse } from '../../test/testServer';

async function requestCode(responses) {
  const rendered = await renderApp({
    isSignedIn: false,
    responses: { 'POST /auth/code': createResponse(204), ...responses },
  });
  await rendered.user.paste(screen.getByLabelText('E-mail'), 'dana@example.com');
  await rendered.user.press(screen.getByRole('button', { name: 'Send code' }));
  return rendered;
}

it('signs in as soon as six digits are entered', async () => {
  await requestCode({ 'POST /auth/verify': createTokens({ role: null }) });

  fireEvent.changeText(await screen.findByLabelText('6-digit code'), '482 913');

  expect(await screen.findByText('Ask your manager for an invite.')).toBeOnTheScreen();
});

it('shows a wrong code as an error', async () => {
  const { user } = await requestCode({
    'POST /auth/verify': createErrorResponse(400, 'invalid_code', { field: 'code' }),
  });

  await user.paste(await screen.findByLabelText('6-digit code'), '000000');

  expect(await screen.findByRole('alert')).toHaveTextContent('That code is wrong or has expired.');
});

it('offers Retry after a timeout', async () => {
  await requestCode({ 'POST /auth/code': () => Promise.reject({ code: 'ETIMEDOUT' }) });

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeEnabled();
});

it('switches to Spanish', async () => {
  const { user } = await renderApp({ isSignedIn: false });

  await user.press(screen.getByRole('button', { name: 'Español' }));

  expect(screen.getByRole('button', { name: 'Enviar código' })).toBeOnTheScreen();
});
