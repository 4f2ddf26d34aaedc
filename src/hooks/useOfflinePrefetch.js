import { useListTasksQuery } from '../store/api/taskApi';
import { useWalkPrefetch } from './useWalkPrefetch';

/** Keeps the data that has to open offline in the cache, whichever screens the user visits. */
export function useOfflinePrefetch() {
  useWalkPrefetch(useListTasksQuery().currentData?.items);
}
