import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import Button from '../../components/common/Button';
import NoAccessState from '../../components/common/NoAccessState';
import QueryContent from '../../components/common/QueryContent';
import Screen from '../../components/common/Screen';
import TaskActionSheet from '../../components/work/TaskActionSheet';
import TaskButtons from '../../components/work/TaskButtons';
import TaskContent from '../../components/work/TaskContent';
import { isUnfinished } from '../../config/tasks';
import { useSession } from '../../hooks/useSession';
import { useTaskActions } from '../../hooks/useTaskActions';
import { useTaskQuery } from '../../hooks/useTaskQuery';
import { useTasksWithMutations } from '../../hooks/useTasksWithMutations';
import { isAccessError } from '../../utils/errors';

export default function TaskScreen({ route }) {
  const { t } = useTranslation();
  const { userId, isManager } = useSession();
  const taskQuery = useTaskQuery(route.params.taskId);
  const serverTask = isAccessError(taskQuery.error) ? undefined : taskQuery.currentData;
  const serverTasks = useMemo(() => (serverTask ? [serverTask] : []), [serverTask]);
  const [task] = useTasksWithMutations(serverTasks, serverTask?.requestedAt);
  const actions = useTaskActions();
  const isOwn = task?.assignee_id === userId;
  const noAccessTitle = isManager ? undefined : t('work.task.noAccess');

  function renderFooter() {
    if (!task?.assignee_id || !isUnfinished(task)) {
      return null;
    }
    if (isOwn) {
      return <TaskButtons task={task} actions={actions} />;
    }
    return <Button label={t('work.task.recordStatus')} onPress={() => actions.openSheet('recordStatus', task)} />;
  }

  return (
    <Screen
      title={task ? t('common.unit', { number: task.unit_number }) : t('work.task.title')}
      footer={renderFooter()}
    >
      <QueryContent query={taskQuery} skeletonShape="summary" noAccessTitle={noAccessTitle}>
        {() =>
          isOwn || isManager ? (
            <TaskContent key={task.id} task={task} actions={actions} onRefresh={taskQuery.refetch} />
          ) : (
            <NoAccessState title={noAccessTitle} />
          )
        }
      </QueryContent>
      {task && task.id === actions.sheet?.task.id && (
        <TaskActionSheet task={task} requestedAt={task.requestedAt} actions={actions} />
      )}
    </Screen>
  );
}
