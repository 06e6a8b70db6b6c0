import { statSync } from 'node:fs';

import type { Database } from '@rightaway/server/database/database';
import { importFiles } from '@rightaway/server/locations/import/import-files';
import { updateDataset } from '@rightaway/server/locations/import/update-dataset';
import {
  getLocationSource,
  LOCATION_SOURCES,
} from '@rightaway/server/locations/location-source';

import { findNationalFiles } from './national-files';
import { listSampleLocations } from './sample-locations';

export { listSampleLocations };

/** Returns when each source was last imported from a file. */
async function readImportTimes(database: Database): Promise<Map<string, Date>> {
  const rows = await database
    .selectFrom('location_sources')
    .selectAll()
    .where('is_sample', '=', false)
    .execute();
  return new Map(rows.map((row) => [row.source, row.imported_at]));
}

async function seedSample(database: Database): Promise<void> {
  const importTimes = await readImportTimes(database);
  const locations = listSampleLocations();
  await updateDataset(database, async ({ replaceSource }) => {
    for (const source of LOCATION_SOURCES) {
      if (importTimes.has(source)) continue;
      const batch = locations.filter(
        (location) => getLocationSource(location) === source
      );
      await replaceSource({ source, batches: [batch], isSample: true });
    }
  });
}

async function seedNationalFiles(
  database: Database,
  dataDirectory: string
): Promise<void> {
  const addresses = findNationalFiles(dataDirectory);
  const changedAtMs = Math.max(
    ...Object.values(addresses).map((path) => statSync(path).ctimeMs)
  );
  const importTimes = [...(await readImportTimes(database)).values()];
  if (importTimes.some((time) => time.getTime() > changedAtMs)) return;
  await importFiles(database, { addresses, allowMassRemoval: true });
}

/**
 * Imports the files in `dataDirectory` if one has changed since the last
 * import. Without it, loads the sample into each source that no file supplied.
 */
export function seedLocations(
  database: Database,
  { dataDirectory }: { readonly dataDirectory?: string } = {}
): Promise<void> {
  return dataDirectory
    ? seedNationalFiles(database, dataDirectory)
    : seedSample(database);
}
