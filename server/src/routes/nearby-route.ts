import { locationListSchema, nearbyQuerySchema } from '@rightaway/contract';
import type { FastifyInstance, FastifyReply } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';

import type { Database } from '../database/database';
import { readNearbyStopsJson } from '../locations/nearby-stops';
import { runQuery } from '../locations/run-query';

export function registerNearbyRoute(
  server: FastifyInstance,
  { database }: { readonly database: Database }
): void {
  server.withTypeProvider<ZodTypeProvider>().get(
    '/nearby',
    {
      schema: {
        summary: 'Bus stops within a radius, nearest first',
        querystring: nearbyQuerySchema,
        response: { 200: locationListSchema },
      },
    },
    async (request, reply: FastifyReply) => {
      const json = await runQuery(readNearbyStopsJson(database, request.query));
      if (json.isErr()) throw json.error;
      // The URL holds the user's position, so no cache may keep it.
      return reply
        .header('cache-control', 'no-store')
        .type('application/json; charset=utf-8')
        .send(json.value);
    }
  );
}
