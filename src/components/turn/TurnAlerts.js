import { useTranslation } from 'react-i18next';

import { isUnfinished, TRADE_ICONS } from '../../config/tasks';
import { useFormatter } from '../../hooks/useFormatter';
import AlertCard from './AlertCard';
import { describeBlocker, describeForecast } from './turnText';

export default function TurnAlerts({ turn, onOpenSheet }) {
  const { t } = useTranslation();
  const { formatDate, formatTimestamp } = useFormatter();
  const isAtRisk = turn.risk === 'at_risk' || turn.risk === 'move_in_at_risk';
  const declinedTasks = turn.tasks.filter(({ status }) => status === 'declined');
  const rescheduleAction = { label: t('turn.actions.reschedule'), onPress: () => onOpenSheet('reschedule') };

  return (
    <>
      {turn.blocked && (
        <AlertCard
          icon="flag"
          tone="red"
          title={describeBlocker(turn, t)}
          detail={`${turn.blocked_by_name || t('common.formerUser')} · ${formatTimestamp(turn.blocked_at, turn.time_zone)}`}
          action={{
            label: t('turn.blocker.clear'),
            'aria-label': t('turn.actions.clearBlocker'),
            onPress: () => onOpenSheet('clearBlocker'),
          }}
        />
      )}
      {declinedTasks.map((task) => (
        <AlertCard
          key={task.id}
          icon={TRADE_ICONS[task.trade]}
          tone="red"
          title={t('schedule.causes.task_declined', {
            trade: t(`trades.${task.trade}`),
            name: task.declined_by_name || t('common.formerUser'),
          })}
          detail={task.decline_reason && t('audit.quote', { text: task.decline_reason })}
          action={{
            label: t('turn.task.reassign'),
            onPress: () => onOpenSheet('task', { taskId: task.id, initialEditName: 'assignee' }),
          }}
        />
      ))}
      {(isAtRisk || turn.delay) && (
        <AlertCard
          icon="time"
          tone="amber"
          action={turn.tasks.some(isUnfinished) && rescheduleAction}
          {...describeForecast(turn, t, formatDate)}
        />
      )}
      {turn.stage === 'ready' && (
        <AlertCard
          icon="key"
          tone="green"
          title={t('turn.lease.readyTitle')}
          detail={t('turn.lease.readyDetail')}
          action={{ label: t('turn.lease.enter'), onPress: () => onOpenSheet('lease') }}
        />
      )}
    </>
  );
}
