import { useMemo } from 'react';

import { useGetTaskQuery, useListTasksQuery } from '../store/api/taskApi';

/**
 * Returns the query of one task, for QueryContent. The user's task list holds whole tasks, so its copy is
 * used whenever it is the newer one. That also opens a task offline that was never opened before.
 */
export function useTaskQuery(taskId) {
  const taskQuery = useGetTaskQuery(taskId);
  const { currentData: fetchedTask } = taskQuery;
  const { data: list } = useListTasksQuery(undefined, { refetchOnMountOrArgChange: false });

  const currentData = useMemo(() => {
    const listedTask = list?.items.find(({ id }) => id === taskId);
    const isListNewer = listedTask && list.requestedAt > (fetchedTask?.requestedAt ?? 0);
    return isListNewer ? { ...listedTask, requestedAt: list.requestedAt } : fetchedTask;
  }, [fetchedTask, list, taskId]);

  return { ...taskQuery, currentData };
}
