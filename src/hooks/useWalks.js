import { shallowEqual, useSelector } from 'react-redux';

import { useListWalksQuery } from '../store/api/walkApi';
import { filterUnconfirmedMutations, selectMutations } from '../store/slices/queueSlice';

/**
 * Returns a turn's `query`, its `walks` (newest first, including queued ones, which have `isPending` while
 * unsent) and the `unconfirmedMutations` that saved a walk of any turn after the query's data was requested.
 */
export function useWalks(turnId) {
  const query = useListWalksQuery(turnId);
  const { items: serverWalks = [], requestedAt = 0 } = query.currentData ?? {};
  const unconfirmedMutations = useSelector(
    (state) =>
      filterUnconfirmedMutations(selectMutations(state), requestedAt).filter(({ type }) => type === 'saveWalk'),
    shallowEqual,
  );
  const queuedWalks = unconfirmedMutations
    .filter((mutation) => mutation.turnId === turnId && !serverWalks.some(({ id }) => id === mutation.id))
    .map(convertMutation)
    .reverse();
  return { query, walks: [...queuedWalks, ...serverWalks], unconfirmedMutations };
}

function convertMutation({ id, state, userId, unitNumber, occurredAt, payload }) {
  return {
    id,
    kind: payload.kind,
    unit_number: unitNumber,
    walked_by: userId,
    walked_at: occurredAt,
    items: payload.items.map((item) => ({ ...item, photos: [] })),
    isPending: state === 'pending',
  };
}
