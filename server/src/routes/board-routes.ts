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
} from '../boards/board-reader';
import { createServiceReader } from '../boards/service-reader';
import { sendBodyResult } from '../http/encoded-body';

/** The app sends `Cache-Control: no-cache` on pull-to-refresh. */
function isRefreshRequest({ headers }: FastifyRequest): boolean {
  return /\bno-cache\b/i.test(headers['cache-control'] ?? '');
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
    async handler(request, reply) {
      const isRefresh = isRefreshRequest(request);
      return sendBodyResult(
        reply,
        await readBoard(request.query, { isRefresh })
      );
    },
  });

  server.withTypeProvider<ZodTypeProvider>().get('/service', {
    schema: {
      summary: 'Details of one departure',
      querystring: serviceQuerySchema,
      response: { 200: serviceSchema, default: apiErrorSchema },
    },
    async handler(request, reply) {
      const isRefresh = isRefreshRequest(request);
      return sendBodyResult(
        reply,
        await readService(request.query, { isRefresh })
      );
    },
  });
}
