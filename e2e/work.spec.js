const { addDays } = require('./support/api');
const { test, expect, setOffline } = require('./support/fixtures');
const { getButton } = require('./support/locators');
const { createImage, pickPhotos } = require('./support/photos');
const { restartApp } = require('./support/storage');
const { createTapCounter } = require('./support/tapCounter');

const findTask = (turn, trade) => turn.tasks.find((task) => task.trade === trade);
const getTask = (org, task) => org.sm.send('GET', `/tasks/${task.id}`);

function addPunchItem(org, turn) {
  return org.sm.send('POST', '/punch-items', { turn_id: turn.id, trade: 'maintenance', description: 'Re-caulk tub' });
}

test('acceptance check 5: Tech accept/start', async ({ org, openApp }) => {
  const turn = await org.createTurn();
  const listAuditCodes = async () =>
    (await org.sm.send('GET', `/turns/${turn.id}/audit`)).items.map(({ code }) => code);
  const earlierCodes = await listAuditCodes();
  const page = await openApp(org.tech);

  await getButton(page, 'Accept').click();
  await getButton(page, 'Start').click();

  await expect(page.getByText('Started', { exact: true })).toBeVisible();
  await expect.poll(() => getTask(org, findTask(turn, 'maintenance'))).toMatchObject({ status: 'started' });
  expect(await org.sm.send('GET', `/turns/${turn.id}`)).toMatchObject({ stage: 'in_progress' });
  expect(await listAuditCodes()).toEqual(['task_started', 'task_accepted', ...earlierCodes]);
});

test('acceptance check 6: Finish needs a photo', async ({ org, openApp }) => {
  const task = findTask(await org.createTurn(), 'carpet');
  await org.sm.send('PATCH', `/tasks/${task.id}`, { status: 'started' });
  const page = await openApp(org.vendor);

  await getButton(page, 'Finish').click();

  await expect(page.getByText('Add a photo to finish.')).toBeVisible();
  await getButton(page, 'Close').click();
  await expect(page.getByText('Started', { exact: true })).toBeVisible();
  expect(await getTask(org, task)).toMatchObject({ status: 'started' });
});

test('acceptance check 7: Vendor visibility', async ({ org, openApp }) => {
  const cleaner = await org.addMember('Bright Clean', 'vendor', ['cleaning']);
  const tasks = [
    { trade: 'cleaning', assignee_id: cleaner.id, due_date: addDays(org.today, 1) },
    { trade: 'carpet', assignee_id: org.vendor.id, due_date: addDays(org.today, 2) },
  ];
  await org.createTurn({ unitNumber: '204', tasks });
  await org.createTurn({ unitNumber: '305', tasks });

  const page = await openApp(org.vendor);

  await expect(page.getByText(/^Unit \d+ · /)).toHaveText(['Unit 204 · Carpet', 'Unit 305 · Carpet']);
  await page.getByText('Unit 204 · Carpet').click();
  await expect(getButton(page, 'Report a problem')).toBeVisible();
  await expect(page.locator('#root')).not.toContainText(/\$|Cleaning|Bright Clean/);
});

test('Accept, Start and a punch item take 1 tap each, and Finish with a photo takes 2', async ({ org, openApp }) => {
  const turn = await org.createTurn();
  await addPunchItem(org, turn);
  const page = await openApp(org.tech);
  const counter = createTapCounter();
  page.on('filechooser', (chooser) =>
    chooser.setFiles({ name: 'photo.png', mimeType: 'image/png', buffer: createImage() }),
  );

  await counter.tap(getButton(page, 'Accept'));
  await counter.tap(getButton(page, 'Start'));
  await counter.tap(page.getByRole('checkbox', { name: 'Re-caulk tub' }));
  await counter.tap(getButton(page, 'Finish'));
  await counter.tap(getButton(page, 'Take photo and finish'));

  await expect(page.getByText('Recently finished · 1')).toBeVisible();
  await expect
    .poll(() => getTask(org, findTask(turn, 'maintenance')))
    .toMatchObject({ status: 'finished', punch_items: [{ done: true }], photos: [{ upload_state: 'uploaded' }] });
  expect(counter.count).toBe(5);
});

test('a task that was never opened is done offline across restarts, and arrives on reconnection', async ({
  org,
  openApp,
}) => {
  const turn = await org.createTurn();
  await addPunchItem(org, turn);
  const page = await openApp(org.tech);
  await getButton(page, 'Accept').waitFor();
  await setOffline(page, true);
  await getButton(page, 'Accept').click();
  await expect(getButton(page, 'Start')).toBeEnabled();

  await restartApp(page);
  await page.getByText('Unit 204 · Maintenance').click();
  await getButton(page, 'Start').click();
  await page.getByRole('checkbox', { name: 'Re-caulk tub' }).click();
  await getButton(page, 'Finish').click();
  await pickPhotos(getButton(page, 'Take photo and finish'));
  await page.getByText('Unit 204: job finished').waitFor();
  await restartApp(page);
  await page.getByRole('button', { name: 'Offline · 5 changes saved on this phone' }).click();
  await expect(page.getByText('Maintenance job finished')).toBeVisible();
  await setOffline(page, false);

  await expect(page.getByText('Everything is sent')).toBeVisible();
  expect(await getTask(org, findTask(turn, 'maintenance'))).toMatchObject({
    status: 'finished',
    punch_items: [{ done: true }],
    photos: [{ upload_state: 'uploaded' }],
  });
});
