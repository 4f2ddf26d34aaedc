import { useMemo } from 'react';
import { shallowEqual, useSelector } from 'react-redux';

import { isUnfinished } from '../config/tasks';
import { filterUnconfirmedMutations, selectMutations } from '../store/slices/queueSlice';

/**
 * Returns the punch items of `task` with the queued changes applied. An inspection lists all items of its
 * turn. An item with an unsent change has `isPending`.
 */
export function useTaskPunchItems(task, requestedAt) {
  const items = usePunchItems(task.turn_id, task.punch_items, requestedAt);
  const isAttached = (item) => item.trade === task.trade && (item.task_id === task.id || isUnfinished(task));
  return task.trade === 'inspection' ? items : items.filter(isAttached);
}

/** useTaskPunchItems for the data of a turn's query. */
export function useTurnPunchItems(turn) {
  return usePunchItems(turn.id, turn.punch_items, turn.requestedAt);
}

function usePunchItems(turnId, serverItems, requestedAt) {
  const mutations = useSelector(
    (state) =>
      filterUnconfirmedMutations(selectMutations(state), requestedAt).filter((mutation) => mutation.turnId === turnId),
    shallowEqual,
  );
  return useMemo(() => mutations.reduce(applyMutation, serverItems), [mutations, serverItems]);
}

function applyMutation(items, mutation) {
  const isPending = mutation.state === 'pending';
  if (mutation.type === 'updatePunchItem') {
    const { itemId, changes } = mutation.payload;
    return items.map((item) => (item.id === itemId ? { ...item, ...changes, isPending } : item));
  }
  const addedItems = listAddedItems(mutation)
    .filter(({ id }) => !items.some((item) => item.id === id))
    .map((item) => ({ ...item, task_id: null, done: false, needs_assignee: false, photos: [], isPending }));
  return [...items, ...addedItems];
}

/** An item that a queued walk adds has the `walkId` and the `walkPhotoIds` of its walk item. */
function listAddedItems({ id, type, payload }) {
  switch (type) {
    case 'addPunchItem':
      return [{ id, description: payload.description, trade: payload.trade, resident_damage: payload.residentDamage }];
    case 'saveWalk':
      return payload.items
        .filter((walkItem) => walkItem.punch_item)
        .map((walkItem) => ({
          ...walkItem.punch_item,
          resident_damage: walkItem.resident_damage,
          walkId: id,
          walkPhotoIds: walkItem.photo_ids,
        }));
    default:
      return [];
  }
}
