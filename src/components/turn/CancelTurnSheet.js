import { useTranslation } from 'react-i18next';

import { useTurnMutation } from '../../hooks/useTurnMutation';
import ReasonSheet from './ReasonSheet';

export default function CancelTurnSheet({ turn, ...sheetProps }) {
  const { t } = useTranslation();
  const cancelTurn = useTurnMutation('cancelTurn', turn.id, t('turn.cancel.saved'));

  return (
    <ReasonSheet
      title={t('turn.cancel.title')}
      message={t('turn.cancel.message')}
      placeholder={t('turn.cancel.example')}
      submitLabel={t('turn.actions.cancel')}
      isDestructive
      onSave={cancelTurn}
      {...sheetProps}
    />
  );
}
