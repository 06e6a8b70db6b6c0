import { expect, test } from 'vitest';

import { createDeparture } from '@/testing/board-fixtures';

import { applyBoardFilter, listFilterOptions } from './board-filter';

test('a calling point filter never matches destination text', () => {
  const departures = [createDeparture({ destination: 'Edinburgh' })];
  expect(
    applyBoardFilter(departures, {
      kind: 'callingPoint',
      code: 'YRK',
      name: 'York',
    })
  ).toEqual(departures);
});

test('a terminal filter keeps flights whose terminal is unknown', () => {
  const departures = ['5', '3', undefined].map((terminal) =>
    createDeparture({ terminal })
  );
  expect(
    applyBoardFilter(departures, { kind: 'terminal', terminal: '5' })
  ).toEqual([departures[0], departures[2]]);
});

test('options are distinct and in natural order', () => {
  expect(
    listFilterOptions(['390', 'N5', '73', undefined, '9', '73', 'N20'])
  ).toEqual(['9', '73', '390', 'N5', 'N20']);
});
