import { expect, test } from 'vitest';

import {
  normalizeName,
  parseGroupedNumber,
  parseLocation,
} from './parse-cells';

test.each([
  ["ST MARY'S CHURCH", "St Mary's Church"],
  ['HEATH ROAD/MILL LANE (SM4)', 'Heath Road/Mill Lane (SM4)'],
  ['IKEA', 'IKEA'],
  ['BMW UK', 'BMW UK'],
  ['car park', 'Car park'],
  ['King’s\u00a0 Arms\u0000', "King's Arms"],
  ['Lo\u0302n Isaf', 'Lôn Isaf'],
])('normalizes the name %j to %j', (name, expected) => {
  expect(normalizeName(name)).toBe(expected);
});

test.each(['1234567', '1,234,567', '1.234.567', '1 234 567', '1234567.0'])(
  'reads the count %s',
  (text) => expect(parseGroupedNumber(text)).toBe(1_234_567)
);

test.each([
  [{ lat: -2, lon: 52 }, 'invalid position'],
  [{ lat: NaN }, 'invalid position'],
  [{ name: ' ' }, 'invalid name'],
  [{ name: 'x'.repeat(201) }, 'invalid name'],
])('skips a location with %o', (fields, reason) => {
  const location = { mode: 'bus', code: '9990', name: 'A', lat: 52, lon: -2 };
  expect(parseLocation({ ...location, ...fields })).toBe(reason);
});
