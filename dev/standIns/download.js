import { createDownloadError } from '../../src/services/download';

export async function downloadBlob(url, headers) {
  const blob = await fetch(url, { headers })
    .then((response) => response.ok && response.blob())
    .catch(() => null);
  if (!blob) {
    throw createDownloadError();
  }
  return blob;
}
