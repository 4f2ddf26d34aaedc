import Fuse from 'fuse.js';
import { useDeferredValue, useMemo } from 'react';

const FUSE_OPTIONS = {
  keys: [{ name: 'number', weight: 4 }, 'floor_plan'],
  // One wrong character in four matches, so a three-digit number finds no other three-digit number.
  threshold: 0.3,
  ignoreLocation: true,
};

/** Returns the `units` whose number or floor plan resembles `searchText`, best first. `units` must be memoized. */
export function useUnitSearch(units, searchText) {
  const pattern = useDeferredValue(searchText.trim());
  const isSearching = pattern !== '';
  const index = useMemo(() => (isSearching ? new Fuse(units, FUSE_OPTIONS) : null), [units, isSearching]);

  return useMemo(() => (index ? index.search(pattern).map(({ item }) => item) : units), [index, pattern, units]);
}
