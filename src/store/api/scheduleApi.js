import { baseApi, listScreenTags } from './baseApi';

export const { useListBlockersQuery, useGetScheduleWeekQuery, useSendReminderMutation } = baseApi.injectEndpoints({
  endpoints: (build) => ({
    listBlockers: build.query({
      query: (propertyId) => ({ url: '/blockers', params: { property_id: propertyId } }),
      providesTags: listScreenTags('Schedule'),
    }),
    getScheduleWeek: build.query({
      query: ({ propertyId, date }) => ({ url: '/schedule', params: { property_id: propertyId, date } }),
      providesTags: listScreenTags('Schedule'),
    }),
    sendReminder: build.mutation({
      query: ({ taskId, idempotencyKey }) => ({ method: 'POST', url: `/tasks/${taskId}/reminder`, idempotencyKey }),
      invalidatesTags: (_result, _error, { turnId }) => [{ type: 'Turn', id: turnId }],
    }),
  }),
});
