const { createEmail, createUser, listMessages } = require('./support/api');
const { test, expect } = require('./support/fixtures');

test('a manager e-mails an invite to a vendor and then revokes it', async ({ org, openApp }) => {
  const email = createEmail();
  const page = await openApp(org.sm, '/more');
  await page.getByRole('button', { name: /^Team/ }).click();
  await page.getByRole('button', { name: 'Invite someone' }).click();
  await page.getByRole('radio', { name: 'Vendor', exact: true }).click();
  await page.getByRole('checkbox', { name: 'Paint' }).click();
  await page.getByRole('button', { name: 'Create invite' }).click();
  await page.getByLabel('Or e-mail it to').fill(email);
  await page.getByRole('button', { name: 'Send e-mail' }).click();
  await expect(page.getByText(`Sent to ${email}`)).toBeVisible();
  const [{ text }] = await listMessages(email);
  const inviteRow = page.getByRole('button', { name: text.match(/code is (\w{8})/)[1] });

  await page.getByRole('button', { name: 'Done' }).click();
  await inviteRow.click();
  await page.getByRole('button', { name: 'Revoke invite' }).click();
  await page
    .getByRole('dialog', { name: 'Revoke this invite?' })
    .getByRole('button', { name: 'Revoke invite' })
    .click();

  await expect(page.getByText('Invite revoked')).toBeVisible();
  await expect(inviteRow).toBeHidden();
});

test("deactivation shows the work to unassign and ends the technician's open app", async ({ org, openApp }) => {
  await org.createTurn();
  const techPage = await openApp(org.tech, '/account');
  await techPage.getByText('1 open task').waitFor();
  const page = await openApp(org.sm, '/team');
  await page.getByRole('button', { name: 'Luis Vega' }).click();
  await page.getByRole('button', { name: 'Deactivate' }).click();
  const sheet = page.getByRole('dialog');
  await expect(sheet.getByText('Unit 204 · Maple Court')).toBeVisible();

  await sheet.getByRole('button', { name: 'Deactivate' }).click();

  await expect(page.getByRole('button', { name: 'Reactivate' })).toBeVisible();
  await expect(techPage.getByText('Ask your manager for an invite.')).toBeVisible();
});

test('a promoted technician gets the manager tabs without signing in again', async ({ org, openApp }) => {
  const techPage = await openApp(org.tech, '/account');
  const page = await openApp(org.pm, `/team/${org.tech.id}`);
  await page.getByRole('button', { name: 'Edit member' }).click();
  await page.getByRole('radio', { name: 'Service manager' }).click();

  await page.getByRole('button', { name: 'Save' }).click();

  await expect(techPage.getByRole('button', { name: 'Subscription' })).toBeVisible();
});

test('a vendor joins another company and switches back to its work', async ({ org, openApp }) => {
  await org.createTurn();
  const owner = await createUser();
  owner.tokens = await owner.send('POST', '/organizations', { name: 'Birch Homes', display_name: 'Sam Reed' });
  const { code } = await owner.send('POST', '/invites', { role: 'vendor', trades: ['carpet'] });
  const page = await openApp(org.vendor, '/account');

  await page.getByRole('button', { name: 'Join another company' }).click();
  await page.getByLabel('Invite code').fill(code);
  await page.getByRole('button', { name: 'Join', exact: true }).click();
  await page.getByRole('tab', { name: 'Account' }).click();
  await expect(page.getByRole('radio', { name: 'Birch Homes' })).toBeChecked();
  await page.getByRole('radio', { name: 'Alder Living Vendor · 1 open task' }).click();
  await page.getByText('Switched to Alder Living').waitFor();
  await page.getByRole('tab', { name: 'My work' }).click();

  await expect(page.getByText('Unit 204')).toBeVisible();
});

test('the last property manager names a successor and deletes their account', async ({ org, openApp }) => {
  const page = await openApp(org.pm, '/account');
  await page.getByRole('button', { name: 'Delete account' }).click();
  await page.getByRole('radio', { name: 'Dana Ortiz' }).click();

  await page.getByRole('button', { name: 'Delete my account' }).click();

  await expect(page.getByRole('button', { name: 'Send code' })).toBeVisible();
  expect((await org.sm.send('GET', '/me')).role).toBe('pm');
});
