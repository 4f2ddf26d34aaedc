const { addDays } = require('./support/api');
const { chooseDate } = require('./support/calendar');
const { test, expect } = require('./support/fixtures');
const { getButton } = require('./support/locators');
const { createTapCounter } = require('./support/tapCounter');

/** Opens the form from the board and chooses the units with `unitNumbers`. */
async function chooseUnits(page, unitNumbers, tap = (locator) => locator.click()) {
  await tap(getButton(page, 'Schedule turn'));
  await tap(getButton(page, /^Units:/));
  for (const number of unitNumbers) {
    await tap(page.getByRole('checkbox', { name: `Unit ${number}` }));
  }
  await tap(getButton(page, 'Done'));
}

/** Returns the turns of the technician's tasks. */
async function listAssignedTurns(org) {
  const { items } = await org.tech.send('GET', '/tasks');
  return Promise.all(items.map((task) => org.sm.send('GET', `/turns/${task.turn_id}`)));
}

test('acceptance check 1: Schedule a turn', async ({ org, openApp }) => {
  await org.createUnit('204');
  const page = await openApp(org.sm);

  await chooseUnits(page, ['204']);
  await getButton(page, 'Schedule turn').click();

  await expect(page.getByRole('tab', { name: /Vacant\D*1/, selected: true })).toBeVisible();
  await expect(getButton(page, /Unit 204/)).toBeInViewport({ ratio: 1 });
  expect(await listAssignedTurns(org)).toMatchObject([{ move_out_date: org.today, deadline: addDays(org.today, 7) }]);
  const techPage = await openApp(org.tech, '/inbox');
  await expect(techPage.getByText(/Unit 204/)).toBeVisible();
});

test('acceptance check 2: Deadline validation', async ({ org, openApp }) => {
  await org.createUnit('204');
  const page = await openApp(org.sm);
  await chooseUnits(page, ['204']);

  await getButton(page, /^Deadline: \w+,/).click();
  await chooseDate(page, addDays(org.today, -1));
  await getButton(page, 'Schedule turn').click();

  await expect(page.getByRole('alert')).toHaveText('Deadline must be on or after move-out.');
  expect(await listAssignedTurns(org)).toEqual([]);
});

test("schedules a turn with the property's defaults in 7 taps", async ({ org, openApp }) => {
  await org.createUnit('204');
  const page = await openApp(org.sm);
  const counter = createTapCounter();

  await chooseUnits(page, ['204'], counter.tap);
  await counter.tap(getButton(page, /^Move-out:/));
  await chooseDate(page, addDays(org.today, 3), counter.tap);
  await counter.tap(getButton(page, 'Schedule turn'));

  await expect(page.getByRole('tab', { name: /Notice\D*1/, selected: true })).toBeVisible();
  const [{ tasks }] = await listAssignedTurns(org);
  expect(tasks.map((task) => task.assignee_name)).toEqual(['Luis Vega', '', '', 'Metro Floors', 'Dana Ortiz']);
  expect(counter.count).toBe(7);
});

test('schedules and spreads 14 units in 21 taps', async ({ org, openApp }) => {
  const unitNumbers = Array.from({ length: 14 }, (_, index) => String(101 + index));
  await Promise.all(unitNumbers.map((number) => org.createUnit(number)));
  const page = await openApp(org.sm);
  const counter = createTapCounter();

  await chooseUnits(page, unitNumbers, counter.tap);
  await counter.tap(getButton(page, /^Move-out:/));
  await chooseDate(page, addDays(org.today, 3), counter.tap);
  await counter.tap(page.getByRole('switch', { name: 'Spread the work' }));
  await counter.tap(getButton(page, 'Schedule 14 turns'));

  await expect(page.getByRole('tab', { name: /Notice\D*14/, selected: true })).toBeVisible();
  const { items: tasks } = await org.tech.send('GET', '/tasks');
  const dueDates = tasks.map((task) => task.due_date).sort();
  const taskCounts = [...new Set(dueDates)].map((date) => dueDates.filter((dueDate) => dueDate === date).length);
  expect(taskCounts).toEqual([3, 3, 3, 3, 2]);
  expect(counter.count).toBe(21);
});

test('shows a new turn when the board was filtered to another property', async ({ org, openApp }) => {
  await org.createUnit('204');
  await org.sm.send('POST', '/properties', { name: 'Cedar Ridge', time_zone: 'America/Chicago' });
  const page = await openApp(org.sm);
  await getButton(page, 'Property: All properties').click();
  await page.getByRole('radio', { name: 'Cedar Ridge' }).click();

  await getButton(page, 'Schedule turn').click();
  await getButton(page, 'Units: Choose units at Cedar Ridge').click();
  await page.getByRole('radio', { name: 'Maple Court' }).click();
  await page.getByRole('checkbox', { name: 'Unit 204' }).click();
  await getButton(page, 'Done').click();
  await getButton(page, 'Schedule turn').click();

  await expect(getButton(page, 'Property: Maple Court')).toBeVisible();
  await expect(getButton(page, /Unit 204/)).toBeInViewport({ ratio: 1 });
});
