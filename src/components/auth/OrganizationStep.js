import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { useFormSubmission } from '../../hooks/useFormSubmission';
import { useHardwareBack } from '../../hooks/useHardwareBack';
import { useCreateOrganizationMutation } from '../../store/api/authApi';
import { startSession } from '../../store/slices/sessionSlice';
import Button from '../common/Button';
import FormField from '../common/FormField';
import SubmitButton from '../common/SubmitButton';
import AuthLayout from './AuthLayout';
import DisplayNameField from './DisplayNameField';

export default function OrganizationStep({ onBack }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const [createOrganization] = useCreateOrganizationMutation();
  const form = useForm({ defaultValues: { name: '', display_name: '' } });
  const submission = useFormSubmission(form, async (values) =>
    dispatch(startSession(await createOrganization(values).unwrap())),
  );
  useHardwareBack(onBack);

  return (
    <AuthLayout
      title={t('auth.organization.title')}
      message={t('auth.organization.message')}
      footer={<Button variant="link" label={t('auth.organization.back')} onPress={onBack} />}
    >
      <FormField
        form={form}
        name="name"
        label={t('auth.organization.name')}
        isRequired
        maxLength={100}
        autoComplete="organization"
        autoCapitalize="words"
      />
      <DisplayNameField form={form} />
      <SubmitButton submission={submission} label={t('auth.organization.submit')} />
    </AuthLayout>
  );
}
