import { baseApi } from './baseApi';
import { PROPERTY_ACCESS_TAGS } from './propertyApi';

const IMPORT_TIMEOUT_MS = 300_000;

/** The preview is a mutation too, so that the offline cache never stores it. */
export const { usePreviewImportMutation, useApplyImportMutation } = baseApi.injectEndpoints({
  endpoints: (build) => ({
    previewImport: build.mutation({
      query: (upload) => buildUploadRequest('/imports/preview', upload),
    }),
    applyImport: build.mutation({
      query: (upload) => buildUploadRequest('/imports', upload),
      invalidatesTags: PROPERTY_ACCESS_TAGS,
    }),
  }),
});

function buildUploadRequest(url, { file, options, ...request }) {
  const data = new FormData();
  data.append('options', JSON.stringify(options));
  data.append('file', file);
  return { method: 'POST', url, data, timeout: IMPORT_TIMEOUT_MS, ...request };
}
