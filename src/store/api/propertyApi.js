import { baseApi, listScreenTags } from './baseApi';

// Turns and tasks carry their property's name and their unit's number.
const EDIT_TAGS = ['Property', 'Turn', 'TurnList', 'Task'];

/** Adding or deleting a property also changes which properties its managers have. */
export const PROPERTY_ACCESS_TAGS = [...EDIT_TAGS, 'Account', 'Member'];

export const {
  useListPropertiesQuery,
  useCreatePropertyMutation,
  useUpdatePropertyMutation,
  useDeletePropertyMutation,
  useListUnitsQuery,
  useCreateUnitMutation,
  useCreateUnitRangeMutation,
  useUpdateUnitMutation,
  useDeleteUnitMutation,
  useGetSetupProgressQuery,
} = baseApi.injectEndpoints({
  endpoints: (build) => ({
    listProperties: build.query({
      query: () => ({ url: '/properties' }),
      providesTags: ['Property'],
    }),
    createProperty: build.mutation({
      query: ({ data, idempotencyKey }) => ({ method: 'POST', url: '/properties', data, idempotencyKey }),
      invalidatesTags: PROPERTY_ACCESS_TAGS,
    }),
    updateProperty: build.mutation({
      query: ({ propertyId, data }) => ({ method: 'PATCH', url: `/properties/${propertyId}`, data }),
      invalidatesTags: EDIT_TAGS,
    }),
    deleteProperty: build.mutation({
      query: ({ propertyId, idempotencyKey }) => ({
        method: 'DELETE',
        url: `/properties/${propertyId}`,
        idempotencyKey,
      }),
      invalidatesTags: PROPERTY_ACCESS_TAGS,
    }),
    listUnits: build.query({
      query: (propertyId) => ({ url: `/properties/${propertyId}/units` }),
      providesTags: ['Property', ...listScreenTags('PropertyDetail', 'ScheduleTurn')],
    }),
    createUnit: build.mutation({
      query: ({ propertyId, ...request }) => ({ method: 'POST', url: `/properties/${propertyId}/units`, ...request }),
      invalidatesTags: ['Property'],
    }),
    createUnitRange: build.mutation({
      query: ({ propertyId, ...request }) => ({
        method: 'POST',
        url: `/properties/${propertyId}/unit-ranges`,
        ...request,
      }),
      invalidatesTags: ['Property'],
    }),
    updateUnit: build.mutation({
      query: ({ unitId, data }) => ({ method: 'PATCH', url: `/units/${unitId}`, data }),
      invalidatesTags: EDIT_TAGS,
    }),
    deleteUnit: build.mutation({
      query: ({ unitId, idempotencyKey }) => ({ method: 'DELETE', url: `/units/${unitId}`, idempotencyKey }),
      invalidatesTags: EDIT_TAGS,
    }),
    getSetupProgress: build.query({
      query: () => ({ url: '/setup-progress' }),
      providesTags: ['Member', ...listScreenTags('Board', 'Portfolio')],
    }),
  }),
});
