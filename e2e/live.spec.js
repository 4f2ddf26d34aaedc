const { test, expect, setOffline } = require('./support/fixtures');
const { getBoardColumn, getTurnCard } = require('./support/locators');

test("a technician's Start moves the card on the manager's board", async ({ org, openApp }) => {
  await org.createTurn();
  const managerPage = await openApp(org.sm, '/board');
  await expect(getTurnCard(getBoardColumn(managerPage, 'Vacant'), '204')).toBeVisible();
  const technicianPage = await openApp(org.tech);

  await technicianPage.getByRole('button', { name: 'Accept', exact: true }).click();
  await technicianPage.getByRole('button', { name: 'Start', exact: true }).click();

  await expect(getTurnCard(getBoardColumn(managerPage, 'In progress'), '204')).toBeVisible();
  await expect(managerPage.getByLabel('Inbox, 2 unread')).toBeVisible();
});

test('an assignment arrives in the inbox, and a tap opens its task', async ({ org, openApp }) => {
  const page = await openApp(org.vendor, '/inbox');
  await expect(page.getByText('Nothing here yet')).toBeVisible();
  const turn = await org.createTurn();

  await page.getByRole('button', { name: 'Dana Ortiz assigned you carpet work in Unit 204' }).click();

  await expect(page).toHaveURL(`/tasks/${turn.tasks[1].id}`);
  await expect.poll(async () => (await org.vendor.send('GET', '/notifications')).unread_count).toBe(0);
});

test('live updates resume after the phone was offline', async ({ org, openApp }) => {
  const page = await openApp(org.tech, '/inbox');
  await expect(page.getByText('All caught up')).toBeVisible();
  await setOffline(page, true);
  await org.createTurn();
  await expect(page.getByText(/^Last updated/)).toBeVisible();

  await setOffline(page, false);
  await expect(page.getByText('1 unread')).toBeVisible();
  await org.createTurn({ unitNumber: '205' });

  await expect(page.getByText('2 unread')).toBeVisible();
});

test('a deactivated member leaves the organization without a tap', async ({ org, openApp }) => {
  const page = await openApp(org.tech, '/inbox');
  await expect(page.getByText('All caught up')).toBeVisible();

  await org.pm.send('PATCH', `/members/${org.tech.id}`, { active: false });

  await expect(page.getByText('Ask your manager for an invite.')).toBeVisible();
});

test('a push opens the turn for a manager', async ({ org, openApp }) => {
  const turn = await org.createTurn();
  const page = await openApp(org.sm);
  await page.waitForFunction(() => globalThis.fakePush?.registeredToken);

  await page.evaluate((event) => globalThis.fakePush.fireEvent(event), { turn_id: turn.id, task_id: turn.tasks[0].id });

  await expect(page).toHaveURL(`/turns/${turn.id}`);
});

test('a push that launches the app opens the task, above My work', async ({ org, openApp }) => {
  const turn = await org.createTurn();
  const page = await openApp(org.tech);
  const fireAtLaunch = (event) =>
    Object.defineProperty(globalThis, 'fakePush', { set: (push) => push.fireEvent(event) });
  await page.addInitScript(fireAtLaunch, { turn_id: turn.id, task_id: turn.tasks[0].id });

  await page.reload();

  await expect(page).toHaveURL(`/tasks/${turn.tasks[0].id}`);
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByRole('heading', { name: 'My work' })).toBeVisible();
});

test('a link to a turn opens it for a manager, and My work for a vendor', async ({ org, openApp }) => {
  const turn = await org.createTurn();

  const managerPage = await openApp(org.sm, `/turns/${turn.id}`);
  const vendorPage = await openApp(org.vendor, `/turns/${turn.id}`);

  await expect(managerPage.getByRole('heading', { name: 'Unit 204 · Maple Court' })).toBeVisible();
  await expect(vendorPage.getByRole('heading', { name: 'My work' })).toBeVisible();
});
