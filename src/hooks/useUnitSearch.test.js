import { renderHook } from '@testing-library/react-native';

import { useUnitSearch } from './useUnitSearch';

const UNITS = [
  { number: '1204', floor_plan: 'Loft' },
  { number: '204', floor_plan: 'Loft' },
  { number: '205', floor_plan: 'Studio' },
  { number: 'B-317', floor_plan: 'Loft' },
];

it.each([
  ['blank text', ' ', ['1204', '204', '205', 'B-317']],
  ['a number, the exact one first', '204', ['204', '1204']],
  ['a number without its hyphen', 'b317', ['B-317']],
  ['a misspelled floor plan', 'stdio', ['205']],
  ['a mistyped number', 'b-318', ['B-317']],
  ['an unknown number', '999', []],
])('searches for %s', (_name, searchText, expected) => {
  const { result } = renderHook(() => useUnitSearch(UNITS, searchText));

  expect(result.current.map(({ number }) => number)).toEqual(expected);
});

it.each([
  ['a number without its hyphen', 'b317', ['B-317']],
  ['a misspelled floor plan', 'stdio', ['205']],
  ['no mistyped number', 'b-318', []],
])('finds %s among more than 1,000 units', (_name, searchText, expected) => {
  const otherUnits = Array.from({ length: 1000 }, (_value, index) => ({ number: `X${index}`, floor_plan: 'Loft' }));
  const units = [...UNITS, ...otherUnits];

  const { result } = renderHook(() => useUnitSearch(units, searchText));

  expect(result.current.map(({ number }) => number)).toEqual(expected);
});
