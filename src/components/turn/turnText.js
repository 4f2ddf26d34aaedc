/** A manager's blocker has the category other, so its reason alone describes it. */
export function describeBlocker({ blocker_category: category, blocker_reason: reason }, t) {
  const categoryName = category === 'other' && reason ? '' : t(`blockerCategories.${category}`);
  return t('turn.blocker.text', { reason: [categoryName, reason].filter(Boolean).join(' · ') });
}

/** Returns the `title` and `detail` that explain a late task or a forecast that is at risk. */
export function describeForecast(turn, t, formatDate) {
  const { delay } = turn;
  const expectedReady = t('turn.forecast.expected', { date: formatDate(turn.forecast_ready_date, 'short') });
  if (delay) {
    return {
      title: t('turn.forecast.late', { trade: t(`trades.${delay.trade}`), count: delay.working_day_count }),
      detail:
        delay.later_task_count > 0 ? t('turn.forecast.affected', { count: delay.later_task_count }) : expectedReady,
    };
  }
  return { title: t(`turn.forecast.${turn.risk}`), detail: expectedReady };
}

/** Returns who has `task`. `userId` is the reader's. */
export function describeAssignee(task, t, userId) {
  if (!task.assignee_id) {
    return t('turn.task.noAssignee');
  }
  return task.assignee_id === userId ? t('common.you') : task.assignee_name || t('common.formerUser');
}

export function describeDecline(task, t) {
  const name = task.declined_by_name || t('common.formerUser');
  return task.decline_reason
    ? t('turn.task.declinedWithReason', { name, reason: task.decline_reason })
    : t('turn.task.declined', { name });
}
