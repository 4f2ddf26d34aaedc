import { lruMemoize } from '@reduxjs/toolkit';

import { addDays } from '../../utils/dates';
import { isOverdue } from './taskText';

const GROUP_ORDER = ['overdue', 'today', 'tomorrow', 'later', 'finished'];

// Date arithmetic is slow, and properties in different time zones have at most two values of `today`.
const getTomorrow = lruMemoize((today) => addDays(today, 1), { maxSize: 2 });

/**
 * Turns `tasks`, which are in the order of their due dates, into list rows: each group's header
 * `{ id, name, date, count }`, then its `{ id, task }` rows. Each later date is a group of its own.
 */
export function buildTaskRows(tasks) {
  const groupsById = new Map();
  for (const task of tasks.filter(({ status }) => status !== 'declined')) {
    const name = getGroupName(task);
    const id = name === 'later' ? task.due_date : name;
    const group = groupsById.get(id) ?? { id, name, date: task.due_date, tasks: [] };
    group.tasks.push(task);
    groupsById.set(id, group);
  }
  groupsById.get('finished')?.tasks.sort((a, b) => Date.parse(b.finished_at) - Date.parse(a.finished_at));

  return [...groupsById.values()]
    .sort((a, b) => GROUP_ORDER.indexOf(a.name) - GROUP_ORDER.indexOf(b.name))
    .flatMap(({ tasks: groupTasks, ...header }) => [
      { ...header, count: groupTasks.length },
      ...groupTasks.map((task) => ({ id: task.id, task })),
    ]);
}

function getGroupName(task) {
  if (task.status === 'finished') {
    return 'finished';
  }
  if (isOverdue(task)) {
    return 'overdue';
  }
  if (task.due_date === task.today) {
    return 'today';
  }
  return task.due_date === getTomorrow(task.today) ? 'tomorrow' : 'later';
}
