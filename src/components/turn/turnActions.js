import { isUnfinished } from '../../config/tasks';
import { OPEN_STAGES } from '../../config/turns';

const NEXT_WORK_STAGES = { notice: 'vacant', vacant: 'in_progress', in_progress: 'inspection' };

/**
 * Returns the MenuSheet actions that apply to `turn`, with `extraActions` before the destructive one.
 * `openSheet(name, props)` opens a TurnActionSheet.
 */
export function listTurnActions(turn, t, openSheet, extraActions) {
  const isOpen = OPEN_STAGES.includes(turn.stage);
  const nextStage = NEXT_WORK_STAGES[turn.stage];
  const rollbackStage = turn.rollback_stage;

  const createAction = (name, icon) => ({ label: t(`turn.actions.${name}`), icon, onPress: () => openSheet(name) });
  const createAdvanceAction = (stage, icon) => ({
    label: t(`turn.advance.${stage}.action`),
    icon,
    onPress: () => openSheet('advance', { stage }),
  });

  const stageActions = [
    nextStage && createAdvanceAction(nextStage, 'arrow-forward-circle'),
    isOpen && turn.stage !== 'ready' && createAdvanceAction('ready', 'checkmark-circle'),
    rollbackStage && {
      label: t('turn.rollback.action', { stage: t(`stages.${rollbackStage}`) }),
      icon: 'arrow-undo',
      onPress: () => openSheet('rollback', { stage: rollbackStage }),
    },
    isOpen && createAction(turn.blocked ? 'clearBlocker' : 'setBlocker', 'flag'),
  ];
  const editActions = [
    turn.stage !== 'cancelled' && {
      label: turn.lease_date ? t('turn.lease.change') : t('turn.lease.enter'),
      icon: 'key',
      onPress: () => openSheet('lease'),
    },
    turn.tasks.some(isUnfinished) && createAction('reschedule', 'calendar'),
    isOpen && turn.days_since_move_out >= 0 && createAction('holdover', 'home'),
    isOpen && { ...createAction('moveOut', 'exit'), subtitle: t('turn.actions.moveOutHint') },
    isOpen && createAction('deadline', 'alarm'),
    createAction('rent', 'cash'),
  ];
  const cancelAction = isOpen && { ...createAction('cancel', 'close-circle'), isDestructive: true };

  return [stageActions, editActions, extraActions, [cancelAction]].flatMap((group) =>
    group.filter(Boolean).map((action, index) => ({ ...action, startsGroup: index === 0 })),
  );
}
