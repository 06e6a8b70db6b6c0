import {
  apiErrorSchema,
  locationListSchema,
  type NearbyQuery,
  nearbyQuerySchema,
} from '@rightaway/contract';
import type { FastifyInstance } from 'fastify';

import type { Database } from '../database/database';
import { readNearbyStopsJson } from '../locations/nearby-stops';
import { runQuery } from '../locations/run-query';

export function registerNearbyRoute(
  server: FastifyInstance,
  { database }: { readonly database: Database }
): void {
  // Without the type provider, since the stored JSON is sent as it is.
  server.get<{ Querystring: NearbyQuery }>(
    '/nearby',
    {
      schema: {
        summary: 'Bus stops within a radius, nearest first',
        querystring: nearbyQuerySchema,
        response: { 200: locationListSchema, default: apiErrorSchema },
      },
    },
    async (request, reply) => {
      const json = await runQuery(readNearbyStopsJson(database, request.query));
      if (json.isErr()) throw json.error;
      return reply.type('application/json; charset=utf-8').send(json.value);
    }
  );
}
