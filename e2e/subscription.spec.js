const { test, expect } = require('./support/fixtures');
const { getButton } = require('./support/locators');

const getPrompt = (page) => page.getByRole('dialog', { name: 'The subscription has lapsed' });
const setPlanStatus = (org, status) => org.pm.send('POST', '/billing/sync', { receipt: `fake:${status}` });

test('acceptance check 11: Lapsed plan', async ({ org, openApp }) => {
  await org.createTurn();
  await org.createUnit('312');
  await setPlanStatus(org, 'lapsed');
  const page = await openApp(org.sm, '/schedule-turn');
  await getButton(page, /^Units:/).click();
  await page.getByRole('checkbox', { name: 'Unit 312' }).click();
  await getButton(page, 'Done').click();

  await getButton(page, 'Schedule turn').click();

  await expect(getPrompt(page)).toContainText('Priya Mehta');
  await page.goto('/board');
  await expect(getButton(page, /Unit 204/)).toBeVisible();
  await expect(getButton(page, /Unit 312/)).toBeHidden();
});

test('a property manager renews from the prompt and saves the same form', async ({ org, openApp }) => {
  await setPlanStatus(org, 'lapsed');
  const page = await openApp(org.pm, '/invite');
  await page.getByRole('checkbox', { name: 'Paint' }).click();
  await getButton(page, 'Create invite').click();

  await getButton(getPrompt(page), 'Start plan').click();
  await expect(getPrompt(page)).toBeHidden();
  await getButton(page, 'Create invite').click();

  await expect(page.getByText('Technician · Paint')).toBeVisible();
});

test("a technician's change waits under a lapsed plan and is sent on renewal", async ({ org, openApp }) => {
  await org.createTurn();
  await setPlanStatus(org, 'lapsed');
  const page = await openApp(org.tech);
  await getButton(page, 'Accept').click();
  await expect(getPrompt(page)).toContainText('1 change is saved on this phone');

  await setPlanStatus(org, 'active');

  await expect(getPrompt(page)).toBeHidden();
  await expect.poll(async () => (await org.tech.send('GET', '/tasks')).items[0].status).toBe('accepted');
});

test('the past-due banner leads to the payment', async ({ org, openApp }) => {
  await setPlanStatus(org, 'past_due');
  const page = await openApp(org.pm);

  await getButton(page, 'The subscription payment is past due').click();
  await getButton(page, 'Update payment').click();

  await expect(getButton(page, 'Manage plan')).toBeVisible();
});
