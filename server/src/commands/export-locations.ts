import { mkdir, rename, writeFile } from 'node:fs/promises';
import { dirname } from 'node:path';
import { parseArgs } from 'node:util';

import { openLocationIndex } from '@rightaway/location-index';

import { exportLocationIndex } from '../locations/export-index';
import { runCommand, runWithDatabase } from './run-command';

const USAGE = 'Usage: npm run locations:export -- --output-file FILE';

await runCommand(async () => {
  const { 'output-file': outputFile, help } = parseArgs({
    options: { 'output-file': { type: 'string' }, help: { type: 'boolean' } },
  }).values;
  if (help) return console.log(USAGE);
  if (!outputFile) throw new Error(USAGE);

  const indexBytes = await runWithDatabase(exportLocationIndex);
  const index = openLocationIndex(indexBytes);
  if (index.isErr()) throw index.error;
  const { locationCount, metadata } = index.value;
  if (locationCount === 0) {
    throw new Error(
      'The database has no locations. Run npm run locations:import first.'
    );
  }

  // The rename is atomic, so an interrupted export leaves the previous file.
  const partialFile = `${outputFile}.partial`;
  await mkdir(dirname(outputFile), { recursive: true });
  await writeFile(partialFile, indexBytes);
  await rename(partialFile, outputFile);
  console.log(
    `Wrote ${locationCount} ${metadata.isSample ? 'sample ' : ''}locations of version ${metadata.version} to ${outputFile} (${indexBytes.length} bytes).`
  );
});
