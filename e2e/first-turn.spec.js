const { createEmail, createUser } = require('./support/api');
const { chooseDate } = require('./support/calendar');
const { test, expect, signIn } = require('./support/fixtures');
const { getButton } = require('./support/locators');
const { pickPhotos } = require('./support/photos');

async function createOrganizationWithUnit(page, email) {
  await signIn(page, email);
  await getButton(page, 'Create an organization').click();
  await page.getByLabel('Organization name').fill('Alder Living');
  await page.getByLabel('Your name').fill('Priya Mehta');
  await getButton(page, 'Start free trial').click();

  await getButton(page, /^Add a property/).click();
  await getButton(page, 'Enter by hand').click();
  await page.getByLabel('Name', { exact: true }).fill('Maple Court');
  await getButton(page, 'Save property').click();
  await getButton(page, 'Add units').click();
  await page.getByLabel('Unit number').fill('204');
  await page.getByLabel('Market rent').fill('1460');
  await getButton(page, 'Save unit').click();
  await page.getByLabel('Units: 1').waitFor();
}

async function inviteMember(managerPage, memberPage, { name, role, trade }) {
  await managerPage.goto('/invite');
  await managerPage.getByRole('radio', { name: role, exact: true }).click();
  if (trade) {
    await managerPage.getByRole('checkbox', { name: trade }).click();
  }
  const response = managerPage.waitForResponse((candidate) => candidate.status() === 201);
  await getButton(managerPage, 'Create invite').click();

  await signIn(memberPage, createEmail());
  await memberPage.getByLabel('Invite code').fill((await (await response).json()).code);
  await memberPage.getByLabel('Your name').fill(name);
  await getButton(memberPage, 'Join').click();
}

async function workTask(page, finishLabel) {
  await page.getByRole('tab', { name: 'My work' }).click();
  for (const label of ['Accept', 'Start', finishLabel]) {
    await getButton(page, label).click();
  }
  await pickPhotos(getButton(page, /^Take photo and/));
}

test('a new team takes its first turn from move-out to leased', async ({ openApp }) => {
  const email = createEmail();
  const [pmPage, smPage, techPage, vendorPage] = await Promise.all(Array.from({ length: 4 }, () => openApp(null)));
  await createOrganizationWithUnit(pmPage, email);
  await inviteMember(pmPage, smPage, { name: 'Dana Ortiz', role: 'Service manager' });
  await inviteMember(pmPage, techPage, { name: 'Luis Vega', role: 'Technician' });
  await inviteMember(pmPage, vendorPage, { name: 'Sam Okafor', role: 'Vendor', trade: 'Carpet' });
  const [{ today }] = (await (await createUser(email)).send('GET', '/properties')).items;

  await getButton(smPage, 'Schedule turn').click();
  await getButton(smPage, /^Units:/).click();
  await smPage.getByRole('checkbox', { name: 'Unit 204' }).click();
  await getButton(smPage, 'Done').click();
  for (const trade of ['Paint', 'Cleaning']) {
    await getButton(smPage, `Edit ${trade}`).click();
    await getButton(smPage, 'Remove task').click();
  }
  await getButton(smPage, 'Schedule turn').click();

  await workTask(techPage, 'Finish');
  await workTask(vendorPage, 'Finish');
  await workTask(smPage, 'Pass');

  await smPage.getByRole('tab', { name: 'Board' }).click();
  await smPage.getByRole('tab', { name: /Ready\D*1/ }).click();
  await getButton(smPage, /Unit 204/).click();
  await getButton(smPage, 'Enter lease date').click();
  await getButton(smPage.getByRole('dialog'), /^Lease date:/).click();
  await chooseDate(smPage, today);
  await getButton(smPage, 'Mark leased').click();

  await expect(smPage.getByRole('img', { name: 'Stage: Leased' })).toBeVisible();
});
