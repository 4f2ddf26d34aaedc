import { baseApi } from './baseApi';

export const walkApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    listWalks: build.query({
      query: (turnId) => ({ url: `/turns/${turnId}/walks` }),
      providesTags: (_result, _error, turnId) => [{ type: 'Turn', id: turnId }],
    }),
  }),
});

export const { useListWalksQuery } = walkApi;
