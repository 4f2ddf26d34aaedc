import { useTranslation } from 'react-i18next';

import { useTurnMutation } from '../../hooks/useTurnMutation';
import Banner from '../common/Banner';
import ReasonSheet from './ReasonSheet';

/** Rolls back to `stage`, unless someone else changes the turn's stage while the sheet is open. */
export default function RollbackSheet({ turn, stage, ...sheetProps }) {
  const { t } = useTranslation();
  const rollBackTurn = useTurnMutation('rollBackTurn', turn.id, t('turn.stageChanged'));
  const hasStageChanged = turn.rollback_stage !== stage;

  return (
    <ReasonSheet
      title={t('turn.rollback.action', { stage: t(`stages.${stage}`) })}
      message={t([`turn.rollback.messages.${turn.stage}`, 'turn.rollback.messages.default'])}
      submitLabel={t('turn.rollback.submit')}
      isSubmitDisabled={hasStageChanged}
      onSave={rollBackTurn}
      {...sheetProps}
    >
      {hasStageChanged && <Banner tone="red" message={t('errors.stage_changed')} />}
    </ReasonSheet>
  );
}
