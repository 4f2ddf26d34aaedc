import { useTranslation } from 'react-i18next';

import { useClearBlockerMutation, useUpdateTaskMutation } from '../../store/api/turnApi';
import { showToast } from '../../utils/toast';
import ConfirmSheet from '../common/ConfirmSheet';
import NoteSheet from '../note/NoteSheet';
import AssigneeSheet from '../task/AssigneeSheet';

/** The sheet for one fix of `blocker`. `action` is addNote, clearBlocker, or reassign with its `task`. */
export default function BlockerSheet({ action, blocker, task, onClose }) {
  const { t } = useTranslation();
  const [clearBlocker] = useClearBlockerMutation();
  const [updateTask] = useUpdateTaskMutation();
  const turnId = blocker.turn_id;

  async function reassignTask(assigneeId) {
    const updated = await updateTask({ turnId, taskId: task.id, data: { assignee_id: assigneeId } }).unwrap();
    showToast(t('schedule.blocking.reassigned', { name: updated.assignee_name }));
  }

  if (action === 'addNote') {
    return <NoteSheet turnId={turnId} unitNumber={blocker.unit_number} onClose={onClose} />;
  }
  if (action === 'reassign') {
    return (
      <AssigneeSheet
        propertyId={blocker.property_id}
        needsConnection
        trade={task.trade}
        assigneeId={task.assignee_id}
        isClearable={false}
        onSelect={reassignTask}
        onClose={onClose}
      />
    );
  }
  return (
    <ConfirmSheet
      title={t('turn.blocker.clearTitle')}
      message={t('schedule.blocking.clearMessage', { number: blocker.unit_number })}
      confirmLabel={t('schedule.blocking.clear')}
      onConfirm={() => clearBlocker({ turnId }).unwrap()}
      onClose={onClose}
    />
  );
}
