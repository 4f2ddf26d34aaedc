import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormSubmission } from '../../hooks/useFormSubmission';
import { useRecordForm } from '../../hooks/useRecordForm';
import {
  useCreateTemplateMutation,
  useDeleteTemplateMutation,
  useUpdateTemplateMutation,
} from '../../store/api/planningApi';
import { showToast } from '../../utils/toast';
import ConfirmSheet from '../common/ConfirmSheet';
import FormField from '../common/FormField';
import FormScreen from '../common/FormScreen';
import ListGroup from '../common/ListGroup';
import SwitchRow from '../common/SwitchRow';
import TemplateTaskList from './TemplateTaskList';

const INITIAL_TASKS = [
  { trade: 'maintenance', scope: '', working_day_offset: 1 },
  { trade: 'cleaning', scope: '', working_day_offset: 2 },
  { trade: 'inspection', scope: '', working_day_offset: 3 },
];

/** Edits `template`, or adds one without it. `onDone` follows saving and deleting. */
export default function TemplateForm({ template, onDone }) {
  const { t } = useTranslation();
  const [createTemplate] = useCreateTemplateMutation();
  const [updateTemplate] = useUpdateTemplateMutation();
  const [deleteTemplate] = useDeleteTemplateMutation();
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  const savedValues = useMemo(
    () => ({
      name: template?.name ?? '',
      tasks: template?.tasks ?? INITIAL_TASKS,
      make_default: template?.is_default ?? false,
    }),
    [template],
  );
  const form = useRecordForm(savedValues);

  const submission = useFormSubmission(form, async (data, idempotencyKey) => {
    const request = template
      ? updateTemplate({ templateId: template.id, data })
      : createTemplate({ data, idempotencyKey });
    await request.unwrap();
    showToast(t('templates.saved'));
    onDone();
  });

  async function confirmDeletion(idempotencyKey) {
    // Discards any edits, so that leaving the form does not ask about changes to a deleted template.
    form.reset();
    await deleteTemplate({ templateId: template.id, idempotencyKey }).unwrap();
    showToast(t('templates.deleted'));
    onDone();
  }

  const deleteAction = {
    icon: 'trash-outline',
    label: t('templates.delete'),
    onPress: () => setIsConfirmingDeletion(true),
  };

  return (
    <FormScreen
      title={template ? t('templates.edit') : t('templates.add')}
      actions={template ? [deleteAction] : []}
      form={form}
      submission={submission}
      submitLabel={t('templates.save')}
    >
      <FormField form={form} name="name" label={t('templates.name')} isRequired maxLength={40} />
      <FormField as={TemplateTaskList} form={form} name="tasks" />
      <ListGroup>
        <FormField
          as={SwitchRow}
          form={form}
          name="make_default"
          title={t('templates.makeDefault')}
          subtitle={t('templates.makeDefaultHint')}
          disabled={template?.is_default}
        />
      </ListGroup>
      {isConfirmingDeletion && (
        <ConfirmSheet
          title={t('templates.deleteTitle', { name: template.name })}
          message={t('templates.deleteMessage')}
          confirmLabel={t('templates.deleteConfirm')}
          isDestructive
          onConfirm={confirmDeletion}
          onClose={() => setIsConfirmingDeletion(false)}
        />
      )}
    </FormScreen>
  );
}
