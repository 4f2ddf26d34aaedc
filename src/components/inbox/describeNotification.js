import { STATUS_TONES, TRADE_ICONS } from '../../config/tasks';

/** An event without an icon takes its trade's, and one without a tone its status's. */
const EVENT_STYLES = {
  task_assigned: { tone: 'blue', showsDueDate: true },
  task_unassigned: { icon: 'person-remove', tone: 'neutral' },
  task_status_changed: {},
  task_declined: { icon: 'close-circle', tone: 'red' },
  task_reopened: { icon: 'arrow-undo', tone: 'amber', showsDueDate: true },
  task_withdrawn: { icon: 'remove-circle', tone: 'neutral' },
  task_rescheduled: { icon: 'calendar', tone: 'amber', showsDueDate: true },
  task_reminder: { icon: 'alarm', tone: 'amber', showsDueDate: true },
  predecessor_tasks_finished: { icon: 'key', tone: 'green', showsDueDate: true },
  inspection_failed: { icon: 'clipboard', tone: 'red' },
  punch_items_added: { icon: 'list', tone: 'amber' },
  note_added: { icon: 'chatbubble', tone: 'blue' },
  blocker_set: { icon: 'flag', tone: 'red' },
  blocker_cleared: { icon: 'flag', tone: 'green' },
  turn_rescheduled: { icon: 'calendar', tone: 'amber' },
  turn_cancelled: { icon: 'ban', tone: 'neutral' },
  turn_ready: { icon: 'checkmark-circle', tone: 'green' },
};

/**
 * Returns the `icon`, `tone`, `sentence` and `detail` of a notification. An event that only a newer
 * server knows gets a general sentence.
 *
 * @param {import('../../services/apiTypes').components['schemas']['Notification']} notification
 */
export function describeNotification(notification, { t, formatDate }) {
  const { event, params, unit_number: unit } = notification;
  const style = EVENT_STYLES[event];
  if (!style) {
    return { icon: 'notifications', tone: 'neutral', sentence: t('inbox.events.unknown', { unit }), detail: '' };
  }

  const details = [
    style.showsDueDate && t('inbox.due', { date: formatDate(params.due_date) }),
    params.deadline && t('inbox.deadline', { date: formatDate(params.deadline) }),
    params.category && params.category !== 'other' && t(`blockerCategories.${params.category}`),
    params.count && t('inbox.punchItemCount', { count: params.count }),
    params.body && t('inbox.quote', { text: params.body }),
  ];
  return {
    icon: style.icon ?? TRADE_ICONS[params.trade],
    tone: style.tone ?? STATUS_TONES[params.status],
    sentence: t(`inbox.events.${getSentenceKey(notification)}`, {
      unit,
      actor: notification.actor_name || t('common.formerUser'),
      work: params.trade && t(`inbox.work.${params.trade}`),
      status: params.status && t(`statuses.${params.status}`),
    }),
    detail: details.filter(Boolean).join(' · '),
  };
}

function getSentenceKey({ event, params, actor_id: actorId }) {
  if (event === 'task_status_changed' && params.by_assignee) {
    return `task_${params.status}`;
  }
  return event === 'task_reminder' && !actorId ? 'task_not_accepted' : event;
}
