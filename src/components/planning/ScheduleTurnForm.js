import { useRef } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useFormSubmission } from '../../hooks/useFormSubmission';
import ChipField from '../common/ChipField';
import DiscardGuard from '../common/DiscardGuard';
import FormField from '../common/FormField';
import ListGroup from '../common/ListGroup';
import Screen from '../common/Screen';
import ScrollContent from '../common/ScrollContent';
import SwitchRow from '../common/SwitchRow';
import DraftTaskList from './DraftTaskList';
import { isDueDateOutOfRange, listDraftTasks } from './draftTasks';
import PlanError from './PlanError';
import ScheduleTurnFooter from './ScheduleTurnFooter';
import TurnDateFields from './TurnDateFields';
import UnitsField from './UnitsField';
import { useTurnPlan } from './useTurnPlan';

const FIELD_GAP = 14;
const TOP_FIELD_NAMES = ['units', 'deadline', 'lease_date'];

/** The form holds only what the user chose. Every other value on screen comes from the server's plan. */
export default function ScheduleTurnForm({ properties, templates, initialProperty, initialUnits, onSaved }) {
  const { t } = useTranslation();
  const scrollViewRef = useRef(null);
  const form = useForm({
    mode: 'onChange',
    defaultValues: {
      property: initialProperty,
      units: initialUnits,
      move_out_date: null,
      deadline: null,
      lease_date: null,
      template_id: null,
      task_edits: {},
      spread: false,
    },
  });
  const chosenValues = useWatch({ control: form.control });
  // The form can open on a cached property, whose `today` is out of date until `properties` is refetched.
  const property = properties.find(({ id }) => id === chosenValues.property.id) ?? chosenValues.property;
  const values = { ...chosenValues, property, move_out_date: chosenValues.move_out_date ?? property.today };
  const template = templates.find(({ id }) => id === values.template_id) ?? templates[0];
  const tasks = listDraftTasks(template, values.task_edits);
  const { plan, planError, refetchPlan, savePlan } = useTurnPlan(values, tasks);
  const deadline = values.deadline ?? plan?.first_deadline;
  const hasValidDueDates = !tasks.some((task) => isDueDateOutOfRange(task, values.move_out_date, deadline));
  const { errors, isDirty } = form.formState;
  const hasValidDates = hasValidDueDates && !errors.deadline && !errors.lease_date;

  const submission = useFormSubmission(form, async (_values, idempotencyKey) => {
    onSaved(await savePlan(idempotencyKey), property);
  });

  async function submitAndScrollToError() {
    await submission.submit();
    if (TOP_FIELD_NAMES.some((name) => form.getFieldState(name).invalid)) {
      scrollViewRef.current?.scrollTo({ y: 0 });
    } else if (!hasValidDueDates) {
      scrollViewRef.current?.scrollToEnd();
    }
  }

  function selectProperty(nextProperty) {
    form.setValue('property', nextProperty);
    setUnits([]);
  }

  function setUnits(units) {
    form.setValue('units', units, { shouldDirty: true });
  }

  return (
    <Screen
      isModal
      title={t('planning.title')}
      footer={
        <ScheduleTurnFooter
          submission={{ ...submission, submit: submitAndScrollToError }}
          plan={hasValidDates ? plan : undefined}
          units={values.units}
          onChangeUnits={setUnits}
        />
      }
    >
      <ScrollContent ref={scrollViewRef} gap={FIELD_GAP}>
        <FormField
          as={UnitsField}
          form={form}
          name="units"
          rules={{ validate: (units) => units.length > 0 || t('planning.units.required') }}
          properties={properties}
          property={property}
          onSelectProperty={selectProperty}
        />
        <TurnDateFields form={form} values={values} deadline={deadline} plan={plan} />
        <FormField
          as={ChipField}
          form={form}
          name="template_id"
          label={t('planning.template')}
          value={template.id}
          options={templates.map(({ id, name }) => ({ value: id, label: name }))}
        />
        {(plan?.can_spread || values.spread) && (
          <ListGroup>
            <FormField
              as={SwitchRow}
              form={form}
              name="spread"
              title={t('planning.spread.title')}
              subtitle={values.spread ? t('planning.spread.enabled') : t('planning.spread.offer')}
            />
          </ListGroup>
        )}
        {planError && !plan && <PlanError error={planError} onRetry={refetchPlan} />}
        <FormField
          as={DraftTaskList}
          propertyId={property.id}
          form={form}
          name="task_edits"
          rules={{ validate: () => hasValidDueDates }}
          tasks={tasks}
          plan={plan}
          today={property.today}
          moveOutDate={values.move_out_date}
          deadline={deadline}
        />
      </ScrollContent>
      <DiscardGuard isDirty={isDirty && !submission.isSubmitting} />
    </Screen>
  );
}
