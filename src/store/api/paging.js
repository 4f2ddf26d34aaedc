/** The infiniteQueryOptions of a list that pages by `cursor` and `next_cursor`. */
export const CURSOR_PAGING = { initialPageParam: null, getNextPageParam: (lastPage) => lastPage.next_cursor };
