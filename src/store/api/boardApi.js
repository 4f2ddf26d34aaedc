import { baseApi, listScreenTags } from './baseApi';
import { CURSOR_PAGING } from './paging';

export const { useListTurnsInfiniteQuery } = baseApi.injectEndpoints({
  endpoints: (build) => ({
    listTurns: build.infiniteQuery({
      infiniteQueryOptions: CURSOR_PAGING,
      query: ({ queryArg, pageParam }) => ({ url: '/turns', params: { ...queryArg, cursor: pageParam } }),
      // Structural sharing would copy every turn of a refetch. TurnCard compares only the turns that are rendered.
      structuralSharing: false,
      providesTags: listScreenTags('Board', 'UnitHistory'),
    }),
  }),
});

/** Returns the card of the turn `turnId` from any loaded board, or undefined. */
export function selectBoardTurn(state, turnId) {
  return baseApi.util
    .selectCachedArgsForQuery(state, 'listTurns')
    .flatMap((params) => baseApi.endpoints.listTurns.select(params)(state).data?.pages ?? [])
    .flatMap((page) => page.items)
    .find(({ id }) => id === turnId);
}
