/** The params that an entry lists under its summary, when it has them. */
const DETAIL_PARAMS_BY_CODE = {
  turn_scheduled: ['move_out_date', 'deadline'],
  turn_updated: ['lease_date', 'market_rent_cents'],
  turn_rescheduled: ['previous_move_out_date', 'task_count', 'lease_date'],
  holdover_recorded: ['previous_move_out_date', 'task_count', 'lease_date'],
  task_added: ['assignee_id', 'due_date'],
  task_updated: ['assignee_id', 'due_date', 'scope'],
};
const SIDE_EFFECT_PARAMS = ['to_deadline', 'to_stage'];
const ASSIGNEE_STEP_CODES = ['task_accepted', 'task_declined', 'task_started', 'task_finished'];

/** Returns the `actorName`, `summary` and `details` of an audit entry, in the language of `t` and `formatter`. */
export function describeEntry(entry, { t, formatter, getMemberName }) {
  const { code, params } = entry;
  const values = Object.fromEntries(
    Object.entries(params).map(([name, value]) => [
      name,
      isCleared(value) ? '' : formatParam(name, value, t, formatter),
    ]),
  );
  values.assignee = getMemberName(params.assignee_id);

  const details = [...(DETAIL_PARAMS_BY_CODE[code] ?? []), ...SIDE_EFFECT_PARAMS]
    .filter((name) => name in params)
    .map((name) =>
      isCleared(params[name])
        ? t(`audit.cleared.${name}`)
        : t(`audit.details.${name}`, { ...values, count: params.task_count }),
    );
  if (ASSIGNEE_STEP_CODES.includes(code) && params.assignee_id !== entry.actor_id) {
    details.unshift(t('audit.recordedFor', values));
  }
  if (params.category && params.category !== 'other') {
    details.unshift(t(`blockerCategories.${params.category}`));
  }

  return {
    actorName: entry.actor_id ? entry.actor_name || t('common.formerUser') : t('audit.automatic'),
    summary: t([`audit.codes.${code}`, 'audit.codes.turn_updated'], values),
    details,
  };
}

function isCleared(value) {
  return value === null || value === '';
}

function formatParam(name, value, t, { formatDate, formatDollars }) {
  if (name.endsWith('_date') || name.endsWith('deadline')) {
    return formatDate(value);
  }
  if (name.endsWith('_cents')) {
    return formatDollars(value);
  }
  if (name.endsWith('_stage')) {
    return t(`stages.${value}`);
  }
  return name === 'trade' ? t(`trades.${value}`) : value;
}
