import { useDoubleTapLock } from '../../hooks/useDoubleTapLock';
import FailInspectionSheet from '../punch/FailInspectionSheet';
import DeclineSheet from './DeclineSheet';
import EarlyStartSheet from './EarlyStartSheet';
import FinishSheet from './FinishSheet';
import ProblemSheet from './ProblemSheet';
import RecordStatusSheet from './RecordStatusSheet';

const SHEETS = {
  decline: DeclineSheet,
  earlyStart: EarlyStartSheet,
  failInspection: FailInspectionSheet,
  finish: FinishSheet,
  problem: ProblemSheet,
  recordStatus: RecordStatusSheet,
};

/** Renders the sheet that `actions`, a result of useTaskActions, has open. A sheet `isLocked` against a double tap. */
export default function TaskActionSheet({ task, requestedAt, actions }) {
  const isLocked = useDoubleTapLock(actions.sheet?.openedAt ?? 0);

  if (!actions.sheet) {
    return null;
  }
  const OpenSheet = SHEETS[actions.sheet.name];
  return (
    <OpenSheet
      task={task}
      requestedAt={requestedAt}
      actions={actions}
      isLocked={isLocked}
      onClose={actions.closeSheet}
    />
  );
}
