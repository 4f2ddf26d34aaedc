import { useMemo } from 'react';
import { useSelector } from 'react-redux';

import { useGetAccountQuery } from '../store/api/accountApi';
import { filterUnconfirmedMutations, selectMutations } from '../store/slices/queueSlice';

/**
 * Returns `serverNotes` followed by the queued notes, oldest first, as audit entries. A note that is not
 * sent yet has `isPending`. Without `taskId`, it adds every queued note of the turn.
 */
export function useNotes(serverNotes, { turnId, taskId, requestedAt }) {
  const mutations = useSelector(selectMutations);
  const authorName = useGetAccountQuery().data?.user.display_name ?? '';

  return useMemo(() => {
    const queuedNotes = filterUnconfirmedMutations(mutations, requestedAt)
      .filter((mutation) => mutation.type === 'addNote' && mutation.turnId === turnId)
      .filter(({ payload }) => !taskId || payload.taskId === taskId)
      .filter(({ id }) => !serverNotes.some((note) => note.id === id))
      .map((mutation) => convertToAuditEntry(mutation, authorName));
    return queuedNotes.length === 0 ? serverNotes : [...serverNotes, ...queuedNotes];
  }, [serverNotes, mutations, turnId, taskId, requestedAt, authorName]);
}

function convertToAuditEntry({ id, turnId, userId, state, occurredAt, sentAt, payload }, authorName) {
  return {
    id,
    turn_id: turnId,
    task_id: payload.taskId,
    actor_id: userId,
    actor_name: authorName,
    kind: 'note',
    code: 'note_added',
    params: {},
    body: payload.body,
    retracted: false,
    occurred_at: occurredAt,
    created_at: new Date(sentAt ?? occurredAt).toISOString(),
    isPending: state === 'pending',
  };
}
