import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatter } from '../../hooks/useFormatter';
import { useIsQueueDelayed } from '../../hooks/useIsQueueDelayed';
import { useStoredWalkDrafts } from '../../hooks/useStoredWalkDrafts';
import { useTaskActions } from '../../hooks/useTaskActions';
import { useTasksWithMutations } from '../../hooks/useTasksWithMutations';
import AppText from '../common/AppText';
import CardList from '../common/CardList';
import EmptyState from '../common/EmptyState';
import WalkDraftList from '../walk/WalkDraftList';
import { RequestedAtContext } from './RequestedAtContext';
import TaskActionSheet from './TaskActionSheet';
import TaskCard from './TaskCard';
import { buildTaskRows } from './taskGroups';

export default function TaskList({ serverTasks, requestedAt, onRefresh }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const tasks = useTasksWithMutations(serverTasks, requestedAt);
  const rows = useMemo(() => buildTaskRows(tasks), [tasks]);
  const actions = useTaskActions();
  const isQueueDelayed = useIsQueueDelayed();
  const walkDrafts = useStoredWalkDrafts();
  const sheetTask = tasks.find(({ id }) => id === actions.sheet?.task.id) ?? actions.sheet?.task;

  function renderRow({ item: { task, name, date, count } }) {
    if (task) {
      return <TaskCard task={task} actions={actions.buttonActions} isQueueDelayed={isQueueDelayed} />;
    }
    return (
      <AppText role="heading" variant="label" color={name === 'overdue' ? 'red' : undefined}>
        {`${name === 'later' ? formatDate(date, 'long') : t(`work.groups.${name}`)} · ${count}`}
      </AppText>
    );
  }

  return (
    <RequestedAtContext value={requestedAt}>
      <CardList
        data={rows}
        renderItem={renderRow}
        getItemType={({ task }) => (task ? 'task' : 'header')}
        ListHeaderComponent={walkDrafts.length > 0 ? <WalkDraftList drafts={walkDrafts} /> : null}
        ListEmptyComponent={
          <EmptyState
            icon="checkmark-done"
            tone="green"
            title={t('work.empty.title')}
            message={t('work.empty.message')}
          />
        }
        onRefresh={onRefresh}
      />
      <TaskActionSheet task={sheetTask} requestedAt={requestedAt} actions={actions} />
    </RequestedAtContext>
  );
}
