import { isUnfinished } from '../../config/tasks';

export const NO_FILTER = { trades: [], assigneeIds: [] };

export function isFilterActive({ trades, assigneeIds }) {
  return trades.length > 0 || assigneeIds.length > 0;
}

function matchesFilter(task, { trades, assigneeIds }) {
  return (
    (trades.length === 0 || trades.includes(task.trade)) &&
    (assigneeIds.length === 0 || assigneeIds.includes(task.assignee_id))
  );
}

export function filterBlockers(blockers, filter) {
  if (!isFilterActive(filter)) {
    return blockers;
  }
  const hasMatchingTask = ({ causes }) => causes.some(({ task }) => task && matchesFilter(task, filter));
  return {
    items: blockers.items.filter(hasMatchingTask),
    at_risk_items: blockers.at_risk_items.filter(hasMatchingTask),
    daily_loss_cents: null,
  };
}

export function filterWeek(week, filter) {
  if (!isFilterActive(filter)) {
    return week;
  }
  return {
    ...week,
    items: week.items.map((turn) => ({ ...turn, tasks: turn.tasks.filter((task) => matchesFilter(task, filter)) })),
  };
}

/** Returns the move-outs and move-ins of `date` as `{ kind, turn }`. */
export function listMoves(week, date) {
  return [
    ...week.items.filter((turn) => turn.move_out_date === date).map((turn) => ({ kind: 'moveOut', turn })),
    ...week.items.filter((turn) => turn.lease_date === date).map((turn) => ({ kind: 'moveIn', turn })),
  ];
}

/**
 * Groups the tasks of `date` as `{ assigneeId, jobs: [{ turn, task }] }`: unassigned ones first, then by
 * name. Today also has the unfinished tasks of earlier dates.
 */
export function groupJobsByAssignee(week, date, getMemberName) {
  const isOnDate = (task) =>
    task.due_date === date || (date === week.today && task.due_date < date && isUnfinished(task));
  const jobs = week.items.flatMap((turn) => turn.tasks.filter(isOnDate).map((task) => ({ turn, task })));
  const getSortName = (assigneeId) => (assigneeId ? getMemberName(assigneeId) : '');

  return [...new Set(jobs.map(({ task }) => task.assignee_id))]
    .sort((a, b) => getSortName(a).localeCompare(getSortName(b)))
    .map((assigneeId) => ({ assigneeId, jobs: jobs.filter(({ task }) => task.assignee_id === assigneeId) }));
}
