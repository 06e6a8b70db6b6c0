import { describe, expect, it } from 'vitest';

import {
  createAdapterHarness,
  createJsonResponse,
  createTestLocation,
} from '../testing/adapter-harness';
import { createEfaAdapter } from './adapter';

const STOP = createTestLocation('bus', '700000000101', 'Main Street');
const STATION = createTestLocation('train', 'ni-bangor', 'Bangor');
const UNKNOWN_STOP = createJsonResponse({
  systemMessages: [{ type: 'error' }],
});

function createHarness(location = STOP) {
  const adapter = createEfaAdapter({
    url: 'https://efa.test/api',
    apiKey: 'secret-key',
  });
  return createAdapterHarness(adapter, location, '2027-06-30T09:00:00Z');
}

function createStop(fields = {}) {
  return {
    id: '10000001',
    type: 'stop',
    coord: [STOP.lat, STOP.lon],
    ...fields,
  };
}

function createEvent(utcTime: string, productClass: number, fields = {}) {
  return {
    departureTimePlanned: `2027-06-30T${utcTime}:00Z`,
    transportation: {
      number: '11a',
      product: { class: productClass },
      operator: { name: 'Translink' },
      destination: { name: 'Belfast' },
    },
    ...fields,
  };
}

function createMonitor(...stopEvents: object[]) {
  return createJsonResponse({ locations: [createStop()], stopEvents });
}

describe('stop resolution', () => {
  it('requests a bus stop by its ATCO code', async () => {
    const efa = createHarness();
    await efa.fetchBoard(createMonitor());
    expect(efa.requests).toMatchObject([
      {
        url: 'https://efa.test/api/XML_DM_REQUEST',
        query: { ext_macro: 'dm', name_dm: STOP.code },
        headers: { 'X-API-TOKEN': 'secret-key' },
      },
    ]);
  });

  it('searches once for the planner id of an unresolved ATCO code', async () => {
    const efa = createHarness();
    const stop = createStop({
      id: STOP.code,
      properties: { stopId: '10000002' },
    });
    await efa.fetchBoard(
      UNKNOWN_STOP,
      createJsonResponse({ locations: [stop] }),
      createMonitor()
    );
    expect(efa.requests[1].query).toMatchObject({
      ext_macro: 'sf',
      name_sf: STOP.code,
    });

    await efa.fetchBoard(createMonitor());
    expect(efa.requests).toMatchObject([{ query: { name_dm: '10000002' } }]);
  });

  it('does not repeat a failed lookup', async () => {
    const efa = createHarness();
    await efa.fetchError(UNKNOWN_STOP, createJsonResponse({ locations: [] }));
    expect((await efa.fetchError()).code).toBe('feed_bad_response');
    expect(efa.requests).toEqual([]);
  });

  it('selects the nearest rail stop among the results for a station name', async () => {
    const efa = createHarness(STATION);
    const locations = [
      createStop({ id: 'street', type: 'street' }),
      createStop({ id: 'bus station', productClasses: [5] }),
      createStop({
        id: 'next station',
        coord: [54.604, -5.9],
        productClasses: [0],
      }),
      createStop({
        id: 'station',
        coord: [54.601, -5.9],
        productClasses: [0, 5],
      }),
    ];
    await efa.fetchBoard(createJsonResponse({ locations }), createMonitor());
    expect(efa.requests).toMatchObject([
      { query: { name_sf: 'Bangor' } },
      { query: { name_dm: 'station' } },
    ]);
  });

  it.each([
    ['an unknown stop', UNKNOWN_STOP],
    [
      'an unknown stop with an empty event list',
      createJsonResponse({
        systemMessages: [{ type: 'error' }],
        stopEvents: [],
      }),
    ],
    [
      'the departures of a distant stop',
      createJsonResponse({
        locations: [createStop({ coord: [55, -7.3] })],
        stopEvents: [createEvent('09:10', 5)],
      }),
    ],
    ['an object that is not a board', createJsonResponse({ message: 'Error' })],
    ['a refused key', { status: 401, body: 'Please authorize' }],
  ])('reports %s as an error', async (_, response) => {
    expect((await createHarness().fetchError(response)).code).toBe(
      'feed_bad_response'
    );
  });

  it('gives an empty board for a resolved stop without events', async () => {
    const board = await createHarness().fetchBoard(
      createJsonResponse({ locations: [createStop()] })
    );
    expect(board).toMatchObject({ departures: [], windowMinutes: 120 });
  });
});

describe('rows', () => {
  const liveFields = {
    departureTimeEstimated: '2027-06-30T09:07:00Z',
    location: { properties: { platform: '2' } },
  };
  const mixedMonitor = createMonitor(
    createEvent('08:55', 0, liveFields),
    createEvent('08:56', 5, liveFields),
    createEvent('09:05', 4),
    createEvent('09:06', 0, {
      infos: [{ priority: 'high', infoLinks: [{ subtitle: 'Lift closed' }] }],
    })
  );

  async function fetchRows(...events: object[]) {
    return (await createHarness().fetchBoard(createMonitor(...events)))
      .departures;
  }

  it('lists only buses at a bus stop, by expected time', async () => {
    expect(await createHarness().fetchBoard(mixedMonitor)).toMatchObject({
      departures: [
        { mode: 'bus', route: '11a', minutesToArrival: 5, isLive: false },
        { mode: 'bus', minutesToArrival: 7, isLive: true, isDelayed: true },
      ],
      messages: [],
    });
  });

  it('lists only trains at a station, by scheduled time, with their notices', async () => {
    const { departures, messages } =
      await createHarness(STATION).fetchBoard(mixedMonitor);
    expect(departures).toMatchObject([
      {
        mode: 'train',
        scheduled: '09:55',
        expected: '10:07',
        platform: '2',
        operator: 'Translink',
      },
      { mode: 'train', scheduled: '10:06', isDelayed: false },
    ]);
    expect(departures[1].expected).toBeUndefined();
    expect(messages).toEqual([{ severity: 'minor', text: 'Lift closed' }]);
  });

  it.each([{ isCancelled: true }, { realtimeStatus: ['TRIP_CANCELLED'] }])(
    'reads a cancellation from %o',
    async (fields) => {
      expect(await fetchRows(createEvent('09:10', 5, fields))).toMatchObject([
        { isCancelled: true },
      ]);
    }
  );

  it('omits the buses of the stop across the road', async () => {
    const rows = await fetchRows(
      createEvent('09:10', 5, { location: { id: '700000000102' } }),
      createEvent('09:20', 5, { location: { id: STOP.code } })
    );
    expect(rows).toMatchObject([{ scheduled: '10:20' }]);
    expect(
      await fetchRows(
        createEvent('09:10', 5, { location: { id: '700000000102' } })
      )
    ).toEqual([]);
  });

  it('omits departed and terminating buses, and those beyond two hours', async () => {
    const arrival = {
      departureTimePlanned: null,
      arrivalTimePlanned: '2027-06-30T09:10:00Z',
    };
    expect(
      await fetchRows(
        createEvent('08:58', 5),
        createEvent('09:10', 5, arrival),
        createEvent('11:01', 5)
      )
    ).toEqual([]);
  });

  it('keeps a service id when an estimate arrives', async () => {
    const [before] = await fetchRows(createEvent('09:05', 5));
    const [after] = await fetchRows(createEvent('09:05', 5, liveFields));
    expect(after.serviceId).toBe(before.serviceId);
  });

  it('shortens the window when buses fill the event limit at a station', async () => {
    const monitor = createMonitor(...Array(100).fill(createEvent('09:40', 5)));
    expect(await createHarness(STATION).fetchBoard(monitor)).toMatchObject({
      departures: [],
      windowMinutes: 40,
    });
  });

  it.each([STOP, STATION])(
    'gives a valid $mode board or a feed error after any mutation',
    async (location) => {
      expect(
        await createHarness(location).checkMutations(mixedMonitor)
      ).toEqual(['complete', 'error', 'partial']);
    }
  );
});
