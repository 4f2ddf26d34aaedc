const { test: baseTest, expect } = require('../support/fixtures');
const { getButton } = require('../support/locators');
const { API_URL } = require('../support/settings');
const { ignoreRequest, trackRequests, waitUntilIdle } = require('./idle');
const { createDemoOrganization } = require('./organizations');
const { closeSheets, disconnectPage, reconnectPage, resetNavigation, runSteps } = require('./steps');

// Visiting a path that no scene has unmounts the previous screen, even when the next scene has its path.
const INTERMEDIATE_PATH = '/sync?intermediate=true';
const SERVER_ERROR = { status: 500, json: { code: 'internal', message: 'Internal error.', field_errors: [] } };

const test = baseTest.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern.
  demo: [async ({}, provide) => provide(await createDemoOrganization()), { scope: 'worker' }],

  /**
   * `visitScenes(scenes, inspectView)` calls `inspectView(page, { name, isLoaded })` on each state and sheet of
   * `scenes`, which must have the same data and user. They share one page, so only the first can show its
   * network states, which need an empty cache.
   */
  visitScenes: async ({ demo, openApp }, provide) => {
    await provide(async ([firstScene, ...otherScenes], inspectView) => {
      const { createData, user, hasNetworkStates } = firstScene;
      const data = createData ? await createData() : demo;
      const page = await openApp(null, 'about:blank');
      const getPath = ({ path }) => (typeof path === 'function' ? path(data) : path);
      const inspectState = async (name) => {
        await waitUntilIdle(page);
        await inspectView(page, { name: `${firstScene.name}/${name}`, isLoaded: false });
      };

      trackRequests(page);
      if (user) {
        await storeSession(page, data.users[user]);
      }
      await (hasNetworkStates
        ? visitFailedLoad(page, getPath(firstScene), inspectState)
        : page.goto(getPath(firstScene)));
      await visitLoadedViews(page, firstScene, inspectView);
      if (hasNetworkStates) {
        await runSteps(page, [disconnectPage, () => inspectState('offline'), reconnectPage]);
      }

      for (const scene of otherScenes) {
        await runSteps(page, [resetNavigation(INTERMEDIATE_PATH), resetNavigation(getPath(scene))]);
        await visitLoadedViews(page, scene, inspectView);
      }
    });
  },
});

async function visitLoadedViews(page, { name, steps = [], sheets = {} }, inspectView) {
  await runSteps(page, [waitForContent, ...steps]);
  await inspectView(page, { name: `${name}/loaded`, isLoaded: true });

  for (const [sheetName, sheetSteps] of Object.entries(sheets)) {
    await runSteps(page, sheetSteps);
    await expect(page.getByRole('dialog').last()).toBeVisible();
    await inspectView(page, { name: `${name}/sheet-${sheetName}`, isLoaded: true });
    await closeSheets(page);
  }
}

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
async function visitFailedLoad(page, path, inspectState) {
  // The WebSocket stays unanswered, because a live event would refetch in the middle of the error state.
  await page.routeWebSocket(/\/socket\.io\//, () => {});
  const unansweredRoutes = [];
  await page.route(isDataUrl, (route) => {
    ignoreRequest(page, route.request());
    unansweredRoutes.push(route);
  });

  await page.goto(path);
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
