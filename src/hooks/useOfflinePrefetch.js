import { useListPropertiesQuery } from '../store/api/propertyApi';
import { useListTasksQuery } from '../store/api/taskApi';
import { createBoardParams, DEFAULT_FILTERS, listVisibleStages } from '../utils/boardFilters';
import { useBoardColumns } from './useBoardColumns';
import { usePreference } from './usePreference';
import { useSession } from './useSession';
import { useWalkPrefetch } from './useWalkPrefetch';

/** Keeps the data that has to open offline in the cache, whichever screens the user visits. */
export function useOfflinePrefetch() {
  const { isManager } = useSession();
  const [filters] = usePreference('boardFilters', DEFAULT_FILTERS);
  const [propertyId] = usePreference('propertyId', null);

  useWalkPrefetch(useListTasksQuery().currentData?.items);
  useListPropertiesQuery(undefined, { skip: !isManager });
  useBoardColumns(isManager ? listVisibleStages(filters) : [], createBoardParams(filters, propertyId));
}
