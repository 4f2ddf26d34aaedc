import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormSubmission } from '../../hooks/useFormSubmission';
import { useRecordForm } from '../../hooks/useRecordForm';
import { useCreatePropertyMutation, useUpdatePropertyMutation } from '../../store/api/propertyApi';
import FormField from '../common/FormField';
import FormScreen from '../common/FormScreen';
import TimeZoneField, { getPhoneTimeZone } from './TimeZoneField';

const DEFAULT_TARGET_DAYS = 7;
const MAX_TARGET_DAYS = 365;

export default function PropertyForm({ property, onSaved }) {
  const { t } = useTranslation();
  const [createProperty] = useCreatePropertyMutation();
  const [updateProperty] = useUpdatePropertyMutation();
  const savedValues = useMemo(
    () => ({
      name: property?.name ?? '',
      address: property?.address ?? '',
      time_zone: property?.time_zone ?? getPhoneTimeZone(),
      target_days: String(property?.target_days ?? DEFAULT_TARGET_DAYS),
      contact_phone: property?.contact_phone ?? '',
      entry_instructions: property?.entry_instructions ?? '',
    }),
    [property],
  );
  const form = useRecordForm(savedValues);

  const submission = useFormSubmission(form, async (values, idempotencyKey) => {
    const data = { ...values, target_days: Number(values.target_days) };
    const request = property
      ? updateProperty({ propertyId: property.id, data })
      : createProperty({ data, idempotencyKey });
    onSaved(await request.unwrap());
  });

  const validateTargetDays = (text) =>
    (/^[1-9]\d*$/.test(text) && Number(text) <= MAX_TARGET_DAYS) ||
    t('properties.form.targetInvalid', { max: MAX_TARGET_DAYS });

  return (
    <FormScreen
      title={property ? t('properties.edit') : t('properties.add')}
      form={form}
      submission={submission}
      submitLabel={t('properties.form.save')}
    >
      <FormField
        form={form}
        name="name"
        label={t('properties.form.name')}
        isRequired
        maxLength={100}
        autoCapitalize="words"
      />
      <FormField
        form={form}
        name="address"
        label={t('properties.form.address')}
        maxLength={200}
        autoComplete="street-address"
        autoCapitalize="words"
      />
      <FormField as={TimeZoneField} form={form} name="time_zone" />
      <FormField
        form={form}
        name="target_days"
        label={t('properties.form.target')}
        rules={{ validate: validateTargetDays }}
        inputMode="numeric"
        maxLength={3}
      />
      <FormField form={form} name="contact_phone" label={t('properties.form.phone')} maxLength={30} inputMode="tel" />
      <FormField
        form={form}
        name="entry_instructions"
        label={t('properties.form.entry')}
        hint={t('properties.form.entryHint')}
        maxLength={500}
        multiline
      />
    </FormScreen>
  );
}
