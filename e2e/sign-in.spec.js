const { createEmail } = require('./support/api');
const { test, expect, signIn, signUp } = require('./support/fixtures');
const { restartApp } = require('./support/storage');

test('a new user creates an organization and stays signed in after a restart', async ({ openApp }) => {
  const page = await openApp(null);
  await signUp(page, createEmail());
  await page.getByRole('tab', { name: 'More' }).waitFor();
  await restartApp(page);

  await expect(page.getByRole('tab', { name: 'More' })).toBeVisible();
});

test('a technician joins with an invite code', async ({ org, openApp }) => {
  const { code } = await org.pm.send('POST', '/invites', { role: 'tech' });
  const page = await openApp(null);
  await signIn(page, createEmail());

  await page.getByLabel('Invite code').fill(code);
  await page.getByLabel('Your name').fill('Ana Ruiz');
  await page.getByRole('button', { name: 'Join' }).click();

  await expect(page.getByRole('tab', { name: 'Account' })).toBeVisible();
});
