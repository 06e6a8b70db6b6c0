/** Prints one line per query: the app's search results, as a JSON array. */
import { readFile } from 'node:fs/promises';
import { parseArgs } from 'node:util';

import { modeSchema } from '@rightaway/contract';
import { MAX_QUERY_LENGTH, openLocationIndex } from '@rightaway/location-index';
import { runCommand } from '@rightaway/server/commands/run-command';

const USAGE =
  'Usage: npm run locations:search -- --index-file FILE [--mode train|bus|air] QUERY...';

await runCommand(async () => {
  const { values, positionals: queries } = parseArgs({
    options: { 'index-file': { type: 'string' }, mode: { type: 'string' } },
    allowPositionals: true,
  });
  const indexFile = values['index-file'];
  const mode = modeSchema.optional().safeParse(values.mode);
  if (!indexFile || !mode.success || queries.length === 0) {
    throw new Error(USAGE);
  }
  const longQuery = queries.find(({ length }) => length > MAX_QUERY_LENGTH);
  if (longQuery) {
    throw new RangeError(
      `QUERY must have at most ${MAX_QUERY_LENGTH} characters, received ${longQuery.length}`
    );
  }

  const index = openLocationIndex(await readFile(indexFile));
  if (index.isErr()) throw new Error(`${indexFile}: ${index.error.message}`);
  for (const query of queries) {
    const locations = index.value.searchLocations(query, { mode: mode.data });
    console.log(JSON.stringify(locations));
  }
});
