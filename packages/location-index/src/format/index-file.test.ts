import { describe, expect, it } from 'vitest';

import {
  encodeLocationDelta,
  IndexFormatError,
  isNewerIndex,
  openLocationIndex,
  verifyLocationIndex,
} from '../index';
import {
  createLocation,
  encodeTestIndex,
  openTestIndex,
  TEST_LOCATIONS,
  TEST_METADATA,
} from '../testing/test-index';
import { encodeIntegers } from './columns';
import { encodePackedIntegers, openPackedIntegers } from './packed-integers';

const bytes = encodeTestIndex();
const offsets = [...bytes.keys()];

function flipBit(original, offset) {
  const copy = original.slice();
  copy[offset] ^= 1 << (offset % 8);
  return copy;
}

async function encodeDelta(baseVersion, version) {
  const result = await encodeLocationDelta(
    { version, locations: [], removedIds: ['train-YRK'] },
    { ...TEST_METADATA, version: baseVersion }
  );
  return result._unsafeUnwrap();
}

describe('encodeLocationIndex', () => {
  it('gives the same bytes for any input order', () => {
    expect(encodeTestIndex([...TEST_LOCATIONS].reverse())).toEqual(bytes);
  });

  it('encodes an empty list', () => {
    const index = openTestIndex([]);
    expect(index.metadata).toEqual(TEST_METADATA);
    expect(index.searchLocations('york')).toEqual([]);
  });

  it.each([
    [[{}, {}], /bus-1 occurs more than once/],
    [[{ code: '2' }], /id must be <mode>-<code>/],
    [[{ lat: 91 }], /received 91, -1 for bus-1/],
    [[{ lon: NaN }], /received 52, NaN for bus-1/],
  ])('refuses locations with %j', (overrides, expectedMessage) => {
    const locations = overrides.map((fields) =>
      createLocation('bus-1', 'Church', fields)
    );
    expect(() => encodeTestIndex(locations)).toThrow(expectedMessage);
  });

  it.each([255, 256, 65_535, 65_536, 2 ** 32 - 1])(
    'widens a column to hold %d',
    (value) => {
      expect(encodeIntegers('column', [0, value]).column[1]).toBe(value);
    }
  );

  it.each([2 ** 32, -1, 0.5])('refuses %d in a column', (value) => {
    expect(() => encodeIntegers('column', [value])).toThrow(RangeError);
    expect(() => encodePackedIntegers('column', [0, value])).toThrow(
      RangeError
    );
  });

  it('packs integers of every bit width without loss', () => {
    for (let bitWidth = 0; bitWidth <= 32; bitWidth += 1) {
      const values = Array.from(
        { length: 200 },
        (_, index) => (index * 2_654_435_761) % 2 ** bitWidth
      );
      const columns = encodePackedIntegers('column', values);
      const { length, readValue } = openPackedIntegers(
        (name) => columns[name],
        'column'
      );
      expect(Array.from({ length }, (_, index) => readValue(index))).toEqual(
        values
      );
    }
  });
});

describe('openLocationIndex', async () => {
  it.each([false, true])(
    'rejects every truncation when skipChecksum is %s',
    (skipChecksum) => {
      const acceptedLengths = offsets.filter((length) =>
        openLocationIndex(bytes.subarray(0, length), { skipChecksum }).isOk()
      );
      expect(acceptedLengths).toEqual([]);
    }
  );

  it('rejects a changed bit in any byte', () => {
    const acceptedOffsets = offsets.filter((offset) =>
      openLocationIndex(flipBit(bytes, offset)).isOk()
    );
    expect(acceptedOffsets).toEqual([]);
  });

  it.each([
    ['appended bytes', Uint8Array.of(...bytes, 0), /checksum/],
    ['a web page', new TextEncoder().encode('<!doctype html><p>'), /not a loc/],
    ['another format version', bytes.with(4, 2), /must be 1, received 2/],
    ['a delta', await encodeDelta('test:1', 'test:2'), /is a delta/],
  ])('names the cause for %s', (_, fileBytes, expectedMessage) => {
    const error = openLocationIndex(fileBytes)._unsafeUnwrapErr();
    expect(error).toBeInstanceOf(IndexFormatError);
    expect(error.message).toMatch(expectedMessage);
  });

  it('opens bytes at an unaligned offset', () => {
    const unalignedBytes = Uint8Array.of(0, ...bytes).subarray(1);
    const index = openLocationIndex(unalignedBytes)._unsafeUnwrap();
    expect(index.findLocation('train-ni-bangor').name).toBe('Bangor');
  });

  it('applies a delta that starts at or before the version of the index', async () => {
    const deltaBytes = await encodeDelta('test:0', 'test:10');
    const index = openLocationIndex(bytes, { deltaBytes })._unsafeUnwrap();
    expect(index.metadata.version).toBe('test:10');
    expect(index.findLocation('train-YRK')).toBeUndefined();
  });

  it.each([
    ['starts later', await encodeDelta('test:2', 'test:3')],
    ['ends earlier', await encodeDelta('test:0', 'test:0')],
    ['is of another dataset', await encodeDelta('other:1', 'other:2')],
    ['is altered', flipBit(await encodeDelta('test:1', 'test:2'), 200)],
    ['is a complete index', bytes],
  ])('rejects a delta that %s', (_, deltaBytes) => {
    expect(openLocationIndex(bytes, { deltaBytes }).isErr()).toBe(true);
  });
});

it('verifies a checksum asynchronously', async () => {
  expect((await verifyLocationIndex(bytes)).isOk()).toBe(true);
  expect((await verifyLocationIndex(flipBit(bytes, 3000))).isErr()).toBe(true);
  expect((await verifyLocationIndex(new Uint8Array())).isErr()).toBe(true);
});

it.each([
  ['test:10', '2027-01-01T00:00:00Z', true],
  ['test:1', '2027-02-01T00:00:00Z', false],
  ['other:0', '2027-02-01T00:00:00Z', true],
  ['other:9', '2027-01-01T00:00:00Z', false],
])('reports whether %s of %s is newer: %s', (version, importedAt, expected) => {
  const metadata = { ...TEST_METADATA, version, importedAt };
  expect(isNewerIndex(metadata, TEST_METADATA)).toBe(expected);
});
