import { useTranslation } from 'react-i18next';

import { TRADE_ICONS } from '../../config/tasks';
import { useFormatter } from '../../hooks/useFormatter';
import { useMembers } from '../../hooks/useMembers';
import { countDays } from '../../utils/dates';

/** Returns a function that gives the `{ icon, tone, title, detail }` of one cause of a blocker. */
export function useCauseDescription() {
  const { t } = useTranslation();
  const { formatDate, formatElapsedTime } = useFormatter();
  const { getMemberName } = useMembers();

  function describeForecast({ risk, forecast_ready_date: forecastDate, lease_date: leaseDate, deadline }) {
    const isMoveIn = risk === 'move_in_at_risk';
    const dates = {
      forecast: formatDate(forecastDate, 'short'),
      limit: formatDate(isMoveIn ? leaseDate : deadline, 'short'),
    };
    return { icon: isMoveIn ? 'key' : 'time', tone: 'amber', title: t(`schedule.causes.${risk}`, dates) };
  }

  return function describeCause(blocker, cause) {
    const { kind, task, reason } = cause;
    const name = getMemberName(cause.actor_id ?? task?.assignee_id);
    const elapsed = cause.occurred_at && formatElapsedTime(cause.occurred_at);
    const common = task && {
      icon: TRADE_ICONS[task.trade],
      tone: 'amber',
      title: t(`schedule.causes.${kind}`, { trade: t(`trades.${task.trade}`), name }),
    };

    switch (kind) {
      case 'forecast':
        return describeForecast(blocker);
      case 'punch_item_unassigned':
        return { icon: 'list', tone: 'amber', title: t('schedule.causes.punch_item_unassigned') };
      case 'blocked': {
        const category = (cause.category !== 'other' || !reason) && t(`blockerCategories.${cause.category}`);
        return {
          icon: 'flag',
          tone: 'red',
          title: [category, reason].filter(Boolean).join(': '),
          detail: t('schedule.causes.flaggedBy', { name, elapsed }),
        };
      }
      case 'task_declined':
        return { ...common, tone: 'red', detail: reason ? `“${reason}” · ${elapsed}` : elapsed };
      case 'task_not_started':
        return {
          ...common,
          detail: t('schedule.causes.dueDaysAgo', { name, count: countDays(task.due_date, blocker.today) }),
        };
      default:
        return common;
    }
  };
}
