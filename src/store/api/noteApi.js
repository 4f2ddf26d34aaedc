import { baseApi, listTurnTags } from './baseApi';

export const { useRetractNoteMutation } = baseApi.injectEndpoints({
  endpoints: (build) => ({
    retractNote: build.mutation({
      query: ({ noteId }) => ({ method: 'POST', url: `/audit/${noteId}/retraction` }),
      invalidatesTags: (_result, _error, { turnId }) => listTurnTags(turnId),
    }),
  }),
});
