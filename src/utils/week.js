import { addDays } from './dates';

export function listWeekDates(startDate) {
  return Array.from({ length: 7 }, (_, dayOffset) => addDays(startDate, dayOffset));
}

/**
 * Arranges a week as units by dates. It keeps the dates that are working days or have work, and the turns
 * that have work. Each row's `cells` hold the tasks of `dates`.
 */
export function buildWeekGrid(week) {
  const dueDates = new Set(week.items.flatMap((turn) => turn.tasks.map((task) => task.due_date)));
  const dates = listWeekDates(week.start_date).filter(
    (date) => week.working_dates.includes(date) || dueDates.has(date),
  );
  const rows = week.items
    .map((turn) => ({
      id: turn.turn_id,
      turn,
      cells: dates.map((date) => turn.tasks.filter((task) => task.due_date === date)),
    }))
    .filter(({ cells }) => cells.some((tasks) => tasks.length > 0));
  return { dates, rows };
}
