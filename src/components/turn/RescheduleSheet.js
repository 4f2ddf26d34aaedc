import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useTurnMutation } from '../../hooks/useTurnMutation';
import { usePreviewRescheduleQuery } from '../../store/api/turnApi';
import { addDays } from '../../utils/dates';
import Banner from '../common/Banner';
import DateField from '../common/DateField';
import FormField from '../common/FormField';
import QueryContent from '../common/QueryContent';
import FormSheet from './FormSheet';
import ReasonField from './ReasonField';
import ReschedulePreview from './ReschedulePreview';

/**
 * Previews a shift of the turn's dates, then applies it as one action. The `mode` reschedule starts from the
 * first unfinished task; holdover and moveOut start from a new move-out date.
 */
export default function RescheduleSheet({ turn, mode, ...sheetProps }) {
  const { t } = useTranslation();
  const rescheduleTurn = useTurnMutation('rescheduleTurn', turn.id, t('turn.reschedule.saved'));
  const tomorrow = addDays(turn.today, 1);
  const { fieldName, defaultDate, minDate } = {
    reschedule: { fieldName: 'first_due_date', defaultDate: null, minDate: turn.move_out_date },
    holdover: { fieldName: 'move_out_date', defaultDate: tomorrow, minDate: tomorrow },
    moveOut: { fieldName: 'move_out_date', defaultDate: turn.move_out_date },
  }[mode];

  const form = useForm({ defaultValues: { [fieldName]: defaultDate, lease_date: turn.lease_date, reason: '' } });
  const [date, leaseDate] = useWatch({ control: form.control, name: [fieldName, 'lease_date'] });
  const isLeaseDateEdited = leaseDate !== form.formState.defaultValues.lease_date;
  // Without a date, the server suggests one from the forecast.
  const request = { ...(date && { [fieldName]: date }), ...(isLeaseDateEdited && { lease_date: leaseDate }) };
  const previewQuery = usePreviewRescheduleQuery({ turnId: turn.id, data: request });
  // The previous preview stays while the next one loads, so that the fields that depend on it stay mounted.
  const preview = previewQuery.isFetching ? previewQuery.data : previewQuery.currentData;

  return (
    <FormSheet
      title={t(`turn.actions.${mode}`)}
      message={t(`turn.reschedule.messages.${mode}`)}
      form={form}
      submitLabel={t('turn.reschedule.submit')}
      isSubmitDisabled={!preview || previewQuery.isFetching || preview.lease_date_conflict}
      onSave={({ reason }, idempotencyKey) => rescheduleTurn({ ...request, reason }, idempotencyKey)}
      {...sheetProps}
    >
      <FormField
        as={DateField}
        form={form}
        name={fieldName}
        label={t(`turn.reschedule.fields.${fieldName}`)}
        value={date ?? preview?.tasks[0]?.due_date}
        today={turn.today}
        minDate={minDate}
      />
      {preview?.lease_date_conflict && <Banner tone="red" message={t('turn.reschedule.leaseConflict')} />}
      {(preview?.lease_date_conflict || isLeaseDateEdited) && (
        <FormField
          as={DateField}
          form={form}
          name="lease_date"
          label={t('turn.lease.label')}
          placeholder={t('turn.lease.none')}
          today={turn.today}
          minDate={date > tomorrow ? date : tomorrow}
          isClearable
        />
      )}
      {preview?.reason_required && <ReasonField form={form} />}
      <QueryContent query={{ ...previewQuery, currentData: preview }} skeletonShape="inline">
        {() => <ReschedulePreview turn={turn} preview={preview} />}
      </QueryContent>
    </FormSheet>
  );
}
