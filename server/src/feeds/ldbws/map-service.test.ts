import { describe, expect, it } from 'vitest';

import { createGroup, fetchService } from './testing/fixtures';

const listCodes = ({ callingPoints }) => callingPoints.map(({ code }) => code);

describe('calling points', () => {
  it('lists origin to terminus in feed order, with this station', async () => {
    const service = await fetchService({
      previousCallingPoints: [
        createGroup(['ECR', '16:20', { at: '16:22' }], ['CLJ', '16:51']),
      ],
      subsequentCallingPoints: [createGroup(['GTW', '17:15', { et: '17:19' }])],
    });

    expect(service.boardingIndex).toBe(2);
    expect(service.callingPoints).toMatchObject([
      { code: 'ECR', scheduled: '16:20', expected: '16:22', passed: true },
      { code: 'CLJ', scheduled: '16:51', expected: 'On time', passed: false },
      { code: 'ECR', name: 'East Croydon', scheduled: '17:00', passed: false },
      { code: 'GTW', expected: '17:19', isDelayed: true, passed: false },
    ]);
  });

  it.each([{ at: 'No report' }, {}, { et: 'On time' }])(
    'gives a passed point with %o its scheduled time and no estimate',
    async (fields) => {
      const { callingPoints } = await fetchService({
        previousCallingPoints: [
          createGroup(
            ['VIC', '16:40', fields],
            ['CLJ', '16:47', { at: 'On time' }]
          ),
        ],
      });

      expect(callingPoints[0]).toMatchObject({
        scheduled: '16:40',
        passed: true,
      });
      expect(callingPoints[0].expected).toBeUndefined();
    }
  );

  it('cancels only the call that the feed cancels', async () => {
    const service = await fetchService({
      futureCancellation: true,
      subsequentCallingPoints: [
        createGroup(
          ['GTW', '17:15'],
          ['BTN', '17:45', { et: 'Cancelled', isCancelled: true }]
        ),
      ],
    });

    expect(service.departure.isCancelled).toBe(false);
    expect(service.callingPoints.map((point) => point.isCancelled)).toEqual([
      false,
      false,
      true,
    ]);
  });

  it('skips a malformed point', async () => {
    const service = await fetchService({
      subsequentCallingPoints: [createGroup(['GTW', 'soon'], ['BTN', '17:45'])],
    });

    expect(listCodes(service)).toEqual(['ECR', 'BTN']);
  });

  it('keeps the date of the points that follow an out-of-sequence time', async () => {
    const { callingPoints } = await fetchService({
      subsequentCallingPoints: [
        createGroup(['GTW', '23:15'], ['BTN', '17:45']),
      ],
    });

    expect(callingPoints[2].scheduledAt).toBe('2027-01-07T17:45:00.000Z');
  });
});

describe('dividing and joining trains', () => {
  const through = createGroup(['HHE', '17:30'], ['ORE', '18:40']);
  const portion = createGroup(['HHE', '17:30'], ['LIT', '18:20']);

  it('starts the second portion at the dividing station', async () => {
    const service = await fetchService({
      subsequentCallingPoints: [through, portion],
    });

    expect(listCodes(service)).toEqual(['ECR', 'HHE', 'ORE']);
    expect(service.portions.map(listCodes)).toEqual([['HHE', 'LIT']]);
  });

  it('omits a portion that no longer runs through', async () => {
    const service = await fetchService({
      subsequentCallingPoints: [
        through,
        { ...portion, assocIsCancelled: true },
      ],
    });

    expect(service.portions).toEqual([]);
  });

  it('follows the through portion of a train that has joined', async () => {
    const service = await fetchService({
      previousCallingPoints: [
        createGroup(['ORE', '15:20'], ['HHE', '16:30']),
        createGroup(['LIT', '15:40'], ['HHE', '16:30']),
      ],
    });

    expect(listCodes(service)).toEqual(['ORE', 'HHE', 'ECR']);
  });
});

describe('train position', () => {
  const departed = { at: 'On time' };
  const pending = { et: 'On time' };

  it.each([
    ['before it starts', [pending, pending, pending], {}, undefined],
    [
      'without reports',
      [{ at: 'No report' }, { at: 'Delayed' }, pending],
      {},
      undefined,
    ],
    ['after its origin', [departed, pending, pending], {}, [0, true]],
    [
      'past a cancelled call',
      [departed, { at: '16:47', isCancelled: true }, pending],
      {},
      [0, true],
    ],
    [
      'at this station',
      [departed, departed, pending],
      { ata: '16:58' },
      [2, false],
    ],
    [
      'after this station',
      [departed, departed, pending],
      { ata: '16:58', atd: '17:01' },
      [2, true],
    ],
    [
      'at a later station',
      [departed, departed, departed],
      { atd: 'On time' },
      [3, false],
    ],
  ])('locates a train %s', async (_, reports, fields, position) => {
    const { trainPosition } = await fetchService({
      ...fields,
      previousCallingPoints: [
        createGroup(['VIC', '16:40', reports[0]], ['CLJ', '16:47', reports[1]]),
      ],
      subsequentCallingPoints: [createGroup(['PUR', '17:06', reports[2]])],
    });

    expect(trainPosition).toEqual(
      position && { callingPointIndex: position[0], hasDeparted: position[1] }
    );
  });
});

describe('service fields', () => {
  it.each([
    [{ length: 8, formation: { coaches: [{}, {}] } }, 8],
    [{ length: 0, formation: { coaches: [{}, {}] } }, 2],
    [{ length: 0, formation: { coaches: [] } }, undefined],
    [{}, undefined],
  ])('derives the coach count from %j', async (fields, coachCount) => {
    expect((await fetchService(fields)).coachCount).toBe(coachCount);
  });

  it('updates the board row from the details', async () => {
    const fields = { platform: '5', operator: 'Thameslink' };

    const service = await fetchService({
      ...fields,
      etd: 'Delayed',
      delayReason: 'Flooding',
    });

    expect(service).toMatchObject({ ...fields, disruptionReason: 'Flooding' });
    expect(service.departure).toMatchObject({
      ...fields,
      expected: 'Delayed',
      expectedAt: undefined,
      isDelayed: true,
    });
  });

  it('gives the reason for a delay that starts after this station', async () => {
    const service = await fetchService({
      delayReason: 'Flooding',
      subsequentCallingPoints: [createGroup(['BTN', '17:45', { et: '18:05' }])],
    });

    expect(service.disruptionReason).toBe('Flooding');
  });
});
