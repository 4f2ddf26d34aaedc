/** Runs in the page. The browser's SQLite is a worker that answers each message once. */
function countStorageRequests() {
  globalThis.pendingStorageRequestCount = 0;
  globalThis.Worker = class extends Worker {
    constructor(...args) {
      super(...args);
      this.addEventListener('message', () => (globalThis.pendingStorageRequestCount -= 1));
    }

    postMessage(...args) {
      globalThis.pendingStorageRequestCount += 1;
      super.postMessage(...args);
    }
  };
}

/** Reloads the app once SQLite is idle. The screen shows a change before it is stored, so it cannot tell that. */
async function restartApp(page) {
  await page.waitForFunction(() => globalThis.pendingStorageRequestCount === 0);
  await page.reload();
}

module.exports = { countStorageRequests, restartApp };
