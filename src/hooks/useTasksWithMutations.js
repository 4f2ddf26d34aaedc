import { useMemo } from 'react';
import { useSelector } from 'react-redux';

import { isUnfinished } from '../config/tasks';
import { filterUnconfirmedMutations, selectMutations } from '../store/slices/queueSlice';

/** The statuses that can follow each status. A worker takes one step at a time, and a manager may skip steps. */
export const NEXT_STATUSES = {
  assigned: ['accepted', 'started', 'finished', 'declined'],
  accepted: ['started', 'finished', 'declined'],
  started: ['finished'],
  finished: [],
  declined: [],
  withdrawn: [],
};

/**
 * Returns `tasks`, each a Task or a TurnTask, with the queued status changes applied. A task whose change
 * is not sent yet has `isPending`. An unchanged task keeps its identity.
 */
export function useTasksWithMutations(tasks, requestedAt) {
  const mutations = useSelector(selectMutations);

  return useMemo(() => {
    const taskMutations = filterUnconfirmedMutations(mutations, requestedAt).filter(
      ({ type }) => type === 'updateTaskStatus' || type === 'failInspection',
    );
    return taskMutations.length === 0 ? tasks : tasks.map((task) => taskMutations.reduce(applyMutation, task));
  }, [tasks, mutations, requestedAt]);
}

function applyMutation(task, { type, state, occurredAt, payload: { taskId, status, reason = '' } }) {
  if (taskId !== task.id) {
    return task;
  }
  const isPending = state === 'pending';
  if (type === 'failInspection') {
    return isUnfinished(task) ? { ...task, inspection_failed_at: occurredAt, isPending } : task;
  }
  // A queued status never hides a later one of the server's.
  if (!NEXT_STATUSES[task.status].includes(status)) {
    return task;
  }
  const statusFields = {
    started: { started_at: occurredAt },
    finished: { started_at: task.started_at ?? occurredAt, finished_at: occurredAt, inspection_failed_at: null },
    declined: { assignee_id: null, assignee_name: '', declined_by_name: task.assignee_name, decline_reason: reason },
  }[status];
  return { ...task, ...statusFields, status, isPending };
}
