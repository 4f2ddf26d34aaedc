import { useTranslation } from 'react-i18next';

import ConfirmSheet from '../common/ConfirmSheet';

/** Confirms `action` (archive, restore or delete) on the property or unit called `name`. */
export default function RemovalSheet({ action, name, message, onSetArchived, onDelete, onClose }) {
  const { t } = useTranslation();
  const isDeletion = action === 'delete';

  return (
    <ConfirmSheet
      title={t(`properties.confirmTitles.${action}`, { name })}
      message={message}
      confirmLabel={t(`properties.actions.${action}`)}
      isDestructive={isDeletion}
      onConfirm={isDeletion ? onDelete : () => onSetArchived(action === 'archive')}
      onClose={onClose}
    />
  );
}
