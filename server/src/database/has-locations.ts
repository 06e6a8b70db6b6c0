import type { Database } from './database';

export const NO_LOCATIONS_MESSAGE =
  'The database has no locations, so no board can be served. Run `npm run locations:import` (see docs/locations.md).';

export async function hasLocations(database: Database): Promise<boolean> {
  const rows = await database
    .selectFrom('locations')
    .select('id')
    .limit(1)
    .execute();
  return rows.length > 0;
}
