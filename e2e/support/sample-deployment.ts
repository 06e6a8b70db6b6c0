import type { Database } from '@rightaway/server/database/database';

import { createTemporaryDatabase } from '../../dev/databases';
import { seedLocations } from '../../dev/sample-locations/seed-locations';
import { createWebDirectory } from '../../dev/web-export';

/** A database with the sample locations, and a web app that bundles them. */
export interface SampleDeployment {
  readonly database: Database;
  readonly webDirectory: string;
}

export async function provideSampleDeployment(
  provide: (deployment: SampleDeployment) => Promise<void>
) {
  const { database, dropDatabase } = await createTemporaryDatabase();
  try {
    await seedLocations(database);
    const { webDirectory, removeWebDirectory } =
      await createWebDirectory(database);
    await provide({ database, webDirectory });
    await removeWebDirectory();
  } finally {
    await dropDatabase();
  }
}
