const { readFile } = require('node:fs/promises');

const { addDays } = require('./support/api');
const { test, expect } = require('./support/fixtures');
const { finishTask, uploadPhoto } = require('./support/photos');

async function downloadFile(button) {
  const [download] = await Promise.all([button.page().waitForEvent('download'), button.click()]);
  return { name: download.suggestedFilename(), text: await readFile(await download.path(), 'utf8') };
}

/** Resolves with the exported lines after the header. */
async function exportRecords(page) {
  const { text } = await downloadFile(page.getByRole('button', { name: 'Export CSV' }));
  return text.trimEnd().split('\r\n').slice(1);
}

async function openTurnMenu(openApp, user, turn) {
  const page = await openApp(user, `/turns/${turn.id}`);
  await page.getByRole('button', { name: 'Turn actions' }).click();
  return page;
}

test("a manager exports one property's recent turns", async ({ org, openApp }) => {
  const otherProperty = await org.pm.send('POST', '/properties', {
    name: 'Cedar Ridge',
    time_zone: 'America/Los_Angeles',
  });
  await org.createTurn({ unitNumber: '204', moveOutDate: addDays(org.today, -10) });
  await org.createTurn({ unitNumber: '205', moveOutDate: addDays(org.today, -40) });
  await org.createTurn({ unitNumber: '608', propertyId: otherProperty.id, manager: org.pm, tasks: [] });
  const page = await openApp(org.pm, '/export');

  await page.getByLabel('Property').selectOption({ label: 'Maple Court' });
  await page.getByRole('radio', { name: 'Last 30 days' }).click();

  expect(await exportRecords(page)).toEqual([expect.stringMatching(/^Maple Court,204,.*,1460\.00,480\.00,/)]);
});

test('a vendor exports only its own tasks', async ({ org, openApp }) => {
  await org.createTurn();
  const page = await openApp(org.vendor, '/export');

  expect(await exportRecords(page)).toEqual([expect.stringContaining(',Carpet,,Metro Floors,')]);
  await expect(page.getByRole('radio', { name: /^Turns/ })).toBeHidden();
});

test('a turn report shows resident damage and photos, without money or notes', async ({ org, openApp }) => {
  const turn = await org.createTurn();
  const item = await org.sm.send('POST', '/punch-items', {
    turn_id: turn.id,
    description: 'Burn mark <by the door>',
    trade: 'carpet',
    resident_damage: true,
  });
  await uploadPhoto(org.vendor, 'punch', item.id, { phase: 'after' });
  await org.sm.send('POST', '/audit', { turn_id: turn.id, body: 'Expect a dispute' });
  const page = await openTurnMenu(openApp, org.sm, turn);

  const [report] = await Promise.all([page.waitForEvent('popup'), page.getByText('Share turn report').click()]);

  await expect(report.getByRole('heading', { name: 'Unit 204 · Maple Court' })).toBeVisible();
  await expect(report.getByRole('cell', { name: 'Burn mark <by the door>' })).toBeVisible();
  await expect(report.locator('img')).toHaveJSProperty('naturalWidth', 512);
  await expect(report.locator('body')).not.toContainText(/\$|Expect a dispute/);
});

test("a turn's photos download as one archive", async ({ org, openApp }) => {
  const turn = await org.createTurn();
  await finishTask(org.tech, turn.tasks[0].id);
  const page = await openTurnMenu(openApp, org.sm, turn);

  const archive = await downloadFile(page.getByText('Share all photos'));

  expect(archive.name).toBe('Photos-204-Maple-Court.zip');
  expect(archive.text).toMatch(/tasks\/001-[\d-]+-maintenance\.jpg/);
});
