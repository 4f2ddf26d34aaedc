import { isUnfinished } from '../../config/tasks';
import { countDays } from '../../utils/dates';

/** "Unit 312 · Maintenance" */
export function formatTaskTitle(t, task) {
  return `${t('common.unit', { number: task.unit_number })} · ${t(`trades.${task.trade}`)}`;
}

export function isOverdue(task) {
  return isUnfinished(task) && task.due_date < task.today;
}

/** Returns whether the unit is free for a task that is yet to start, as `{ name, tone }`, or null for any other task. */
export function getReadiness(task) {
  if (task.status !== 'assigned' && task.status !== 'accepted') {
    return null;
  }
  if (task.today < task.move_out_date) {
    return { name: 'occupied', tone: 'amber' };
  }
  return task.predecessor_tasks_finished ? { name: 'available', tone: 'green' } : { name: 'waiting', tone: 'neutral' };
}

/** Returns the props of a Badge for each thing that is unusual about an unfinished task. */
export function listTaskFlags(t, task) {
  if (!isUnfinished(task)) {
    return [];
  }
  const overdueLabel = t('work.flags.overdue', { count: countDays(task.due_date, task.today) });
  return [
    isOverdue(task) && { tone: 'red', icon: 'alert-circle', label: overdueLabel },
    task.rework_count > 0 && { tone: 'amber', icon: 'arrow-undo', label: t('work.flags.rework') },
    task.inspection_failed_at && { tone: 'amber', icon: 'close-circle', label: t('work.flags.inspectionFailed') },
  ].filter(Boolean);
}
