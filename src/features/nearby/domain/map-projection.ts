import { type Coordinates, EARTH_RADIUS_METRES } from '@rightaway/contract';

const METRES_PER_LAT_DEGREE = (EARTH_RADIUS_METRES * Math.PI) / 180;
/** MapLibre's width of the world at zoom 0. */
const WORLD_SIZE_PIXELS = 512;

/** Metres from an origin, on a plane. Accurate within a few kilometres. */
export interface Offset {
  east: number;
  north: number;
}

function getMetresPerLonDegree({ lat }: Coordinates): number {
  return METRES_PER_LAT_DEGREE * Math.cos((lat * Math.PI) / 180);
}

export function getOffset(origin: Coordinates, target: Coordinates): Offset {
  return {
    east: (target.lon - origin.lon) * getMetresPerLonDegree(origin),
    north: (target.lat - origin.lat) * METRES_PER_LAT_DEGREE,
  };
}

export function applyOffset(origin: Coordinates, offset: Offset): Coordinates {
  return {
    lat: origin.lat + offset.north / METRES_PER_LAT_DEGREE,
    lon: origin.lon + offset.east / getMetresPerLonDegree(origin),
  };
}

export function getMetresPerPixel(origin: Coordinates, zoom: number): number {
  return (360 * getMetresPerLonDegree(origin)) / WORLD_SIZE_PIXELS / 2 ** zoom;
}

export function getZoom(origin: Coordinates, metresPerPixel: number): number {
  return Math.log2(getMetresPerPixel(origin, 0) / metresPerPixel);
}
