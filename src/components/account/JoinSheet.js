import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import InviteCodeForm from '../auth/InviteCodeForm';
import Sheet from '../common/Sheet';

export default function JoinSheet({ displayName, onClose }) {
  const { t } = useTranslation();
  const [isDirty, setIsDirty] = useState(false);

  return (
    <Sheet
      title={t('account.organizations.join')}
      subtitle={t('account.organizations.joinHint')}
      isDirty={isDirty}
      onClose={onClose}
    >
      <InviteCodeForm displayName={displayName} onDirtyChange={setIsDirty} onJoined={onClose} />
    </Sheet>
  );
}
