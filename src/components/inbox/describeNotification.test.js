import { createI18n } from '../../i18n';
import { createNotification } from '../../test/notificationFactories';
import { createFormatter } from '../../utils/formatter';
import { describeNotification } from './describeNotification';

function getDescription(overrides, language = 'en') {
  const textFunctions = { t: createI18n(language).t, ...createFormatter(language) };
  return describeNotification(createNotification(overrides), textFunctions);
}

it.each([
  ['task_assigned', 'Priya Mehta assigned you cleaning in Unit 204'],
  ['task_unassigned', 'You are no longer assigned cleaning in Unit 204'],
  ['task_declined', 'Priya Mehta declined cleaning in Unit 204'],
  ['task_reopened', 'Priya Mehta reopened cleaning in Unit 204'],
  ['task_withdrawn', 'Priya Mehta called off cleaning in Unit 204'],
  ['task_rescheduled', 'Priya Mehta rescheduled cleaning in Unit 204'],
  ['task_reminder', 'Priya Mehta reminded you about cleaning in Unit 204'],
  ['predecessor_tasks_finished', 'Unit 204 is ready for you'],
  ['inspection_failed', 'Unit 204 failed its inspection'],
  ['punch_items_added', 'Priya Mehta added to the punch list of Unit 204'],
  ['note_added', 'Priya Mehta left a note on Unit 204'],
  ['blocker_set', 'Priya Mehta reported that Unit 204 is blocked'],
  ['blocker_cleared', 'Priya Mehta cleared the blocker on Unit 204'],
  ['turn_rescheduled', 'Priya Mehta moved the dates of Unit 204'],
  ['turn_cancelled', 'Priya Mehta cancelled the turn of Unit 204'],
  ['turn_ready', 'Unit 204 is rent-ready'],
  ['event_of_a_newer_server', 'Unit 204 has an update'],
])('has a sentence for %s', (event, expected) => {
  expect(getDescription({ event }).sentence).toBe(expected);
});

it.each([
  [true, 'Priya Mehta started cleaning in Unit 204'],
  [false, 'Priya Mehta marked cleaning in Unit 204 as “Started”'],
])('describes a status change with by_assignee %s', (byAssignee, expected) => {
  const params = { status: 'started', by_assignee: byAssignee };

  expect(getDescription({ event: 'task_status_changed', params }).sentence).toBe(expected);
});

it('asks for an answer in an automatic reminder', () => {
  const { sentence } = getDescription({ event: 'task_reminder', actor_id: null, actor_name: '' });

  expect(sentence).toBe('Please accept or decline cleaning in Unit 204');
});

it('names a deleted account as a former user', () => {
  expect(getDescription({ event: 'note_added', actor_name: '' }).sentence).toBe('Former user left a note on Unit 204');
});

it('gives the category and reason of a blocker', () => {
  const { detail } = getDescription({ event: 'blocker_set', params: { category: 'no_access', body: 'Key missing' } });

  expect(detail).toBe('No access · “Key missing”');
});

it('counts the punch items of a failed inspection', () => {
  expect(getDescription({ event: 'inspection_failed', params: { count: 2 } }).detail).toBe('2 punch items');
});

it('writes in Spanish', () => {
  expect(getDescription({}, 'es')).toMatchObject({
    sentence: 'Priya Mehta te asignó la limpieza de la unidad 204',
    detail: 'Para el jue 14 ene',
  });
});
