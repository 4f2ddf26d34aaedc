import { useMemo } from 'react';
import { useSelector } from 'react-redux';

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
    const statusMutations = filterUnconfirmedMutations(mutations, requestedAt).filter(
      ({ type }) => type === 'updateTaskStatus',
    );
    return statusMutations.length === 0 ? tasks : tasks.map((task) => statusMutations.reduce(applyStatus, task));
  }, [tasks, mutations, requestedAt]);
}

/** A queued status never hides a later one of the server's. */
function applyStatus(task, { state, occurredAt, payload: { taskId, status, reason = '' } }) {
  if (taskId !== task.id || !NEXT_STATUSES[task.status].includes(status)) {
    return task;
  }
  const statusFields = {
    started: { started_at: occurredAt },
    finished: { started_at: task.started_at ?? occurredAt, finished_at: occurredAt },
    declined: { assignee_id: null, assignee_name: '', declined_by_name: task.assignee_name, decline_reason: reason },
  }[status];
  return { ...task, ...statusFields, status, isPending: state === 'pending' };
}
