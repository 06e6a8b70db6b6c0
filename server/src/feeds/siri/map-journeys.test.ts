import { afterEach, describe, expect, it, vi } from 'vitest';

import {
  createDelivery,
  createSiriHarness,
  createVisit,
  STOP,
} from './testing/siri-fixtures';

async function fetchRows(visits: object[], now?: string) {
  const board = await createSiriHarness(now).fetchBoard(
    createDelivery(...visits)
  );
  return board.departures;
}

afterEach(() => vi.unstubAllEnvs());

describe('times', () => {
  it.each(['UTC', 'Europe/London', 'America/New_York', 'Asia/Kathmandu'])(
    'counts 3 minutes across UTC offsets on a server in %s',
    async (timeZone) => {
      vi.stubEnv('TZ', timeZone);
      const rows = await fetchRows(
        [createVisit({ ExpectedArrivalTime: '2027-06-30T22:32:00Z' })],
        '2027-06-30T23:28:34+01:00'
      );
      expect(rows).toMatchObject([{ minutesToArrival: 3, expected: '23:32' }]);
    }
  );

  it('marks a bus whose departure is reported delayed without an estimate', async () => {
    const rows = await fetchRows([
      createVisit({
        AimedArrivalTime: '15:00:00',
        AimedDepartureTime: '15:00:00',
        DepartureStatus: 'delayed',
      }),
    ]);
    expect(rows).toMatchObject([{ expected: 'Delayed', isDelayed: true }]);
  });

  it('keeps a bus due 20 seconds after its expected time', async () => {
    const rows = await fetchRows(
      [createVisit({ ExpectedArrivalTime: '10:00:00' })],
      '2027-01-07T10:00:20Z'
    );
    expect(rows).toMatchObject([{ minutesToArrival: -1 }]);
  });

  it('sorts by expected instant, not by aimed time or whole minutes', async () => {
    const rows = await fetchRows([
      createVisit(
        { AimedDepartureTime: '15:23:00', ExpectedDepartureTime: '15:35:59' },
        { PublishedLineName: 'A' }
      ),
      createVisit(
        { AimedDepartureTime: '15:30:00', ExpectedDepartureTime: '15:35:44' },
        { PublishedLineName: 'B' }
      ),
    ]);
    expect(rows).toMatchObject([
      { route: 'B', isLive: true, isDelayed: true },
      { route: 'A', scheduled: '15:23', expected: '15:35' },
    ]);
  });

  it.each([
    ['only an aimed time', {}, {}],
    [
      'an unmonitored estimate',
      { ExpectedDepartureTime: '15:32:00' },
      { Monitored: false },
    ],
  ])('treats %s as a timetable row', async (_, call, journey) => {
    const rows = await fetchRows([
      createVisit({ AimedDepartureTime: '15:32:00', ...call }, journey),
    ]);
    expect(rows).toMatchObject([
      {
        minutesToArrival: 12,
        isLive: false,
        isDelayed: false,
        expected: undefined,
      },
    ]);
  });

  it('does not count a scheduled wait at the stop as a delay', async () => {
    const rows = await fetchRows([
      createVisit({
        AimedArrivalTime: '15:25:00',
        AimedDepartureTime: '15:30:00',
        ExpectedDepartureTime: '15:30:10',
      }),
    ]);
    expect(rows).toMatchObject([{ expected: 'On time', isDelayed: false }]);
  });

  it('marks a reported delay that has no estimate', async () => {
    const rows = await fetchRows([
      createVisit({
        AimedDepartureTime: '15:15:00',
        DepartureStatus: 'delayed',
      }),
    ]);
    expect(rows).toMatchObject([{ expected: 'Delayed', isDelayed: true }]);
  });

  it.each(['ArrivalStatus', 'DepartureStatus'])(
    'reads a cancellation from %s',
    async (name) => {
      const rows = await fetchRows([
        createVisit({ AimedDepartureTime: '15:30:00', [name]: 'cancelled' }),
      ]);
      expect(rows).toMatchObject([
        { expected: 'Cancelled', isCancelled: true },
      ]);
    }
  );
});

describe('rows', () => {
  it('omits a terminating bus and keeps a circular route', async () => {
    const journey = { DestinationRef: STOP.code };
    const rows = await fetchRows([
      createVisit({ AimedArrivalTime: '15:25:00' }, journey),
      createVisit(
        { AimedArrivalTime: '15:26:00' },
        { DirectionName: STOP.name }
      ),
      createVisit(
        { AimedArrivalTime: '15:40:00', AimedDepartureTime: '15:42:00' },
        journey
      ),
    ]);
    expect(rows).toMatchObject([{ scheduled: '15:40' }]);
  });

  it('omits a bus that has left and keeps one that waits at the stop', async () => {
    const rows = await fetchRows([
      createVisit({ AimedDepartureTime: '15:18:00' }),
      createVisit({
        AimedDepartureTime: '15:21:00',
        DepartureStatus: 'departed',
      }),
      createVisit({
        AimedArrivalTime: '15:15:00',
        AimedDepartureTime: '15:22:00',
        DepartureStatus: 'arrived',
      }),
    ]);
    expect(rows).toMatchObject([{ scheduled: '15:15' }]);
  });

  it('reads the element names of a local authority server', async () => {
    const journey = {
      PublishedLineName: undefined,
      LineRef: 'X4',
      DirectionName: 'Outbound',
      DestinationName: ['Cardiff', 'Caerdydd'],
    };
    const rows = await fetchRows([
      createVisit({ AimedDepartureTime: '15:30:00' }, journey),
    ]);
    expect(rows).toMatchObject([{ route: 'X4', destination: 'Cardiff' }]);
  });

  it('skips and counts a visit whose time has no UTC offset', async () => {
    const board = await createSiriHarness().fetchBoard(
      createDelivery(
        createVisit({ AimedDepartureTime: '2027-01-07T15:25:00' }),
        createVisit({ AimedDepartureTime: '15:30:00' })
      )
    );
    expect(board).toMatchObject({
      departures: [{ scheduled: '15:30' }],
      malformedRowCount: 1,
    });
  });
});

describe('service ids', () => {
  const aimedCall = { AimedDepartureTime: '15:30:00' };
  const liveCall = { ...aimedCall, ExpectedDepartureTime: '15:34:00' };

  it('stay the same when a tracked bus gets an estimate and new wording', async () => {
    const [before] = await fetchRows([
      createVisit(aimedCall, { DirectionName: 'Bristol, Harbourside' }),
    ]);
    const [after] = await fetchRows([
      createVisit(liveCall, { VehicleRef: '41' }),
    ]);
    expect(after.serviceId).toBe(before.serviceId);
  });

  it('differ for two destinations of one route at one time', async () => {
    const rows = await fetchRows([
      createVisit(aimedCall),
      createVisit(aimedCall, { DirectionName: 'Zoo' }),
    ]);
    expect(new Set(rows.map(({ serviceId }) => serviceId)).size).toBe(2);
  });

  it('differ for two vehicles on one journey', async () => {
    const rows = await fetchRows(
      ['41', '42'].map((VehicleRef) => createVisit(liveCall, { VehicleRef }))
    );
    expect(rows).toHaveLength(2);
  });

  it('omit the timetable duplicate of a bus that left early', async () => {
    expect(
      await fetchRows([
        createVisit(aimedCall),
        createVisit({ ...aimedCall, ExpectedDepartureTime: '15:17:00' }),
      ])
    ).toEqual([]);
  });

  it('merge a repeated journey into its live row', async () => {
    const rows = await fetchRows([
      createVisit(aimedCall),
      createVisit(liveCall),
    ]);
    expect(rows).toMatchObject([{ expected: '15:34' }]);
  });
});
