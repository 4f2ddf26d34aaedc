import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { WORKER_ROLES } from '../../config/roles';
import { useFormSubmission } from '../../hooks/useFormSubmission';
import { useCreateInviteMutation } from '../../store/api/teamApi';
import FormScreen from '../common/FormScreen';
import AccessFields, { grantsAllProperties } from './AccessFields';

export default function InviteForm({ properties, onCreated }) {
  const { t } = useTranslation();
  const [createInvite] = useCreateInviteMutation();
  const form = useForm({
    defaultValues: {
      role: 'tech',
      trades: [],
      all_properties: false,
      property_ids: properties.length === 1 ? [properties[0].id] : [],
    },
  });

  const submission = useFormSubmission(form, async (values, idempotencyKey) => {
    const data = {
      role: values.role,
      trades: WORKER_ROLES.includes(values.role) ? values.trades : [],
      property_ids: grantsAllProperties(values) ? [] : values.property_ids,
    };
    onCreated(await createInvite({ data, idempotencyKey }).unwrap());
  });

  return (
    <FormScreen
      title={t('team.invite.title')}
      form={form}
      submission={submission}
      submitLabel={t('team.invite.create')}
    >
      <AccessFields isInvite form={form} properties={properties} />
    </FormScreen>
  );
}
