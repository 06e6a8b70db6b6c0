import {
  apiErrorSchema,
  boardQuerySchema,
  boardSchema,
  serviceQuerySchema,
  serviceSchema,
} from '@rightaway/contract';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';

import {
  type BoardDependencies,
  createBoardReader,
  getBoardCacheKey,
  type ReadOptions,
} from '../boards/board-reader';
import { createServiceReader } from '../boards/service-reader';
import { FEED_TIMEOUT_MS } from '../feeds/feed';
import { sendBodyResult } from '../http/encoded-body';

function getReadOptions({ headers }: FastifyRequest): ReadOptions {
  return {
    // The app sends this header on pull-to-refresh.
    isRefresh: /\bno-cache\b/i.test(headers['cache-control'] ?? ''),
    // Shared by every lookup and provider call of the request.
    deadlineMs: Date.now() + FEED_TIMEOUT_MS,
  };
}

export function registerBoardRoutes(
  server: FastifyInstance,
  dependencies: BoardDependencies
): void {
  const readBoard = createBoardReader(dependencies);
  const readService = createServiceReader(dependencies, readBoard);

  server.withTypeProvider<ZodTypeProvider>().get('/board', {
    schema: {
      summary: 'Departures and disruption messages of one location',
      querystring: boardQuerySchema,
      response: { 200: boardSchema, default: apiErrorSchema },
    },
    handler(request, reply) {
      const options = getReadOptions(request);
      // Most requests end here, without a promise or a deadline timer.
      const cachedBody = options.isRefresh
        ? undefined
        : dependencies.feedReader.findCachedBody(
            getBoardCacheKey(request.query)
          );
      if (cachedBody) return void sendBodyResult(reply, cachedBody);
      return readBoard(request.query, options).then(async (body) => {
        await sendBodyResult(reply, body);
      });
    },
  });

  server.withTypeProvider<ZodTypeProvider>().get('/service', {
    schema: {
      summary: 'Details of one departure',
      querystring: serviceQuerySchema,
      response: { 200: serviceSchema, default: apiErrorSchema },
    },
    async handler(request, reply) {
      return sendBodyResult(
        reply,
        await readService(request.query, getReadOptions(request))
      );
    },
  });
}
