const { test, expect, setOffline } = require('./support/fixtures');
const { getButton } = require('./support/locators');
const { addPhotos, finishTask, pickPhotos } = require('./support/photos');
const { restartApp } = require('./support/storage');
const { createTapCounter } = require('./support/tapCounter');

const ROOM_COUNT = 5;

async function startTask(user, turn, trade) {
  const { id } = turn.tasks.find((task) => task.trade === trade);
  await user.send('PATCH', `/tasks/${id}`, { status: 'accepted' });
  await user.send('PATCH', `/tasks/${id}`, { status: 'started' });
}

async function recordLeakingSink(page, photoCount) {
  await page.getByRole('tab', { name: /^Kitchen/ }).click();
  await page.getByRole('radio', { name: 'Sink and faucet: Replace' }).click();
  await page.getByLabel('Note: Sink and faucet').fill('Leaks at the base.');
  await addPhotos(getButton(page, 'Add photo: Sink and faucet'), photoCount);
  await getButton(page, `Photo ${photoCount}`).waitFor();
}

async function saveWalk(page) {
  await getButton(page, 'Walk options').click();
  await getButton(page, 'Review and save').click();
  await getButton(page, 'Save walk').click();
  await page.getByText('Walk saved').waitFor();
}

async function listUploadStates(org, turn) {
  const { items: walks } = await org.sm.send('GET', `/turns/${turn.id}/walks`);
  return walks.map((walk) => walk.items.flatMap((item) => item.photos.map((photo) => photo.upload_state)));
}

test('acceptance check 9: Offline walk', async ({ org, openApp }) => {
  const turn = await org.createTurn();
  await startTask(org.tech, turn, 'maintenance');
  const page = await openApp(org.tech);
  await getButton(page, 'Walk unit').waitFor();
  await setOffline(page, true);

  await getButton(page, 'Walk unit').click();
  await recordLeakingSink(page, 3);
  await getButton(page, 'Back').click();
  await page.getByText('Resume walk').waitFor();
  await restartApp(page);
  await page.getByText('Resume walk').click();
  await expect(page.getByLabel('Note: Sink and faucet')).toHaveValue('Leaks at the base.');
  await saveWalk(page);
  await restartApp(page);
  await expect(page.getByText('Offline · 4 changes saved on this phone')).toBeVisible();
  await setOffline(page, false);

  await expect.poll(() => listUploadStates(org, turn)).toEqual([['uploaded', 'uploaded', 'uploaded']]);
  await page.getByText('Unit 204 · Maintenance').click();
  await expect(
    page.getByRole('button', { name: /Sink and faucet: replace\. Leaks at the base\..*3 photos/ }),
  ).toBeVisible();
  await page.getByRole('button', { name: /Move-out walk/ }).click();
  await expect(page.getByRole('button', { name: /^Photo \d, uploaded$/ })).toHaveCount(3);
});

for (const [role, roleName] of [
  ['tech', 'technician'],
  ['sm', 'service manager'],
]) {
  test(`a ${roleName} walks five rooms without defects in 8 taps`, async ({ org, openApp }) => {
    const turn = await org.createTurn();
    const page = await openApp(org[role]);
    const counter = createTapCounter();

    await counter.tap(page.getByRole('button', { name: /Unit 204/ }));
    await counter.tap(getButton(page, 'Walk unit'));
    for (let index = 0; index < ROOM_COUNT; index += 1) {
      await counter.tap(getButton(page, 'Rest is good'));
    }
    await counter.tap(getButton(page, 'Save walk'));

    await expect
      .poll(async () => (await org.sm.send('GET', `/turns/${turn.id}/walks`)).items.map((walk) => walk.items.length))
      .toEqual([42]);
    expect(counter.count).toBe(8);
  });
}

test('a reassignment refuses the offline status change but keeps the walk and its photo', async ({ org, openApp }) => {
  const turn = await org.createTurn();
  const page = await openApp(org.tech);
  await page.getByText('Unit 204 · Maintenance').click();
  await getButton(page, 'Walk unit').waitFor();
  await setOffline(page, true);
  await getButton(page, 'Accept').click();
  await getButton(page, 'Walk unit').click();
  await recordLeakingSink(page, 1);
  await saveWalk(page);

  await org.sm.send('PATCH', `/tasks/${turn.tasks[0].id}`, { assignee_id: org.sm.id });
  await setOffline(page, false);

  await expect(page.getByText('Change not applied — task was updated.')).toBeVisible();
  await expect.poll(() => listUploadStates(org, turn)).toEqual([['uploaded']]);
});

test('a failed inspection sends the work back, and a pass then makes the unit ready', async ({ org, openApp }) => {
  const turn = await org.createTurn();
  const getStage = async () => (await org.sm.send('GET', `/turns/${turn.id}`)).stage;
  await finishTask(org.tech, turn.tasks[0].id);
  await finishTask(org.vendor, turn.tasks[1].id);
  await startTask(org.sm, turn, 'inspection');

  const inspectorPage = await openApp(org.sm, '/my-work');
  await getButton(inspectorPage, 'Fail').click();
  await inspectorPage.getByLabel('What needs fixing').fill('Seam is lifting');
  await inspectorPage.getByRole('radio', { name: 'Carpet' }).click();
  await getButton(inspectorPage, 'Fail and send back').click();
  await expect.poll(getStage).toBe('in_progress');

  const vendorPage = await openApp(org.vendor);
  await getButton(vendorPage, 'Accept').click();
  await getButton(vendorPage, 'Start').click();
  await vendorPage.getByRole('checkbox', { name: 'Seam is lifting' }).click();
  await getButton(vendorPage, 'Finish').click();
  await getButton(vendorPage, 'Finish job').click();
  await expect.poll(getStage).toBe('inspection');

  await getButton(inspectorPage, 'Pass').click();
  await pickPhotos(getButton(inspectorPage, 'Take photo and pass'));
  await expect.poll(getStage).toBe('ready');
});
