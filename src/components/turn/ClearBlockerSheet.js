import { useTranslation } from 'react-i18next';

import { useClearBlockerMutation } from '../../store/api/turnApi';
import ReasonSheet from './ReasonSheet';
import { describeBlocker } from './turnText';

export default function ClearBlockerSheet({ turn, ...sheetProps }) {
  const { t } = useTranslation();
  const [clearBlocker] = useClearBlockerMutation();

  return (
    <ReasonSheet
      title={t('turn.blocker.clearTitle')}
      message={turn.blocked && describeBlocker(turn, t)}
      submitLabel={t('turn.actions.clearBlocker')}
      isReasonRequired={false}
      onSave={({ reason }) => clearBlocker({ turnId: turn.id, reason: reason || undefined }).unwrap()}
      {...sheetProps}
    />
  );
}
