import { expect, it } from 'vitest';

import { CROSS_LONDON_OPTION, NOW } from '../testing/journey-fixtures';
import { describeOption, formatDuration } from './describe-journey';

const SEARCH = { searchedTime: NOW, requestedAt: NOW, now: NOW };

it.each([
  [0, '0 min'],
  [59, '59 min'],
  [60, '1 hr'],
  [125, '2 hr 5 min'],
])('formats %i minutes as "%s"', (minutes, expected) => {
  expect(formatDuration(minutes).normalize('NFKC')).toBe(expected);
});

it.each([
  ['2027-01-07T08:00Z', '2027-01-07T23:59Z', ''],
  ['2027-01-07T23:30Z', '2027-01-08T00:20Z', 'Today · Arrives Fri 8 Jan'],
  ['2027-01-08T05:30Z', '2027-01-08T07:00Z', 'Tomorrow'],
  ['2027-01-09T23:30Z', '2027-01-10T07:00Z', 'Sat 9 Jan · Arrives Sun 10 Jan'],
  ['2028-01-07T08:00Z', '2028-01-07T09:00Z', 'Fri 7 Jan 2028'],
])('labels a journey from %s to %s "%s"', (departAt, arriveAt, expected) => {
  const option = { ...CROSS_LONDON_OPTION, departAt, arriveAt };
  expect(describeOption(option, SEARCH).days).toBe(expected);
});

it('says "Today" when the search was for another day', () => {
  const search = { ...SEARCH, searchedTime: '2027-01-08T04:00Z' };
  expect(describeOption(CROSS_LONDON_OPTION, search).days).toBe('Today');
});

it.each([
  ['2027-01-07T08:03:59Z', '2 changes · Platform 10'],
  [
    '2027-01-07T08:04:00Z',
    '2 changes · Platform 10 · Departure time has passed',
  ],
])('at %s, describes an 08:03 departure as "%s"', (now, expected) => {
  expect(describeOption(CROSS_LONDON_OPTION, { ...SEARCH, now }).details).toBe(
    expected
  );
});
