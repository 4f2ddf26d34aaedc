import { baseApi, listTurnTags } from './baseApi';

const invalidatesTags = (_result, _error, { turnId }) => listTurnTags(turnId);

/** A manager's edits of a turn. They need a connection; a task's status goes through the queue instead. */
export const { useGetTurnQuery, useClearBlockerMutation, useAddTaskMutation, useUpdateTaskMutation } =
  baseApi.injectEndpoints({
    endpoints: (build) => ({
      getTurn: build.query({
        query: (turnId) => ({ url: `/turns/${turnId}` }),
        providesTags: (_result, _error, turnId) => [{ type: 'Turn', id: turnId }],
      }),
      clearBlocker: build.mutation({
        query: ({ turnId, reason }) => ({ method: 'DELETE', url: `/turns/${turnId}/blocker`, params: { reason } }),
        invalidatesTags,
      }),
      addTask: build.mutation({
        query: ({ turnId, data, idempotencyKey }) => ({
          method: 'POST',
          url: `/turns/${turnId}/tasks`,
          data,
          idempotencyKey,
        }),
        invalidatesTags,
      }),
      updateTask: build.mutation({
        query: ({ taskId, data, idempotencyKey }) => ({
          method: 'PATCH',
          url: `/tasks/${taskId}`,
          data,
          idempotencyKey,
        }),
        invalidatesTags,
      }),
    }),
  });
