import { CLOSED_STAGES } from '../../config/turns';
import { usePunchActions } from '../../hooks/usePunchActions';
import { useTurnPunchItems } from '../../hooks/usePunchItems';
import AssignPunchItemButton from './AssignPunchItemButton';
import PunchList from './PunchList';

/** A manager's punch list, with its heading, for a ScrollContent. `turn` is query data, with its `requestedAt`. */
export default function TurnPunchList({ turn }) {
  const items = useTurnPunchItems(turn);
  const actions = usePunchActions({ turnId: turn.id, unitNumber: turn.unit_number });
  const isClosed = CLOSED_STAGES.includes(turn.stage);

  const getRowProps = (item) => ({
    assigneeName: turn.tasks.find(({ id, trade }) => id === item.task_id && trade === item.trade)?.assignee_name,
    assignButton: <AssignPunchItemButton turn={turn} item={item} />,
  });

  return (
    <PunchList
      source={turn}
      items={items}
      actions={actions}
      requestedAt={turn.requestedAt}
      isReadOnly={isClosed}
      canAdd={!isClosed}
      getRowProps={getRowProps}
    />
  );
}
