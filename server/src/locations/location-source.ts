import { isTranslinkLocation, type Location } from '@rightaway/contract';

export const LOCATION_SOURCES = [
  'stations',
  'airports',
  'translink-stations',
  'translink-stops',
  'naptan',
] as const;
export type LocationSource = (typeof LOCATION_SOURCES)[number];

/** Returns the only source that may supply `location`, so ids never collide. */
export function getLocationSource(
  location: Pick<Location, 'mode' | 'code'>
): LocationSource {
  if (location.mode === 'air') return 'airports';
  if (location.mode === 'train') {
    return isTranslinkLocation(location) ? 'translink-stations' : 'stations';
  }
  return isTranslinkLocation(location) ? 'translink-stops' : 'naptan';
}
