import { act, screen, waitFor } from '@testing-library/react-native';

import { createProperty } from '../../test/factories';
import { renderScreen } from '../../test/render';
import { createList } from '../../test/testServer';
import PropertyFormScreen from './PropertyFormScreen';

async function fillForm(responses) {
  const rendered = await renderScreen(PropertyFormScreen, { responses });
  await rendered.user.paste(screen.getByLabelText('Name'), 'Maple Court');
  return rendered;
}

const getSaveButton = () => screen.getByRole('button', { name: 'Save property' });

it('opens a new property after saving it', async () => {
  const { user, navigationActions } = await fillForm({ 'POST /properties': createProperty() });

  await user.press(getSaveButton());

  await waitFor(() =>
    expect(navigationActions).toMatchObject([{ name: 'PropertyDetail', params: { propertyId: 'property-1' } }]),
  );
});

it('closes after saving an edit', async () => {
  const { user, navigation } = await renderScreen(PropertyFormScreen, {
    params: { propertyId: 'property-1' },
    responses: { 'GET /properties': createList([createProperty()]), 'PATCH /properties/property-1': createProperty() },
  });

  await user.press(await screen.findByRole('button', { name: 'Save property' }));

  await waitFor(() => expect(navigation.getCurrentRoute().name).toBe('Previous'));
});

it('requires a name', async () => {
  const { user } = await renderScreen(PropertyFormScreen);

  await user.press(getSaveButton());

  expect(await screen.findByRole('alert')).toHaveTextContent('Fill this in.');
});

it('sends one request when Save is tapped twice', async () => {
  const { user, server } = await fillForm({ 'POST /properties': () => new Promise(() => {}) });

  await user.press(getSaveButton());
  await user.press(getSaveButton());

  await waitFor(() => expect(server.listRequests('POST /properties')).toHaveLength(1));
});

it('retries with the same idempotency key', async () => {
  const { user, server } = await fillForm({ 'POST /properties': () => Promise.reject({ code: 'ETIMEDOUT' }) });
  await user.press(getSaveButton());

  await user.press(await screen.findByRole('button', { name: 'Retry' }));

  await waitFor(() => expect(server.listRequests('POST /properties')).toHaveLength(2));
  const [first, second] = server.listRequests('POST /properties').map(({ headers }) => headers['Idempotency-Key']);
  expect(first).toHaveLength(36);
  expect(second).toBe(first);
});

it('disables Save offline and keeps the input', async () => {
  const { services } = await fillForm();

  act(() => services.network.setConnected(false));

  await waitFor(() => expect(getSaveButton()).toBeDisabled());
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Maple Court');
});

it('asks before discarding input', async () => {
  const { user } = await fillForm();

  await user.press(screen.getByRole('button', { name: 'Close' }));

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});
