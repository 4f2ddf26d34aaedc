import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import FormSheet from './FormSheet';
import ScopeField from './ScopeField';

export default function TaskScopeSheet({ task, ...sheetProps }) {
  const { t } = useTranslation();
  const form = useForm({ defaultValues: { scope: task.scope } });

  return (
    <FormSheet title={t('turn.task.editScope')} form={form} submitLabel={t('common.save')} {...sheetProps}>
      <ScopeField form={form} autoFocus />
    </FormSheet>
  );
}
