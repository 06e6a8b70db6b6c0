import { expect, test } from 'vitest';

import { deriveTiming, getMinutesToArrival } from './departure-rules';

const createInstant = (time: string) => new Date(`2027-01-07T${time}Z`);

test.each([
  [{ expectedAt: createInstant('08:00:59') }, 'On time', false],
  [{ expectedAt: createInstant('08:01:00') }, '08:01', true],
  [{ expectedAt: createInstant('07:58:00') }, '07:58', false],
  [{ isReportedDelayed: true }, 'Delayed', true],
  [
    { isReportedDelayed: true, expectedAt: createInstant('08:00') },
    'Delayed',
    true,
  ],
  [
    { isCancelled: true, expectedAt: createInstant('08:07') },
    'Cancelled',
    false,
  ],
  [{}, undefined, false],
])('an 08:00 departure with %j is %s', (input, expected, isDelayed) => {
  const timing = deriveTiming({
    scheduledAt: createInstant('08:00'),
    ...input,
  });
  expect([timing.expected, timing.isDelayed]).toEqual([expected, isDelayed]);
});

test.each([
  ['2027-06-30T22:32:00Z', '2027-06-30T23:28:34+01:00', 3],
  ['2027-01-07T10:00:00Z', '2027-01-07T10:00:20Z', -1],
  ['2027-01-07T10:00:59Z', '2027-01-07T10:00:00Z', 0],
])(
  'an arrival at %s, seen at %s, is %i minutes away',
  (arrivalAt, now, minutes) => {
    expect(getMinutesToArrival(arrivalAt, now)).toBe(minutes);
  }
);
