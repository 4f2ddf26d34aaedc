import { screen } from '@testing-library/react-native';

import { renderScreen } from '../../test/render';
import PlanSummary from './PlanSummary';

const PLAN = { days_to_ready: 7, days_over_target: 0, move_in_at_risk: false, notified_count: 4 };

it.each([
  ['Ready in 7 days, on target. 4 people will be notified.', {}],
  ['Ready in 7 days, 2 days over target. 1 person will be notified.', { days_over_target: 2, notified_count: 1 }],
  ['Ready in 7 days, which puts the move-in at risk. 4 people will be notified.', { move_in_at_risk: true }],
  ['Ready on move-out day, on target. No one else is assigned.', { days_to_ready: 0, notified_count: 0 }],
])('shows "%s"', async (expected, overrides) => {
  await renderScreen(() => <PlanSummary plan={{ ...PLAN, ...overrides }} />);

  expect(screen.getByText(expected)).toBeOnTheScreen();
});
