import { expect, test } from 'vitest';

import { getStopLetters } from './stop-letters';

test.each([
  ['Stop G', 'G'],
  ['Stop RG', 'RG'],
  ['Stand 12', '12'],
  ['Stance 3a', '3A'],
  ['Bay C4', 'C4'],
  ['Stop MS10', 'MS10'],
  ['Opposite', undefined],
  ['At', undefined],
  ['Outside 12', undefined],
  ['Northbound', undefined],
  [undefined, undefined],
])('the letters of %s are %s', (indicator, expected) => {
  expect(getStopLetters({ indicator })).toBe(expected);
});
