import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import QueryContent from '../../components/common/QueryContent';
import Screen from '../../components/common/Screen';
import NotificationList from '../../components/inbox/NotificationList';
import { useSession } from '../../hooks/useSession';
import { getNotificationDestination } from '../../navigation/destination';
import {
  getUnreadCount,
  useListNotificationsInfiniteQuery,
  useMarkAllNotificationsReadMutation,
  useMarkNotificationReadMutation,
} from '../../store/api/notificationApi';
import { selectIsOnline } from '../../store/slices/connectionSlice';
import { showErrorToast } from '../../utils/toast';

export default function InboxScreen({ navigation }) {
  const { t } = useTranslation();
  const { isManager } = useSession();
  const isOnline = useSelector(selectIsOnline);
  const inboxQuery = useListNotificationsInfiniteQuery();
  const [markRead] = useMarkNotificationReadMutation();
  const [markAllRead] = useMarkAllNotificationsReadMutation();
  const unreadCount = getUnreadCount(inboxQuery.currentData);

  function openNotification(notification) {
    if (!notification.read) {
      markRead(notification.id);
    }
    const { name, params } = getNotificationDestination(notification, isManager);
    navigation.navigate(name, params);
  }

  async function handleMarkAllRead() {
    const { error } = await markAllRead();
    if (error) {
      showErrorToast(t, error);
    }
  }

  const subtitle = unreadCount > 0 ? t('inbox.unreadCount', { unreadCount }) : t('inbox.noUnread');
  const markAllReadAction = {
    icon: 'checkmark-done',
    label: t('inbox.markAllRead'),
    disabled: !isOnline,
    onPress: handleMarkAllRead,
  };

  return (
    <Screen
      title={t('tabs.Inbox')}
      subtitle={inboxQuery.currentData && subtitle}
      actions={unreadCount > 0 ? [markAllReadAction] : []}
    >
      <QueryContent query={inboxQuery} skeletonShape="rows">
        {(inbox) => <NotificationList inbox={inbox} query={inboxQuery} onOpen={openNotification} />}
      </QueryContent>
    </Screen>
  );
}
