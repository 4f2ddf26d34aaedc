const { setOffline } = require('../support/fixtures');
const { waitUntilIdle } = require('./idle');

/** Returns the locator of the topmost sheet, or of the body while none is open. */
const getActiveLayer = (page) => page.locator('body, [role=dialog]').last();

/** A string `name` is the start of the control's accessible name. */
const pressControl = (role, name) => async (page) => {
  const pattern = typeof name === 'string' ? new RegExp(`^${name}`) : name;
  await getActiveLayer(page).getByRole(role, { name: pattern }).first().click();
};

const selectTab = (name) => pressControl('tab', name);
const fillField = (name, text) => (page) => page.getByLabel(name, { exact: true }).fill(text);
const waitForText = (text) => (page) => page.getByText(text).first().waitFor();

// axe would measure the contrast of a toast while it fades.
const waitUntilToastCloses = (page) => page.getByRole('status').waitFor({ state: 'hidden' });

const getOfflinePill = (page) => page.getByRole('button', { name: /^Offline/ });

/** Opens `path` as the browser's Back button would, without loading the app again. */
const resetNavigation = (path) => (page) =>
  page.evaluate((url) => {
    window.history.replaceState(null, '', url);
    window.dispatchEvent(new PopStateEvent('popstate'));
  }, path);

async function disconnectPage(page) {
  await setOffline(page, true);
  await getOfflinePill(page).waitFor();
}

async function reconnectPage(page) {
  await setOffline(page, false);
  await getOfflinePill(page).waitFor({ state: 'hidden' });
}

/** A step is a function of the page, or the name of a button to press. */
async function runSteps(page, steps) {
  for (const step of steps) {
    const runStep = typeof step === 'function' ? step : pressControl('button', step);
    await runStep(page);
    await waitUntilIdle(page);
  }
}

async function closeSheets(page) {
  while (await page.getByRole('dialog').last().isVisible()) {
    await runSteps(page, [/^(Close|Not now)$/]);
  }
}

module.exports = {
  closeSheets,
  disconnectPage,
  fillField,
  getActiveLayer,
  pressControl,
  reconnectPage,
  resetNavigation,
  runSteps,
  selectTab,
  waitForText,
  waitUntilToastCloses,
};
