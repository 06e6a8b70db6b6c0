import type { Location } from '@rightaway/contract';

import type { Database } from '../../database/database';
import { updateDataset } from '../import/update-dataset';
import { getLocationSource, LOCATION_SOURCES } from '../location-source';
import { listLocations } from '../read-dataset';

/** Makes `locations` the whole dataset, as one new version. */
export async function replaceLocations(
  database: Database,
  locations: readonly Location[]
): Promise<void> {
  await updateDataset(database, async ({ replaceSource }) => {
    for (const source of LOCATION_SOURCES) {
      await replaceSource({
        source,
        batches: [
          locations.filter(
            (location) => getLocationSource(location) === source
          ),
        ],
        allowMassRemoval: true,
      });
    }
  });
}

/** Adds `locations`, replacing stored ones that have the same id. */
export async function insertLocations(
  database: Database,
  locations: readonly Location[]
): Promise<void> {
  await replaceLocations(database, [
    ...locations,
    ...(await listLocations(database)),
  ]);
}
