import { Linking } from 'react-native';

import { showToast } from './toast';

/** Opens a new message to `address`. A device without a mail app shows the address instead. */
export function composeEmail(address) {
  const recipient = address.split('@').map(encodeURIComponent).join('@');
  return Linking.openURL(`mailto:${recipient}`).catch(() => showToast(address, 'error'));
}
