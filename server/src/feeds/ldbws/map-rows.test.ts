import { describe, expect, it } from 'vitest';

import { createRow, fetchBoard } from './testing/fixtures';

async function fetchDeparture(row, boardFields = {}) {
  const board = await fetchBoard({ trainServices: [row], ...boardFields });
  expect(board.departures).toHaveLength(1);
  return board.departures[0];
}

describe('expected times', () => {
  it.each([
    ['On time', 'On time', false],
    ['16:48', 'On time', false],
    ['16:47', '16:47', false],
    ['16:49', '16:49', true],
    ['16:53', '16:53', true],
    ['16:53*', '16:53', true],
    ['Delayed', 'Delayed', true],
    ['No report', undefined, false],
    ['Starts here', undefined, false],
    ['24:61', undefined, false],
    [undefined, undefined, false],
  ])(
    'keeps the 16:48 at 16:49 with etd %s',
    async (etd, expected, isDelayed) => {
      const departure = await fetchDeparture(createRow('16:48', { etd }));

      expect(departure.expected).toBe(expected);
      expect(departure).toMatchObject({
        scheduledAt: '2027-01-07T16:48:00.000Z',
        isDelayed,
        isCancelled: false,
      });
    }
  );

  it('reads 23:52 expected at 01:53 as 121 minutes late, before the 00:10', async () => {
    const { departures } = await fetchBoard({
      generatedAt: '2027-07-03T00:05:10.1234567+01:00',
      trainServices: [createRow('00:10'), createRow('23:52', { etd: '01:53' })],
    });

    expect(departures).toMatchObject([
      {
        scheduledAt: '2027-07-02T22:52:00.000Z',
        expectedAt: '2027-07-03T00:53:00.000Z',
        isDelayed: true,
      },
      { scheduledAt: '2027-07-02T23:10:00.000Z' },
    ]);
  });

  it('uses the request time where generatedAt is absent', async () => {
    const departure = await fetchDeparture(createRow('17:00'), {
      generatedAt: undefined,
    });

    expect(departure.scheduledAt).toBe('2027-01-07T17:00:00.000Z');
  });
});

describe('cancellations and reasons', () => {
  const reasons = { cancelReason: 'No driver', delayReason: 'Flooding' };

  it.each([{ etd: 'Cancelled' }, { isCancelled: true }])(
    'cancels a row with %o',
    async (fields) => {
      const row = createRow('17:00', { ...fields, ...reasons });

      expect(await fetchDeparture(row)).toMatchObject({
        expected: 'Cancelled',
        isCancelled: true,
        isDelayed: false,
        disruptionReason: 'No driver',
      });
    }
  );

  it('gives a late row the delay reason', async () => {
    const row = createRow('17:00', { etd: '17:09', ...reasons });

    expect((await fetchDeparture(row)).disruptionReason).toBe('Flooding');
  });

  it('does not cancel a row whose later call is cancelled', async () => {
    const row = createRow('17:00', { futureCancellation: true, ...reasons });

    expect(await fetchDeparture(row)).toMatchObject({
      expected: 'On time',
      isCancelled: false,
      disruptionReason: undefined,
    });
  });

  it('says when a running train no longer calls at the filter station', async () => {
    const departure = await fetchDeparture(
      createRow('17:00', { filterLocationCancelled: true }),
      { filterLocationName: 'Hassocks' }
    );

    expect(departure).toMatchObject({
      isCancelled: false,
      disruptionReason: 'No longer calls at Hassocks',
    });
  });
});

describe('platforms', () => {
  it.each([
    ['12', '12'],
    ['4b', '4B'],
    ['TBC', undefined],
    ['BUS', undefined],
    ['', undefined],
    [null, undefined],
    [undefined, undefined],
  ])('maps %j to %j', async (platform, expected) => {
    const departure = await fetchDeparture(createRow('17:00', { platform }));

    expect(departure.platform).toBe(expected);
  });

  it('hides platforms that the station withholds', async () => {
    const departure = await fetchDeparture(createRow('17:00'), {
      platformAvailable: false,
    });

    expect(departure.platform).toBeUndefined();
  });
});

describe('destinations', () => {
  const ore = { locationName: 'Ore', via: 'via Lewes' };
  const seaford = { locationName: 'Seaford', via: 'via Lewes' };
  const hove = { locationName: 'Hove' };

  it.each([
    ['a shared via', [ore, seaford], 'Ore & Seaford', 'via Lewes'],
    ['a via of one portion', [ore, hove], 'Ore & Hove', undefined],
    [
      'a cancelled portion',
      [ore, { ...hove, assocIsCancelled: true }],
      'Ore',
      'via Lewes',
    ],
  ])(
    'shows a dividing train with %s as one row',
    async (_, ends, destination, via) => {
      const row = createRow('17:00', { destination: ends });

      expect(await fetchDeparture(row)).toMatchObject({ destination, via });
    }
  );

  it('keeps the booked destination of a train that now terminates here', async () => {
    const row = createRow('17:00', {
      etd: 'Cancelled',
      currentDestinations: [{ locationName: 'East Croydon' }],
    });

    expect((await fetchDeparture(row)).destination).toBe('Brighton');
  });
});

describe('service lists', () => {
  it('marks the rows of a board that has only buses', async () => {
    const { departures } = await fetchBoard({
      busServices: [createRow('17:00')],
    });

    expect(departures).toMatchObject([{ mode: 'train', vehicleType: 'bus' }]);
  });

  it('merges trains, buses and ferries in time order across midnight', async () => {
    const { departures } = await fetchBoard({
      generatedAt: '2027-01-07T23:30:00+00:00',
      trainServices: [createRow('23:40'), createRow('00:20')],
      busServices: [createRow('23:55'), createRow('00:40')],
      ferryServices: [createRow('00:05')],
    });

    expect(departures.map((row) => [row.scheduled, row.vehicleType])).toEqual([
      ['23:40', undefined],
      ['23:55', 'bus'],
      ['00:05', 'ferry'],
      ['00:20', undefined],
      ['00:40', 'bus'],
    ]);
  });

  it.each([
    ['no std', createRow(undefined), 1],
    ['an invalid std', createRow('soon'), 1],
    ['no destination', createRow('17:05', { destination: [] }), 1],
    ['no serviceID', createRow('17:05', { serviceID: undefined }), 1],
    ['no object', null, 1],
    ['only an arrival', createRow(undefined, { sta: '17:05' }), 0],
  ])(
    'skips a row with %s and shows the others',
    async (_, row, malformedRowCount) => {
      const board = await fetchBoard({
        trainServices: [createRow('17:00'), row, createRow('17:10')],
      });

      expect(board).toMatchObject({
        departures: [{ scheduled: '17:00' }, { scheduled: '17:10' }],
        malformedRowCount,
      });
    }
  );
});
