import { baseApi } from './baseApi';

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
      query: (data) => ({ method: 'POST', url: '/turn-plans', data }),
      providesTags: ['Property', 'Member', 'TurnList'],
    }),
    scheduleTurns: build.mutation({
      query: ({ data, idempotencyKey }) => ({ method: 'POST', url: '/turn-batches', data, idempotencyKey }),
      invalidatesTags: ['Property', 'TurnList', 'Task'],
    }),
  }),
});
