const fs = require('node:fs');
const path = require('node:path');

// The headless shell comes first, because it opens a page with a fraction of the full browser's work.
const EXECUTABLE_NAMES = ['chromium-headless-shell', 'chromium', 'chromium-browser', 'google-chrome'];

/** Returns CHROMIUM_PATH, or the first Chromium on PATH. */
function findChromium() {
  const candidates = process.env.PATH.split(path.delimiter).flatMap((directory) =>
    EXECUTABLE_NAMES.map((name) => path.join(directory, name)),
  );
  const executablePath = process.env.CHROMIUM_PATH || candidates.find((candidate) => fs.existsSync(candidate));
  if (!executablePath) {
    throw new Error(`none of ${EXECUTABLE_NAMES.join(', ')} is on PATH: install Chromium or set CHROMIUM_PATH`);
  }
  return executablePath;
}

module.exports = { findChromium };
