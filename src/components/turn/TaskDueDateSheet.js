import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import FormField from '../common/FormField';
import CalendarField from './CalendarField';
import DeadlineExtension from './DeadlineExtension';
import FormSheet from './FormSheet';

export default function TaskDueDateSheet({ turn, task, ...sheetProps }) {
  const { t } = useTranslation();
  const form = useForm({ defaultValues: { due_date: task.due_date, reason: '' } });

  return (
    <FormSheet title={t('turn.task.reschedule')} form={form} submitLabel={t('turn.task.saveDate')} {...sheetProps}>
      <FormField as={CalendarField} form={form} name="due_date" today={turn.today} minDate={turn.move_out_date} />
      <DeadlineExtension form={form} deadline={turn.deadline} />
    </FormSheet>
  );
}
