import { expect, test } from 'vitest';

import { normalizeIndicator } from './normalize-indicator';

test.each([
  ['Opposite', ['opp', 'Opp', 'OPP', 'opp.', 'opposite', 'op']],
  ['Adjacent', ['adj', 'Adj', 'adjacent']],
  ['Next to 12', ['adj 12', 'Adj  12', 'adjacent to 12']],
  ['Outside', ['o/s', 'O/S', 'os', 'o\\s', 'outside']],
  ['Outside Flats', ['o/s Flats', 'O/S FLATS']],
  ['Near', ['nr', 'Nr', 'near']],
  ['Opposite junction', ['opp jcn', 'opp junct']],
  ['Corner', ['cnr']],
  ['By', ['by']],
  ['Inside', ['in']],
  ['Northbound', ['->N', '->N1', 'N-bound', 'N Bound', 'northbound', 'nb']],
  ['South-westbound', ['->SW', 'SW-bound', 'south west bound', 'S/W-bound']],
  ['Eastbound', ['E--bound', 'Eastbound', 'Stop ->E']],
  ['Citybound', ['Citybound']],
  ['Stop A', ['A', 'a', 'Stop A', 'stop a', 'STOP A']],
  ['Stop NR', ['NR', 'Stop NR']],
  ['Stop SB', ['Stop SB']],
  ['Stop T10', ['T10']],
  ['Stop 4', ['4']],
  ['Stance 8', ['stance 8']],
  [undefined, ['', ' ', '-', 'at', 'Stop', '22000167']],
])('reads each spelling as %s', (expected, spellings) => {
  expect(spellings.map(normalizeIndicator)).toEqual(
    spellings.map(() => expected)
  );
});
