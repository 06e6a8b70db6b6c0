import { HOUR_MS, MINUTE_MS } from '@rightaway/contract';
import {
  createLdbwsBoardAdapter,
  createLdbwsServiceAdapter,
} from '@rightaway/server/feeds/ldbws/adapter';
import { describe, expect, it } from 'vitest';

import {
  getStation,
  NOW,
  sendRequest,
  startTestHost,
} from '../rail-network/testing/fixtures';
import { fakeLdbwsFeed } from '.';

const { environment, clock, setScenario } = await startTestHost(fakeLdbwsFeed);
const url = environment.RAIL_BOARD_URL;

async function fetchBoard(code, callingPointCode) {
  const adapter = createLdbwsBoardAdapter({
    url,
    apiKey: environment.RAIL_BOARD_API_KEY,
  });
  const query = { location: getStation(code), callingPointCode, ...clock };
  return (await adapter.fetchBoard(query, sendRequest))._unsafeUnwrap();
}

async function fetchService(code, departure) {
  const adapter = createLdbwsServiceAdapter({
    url,
    apiKey: environment.RAIL_SERVICE_API_KEY,
  });
  return adapter.fetchService(
    { location: getStation(code), departure, ...clock },
    sendRequest
  );
}

function requestPath(path) {
  return fetch(url + path, {
    headers: { 'x-apikey': environment.RAIL_BOARD_API_KEY },
  });
}

describe('the normal scenario', () => {
  it.each([
    '2027-01-07T23:30:00Z',
    '2027-01-08T03:00:00Z',
    '2027-03-28T00:20:00Z',
    '2027-10-30T23:40:00Z',
    '2027-10-31T00:40:00Z',
  ])('fills two hours at Clapham Junction at %s', async (instant) => {
    clock.now = new Date(instant);

    const { departures, windowMinutes } = await fetchBoard('CLJ');

    const minutesAhead = departures.map(
      ({ scheduledAt }) => (Date.parse(scheduledAt) - clock.now) / MINUTE_MS
    );
    const countHour = (hour) =>
      minutesAhead.filter((minutes) => Math.floor(minutes / 60) === hour)
        .length;
    expect(windowMinutes).toBe(120);
    expect(departures.length).toBeGreaterThan(150);
    expect(countHour(1)).toBe(countHour(0));
  });

  it('has each kind of disruption occasionally', async () => {
    const departures = [];
    for (let hour = 0; hour < 8; hour += 2) {
      clock.now = new Date(NOW.getTime() + hour * HOUR_MS);
      departures.push(...(await fetchBoard('CLJ')).departures);
    }

    for (const isDisrupted of [
      (row) => row.isDelayed && row.expectedAt && row.disruptionReason,
      (row) => row.expected === 'Delayed',
      (row) => row.isCancelled,
      (row) => row.vehicleType === 'bus',
      (row) => !row.platform && !row.isCancelled && !row.vehicleType,
    ]) {
      const share = departures.filter(isDisrupted).length / departures.length;
      expect(share, String(isDisrupted)).toBeGreaterThan(0);
      expect(share, String(isDisrupted)).toBeLessThan(0.2);
    }
  });

  it('changes the platform of a listed train', async () => {
    const platformsById = new Map();
    for (let minute = 0; minute < 60; minute += 10) {
      clock.now = new Date(NOW.getTime() + minute * MINUTE_MS);
      for (const { serviceId, platform } of (await fetchBoard('CLJ'))
        .departures) {
        platformsById.set(
          serviceId,
          new Set(platformsById.get(serviceId)).add(platform)
        );
      }
    }

    expect([...platformsById.values()].map(({ size }) => size)).toContain(2);
  });

  it('filters by a calling point of either portion of a dividing train', async () => {
    const { departures } = await fetchBoard('VIC', 'ARU');
    const service = (await fetchService('VIC', departures[0]))._unsafeUnwrap();

    expect(new Set(departures.map((row) => row.destination))).toEqual(
      new Set(['Portsmouth Harbour & Bognor Regis'])
    );
    expect(service.callingPoints.at(-1).code).toBe('PMH');
    expect(service.portions[0].callingPoints[0].code).toBe('HRH');
  });
});

describe('the other scenarios', () => {
  it("delays every row by 7 minutes, with an 08:00 from King's Cross", async () => {
    await setScenario('delayed');

    const { departures, messages } = await fetchBoard('KGX');

    const delays = departures.map(
      (row) => Date.parse(row.expectedAt) - Date.parse(row.scheduledAt)
    );
    expect(new Set(delays)).toEqual(new Set([7 * MINUTE_MS]));
    expect(departures).toContainEqual(
      expect.objectContaining({ scheduled: '08:00', expected: '08:07' })
    );
    expect(messages).toMatchObject([{ severity: 'minor' }]);
  });

  it('cancels every row', async () => {
    await setScenario('cancelled');

    const { departures, messages } = await fetchBoard('KGX');

    expect(new Set(departures.map((row) => row.expected))).toEqual(
      new Set(['Cancelled'])
    );
    expect(messages).toMatchObject([{ severity: 'major' }]);
  });

  it('empties the board', async () => {
    await setScenario('empty');

    expect((await fetchBoard('KGX')).departures).toEqual([]);
  });
});

describe("the provider's rules", () => {
  it("reports a train's position until its service id expires", async () => {
    await setScenario('delayed');
    const [departure] = (await fetchBoard('YRK', 'KGX')).departures;

    clock.now = new Date(departure.expectedAt);
    const service = (await fetchService('YRK', departure))._unsafeUnwrap();
    expect(service.trainPosition).toEqual({
      callingPointIndex: service.boardingIndex - 1,
      hasDeparted: true,
    });

    clock.now = new Date(clock.now.getTime() + 3 * MINUTE_MS);
    expect((await fetchService('YRK', departure)).isErr()).toBe(true);
  });

  it.each([
    ['/GetDepartureBoard/CLJ', 10],
    ['/GetDepartureBoard/CLJ?numRows=500', 150],
    ['/GetDepBoardWithDetails/CLJ?numRows=149', 25],
  ])('caps %s at %i rows', async (path, rowCount) => {
    const { trainServices, busServices = [] } = await (
      await requestPath(path)
    ).json();

    expect([...trainServices, ...busServices]).toHaveLength(rowCount);
  });

  it.each([
    ['/GetDepartureBoard/kgx', 400],
    ['/GetDepartureBoard/KGX?filterCrs=null', 400],
    ['/GetDepartureBoard/KGX?timeOffset=180', 400],
    ['/GetServiceDetails/1', 401],
  ])('answers %s with the board key by %i', async (path, status) => {
    expect((await requestPath(path)).status).toBe(status);
  });
});
