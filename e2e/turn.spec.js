const { addDays } = require('./support/api');
const { chooseDate } = require('./support/calendar');
const { test, expect, setOffline } = require('./support/fixtures');
const { getBoardColumn, getTurnCard } = require('./support/locators');
const { restartApp } = require('./support/storage');

test('acceptance check 3: Vacancy loss accrual', async ({ org, openApp }) => {
  await org.createTurn({ moveOutDate: addDays(org.today, -10) });
  const page = await openApp(org.sm, '/board');
  await expect(getTurnCard(getBoardColumn(page, 'Vacant'), '204')).toContainText('$480');

  await getTurnCard(page, '204').click();

  await expect(page.getByText('day 10 · $48 a day')).toBeVisible();
  await expect(page.getByText('$480', { exact: true }).filter({ visible: true })).toHaveCount(1);
});

test('acceptance check 4: Loss stops at lease', async ({ org, openApp }) => {
  const turn = await org.createTurn({ moveOutDate: addDays(org.today, -10) });
  const page = await openApp(org.sm, `/turns/${turn.id}`);

  await page.getByRole('button', { name: 'Turn actions' }).click();
  await page.getByRole('button', { name: 'Enter lease date' }).click();
  await page.getByRole('button', { name: 'Lease date: Choose a date' }).click();
  await chooseDate(page, addDays(turn.move_out_date, 4));
  await expect(page.getByText('These 3 unfinished tasks will be withdrawn.')).toBeVisible();
  await page.getByRole('button', { name: 'Mark leased' }).click();

  await expect(page.getByRole('img', { name: 'Stage: Leased' })).toBeVisible();
  await restartApp(page);
  await expect(page.getByText('$192', { exact: true })).toBeVisible();
});

test('Move dates brings a late turn back on track with one audit entry', async ({ org, openApp }) => {
  const turn = await org.createTurn({ moveOutDate: addDays(org.today, -10) });
  const page = await openApp(org.sm, `/turns/${turn.id}`);
  await expect(page.getByText(/Maintenance is \d days late/)).toBeVisible();

  await page.getByRole('button', { name: 'Move dates' }).click();
  await expect(page.getByRole('dialog').getByText(/^was /)).toHaveCount(4);
  await page.getByLabel('Reason').fill('Water heater was late');
  await page.getByRole('button', { name: 'Save new dates' }).click();

  await expect(page.getByText(/days late/)).toBeHidden();
  await page.getByRole('tab', { name: 'Activity' }).click();
  await expect(page.getByText('Dates moved')).toHaveCount(1);
  await expect(page.getByText('3 tasks moved')).toBeVisible();
  await expect(page.getByText('On track').filter({ visible: true })).toHaveCount(1);
});

test('the board searches, filters and remembers its filters', async ({ org, openApp }) => {
  await org.createTurn({ unitNumber: '101', moveOutDate: addDays(org.today, 5) });
  await org.createTurn({ unitNumber: '202', moveOutDate: addDays(org.today, -10) });
  const cancelledTurn = await org.createTurn({ unitNumber: '303' });
  await org.sm.send('POST', `/turns/${cancelledTurn.id}/cancel`, { reason: 'Resident renewed' });
  const page = await openApp(org.sm, '/board');
  await expect(getTurnCard(page, '101')).toBeInViewport({ ratio: 1 });

  async function applyFilter(name) {
    await page.getByRole('button', { name: 'Filter and sort' }).click();
    await page.getByRole('checkbox', { name, exact: true }).click();
    await page.getByRole('button', { name: 'Show turns' }).click();
  }

  await applyFilter('Overdue');
  await expect(page.getByText('1 filter on')).toBeVisible();
  await restartApp(page);
  await expect(getTurnCard(page, '202')).toBeInViewport({ ratio: 1 });
  await expect(getTurnCard(page, '101')).toBeHidden();

  await page.getByRole('button', { name: 'Clear filters' }).click();
  await applyFilter('Cancelled');
  await expect(getTurnCard(getBoardColumn(page, 'Cancelled'), '303')).toBeVisible();

  await page.getByRole('button', { name: 'Clear filters' }).click();
  await page.getByRole('button', { name: 'Search' }).click();
  await page.getByLabel('Unit number').fill('20');
  await expect(getTurnCard(page, '202')).toBeInViewport({ ratio: 1 });
  await expect(getTurnCard(page, '101')).toBeHidden();
});

test('the board and a queued note are there after a restart offline', async ({ org, openApp }) => {
  await org.createTurn({ unitNumber: '101', moveOutDate: addDays(org.today, 5) });
  await org.createTurn({ unitNumber: '202' });
  const page = await openApp(org.sm, '/board');
  await getTurnCard(page, '101').click();
  await page.getByText('Vacancy loss').waitFor();
  await setOffline(page, true);
  await page.getByRole('button', { name: 'Add note' }).click();
  await page.getByLabel('Note', { exact: true }).fill('Keys are at the office');
  await page.getByRole('button', { name: 'Save note' }).click();
  await page.getByRole('button', { name: 'Back' }).click();
  await page.waitForURL('**/board');

  await restartApp(page);

  await page.getByRole('tab', { name: 'Vacant 1' }).click();
  await expect(getTurnCard(page, '202')).toBeInViewport({ ratio: 1 });
  await getTurnCard(page, '101').click();
  await page.getByRole('tab', { name: 'Activity' }).click();
  await expect(page.getByText('Keys are at the office')).toBeVisible();
});
