import type { Departure } from '@rightaway/contract';
import { expect, test } from 'vitest';

import { createDeparture, createTiming } from '@/testing/board-fixtures';

import { type DepartureContext, describeDeparture } from './describe-departure';

const NO_ESTIMATE = { expected: undefined, expectedAt: undefined };
const LATE = createTiming('08:00', '08:07');

function describeRow(
  fields: Partial<Departure>,
  context: Partial<DepartureContext> = {}
) {
  return describeDeparture(createDeparture(fields), {
    isStale: false,
    minutesToArrival: 2,
    ...context,
  });
}

test.each([
  [{}, 'On time', 'normal'],
  [LATE, 'Exp 08:07', 'delayed'],
  [{ ...NO_ESTIMATE, isDelayed: true }, 'Delayed', 'delayed'],
  [{ isCancelled: true }, 'Cancelled', 'cancelled'],
  [NO_ESTIMATE, 'No live time', 'normal'],
  [
    { vehicleType: 'bus', via: 'via York' },
    'Bus · On time · via York',
    'normal',
  ],
] as const)('a train with %j reads "%s"', (fields, detailText, status) => {
  expect(describeRow(fields)).toMatchObject({
    detailText,
    status,
    leadingText: '08:00',
    trailingText: '–',
  });
});

test.each([
  [{ isLive: true }, { minutesToArrival: 3 }, 'Live', '3 min', 'normal'],
  [{ isLive: true }, { minutesToArrival: -1 }, 'Live', 'Due', 'normal'],
  [{ isLive: true }, { minutesToArrival: -5 }, 'Live', 'Due', 'normal'],
  [NO_ESTIMATE, {}, 'Timetable', '2 min', 'normal'],
  [{ ...LATE, isLive: true }, {}, 'Live · 7 min late', '2 min', 'delayed'],
  [{ isLive: true }, { isStale: true }, 'Expected 08:00', '2 min', 'normal'],
  [
    { isLive: true },
    { isStale: true, minutesToArrival: -3 },
    'Expected 08:00',
    'Due',
    'past',
  ],
  [
    { ...NO_ESTIMATE, isDelayed: true },
    { minutesToArrival: -20 },
    'Delayed · 08:00',
    '–',
    'delayed',
  ],
  [{ isCancelled: true }, {}, 'Cancelled · 08:00', '–', 'cancelled'],
])(
  'a bus with %j and %j reads "%s" and "%s"',
  (fields, context, detailText, trailingText, status) => {
    expect(
      describeRow({ mode: 'bus', route: '73', ...fields }, context)
    ).toMatchObject({ detailText, trailingText, status });
  }
);

test.each([
  [{ ...NO_ESTIMATE, status: 'scheduled' }, 'Scheduled', 'normal'],
  [{ ...LATE, status: 'delayed' }, 'Delayed to 08:07', 'delayed'],
  [{ ...LATE, status: 'boarding' }, 'Boarding · Exp 08:07', 'delayed'],
  [{ ...LATE, status: 'departed' }, 'Departed', 'past'],
] as const)('a flight with %j reads "%s"', (fields, statusText, status) => {
  expect(
    describeRow({ mode: 'air', flightNo: 'BA 117', terminal: '5', ...fields })
  ).toMatchObject({
    detailText: `BA 117 · T5 · ${statusText}`,
    status,
  });
});

test('a row is spoken as one sentence', () => {
  expect(
    describeRow({ ...LATE, platform: '8' }, { previousPlatform: '2' })
      .spokenText
  ).toBe('08:00 to Edinburgh, Expected 08:07, platform 8, changed from 2');
  expect(
    describeRow(
      { mode: 'bus', route: '73', isLive: true },
      { minutesToArrival: 1 }
    ).spokenText
  ).toBe('Route 73 to Edinburgh, in 1 minute, Live');
});

test.each(['train', 'air'] as const)(
  'a stale %s row says so, and turns grey once its time has passed',
  (mode) => {
    expect(describeRow({ mode }, { isStale: true })).toMatchObject({
      status: 'normal',
      spokenText: expect.stringMatching(/out of date$/),
    });
    expect(
      describeRow({ mode }, { isStale: true, minutesToArrival: -3 }).status
    ).toBe('past');
  }
);
