import { useTranslation } from 'react-i18next';

import { useRetractNoteMutation } from '../../store/api/noteApi';
import ConfirmSheet from '../common/ConfirmSheet';

export default function RetractNoteSheet({ note, onClose }) {
  const { t } = useTranslation();
  const [retractNote] = useRetractNoteMutation();

  return (
    <ConfirmSheet
      title={t('note.deleteTitle')}
      message={t('note.deleteMessage')}
      confirmLabel={t('note.confirmDelete')}
      isDestructive
      onConfirm={() => retractNote({ noteId: note.id, turnId: note.turn_id }).unwrap()}
      onClose={onClose}
    />
  );
}
