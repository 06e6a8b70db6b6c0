import type { Database } from '@rightaway/server/database/database';
import { updateDataset } from '@rightaway/server/locations/import/update-dataset';
import {
  getLocationSource,
  LOCATION_SOURCES,
} from '@rightaway/server/locations/location-source';

import { listSampleLocations } from './sample-locations';

export { listSampleLocations };

/** Loads the sample into each source that holds no imported file. */
export async function seedLocations(
  database: Database,
  _options: { readonly dataDirectory?: string } = {}
): Promise<void> {
  const importedSources = await database
    .selectFrom('location_sources')
    .select('source')
    .where('is_sample', '=', false)
    .execute();
  const locations = listSampleLocations();
  await updateDataset(database, async ({ replaceSource }) => {
    for (const source of LOCATION_SOURCES) {
      if (importedSources.some((row) => row.source === source)) continue;
      const batch = locations.filter(
        (location) => getLocationSource(location) === source
      );
      await replaceSource({ source, batches: [batch], isSample: true });
    }
  });
}
