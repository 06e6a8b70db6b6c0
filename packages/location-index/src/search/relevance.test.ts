import { describe, expect, it } from 'vitest';

import {
  createLocation,
  openTestIndex,
  TEST_LOCATIONS,
} from '../testing/test-index';

const index = openTestIndex();

function searchIds(query, options) {
  return index.searchLocations(query, options).map(({ id }) => id);
}

describe.each([
  ['train-KGX', ['kgx', ' KGX ', 'kings cross', 'cross kings', 'lon kin']],
  ['train-KGX', ["King's Cross", 'king’s x', 'KINGS-CROSS', 'king s cross']],
  ['train-KGX', ['kingscross', 'londonkingscross', 'kingsx', 'kings crss']],
  ['train-YRK', ['york', 'york station', 'York Railway Stn', 'station york']],
  ['train-YRK', ['york train stat', 'yrok', 'yrok station', 'Ｙｏ\u00adrk']],
  ['air-LHR', ['lhr', 'heathrow', 'heathrow airport', 'london airport']],
  ['train-HWV', ['heathrow t5', 'heathrow station']],
  ['train-SAC', ['st albans', 'saint albans', 'St. Alban', 'stalbans']],
  ['train-LST', ['liverpool st', 'street']],
  ['train-SJP', ["St James's Park", 'st james’ park']],
  ['train-EPH', ['elephant and castle', 'elephant&castle', 'elephant castle']],
  ['train-SAV', ['stratford on avon', 'stratford upon avon']],
  ['train-NCL', ['new castle', 'newcastel']],
  ['train-EDB', ['edinbrugh', 'edinbrug', 'edinburgh waverly']],
  ['train-ni-bangor', ['ni-bangor']],
  [
    'bus-3400A',
    ['high street oxford', 'oxford high street', 'High St, Oxford'],
  ],
  ['bus-3400B', ['station road', 'station rd oxford']],
  ['bus-3400C', ['mill ro', 'mill road', 'high street witney']],
  ['bus-3290C', ['bus station', 'york bus station']],
  ['bus-0400A', ['oxford st']],
  ['bus-5820A', ['lon tanyrallt', 'LÔN TAN']],
  ['bus-5820B', ["saint mary's", 'st marys church']],
  ['bus-4900OXCG', ['oxfordcircus', 'oxford circus bus stop', 'soho london']],
  ['bus-4900OXCH', ['4900oxch', '73121', '731 21', 'oxford circus stop h']],
])('%s', (expectedId, queries) => {
  it.each(queries)('comes first for "%s"', (query) => {
    expect(searchIds(query)[0]).toBe(expectedId);
  });
});

it('lists an exact code before busier stations', () => {
  expect(searchIds('new').slice(0, 3)).toEqual([
    'train-NEW',
    'train-BHM',
    'train-NCL',
  ]);
});

it('lists both the station and the airport that share a code', () => {
  expect(searchIds('man').slice(0, 2)).toEqual(['train-MAN', 'air-MAN']);
});

it('lists exact names, other names, localities, then locality prefixes', () => {
  expect(searchIds('york')).toEqual([
    'train-YRK',
    'bus-3290A',
    'bus-3290B',
    'bus-3290C',
    'air-LBA',
  ]);
});

it('ignores words around the exact name of a station as a fallback', () => {
  expect(searchIds('newcastle upon tyne')).toEqual(['train-NCL']);
  expect(searchIds('london bushey')).toEqual(['train-BSH']);
});

it('lists the busier station first wherever its name has the words', () => {
  expect(searchIds('waterl')).toEqual(['train-WAT', 'train-WLO']);
  expect(searchIds('waterloo')).toEqual(['train-WAT', 'train-WLO']);
});

it('lists stations first, and shorter names first, without rank weights', () => {
  const locations = [
    createLocation('train-RDG', 'Reading'),
    createLocation('train-RDW', 'Reading West'),
    createLocation('train-RGP', 'Reading Green Park'),
    createLocation('bus-1', 'Reading Rd', { rankWeight: 10 }),
  ];
  expect(openTestIndex(locations).searchLocations('readi')).toEqual(locations);
});

it('finds the start of a code', () => {
  expect(searchIds('4900o')).toEqual(['bus-4900OXCG', 'bus-4900OXCH']);
});

it('keeps Saint and Street apart', () => {
  expect(searchIds('street')).not.toContain('train-STP');
  expect(searchIds('saint')).not.toContain('bus-3400C');
});

it('applies the mode to names, codes and corrections', () => {
  expect(searchIds('man', { mode: 'air' })).toEqual(['air-MAN']);
  expect(searchIds('york', { mode: 'train' })).toEqual(['train-YRK']);
  expect(searchIds('edinbrugh', { mode: 'bus' })).toEqual([]);
});

it('corrects a query only when nothing matches it as typed', () => {
  expect(searchIds('yort')).toEqual(['train-YRT']);
});

it('finds every station after any one typing error in its name', () => {
  const stations = TEST_LOCATIONS.filter(({ mode }) => mode !== 'bus');
  const stationIndex = openTestIndex(stations);
  for (const { id, name } of stations) {
    for (let position = 0; position < name.length; position += 1) {
      const [head, tail] = [name.slice(0, position), name.slice(position)];
      for (const query of [
        head + tail.slice(1),
        `${head}q${tail}`,
        `${head}q${tail.slice(1)}`,
        head + tail.charAt(1) + tail.charAt(0) + tail.slice(2),
      ]) {
        expect(stationIndex.searchLocations(query), query).toContainEqual(
          expect.objectContaining({ id })
        );
      }
    }
  }
});

it.each(['', 'y', ' y ', '&', '!?', '🚂🚂', 'edimbrugh', 'constructor', '.*'])(
  'finds nothing for "%s"',
  (query) => {
    expect(searchIds(query)).toEqual([]);
  }
);

it('finds nothing for a query over 100 characters', () => {
  expect(searchIds('york '.repeat(20))).toContain('train-YRK');
  expect(searchIds('york '.repeat(21))).toEqual([]);
});

it('returns the 50 best of many matches', () => {
  const stops = Array.from({ length: 70_000 }, (_, number) =>
    createLocation(`bus-${number}`, `Church n${number}`, { rankWeight: number })
  );
  expect(openTestIndex(stops).searchLocations('church')).toEqual(
    stops.slice(-50).reverse()
  );
});
