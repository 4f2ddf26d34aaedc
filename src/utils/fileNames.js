import { removeAccents } from './text';

const MAX_BASE_NAME_LENGTH = 120;

/** Joins `parts`, which may be users' text, into a name that is safe in every file system and URI. */
export function buildFileName(parts, extension) {
  const words = removeAccents(parts.join(' '))
    .split(/[^A-Za-z0-9]+/)
    .filter(Boolean);
  return `${words.join('-').slice(0, MAX_BASE_NAME_LENGTH)}.${extension}`;
}
