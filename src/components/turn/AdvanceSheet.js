import { useTranslation } from 'react-i18next';

import { isUnfinished } from '../../config/tasks';
import { useTurnMutation } from '../../hooks/useTurnMutation';
import Banner from '../common/Banner';
import ReasonSheet from './ReasonSheet';
import UnfinishedWork from './UnfinishedWork';

export default function AdvanceSheet({ turn, stage, ...sheetProps }) {
  const { t } = useTranslation();
  const advanceTurn = useTurnMutation('advanceTurn', turn.id, t('turn.stageChanged'));
  const isReady = stage === 'ready';
  const hasUnfinishedWork = turn.tasks.some(isUnfinished) || turn.punch_items.some((item) => !item.done);
  const label = t(`turn.advance.${stage}.action`);

  return (
    <ReasonSheet
      title={label}
      message={t(`turn.advance.${stage}.message`)}
      submitLabel={label}
      isReasonRequired={isReady && hasUnfinishedWork}
      onSave={({ reason }, idempotencyKey) => advanceTurn({ stage, reason }, idempotencyKey)}
      {...sheetProps}
    >
      {isReady && Boolean(turn.lease_date) && <Banner icon="key" message={t('turn.lease.closes')} />}
      {isReady && <UnfinishedWork turn={turn} />}
    </ReasonSheet>
  );
}
