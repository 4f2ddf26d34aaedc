import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useFormSubmission } from '../../hooks/useFormSubmission';
import { useSendInviteEmailMutation } from '../../store/api/teamApi';
import EmailField from '../auth/EmailField';
import Banner from '../common/Banner';
import SubmitButton from '../common/SubmitButton';

export default function InviteEmailForm({ invite }) {
  const { t, i18n } = useTranslation();
  const [sendInviteEmail] = useSendInviteEmailMutation();
  const [recipient, setRecipient] = useState(invite.email);
  const form = useForm({ defaultValues: { email: '' } });
  const submission = useFormSubmission(form, async ({ email }) => {
    const sentInvite = await sendInviteEmail({
      inviteId: invite.id,
      data: { email, language: i18n.language },
    }).unwrap();
    setRecipient(sentInvite.email);
    form.resetField('email');
  });
  const confirmation = recipient && t('team.invite.sentTo', { email: recipient });
  useAnnouncement(confirmation);

  return (
    <>
      <EmailField form={form} label={t('team.invite.email')} onSubmitEditing={submission.submit} />
      {Boolean(confirmation) && <Banner tone="green" message={confirmation} />}
      <SubmitButton submission={submission} variant="tinted" icon="mail-outline" label={t('team.invite.send')} />
    </>
  );
}
