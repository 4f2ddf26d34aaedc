import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { useMembers } from '../../hooks/useMembers';
import { useSession } from '../../hooks/useSession';
import { useSubmission } from '../../hooks/useSubmission';
import { useSendReminderMutation } from '../../store/api/scheduleApi';
import { selectIsOnline } from '../../store/slices/connectionSlice';
import { callPhone } from '../../utils/phone';
import { showErrorToast } from '../../utils/toast';
import Button from '../common/Button';
import ButtonRow from '../common/ButtonRow';

/** The fixes for a blocking `task`, or for the turn's blocker without one. `onAction` opens a BlockerSheet. */
export default function CauseActions({ turnId, task, onAction }) {
  const { t } = useTranslation();
  const { userId } = useSession();
  const { findMember } = useMembers();
  const isOnline = useSelector(selectIsOnline);
  const [sendReminder, { isSuccess: isReminded }] = useSendReminderMutation();
  const reminder = useSubmission(
    (_input, idempotencyKey) => sendReminder({ turnId, taskId: task.id, idempotencyKey }).unwrap(),
    (error) => showErrorToast(t, error),
  );
  const reassignProps = { label: t('schedule.blocking.reassign'), onPress: () => onAction('reassign') };

  if (!task?.assignee_id || task.assignee_id === userId) {
    return (
      <ButtonRow>
        <Button variant="secondary" label={t('note.add')} onPress={() => onAction('addNote')} />
        {task ? (
          <Button {...reassignProps} />
        ) : (
          <Button label={t('schedule.blocking.clear')} onPress={() => onAction('clearBlocker')} />
        )}
      </ButtonRow>
    );
  }

  const phone = findMember(task.assignee_id)?.phone;
  return (
    <ButtonRow>
      {phone ? (
        <Button variant="secondary" icon="call-outline" label={t('common.call')} onPress={() => callPhone(phone)} />
      ) : (
        <Button variant="secondary" {...reassignProps} />
      )}
      <Button
        label={isReminded ? t('schedule.blocking.reminded') : t('schedule.blocking.remind')}
        isLoading={reminder.isSubmitting}
        disabled={isReminded || !isOnline}
        onPress={reminder.submit}
      />
    </ButtonRow>
  );
}
