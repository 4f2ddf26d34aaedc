import { useMemo } from 'react';
import { useSelector } from 'react-redux';

import { filterUnconfirmedMutations, selectMutations } from '../store/slices/queueSlice';

/** A queued status applies only on top of these statuses, so it never hides a later state of the server's. */
const PREVIOUS_STATUSES = {
  accepted: ['assigned'],
  declined: ['assigned', 'accepted'],
  started: ['assigned', 'accepted'],
  finished: ['assigned', 'accepted', 'started'],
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

function applyStatus(task, { state, occurredAt, payload: { taskId, status, reason = '' } }) {
  if (taskId !== task.id || !PREVIOUS_STATUSES[status].includes(task.status)) {
    return task;
  }
  const statusFields = {
    started: { started_at: occurredAt },
    finished: { started_at: task.started_at ?? occurredAt, finished_at: occurredAt },
    declined: { assignee_id: null, assignee_name: '', declined_by_name: task.assignee_name, decline_reason: reason },
  }[status];
  return { ...task, ...statusFields, status, isPending: state === 'pending' };
}
