const { defineConfig } = require('@playwright/test');

const { findChromium } = require('./e2e/support/chromium');
const { APP_URL } = require('./e2e/support/settings');

module.exports = defineConfig({
  testDir: 'e2e',
  testMatch: '*.spec.js',
  outputDir: 'tmp/playwright',
  fullyParallel: true,
  forbidOnly: true,
  reporter: 'list',
  timeout: 180_000,
  expect: { timeout: 20_000 },
  use: {
    baseURL: APP_URL,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    // Far from the properties' time zone, so that a date computed on the phone fails a test.
    timezoneId: 'Pacific/Auckland',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: { executablePath: findChromium(), args: ['--disable-gpu', '--disable-quic'] },
  },
  webServer: {
    command: 'node dev/scripts/serve-preview.js',
    url: APP_URL,
    timeout: 600_000,
    gracefulShutdown: { signal: 'SIGTERM', timeout: 3000 },
  },
});
