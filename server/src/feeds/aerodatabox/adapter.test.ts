import { describe, expect, it } from 'vitest';

import {
  createAdapterHarness,
  createJsonResponse,
  createTestLocation,
} from '../testing/adapter-harness';
import { createAerodataboxAdapter } from './adapter';
import { createFlightRow } from './testing/flight-fixtures';

function createHarness(apiKeyHeader = 'X-Api-Key') {
  return createAdapterHarness(
    createAerodataboxAdapter({
      url: 'https://flights.test/v1',
      apiKey: 'secret-key',
      apiKeyHeader,
    }),
    createTestLocation('air', 'LHR', 'London Heathrow'),
    '2026-06-30T06:00:00Z'
  );
}

const flights = createHarness();

function createBoardResponse(...rows: object[]) {
  return createJsonResponse({ departures: rows.map(createFlightRow) });
}

async function fetchRows(...rows: object[]) {
  return (await flights.fetchBoard(createBoardResponse(...rows))).departures;
}

describe('requests and responses', () => {
  it('requests from two hours ago to six hours ahead, with codeshares', async () => {
    await fetchRows();
    expect(flights.requests).toMatchObject([
      {
        url: 'https://flights.test/v1/flights/airports/iata/LHR',
        query: {
          offsetMinutes: -120,
          durationMinutes: 480,
          withCodeshared: true,
        },
        headers: { 'X-Api-Key': 'secret-key' },
      },
    ]);
  });

  it('adds the host header that RapidAPI requires', async () => {
    const harness = createHarness('x-rapidapi-key');
    await harness.fetchBoard(createBoardResponse());
    expect(harness.requests[0].headers).toEqual({
      'x-rapidapi-key': 'secret-key',
      'X-RapidAPI-Host': 'flights.test',
    });
  });

  it.each([
    [204, ''],
    [200, '{}'],
    [200, '{"departures":null}'],
    [200, '{"departures":[]}'],
  ])(
    'reads status %i with body "%s" as an empty board',
    async (status, body) => {
      expect(await flights.fetchBoard({ status, body })).toMatchObject({
        departures: [],
        windowMinutes: 360,
      });
    }
  );

  it.each([
    [200, '', 'feed_bad_response'],
    [200, '{"message":"Error"}', 'feed_bad_response'],
    [200, '{"departures":[{}]}', 'feed_bad_response'],
    [403, '<html></html>', 'feed_bad_response'],
    [429, '{"message":"Quota"}', 'feed_quota_exceeded'],
  ])('reports status %i with body "%s" as %s', async (status, body, code) => {
    expect((await flights.fetchError({ status, body })).code).toBe(code);
  });

  it('gives a valid board or a feed error after any mutation', async () => {
    const response = createBoardResponse(
      { revised: '2026-06-30 07:00Z', gate: 'A7' },
      { number: 'IB 3001', codeshareStatus: 'IsCodeshared' },
      { number: 'BA 458', status: 'Canceled', scheduled: '2026-06-30 08:00Z' }
    );
    expect(await flights.checkMutations(response)).toEqual([
      'complete',
      'error',
      'partial',
    ]);
  });
});

describe('times and statuses', () => {
  it.each(['2026-06-30 06:40Z', '2026-06-30T06:40:00Z'])(
    'shows %s as 07:40',
    async (scheduled) => {
      expect(await fetchRows({ scheduled, gate: 'A7' })).toMatchObject([
        {
          scheduled: '07:40',
          flightNo: 'BA 456',
          operator: 'British Airways',
          terminal: '5',
          gate: 'A7',
        },
      ]);
    }
  );

  it('prefers the duplicate row whose status is known', async () => {
    expect(
      await fetchRows({ status: 'Unknown' }, { status: 'Canceled' })
    ).toMatchObject([{ status: 'cancelled' }]);
  });

  it('has no estimate and no delay without revisedTime', async () => {
    const [row] = await fetchRows({});
    expect(row).toMatchObject({
      scheduled: '07:40',
      status: 'scheduled',
      isDelayed: false,
    });
    expect(row.expected).toBeUndefined();
  });

  it.each([
    ['CheckIn', '06:40', 'scheduled', 'On time'],
    ['Expected', '06:41', 'delayed', '07:41'],
    ['Delayed', '06:40', 'delayed', 'Delayed'],
    ['Boarding', '07:00', 'boarding', '08:00'],
    ['GateClosed', '06:40', 'gate_closed', 'On time'],
    ['EnRoute', '05:58', 'departed', '06:58'],
    ['Canceled', '06:40', 'cancelled', 'Cancelled'],
    ['CanceledUncertain', '06:40', 'scheduled', undefined],
    ['NewValue', '06:40', 'scheduled', 'On time'],
  ])(
    'maps %s, revised to %s UTC, to %s',
    async (feedStatus, utcTime, status, expected) => {
      const [row] = await fetchRows({
        status: feedStatus,
        revised: `2026-06-30 ${utcTime}Z`,
      });
      expect([row.status, row.expected]).toEqual([status, expected]);
    }
  );

  it('keeps overdue flights that have not left, and omits those past their retention period', async () => {
    const rows = await fetchRows(
      { number: 'BA 1', scheduled: '2026-06-30 04:10Z', status: 'Delayed' },
      { number: 'BA 2', scheduled: '2026-06-30 05:00Z', status: 'Unknown' },
      { number: 'BA 3', scheduled: '2026-06-30 05:20Z', status: 'Boarding' },
      { number: 'BA 4', scheduled: '2026-06-30 05:50Z', status: 'Departed' }
    );
    expect(rows.map(({ flightNo }) => flightNo)).toEqual(['BA 1', 'BA 3']);
  });
});

describe('rows', () => {
  const createCodeshare = (number: string) => ({
    number,
    codeshareStatus: 'IsCodeshared',
  });

  it('merges three codeshare rows into the operating flight', async () => {
    const rows = await fetchRows(
      createCodeshare('IB 3'),
      createCodeshare('AA 1'),
      {},
      createCodeshare('AY 2')
    );
    expect(rows).toMatchObject([
      { flightNo: 'BA 456', codeshareFlightNumbers: ['AA 1', 'AY 2', 'IB 3'] },
    ]);
  });

  it('attaches a codeshare to a repeated operating row', async () => {
    expect(await fetchRows({}, {}, createCodeshare('AA 1'))).toMatchObject([
      { codeshareFlightNumbers: ['AA 1'] },
    ]);
  });

  it('attaches no codeshare when two flights share a time and destination', async () => {
    const rows = await fetchRows(
      {},
      { number: 'UX 9', codeshareStatus: 'Unknown' },
      createCodeshare('AA 1')
    );
    expect(rows.map((row) => row.codeshareFlightNumbers)).toEqual([
      undefined,
      undefined,
    ]);
  });

  it('omits cargo and private flights', async () => {
    expect(
      await fetchRows({ isCargo: true }, { airport: { name: 'Unknown' } })
    ).toEqual([]);
  });

  it('keeps a service id when the time, gate and status change', async () => {
    const [before] = await fetchRows({});
    const [after] = await fetchRows({
      revised: '2026-06-30 07:30Z',
      gate: 'B36',
      status: 'Boarding',
    });
    expect(after.serviceId).toBe(before.serviceId);
  });

  it('names destinations as passengers do, and tells airports of one city apart', async () => {
    const airports = [
      ['CDG', 'Paris', 'Paris CDG'],
      ['ORY', 'Paris', 'Paris Orly'],
      ['MLA', 'Luqa', 'Malta'],
      ['PDX', 'Portland', 'Portland PDX'],
      ['PWM', 'Portland', 'Portland PWM'],
      [undefined, 'Bergen', 'Bergen'],
    ];
    const rows = await fetchRows(
      ...airports.map(([iata, name], index) => ({
        number: `BA ${index}`,
        airport: { iata, name },
      }))
    );
    expect(rows.map(({ destination }) => destination)).toEqual(
      airports.map(([, , expected]) => expected)
    );
  });
});
