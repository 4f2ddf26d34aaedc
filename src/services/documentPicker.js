import { getDocumentAsync } from 'expo-document-picker';

import { deleteCacheFile } from './cacheFiles';

/** @typedef {{ name: string, size?: number, uploadPart: object }} PickedDocument `uploadPart` is a FormData value. */

export function createDocumentPicker() {
  return {
    /**
     * Offers every type, because storage providers disagree on that of a CSV file.
     *
     * @returns {Promise<PickedDocument | null>} Null when the user cancels.
     */
    async pickDocument() {
      const { canceled, assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
      if (canceled) {
        return null;
      }
      const [{ name, size, uri }] = assets;
      return { name, size, uploadPart: { uri, name: 'report', type: 'application/octet-stream' } };
    },

    /** Deletes the picker's copy, which may hold residents' names. */
    releaseDocument: async ({ uploadPart }) => deleteCacheFile(uploadPart.uri),
  };
}
