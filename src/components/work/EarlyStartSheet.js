import { useTranslation } from 'react-i18next';

import { useFormatter } from '../../hooks/useFormatter';
import ConfirmSheet from '../common/ConfirmSheet';

export default function EarlyStartSheet({ task, actions, isLocked, onClose }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();

  return (
    <ConfirmSheet
      title={t('work.earlyStart.title')}
      message={t('work.earlyStart.message', { number: task.unit_number, date: formatDate(task.move_out_date) })}
      confirmLabel={t('work.earlyStart.confirm')}
      isQueued
      isConfirmDisabled={isLocked}
      onConfirm={() => actions.saveStatus(task, 'started')}
      onClose={onClose}
    />
  );
}
