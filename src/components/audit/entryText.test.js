import { createI18n } from '../../i18n';
import { createFormatter } from '../../utils/formatter';
import { describeEntry } from './entryText';

function describeInLanguage(language, overrides) {
  const entry = { actor_id: 'user-1', actor_name: 'Dana Ortiz', code: 'stage_advanced', params: {}, ...overrides };
  const { t } = createI18n(language);
  return describeEntry(entry, { t, formatter: createFormatter(language), getMemberName: () => 'Luis Vega' });
}

it.each([
  [
    'turn_scheduled',
    { move_out_date: '2027-01-04', deadline: '2027-01-11' },
    ['Turn scheduled', 'Move-out: Mon, Jan 4', 'Deadline: Mon, Jan 11'],
  ],
  ['turn_updated', { lease_date: null }, ['Turn updated', 'Lease date removed']],
  ['turn_updated', { previous_market_rent_cents: 146000, market_rent_cents: 0 }, ['Turn updated', 'Rent: $1,460 → $0']],
  [
    'turn_rescheduled',
    { task_count: 2, from_deadline: '2027-01-11', to_deadline: '2027-01-13' },
    ['Dates moved', '2 tasks moved', 'Deadline: Mon, Jan 11 → Wed, Jan 13'],
  ],
  [
    'stage_rolled_back',
    { from_stage: 'inspection', to_stage: 'in_progress' },
    ['Stage rolled back', 'Stage: Inspection → In progress'],
  ],
  ['blocker_set', { category: 'no_access' }, ['Blocker set', 'No access']],
  ['task_updated', { trade: 'paint', assignee_id: 'user-2' }, ['Paint changed', 'Assigned to Luis Vega']],
  [
    'task_updated',
    { trade: 'paint', scope: '$t(common.save) {{trade}}' },
    ['Paint changed', 'Scope: $t(common.save) {{trade}}'],
  ],
  ['task_started', { trade: 'carpet', assignee_id: 'user-1' }, ['Carpet started']],
  ['task_finished', { trade: 'carpet', assignee_id: 'user-2' }, ['Carpet finished', 'Recorded for Luis Vega']],
])('describes %s with %j', (code, params, expected) => {
  const { summary, details } = describeInLanguage('en', { code, params });

  expect([summary, ...details]).toEqual(expected);
});

it("describes an entry in the reader's language", () => {
  const params = { trade: 'paint', assignee_id: null, due_date: '2027-01-12' };

  expect(describeInLanguage('es', { code: 'task_added', params })).toMatchObject({
    summary: 'Pintura: tarea agregada',
    details: ['Quedó sin asignar', 'Para el mar 12 ene'],
  });
});

it.each([
  ['a job', { actor_id: null, actor_name: '' }, 'Automatic'],
  ['a deleted user', { actor_name: '' }, 'Former user'],
])('names the actor of an entry by %s', (_description, actor, expected) => {
  expect(describeInLanguage('en', actor).actorName).toBe(expected);
});
