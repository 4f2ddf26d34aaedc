import { baseApi } from './baseApi';
import { CURSOR_PAGING } from './paging';

export const {
  useListNotificationsInfiniteQuery,
  useMarkNotificationReadMutation,
  useMarkAllNotificationsReadMutation,
} = baseApi.injectEndpoints({
  endpoints: (build) => ({
    listNotifications: build.infiniteQuery({
      query: ({ pageParam }) => ({ url: '/notifications', params: { cursor: pageParam } }),
      infiniteQueryOptions: CURSOR_PAGING,
      providesTags: ['Notification'],
    }),
    markNotificationRead: build.mutation({
      query: (notificationId) => ({ method: 'POST', url: `/notifications/${notificationId}/read` }),
      onQueryStarted: (notificationId, lifecycleApi) =>
        updateInboxOptimistically(lifecycleApi, (inbox) => {
          const notification = listNotifications(inbox).find(({ id, read }) => id === notificationId && !read);
          if (notification) {
            notification.read = true;
            inbox.pages[0].unread_count -= 1;
          }
        }),
      invalidatesTags: ['Notification'],
    }),
    markAllNotificationsRead: build.mutation({
      query: () => ({ method: 'POST', url: '/notifications/read' }),
      onQueryStarted: (_argument, lifecycleApi) =>
        updateInboxOptimistically(lifecycleApi, (inbox) => {
          for (const notification of listNotifications(inbox)) {
            notification.read = true;
          }
          inbox.pages[0].unread_count = 0;
        }),
      invalidatesTags: ['Notification'],
    }),
  }),
});

/** `inbox` is the data of useListNotificationsInfiniteQuery. */
export function listNotifications(inbox) {
  return inbox.pages.flatMap((page) => page.items);
}

/** Returns 0 until `inbox` has loaded. */
export function getUnreadCount(inbox) {
  return inbox?.pages[0].unread_count ?? 0;
}

function updateInboxOptimistically({ dispatch, queryFulfilled }, updateInbox) {
  const patch = dispatch(baseApi.util.updateQueryData('listNotifications', undefined, updateInbox));
  return queryFulfilled.catch(patch.undo);
}
