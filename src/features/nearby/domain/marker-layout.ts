import {
  type Coordinates,
  type Location,
  selectWithinRadius,
} from '@rightaway/contract';

import { applyOffset, getOffset, type Offset } from './map-projection';

const MAX_ITERATION_COUNT = 100;
/** Overshooting the spacing makes a dense group converge in fewer iterations. */
const SEPARATION_FACTOR = 1.1;
const GOLDEN_ANGLE = Math.PI * (3 - Math.sqrt(5));
const JITTER_METRES = 0.01;

/** Where a location is drawn, which differs from where it is if others are close. */
export interface Marker extends Coordinates {
  readonly code: string;
  readonly location: Location;
}

/** Moves both points apart if they are closer than `spacing`. Returns whether it did. */
function separatePoints(
  first: Offset,
  second: Offset,
  spacing: number
): boolean {
  const east = second.east - first.east;
  const north = second.north - first.north;
  const squaredDistance = east * east + north * north;
  if (squaredDistance >= spacing * spacing) return false;
  const factor =
    ((SEPARATION_FACTOR * spacing) / Math.sqrt(squaredDistance) - 1) / 2;
  first.east -= east * factor;
  first.north -= north * factor;
  second.east += east * factor;
  second.north += north * factor;
  return true;
}

/**
 * Returns one marker per location, `spacingMetres` clear of the others and of
 * `position`. Two stops move along the line between them, so each stays on its
 * side of the road.
 */
export function layOutMarkers(
  locations: readonly Location[],
  {
    position,
    spacingMetres,
  }: { readonly position: Coordinates; readonly spacingMetres: number }
): Marker[] {
  const points = locations.map((location, index) => {
    const { east, north } = getOffset(position, location);
    // Jitter gives stops with equal coordinates a direction to move in.
    return {
      location,
      east: east + JITTER_METRES * Math.sin(index * GOLDEN_ANGLE),
      north: north + JITTER_METRES * Math.cos(index * GOLDEN_ANGLE),
    };
  });

  for (let iteration = 0; iteration < MAX_ITERATION_COUNT; iteration += 1) {
    let hasMoved = false;
    for (const point of points) {
      for (const other of points) {
        if (other === point) break;
        hasMoved = separatePoints(other, point, spacingMetres) || hasMoved;
      }
      hasMoved =
        separatePoints({ east: 0, north: 0 }, point, spacingMetres) || hasMoved;
    }
    if (!hasMoved) break;
  }

  return points.map(({ location, ...offset }) => ({
    ...applyOffset(position, offset),
    code: location.code,
    location,
  }));
}

/** Returns the location of the marker nearest to `point`, if within `radiusMetres`. */
export function findMarkedLocation(
  markers: readonly Marker[],
  {
    point,
    radiusMetres,
  }: { readonly point: Coordinates; readonly radiusMetres: number }
): Location | undefined {
  return selectWithinRadius(markers, { ...point, radius: radiusMetres })[0]
    ?.location;
}
