import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useFormSubmission } from '../../hooks/useFormSubmission';
import SubmitButton from '../common/SubmitButton';
import AuthLayout from './AuthLayout';
import EmailField from './EmailField';
import LanguageToggle from './LanguageToggle';

export default function EmailStep({ onSendCode }) {
  const { t } = useTranslation();
  const form = useForm({ defaultValues: { email: '' } });
  const submission = useFormSubmission(form, ({ email }) => onSendCode(email.trim()));

  return (
    <AuthLayout title={t('auth.email.title')} message={t('auth.email.message')} footer={<LanguageToggle />}>
      <EmailField
        form={form}
        label={t('auth.email.label')}

        autoComplete="email"
        onSubmitEditing={submission.submit}
      />
      <SubmitButton submission={submission} label={t('auth.email.submit')} />
    </AuthLayout>
  );
}
