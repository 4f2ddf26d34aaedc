import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useFormSubmission } from '../../hooks/useFormSubmission';
import AppText from '../common/AppText';
import FormField from '../common/FormField';
import Sheet from '../common/Sheet';
import SubmitButton from '../common/SubmitButton';
import { formatTaskTitle, MAX_REASON_LENGTH } from './taskText';

export default function DeclineSheet({ task, actions, onClose }) {
  const { t } = useTranslation();
  const form = useForm({ defaultValues: { reason: '' } });
  const submission = useFormSubmission(form, ({ reason }) =>
    actions.saveStatus(task, 'declined', { reason: reason.trim() }),
  );

  return (
    <Sheet
      title={t('work.decline.title')}
      subtitle={formatTaskTitle(t, task)}
      isDirty={form.formState.isDirty}
      onClose={onClose}
      footer={<SubmitButton submission={submission} variant="danger" label={t('work.decline.confirm')} isQueued />}
    >
      <AppText color="secondaryText">{t('work.decline.message')}</AppText>
      <FormField form={form} name="reason" label={t('work.decline.reason')} multiline maxLength={MAX_REASON_LENGTH} />
    </Sheet>
  );
}
