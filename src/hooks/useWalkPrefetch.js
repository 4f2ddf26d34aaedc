import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { isUnfinished } from '../config/tasks';
import { walkApi } from '../store/api/walkApi';
import { selectIsOnline } from '../store/slices/connectionSlice';
import { canWalkUnit } from '../utils/taskWalk';
import { useSession } from './useSession';

const MAX_TURN_COUNT = 25;

/**
 * Keeps the walks and rooms of the first turns that the user can walk among `tasks` in the cache, so that
 * they are available offline without having been opened.
 */
export function useWalkPrefetch(tasks = []) {
  const dispatch = useDispatch();
  const isOnline = useSelector(selectIsOnline);
  const { role } = useSession();
  const walkableTasks = tasks.filter((task) => isUnfinished(task) && canWalkUnit(task, role));
  const serializedTurnIds = JSON.stringify(
    [...new Set(walkableTasks.map((task) => task.turn_id))].slice(0, MAX_TURN_COUNT).sort(),
  );

  useEffect(() => {
    if (isOnline) {
      JSON.parse(serializedTurnIds).forEach((turnId) => dispatch(walkApi.util.prefetch('listWalks', turnId)));
    }
  }, [dispatch, isOnline, serializedTurnIds]);
}
