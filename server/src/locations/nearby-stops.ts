import {
  getBoundingBox,
  type NearbyQuery,
  selectWithinRadius,
} from '@rightaway/contract';
import { sql } from 'kysely';

import type { Database } from '../database/database';

const BANDS_PER_DEGREE = 100;

interface CandidateRow {
  readonly code: string;
  readonly lat: number;
  readonly lon: number;
  readonly json: string;
}

/**
 * Returns the number of the 1.1 km strip that contains `lat`. A B-tree on
 * (band, longitude) answers a bounding box with one range scan per strip.
 */
export function getLatitudeBand(lat: number): number {
  return Math.floor(lat * BANDS_PER_DEGREE);
}

/** Returns a JSON array of the bus stops in the circle, nearest first. */
export async function readNearbyStopsJson(
  database: Database,
  circle: NearbyQuery
): Promise<string> {
  const { south, west, north, east } = getBoundingBox(circle, circle.radius);
  const firstBand = getLatitudeBand(south);
  const bands = Array.from(
    { length: getLatitudeBand(north) - firstBand + 1 },
    (_, offset) => firstBand + offset
  );
  // Bus stop ids share one prefix, so they break ties as the codes do.
  const { rows } = await sql<CandidateRow>`
    SELECT id AS code, lat, lon, body::text AS json
    FROM locations
    WHERE mode = 'bus'
      AND lat_band = ANY (${bands})
      AND lon BETWEEN ${west} AND ${east}
      AND lat BETWEEN ${south} AND ${north}
  `.execute(database);
  const stops = selectWithinRadius(rows, circle);
  return `[${stops.map(({ json }) => json).join(',')}]`;
}
