import { resizeImage } from '../../src/services/photoFiles';
import { downloadBlob } from './download';

/** Keeps the photos in the browser's cache storage, which survives a reload. */
export function createBrowserPhotoFiles() {
  const openCache = () => caches.open('photos');

  async function readBlob(fileName) {
    const response = await (await openCache()).match(`/${fileName}`);
    return response?.blob() ?? null;
  }

  return {
    async savePhoto(sourceUri, fileName) {
      const { uri, width, height } = await resizeImage(sourceUri);
      const blob = await (await fetch(uri)).blob();
      await (await openCache()).put(`/${fileName}`, new Response(blob));
      return { width, height };
    },

    getUri: async (fileName) => URL.createObjectURL((await readBlob(fileName)) ?? new Blob()),

    getUploadPart: readBlob,

    deletePhoto: async (fileName) => (await openCache()).delete(`/${fileName}`),

    async downloadDataUri(url, headers) {
      const reader = new FileReader();
      reader.readAsDataURL(await downloadBlob(url, headers));
      await new Promise((resolve) => reader.addEventListener('loadend', resolve));
      return reader.result;
    },
  };
}
