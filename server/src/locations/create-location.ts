import { createLocationId, type Location } from '@rightaway/contract';

/** Five decimals, about 1 m: the precision of the binary index. */
const COORDINATE_SCALE = 100_000;

function roundCoordinate(degrees: number): number {
  return Math.round(degrees * COORDINATE_SCALE) / COORDINATE_SCALE;
}

/** Derives the id and rounds the position, so server and app measure alike. */
export function createLocation(fields: Omit<Location, 'id'>): Location {
  return {
    id: createLocationId(fields.mode, fields.code),
    ...fields,
    lat: roundCoordinate(fields.lat),
    lon: roundCoordinate(fields.lon),
  };
}
