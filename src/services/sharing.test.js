import { shareAsync } from 'expo-sharing';

import { contentsByUri, File, prepareDownload } from '../test/fileSystem';
import { createSharing } from './sharing';

jest.mock('expo-file-system', () => require('../test/fileSystem'));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const DOWNLOAD = {
  url: 'https://api.example.com/exports/turns',
  headers: { Authorization: 'Bearer token' },
  fileName: 'Turns.csv',
  mimeType: 'text/csv',
};

beforeEach(() => {
  jest.clearAllMocks();
  contentsByUri.clear();
});

it('shares the file that it downloaded with the given headers', async () => {
  prepareDownload('Property,Unit');

  await createSharing().shareDownload(DOWNLOAD);

  expect(File.downloadFileAsync.mock.lastCall[2]).toEqual({
    headers: { Authorization: 'Bearer token' },
    idempotent: true,
  });
  expect(shareAsync).toHaveBeenCalledWith('file:///cache/exports/Turns.csv', { mimeType: 'text/csv' });
});

it('neither shares nor keeps a partial download', async () => {
  prepareDownload('Property,Un', new Error('connection lost'));

  await expect(createSharing().shareDownload(DOWNLOAD)).rejects.toMatchObject({ code: 'download_failed' });

  expect(shareAsync).not.toHaveBeenCalled();
  expect(contentsByUri.size).toBe(0);
});
