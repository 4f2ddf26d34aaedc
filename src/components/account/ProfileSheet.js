import { useForm, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useFormSubmission } from '../../hooks/useFormSubmission';
import { useUpdateAccountMutation } from '../../store/api/accountApi';
import DisplayNameField from '../auth/DisplayNameField';
import FormField from '../common/FormField';
import Sheet from '../common/Sheet';
import SubmitButton from '../common/SubmitButton';
import CompanyField from '../team/CompanyField';

export default function ProfileSheet({ account, onClose }) {
  const { t } = useTranslation();
  const [updateAccount] = useUpdateAccountMutation();
  const { user, membership } = account;
  const form = useForm({
    defaultValues: { display_name: user.display_name, phone: user.phone, company: membership.company },
  });
  const { isDirty } = useFormState({ control: form.control });
  const submission = useFormSubmission(form, async (values) => {
    await updateAccount(values).unwrap();
    onClose();
  });

  return (
    <Sheet
      title={t('account.editProfile')}
      isDirty={isDirty}
      onClose={onClose}
      footer={<SubmitButton submission={submission} label={t('common.save')} />}
    >
      <DisplayNameField form={form} />
      <FormField
        form={form}
        name="phone"
        label={t('account.phone')}
        hint={t('account.phoneHint')}
        maxLength={30}
        inputMode="tel"
        autoComplete="tel"
      />
      {account.role === 'vendor' && <CompanyField form={form} />}
    </Sheet>
  );
}
