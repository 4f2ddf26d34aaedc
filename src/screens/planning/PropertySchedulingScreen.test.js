import { screen, waitFor } from '@testing-library/react-native';

import { createMember, createProperty } from '../../test/factories';
import { findRequestBody, pressButtons, reconnectForm } from '../../test/planning';
import { renderScreen } from '../../test/render';
import { createList, createResponse } from '../../test/testServer';
import PropertySchedulingScreen from './PropertySchedulingScreen';

async function renderForm() {
  const rendered = await renderScreen(PropertySchedulingScreen, {
    params: { propertyId: 'property-1' },
    responses: {
      'GET /properties': createList([createProperty({ working_days: [1], non_working_dates: ['2027-01-01'] })]),
      'GET /members': createList([createMember()]),
      'GET /properties/property-1/default-assignees': {
        assignee_ids: {},
        fallback_assignee_ids: { maintenance: 'user-2' },
      },
      'PATCH /properties/property-1': createProperty(),
      'PUT /properties/property-1/default-assignees': createResponse(204),
    },
  });
  await screen.findByText('Luis Vega, the only one in this trade');
  return rendered;
}

/** Refetches the property after another manager has renamed it and made Friday its only working day. */
async function refetchChangedProperty({ server, services }) {
  server.responses['GET /properties'] = createList([createProperty({ name: 'Maple Park', working_days: [5] })]);
  await reconnectForm(services);
  await screen.findByText('Scheduling · Maple Park');
}

const getDay = (name) => screen.getByRole('checkbox', { name });

it('saves working days and non-working dates', async () => {
  const { user, server } = await renderForm();

  await user.press(getDay('Sat'));
  await pressButtons(user, 'Days off: None coming up', 'Monday, January 18', 'Done', 'Save');

  expect(await findRequestBody(server, 'PATCH /properties/property-1')).toEqual({
    working_days: [1, 6],
    non_working_dates: ['2027-01-01', '2027-01-18'],
  });
});

it('requires a working day', async () => {
  const { user } = await renderForm();

  await user.press(getDay('Mon'));
  await pressButtons(user, 'Save');

  expect(await screen.findByRole('alert')).toHaveTextContent('Choose at least one working day.');
});

it('saves only the default assignees that the user chose', async () => {
  const { user, server } = await renderForm();

  await pressButtons(user, /Paint/);
  await user.press(screen.getByRole('radio', { name: /Luis Vega/ }));
  await pressButtons(user, 'Save');

  expect(await findRequestBody(server, 'PUT /properties/property-1/default-assignees')).toEqual({
    assignee_ids: { paint: 'user-2' },
  });
});

it('shows refetched settings while it is unedited', async () => {
  await refetchChangedProperty(await renderForm());

  await waitFor(() => expect(getDay('Fri')).toBeChecked());
});

it('keeps an edit through a refetch', async () => {
  const rendered = await renderForm();
  await rendered.user.press(getDay('Sat'));

  await refetchChangedProperty(rendered);

  expect(getDay('Sat')).toBeChecked();
});
