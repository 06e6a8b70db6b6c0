import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { journeyOptionListSchema } from '@rightaway/contract';
import * as fc from 'fast-check';
import { describe, expect, it, onTestFinished } from 'vitest';

import { createSendRequest } from '../ldbws/testing/fixtures';
import { createJsonResponse } from '../testing/adapter-harness';
import {
  mutateResponse,
  MUTATION_RUN_OPTIONS,
} from '../testing/response-mutation';
import { createMotisAdapter } from './adapter';
import { createLeg, createPlanResponse, QUERY } from './testing/fixtures';

const FEED_URL = 'https://motis.test';
const STOPS_TEXT = [
  '\ufeffstop_name,location_type,stop_code,stop_id',
  '"York, Platform 3",0,YRK,9100YORK3',
  'York,1,YRK,910GYORK',
  'Southampton Central,1,SOU,910GSOTON',
  'Southampton Central Platform 1,0,SOU,9100SOTON1',
  '',
].join('\r\n');
const PLAN = createJsonResponse({
  itineraries: [
    {
      transfers: 1,
      legs: [
        createLeg(
          'REGIONAL_RAIL',
          'Southampton Central 07:04 > Waterloo 08:20',
          {
            routeShortName: '',
            agencyName: 'South Western Railway',
            realTime: true,
            from: { track: '1' },
          }
        ),
        createLeg('SUBWAY', 'Waterloo 08:30 > Euston 08:40', {
          routeShortName: 'Northern',
          agencyName: 'London Underground',
        }),
      ],
    },
    { transfers: 'malformed' },
  ],
});

const adapter = await createMotisAdapter({ url: FEED_URL });

async function createAdapterWithStops(stopsText) {
  const directory = await mkdtemp(path.join(tmpdir(), 'rightaway-stops-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  const stopsFile = path.join(directory, 'stops.txt');
  await writeFile(stopsFile, stopsText);
  return createMotisAdapter({ url: FEED_URL, datasetTag: 'gb', stopsFile });
}

describe('requests', () => {
  it('sends coordinates with a radius when there is no stops file', async () => {
    const sendRequest = createSendRequest(PLAN);

    await adapter.fetchJourneys(QUERY, sendRequest);

    expect(sendRequest).toHaveBeenCalledExactlyOnceWith({
      method: 'GET',
      url: 'https://motis.test/api/v6/plan',
      query: {
        fromPlace: '50.907,-1.414',
        toPlace: '53.958,-1.093',
        radius: expect.any(Number),
        time: '2027-01-08T07:00:00Z',
        arriveBy: false,
        numItineraries: 5,
        transitModes: 'RAIL,TRAM,BUS,COACH',
        directModes: '',
        detailedLegs: false,
        timeout: 7,
      },
    });
  });

  it('sends station stop ids, and coordinates after MOTIS rejects one', async () => {
    const { fetchJourneys } = await createAdapterWithStops(STOPS_TEXT);
    const sendRequest = createSendRequest(
      { status: 404, body: '{"error":"Could not find timetable location"}' },
      PLAN
    );

    const result = await fetchJourneys(QUERY, sendRequest);

    const queries = sendRequest.mock.calls.map(([{ query }]) => query);
    expect(queries).toMatchObject([
      { fromPlace: 'gb_910GSOTON', toPlace: 'gb_910GYORK' },
      { fromPlace: '50.907,-1.414', toPlace: '53.958,-1.093' },
    ]);
    expect(queries[0]).not.toHaveProperty('radius');
    expect(result._unsafeUnwrap()).toHaveLength(1);
  });

  it.each(['stop_id,stop_name\n1,York', 'stop_id,stop_name\n1,"Yo'])(
    'refuses the stops file %j and names the setting',
    async (stopsText) => {
      await expect(createAdapterWithStops(stopsText)).rejects.toThrow(
        'JOURNEY_STOPS_FILE'
      );
    }
  );

  it('refuses a stops file without a dataset tag', async () => {
    await expect(
      createMotisAdapter({ url: FEED_URL, stopsFile: 'stops.txt' })
    ).rejects.toThrow('JOURNEY_DATASET_TAG');
  });
});

describe('responses', () => {
  it('maps an itinerary and skips a malformed one', async () => {
    const result = await adapter.fetchJourneys(QUERY, createSendRequest(PLAN));

    expect(result._unsafeUnwrap()).toMatchObject([
      {
        departAt: '2027-01-08T07:04:00.000Z',
        arriveAt: '2027-01-08T08:40:00.000Z',
        durationMin: 96,
        changes: 1,
        legs: [
          { line: 'South Western Railway', platform: '1', isLive: true },
          { line: 'Northern', platform: undefined, isLive: false },
        ],
      },
    ]);
  });

  it.each([
    ['depart', ['07:10', '07:40', '08:10', '08:40', '09:10']],
    ['arrive', ['07:40', '08:10', '08:40', '09:10', '09:55']],
  ])(
    'keeps the five best of six results for %s',
    async (timeType, expected) => {
      const routes = ['07:10', '07:40', '08:10', '08:40', '09:10', '09:55'].map(
        (arrival) => `Leeds 07:00 > York ${arrival}`
      );

      const result = await adapter.fetchJourneys(
        { ...QUERY, timeType, time: new Date('2027-01-08T10:00:00Z') },
        createSendRequest(createPlanResponse(...routes))
      );

      expect(
        result._unsafeUnwrap().map(({ arriveAt }) => arriveAt.slice(11, 16))
      ).toEqual(expected);
    }
  );

  it('returns no options for an empty plan', async () => {
    const result = await adapter.fetchJourneys(
      QUERY,
      createSendRequest(createPlanResponse())
    );

    expect(result._unsafeUnwrap()).toEqual([]);
  });

  it.each([
    [404, '{"error":"unknown feed id"}', 'JOURNEY_DATASET_TAG'],
    [500, '{"error":"failure"}', 'status 500'],
    [200, '<h1>Sign in</h1>', 'not JSON'],
    [200, '{}', 'schema'],
    [200, '{"itineraries":[{}]}', 'schema'],
  ])('reports %i %s as an error', async (status, body, cause) => {
    const result = await adapter.fetchJourneys(
      QUERY,
      createSendRequest({ status, body })
    );

    expect(result._unsafeUnwrapErr()).toMatchObject({
      code: 'feed_bad_response',
      message: expect.stringContaining(cause),
    });
  });

  it('maps a mutated plan to valid options or a typed error', async () => {
    const outcomes = new Set();

    await fc.assert(
      fc.asyncProperty(mutateResponse(PLAN.body), async (response) => {
        const result = await adapter.fetchJourneys(
          QUERY,
          createSendRequest(response)
        );
        if (result.isOk()) journeyOptionListSchema.parse(result.value);
        else expect(result.error.code).toMatch(/^feed_/);
        outcomes.add(result.isOk());
      }),
      MUTATION_RUN_OPTIONS
    );

    expect(outcomes).toEqual(new Set([true, false]));
  });
});
