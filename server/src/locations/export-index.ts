import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { dirname, extname, join } from 'node:path';
import { buffer } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';
import { fileURLToPath } from 'node:url';

import { ApiError } from '../api-error';
import type { Database } from '../database/database';
import { readConsistently, readLocationPages } from './read-dataset';

/** Returns Node's arguments for the encoder, in the source tree or a bundle. */
function getEncoderArguments(): string[] {
  const modulePath = fileURLToPath(import.meta.url);
  const extension = extname(modulePath);
  const entryPath = join(
    dirname(modulePath),
    `encode-index-process${extension}`
  );
  return extension === '.ts' ? ['--import', 'tsx', entryPath] : [entryPath];
}

/**
 * Returns the binary index of the current version. Encoding the national set
 * takes seconds of CPU time and hundreds of megabytes, so it runs in a child
 * process and the caller's event loop stays responsive.
 */
export async function exportLocationIndex(
  database: Database
): Promise<Uint8Array> {
  const encoder = spawn(process.execPath, getEncoderArguments(), {
    stdio: ['pipe', 'pipe', 'inherit'],
  });
  try {
    const [indexBytes, [exitCode, signal]] = await Promise.all([
      buffer(encoder.stdout),
      once(encoder, 'close'),
      readConsistently(database, (transaction, metadata) =>
        pipeline(async function* () {
          yield `${JSON.stringify(metadata)}\n`;
          for await (const page of readLocationPages(transaction)) {
            yield `[${page}]\n`;
          }
        }, encoder.stdin)
      ),
    ]);
    if (exitCode !== 0) {
      throw new ApiError(
        'internal_error',
        `The index encoder exited with ${exitCode ?? signal}`
      );
    }
    return indexBytes;
  } finally {
    encoder.kill();
  }
}
