import { File } from 'expo-file-system';

import { prepareExportFile } from './cacheFiles';
import { ApiError } from './httpClient';

export function createDownloadError() {
  return new ApiError(0, { code: 'download_failed' });
}

/** Streams `url` into the cache directory and resolves with the File. A failure leaves no partial file. */
export async function downloadToCache(url, headers, fileName) {
  const file = prepareExportFile(fileName);
  try {
    return await File.downloadFileAsync(url, file, { headers, idempotent: true });
  } catch {
    if (file.exists) {
      file.delete();
    }
    throw createDownloadError();
  }
}
