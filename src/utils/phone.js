import { Linking } from 'react-native';

import { showToast } from './toast';

const EXTENSION_PATTERN = /(?:ext|x)\D*(?=\d+\s*$)/i;

/** Opens the dialer with `number`. A device that cannot call, such as a tablet, shows the number instead. */
export async function callPhone(number) {
  // A comma makes the dialer pause before it sends the extension.
  const dialString = number.replace(EXTENSION_PATTERN, ',').replace(/[^\d+,]/g, '');
  try {
    await Linking.openURL(`tel:${dialString}`);
  } catch {
    showToast(number, 'error');
  }
}
