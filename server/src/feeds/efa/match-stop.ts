import { getDistanceMetres, type Location } from '@rightaway/contract';

import {
  type EfaDepartureMonitor,
  type EfaLocation,
  getProductMode,
} from './schemas';

/** EFA matches text approximately, so a more distant result is another stop. */
const MAX_DISTANCE_METRES = 500;

/** A result without coordinates is accepted, but ranks last. */
function getOffsetMetres({ coord }: EfaLocation, location: Location): number {
  return coord
    ? getDistanceMetres({ lat: coord[0], lon: coord[1] }, location)
    : MAX_DISTANCE_METRES;
}

function isMatchingStop(candidate: EfaLocation, location: Location): boolean {
  const { type = 'stop', productClasses } = candidate;
  return (
    (type === 'stop' || type === 'platform') &&
    getOffsetMetres(candidate, location) <= MAX_DISTANCE_METRES &&
    (!productClasses?.length ||
      productClasses.map(getProductMode).includes(location.mode))
  );
}

/** Returns the planner's id of the nearest search result that is `location`. */
export function selectPlannerId(
  candidates: readonly EfaLocation[],
  location: Location
): string | undefined {
  const [stop] = candidates
    .filter((candidate) => isMatchingStop(candidate, location))
    .sort(
      (first, second) =>
        getOffsetMetres(first, location) - getOffsetMetres(second, location)
    );
  return stop?.properties?.stopId ?? stop?.properties?.stopID ?? stop?.id;
}

/** EFA answers an unknown or ambiguous stop with HTTP 200 and no events. */
export function isMonitorForLocation(
  { locations, stopEvents, systemMessages }: EfaDepartureMonitor,
  location: Location
): boolean {
  const hasEvents = Boolean(stopEvents?.length);
  if (locations.length === 0) {
    const hasError = systemMessages.some(({ type }) => type === 'error');
    return hasEvents || (Array.isArray(stopEvents) && !hasError);
  }
  return (
    (hasEvents || locations.length === 1) &&
    locations.some((candidate) => isMatchingStop(candidate, location))
  );
}
