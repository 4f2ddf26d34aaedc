import { screen } from '@testing-library/react-native';

import { createProperty } from '../../test/factories';
import { renderScreen } from '../../test/render';
import { createErrorResponse, createList } from '../../test/testServer';
import PropertiesScreen from './PropertiesScreen';

it('lists each property with its unit count and target', async () => {
  await renderScreen(PropertiesScreen, { responses: { 'GET /properties': createList([createProperty()]) } });

  expect(await screen.findByText('184 units · target 7 days')).toBeOnTheScreen();
});

it('offers to add the first property', async () => {
  const { user, navigationActions } = await renderScreen(PropertiesScreen, {
    responses: { 'GET /properties': createList([]) },
  });

  await user.press(await screen.findByRole('button', { name: 'Add property' }));

  expect(navigationActions).toMatchObject([{ name: 'PropertyForm' }]);
});

it('loads the list on Retry after a server error', async () => {
  const { user, server } = await renderScreen(PropertiesScreen, {
    responses: { 'GET /properties': createErrorResponse(500, 'internal') },
  });
  const retryButton = await screen.findByRole('button', { name: 'Retry' });
  server.responses['GET /properties'] = createList([createProperty()]);

  await user.press(retryButton);

  expect(await screen.findByText('Maple Court')).toBeOnTheScreen();
});
