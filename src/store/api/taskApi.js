import { baseApi } from './baseApi';

export const { useListTasksQuery, useGetTaskQuery } = baseApi.injectEndpoints({
  endpoints: (build) => ({
    listTasks: build.query({
      query: () => ({ url: '/tasks' }),
      providesTags: ['Task'],
    }),
    getTask: build.query({
      query: (taskId) => ({ url: `/tasks/${encodeURIComponent(taskId)}` }),
      providesTags: ['Task'],
    }),
  }),
});
