import { printAsync } from 'expo-print';

export function createPrinting() {
  return {
    /** Opens the system print dialog. */
    printHtml: (html) => printAsync({ html }),
  };
}
