import { createReadStream } from 'node:fs';
import { pipeline } from 'node:stream';
import { createGunzip } from 'node:zlib';

import { describeError } from '../../../describe-error';

const CHUNK_BYTE_COUNT = 64 * 1024;
/** A control character, so no text file starts with it. */
const GZIP_FIRST_BYTE = 0x1f;

const CAUSES_BY_ERROR_CODE = new Map<unknown, string>([
  ['Z_BUF_ERROR', 'the gzip file is truncated; download it again'],
  ['Z_DATA_ERROR', 'the gzip file is corrupt; download it again'],
  [
    'ERR_ENCODING_INVALID_ENCODED_DATA',
    'the file is not UTF-8 text (another encoding, a ZIP archive or a workbook?); save it as "CSV UTF-8"',
  ],
]);

async function* downloadBytes(url: string): AsyncGenerator<Uint8Array> {
  try {
    const { ok, status, body } = await fetch(url);
    if (!ok || !body) throw new Error(`HTTP status ${status}`);
    yield* body;
  } catch (error) {
    const cause = (error instanceof Error && error.cause) || error;
    throw new Error(`the download failed: ${describeError(cause)}`);
  }
}

/** Yields `head`, then what remains of `rest`. */
async function* prependChunk<Chunk>(
  head: Chunk,
  rest: AsyncIterable<Chunk>
): AsyncGenerator<Chunk> {
  yield head;
  yield* rest;
}

async function openBytes(address: string): Promise<AsyncIterable<Uint8Array>> {
  const chunks: AsyncIterableIterator<Uint8Array> = /^https?:/i.test(address)
    ? downloadBytes(address)
    : createReadStream(address, { highWaterMark: CHUNK_BYTE_COUNT }).iterator();
  const { done, value: firstChunk } = await chunks.next();
  if (done) throw new Error('the file is empty');
  const bytes = prependChunk(firstChunk, chunks);
  // A failure of either stream reaches the reader of the last one.
  return firstChunk[0] === GZIP_FIRST_BYTE
    ? pipeline(bytes, createGunzip({ chunkSize: CHUNK_BYTE_COUNT }), () => {})
    : bytes;
}

/** Streams the UTF-8 text at a path or URL, with each line ending as `\n`. */
export async function* readText(address: string): AsyncGenerator<string> {
  const decoder = new TextDecoder('utf-8', { fatal: true });
  let isAfterCarriageReturn = false;
  try {
    for await (const bytes of await openBytes(address)) {
      const text = decoder.decode(bytes, { stream: true });
      const offset = isAfterCarriageReturn && text.startsWith('\n') ? 1 : 0;
      isAfterCarriageReturn = text.endsWith('\r');
      yield text.slice(offset).replace(/\r\n?/g, '\n');
    }
  } catch (error) {
    const code = error instanceof Error && 'code' in error && error.code;
    throw new Error(CAUSES_BY_ERROR_CODE.get(code) ?? describeError(error));
  }
}
