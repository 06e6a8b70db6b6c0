import { pipeline, Readable } from 'node:stream';

import { expect, vi } from 'vitest';

import {
  expectAnswersWithinAppTimeout,
  requestBoard,
  requestJson,
} from '../testing/app-client';
import { isolatedTest as test } from '../testing/server-fixtures';
import {
  createJourneyRequest,
  getBoardPath,
  getServicePath,
  LOCATION_IDS,
  STATION_IDS,
} from '../testing/test-data';

const MEGABYTE = Buffer.alloc(1_000_000, ' ');

function sendTrickle({ response }) {
  const timer = setInterval(() => response.write(' '), 200);
  response.on('close', () => clearInterval(timer));
}

const FAULTS = [
  ['hang', 'feed_timeout', () => {}],
  ['trickle', 'feed_timeout', sendTrickle],
  [
    'reset',
    'feed_bad_response',
    ({ request }) => request.socket.resetAndDestroy(),
  ],
  [
    'reset in the body',
    'feed_bad_response',
    ({ response }) => response.write('{"crs":', () => response.destroy()),
  ],
  [
    '429',
    'feed_quota_exceeded',
    ({ response }) => response.writeHead(429).end(),
  ],
  [
    '500',
    'feed_bad_response',
    ({ response }) => response.writeHead(500).end('{"Message":"Unavailable"}'),
  ],
  [
    'HTML',
    'feed_bad_response',
    ({ response }) => response.end('<html>Maintenance</html>'),
  ],
  [
    '100 MB',
    'feed_bad_response',
    ({ response }) =>
      pipeline(Readable.from(Array(100).fill(MEGABYTE)), response, () => {}),
  ],
];

test.concurrent(
  'each provider fault gets a typed error in time, does not affect other feeds and ends without a restart',
  async ({ startInstance, provider }) => {
    const instance = await startInstance();
    provider.setHandler('rail-board', (exchange) => {
      const code = /Board\/(\w+)/.exec(exchange.request.url)[1];
      const fault = FAULTS[STATION_IDS.indexOf(`train-${code}`)];
      return fault ? fault[2](exchange) : exchange.sendValidResponse();
    });
    const checkFault = async ([name, expectedCode], index) =>
      expect(await requestBoard(instance, STATION_IDS[index]), name).toBe(
        expectedCode
      );

    const slowChecks = Promise.all(FAULTS.slice(0, 2).map(checkFault));
    for (let index = 2; index < FAULTS.length; index += 1) {
      await checkFault(FAULTS[index], index);
      expect(await requestBoard(instance, STATION_IDS.at(-index))).toBe('ok');
    }
    expect(await requestBoard(instance, LOCATION_IDS.flight)).toBe('ok');
    await slowChecks;

    provider.setHandler('rail-board');
    for (const locationId of STATION_IDS.slice(0, FAULTS.length)) {
      await vi.waitUntil(
        async () => (await requestBoard(instance, locationId)) === 'ok',
        { timeout: 20_000, interval: 250 }
      );
    }
    expectAnswersWithinAppTimeout(instance);
  }
);

test.concurrent(
  'a feed that hangs for 50 stations leaves the other feeds working',
  async ({ startInstance, provider }) => {
    const instance = await startInstance();
    provider.setHandler('rail-board', () => {});
    const railCodes = Promise.all(
      STATION_IDS.slice(0, 50).map((id) => requestBoard(instance, id))
    );
    await vi.waitUntil(
      () => provider.getRequestCount('rail-board') >= 25,
      8000
    );

    for (const locationId of Object.values(LOCATION_IDS).slice(1)) {
      expect(await requestBoard(instance, locationId)).toBe('ok');
    }
    expect(
      await requestJson(instance, '/journeys', createJourneyRequest())
    ).toHaveLength(4);
    expect(await railCodes).not.toContain('ok');
    expect((await requestJson(instance, '/health')).feeds.rail).toBe(
      'unavailable'
    );
    expectAnswersWithinAppTimeout(instance);
  }
);

test.concurrent(
  'a slow board and hanging details share one deadline',
  async ({ startInstance, provider }) => {
    const instance = await startInstance({ RAIL_CACHE_TTL_SECONDS: '0' });
    const { departures } = await requestJson(
      instance,
      getBoardPath('train-KGX')
    );
    provider.setHandler('rail-board', ({ sendValidResponse }) =>
      setTimeout(sendValidResponse, 4000)
    );
    provider.setHandler('rail-service', () => {});
    const { code } = await requestJson(
      instance,
      getServicePath(departures[0].serviceId)
    );
    expect(code).toBe('feed_timeout');
    expect((await requestJson(instance, '/health')).status).toBe('ok');
    expectAnswersWithinAppTimeout(instance);
  }
);
