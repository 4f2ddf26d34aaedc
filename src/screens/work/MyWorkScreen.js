import { useTranslation } from 'react-i18next';

import QueryContent from '../../components/common/QueryContent';
import Screen from '../../components/common/Screen';
import TaskList from '../../components/work/TaskList';
import { useFormatter } from '../../hooks/useFormatter';
import { useListTasksQuery } from '../../store/api/taskApi';

export default function MyWorkScreen() {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const tasksQuery = useListTasksQuery();
  const today = tasksQuery.data?.items[0]?.today;

  return (
    <Screen title={t('tabs.MyWork')} subtitle={today && formatDate(today, 'long')}>
      <QueryContent query={tasksQuery}>
        {({ items, requestedAt }) => (
          <TaskList serverTasks={items} requestedAt={requestedAt} onRefresh={tasksQuery.refetch} />
        )}
      </QueryContent>
    </Screen>
  );
}
