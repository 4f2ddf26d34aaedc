import { Image } from 'expo-image';

import { contentsByUri } from '../test/fileSystem';
import { createCacheFiles, prepareExportFile } from './cacheFiles';

jest.mock('expo-file-system', () => require('../test/fileSystem'));
jest.mock('expo-image', () => ({ Image: { clearDiskCache: jest.fn(), clearMemoryCache: jest.fn() } }));

it('deletes shared files and keeps the photos that wait for their upload', async () => {
  contentsByUri.set(prepareExportFile('Turns.csv').uri, 'rent');
  contentsByUri.set('file:///documents/photos/a.jpg', 'jpeg');

  await createCacheFiles().deleteAll();

  expect([...contentsByUri.keys()]).toEqual(['file:///documents/photos/a.jpg']);
});

it('deletes viewed photos', async () => {
  Image.clearDiskCache.mockClear();

  await createCacheFiles().deleteAll();

  expect(Image.clearDiskCache).toHaveBeenCalledTimes(1);
});
