/** Resolves with the headers for a download that bypasses the HTTP client, such as an image's. */
export const getDownloadHeaders =
  () =>
  async (_dispatch, _getState, { session }) => ({ Authorization: `Bearer ${await session.getAccessToken()}` });
