import { useForm, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { WORKER_ROLES } from '../../config/roles';
import { useFormSubmission } from '../../hooks/useFormSubmission';
import { useUpdateMemberMutation } from '../../store/api/teamApi';
import FormField from '../common/FormField';
import FormScreen from '../common/FormScreen';
import AccessFields, { grantsAllProperties } from './AccessFields';
import CompanyField from './CompanyField';

/** `properties` are those that the user manages. The server keeps the member's other ones. */
export default function MemberForm({ member, properties, onSaved }) {
  const { t } = useTranslation();
  const [updateMember] = useUpdateMemberMutation();
  const managedPropertyIds = properties.map(({ id }) => id).filter((id) => member.property_ids.includes(id));
  const form = useForm({
    defaultValues: {
      role: member.role,
      trades: member.trades,
      all_properties: member.role === 'pm' && member.property_ids.length === 0,
      property_ids: managedPropertyIds,
      company: member.company,
      daily_capacity: String(member.daily_capacity),
    },
  });
  const { dirtyFields } = useFormState({ control: form.control });
  const role = useWatch({ control: form.control, name: 'role' });

  const submission = useFormSubmission(form, async (values) => {
    const access = {
      role: values.role,
      trades: WORKER_ROLES.includes(values.role) ? values.trades : [],
      all_properties: grantsAllProperties(values),
      property_ids: values.property_ids,
    };
    // Access that was not edited stays out of the request, so it cannot undo another manager's change.
    const isAccessEdited = Object.keys(access).some((name) => dirtyFields[name]);
    const data = {
      ...(isAccessEdited && access),
      company: values.company,
      daily_capacity: Number(values.daily_capacity),
    };
    await updateMember({ userId: member.user_id, data }).unwrap();
    onSaved();
  });

  return (
    <FormScreen title={member.name} form={form} submission={submission} submitLabel={t('common.save')}>
      <AccessFields
        form={form}
        properties={properties.filter(({ id, archived }) => !archived || managedPropertyIds.includes(id))}
      />
      {role === 'vendor' && <CompanyField form={form} />}
      <FormField
        form={form}
        name="daily_capacity"
        label={t('team.member.capacity')}
        hint={t('team.member.capacityHint')}
        rules={{ validate: (text) => /^[1-9]\d?$/.test(text) || t('team.member.capacityInvalid') }}
        inputMode="numeric"
        maxLength={2}
      />
    </FormScreen>
  );
}
