import { selectWithinRadius } from '@rightaway/contract';
import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { encodeLocationDelta, openLocationIndex } from './index';
import {
  encodeTestIndex,
  openTestIndex,
  TEST_METADATA,
} from './testing/test-index';

const PARAMETERS = { seed: 20270107, numRuns: 100 };

// Words that share prefixes and have no synonyms.
const WORDS =
  'ash ashford ashton hill hillside high kent kenton elm elmer pine pinewood'.split(
    ' '
  );

const wordArbitrary = fc.constantFrom(...WORDS);
const modeArbitrary = fc.constantFrom('train', 'bus', 'bus', 'air');

function createOptional(arbitrary) {
  return fc.option(arbitrary, { nil: undefined, freq: 3 });
}

function createText(arbitrary, maxLength) {
  return fc
    .array(arbitrary, { minLength: 1, maxLength })
    .map((words) => words.join(' '));
}

function createCoordinate(centre) {
  return fc
    .integer({ min: -2500, max: 2500 })
    .map((offset) => (centre * 1e5 + offset) / 1e5);
}

const codeArbitrary = fc.integer({ min: 100, max: 160 }).map(String);
const locationsArbitrary = fc.uniqueArray(
  fc
    .record({
      mode: modeArbitrary,
      code: codeArbitrary,
      name: createText(wordArbitrary, 3),
      indicator: createOptional(fc.string({ unit: 'grapheme' })),
      lat: createCoordinate(51.5),
      lon: createCoordinate(0),
      locality: createOptional(createText(wordArbitrary, 2)),
      parentLocality: createOptional(wordArbitrary),
      bearing: createOptional(fc.constantFrom('N', 'SW')),
      shortCode: createOptional(codeArbitrary),
      aliases: createOptional(fc.array(wordArbitrary, { maxLength: 1 })),
      rankWeight: createOptional(fc.nat(2)),
    })
    .map((fields) => ({ ...fields, id: `${fields.mode}-${fields.code}` })),
  { selector: ({ id }) => id, maxLength: 80, size: 'max' }
);

const prefixArbitrary = fc
  .tuple(fc.oneof(wordArbitrary, wordArbitrary, codeArbitrary), fc.nat(6))
  .map(([word, length]) => word.slice(0, length + 2));
const searchesArbitrary = fc.array(
  fc.record({
    query: createText(prefixArbitrary, 3),
    mode: createOptional(modeArbitrary),
    limit: fc.integer({ min: 1, max: 8 }),
  }),
  { minLength: 10 }
);

const plainCaseArbitrary = locationsArbitrary.map((locations) => ({
  locations,
  openIndex: () => openTestIndex(locations),
}));

const deltaCaseArbitrary = fc
  .tuple(locationsArbitrary, locationsArbitrary)
  .map(([baseLocations, touchedLocations]) => {
    const touchedIds = touchedLocations.map(({ id }) => id);
    const changes = {
      version: 'test:2',
      locations: touchedLocations.filter((_, index) => index % 2 === 0),
      removedIds: touchedIds.filter((_, index) => index % 2 === 1),
    };
    return {
      locations: baseLocations
        .filter(({ id }) => !touchedIds.includes(id))
        .concat(changes.locations),
      openIndex: async () =>
        openLocationIndex(encodeTestIndex(baseLocations), {
          deltaBytes: (
            await encodeLocationDelta(changes, TEST_METADATA)
          )._unsafeUnwrap(),
        })._unsafeUnwrap(),
    };
  });

function listNames({ mode, name, aliases = [] }) {
  const unspacedNames = name
    .split(' ')
    .map((_, index, words) => words.slice(index).join(''));
  return [name, ...aliases, ...(mode === 'bus' ? [] : unspacedNames)];
}

function scanLocations(locations, { query, mode }) {
  return locations.filter((location) => {
    if (mode && location.mode !== mode) return false;
    if (location.code.startsWith(query)) return true;
    if (location.shortCode === query) return true;
    return listNames(location).some((name) => {
      const text = ['', name, location.locality, location.parentLocality];
      return query
        .split(' ')
        .every((word) => text.join(' ').includes(` ${word}`));
    });
  });
}

function listSortedIds(locations) {
  return locations.map(({ id }) => id).sort();
}

describe.each([
  ['without a delta', plainCaseArbitrary],
  ['with a delta', deltaCaseArbitrary],
])('an index %s', (_, caseArbitrary) => {
  function assertForEach(inputsArbitrary, checkInput) {
    return fc.assert(
      fc.asyncProperty(
        caseArbitrary,
        inputsArbitrary,
        async (testCase, inputs) => {
          const index = await testCase.openIndex();
          for (const input of inputs)
            checkInput(index, testCase.locations, input);
        }
      ),
      PARAMETERS
    );
  }

  it('finds what a linear scan finds', async () => {
    await assertForEach(
      searchesArbitrary,
      (index, locations, { query, mode }) => {
        const expected = scanLocations(locations, { query, mode });
        const actual = index.searchLocations(query, { mode, limit: 1000 });
        if (expected.length > 0) {
          expect(listSortedIds(actual)).toEqual(listSortedIds(expected));
        } else {
          // Corrections may match, but only current locations.
          expect(locations).toEqual(expect.arrayContaining(actual));
        }
      }
    );
  });

  it('limits results to the first of a newly encoded, unlimited search', async () => {
    await assertForEach(
      fc.tuple(searchesArbitrary),
      (index, locations, searches) => {
        const newIndex = openTestIndex(locations);
        for (const { query, mode, limit } of searches) {
          expect(index.searchLocations(query, { mode, limit })).toEqual(
            newIndex
              .searchLocations(query, { mode, limit: 1000 })
              .slice(0, limit)
          );
        }
      }
    );
  });

  it('finds a location by id with every field intact', async () => {
    const idArbitrary = fc
      .tuple(modeArbitrary, codeArbitrary)
      .map((parts) => parts.join('-'));
    await assertForEach(
      fc.array(idArbitrary),
      (index, locations, locationId) => {
        expect(index.locationCount).toBe(locations.length);
        expect(index.findLocation(locationId)).toEqual(
          locations.find(({ id }) => id === locationId)
        );
      }
    );
  });

  it('finds the nearby stops that a linear scan finds', async () => {
    const circleArbitrary = fc.record({
      lat: createCoordinate(51.5),
      lon: createCoordinate(0),
      mode: createOptional(modeArbitrary),
      radius: fc.integer({ min: 1, max: 2000 }),
    });
    await assertForEach(
      fc.array(circleArbitrary),
      (index, locations, circle) => {
        const stops = locations.filter(
          ({ mode }) => mode === (circle.mode ?? 'bus')
        );
        expect(index.findNearbyStops(circle, circle.mode)).toEqual(
          selectWithinRadius(stops, circle)
        );
      }
    );
  });
});
