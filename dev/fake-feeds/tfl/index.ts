import {
  createLocationId,
  type Location,
  SECOND_MS,
} from '@rightaway/contract';

import { listBusTrips } from '../bus-network/bus-routes';
import { TRACKING_PERIOD_MS, type Trip } from '../bus-network/trips';
import type { FakeFeed } from '../fake-feed.types';
import { getSeededInteger } from '../seeded-random';

const API_KEY = 'fake-tfl-key';
const TIME_TO_LIVE_MS = 30 * SECOND_MS;

/** TfL has no timetable: a late bus arrives later, and a cancelled one is absent. */
function createPrediction(
  { route, seed, expectedAt }: Trip,
  stop: Location,
  now: Date
): object | undefined {
  if (!expectedAt || +expectedAt - +now > TRACKING_PERIOD_MS) return undefined;
  return {
    id: String(getSeededInteger(`${seed} id`, 2 ** 31)),
    operationType: 1,
    vehicleId: `LTZ${1000 + getSeededInteger(`${seed} vehicle`, 9000)}`,
    naptanId: stop.code,
    stationName: stop.name,
    lineId: route.number.toLowerCase(),
    lineName: route.number,
    platformName: stop.indicator?.match(/^Stop (\w+)$/)?.[1] ?? 'null',
    tripId: String(getSeededInteger(`${seed} trip`, 1_000_000)),
    destinationNaptanId: '',
    destinationName: route.destination,
    timestamp: now,
    timeToStation: Math.round((+expectedAt - +now) / SECOND_MS),
    towards: 'null',
    expectedArrival: expectedAt,
    timeToLive: new Date(+expectedAt + TIME_TO_LIVE_MS),
    modeName: 'bus',
  };
}

/** The arrivals endpoint of the TfL Unified API. */
export const fakeTflFeed: FakeFeed = {
  pathPrefix: '/tfl',
  getEnvironment: (baseUrl) => ({ TFL_URL: baseUrl, TFL_API_KEY: API_KEY }),
  registerRoutes(server, context) {
    server.get<{ Params: { stopCode: string } }>(
      '/StopPoint/:stopCode/Arrivals',
      async ({ headers, params }, reply) => {
        // The key is optional, and TfL answers a wrong one with 429.
        if ((headers.app_key ?? API_KEY) !== API_KEY) {
          return reply.code(429).send('Invalid App Key');
        }
        const stop = await context.findLocation(
          createLocationId('bus', params.stopCode)
        );
        if (stop === undefined) {
          return reply
            .code(404)
            .send({ httpStatusCode: 404, message: 'Unknown stop' });
        }
        return listBusTrips(stop, context).flatMap(
          (trip) => createPrediction(trip, stop, context.getNow()) ?? []
        );
      }
    );
  },
};
