import { createLocationId, type Location } from '@rightaway/contract';

/** Five decimals, about 1 m: the precision of the binary index. */
const COORDINATE_SCALE = 100_000;

function roundCoordinate(degrees: number): number {
  return Math.round(degrees * COORDINATE_SCALE) / COORDINATE_SCALE;
}

/**
 * Derives the id and rounds the position, so that server and app measure alike.
 * The key order is fixed because an import compares serialized locations.
 */
export function createLocation(fields: Omit<Location, 'id'>): Location {
  return {
    id: createLocationId(fields.mode, fields.code),
    mode: fields.mode,
    code: fields.code,
    name: fields.name,
    indicator: fields.indicator,
    lat: roundCoordinate(fields.lat),
    lon: roundCoordinate(fields.lon),
    locality: fields.locality,
    parentLocality: fields.parentLocality,
    bearing: fields.bearing,
    shortCode: fields.shortCode,
    aliases: fields.aliases,
    rankWeight: fields.rankWeight,
  };
}
