import { Linking } from 'react-native';
import Toast from 'react-native-toast-message';

import { callPhone } from './phone';

it.each([
  ['+1 (555) 010-0142', 'tel:+15550100142'],
  ['555-010-0142 ext. 12', 'tel:5550100142,12'],
])('dials %s as %s', async (number, expected) => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue();

  await callPhone(number);

  expect(openUrl).toHaveBeenLastCalledWith(expected);
});

it('shows the number on a device without a dialer', async () => {
  jest.spyOn(Linking, 'openURL').mockRejectedValue(new Error('no handler for tel:'));
  const show = jest.spyOn(Toast, 'show');

  await callPhone('555-010-0142');

  expect(show).toHaveBeenCalledWith({ type: 'error', text1: '555-010-0142' });
});
