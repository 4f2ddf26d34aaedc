import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import AuthLayout from '../../components/auth/AuthLayout';
import InviteCodeForm from '../../components/auth/InviteCodeForm';
import OrganizationStep from '../../components/auth/OrganizationStep';
import Button from '../../components/common/Button';
import { signOut } from '../../store/slices/sessionSlice';

/** Shown to a signed-in user who has no active membership. */
export default function JoinScreen() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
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
          <Button variant="link" label={t('common.signOut')} onPress={() => dispatch(signOut())} />
        </>
      }
    >
      <InviteCodeForm />
    </AuthLayout>
  );
}
