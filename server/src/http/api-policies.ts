import rateLimit from '@fastify/rate-limit';
import { MINUTE_MS, SECOND_MS } from '@rightaway/contract';
import type { FastifyInstance, FastifyReply } from 'fastify';
import { sql } from 'kysely';

import { ApiError } from '../api-error';
import type { Database } from '../database/database';
import type { GuardQuery } from '../database/query-guard';

/** After the feeds' own deadline and before the app's 10 s timeout. */
const RESPONSE_TIMEOUT_MS = 9 * SECOND_MS;
const MAX_TRACKED_ADDRESS_COUNT = 100_000;

/** No HTTP cache may keep a board, and no browser may render or frame one. */
const API_HEADERS = {
  'cache-control': 'no-store',
  'content-security-policy': "default-src 'none'; frame-ancestors 'none'",
  'x-content-type-options': 'nosniff',
};

export function addApiHeaders(server: FastifyInstance): void {
  server.addHook('onRequest', (_request, reply, done) => {
    reply.headers(API_HEADERS);
    done();
  });
}

/** Counts requests per client address, in this instance's memory only. */
export async function addRateLimit(
  server: FastifyInstance,
  requestsPerMinute: number
): Promise<void> {
  if (requestsPerMinute === Infinity) return;
  await server.register(rateLimit, {
    max: requestsPerMinute,
    timeWindow: MINUTE_MS,
    cache: MAX_TRACKED_ADDRESS_COUNT,
    addHeadersOnExceeding: {
      'x-ratelimit-limit': false,
      'x-ratelimit-remaining': false,
      'x-ratelimit-reset': false,
    },
    errorResponseBuilder: () =>
      new ApiError(
        'rate_limited',
        `Rate limit of ${requestsPerMinute} requests per minute exceeded`
      ),
  });
}

function sendTimeoutError(reply: FastifyReply): void {
  if (reply.sent) return;
  reply.send(
    new ApiError('database_unavailable', 'Database did not respond in time')
  );
}

/**
 * Answers a request that still waits for the database. Fastify's
 * `handlerTimeout` does not fit: it is cancelled once a POST body is read.
 */
export function addResponseDeadline(server: FastifyInstance): void {
  server.addHook('onRoute', (route) => {
    const handleRequest = route.handler.bind(server);
    route.handler = (request, reply) => {
      const result = handleRequest(request, reply);
      if (!reply.sent) {
        const timer = setTimeout(sendTimeoutError, RESPONSE_TIMEOUT_MS, reply);
        reply.raw.on('close', () => clearTimeout(timer));
      }
      return result;
    };
  });
}

/** Refuses a request early unless the database answers. */
export function addDatabaseCheck(
  server: FastifyInstance,
  {
    database,
    guardQuery,
  }: { readonly database: Database; readonly guardQuery: GuardQuery }
): void {
  server.addHook('preHandler', async () => {
    const result = await guardQuery(() => sql`select 1`.execute(database));
    if (result.isErr()) throw result.error;
  });
}
