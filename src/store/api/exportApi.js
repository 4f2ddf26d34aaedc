import { baseApi } from './baseApi';

export const { useGetExportOptionsQuery } = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getExportOptions: build.query({
      query: () => ({ url: '/exports' }),
      providesTags: ['Property'],
    }),
  }),
});
