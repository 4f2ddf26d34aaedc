import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { isUnfinished } from '../../config/tasks';
import { useSubmission } from '../../hooks/useSubmission';
import { useAssignPunchItemMutation } from '../../store/api/punchApi';
import { showToast } from '../../utils/toast';
import SubmitButton from '../common/SubmitButton';
import AssigneeSheet from '../task/AssigneeSheet';

/** Sends `item` back to the person who finished its trade's task, or else asks who gets it. */
export default function AssignPunchItemButton({ turn, item }) {
  const { t } = useTranslation();
  const [assignPunchItem] = useAssignPunchItemMutation();
  const [isChoosing, setIsChoosing] = useState(false);
  const finishedTask = findTaskToReopen(turn.tasks, item);

  async function assignItem(assigneeId) {
    await assignPunchItem({ turnId: turn.id, itemId: item.id, assigneeId }).unwrap();
    showToast(t('punch.assigned'));
  }

  const submission = useSubmission(
    () => assignItem(finishedTask.assignee_id),
    (error) => setIsChoosing(error.fieldErrors?.some(({ field }) => field === 'assignee_id')),
  );

  return (
    <>
      <SubmitButton
        variant="secondary"
        icon={finishedTask ? 'arrow-undo' : 'person-add'}
        label={finishedTask ? t('punch.sendBack', { name: finishedTask.assignee_name }) : t('punch.assign')}
        submission={finishedTask ? submission : { submit: () => setIsChoosing(true) }}
      />
      {isChoosing && (
        <AssigneeSheet
          propertyId={turn.property_id}
          needsConnection
          trade={item.trade}
          isClearable={false}
          onSelect={assignItem}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </>
  );
}

function findTaskToReopen(tasks, item) {
  const tradeTasks = tasks.filter(({ trade }) => trade === item.trade);
  if (tradeTasks.some(isUnfinished)) {
    return undefined;
  }
  const finishedTasks = tradeTasks.filter(({ status }) => status === 'finished');
  return finishedTasks.find(({ id }) => id === item.task_id) ?? finishedTasks[0];
}
