import fs from 'node:fs';
import path from 'node:path';

/** Returns the text of all files under the repository's `directory` whose path matches `pathPattern`. */
export function readSources(directory, pathPattern) {
  const absoluteDirectory = path.join(__dirname, '../..', directory);
  return fs
    .readdirSync(absoluteDirectory, { recursive: true })
    .filter((filePath) => pathPattern.test(filePath))
    .map((filePath) => fs.readFileSync(path.join(absoluteDirectory, filePath), 'utf8'))
    .join('\n');
}

/** Returns the distinct values of the first group of `pattern` in `text`, sorted. */
export function listMatches(text, pattern) {
  return [...new Set(Array.from(text.matchAll(pattern), ([, value]) => value))].sort();
}
