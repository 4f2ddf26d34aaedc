import { baseApi } from './baseApi';

export const { useListBlockersQuery, useGetScheduleWeekQuery, useSendReminderMutation } = baseApi.injectEndpoints({
  endpoints: (build) => ({
    listBlockers: build.query({
      query: (propertyId) => ({ url: '/blockers', params: { property_id: propertyId } }),
      providesTags: ['TurnList'],
    }),
    getScheduleWeek: build.query({
      query: ({ propertyId, date }) => ({ url: '/schedule', params: { property_id: propertyId, date } }),
      providesTags: ['TurnList'],
    }),
    sendReminder: build.mutation({
      query: ({ taskId, idempotencyKey }) => ({ method: 'POST', url: `/tasks/${taskId}/reminder`, idempotencyKey }),
      invalidatesTags: (_result, _error, { turnId }) => [{ type: 'Turn', id: turnId }],
    }),
  }),
});
