import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useTasksWithMutations } from '../../hooks/useTasksWithMutations';
import { useGetTurnQuery, useUpdateTaskMutation } from '../../store/api/turnApi';
import QueryContent from '../common/QueryContent';
import Sheet from '../common/Sheet';
import AssigneeSheet from '../task/AssigneeSheet';
import ReasonSheet from './ReasonSheet';
import TaskActionList from './TaskActionList';
import TaskDueDateSheet from './TaskDueDateSheet';
import TaskScopeSheet from './TaskScopeSheet';

/** Lets a manager open, reassign, reschedule, reopen or withdraw one task, or call its assignee. */
export default function TaskEditSheet({ turnId, taskId, initialEditName, onClose }) {
  const { t } = useTranslation();
  const turnQuery = useGetTurnQuery(turnId);
  const [updateTask] = useUpdateTaskMutation();
  const [editName, setEditName] = useState(initialEditName);
  const turn = turnQuery.currentData;
  const task = useTasksWithMutations(turn?.tasks ?? [], turn?.requestedAt).find(({ id }) => id === taskId);

  const title = task ? t(`trades.${task.trade}`) : t('turn.task.title');
  const saveTask = (data, idempotencyKey) => updateTask({ turnId, taskId, data, idempotencyKey }).unwrap();
  const sheetProps = { subtitle: title, onSave: saveTask, onClose };

  switch (editName) {
    case 'assignee':
      return (
        <AssigneeSheet
          propertyId={turn.property_id}
          needsConnection
          trade={task.trade}
          assigneeId={task.assignee_id}
          onSelect={(assigneeId) => saveTask({ assignee_id: assigneeId })}
          onClose={onClose}
        />
      );
    case 'dueDate':
      return <TaskDueDateSheet {...sheetProps} turn={turn} task={task} />;
    case 'scope':
      return <TaskScopeSheet {...sheetProps} task={task} />;
    case 'reopen':
      return (
        <ReasonSheet
          {...sheetProps}
          title={t('turn.task.reopenTitle')}
          message={t('turn.task.reopenMessage')}
          submitLabel={t('turn.task.reopen')}
          isReasonRequired={false}
          onSave={({ reason }, idempotencyKey) => saveTask({ status: 'assigned', reason }, idempotencyKey)}
        />
      );
    case 'withdraw':
      return (
        <ReasonSheet
          {...sheetProps}
          title={t('turn.task.withdrawTitle')}
          message={t('turn.task.withdrawMessage')}
          submitLabel={t('turn.task.withdraw')}
          isReasonRequired={false}
          isDestructive
          onSave={({ reason }, idempotencyKey) => saveTask({ status: 'withdrawn', reason }, idempotencyKey)}
        />
      );
    default:
      return (
        <Sheet
          title={title}
          subtitle={turn && t('turn.title', { number: turn.unit_number, property: turn.property_name })}
          onClose={onClose}
        >
          {/* A cached turn that predates the task counts as not loaded. */}
          <QueryContent query={{ ...turnQuery, currentData: task && turn }} skeletonShape="inline">
            {() => <TaskActionList turn={turn} task={task} onEdit={setEditName} onClose={onClose} />}
          </QueryContent>
        </Sheet>
      );
  }
}
