import { screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { renderScreen } from '../../test/render';
import ErrorBoundary from './ErrorBoundary';

async function renderFailingContent() {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const onError = jest.fn();
  const Content = jest.fn(() => {
    throw new Error('render failed');
  });
  const { user } = await renderScreen(() => (
    <ErrorBoundary onError={onError}>
      <Content />
    </ErrorBoundary>
  ));
  return { user, onError, Content };
}

it('reports a rendering error', async () => {
  const { onError } = await renderFailingContent();

  expect(onError).toHaveBeenCalledWith(new Error('render failed'));
});

it('offers a way back to the app', async () => {
  const { user, Content } = await renderFailingContent();
  Content.mockReturnValue(<Text>Board</Text>);

  await user.press(screen.getByRole('button', { name: 'Back to Turnstead' }));

  expect(await screen.findByText('Board')).toBeOnTheScreen();
});
