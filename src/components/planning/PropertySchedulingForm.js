import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { TRADES } from '../../config/tasks';
import { useFormatter } from '../../hooks/useFormatter';
import { useFormSubmission } from '../../hooks/useFormSubmission';
import { useRecordForm } from '../../hooks/useRecordForm';
import { useSetDefaultAssigneesMutation } from '../../store/api/planningApi';
import { useUpdatePropertyMutation } from '../../store/api/propertyApi';
import { showToast } from '../../utils/toast';
import ChipField from '../common/ChipField';
import Field from '../common/Field';
import FormField from '../common/FormField';
import FormScreen from '../common/FormScreen';
import ListGroup from '../common/ListGroup';
import DefaultAssigneeRow from './DefaultAssigneeRow';
import NonWorkingDatesField from './NonWorkingDatesField';

export default function PropertySchedulingForm({ property, defaultAssignees, onSaved }) {
  const { t } = useTranslation();
  const { listWeekdayNames } = useFormatter();
  const [updateProperty] = useUpdatePropertyMutation();
  const [setDefaultAssignees] = useSetDefaultAssigneesMutation();
  const savedValues = useMemo(
    () => ({
      working_days: property.working_days,
      non_working_dates: property.non_working_dates,
      assignee_ids: Object.fromEntries(TRADES.map((trade) => [trade, defaultAssignees.assignee_ids[trade] ?? null])),
    }),
    [property, defaultAssignees],
  );
  const form = useRecordForm(savedValues);

  const submission = useFormSubmission(form, async ({ assignee_ids: assigneeIds, ...calendar }) => {
    const chosenIds = Object.fromEntries(Object.entries(assigneeIds).filter(([, userId]) => userId));
    await updateProperty({ propertyId: property.id, data: calendar }).unwrap();
    await setDefaultAssignees({ propertyId: property.id, data: { assignee_ids: chosenIds } }).unwrap();
    showToast(t('propertyScheduling.saved'));
    onSaved();
  });

  return (
    <FormScreen
      title={`${t('propertyScheduling.title')} · ${property.name}`}
      form={form}
      submission={submission}
      submitLabel={t('common.save')}
    >
      <FormField
        as={ChipField}
        form={form}
        name="working_days"
        label={t('propertyScheduling.workingDays')}
        hint={t('propertyScheduling.workingDaysHint')}
        isMultiple
        options={listWeekdayNames().map((label, value) => ({ value, label }))}
        rules={{ validate: (days) => days.length > 0 || t('propertyScheduling.workingDayRequired') }}
      />
      <FormField as={NonWorkingDatesField} form={form} name="non_working_dates" today={property.today} />
      <Field label={t('propertyScheduling.defaultAssignees')} hint={t('propertyScheduling.defaultAssigneesHint')}>
        <ListGroup>
          {TRADES.map((trade) => (
            <FormField
              key={trade}
              as={DefaultAssigneeRow}
              form={form}
              name={`assignee_ids.${trade}`}
              trade={trade}
              propertyId={property.id}
              fallbackId={defaultAssignees.fallback_assignee_ids[trade]}
            />
          ))}
        </ListGroup>
      </Field>
    </FormScreen>
  );
}
