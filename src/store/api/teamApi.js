import { baseApi, listScreenTags } from './baseApi';

export const {
  useListMembersQuery,
  useListMemberTasksQuery,
  useUpdateMemberMutation,
  useListInvitesQuery,
  useCreateInviteMutation,
  useSendInviteEmailMutation,
  useRevokeInviteMutation,
} = baseApi.injectEndpoints({
  endpoints: (build) => ({
    listMembers: build.query({
      query: () => ({ url: '/members' }),
      providesTags: ['Member'],
    }),
    listMemberTasks: build.query({
      query: (userId) => ({ url: `/members/${userId}/tasks` }),
      providesTags: listScreenTags('Member'),
    }),
    updateMember: build.mutation({
      query: ({ userId, data }) => ({ method: 'PATCH', url: `/members/${userId}`, data }),
      invalidatesTags: ['Member', 'Account', 'Property', 'Turn', 'TurnList', 'Task'],
    }),
    listInvites: build.query({
      query: () => ({ url: '/invites' }),
      providesTags: ['Member'],
    }),
    createInvite: build.mutation({
      query: ({ data, idempotencyKey }) => ({ method: 'POST', url: '/invites', data, idempotencyKey }),
      invalidatesTags: ['Member'],
    }),
    sendInviteEmail: build.mutation({
      query: ({ inviteId, data }) => ({ method: 'POST', url: `/invites/${inviteId}/email`, data }),
      invalidatesTags: ['Member'],
    }),
    revokeInvite: build.mutation({
      query: (inviteId) => ({ method: 'DELETE', url: `/invites/${inviteId}` }),
      invalidatesTags: ['Member'],
    }),
  }),
});
