import { createBoardParams, DEFAULT_FILTERS, listVisibleStages } from '../utils/boardFilters';
import { useBoardQueries } from './useBoardColumns';
import { usePreference } from './usePreference';
import { usePropertyFilter } from './usePropertyFilter';
import { useSession } from './useSession';
import { useWalkPrefetch } from './useWalkPrefetch';

const selectNothing = () => ({});

/**
 * Keeps the data that has to open offline in the cache, whichever screens the user visits. Its caller is the
 * navigator, so the refetch of a board or a task list must not re-render it.
 */
export function useOfflinePrefetch() {
  const { isManager } = useSession();
  const [filters] = usePreference('boardFilters', DEFAULT_FILTERS);
  const { propertyId } = usePropertyFilter({ skip: !isManager });

  useWalkPrefetch();
  useBoardQueries(isManager ? listVisibleStages(filters) : [], createBoardParams(filters, propertyId), {
    selectFromResult: selectNothing,
  });
}
