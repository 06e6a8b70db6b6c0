import { isTranslinkLocation } from '@rightaway/contract';
import { createLdbwsBoardAdapter } from '@rightaway/server/feeds/ldbws/adapter';
import { createMotisAdapter } from '@rightaway/server/feeds/motis/adapter';
import { expect, it } from 'vitest';

import { fakeLdbwsFeed } from '../ldbws';
import {
  getStation,
  NOW,
  sendRequest,
  startTestHost,
  STATIONS,
} from '../rail-network/testing/fixtures';
import { pickSeededItem } from '../seeded-random';
import { fakeMotisFeed } from '.';

const TIME = '2027-01-07T08:00:00.000Z';

const { environment, setScenario } = await startTestHost(fakeMotisFeed);
const railHost = await startTestHost(fakeLdbwsFeed);
const adapter = await createMotisAdapter({ url: environment.JOURNEY_URL });

async function fetchJourneys(fromCode, toCode, timeType = 'depart') {
  const result = await adapter.fetchJourneys(
    {
      from: getStation(fromCode),
      to: getStation(toCode),
      time: new Date(TIME),
      timeType,
    },
    sendRequest
  );
  return result._unsafeUnwrap();
}

it.each(['depart', 'arrive'])(
  'connects seeded pairs of stations for %s',
  async (timeType) => {
    const stations = STATIONS.filter(
      (station) => !isTranslinkLocation(station)
    );
    for (let index = 0; index < 10; index += 1) {
      const from = pickSeededItem(`from:${timeType}:${index}`, stations);
      const to = pickSeededItem(`to:${timeType}:${index}`, stations);

      const options = await fetchJourneys(from.code, to.code, timeType);

      expect(new Set(options.map(({ departAt }) => departAt)).size).toBe(5);
      for (const { legs } of options) {
        const legTimes = legs.flatMap((leg) => [leg.departAt, leg.arriveAt]);
        const times =
          timeType === 'depart' ? [TIME, ...legTimes] : [...legTimes, TIME];
        expect(times).toEqual(times.toSorted());
        expect([...legs.map((leg) => leg.fromName), to.name]).toEqual([
          from.name,
          ...legs.map((leg) => leg.toName),
        ]);
      }
    }
  }
);

it('crosses London by tube', async () => {
  const [option] = await fetchJourneys('WOK', 'MAN');

  expect(option.legs.map(({ mode }) => mode).join(' ')).toBe(
    'train walk tube walk train'
  );
  expect(option.changes).toBe(2);
});

it('uses the trains, platforms and delays of the fake boards', async () => {
  await Promise.all([setScenario('delayed'), railHost.setScenario('delayed')]);
  const board = await createLdbwsBoardAdapter({
    url: railHost.environment.RAIL_BOARD_URL,
    apiKey: railHost.environment.RAIL_BOARD_API_KEY,
  }).fetchBoard({ location: getStation('KGX'), now: NOW }, sendRequest);

  const [{ legs }] = await fetchJourneys('KGX', 'EDB');

  const { expectedAt, platform, operator } = board
    ._unsafeUnwrap()
    .departures.find((row) => row.destination.startsWith('Edinburgh'));
  expect(legs).toMatchObject([
    { departAt: expectedAt, platform, line: operator, isLive: true },
  ]);
});

it('finds no journey from the Isle of Wight', async () => {
  expect(await fetchJourneys('SHN', 'WAT')).toEqual([]);
});

it.each(['empty', 'cancelled'])(
  'finds no journey in the %s scenario',
  async (scenario) => {
    await setScenario(scenario);

    expect(await fetchJourneys('KGX', 'EDB')).toEqual([]);
  }
);
