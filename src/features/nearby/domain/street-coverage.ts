import type { Coordinates } from '@rightaway/contract';
import * as z from 'zod';

/** The `[west, south, east, north]` boxes in which the tile archive has streets. */
export const streetCoverageSchema = z.array(
  z.tuple([z.number(), z.number(), z.number(), z.number()])
);
export type StreetCoverage = z.infer<typeof streetCoverageSchema>;

export function isCovered(
  coverage: StreetCoverage,
  { lat, lon }: Coordinates
): boolean {
  return coverage.some(
    ([west, south, east, north]) =>
      lon >= west && lon <= east && lat >= south && lat <= north
  );
}
