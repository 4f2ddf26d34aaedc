import { File } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { prepareExportFile } from './cacheFiles';

/** In points. iOS takes its margins from here, and Android from the document's @page rule. */
const PAGE_MARGINS = { top: 36, right: 36, bottom: 36, left: 36 };

export function createPrinting() {
  return {
    /** Opens the system print dialog. */
    printHtml: (html) => printAsync({ html, margins: PAGE_MARGINS }),

    /** Renders the string `html` on US Letter pages and opens the share sheet. `fileName` ends in ".pdf". */
    async sharePdf(html, fileName) {
      const { uri } = await printToFileAsync({ html, margins: PAGE_MARGINS });
      const file = prepareExportFile(fileName);
      await new File(uri).move(file, { overwrite: true });
      await shareAsync(file.uri, { mimeType: 'application/pdf' });
    },
  };
}
