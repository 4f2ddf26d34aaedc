import { CLOSED_STAGES, OPEN_STAGES } from '../config/turns';

export const STAGES = [...OPEN_STAGES, ...CLOSED_STAGES];

/** Each flag is a boolean parameter of GET /turns. */
export const FLAGS = ['overdue', 'blocked', 'pre_leased'];

export const SORTS = ['deadline', 'lease_date', 'loss'];

export const DEFAULT_FILTERS = { stages: [], flags: [], assigneeId: '', sort: 'deadline' };

/** Returns the parameters of GET /turns for `filters`, except the stages. */
export function createBoardParams({ flags, assigneeId, sort }, propertyId) {
  return {
    ...Object.fromEntries(flags.map((flag) => [flag, true])),
    property_id: propertyId,
    assignee_id: assigneeId || undefined,
    sort,
  };
}

export function countActiveFilters({ stages, flags, assigneeId }) {
  return flags.length + (stages.length > 0 ? 1 : 0) + (assigneeId ? 1 : 0);
}

/** Returns the stages that have a column: the chosen ones in order, or else the open ones. */
export function listVisibleStages({ stages }) {
  return stages.length > 0 ? STAGES.filter((stage) => stages.includes(stage)) : OPEN_STAGES;
}
