const { test: baseTest, expect } = require('../support/fixtures');
const { getButton } = require('../support/locators');
const { API_URL } = require('../support/settings');
const { ignoreRequest, trackRequests, waitUntilIdle } = require('./idle');
const { createDemoOrganization } = require('./organizations');
const { closeSheets, disconnectPage, runSteps } = require('./steps');

const SERVER_ERROR = { status: 500, json: { code: 'internal', message: 'Internal error.', field_errors: [] } };

const test = baseTest.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern.
  demo: [async ({}, provide) => provide(await createDemoOrganization()), { scope: 'worker' }],

  /** `visitScene(scene, inspectView)` calls `inspectView(page, { name, isLoaded })` on each state and sheet of `scene`. */
  visitScene: async ({ demo, openApp }, provide) => {
    await provide(async (scene, inspectView) => {
      const { createData, user, path, steps = [], sheets = {}, hasNetworkStates = false } = scene;
      const data = createData ? await createData() : demo;
      const page = await openApp(null, 'about:blank');
      const inspectState = async (name) => {
        await waitUntilIdle(page);
        await inspectView(page, { name, isLoaded: false });
      };
      const openPath = () => page.goto(typeof path === 'function' ? path(data) : path);

      trackRequests(page);
      if (user) {
        await storeSession(page, data.users[user]);
      }
      await (hasNetworkStates ? visitFailedLoad(page, openPath, inspectState) : openPath());
      await runSteps(page, [waitForContent, ...steps]);
      await inspectView(page, { name: 'loaded', isLoaded: true });

      for (const [name, sheetSteps] of Object.entries(sheets)) {
        await runSteps(page, sheetSteps);
        await expect(page.getByRole('dialog').last()).toBeVisible();
        await inspectView(page, { name: `sheet-${name}`, isLoaded: true });
        await closeSheets(page);
      }

      if (hasNetworkStates) {
        await disconnectPage(page);
        await inspectState('offline');
      }
    });
  },
});

// The health check still succeeds, or the app would consider itself offline.
const isDataUrl = (url) => url.origin === API_URL && url.pathname !== '/healthz';
const failRoute = (route) => route.fulfill(SERVER_ERROR);
const getSkeletons = (page) => page.getByRole('progressbar', { name: 'Loading' });

async function waitForContent(page) {
  await page.getByRole('heading').first().waitFor();
  await expect(getSkeletons(page)).toHaveCount(0);
}

/** Refreshes the session of `user` instead of signing in again, because the server limits sign-in codes per address. */
async function storeSession(page, user) {
  user.tokens = await user.send('POST', '/auth/refresh', { refresh_token: user.tokens.refresh_token });
  await page.addInitScript((tokens) => {
    localStorage.setItem('secure/tokens', JSON.stringify(tokens));
    localStorage.setItem('hasStoredTokens', 'true');
  }, user.tokens);
}

/** Opens the app while the server does not answer, then fails its requests, then lets it refetch them. */
async function visitFailedLoad(page, openPath, inspectState) {
  const unansweredRoutes = [];
  await page.route(isDataUrl, (route) => {
    ignoreRequest(page, route.request());
    unansweredRoutes.push(route);
  });

  await openPath();
  await getSkeletons(page).first().waitFor();
  await inspectState('loading');

  await page.route(isDataUrl, failRoute);
  await Promise.all(unansweredRoutes.map(failRoute));
  await getButton(page, 'Retry').waitFor();
  await inspectState('error');

  await page.unroute(isDataUrl);
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await getButton(page, 'Retry').waitFor({ state: 'hidden' });
}

module.exports = { test, expect };
