import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatter } from '../../hooks/useFormatter';
import { useSession } from '../../hooks/useSession';
import { listNotifications } from '../../store/api/notificationApi';
import { countDays } from '../../utils/dates';
import CardList from '../common/CardList';
import EmptyState from '../common/EmptyState';
import NextPageButton from '../common/NextPageButton';
import SectionHeader from '../common/SectionHeader';
import NotificationCard from './NotificationCard';

/** Lists `inbox` by day, and loads the next page of `query` at its end. */
export default function NotificationList({ inbox, query, onOpen }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const { isManager } = useSession();
  const rows = useMemo(() => groupByDay(listNotifications(inbox)), [inbox]);
  const { hasNextPage, isError, isFetching, fetchNextPage, refetch } = query;

  function formatDay({ date, today }) {
    const relativeName = [t('common.today'), t('inbox.yesterday')][countDays(date, today)];
    return relativeName ?? formatDate(date, 'long');
  }

  return (
    <CardList
      data={rows}
      getItemType={(row) => row.type}
      renderItem={({ item: row }) =>
        row.type === 'day' ? (
          <SectionHeader title={formatDay(row)} />
        ) : (
          <NotificationCard notification={row.notification} onPress={() => onOpen(row.notification)} />
        )
      }
      ListEmptyComponent={
        <EmptyState
          icon="notifications-outline"
          title={t('inbox.empty.title')}
          message={isManager ? t('inbox.empty.manager') : t('inbox.empty.worker')}
        />
      }
      ListFooterComponent={<NextPageButton query={query} />}
      onEndReached={() => hasNextPage && !isFetching && !isError && fetchNextPage()}
      onRefresh={refetch}
    />
  );
}

/** Returns a row for each date, followed by its notifications. Across time zones, a date's items need not be adjacent. */
function groupByDay(notifications) {
  const rowsByDate = new Map();
  for (const notification of notifications) {
    const { id, created_date: date, today } = notification;
    if (!rowsByDate.has(date)) {
      rowsByDate.set(date, [{ type: 'day', id: date, date, today }]);
    }
    rowsByDate.get(date).push({ type: 'notification', id, notification });
  }
  return [...rowsByDate.values()].flat();
}
