/**
 * Usage: npm run dev -- [--lan] [--database NAME]
 *                       [--api-port N] [--feeds-port N] [--expo-port N]
 *
 * Prepares the development database and the generated assets, then runs the
 * fake feeds, the API server and Expo until it is interrupted.
 */
import { writeFile } from 'node:fs/promises';

import { runCommand } from '@rightaway/server/commands/run-command';
import { FEED_NAMES } from '@rightaway/server/config/config.types';
import type { Database } from '@rightaway/server/database/database';
import { exportLocationIndex } from '@rightaway/server/locations/export-index';

import { ensureMapAssets } from '../scripts/map/map-assets';
import { LOCATION_INDEX_FILE } from '../scripts/release/release-inputs';
import { ensureDatabase } from './databases';
import { type DevOptions, readDevOptions } from './dev-options';
import { selectFakeFeedNames } from './fake-feeds/select-fake-feeds';
import { seedLocations } from './sample-locations/seed-locations';
import { startBackend } from './start-backend';
import { startExpo } from './start-expo';

async function prepareLocations({
  databaseName,
  dataDirectory,
}: DevOptions): Promise<Database> {
  const { database } = await ensureDatabase(databaseName);
  console.log(
    `Loading ${dataDirectory ?? 'the sample locations'} into database ${databaseName}`
  );
  await seedLocations(database, { dataDirectory });
  await ensureMapAssets();
  await writeFile(LOCATION_INDEX_FILE, await exportLocationIndex(database));
  return database;
}

function printSummary(options: DevOptions): void {
  const fakeFeedNames = selectFakeFeedNames(process.env);
  const realFeedNames = FEED_NAMES.filter(
    (feedName) => !fakeFeedNames.includes(feedName)
  );
  console.log(`
Rightaway is running. Ctrl-C stops it.

  App         http://${options.hostname}:${options.expoPort}
  API         http://${options.hostname}:${options.apiPort}
  Scenarios   http://localhost:${options.fakeFeedPort}
  Fake feeds  ${fakeFeedNames.join(', ') || 'none'}
  Real feeds  ${realFeedNames.join(', ') || 'none'}
`);
}

await runCommand(async () => {
  const options = await readDevOptions();
  await startBackend({
    database: await prepareLocations(options),
    fakeFeedPort: options.fakeFeedPort,
    environment: {
      ...process.env,
      HOST: options.isLan ? '0.0.0.0' : '127.0.0.1',
      PORT: String(options.apiPort),
      CORS_ORIGINS: ['localhost', '127.0.0.1', options.hostname]
        .map((hostname) => `http://${hostname}:${options.expoPort}`)
        .join(),
      LOG_LEVEL: process.env.LOG_LEVEL || 'warn',
    },
  });
  await startExpo(options);
  printSummary(options);
});
