import {
  apiErrorSchema,
  journeyOptionListSchema,
  journeyRequestSchema,
} from '@rightaway/contract';
import type { FastifyInstance } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';

import { sendBodyResult } from '../http/encoded-body';
import {
  type JourneyDependencies,
  readJourneys,
} from '../journeys/read-journeys';

export function registerJourneysRoute(
  server: FastifyInstance,
  dependencies: JourneyDependencies
): void {
  server.withTypeProvider<ZodTypeProvider>().post('/journeys', {
    schema: {
      summary: 'Up to five journeys between two stations',
      body: journeyRequestSchema,
      response: { 200: journeyOptionListSchema, default: apiErrorSchema },
    },
    async handler(request, reply) {
      return sendBodyResult(
        reply,
        await readJourneys(request.body, dependencies)
      );
    },
  });
}
