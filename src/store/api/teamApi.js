import { baseApi } from './baseApi';

export const { useListMembersQuery } = baseApi.injectEndpoints({
  endpoints: (build) => ({
    listMembers: build.query({
      query: () => ({ url: '/members' }),
      providesTags: ['Member'],
    }),
  }),
});
