import { act, screen, waitFor } from '@testing-library/react-native';

import { createProperty } from '../../test/factories';
import { renderScreen } from '../../test/render';
import { createList } from '../../test/testServer';
import SetupChecklist from './SetupChecklist';

function renderChecklist(properties) {
  return renderScreen(SetupChecklist, {
    responses: {
      'GET /properties': createList(properties),
      'GET /setup-progress': { has_team: false, has_turn: false },
    },
  });
}

it('counts the steps that are done', async () => {
  await renderChecklist([createProperty()]);

  expect(await screen.findByText('Get set up · 2 of 4')).toBeOnTheScreen();
});

it('does not count an archived property', async () => {
  await renderChecklist([createProperty({ archived: true })]);

  expect(await screen.findByText('Get set up · 0 of 4')).toBeOnTheScreen();
});

it('leads to the property for adding units by hand', async () => {
  const { user, navigationActions } = await renderChecklist([createProperty({ unit_count: 0 })]);
  await user.press(await screen.findByRole('button', { name: /Add units/ }));

  await user.press(screen.getByRole('button', { name: 'Enter by hand' }));

  expect(navigationActions).toMatchObject([{ name: 'PropertyDetail', params: { propertyId: 'property-1' } }]);
});

it('disappears once every step is done', async () => {
  const { server, services } = await renderChecklist([createProperty()]);
  await screen.findByText(/Get set up/);
  server.responses['GET /setup-progress'] = { has_team: true, has_turn: true };

  await act(async () => services.network.setConnected(false));
  await act(() => new Promise(setImmediate));
  await act(async () => services.network.setConnected(true));

  await waitFor(() => expect(screen.queryByText(/Get set up/)).not.toBeOnTheScreen());
});
