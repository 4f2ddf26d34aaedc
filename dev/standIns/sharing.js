import { setStringAsync } from 'expo-clipboard';

import { downloadBlob } from './download';

/** Text goes to the clipboard, and a file to the browser's downloads. */
export function createBrowserSharing() {
  return {
    shareText: (message) => setStringAsync(message),

    async shareDownload({ url, headers, fileName }) {
      const link = document.createElement('a');
      link.href = URL.createObjectURL(await downloadBlob(url, headers));
      link.download = fileName;
      link.click();
    },
  };
}
