import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { dirname, extname } from 'node:path';
import { buffer } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';
import { fileURLToPath } from 'node:url';

import { ApiError } from '../api-error';
import type { Database } from '../database/database';
import { readConsistently, readLocationPages } from './read-dataset';

const MODULE_PATH = fileURLToPath(import.meta.url);

/** The encoder lies beside this module, in the source tree and in a bundle. */
function getEncoderArguments(): string[] {
  const extension = extname(MODULE_PATH);
  const entryFile = `encode-index-process${extension}`;
  return extension === '.ts' ? ['--import', 'tsx', entryFile] : [entryFile];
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
    cwd: dirname(MODULE_PATH),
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
