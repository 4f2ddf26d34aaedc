const { test, expect, setOffline } = require('./support/fixtures');
const { addPhotos, uploadPhoto } = require('./support/photos');
const { restartApp } = require('./support/storage');

test('photos added offline are resized, survive a restart and open in the viewer', async ({ org, openApp }) => {
  const taskPath = `/tasks/${(await org.createTurn()).tasks[0].id}`;
  const page = await openApp(org.tech, taskPath);
  const addButton = page.getByRole('button', { name: 'Add photo' });
  await addButton.waitFor();

  await setOffline(page, true);
  await addPhotos(addButton, 2, { width: 2560, height: 640 });
  await expect(page.getByRole('button', { name: 'Photo 2, waiting to upload' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Photo 2' }).locator('img')).toHaveJSProperty('naturalWidth', 2048);
  await restartApp(page);
  await setOffline(page, false);

  await page.getByRole('button', { name: 'Photo 2, uploaded' }).click();
  await expect(page.getByRole('heading', { name: '2 of 2' })).toBeVisible();
  await expect(page.getByRole('dialog').getByText('Luis Vega')).toBeVisible();
  expect((await org.sm.send('GET', taskPath)).photos).toHaveLength(2);
});

test('a thumbnail that could not load appears after reconnection', async ({ org, openApp }) => {
  const turn = await org.createTurn();
  const item = await org.sm.send('POST', '/punch-items', {
    turn_id: turn.id,
    description: 'Re-caulk tub',
    trade: 'maintenance',
  });
  await uploadPhoto(org.sm, 'punch', item.id);
  const page = await openApp(org.tech, `/tasks/${turn.tasks[0].id}`);
  const itemButton = page.getByRole('button', { name: /Re-caulk tub/ });
  await itemButton.waitFor();
  await setOffline(page, true);
  await page.getByRole('button', { name: /^Offline/ }).waitFor();
  await Promise.all([
    page.waitForEvent('requestfailed', (request) => request.url().endsWith('/thumbnail')),
    itemButton.click(),
  ]);

  await setOffline(page, false);

  await expect(page.getByRole('group', { name: 'Before' }).locator('img')).toHaveJSProperty('naturalWidth', 512);
});
