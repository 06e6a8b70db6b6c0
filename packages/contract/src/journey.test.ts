import { describe, expect, it } from 'vitest';

import { findJourneyRequestProblem } from './journey';

const ROUTE = { from: 'train-RDG', to: 'train-CBG' };

describe('findJourneyRequestProblem', () => {
  it('refuses equal stations', () => {
    const time = '2027-01-07T08:00:00Z';
    expect(
      findJourneyRequestProblem({ ...ROUTE, to: ROUTE.from, time }, time)
    ).toBe('same_station');
  });

  it.each([
    ['a later day', '2027-02-01T08:00:00Z', '2027-01-07T12:00:00Z'],
    ['the start of today', '2027-01-07T00:00:00Z', '2027-01-07T23:59:59Z'],
    [
      '00:30 BST today, which is yesterday in UTC',
      '2027-06-30T23:30:00Z',
      '2027-07-01T12:00:00Z',
    ],
    [
      'the start of October’s 25-hour day',
      '2027-10-30T23:00:00Z',
      '2027-10-31T23:59:00Z',
    ],
    [
      'today in the UK, written with New York’s offset',
      '2027-01-06T20:00:00-05:00',
      '2027-01-07T12:00:00Z',
    ],
    [
      'a request for now that crosses midnight in transit',
      '2027-01-07T23:59:59Z',
      '2027-01-08T00:00:08Z',
    ],
  ])('accepts %s', (_title, time, now) => {
    expect(findJourneyRequestProblem({ ...ROUTE, time }, now)).toBeUndefined();
  });

  it.each([
    ['23:58 at 00:01', '2027-01-07T23:58:00Z', '2027-01-08T00:01:00Z'],
    ['23:59 at midnight', '2027-01-07T23:59:00Z', '2027-01-08T00:00:00Z'],
    [
      '23:58 BST at 00:01 BST, on one UTC day',
      '2027-06-30T22:58:00Z',
      '2027-06-30T23:01:00Z',
    ],
  ])('refuses %s', (_title, time, now) => {
    expect(findJourneyRequestProblem({ ...ROUTE, time }, now)).toBe(
      'earlier_day'
    );
  });
});
