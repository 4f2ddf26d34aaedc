const path = require('node:path');

const { defineConfig } = require('@playwright/test');

const { ROOT_DIRECTORY } = require('../../dev/scripts/environment');
const rootConfig = require('../../playwright.config');

module.exports = defineConfig({
  ...rootConfig,
  testDir: '.',
  testMatch: 'capture.js',
  outputDir: path.join(ROOT_DIRECTORY, rootConfig.outputDir),
  webServer: { ...rootConfig.webServer, cwd: ROOT_DIRECTORY },
});
