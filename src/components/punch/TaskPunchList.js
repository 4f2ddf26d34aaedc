import { isUnfinished } from '../../config/tasks';
import { useTaskPunchActions } from '../../hooks/usePunchActions';
import { useTaskPunchItems } from '../../hooks/usePunchItems';
import PunchList from './PunchList';

/** A task's punch list, with its heading, for a ScrollContent. */
export default function TaskPunchList({ task, requestedAt }) {
  const items = useTaskPunchItems(task, requestedAt);
  const actions = useTaskPunchActions(task);

  return (
    <PunchList
      source={task}
      items={items}
      actions={actions}
      requestedAt={requestedAt}
      isReadOnly={task.status === 'withdrawn'}
      canAdd={isUnfinished(task)}
    />
  );
}
