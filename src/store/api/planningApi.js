import { baseApi, listScreenTags } from './baseApi';

export const {
  useListTemplatesQuery,
  useCreateTemplateMutation,
  useUpdateTemplateMutation,
  useDeleteTemplateMutation,
  useGetDefaultAssigneesQuery,
  useSetDefaultAssigneesMutation,
  usePlanTurnsQuery,
  useLazyPlanTurnsQuery,
  useScheduleTurnsMutation,
} = baseApi.injectEndpoints({
  endpoints: (build) => ({
    listTemplates: build.query({
      query: () => ({ url: '/templates' }),
      providesTags: ['Template'],
    }),
    createTemplate: build.mutation({
      query: ({ data, idempotencyKey }) => ({ method: 'POST', url: '/templates', data, idempotencyKey }),
      invalidatesTags: ['Template'],
    }),
    updateTemplate: build.mutation({
      query: ({ templateId, data }) => ({ method: 'PUT', url: `/templates/${templateId}`, data }),
      invalidatesTags: ['Template'],
    }),
    deleteTemplate: build.mutation({
      query: ({ templateId, idempotencyKey }) => ({
        method: 'DELETE',
        url: `/templates/${templateId}`,
        idempotencyKey,
      }),
      invalidatesTags: ['Template'],
    }),
    getDefaultAssignees: build.query({
      query: (propertyId) => ({ url: `/properties/${propertyId}/default-assignees` }),
      providesTags: ['Property', 'Member'],
    }),
    setDefaultAssignees: build.mutation({
      query: ({ propertyId, data }) => ({ method: 'PUT', url: `/properties/${propertyId}/default-assignees`, data }),
      invalidatesTags: ['Property'],
    }),
    planTurns: build.query({
      query: (request) => ({
        method: 'POST',
        url: '/turn-plans',
        data: { ...request, tasks: request.tasks.map(convertDraftTask) },
      }),
      // With its key, a planned task still finds its row after the form has added or removed another.
      transformResponse: (plan, _meta, request) => ({
        ...plan,
        tasks: request.tasks.map(({ key }, index) => ({ ...plan.tasks[index], key })),
      }),
      providesTags: ['Property', 'Member', ...listScreenTags('ScheduleTurn')],
    }),
    scheduleTurns: build.mutation({
      query: ({ data, idempotencyKey }) => ({ method: 'POST', url: '/turn-batches', data, idempotencyKey }),
      invalidatesTags: ['Property', 'TurnList', 'Task'],
    }),
  }),
});

function convertDraftTask({ trade, scope, working_day_offset, assignee_id, due_date }) {
  return { trade, scope, working_day_offset, assignee_id, due_date };
}
