/**
 * Usage: npm run assets:generate
 *
 * Metro fails on a missing asset, so this writes the sample location index and
 * an empty tile archive where they are absent. It replaces neither.
 */
import { existsSync } from 'node:fs';
import { writeFile } from 'node:fs/promises';

import { encodeLocationIndex } from '@rightaway/location-index';

import { ensureMapAssets } from '../scripts/map/map-assets';
import { LOCATION_INDEX_FILE } from '../scripts/release/release-inputs';
import { listSampleLocations } from './sample-locations/sample-locations';

await ensureMapAssets();
if (!existsSync(LOCATION_INDEX_FILE)) {
  await writeFile(
    LOCATION_INDEX_FILE,
    encodeLocationIndex(listSampleLocations(), {
      version: 'sample:0',
      importedAt: new Date(0).toISOString(),
      isSample: true,
    })
  );
}
