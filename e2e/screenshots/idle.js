const { expect } = require('@playwright/test');

const { API_URL } = require('../support/settings');

const IDLE_FRAME_COUNT = 3;

const pendingRequestsByPage = new WeakMap();

function trackRequests(page) {
  const requests = new Set();
  pendingRequestsByPage.set(page, requests);
  page.on('request', (request) => request.url().startsWith(API_URL) && requests.add(request));
  page.on('requestfinished', (request) => requests.delete(request));
  page.on('requestfailed', (request) => requests.delete(request));
}

/** Excludes `request`, which is kept unanswered on purpose, from waitUntilIdle. */
function ignoreRequest(page, request) {
  pendingRequestsByPage.get(page).delete(request);
}

/** Resolves when `page`, which was passed to trackRequests, has no API request in flight and has stopped rendering. */
async function waitUntilIdle(page) {
  const requests = pendingRequestsByPage.get(page);
  do {
    await expect.poll(() => requests.size, { intervals: [25] }).toBe(0);
    await page.evaluate(waitForUnchangedFrames, IDLE_FRAME_COUNT);
  } while (requests.size > 0);
}

/** Runs in the page. */
async function waitForUnchangedFrames(frameCount) {
  let remainingCount = frameCount;
  const observer = new MutationObserver(() => {
    remainingCount = frameCount;
  });
  observer.observe(document.body, { subtree: true, childList: true, attributes: true, characterData: true });
  while (remainingCount > 0) {
    remainingCount -= 1;
    await document.fonts.ready;
    await new Promise(requestAnimationFrame);
  }
  observer.disconnect();
}

module.exports = { ignoreRequest, trackRequests, waitUntilIdle };
