import { readFile, writeFile } from 'node:fs/promises';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';

import { listFiles } from './list-files';

/** Images and the tile archive are compressed already. */
const COMPRESSIBLE_FILE = /\.(html|m?js|css|json|svg|ico|ttf|pbf|bin)$/;

async function compressFile(file: string): Promise<void> {
  const content = await readFile(file);
  await writeFile(`${file}.br`, await promisify(brotliCompress)(content));
  await writeFile(
    `${file}.gz`,
    await promisify(gzip)(content, { level: constants.Z_BEST_COMPRESSION })
  );
}

/** Writes a `.br` and a `.gz` beside each compressible file of `directory`. */
export async function compressFiles(directory: string): Promise<void> {
  await Promise.all(
    listFiles(directory)
      .filter((file) => COMPRESSIBLE_FILE.test(file))
      .map(compressFile)
  );
}
