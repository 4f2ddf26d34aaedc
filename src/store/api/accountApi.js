import { baseApi } from './baseApi';

export const {
  useGetAccountQuery,
  useUpdateAccountMutation,
  useUpdatePreferencesMutation,
  useListOwnMembershipsQuery,
  useListSuccessionsQuery,
  useDeleteAccountMutation,
} = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getAccount: build.query({
      query: () => ({ url: '/me' }),
      providesTags: ['Account'],
    }),
    updateAccount: build.mutation({
      query: (data) => ({ method: 'PATCH', url: '/me', data }),
      invalidatesTags: ['Account', 'Member', 'Turn', 'TurnList', 'Task'],
    }),
    updatePreferences: build.mutation({
      query: (data) => ({ method: 'PATCH', url: '/me', data }),
      onQueryStarted(data, { dispatch, queryFulfilled }) {
        const applyPreferences = (account) => ({ ...account, user: { ...account.user, ...data } });
        queryFulfilled.catch(dispatch(baseApi.util.updateQueryData('getAccount', undefined, applyPreferences)).undo);
      },
      invalidatesTags: ['Account'],
    }),
    listOwnMemberships: build.query({
      query: () => ({ url: '/me/memberships' }),
      providesTags: ['Account', 'Task'],
    }),
    listSuccessions: build.query({
      query: () => ({ url: '/me/successions' }),
      providesTags: ['Member'],
    }),
    deleteAccount: build.mutation({
      query: (params) => ({ method: 'DELETE', url: '/me', params }),
      // A refusal means that the team changed after the successions were read.
      invalidatesTags: (_result, error) => (error ? ['Member'] : []),
    }),
  }),
});
