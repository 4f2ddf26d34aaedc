import Fuse from 'fuse.js';
import { useDeferredValue, useMemo } from 'react';

const FUSE_OPTIONS = {
  keys: [{ name: 'number', weight: 4 }, 'floor_plan'],
  // One wrong character in four matches, so a three-digit number finds no other three-digit number.
  threshold: 0.3,
  ignoreLocation: true,
};

/**
 * Returns the `units` whose number contains `searchText`, best first. Only when there are none does it run
 * the much slower fuzzy search on number and floor plan. `units` must be memoized.
 */
export function useUnitSearch(units, searchText) {
  const pattern = useDeferredValue(searchText.trim().toLowerCase());
  const exactMatches = useMemo(() => (pattern ? filterByNumber(units, pattern) : units), [units, pattern]);
  const isFuzzy = exactMatches.length === 0;
  const index = useMemo(() => (isFuzzy ? new Fuse(units, FUSE_OPTIONS) : null), [units, isFuzzy]);

  return useMemo(
    () => (index ? index.search(pattern).map(({ item }) => item) : exactMatches),
    [index, pattern, exactMatches],
  );
}

function filterByNumber(units, pattern) {
  return units
    .filter(({ number }) => number.toLowerCase().includes(pattern))
    .sort((a, b) => a.number.length - b.number.length);
}
