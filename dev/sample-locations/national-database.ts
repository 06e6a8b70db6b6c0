import type { Location } from '@rightaway/contract';
import { listLocations } from '@rightaway/server/locations/read-dataset';

import { createTemporaryDatabase } from '../databases';
import { seedLocations } from './seed-locations';

/** Returns what an import of the files in `dataDirectory` stores. */
export async function loadNationalLocations(
  dataDirectory: string
): Promise<Location[]> {
  const { database, dropDatabase } = await createTemporaryDatabase();
  try {
    await seedLocations(database, { dataDirectory });
    return await listLocations(database);
  } finally {
    await dropDatabase();
  }
}
