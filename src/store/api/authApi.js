import { baseApi } from './baseApi';

export const {
  useSendSignInCodeMutation,
  useVerifySignInCodeMutation,
  useCreateOrganizationMutation,
  useRedeemInviteMutation,
} = baseApi.injectEndpoints({
  endpoints: (build) => ({
    sendSignInCode: build.mutation({
      query: (data) => ({ method: 'POST', url: '/auth/code', data, isPublic: true }),
    }),
    verifySignInCode: build.mutation({
      query: (data) => ({ method: 'POST', url: '/auth/verify', data, isPublic: true }),
    }),
    createOrganization: build.mutation({
      query: (data) => ({ method: 'POST', url: '/organizations', data }),
    }),
    redeemInvite: build.mutation({
      query: (data) => ({ method: 'POST', url: '/invites/redeem', data }),
    }),
  }),
});
