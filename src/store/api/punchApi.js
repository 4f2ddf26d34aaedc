import { baseApi, listTurnTags } from './baseApi';

/** Assigning changes the turn's tasks, so it needs a connection. Other punch writes go through the queue. */
export const { useAssignPunchItemMutation } = baseApi.injectEndpoints({
  endpoints: (build) => ({
    assignPunchItem: build.mutation({
      query: ({ itemId, assigneeId }) => ({
        method: 'POST',
        url: `/punch-items/${itemId}/assignment`,
        data: { assignee_id: assigneeId },
      }),
      invalidatesTags: (_result, _error, { turnId }) => listTurnTags(turnId),
    }),
  }),
});
