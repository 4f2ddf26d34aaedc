// Exports the iOS and Android production bundles, and fails when one contains a file of dev/ or src/test/.
const fs = require('node:fs');
const path = require('node:path');

const { OUTPUT_DIRECTORY, ROOT_DIRECTORY } = require('./environment');
const { runExpo, runScript } = require('./processes');

const EXPORT_DIRECTORY = path.join(OUTPUT_DIRECTORY, 'bundles');
const FORBIDDEN_SOURCE_PATTERN = /^\/(dev|src\/test)\//;

function checkBundle(platform) {
  const directory = path.join(EXPORT_DIRECTORY, '_expo/static/js', platform);
  const bundlePath = path.join(
    directory,
    fs.readdirSync(directory).find((name) => !name.endsWith('.map')),
  );
  const { sources } = JSON.parse(fs.readFileSync(`${bundlePath}.map`, 'utf8'));

  if (!sources.includes('/src/App.js')) {
    throw new Error(`the ${platform} source map does not list /src/App.js, so its paths cannot be checked`);
  }
  const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source));
  if (forbiddenSources.length > 0) {
    throw new Error(`the ${platform} bundle contains ${forbiddenSources.join(', ')}`);
  }
  console.log(`${platform}: ${sources.length} modules, ${fs.statSync(bundlePath).size} bytes, none from dev/`);
}

runScript(async () => {
  // The Hermes compiler has no build for Linux on Arm.
  const bytecodeArgs = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
  await runExpo(['export', '--source-maps', '--output-dir', EXPORT_DIRECTORY, ...bytecodeArgs], {
    cwd: ROOT_DIRECTORY,
    env: { API_URL: 'https://api.example.com' },
  });
  ['ios', 'android'].forEach(checkBundle);
});
