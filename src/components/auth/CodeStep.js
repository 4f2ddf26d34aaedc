import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useFormSubmission } from '../../hooks/useFormSubmission';
import { useHardwareBack } from '../../hooks/useHardwareBack';
import AppText from '../common/AppText';
import Button from '../common/Button';
import FormField from '../common/FormField';
import SubmitButton from '../common/SubmitButton';
import AuthLayout from './AuthLayout';
import CodeField, { CODE_LENGTH } from './CodeField';
import ResendCodeButton from './ResendCodeButton';

export default function CodeStep({ email, onVerifyCode, onResendCode, onChangeEmail }) {
  const { t } = useTranslation();
  const form = useForm({ defaultValues: { code: '' }, reValidateMode: 'onSubmit' });
  const submission = useFormSubmission(form, ({ code }) => onVerifyCode(code));
  useHardwareBack(onChangeEmail);

  function handleCodeChange(code) {
    form.clearErrors();
    form.setValue('code', code);
    if (code.length === CODE_LENGTH) {
      submission.submit();
    }
  }

  return (
    <AuthLayout
      title={t('auth.code.title')}
      message={
        <>
          {`${t('auth.code.message')}\n`}
          <AppText variant="strong">{email}</AppText>
        </>
      }
      footer={<Button variant="link" label={t('auth.code.changeEmail')} onPress={onChangeEmail} />}
    >
      <FormField
        as={CodeField}
        form={form}
        name="code"
        label={t('auth.code.label')}
        rules={{ validate: (code) => code.length === CODE_LENGTH || t('auth.code.incomplete') }}
        onChange={handleCodeChange}
      />
      <SubmitButton submission={submission} label={t('auth.code.submit')} />
      <ResendCodeButton onResend={onResendCode} />
    </AuthLayout>
  );
}
