import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { useFormSubmission } from '../../hooks/useFormSubmission';
import { enqueueMutations } from '../../store/slices/queueSlice';
import { showToast } from '../../utils/toast';
import Banner from '../common/Banner';
import ChipField from '../common/ChipField';
import FormField from '../common/FormField';
import Sheet from '../common/Sheet';
import SubmitButton from '../common/SubmitButton';
import ReasonField from '../turn/ReasonField';
import { formatTaskTitle } from './taskText';

const CATEGORIES = ['no_access', 'waiting_for_part', 'unit_not_ready', 'other'];

export default function ProblemSheet({ task, onClose }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const form = useForm({ defaultValues: { category: null, reason: '' } });
  const selectedCategory = useWatch({ control: form.control, name: 'category' });
  const isReasonRequired = selectedCategory === 'other';

  const submission = useFormSubmission(form, async ({ category, reason }, id) => {
    const payload = { taskId: task.id, category, reason: reason.trim() };
    await dispatch(
      enqueueMutations([{ id, type: 'reportProblem', turnId: task.turn_id, unitNumber: task.unit_number, payload }]),
    );
    showToast(t('work.problem.saved'));
    onClose();
  });

  return (
    <Sheet
      title={t('work.problem.title')}
      subtitle={formatTaskTitle(t, task)}
      isDirty={Boolean(form.formState.dirtyFields.reason)}
      onClose={onClose}
      footer={<SubmitButton submission={submission} label={t('work.problem.confirm')} isQueued />}
    >
      <FormField
        as={ChipField}
        form={form}
        name="category"
        label={t('work.problem.category')}
        options={CATEGORIES.map((value) => ({ value, label: t(`blockerCategories.${value}`) }))}
        rules={{ required: t('work.problem.categoryRequired') }}
      />
      <ReasonField
        form={form}
        label={t(isReasonRequired ? 'work.problem.reason' : 'work.problem.optionalReason')}
        isRequired={isReasonRequired}
      />
      <Banner message={t('work.problem.effect')} />
    </Sheet>
  );
}
