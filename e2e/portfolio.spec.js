const { addDays } = require('./support/api');
const { test, expect } = require('./support/fixtures');
const { finishTask } = require('./support/photos');

/** Makes Maple Court average 5 days and Willow Park 12. */
async function createRanking(org) {
  const willowPark = await org.pm.send('POST', '/properties', {
    name: 'Willow Park',
    time_zone: org.property.time_zone,
  });
  const turns = [
    await org.createTurn({ unitNumber: '204', moveOutDate: addDays(org.today, -5), tasks: [] }),
    await org.createTurn({
      unitNumber: '9',
      moveOutDate: addDays(org.today, -12),
      tasks: [],
      propertyId: willowPark.id,
      manager: org.pm,
    }),
  ];
  for (const turn of turns) {
    await finishTask(org.pm, turn.tasks[0].id);
  }
}

test('acceptance check 10: Portfolio ranking', async ({ org, openApp }) => {
  await createRanking(org);

  const page = await openApp(org.pm);

  await expect(page.getByRole('button', { name: /^1 Willow Park Attention 12\.0 days/ })).toBeVisible();
  await expect(page.getByRole('button', { name: /^2 Maple Court 5\.0 days/ })).toBeVisible();
});

test('a portfolio row filters the board to its property', async ({ org, openApp }) => {
  await createRanking(org);
  const page = await openApp(org.pm);

  await page.getByRole('button', { name: /^1 Willow Park/ }).click();

  await expect(page.getByText('Unit 9', { exact: true })).toBeVisible();
  await expect(page.getByText('Unit 204')).toBeHidden();
});
