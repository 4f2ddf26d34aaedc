import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useState } from 'react';

/**
 * Returns the board's current stage and its setter. The route's `stage` param selects a stage once. A new
 * `filterKey` selects the first of `columns` that has turns, and a refetch never changes the selection.
 */
export function useSelectedStage(stages, columns, filterKey) {
  const navigation = useNavigation();
  const requestedStage = useRoute().params?.stage;
  const [selection, setSelection] = useState(null);

  const storedStage = selection?.filterKey === filterKey ? selection.stage : undefined;
  const stage =
    stages.find((candidate) => candidate === requestedStage) ??
    storedStage ??
    columns?.find((column) => column.turn_count > 0)?.stage;
  if (stage !== storedStage) {
    setSelection({ filterKey, stage });
  }

  useEffect(() => {
    if (requestedStage) {
      navigation.setParams({ stage: undefined });
    }
  }, [navigation, requestedStage]);

  return [stage ?? stages[0], (nextStage) => setSelection({ filterKey, stage: nextStage })];
}
