import { getDownloadHeaders } from './downloads';

const CONCURRENT_DOWNLOAD_COUNT = 6;

/** Downloads `path` from the API and opens the share sheet. A parameter without a value is left out. */
export const shareExport =
  ({ path, params = {}, fileName, mimeType }) =>
  async (dispatch, _getState, { services }) => {
    const query = new URLSearchParams(Object.entries(params).filter(([, value]) => value)).toString();
    const url = services.apiUrl + path + (query && `?${query}`);
    await services.sharing.shareDownload({ url, headers: await dispatch(getDownloadHeaders()), fileName, mimeType });
  };

/** Resolves with the turn's TurnReport and its `walks`. A report is a record, so it never comes from the cache. */
export const fetchTurnReport =
  (turnId) =>
  async (_dispatch, _getState, { session }) => {
    const [report, walks] = await Promise.all([
      session.sendRequest({ url: `/turns/${turnId}/report` }),
      session.sendRequest({ url: `/turns/${turnId}/walks` }),
    ]);
    return { ...report.data, walks: walks.data.items };
  };

/** Resolves with a Map from each of `photoIds` to its thumbnail's data URI. */
export const downloadThumbnails =
  (photoIds) =>
  async (dispatch, _getState, { services: { apiUrl, photoFiles } }) => {
    const urisById = new Map();
    async function downloadThumbnail(photoId) {
      const headers = await dispatch(getDownloadHeaders());
      urisById.set(photoId, await photoFiles.downloadDataUri(`${apiUrl}/photos/${photoId}/thumbnail`, headers));
    }

    for (let index = 0; index < photoIds.length; index += CONCURRENT_DOWNLOAD_COUNT) {
      await Promise.all(photoIds.slice(index, index + CONCURRENT_DOWNLOAD_COUNT).map(downloadThumbnail));
    }
    return urisById;
  };
