import { baseApi } from './baseApi';
import { CURSOR_PAGING } from './paging';

export const { useListTurnsInfiniteQuery } = baseApi.injectEndpoints({
  endpoints: (build) => ({
    listTurns: build.infiniteQuery({
      infiniteQueryOptions: CURSOR_PAGING,
      query: ({ queryArg, pageParam }) => ({ url: '/turns', params: { ...queryArg, cursor: pageParam } }),
      providesTags: ['TurnList'],
    }),
  }),
});
