import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useFormSubmission } from '../../hooks/useFormSubmission';
import AppText from '../common/AppText';
import Sheet from '../common/Sheet';
import SubmitButton from '../common/SubmitButton';
import ReasonField from '../turn/ReasonField';
import { formatTaskTitle } from './taskText';

export default function DeclineSheet({ task, actions, isLocked, onClose }) {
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
      footer={
        <SubmitButton
          submission={submission}
          variant="danger"
          label={t('work.decline.confirm')}
          disabled={isLocked}
          isQueued
        />
      }
    >
      <AppText color="secondaryText">{t('work.decline.message')}</AppText>
      <ReasonField form={form} isRequired={false} />
    </Sheet>
  );
}
