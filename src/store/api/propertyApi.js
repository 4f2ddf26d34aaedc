import { baseApi } from './baseApi';

export const { useListPropertiesQuery, useCreatePropertyMutation, useUpdatePropertyMutation, useListUnitsQuery } =
  baseApi.injectEndpoints({
    endpoints: (build) => ({
      listProperties: build.query({
        query: () => ({ url: '/properties' }),
        providesTags: ['Property'],
      }),
      createProperty: build.mutation({
        query: ({ data, idempotencyKey }) => ({ method: 'POST', url: '/properties', data, idempotencyKey }),
        invalidatesTags: ['Property', 'TurnList', 'Account', 'Member'],
      }),
      updateProperty: build.mutation({
        query: ({ propertyId, data }) => ({ method: 'PATCH', url: `/properties/${propertyId}`, data }),
        invalidatesTags: ['Property', 'Turn', 'TurnList', 'Task'],
      }),
      listUnits: build.query({
        query: (propertyId) => ({ url: `/properties/${propertyId}/units` }),
        providesTags: ['Property', 'TurnList'],
      }),
    }),
  });
