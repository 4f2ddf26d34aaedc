import { screen, waitFor } from '@testing-library/react-native';

import { createProperty } from '../../test/factories';
import { renderScreen } from '../../test/render';
import { createInvite } from '../../test/teamFactories';
import { createList } from '../../test/testServer';
import InviteFormScreen from './InviteFormScreen';

function renderForm(options) {
  const properties = createList([createProperty(), createProperty({ id: 'property-2', name: 'Cedar Ridge' })]);
  const responses = { 'GET /properties': properties, 'POST /invites': createInvite() };
  return renderScreen(InviteFormScreen, { responses, ...options });
}

const findControl = (role, name) => screen.findByRole(role, { name });

it('offers a service manager no higher role', async () => {
  await renderForm();

  expect(await findControl('radio', 'Service manager')).toBeOnTheScreen();
  expect(screen.queryByRole('radio', { name: 'Property manager' })).toBeNull();
});

it.each([
  ['Vendor', 'Choose at least one trade.'],
  ['Property manager', 'Choose at least one property.'],
])('refuses an incomplete invite for a %s', async (roleLabel, expected) => {
  const { user } = await renderForm({ role: 'pm' });
  await user.press(await findControl('radio', roleLabel));

  await user.press(await findControl('button', 'Create invite'));

  expect(await screen.findByRole('alert')).toHaveTextContent(expected);
});

it('sends the chosen properties', async () => {
  const { user, server } = await renderForm();
  await user.press(await findControl('button', 'Properties: Choose properties'));
  await user.press(await findControl('checkbox', /Cedar Ridge/));
  await user.press(await findControl('button', 'Done'));

  await user.press(await findControl('button', 'Create invite'));

  const expected = { role: 'tech', trades: [], property_ids: ['property-2'] };
  await waitFor(() => expect(server.listRequests('POST /invites')[0].data).toEqual(expected));
});

it('shares the new code', async () => {
  const shareText = jest.fn();
  const { user } = await renderForm({ services: { sharing: { shareText } } });
  await user.press(await findControl('button', 'Create invite'));

  await user.press(await findControl('button', 'Share'));

  expect(shareText).toHaveBeenCalledWith(expect.stringMatching(/^Join Alder Living on Turnstead\..*K7QM2XPD$/));
});
