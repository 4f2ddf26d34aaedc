import { screen } from '@testing-library/react-native';

import AssigneeSheet from '../../components/task/AssigneeSheet';
import { createMember } from '../../test/factories';
import { renderScreen } from '../../test/render';
import { createList } from '../../test/testServer';
import ScorecardsScreen from './ScorecardsScreen';

const responses = {
  'GET /members': createList([createMember({ name: 'Metro Floors', role: 'vendor', trades: ['carpet'] })]),
  'GET /scorecards': createList([
    {
      user_id: 'user-2',
      assigned_count: 10,
      accepted_count: 9,
      average_hours_to_accept: 1.5,
      declined_count: 1,
      finished_count: 8,
      on_time_count: 6,
      rework_count: 0,
    },
  ]),
};

it('shows a rate with its sample size', async () => {
  await renderScreen(ScorecardsScreen, { responses });

  expect(await screen.findByRole('button', { name: 'On time' })).toHaveTextContent('On time75%6 of 8');
});

it('shows the on-time rate in the assignee picker', async () => {
  await renderScreen(() => <AssigneeSheet trade="carpet" />, { responses });

  expect(await screen.findByText('Vendor · 75% on time (8 jobs)')).toBeOnTheScreen();
});
