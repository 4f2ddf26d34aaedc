import { ImageManipulator } from 'expo-image-manipulator';

import { contentsByUri, Paths, prepareDownload } from '../test/fileSystem';
import { createPhotoFiles } from './photoFiles';

jest.mock('expo-file-system', () => require('../test/fileSystem'));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const photoFiles = createPhotoFiles();

function prepareImage(width, height) {
  const image = {
    width,
    height,
    release: jest.fn(),
    async saveAsync({ format }) {
      contentsByUri.set('file:///cache/resized', format);
      return { uri: 'file:///cache/resized', width: 2048, height: 1536 };
    },
  };
  const context = { resize: jest.fn(), release: jest.fn(), renderAsync: async () => image };
  ImageManipulator.manipulate.mockReturnValue(context);
  return context;
}

beforeEach(() => {
  contentsByUri.clear();
  Paths.document = 'file:///documents';
  prepareImage(4032, 3024);
});

it.each([
  [4032, 3024, { width: 2048 }],
  [3024, 4032, { height: 2048 }],
  [800, 600, { width: 800 }],
])('resizes an image of %i by %i to %j', async (width, height, expectedSize) => {
  const context = prepareImage(width, height);

  await photoFiles.savePhoto('file:///picked.heic', 'a.jpg');

  expect(context.resize).toHaveBeenCalledWith(expectedSize);
});

it('moves the JPEG from the cache to the document directory', async () => {
  const size = await photoFiles.savePhoto('file:///picked.heic', 'a.jpg');

  expect(size).toEqual({ width: 2048, height: 1536 });
  expect([...contentsByUri]).toEqual([['file:///documents/photos/a.jpg', 'jpeg']]);
});

it("finds a photo after the document directory's path has changed", async () => {
  await photoFiles.savePhoto('file:///picked.heic', 'a.jpg');
  contentsByUri.clear();
  contentsByUri.set('file:///new-container/photos/a.jpg', 'jpeg');
  Paths.document = 'file:///new-container';

  expect(await photoFiles.getUploadPart('a.jpg')).toEqual({
    uri: 'file:///new-container/photos/a.jpg',
    name: 'a.jpg',
    type: 'image/jpeg',
  });
});

it('has no upload part for a deleted photo', async () => {
  await photoFiles.savePhoto('file:///picked.heic', 'a.jpg');

  await photoFiles.deletePhoto('a.jpg');

  expect(await photoFiles.getUploadPart('a.jpg')).toBeNull();
});

it('accepts the deletion of a missing photo', async () => {
  await expect(photoFiles.deletePhoto('a.jpg')).resolves.toBeUndefined();
});

it('downloads a data URI without keeping a file', async () => {
  prepareDownload('jpeg');

  const uri = await photoFiles.downloadDataUri('https://api.example.com/photos/1/thumbnail', {});

  expect(uri).toBe('data:image/jpeg;base64,anBlZw==');
  expect(contentsByUri.size).toBe(0);
});

it("deletes the picker's original once the photo is stored", async () => {
  contentsByUri.set('file:///cache/picked.jpg', 'original');

  await photoFiles.savePhoto('file:///cache/picked.jpg', 'a.jpg');

  expect([...contentsByUri.keys()]).toEqual(['file:///documents/photos/a.jpg']);
});
