import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import FormField from '../common/FormField';
import ScopeField from '../planning/ScopeField';
import FormSheet from './FormSheet';

export default function TaskScopeSheet({ task, ...sheetProps }) {
  const { t } = useTranslation();
  const form = useForm({ defaultValues: { scope: task.scope } });

  return (
    <FormSheet title={t('turn.task.editScope')} form={form} submitLabel={t('common.save')} {...sheetProps}>
      <FormField as={ScopeField} form={form} name="scope" trade={task.trade} />
    </FormSheet>
  );
}
