import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { contentsByUri } from '../test/fileSystem';
import { createPrinting } from './printing';

jest.mock('expo-file-system', () => require('../test/fileSystem'));
jest.mock('expo-print', () => ({ printAsync: jest.fn(), printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

it('shares the new PDF under its file name, in place of an earlier one', async () => {
  contentsByUri.set('file:///cache/exports/Report.pdf', 'earlier report');
  printToFileAsync.mockImplementation(async ({ html }) => {
    contentsByUri.set('file:///cache/Print/1.pdf', html);
    return { uri: 'file:///cache/Print/1.pdf' };
  });

  await createPrinting().sharePdf('<h1>Unit 204</h1>', 'Report.pdf');

  expect([...contentsByUri]).toEqual([['file:///cache/exports/Report.pdf', '<h1>Unit 204</h1>']]);
  expect(shareAsync).toHaveBeenCalledWith('file:///cache/exports/Report.pdf', { mimeType: 'application/pdf' });
});

it('prints with half-inch margins', async () => {
  await createPrinting().printHtml('<h1>Week</h1>');

  expect(printAsync).toHaveBeenCalledWith({
    html: '<h1>Week</h1>',
    margins: { top: 36, right: 36, bottom: 36, left: 36 },
  });
});
