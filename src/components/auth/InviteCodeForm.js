import { useEffect } from 'react';
import { useForm, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { useFormSubmission } from '../../hooks/useFormSubmission';
import { useRedeemInviteMutation } from '../../store/api/authApi';
import { startSession } from '../../store/slices/sessionSlice';
import FormField from '../common/FormField';
import SubmitButton from '../common/SubmitButton';
import CompanyField from '../team/CompanyField';
import DisplayNameField from './DisplayNameField';

/** Redeems an invite and continues in its organization. */
export default function InviteCodeForm({ displayName = '', onDirtyChange, onJoined }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const [redeemInvite] = useRedeemInviteMutation();
  const form = useForm({ defaultValues: { code: '', display_name: displayName, company: '' } });
  const submission = useFormSubmission(form, async (values) => {
    await dispatch(startSession(await redeemInvite(values).unwrap()));
    onJoined?.();
  });
  const { isDirty } = useFormState({ control: form.control });

  useEffect(() => {
    onDirtyChange?.(isDirty);
  }, [isDirty, onDirtyChange]);

  return (
    <>
      <FormField
        form={form}
        name="code"
        label={t('auth.join.code')}
        isRequired
        maxLength={20}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <DisplayNameField form={form} />
      <CompanyField form={form} label={t('auth.join.company')} autoComplete="organization" />
      <SubmitButton submission={submission} label={t('auth.join.submit')} />
    </>
  );
}
