import { expect, test } from 'vitest';

import { createDeparture } from '@/testing/board-fixtures';

import { findFlights } from './find-flights';

const FLIGHTS = [
  {
    flightNo: 'BA 117',
    destination: 'New York JFK',
    codeshareFlightNumbers: ['AA 6939'],
  },
  { flightNo: 'U2 8003', destination: 'Málaga', operator: 'easyJet' },
  { flightNo: 'BA 295', destination: 'Chicago O’Hare' },
].map(createDeparture);

test.each([
  ['ba117', ['BA 117']],
  [' BA 0117 ', ['BA 117']],
  ['117', ['BA 117']],
  ['aa6939', ['BA 117']],
  ['u2 8003', ['U2 8003']],
  ['ba', ['BA 117', 'BA 295']],
  ['york new', ['BA 117']],
  ['malaga', ['U2 8003']],
  ["o'hare", ['BA 295']],
  ['easyjet', ['U2 8003']],
  ['ba 118', []],
])('"%s" finds %j', (query, flightNumbers) => {
  expect(findFlights(FLIGHTS, query).map(({ flightNo }) => flightNo)).toEqual(
    flightNumbers
  );
});
