import { stat } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { runCommand } from '@rightaway/server/commands/run-command';

import { buildTiles } from './build-tiles';
import { ARCHIVE_FILE_NAME, ASSET_DIRECTORY } from './map-assets';

await runCommand(async () => {
  const {
    positionals: extractFiles,
    values: { 'output-directory': outputDirectory },
  } = parseArgs({
    allowPositionals: true,
    options: {
      'output-directory': { type: 'string', default: ASSET_DIRECTORY },
    },
  });
  if (extractFiles.length === 0) {
    throw new Error(
      'Usage: npm run map:build -- [--output-directory DIRECTORY] FILE.osm.pbf...'
    );
  }

  console.log(`Building street tiles from ${extractFiles.join(', ')}`);
  await buildTiles(extractFiles, outputDirectory);
  const archiveFile = path.join(outputDirectory, ARCHIVE_FILE_NAME);
  const { size } = await stat(archiveFile);
  console.log(`Wrote ${archiveFile} (${Math.ceil(size / 1000)} kB)`);
});
