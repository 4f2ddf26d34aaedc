import NoteSheet from '../note/NoteSheet';
import AddTaskSheet from './AddTaskSheet';
import AdvanceSheet from './AdvanceSheet';
import CancelTurnSheet from './CancelTurnSheet';
import ClearBlockerSheet from './ClearBlockerSheet';
import DeadlineSheet from './DeadlineSheet';
import LeaseDateSheet from './LeaseDateSheet';
import RentSheet from './RentSheet';
import RescheduleSheet from './RescheduleSheet';
import RollbackSheet from './RollbackSheet';
import SetBlockerSheet from './SetBlockerSheet';
import TaskEditSheet from './TaskEditSheet';

const FORM_SHEETS = {
  addTask: AddTaskSheet,
  advance: AdvanceSheet,
  cancel: CancelTurnSheet,
  clearBlocker: ClearBlockerSheet,
  deadline: DeadlineSheet,
  lease: LeaseDateSheet,
  rent: RentSheet,
  rollback: RollbackSheet,
  setBlocker: SetBlockerSheet,
};

/**
 * The sheet of the action `name` on `turn`. The task action takes `taskId` and may take `initialEditName`;
 * advance and rollback take `stage`.
 */
export default function TurnActionSheet({ name, taskId, initialEditName, ...sheetProps }) {
  const { turn, onClose } = sheetProps;

  switch (name) {
    case 'task':
      return <TaskEditSheet turnId={turn.id} taskId={taskId} initialEditName={initialEditName} onClose={onClose} />;
    case 'note':
      return (
        <NoteSheet
          turnId={turn.id}
          unitNumber={turn.unit_number}
          selectableTasks={turn.tasks.filter((task) => task.status !== 'withdrawn')}
          onClose={onClose}
        />
      );
    case 'reschedule':
    case 'holdover':
    case 'moveOut':
      return <RescheduleSheet mode={name} {...sheetProps} />;
    default: {
      const ActionSheet = FORM_SHEETS[name];
      return <ActionSheet {...sheetProps} />;
    }
  }
}
