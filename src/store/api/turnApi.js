import { baseApi, listTurnTags } from './baseApi';
import { CURSOR_PAGING } from './paging';

const providesTags = (_result, _error, turnId) => [{ type: 'Turn', id: turnId }];
const invalidatesTags = (_result, _error, { turnId }) => listTurnTags(turnId);

/** Returns a mutation that takes `{ turnId, data, idempotencyKey }` and sends `data` to `path` under the turn. */
function defineTurnMutation(method, path) {
  return {
    query: ({ turnId, data, idempotencyKey }) => ({ method, url: `/turns/${turnId}${path}`, data, idempotencyKey }),
    invalidatesTags,
  };
}

/** A manager's edits of a turn. They need a connection; a task's status goes through the queue instead. */
export const turnApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getTurn: build.query({
      query: (turnId) => ({ url: `/turns/${turnId}` }),
      providesTags,
    }),
    listAuditEntries: build.infiniteQuery({
      infiniteQueryOptions: CURSOR_PAGING,
      query: ({ queryArg: turnId, pageParam }) => ({ url: `/turns/${turnId}/audit`, params: { cursor: pageParam } }),
      providesTags,
    }),
    previewReschedule: build.query({
      query: ({ turnId, data }) => ({ method: 'POST', url: `/turns/${turnId}/reschedule/preview`, data }),
      providesTags: (_result, _error, { turnId }) => [{ type: 'Turn', id: turnId }],
    }),
    updateTurn: build.mutation(defineTurnMutation('PATCH', '')),
    advanceTurn: build.mutation(defineTurnMutation('POST', '/advance')),
    rollBackTurn: build.mutation(defineTurnMutation('POST', '/rollback')),
    rescheduleTurn: build.mutation(defineTurnMutation('POST', '/reschedule')),
    cancelTurn: build.mutation(defineTurnMutation('POST', '/cancel')),
    setBlocker: build.mutation(defineTurnMutation('PUT', '/blocker')),
    clearBlocker: build.mutation({
      query: ({ turnId, reason }) => ({ method: 'DELETE', url: `/turns/${turnId}/blocker`, params: { reason } }),
      invalidatesTags,
    }),
    addTask: build.mutation(defineTurnMutation('POST', '/tasks')),
    updateTask: build.mutation({
      query: ({ taskId, data, idempotencyKey }) => ({ method: 'PATCH', url: `/tasks/${taskId}`, data, idempotencyKey }),
      invalidatesTags,
    }),
  }),
});

export const {
  useGetTurnQuery,
  useListAuditEntriesInfiniteQuery,
  usePreviewRescheduleQuery,
  useClearBlockerMutation,
  useUpdateTaskMutation,
} = turnApi;
