import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { isUnfinished } from '../config/tasks';
import { useListTasksQuery } from '../store/api/taskApi';
import { walkApi } from '../store/api/walkApi';
import { selectIsOnline } from '../store/slices/connectionSlice';
import { canWalkUnit } from '../utils/taskWalk';
import { useSession } from './useSession';

const MAX_TURN_COUNT = 25;

/**
 * Keeps the user's tasks in the cache, with the walks and rooms of the first turns that the user can walk, so
 * that they are available offline without having been opened.
 */
export function useWalkPrefetch() {
  const dispatch = useDispatch();
  const isOnline = useSelector(selectIsOnline);
  const { role } = useSession();
  const { serializedTurnIds } = useListTasksQuery(undefined, {
    selectFromResult: ({ data }) => ({
      serializedTurnIds: JSON.stringify(listWalkableTurnIds(data?.items ?? [], role)),
    }),
  });

  useEffect(() => {
    if (isOnline) {
      JSON.parse(serializedTurnIds).forEach((turnId) => dispatch(walkApi.util.prefetch('listWalks', turnId)));
    }
  }, [dispatch, isOnline, serializedTurnIds]);
}

function listWalkableTurnIds(tasks, role) {
  const walkableTasks = tasks.filter((task) => isUnfinished(task) && canWalkUnit(task, role));
  return [...new Set(walkableTasks.map((task) => task.turn_id))].slice(0, MAX_TURN_COUNT).sort();
}
