import { baseApi } from './baseApi';

export const { useGetAccountQuery } = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getAccount: build.query({
      query: () => ({ url: '/me' }),
      providesTags: ['Account'],
    }),
  }),
});
