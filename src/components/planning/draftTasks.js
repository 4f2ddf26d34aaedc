import { WORK_TRADES } from '../../config/tasks';

const WORK_ORDER = [...WORK_TRADES, 'inspection'];

/**
 * Returns the tasks of `template` with the user's `edits` applied. `edits` maps a task's key to the
 * fields that the user set; `isIncluded` is true for an added task and false for a removed one. Keys are
 * the same in every template, so edits survive a change of template.
 */
export function listDraftTasks(template, edits) {
  const tasks = [];
  for (const task of template.tasks) {
    tasks.push({ ...task, key: createTaskKey(tasks, task.trade) });
  }
  for (const [key, { trade, isIncluded }] of Object.entries(edits)) {
    if (isIncluded && !tasks.some((task) => task.key === key)) {
      insertTask(tasks, key, trade);
    }
  }
  return tasks.map((task) => ({ ...task, ...edits[task.key] })).filter(({ isIncluded }) => isIncluded !== false);
}

/** Returns the first key for `trade` that none of `tasks` has. */
export function createTaskKey(tasks, trade) {
  const keys = tasks.map(({ key }) => key);
  let index = 0;
  while (keys.includes(`${trade}_${index}`)) {
    index += 1;
  }
  return `${trade}_${index}`;
}

/** Returns whether the user chose a due date that the turn's dates no longer allow. */
export function isDueDateOutOfRange(task, moveOutDate, deadline) {
  return Boolean(task.due_date) && (task.due_date < moveOutDate || task.due_date > deadline);
}

/** Inserts a task in the usual order of work, on the day of the task before it. */
function insertTask(tasks, key, trade) {
  const nextIndex = tasks.findIndex((task) => WORK_ORDER.indexOf(task.trade) > WORK_ORDER.indexOf(trade));
  const { working_day_offset } = tasks[Math.max(0, nextIndex - 1)];
  tasks.splice(nextIndex, 0, { key, trade, scope: '', working_day_offset });
}
