import { getDocumentAsync } from 'expo-document-picker';

/** A browser uploads the File itself and makes no copy of it. */
export function createBrowserDocumentPicker() {
  return {
    async pickDocument() {
      const { canceled, assets } = await getDocumentAsync({ base64: false });
      return canceled ? null : { name: assets[0].name, size: assets[0].size, uploadPart: assets[0].file };
    },
    releaseDocument: async () => {},
  };
}
