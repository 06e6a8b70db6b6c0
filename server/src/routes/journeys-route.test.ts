import { journeyOptionListSchema } from '@rightaway/contract';
import { expect, onTestFinished, vi } from 'vitest';

import { test } from '../testing/server-fixtures';

const CLOCK = { getNow: () => new Date('2027-09-18T00:30:00+01:00') };

function postJourneys(server, fields = {}) {
  return server.inject({
    method: 'POST',
    url: '/journeys',
    body: {
      from: 'train-KGX',
      to: 'train-YRK',
      time: '2027-09-18T07:00:00+01:00',
      timeType: 'depart',
      ...fields,
    },
  });
}

test('sends 07:00 BST as 06:00Z from a server in Berlin', async ({
  createInstance,
  provider,
}) => {
  vi.stubEnv('TZ', 'Europe/Berlin');
  onTestFinished(() => void vi.unstubAllEnvs());
  const queries = [];
  provider.setHandler('journey', ({ request, sendValidResponse }) => {
    queries.push(
      Object.fromEntries(new URLSearchParams(request.url.split('?')[1]))
    );
    sendValidResponse();
  });

  const response = await postJourneys(await createInstance({}, CLOCK), {
    timeType: 'arrive',
  });

  expect(journeyOptionListSchema.parse(response.json())).not.toEqual([]);
  expect(queries).toMatchObject([
    { time: '2027-09-18T06:00:00Z', arriveBy: 'true', directModes: '' },
  ]);
});

test('shares a provider call only between equal requests for one minute', async ({
  createInstance,
  provider,
}) => {
  const server = await createInstance({}, CLOCK);

  await postJourneys(server);
  await postJourneys(server, { time: '2027-09-18T06:00:59.500Z' });
  expect(provider.getRequestCount('journey')).toBe(1);

  await postJourneys(server, { time: '2027-09-18T06:01:00Z' });
  await postJourneys(server, { timeType: 'arrive' });
  await postJourneys(server, { from: 'train-YRK', to: 'train-KGX' });
  expect(provider.getRequestCount('journey')).toBe(4);
});

test('accepts a past time on the current UK day', async ({
  createInstance,
}) => {
  const response = await postJourneys(await createInstance({}, CLOCK), {
    time: '2027-09-17T23:00:00Z',
  });

  expect(response.statusCode).toBe(200);
});

test.for([
  [{ to: 'train-KGX' }, 400, 'invalid_request'],
  [{ time: '2027-09-17T22:59:00Z' }, 400, 'invalid_request'],
  [{ time: '2027-09-18T07:00:00' }, 400, 'invalid_request'],
  [{ timeType: 'now' }, 400, 'invalid_request'],
  [{ to: 'air-LHR' }, 400, 'invalid_request'],
  [{ from: 'train-ni-bangor' }, 400, 'unsupported_request'],
  [{ to: 'train-ZZZ' }, 404, 'unknown_location'],
])(
  'refuses %j without a provider call',
  async ([fields, statusCode, code], { createInstance, provider }) => {
    const response = await postJourneys(
      await createInstance({}, CLOCK),
      fields
    );

    expect([response.statusCode, response.json().code]).toEqual([
      statusCode,
      code,
    ]);
    expect(provider.getRequestCount('journey')).toBe(0);
  }
);

test('reports a missing JOURNEY_URL instead of an empty result', async ({
  createInstance,
}) => {
  const response = await postJourneys(
    await createInstance({ JOURNEY_URL: '' }, CLOCK)
  );

  expect(response.json().code).toBe('feed_not_configured');
});

test('logs a time outside the timetable and returns no options', async ({
  createInstance,
  provider,
  logLines,
}) => {
  provider.setHandler('journey', ({ response }) =>
    response
      .writeHead(400)
      .end('{"error":"query time is outside of loaded timetable window"}')
  );

  const response = await postJourneys(await createInstance({}, CLOCK));

  expect(response.json()).toEqual([]);
  expect(logLines.join()).toContain('outside the timetable');
});
