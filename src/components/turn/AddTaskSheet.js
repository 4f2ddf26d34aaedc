import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { TRADES } from '../../config/tasks';
import { useTurnMutation } from '../../hooks/useTurnMutation';
import ChipField from '../common/ChipField';
import DateField from '../common/DateField';
import FormField from '../common/FormField';
import ScopeField from '../planning/ScopeField';
import AssigneeField from './AssigneeField';
import DeadlineExtension from './DeadlineExtension';
import FormSheet from './FormSheet';

export default function AddTaskSheet({ turn, ...sheetProps }) {
  const { t } = useTranslation();
  const addTask = useTurnMutation('addTask', turn.id, t('turn.task.added'));
  const earliestDate = turn.move_out_date > turn.today ? turn.move_out_date : turn.today;
  const form = useForm({
    defaultValues: { trade: TRADES[0], scope: '', assignee_id: null, due_date: earliestDate, reason: '' },
  });
  const trade = useWatch({ control: form.control, name: 'trade' });
  const tradeOptions = TRADES.map((value) => ({ value, label: t(`trades.${value}`) }));

  return (
    <FormSheet
      title={t('turn.task.add')}
      form={form}
      submitLabel={t('turn.task.save')}
      onSave={addTask}
      {...sheetProps}
    >
      <FormField as={ChipField} form={form} name="trade" label={t('turn.task.trade')} options={tradeOptions} />
      <FormField as={ScopeField} form={form} name="scope" trade={trade} />
      <FormField as={AssigneeField} form={form} name="assignee_id" trade={trade} propertyId={turn.property_id} />
      <FormField
        as={DateField}
        form={form}
        name="due_date"
        label={t('turn.task.dueDate')}
        today={turn.today}
        minDate={turn.move_out_date}
      />
      <DeadlineExtension form={form} deadline={turn.deadline} />
    </FormSheet>
  );
}
