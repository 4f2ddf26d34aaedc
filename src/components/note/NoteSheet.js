import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { useFormSubmission } from '../../hooks/useFormSubmission';
import { useSession } from '../../hooks/useSession';
import { enqueueMutations } from '../../store/slices/queueSlice';
import { showToast } from '../../utils/toast';
import Banner from '../common/Banner';
import ChipField from '../common/ChipField';
import FormField from '../common/FormField';
import Sheet from '../common/Sheet';
import SubmitButton from '../common/SubmitButton';

const MAX_NOTE_LENGTH = 2000;

/**
 * Composes a note on `task`, or on the turn without one. With `selectableTasks`, a manager chooses
 * between the turn and those tasks.
 */
export default function NoteSheet({ turnId, unitNumber, task, selectableTasks = [], onClose }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { userId } = useSession();
  const form = useForm({ defaultValues: { body: '', taskId: task?.id ?? null } });
  const taskId = useWatch({ control: form.control, name: 'taskId' });
  const selectedTask = task ?? selectableTasks.find(({ id }) => id === taskId);

  const submission = useFormSubmission(form, async ({ body }, id) => {
    await dispatch(
      enqueueMutations([{ id, type: 'addNote', turnId, unitNumber, payload: { taskId, body: body.trim() } }]),
    );
    showToast(t('note.added'));
    onClose();
  });

  function describeAudience() {
    if (!selectedTask) {
      return t('note.audience.managers');
    }
    if (!selectedTask.assignee_id) {
      return t('note.audience.futureAssignee');
    }
    return selectedTask.assignee_id === userId
      ? t('note.audience.self')
      : t('note.audience.assignee', { name: selectedTask.assignee_name });
  }

  const subjectOptions = [
    { value: null, label: t('note.wholeTurn') },
    ...selectableTasks.map(({ id, trade }) => ({ value: id, label: t(`trades.${trade}`) })),
  ];

  return (
    <Sheet
      title={t('note.add')}
      subtitle={t('common.unit', { number: unitNumber })}
      isDirty={Boolean(form.formState.dirtyFields.body)}
      onClose={onClose}
      footer={<SubmitButton submission={submission} label={t('note.save')} isQueued />}
    >
      <FormField
        form={form}
        name="body"
        label={t('note.label')}
        isRequired
        multiline
        autoFocus
        maxLength={MAX_NOTE_LENGTH}
      />
      {selectableTasks.length > 0 && (
        <FormField as={ChipField} form={form} name="taskId" label={t('note.subject')} options={subjectOptions} />
      )}
      <Banner icon="eye" message={describeAudience()} />
    </Sheet>
  );
}
