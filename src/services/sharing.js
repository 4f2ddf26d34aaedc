import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import { downloadToCache } from './download';

export function createSharing() {
  return {
    /** Opens the system share sheet. */
    shareText: (message) => Share.share({ message }),

    /** Downloads `url` as `fileName`, and opens the share sheet once the file is complete. */
    async shareDownload({ url, headers, fileName, mimeType }) {
      const file = await downloadToCache(url, headers, fileName);
      await shareAsync(file.uri, { mimeType });
    },
  };
}
