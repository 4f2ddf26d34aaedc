const { test, expect } = require('./support/fixtures');

async function confirmAction(page, name) {
  await page.getByRole('button', { name, exact: true }).click();
  await page.getByRole('heading', { name: new RegExp(`^${name} .+\\?$`) }).waitFor();
  await page.getByRole('button', { name, exact: true }).click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

test('a manager adds a property with a range of units and edits one', async ({ org, openApp }) => {
  const page = await openApp(org.sm, '/properties');
  await page.getByRole('button', { name: 'Add property' }).click();
  await page.getByLabel('Name', { exact: true }).fill('Cedar Ridge');
  await page.getByRole('button', { name: 'Save property' }).click();

  await page.getByRole('button', { name: 'Add units', exact: true }).click();
  await page.getByRole('tab', { name: 'A range' }).click();
  await page.getByLabel('First unit').fill('101');
  await page.getByLabel('Last unit').fill('124');
  await page.getByLabel('Market rent').fill('1460');
  await page.getByRole('button', { name: 'Save units' }).click();
  await expect(page.getByLabel('Units: 24')).toBeVisible();

  await page.getByLabel('Search units').fill('124');
  await page.getByRole('button', { name: /Unit 124/ }).click();
  await page.getByRole('button', { name: 'Edit unit' }).click();
  await page.getByLabel('Market rent').fill('1,525');
  await page.getByRole('button', { name: 'Save unit' }).click();

  await expect(page.getByRole('button', { name: /Unit 124/ })).toContainText('$1,525 a month');
});

test('a manager archives and restores a unit, then deletes its property', async ({ org, openApp }) => {
  await org.createUnit('204');
  const page = await openApp(org.pm, '/properties');
  await page.getByRole('button', { name: /Maple Court/ }).click();
  const unitButton = page.getByRole('button', { name: /Unit 204/ });

  await unitButton.click();
  await confirmAction(page, 'Archive');
  await expect(unitButton).toContainText('Archived');
  await unitButton.click();
  await confirmAction(page, 'Restore');
  await expect(unitButton).not.toContainText('Archived');
  await page.getByRole('button', { name: 'Property actions' }).click();
  await confirmAction(page, 'Delete');

  await expect(page.getByRole('heading', { name: 'No properties yet' })).toBeVisible();
});
