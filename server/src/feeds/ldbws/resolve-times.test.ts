import { HOUR_MS, MINUTE_MS } from '@rightaway/contract';
import * as fc from 'fast-check';
import { afterAll, beforeAll, describe, expect, it, vi } from 'vitest';

import {
  createGroup,
  createRow,
  fetchBoard,
  fetchService,
} from './testing/fixtures';

const TIME_ZONES = [
  'UTC',
  'Europe/Amsterdam',
  'America/New_York',
  'Australia/Lord_Howe',
];
const BOUNDARIES = [
  ['midnight in winter', '2027-01-01T00:00:00Z'],
  ['midnight in summer', '2027-06-30T23:00:00Z'],
  ['the March clock change', '2027-03-28T01:00:00Z'],
  ['the October clock change', '2027-10-31T01:00:00Z'],
];

/** Independent of the contract's formatter. */
const clockFormat = new Intl.DateTimeFormat('en-GB', {
  timeZone: 'Europe/London',
  timeStyle: 'short',
});
const formatClock = (epochMs) => clockFormat.format(epochMs);
const formatInstant = (epochMs) => new Date(epochMs).toISOString();

const createMinutesArbitrary = (min, max) =>
  fc.noBias(fc.integer({ min, max })).map((minutes) => minutes * MINUTE_MS);

/** Gaps and delays stay under an hour, beyond which the repeated hour is ambiguous. */
const createStepsArbitrary = (maxLength) =>
  fc.array(
    fc.record({
      gapMs: createMinutesArbitrary(0, 25),
      delayMs: fc.oneof(fc.constant(0), createMinutesArbitrary(-2, 25)),
    }),
    { minLength: 2, maxLength, size: 'max' }
  );

function createCalls(startMs, steps) {
  let scheduledMs = startMs;
  return steps.map(({ gapMs, delayMs }) => {
    scheduledMs += gapMs;
    return {
      scheduledMs,
      scheduled: formatClock(scheduledMs),
      reported: delayMs === 0 ? 'On time' : formatClock(scheduledMs + delayMs),
      timing: {
        scheduledAt: formatInstant(scheduledMs),
        expectedAt: formatInstant(scheduledMs + delayMs),
        isDelayed: delayMs > 0,
      },
    };
  });
}

describe.each(TIME_ZONES)('in time zone %s', (timeZone) => {
  const runOptions = {
    seed: 20_270_107 + TIME_ZONES.indexOf(timeZone),
    numRuns: 100,
  };
  beforeAll(() => void vi.stubEnv('TZ', timeZone));
  afterAll(() => void vi.unstubAllEnvs());

  it('runs in that time zone', () => {
    expect(new Intl.DateTimeFormat().resolvedOptions().timeZone).toBe(timeZone);
  });

  describe.each(BOUNDARIES)('around %s', (_, boundary) => {
    const nowArbitrary = createMinutesArbitrary(-180, 180).map(
      (offsetMs) => Date.parse(boundary) + offsetMs
    );

    it('recovers the instants of every board row', () =>
      fc.assert(
        fc.asyncProperty(
          nowArbitrary,
          createStepsArbitrary(14),
          async (nowMs, steps) => {
            const calls = createCalls(nowMs - 25 * MINUTE_MS, steps).filter(
              ({ scheduledMs, timing }) =>
                Date.parse(timing.expectedAt) >= nowMs - 2 * MINUTE_MS &&
                scheduledMs <= nowMs + 2 * HOUR_MS
            );

            const { departures } = await fetchBoard({
              generatedAt: formatInstant(nowMs + 30_000),
              trainServices: calls.map(({ scheduled, reported }, index) =>
                createRow(scheduled, {
                  etd: reported,
                  serviceID: `id-${index}`,
                })
              ),
            });

            expect(departures).toMatchObject(calls.map(({ timing }) => timing));
          }
        ),
        runOptions
      ));

    it('recovers the instants of every calling point', () =>
      fc.assert(
        fc.asyncProperty(
          nowArbitrary,
          createStepsArbitrary(20),
          fc.nat(),
          async (startMs, steps, seed) => {
            const calls = createCalls(startMs - HOUR_MS, steps);
            const boardingIndex = seed % calls.length;
            const boarding = calls[boardingIndex];
            const createGroups = (groupCalls, field) => [
              createGroup(
                ...groupCalls.map((call) => [
                  'XXX',
                  call.scheduled,
                  { [field]: call.reported },
                ])
              ),
            ];

            const { callingPoints } = await fetchService(
              {
                generatedAt: formatInstant(
                  boarding.scheduledMs - 2 * MINUTE_MS
                ),
                std: boarding.scheduled,
                etd: boarding.reported,
                previousCallingPoints: createGroups(
                  calls.slice(0, boardingIndex),
                  'at'
                ),
                subsequentCallingPoints: createGroups(
                  calls.slice(boardingIndex + 1),
                  'et'
                ),
              },
              new Date(boarding.scheduledMs)
            );

            expect(callingPoints).toMatchObject(
              calls.map(({ timing }) => timing)
            );
          }
        ),
        runOptions
      ));

    it('recovers a delay of 5 to 18 hours, with or without an estimate', () =>
      fc.assert(
        fc.asyncProperty(
          nowArbitrary,
          createMinutesArbitrary(300, 1080),
          async (nowMs, delayMs) => {
            const expectedMs = nowMs + 10 * MINUTE_MS;
            const [call] = createCalls(expectedMs - delayMs, [
              { gapMs: 0, delayMs },
            ]);

            const { departures } = await fetchBoard({
              generatedAt: formatInstant(nowMs),
              trainServices: [call.reported, 'Delayed'].map((etd) =>
                createRow(call.scheduled, { etd, serviceID: etd })
              ),
            });

            expect(departures).toMatchObject([
              call.timing,
              { scheduledAt: call.timing.scheduledAt },
            ]);
          }
        ),
        runOptions
      ));
  });
});

it('dates the calls of a sleeper that runs for over 12 hours', async () => {
  const { callingPoints } = await fetchService({
    subsequentCallingPoints: [createGroup(['FTW', '09:57', { et: '10:20' }])],
  });

  expect(callingPoints[1]).toMatchObject({
    scheduledAt: '2027-01-08T09:57:00.000Z',
    expectedAt: '2027-01-08T10:20:00.000Z',
  });
});

it('reads an on-time 01:10 at 01:20 BST as the 01:10 GMT', async () => {
  const { departures } = await fetchBoard({
    generatedAt: '2027-10-31T01:20:00+01:00',
    trainServices: [createRow('01:10')],
  });

  expect(departures[0].scheduledAt).toBe('2027-10-31T01:10:00.000Z');
});
