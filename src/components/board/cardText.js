import { isUnfinished } from '../../config/tasks';
import { CLOSED_STAGES } from '../../config/turns';

/** Returns a card's main date fact and the detail that follows it. */
export function describeTiming(turn, t, formatDate) {
  if (CLOSED_STAGES.includes(turn.stage)) {
    return [
      t('turn.daysVacant', { count: turn.days_vacant }),
      t('board.card.moveOut', { date: formatDate(turn.move_out_date, 'withYear') }),
    ];
  }
  return [
    turn.days_since_move_out < 0
      ? t('board.card.movesOut', { date: formatDate(turn.move_out_date, 'short') })
      : t('board.card.day', { day: turn.days_since_move_out }),
    t('board.card.due', { date: formatDate(turn.deadline, 'short') }),
  ];
}

/** Returns the one fact about the turn's work that a manager most needs. */
export function describeProgress(turn, t, formatDate) {
  const describeTask = (state, task) => t(`board.card.task.${state}`, { trade: t(`trades.${task.trade}`) });
  const unfinishedTasks = turn.tasks.filter(isUnfinished);
  const declinedTask = unfinishedTasks.find((task) => task.status === 'declined');
  const unassignedTask = unfinishedTasks.find((task) => !task.has_assignee);
  const startedTask = unfinishedTasks.find((task) => task.status === 'started');

  if (turn.stage === 'cancelled') {
    return t('board.card.cancelled', { date: formatDate(turn.cancelled_date, 'short') });
  }
  if (turn.stage === 'ready' || turn.stage === 'leased') {
    return t('turn.readyIn', { count: turn.days_to_ready });
  }
  if (declinedTask) {
    return describeTask('declined', declinedTask);
  }
  if (turn.lease_date) {
    return t('board.card.moveIn', { date: formatDate(turn.lease_date, 'short') });
  }
  if (unassignedTask) {
    return describeTask('unassigned', unassignedTask);
  }
  if (startedTask) {
    return describeTask('started', startedTask);
  }
  return unfinishedTasks.length > 0 ? describeTask('next', unfinishedTasks[0]) : t('board.card.tasksFinished');
}
