const { test: baseTest, expect } = require('@playwright/test');

const { createOrganization, createUser, findSignInCode } = require('./api');
const { API_URL, APP_URL } = require('./settings');
const { countStorageRequests } = require('./storage');

const networksByPage = new WeakMap();

const test = baseTest.extend({
  /** A new organization; see createOrganization. */
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern.
  org: async ({}, provide) => provide(await createOrganization()),

  /**
   * `openApp(user, path, contextOptions)` opens the app on a phone of its own, signed in as `user` unless
   * that is null. An uncaught error in the app fails the test.
   */
  openApp: async ({ browser }, provide) => {
    const contexts = [];
    const pageErrors = [];

    await provide(async (user, path = '/', contextOptions = {}) => {
      const localStorage = [{ name: 'isDevMenuHidden', value: 'true' }];
      if (user) {
        const { tokens } = await createUser(user.email);
        localStorage.push(
          { name: 'secure/tokens', value: JSON.stringify(tokens) },
          { name: 'hasStoredTokens', value: 'true' },
        );
      }
      const context = await browser.newContext({
        storageState: { cookies: [], origins: [{ origin: APP_URL, localStorage }] },
        ...contextOptions,
      });
      contexts.push(context);
      const page = await context.newPage();
      page.on('pageerror', (error) => pageErrors.push(error.stack));
      await page.addInitScript(countStorageRequests);
      await routeWebSockets(page);
      await page.goto(path);
      return page;
    });

    await Promise.all(contexts.map((context) => context.close()));
    expect(pageErrors).toEqual([]);
  },
});

/** Signs in through the screens. */
async function signIn(page, email) {
  await page.getByLabel('E-mail').fill(email);
  await page.getByRole('button', { name: 'Send code' }).click();
  const codeField = page.getByLabel('6-digit code');
  await codeField.waitFor();
  await codeField.fill(await findSignInCode(email));
}

/** Signs in through the screens as a new user, and creates Alder Living. */
async function signUp(page, email) {
  await signIn(page, email);
  await page.getByRole('button', { name: 'Create an organization' }).click();
  await page.getByLabel('Organization name').fill('Alder Living');
  await page.getByLabel('Your name').fill('Priya Mehta');
  await page.getByRole('button', { name: 'Start free trial' }).click();
}

/** Passes the page's WebSockets through to the server, so that setOffline can close them. */
async function routeWebSockets(page) {
  const network = { isOffline: false, sockets: [] };
  networksByPage.set(page, network);
  await page.routeWebSocket(/\/socket\.io\//, async (socket) => {
    if (network.isOffline) {
      await socket.close();
    } else {
      network.sockets.push(socket, socket.connectToServer());
    }
  });
}

/** Cuts or restores the page's requests and WebSocket to the API. The app itself still loads, as it does on a phone. */
async function setOffline(page, isOffline) {
  const network = networksByPage.get(page);
  network.isOffline = isOffline;
  if (isOffline) {
    await page.route(`${API_URL}/**`, (route) => route.abort('internetdisconnected'));
    await Promise.all(network.sockets.splice(0).map((socket) => socket.close()));
  } else {
    await page.unroute(`${API_URL}/**`);
  }
  await page.evaluate(() => navigator.connection.dispatchEvent(new Event('change')));
}

module.exports = { test, expect, signIn, signUp, setOffline };
