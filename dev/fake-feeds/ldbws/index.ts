import {
  formatUkIsoDate,
  formatUkTimeWithSeconds,
  getUkOffsetMinutes,
  MINUTE_MS,
} from '@rightaway/contract';
import type { onRequestAsyncHookHandler } from 'fastify';
import * as z from 'zod';

import type { FakeFeed, FakeFeedContext } from '../fake-feed.types';
import { getRailNetwork } from '../rail-network/build-network';
import { renderBoard } from './boards';
import {
  findService,
  type RailSnapshot,
  renderServiceDetails,
} from './services';

const BOARD_API_KEY = 'fake-rail-board-key';
const SERVICE_API_KEY = 'fake-rail-service-key';

const BOARD_OPERATIONS = [
  { path: '/GetDepartureBoard/:crs', hasDetails: false },
  { path: '/GetDepBoardWithDetails/:crs', hasDetails: true },
];

const boardQuerySchema = z.object({
  numRows: z.coerce.number().int().positive().default(10),
  timeOffset: z.coerce.number().int().min(-120).max(119).default(0),
  timeWindow: z.coerce.number().int().default(120),
  filterCrs: z.string().optional(),
  filterType: z.enum(['to', 'from']).default('to'),
});

function createApiKeyHook(apiKey: string): onRequestAsyncHookHandler {
  return async (request, reply) => {
    if (request.headers['x-apikey'] === apiKey) return;
    await reply.code(401).send({
      fault: {
        faultstring: 'Invalid ApiKey',
        detail: { errorcode: 'oauth.v2.InvalidApiKey' },
      },
    });
  };
}

function takeSnapshot(
  context: FakeFeedContext
): RailSnapshot & { readonly generatedAt: string } {
  const now = context.getNow();
  const offset = getUkOffsetMinutes(now) === 0 ? '+00:00' : '+01:00';
  return {
    network: getRailNetwork(context.stations),
    scenario: context.getScenario(),
    nowMinute: Math.floor(now.getTime() / MINUTE_MS),
    generatedAt: `${formatUkIsoDate(now)}T${formatUkTimeWithSeconds(now)}.0000000${offset}`,
  };
}

/** National Rail's departure board and service details, each with its own key. */
export const fakeLdbwsFeed: FakeFeed = {
  pathPrefix: '/ldbws',
  getEnvironment: (baseUrl) => ({
    RAIL_BOARD_URL: baseUrl,
    RAIL_BOARD_API_KEY: BOARD_API_KEY,
    RAIL_SERVICE_URL: baseUrl,
    RAIL_SERVICE_API_KEY: SERVICE_API_KEY,
  }),
  registerRoutes(server, context) {
    for (const { path, hasDetails } of BOARD_OPERATIONS) {
      server.get<{ Params: { crs: string } }>(
        path,
        { onRequest: createApiKeyHook(BOARD_API_KEY) },
        async (request, reply) => {
          const { data: query } = boardQuerySchema.safeParse(request.query);
          if (!query) {
            return reply.code(400).send({ Message: 'The request is invalid.' });
          }
          const snapshot = takeSnapshot(context);
          const { stationsByCode } = snapshot.network;
          const station = stationsByCode.get(request.params.crs);
          const filterStation = stationsByCode.get(query.filterCrs ?? '');
          if (!station || (query.filterCrs && !filterStation)) {
            return reply
              .code(400)
              .send({ Message: 'Invalid crs code supplied' });
          }
          return {
            generatedAt: snapshot.generatedAt,
            ...renderBoard(
              { ...query, station, filterStation, hasDetails },
              snapshot
            ),
          };
        }
      );
    }

    server.get<{ Params: { serviceId: string } }>(
      '/GetServiceDetails/:serviceId',
      { onRequest: createApiKeyHook(SERVICE_API_KEY) },
      async (request, reply) => {
        const snapshot = takeSnapshot(context);
        const service = findService(request.params.serviceId, snapshot);
        if (!service) {
          return reply
            .code(500)
            .send({ Message: 'Unable to retrieve the requested data' });
        }
        return {
          generatedAt: snapshot.generatedAt,
          ...renderServiceDetails(service, snapshot),
        };
      }
    );
  },
};
