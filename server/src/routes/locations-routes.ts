import { createGunzip } from 'node:zlib';

import {
  apiErrorSchema,
  locationChangesQuerySchema,
  locationChangesSchema,
} from '@rightaway/contract';
import type { FastifyInstance, FastifyReply } from 'fastify';
import Negotiator from 'negotiator';

import type { Database } from '../database/database';
import {
  createIndexDownloads,
  type IndexDownload,
} from '../locations/index-downloads';
import { runQuery } from '../locations/run-query';

async function sendDownload(
  reply: FastifyReply,
  {
    contentType,
    download,
  }: { readonly contentType: string; readonly download: Promise<IndexDownload> }
): Promise<FastifyReply> {
  const result = await runQuery(download);
  if (result.isErr()) throw result.error;
  const { version, gzipBytes } = result.value;

  const etag = `W/"${version}"`;
  reply.headers({
    etag,
    'cache-control': 'no-cache',
    vary: [reply.getHeader('vary') ?? [], 'Accept-Encoding'].flat().join(', '),
  });
  if (reply.request.headers['if-none-match'] === etag) {
    return reply.code(304).send();
  }
  reply.type(contentType);
  return new Negotiator(reply.request).encoding(['gzip'])
    ? reply.header('content-encoding', 'gzip').send(gzipBytes)
    : reply.send(createGunzip().end(gzipBytes));
}

export function registerLocationsRoutes(
  server: FastifyInstance,
  { database }: { readonly database: Database }
): void {
  const downloads = createIndexDownloads(database);

  server.get<{ Querystring: { since?: string } }>(
    '/locations/index',
    {
      schema: {
        summary: 'Location changes after a version, or the whole index',
        querystring: locationChangesQuerySchema,
        response: { 200: locationChangesSchema, default: apiErrorSchema },
      },
    },
    (request, reply) =>
      sendDownload(reply, {
        contentType: 'application/json; charset=utf-8',
        download: downloads.getChanges(request.query.since),
      })
  );

  server.get(
    '/locations/snapshot',
    { schema: { summary: 'The current binary location index' } },
    (_request, reply) =>
      sendDownload(reply, {
        contentType: 'application/octet-stream',
        download: downloads.getSnapshot(),
      })
  );
}
