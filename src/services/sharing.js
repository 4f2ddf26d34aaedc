import { Share } from 'react-native';

export function createSharing() {
  return {
    /** Opens the system share sheet. */
    shareText: (message) => Share.share({ message }),
  };
}
