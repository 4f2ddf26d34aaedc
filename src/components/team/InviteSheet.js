import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useRevokeInviteMutation } from '../../store/api/teamApi';
import { showToast } from '../../utils/toast';
import Button from '../common/Button';
import ConfirmSheet from '../common/ConfirmSheet';
import Sheet from '../common/Sheet';
import InviteDetails from './InviteDetails';

/** Passes a pending invite on again, or revokes it. */
export default function InviteSheet({ invite, properties, onClose }) {
  const { t } = useTranslation();
  const [revokeInvite] = useRevokeInviteMutation();
  const [isRevoking, setIsRevoking] = useState(false);

  async function confirmRevocation() {
    await revokeInvite(invite.id).unwrap();
    showToast(t('team.invite.revoked'));
  }

  if (isRevoking) {
    return (
      <ConfirmSheet
        isDestructive
        title={t('team.invite.revokeTitle')}
        message={t('team.invite.revokeMessage', { code: invite.code })}
        confirmLabel={t('team.invite.revoke')}
        onConfirm={confirmRevocation}
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet
      title={t('team.invite.pending')}
      onClose={onClose}
      footer={<Button variant="dangerLink" label={t('team.invite.revoke')} onPress={() => setIsRevoking(true)} />}
    >
      <InviteDetails invite={invite} properties={properties} />
    </Sheet>
  );
}
