const { test, expect } = require('./support/fixtures');
const { createTapCounter } = require('./support/tapCounter');

test('acceptance check 8: Decline returns work', async ({ org, openApp }) => {
  const turn = await org.createTurn();
  const techPage = await openApp(org.tech);
  const managerPage = await openApp(org.sm, '/schedule');

  await techPage.getByRole('button', { name: 'Decline' }).click();
  await techPage.getByRole('dialog').getByRole('button', { name: 'Decline' }).click();

  await expect(managerPage.getByText('Maintenance declined by Luis Vega')).toBeVisible();
  expect((await org.sm.send('GET', `/turns/${turn.id}`)).tasks[0].assignee_id).toBeNull();
  await managerPage.getByRole('tab', { name: 'Inbox' }).click();
  await expect(managerPage.getByRole('button', { name: /Luis Vega declined/ })).toBeVisible();
});

test('reassigning a declined task takes 3 taps', async ({ org, openApp }) => {
  const turn = await org.createTurn();
  await org.vendor.send('PATCH', `/tasks/${turn.tasks[1].id}`, { status: 'declined' });
  const page = await openApp(org.sm);
  const tapCounter = createTapCounter();

  await tapCounter.tap(page.getByRole('tab', { name: 'Schedule' }));
  await tapCounter.tap(page.getByRole('button', { name: 'Reassign' }));
  await tapCounter.tap(page.getByRole('radio', { name: 'Luis Vega' }));

  await expect(page.getByText('Nothing is blocking rent-ready')).toBeVisible();
  expect(tapCounter.count).toBe(3);
});
