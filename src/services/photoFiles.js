import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import { deleteCacheFile } from './cacheFiles';
import { downloadToCache } from './download';

const DIRECTORY_NAME = 'photos';
const MAX_SIDE_PIXELS = 2048;
const JPEG_QUALITY = 0.8;

/**
 * Keeps photos until the server has them. Callers store file names, never URIs, because the document
 * directory's path can change between launches.
 */
export function createPhotoFiles() {
  const getFile = (fileName) => new File(Paths.document, DIRECTORY_NAME, fileName);

  return {
    /** Replaces the picked image at `sourceUri` with a resized JPEG, and resolves with its `{ width, height }`. */
    async savePhoto(sourceUri, fileName) {
      const { uri, width, height } = await resizeImage(sourceUri);
      new Directory(Paths.document, DIRECTORY_NAME).create({ idempotent: true });
      await new File(uri).move(getFile(fileName));
      deleteCacheFile(sourceUri);
      return { width, height };
    },

    getUri: async (fileName) => getFile(fileName).uri,

    /** Resolves with the file as a FormData value, or with null when it is missing. */
    async getUploadPart(fileName) {
      const file = getFile(fileName);
      return file.exists ? { uri: file.uri, name: fileName, type: 'image/jpeg' } : null;
    },

    async deletePhoto(fileName) {
      const file = getFile(fileName);
      if (file.exists) {
        file.delete();
      }
    },

    /** Resolves with the server's JPEG at `url` as a data URI, which a printed document can show. */
    async downloadDataUri(url, headers) {
      const file = await downloadToCache(url, headers, `${randomUUID()}.jpg`);
      const content = await file.base64();
      file.delete();
      return `data:image/jpeg;base64,${content}`;
    },
  };
}

/** Writes a temporary JPEG whose longer side is at most MAX_SIDE_PIXELS. */
export async function resizeImage(sourceUri) {
  const context = ImageManipulator.manipulate(sourceUri);
  const nativeObjects = [context];
  try {
    const original = await context.renderAsync();
    nativeObjects.push(original);
    const longerSide = original.width >= original.height ? 'width' : 'height';
    context.resize({ [longerSide]: Math.min(original[longerSide], MAX_SIDE_PIXELS) });
    const resized = await context.renderAsync();
    nativeObjects.push(resized);
    return await resized.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  } finally {
    // A decoded photo takes about 50 MB, too much to leave to the garbage collector.
    nativeObjects.forEach((nativeObject) => nativeObject.release());
  }
}
