import { screen } from '@testing-library/react-native';

import { renderScreen } from '../../test/render';
import { createList } from '../../test/testServer';
import PortfolioScreen from './PortfolioScreen';

const FIGURES = {
  target_days: 7,
  average_days_to_ready: 12,
  turn_count: 4,
  active_turn_count: 9,
  overdue_count: 0,
  open_loss_cents: 412800,
};
const ITEM = {
  ...FIGURES,
  property_id: 'property-1',
  property_name: 'Harbor <View>',
  over_target: true,
  needs_attention: true,
};
const TREND = { weeks: [{ end_date: '2027-01-12', average_days_to_ready: 12 }], change_days: null };

function renderPortfolio(totals = FIGURES) {
  return renderScreen(PortfolioScreen, {
    role: 'pm',
    responses: {
      'GET /portfolio': { ...createList([ITEM]), totals, trend: TREND },
      'GET /properties/property-1/insights': {
        duration_breakdown: [
          { segment: 'paint', average_days: 2 },
          { segment: 'carpet', average_days: 3.14 },
        ],
      },
    },
  });
}

it('states the reason for the Attention badge', async () => {
  await renderPortfolio();

  expect(await screen.findByText('5 days over target. Carpet adds the most: 3.1 days.')).toBeOnTheScreen();
});

it('explains a figure on tap', async () => {
  const { user } = await renderPortfolio();

  await user.press(await screen.findByRole('button', { name: 'Active turns' }));

  expect(screen.getByText('Turns that are not leased or cancelled, from notice to ready.')).toBeOnTheScreen();
});

it('draws no trend from a single week', async () => {
  await renderPortfolio();

  expect(await screen.findByText(/^The trend appears once/)).toBeOnTheScreen();
});

it('shows an empty state before the first turn', async () => {
  await renderPortfolio({ ...FIGURES, turn_count: 0, active_turn_count: 0 });

  expect(await screen.findByText('No results yet')).toBeOnTheScreen();
});

it("shares a PDF with users' text escaped", async () => {
  const { user, services } = await renderPortfolio();

  await user.press(await screen.findByRole('button', { name: 'Share as PDF' }));

  expect(services.printing.sharePdf).toHaveBeenCalledWith(
    expect.stringContaining('Harbor &lt;View&gt;'),
    'Alder-Living-Make-ready-report.pdf',
  );
});
