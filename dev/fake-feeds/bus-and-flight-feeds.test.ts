import { getEffectiveTime, HOUR_MS, MINUTE_MS } from '@rightaway/contract';
import { selectBoardFeed } from '@rightaway/server/boards/select-feed';
import { parseConfig } from '@rightaway/server/config/config';
import { createAdapters } from '@rightaway/server/feeds/adapters';
import { sendHttpRequest } from '@rightaway/server/feeds/send-http-request';
import { afterAll, beforeEach, describe, expect, it } from 'vitest';

import { listSampleLocations } from '../sample-locations/sample-locations';
import { fakeAerodataboxFeed } from './aerodatabox';
import { fakeEfaFeed } from './efa';
import { fakeSiriFeed } from './siri';
import { startFakeFeeds } from './start-fake-feeds';
import { fakeTflFeed } from './tfl';

const START_MS = Date.parse('2027-03-27T08:00:00Z');
const SIRI_STOP_ID = 'bus-9991YRKA';
const TFL_STOP_ID = 'bus-4900OXCA';
const TIMETABLED_LOCATION_IDS = [
  SIRI_STOP_ID,
  'bus-7001BELA',
  'train-ni-bangor',
  'air-LHR',
];

const locations = listSampleLocations();
const locationsById = new Map(
  locations.map((location) => [location.id, location])
);
let nowMs = START_MS;

const host = await startFakeFeeds({
  feeds: [fakeSiriFeed, fakeTflFeed, fakeEfaFeed, fakeAerodataboxFeed],
  stations: locations.filter(({ mode }) => mode === 'train'),
  findLocation: async (locationId) => locationsById.get(locationId),
  getNow: () => new Date(nowMs),
});

async function fetchResult(locationId: string, settings = {}) {
  const environment = {
    DATABASE_URL: 'postgres:///unused',
    ...host.environment,
    ...settings,
  };
  const adapters = await createAdapters(
    parseConfig(environment)._unsafeUnwrap().providers
  );
  const location = locationsById.get(locationId);
  return adapters[selectBoardFeed(location, adapters)].fetchBoard(
    { location, now: new Date(nowMs) },
    (request) => sendHttpRequest(request, AbortSignal.timeout(MINUTE_MS))
  );
}

async function fetchRows(locationId: string) {
  const board = (await fetchResult(locationId))._unsafeUnwrap();
  expect(board.malformedRowCount).toBe(0);
  return board.departures;
}

const collectValues = (rows: object[], field: string) =>
  new Set(rows.map((row) => row[field]));

beforeEach(async () => {
  nowMs = START_MS;
  await host.setScenario('normal');
});
afterAll(host.close);

describe.each([TFL_STOP_ID, ...TIMETABLED_LOCATION_IDS])(
  'the fake board of %s',
  (locationId) => {
    it('depends only on the time, and keeps its service ids between polls', async () => {
      const rows = await fetchRows(locationId);
      expect(await fetchRows(locationId)).toEqual(rows);

      nowMs += MINUTE_MS;
      const remainingRows = rows.filter(
        (row) => Date.parse(getEffectiveTime(row)) >= nowMs
      );
      expect(remainingRows.length).toBeGreaterThan(3);
      expect([
        ...collectValues(await fetchRows(locationId), 'serviceId'),
      ]).toEqual(
        expect.arrayContaining([...collectValues(remainingRows, 'serviceId')])
      );
    });

    it('has no rows in the empty scenario', async () => {
      await host.setScenario('empty');
      expect(await fetchRows(locationId)).toEqual([]);
    });

    it('is refused with a wrong key', async () => {
      const result = await fetchResult(locationId, {
        SIRI_PASSWORD: 'wrong',
        TFL_API_KEY: 'wrong',
        TRANSLINK_API_KEY: 'wrong',
        FLIGHT_API_KEY: 'wrong',
      });
      expect(result._unsafeUnwrapErr().message).toMatch(/status (401|403|429)/);
    });
  }
);

it.each(TIMETABLED_LOCATION_IDS)(
  'marks delays and cancellations at %s',
  async (locationId) => {
    await host.setScenario('delayed');
    expect(collectValues(await fetchRows(locationId), 'isDelayed')).toEqual(
      new Set([true])
    );
    await host.setScenario('cancelled');
    expect(collectValues(await fetchRows(locationId), 'isCancelled')).toContain(
      true
    );
  }
);

it('predicts delayed TfL buses later, and omits cancelled ones', async () => {
  const normalRows = await fetchRows(TFL_STOP_ID);
  await host.setScenario('delayed');
  const delayedRow = (await fetchRows(TFL_STOP_ID)).find(
    ({ serviceId }) => serviceId === normalRows[0].serviceId
  );
  expect(delayedRow.minutesToArrival).toBeGreaterThan(
    normalRows[0].minutesToArrival
  );
  await host.setScenario('cancelled');
  expect((await fetchRows(TFL_STOP_ID)).length).toBeLessThan(normalRows.length);
});

it('mixes live and timetable rows at a SIRI stop', async () => {
  expect(collectValues(await fetchRows(SIRI_STOP_ID), 'isLive')).toEqual(
    new Set([true, false])
  );
});

it('has departures at any hour for airports, bus stops and Translink stations', async () => {
  const sampledLocations = locations.filter(
    ({ mode, code }, index) =>
      mode === 'air' ||
      code.startsWith('ni-') ||
      (mode === 'bus' && index % 200 === 0)
  );
  for (const { id } of sampledLocations) {
    nowMs += HOUR_MS;
    expect(await fetchRows(id), id).not.toEqual([]);
  }
});

it('sizes airports by their traffic', async () => {
  const heathrowRows = await fetchRows('air-LHR');
  expect(heathrowRows.length).toBeGreaterThan(150);
  expect(collectValues(heathrowRows, 'terminal')).toEqual(
    new Set(['2', '3', '4', '5'])
  );
  expect(heathrowRows.some((row) => row.codeshareFlightNumbers)).toBe(true);
  expect((await fetchRows('air-BRR')).length).toBeLessThan(4);
});

it('advances Heathrow flights, with a delay, a cancellation and a gate change', async () => {
  const pollsByService = new Map();
  for (; nowMs < START_MS + 3 * HOUR_MS; nowMs += 5 * MINUTE_MS) {
    for (const row of await fetchRows('air-LHR')) {
      pollsByService.set(row.serviceId, [
        ...(pollsByService.get(row.serviceId) ?? []),
        row,
      ]);
    }
  }
  const listSequences = (field: string) =>
    [...pollsByService.values()].map((polls) => [
      ...collectValues(polls, field),
    ]);
  expect(listSequences('status')).toEqual(
    expect.arrayContaining([
      ['scheduled', 'boarding', 'gate_closed', 'departed'],
      ['scheduled', 'delayed', 'boarding', 'gate_closed', 'departed'],
      ['cancelled'],
    ])
  );
  expect(listSequences('gate')).toContainEqual([
    undefined,
    expect.any(String),
    expect.any(String),
  ]);
});
