import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createMember, createProperty } from '../../test/factories';
import { renderScreen } from '../../test/render';
import { createErrorResponse, createList } from '../../test/testServer';
import MemberFormScreen from './MemberFormScreen';

const ROUTE = 'PATCH /members/user-2';

async function renderForm(memberFields, updateResponse = createMember()) {
  const rendered = await renderScreen(MemberFormScreen, {
    role: 'pm',
    params: { userId: 'user-2' },
    responses: {
      'GET /members': createList([createMember(memberFields)]),
      'GET /properties': createList([createProperty()]),
      [ROUTE]: updateResponse,
    },
  });
  return { ...rendered, saveButton: await screen.findByRole('button', { name: 'Save' }) };
}

it('leaves unedited access out of the request', async () => {
  const { user, server, saveButton } = await renderForm();
  await user.paste(screen.getByLabelText('Tasks a day'), '5');

  await user.press(saveButton);

  await waitFor(() => expect(server.listRequests(ROUTE)[0].data).toEqual({ company: '', daily_capacity: 5 }));
});

it("removes a technician's last trade", async () => {
  const { user, server, saveButton } = await renderForm({ trades: ['paint'] });
  await user.press(screen.getByRole('checkbox', { name: 'Paint' }));

  await user.press(saveButton);

  await waitFor(() => expect(server.listRequests(ROUTE)[0].data.trades).toEqual([]));
});

it('gives a property manager all properties', async () => {
  const { user, server, saveButton } = await renderForm({ role: 'pm', property_ids: ['property-1'] });
  fireEvent(await screen.findByRole('switch', { name: 'All properties' }), 'valueChange', true);

  await user.press(saveButton);

  await waitFor(() => expect(server.listRequests(ROUTE)[0].data.all_properties).toBe(true));
});

it('explains why the last property manager cannot be demoted', async () => {
  const { user, saveButton } = await renderForm({ role: 'pm' }, createErrorResponse(409, 'last_property_manager'));
  await user.press(screen.getByRole('radio', { name: 'Technician' }));

  await user.press(saveButton);

  expect(await screen.findByText('First make someone else a property manager with all properties.')).toBeOnTheScreen();
});
