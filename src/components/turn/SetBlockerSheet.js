import { useTranslation } from 'react-i18next';

import { useTurnMutation } from '../../hooks/useTurnMutation';
import ReasonSheet from './ReasonSheet';

export default function SetBlockerSheet({ turn, ...sheetProps }) {
  const { t } = useTranslation();
  const setBlocker = useTurnMutation('setBlocker', turn.id, t('turn.blocker.saved'));

  return (
    <ReasonSheet
      title={t('turn.blocker.setTitle')}
      message={t('turn.blocker.setMessage')}
      placeholder={t('turn.blocker.example')}
      submitLabel={t('turn.actions.setBlocker')}
      onSave={setBlocker}
      {...sheetProps}
    />
  );
}
