import Fuse from 'fuse.js/basic';
import { useMemo } from 'react';

// One wrong character in four matches, so a three-digit number finds no other three-digit number.
const FUSE_OPTIONS = { threshold: 0.3, ignoreLocation: true };
// Among more units, a fuzzy search of the numbers stalls typing, and matches dozens of them.
const MAX_FUZZY_NUMBER_COUNT = 1000;

/**
 * Returns the `units` whose number contains `searchText`, best first. Only when there are none does it run
 * the much slower fuzzy search on number and floor plan. `units` must be memoized.
 */
export function useUnitSearch(units, searchText) {
  const pattern = searchText.trim();
  const searchUnits = useMemo(() => createUnitSearch(units), [units]);
  return useMemo(() => (pattern ? searchUnits(pattern) : units), [units, searchUnits, pattern]);
}

function createUnitSearch(units) {
  const numbers = units.map(({ number }) => normalizeNumber(number));
  const unitsByTerm = groupUnits(
    units,
    units.length > MAX_FUZZY_NUMBER_COUNT ? ['floor_plan'] : ['number', 'floor_plan'],
  );
  const fuzzyIndex = new Fuse([...unitsByTerm.keys()], FUSE_OPTIONS);

  return function searchUnits(pattern) {
    const numberPattern = normalizeNumber(pattern);
    const exactMatches = units.filter((_unit, index) => numbers[index].includes(numberPattern));
    return exactMatches.length > 0
      ? exactMatches.sort((a, b) => a.number.length - b.number.length)
      : [...new Set(fuzzyIndex.search(pattern).flatMap(({ item: term }) => unitsByTerm.get(term)))];
  };
}

function normalizeNumber(number) {
  return number.toLowerCase().replace(/[\s-]/g, '');
}

/** Returns a Map from each distinct value of `fields` to its units. */
function groupUnits(units, fields) {
  const unitsByTerm = new Map();
  for (const field of fields) {
    for (const unit of units) {
      if (!unitsByTerm.has(unit[field])) {
        unitsByTerm.set(unit[field], []);
      }
      unitsByTerm.get(unit[field]).push(unit);
    }
  }
  return unitsByTerm;
}
