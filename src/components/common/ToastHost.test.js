import { act, screen, within } from '@testing-library/react-native';
import { useState } from 'react';

import { renderScreen } from '../../test/render';
import { showToast } from '../../utils/toast';
import Sheet from './Sheet';

function SheetScreen() {
  const [isOpen, setIsOpen] = useState(true);
  return isOpen && <Sheet title="Add a photo" onClose={() => setIsOpen(false)} />;
}

it('shows a toast inside an open sheet', async () => {
  await renderScreen(SheetScreen);
  const sheet = await screen.findByLabelText('Add a photo');

  act(() => showToast('Saved'));

  expect(within(sheet).getByText('Saved')).toBeOnTheScreen();
});

it('keeps a toast when its sheet closes', async () => {
  const { user } = await renderScreen(SheetScreen);
  const closeButton = await screen.findByRole('button', { name: 'Close' });
  act(() => showToast('Saved'));

  await user.press(closeButton);

  expect(await screen.findByText('Saved')).toBeOnTheScreen();
});
