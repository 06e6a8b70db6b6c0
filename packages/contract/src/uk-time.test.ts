import fc from 'fast-check';
import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';

import { DAY_MS, MINUTE_MS } from './durations';
import {
  formatUkDate,
  formatUkIsoDate,
  formatUkTime,
  formatUkTimeWithSeconds,
  getUkDayDifference,
  hasUkOffset,
  listUkInstants,
  resolveNearestUkTime,
  resolveNextUkTime,
} from './uk-time';

const PROPERTY_OPTIONS = { seed: 20270107, numRuns: 1000 };

const referenceFormat = new Intl.DateTimeFormat('sv-SE', {
  timeZone: 'Europe/London',
  dateStyle: 'short',
  timeStyle: 'medium',
});

/** Whole minutes around midnight in GMT and BST, and around both clock changes. */
const instantArbitrary = fc
  .tuple(
    fc.constantFrom(
      '2027-01-01T00:00Z',
      '2027-06-30T23:00Z',
      '2027-03-28T01:00Z',
      '2027-10-31T01:00Z'
    ),
    fc.integer({ min: -180, max: 180 })
  )
  .map(([boundary, minutes]) => Date.parse(boundary) + minutes * MINUTE_MS);

describe.each([
  'Europe/London',
  'UTC',
  'Europe/Amsterdam',
  'America/New_York',
  'Australia/Lord_Howe',
])('on a device in %s', (timeZone) => {
  beforeEach(() => void vi.stubEnv('TZ', timeZone));
  afterEach(() => void vi.unstubAllEnvs());

  test('formats as Intl does for Europe/London', () => {
    expect(Intl.DateTimeFormat().resolvedOptions().timeZone).toBe(timeZone);
    fc.assert(
      fc.property(instantArbitrary, (instant) => {
        expect(
          `${formatUkIsoDate(instant)} ${formatUkTimeWithSeconds(instant)}`
        ).toBe(referenceFormat.format(instant));
      }),
      PROPERTY_OPTIONS
    );
  });

  test('resolves a clock time from a reference under 30 minutes away', () => {
    fc.assert(
      fc.property(
        instantArbitrary,
        fc.integer({ min: -29, max: 29 }),
        (instant, minutes) => {
          expect(
            resolveNearestUkTime(
              formatUkTime(instant),
              instant + minutes * MINUTE_MS
            ).getTime()
          ).toBe(instant);
        }
      ),
      PROPERTY_OPTIONS
    );
  });

  test('resolves the next occurrence as a scan of the minutes does', () => {
    fc.assert(
      fc.property(
        instantArbitrary,
        fc.integer({ min: 0, max: 240 }),
        (instant, minutes) => {
          const clockTime = formatUkTime(instant);
          const earliestMs = instant - minutes * MINUTE_MS;
          let expectedMs = earliestMs;
          while (formatUkTime(expectedMs) !== clockTime)
            expectedMs += MINUTE_MS;
          expect(resolveNextUkTime(clockTime, earliestMs).getTime()).toBe(
            expectedMs
          );
        }
      ),
      PROPERTY_OPTIONS
    );
  });

  test('finds no 01:30 in March and two in October', () => {
    expect(listUkInstants('2027-03-28', '01:30')).toEqual([]);
    expect(listUkInstants('2027-10-31', '01:30')).toEqual([
      new Date('2027-10-31T00:30Z'),
      new Date('2027-10-31T01:30Z'),
    ]);
  });

  test('starts a summer day at UK midnight', () => {
    const midnightMs = Date.parse('2027-06-30T23:00Z');
    expect(formatUkDate(midnightMs)).toBe('Thu 1 Jul');
    expect(getUkDayDifference(midnightMs, midnightMs - 1)).toBe(1);
    expect(getUkDayDifference(midnightMs, midnightMs + DAY_MS - 1)).toBe(0);
  });
});

test('compares a time zone by its offset at the instant', () => {
  expect(hasUkOffset('Europe/Dublin', new Date('2027-07-01'))).toBe(true);
  expect(hasUkOffset('UTC', new Date('2027-01-01'))).toBe(true);
  expect(hasUkOffset('UTC', new Date('2027-07-01'))).toBe(false);
});
