import { formatUkTime } from '@rightaway/contract';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';

import { CAMBRIDGE, NOW, READING } from '../testing/journey-fixtures';
import { formatDay } from './describe-journey';
import { createJourneyQuery, validateJourneyForm } from './journey-form';
import { createJourneyRequest } from './journey-query';
import {
  findSkippedClockTime,
  getUkDayStart,
  getUkLocalTime,
  resolveUkLocalTime,
} from './journey-time';

function resolveTime(isoDate: string, clockTime: string, now = NOW) {
  return resolveUkLocalTime({ isoDate, clockTime }, now);
}

describe.each([
  ['Europe/London', 0],
  ['America/New_York', 300],
  ['Europe/Berlin', -60],
])('planner times on a device in %s', (timeZone, offsetMinutes) => {
  beforeEach(() => {
    vi.stubEnv('TZ', timeZone);
    expect(new Date(NOW).getTimezoneOffset()).toBe(offsetMinutes);
  });
  afterEach(() => vi.unstubAllEnvs());

  it('reads input as UK time', () => {
    expect(resolveTime('2027-09-18', '07:00')).toEqual(
      new Date('2027-09-18T06:00:00Z')
    );
    // New York's clocks skip this hour; the UK's do not.
    expect(resolveTime('2027-03-14', '02:30')).toEqual(
      new Date('2027-03-14T02:30:00Z')
    );
  });

  it('takes the current day from the UK', () => {
    const now = new Date('2027-06-30T23:30:00Z');
    expect(getUkLocalTime(now)).toEqual({
      isoDate: '2027-07-01',
      clockTime: '00:30',
    });
    expect(getUkDayStart(now)).toEqual(new Date('2027-06-30T23:00:00Z'));
    expect(formatDay('2027-07-01T22:30:00Z', now)).toBe('Today');
    expect(formatDay('2027-07-01T23:30:00Z', now)).toBe('Tomorrow');
  });

  it('moves the missing 01:30 of March to 02:30, and reports the move', () => {
    const time = resolveTime('2027-03-28', '01:30')!;
    expect(formatUkTime(time)).toBe('02:30');
    expect(findSkippedClockTime(time)).toBe('01:30');
    for (const clockTime of ['00:59', '03:00']) {
      expect(
        findSkippedClockTime(resolveTime('2027-03-28', clockTime)!)
      ).toBeUndefined();
    }
  });

  it.each([
    ['2027-10-30T12:00:00Z', '2027-10-31T00:30:00Z'],
    ['2027-10-31T00:30:40Z', '2027-10-31T00:30:00Z'],
    ['2027-10-31T00:31:00Z', '2027-10-31T01:30:00Z'],
    ['2027-10-31T09:00:00Z', '2027-10-31T01:30:00Z'],
  ])('at %s, reads the repeated 01:30 of October as %s', (now, expected) => {
    expect(resolveTime('2027-10-31', '01:30', new Date(now))).toEqual(
      new Date(expected)
    );
  });

  it('plans "Now" for 00:01, and refuses a picked 23:58, when submitted at 00:01', () => {
    const submittedAt = new Date('2027-01-08T00:01:00Z');
    const form = { from: READING, to: CAMBRIDGE, timeType: 'depart' } as const;
    const query = createJourneyQuery(
      validateJourneyForm(form, submittedAt)._unsafeUnwrap()
    );
    expect(createJourneyRequest(query, submittedAt).time).toBe(
      '2027-01-08T00:01:00.000Z'
    );

    const time = resolveTime('2027-01-07', '23:58');
    expect(
      validateJourneyForm({ ...form, time }, submittedAt)._unsafeUnwrapErr()
    ).toBe('earlier_day');
  });
});

it.each([
  ['', '08:00'],
  ['2027-01-07', ''],
  ['2027-02-30', '08:00'],
  ['20277-01-07', '08:00'],
])('gives no instant for date "%s" and time "%s"', (isoDate, clockTime) => {
  expect(resolveTime(isoDate, clockTime)).toBeUndefined();
});
