import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import SessionActions from '../../components/account/SessionActions';
import AuthLayout from '../../components/auth/AuthLayout';
import InviteCodeForm from '../../components/auth/InviteCodeForm';
import OrganizationStep from '../../components/auth/OrganizationStep';
import Button from '../../components/common/Button';

/** Shown to a signed-in user who has no active membership. */
export default function JoinScreen() {
  const { t } = useTranslation();
  const [isCreating, setIsCreating] = useState(false);

  if (isCreating) {
    return <OrganizationStep onBack={() => setIsCreating(false)} />;
  }
  return (
    <AuthLayout
      title={t('errors.membership_required')}
      message={t('auth.join.message')}
      footer={
        <>
          <Button variant="tinted" label={t('auth.organization.title')} onPress={() => setIsCreating(true)} />
          <SessionActions signOutVariant="link" />
        </>
      }
    >
      <InviteCodeForm />
    </AuthLayout>
  );
}
