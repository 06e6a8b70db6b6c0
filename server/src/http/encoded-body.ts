import { promisify } from 'node:util';
import { constants, gunzipSync, gzip } from 'node:zlib';

import type { FastifyReply } from 'fastify';
import { LRUCache } from 'lru-cache';
import Negotiator from 'negotiator';

import type { ApiResult } from '../api-error';

const compress = promisify(gzip);

/** By `Accept-Encoding` value, of which clients send only a few. */
const gzipSupport = new LRUCache<string, boolean>({
  max: 32,
  memoMethod: (value) =>
    new Negotiator({ headers: { 'accept-encoding': value } }).encoding([
      'gzip',
    ]) !== undefined,
});

/** A JSON response body, serialized and compressed once for all of its readers. */
export interface EncodedBody {
  readonly json: Buffer;
  readonly gzip: Buffer;
}

/** Copies `bytes` out of the larger allocation that zlib or pg returned. */
function copyBytes(bytes: Buffer): Buffer {
  return Buffer.from(new Uint8Array(bytes).buffer);
}

export async function encodeBody(value: unknown): Promise<EncodedBody> {
  const json = Buffer.from(JSON.stringify(value));
  const gzipBytes = await compress(json, {
    level: constants.Z_BEST_COMPRESSION,
  });
  return { json: copyBytes(json), gzip: copyBytes(gzipBytes) };
}

export function restoreBody(gzipBytes: Buffer): EncodedBody {
  return { json: copyBytes(gunzipSync(gzipBytes)), gzip: copyBytes(gzipBytes) };
}

/** Sends the body, or throws the error for the server's error handler. */
export function sendBodyResult(
  reply: FastifyReply,
  result: ApiResult<EncodedBody>
): FastifyReply {
  if (result.isErr()) throw result.error;
  const acceptsGzip = gzipSupport.memo(
    reply.request.headers['accept-encoding'] ?? ''
  );
  if (acceptsGzip) reply.header('content-encoding', 'gzip');
  return reply
    .type('application/json; charset=utf-8')
    .send(acceptsGzip ? result.value.gzip : result.value.json);
}
