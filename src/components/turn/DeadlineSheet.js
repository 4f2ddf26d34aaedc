import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useTurnMutation } from '../../hooks/useTurnMutation';
import DateField from '../common/DateField';
import FormField from '../common/FormField';
import FormSheet from './FormSheet';
import ReasonField from './ReasonField';

export default function DeadlineSheet({ turn, ...sheetProps }) {
  const { t } = useTranslation();
  const updateTurn = useTurnMutation('updateTurn', turn.id, t('turn.deadline.saved'));
  const form = useForm({ defaultValues: { deadline: turn.deadline, reason: '' } });
  const deadline = useWatch({ control: form.control, name: 'deadline' });

  return (
    <FormSheet
      title={t('turn.actions.deadline')}
      message={t('turn.deadline.message')}
      form={form}
      submitLabel={t('common.save')}
      onSave={updateTurn}
      {...sheetProps}
    >
      <FormField
        as={DateField}
        form={form}
        name="deadline"
        label={t('turn.dates.deadline')}
        today={turn.today}
        minDate={turn.move_out_date}
      />
      <ReasonField form={form} isRequired={deadline > turn.deadline} />
    </FormSheet>
  );
}
