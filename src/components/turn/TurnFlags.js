import { useTranslation } from 'react-i18next';

import { OPEN_STAGES } from '../../config/turns';
import Badge from '../common/Badge';
import RiskBadge from './RiskBadge';

/** The badges of a Turn or a BoardTurn, without one that another already implies. */
export default function TurnFlags({ turn }) {
  const { t } = useTranslation();
  const isOverdue = turn.days_overdue > 0;
  const isMoveInAtRisk = turn.risk === 'move_in_at_risk';
  const isPreLeased = Boolean(turn.lease_date) && OPEN_STAGES.includes(turn.stage);

  function renderLeaseBadge() {
    if (turn.lease_date < turn.today) {
      return <Badge tone="red" icon="key" label={t('turn.leaseDatePassed')} />;
    }
    return isMoveInAtRisk ? (
      <RiskBadge risk={turn.risk} />
    ) : (
      <Badge tone="blue" icon="key" label={t('board.flags.pre_leased')} />
    );
  }

  return (
    <>
      {isOverdue && <Badge tone="red" icon="alert-circle" label={t('turn.overdue', { count: turn.days_overdue })} />}
      {turn.risk && !isOverdue && !isMoveInAtRisk && <RiskBadge risk={turn.risk} />}
      {isPreLeased && renderLeaseBadge()}
    </>
  );
}
