export const EARTH_RADIUS_METRES = 6_371_008.8;

const RADIANS_PER_DEGREE = Math.PI / 180;

export interface Coordinates {
  readonly lat: number;
  readonly lon: number;
}

export interface BoundingBox {
  readonly south: number;
  readonly west: number;
  readonly north: number;
  readonly east: number;
}

/** Returns the great-circle (haversine) distance. */
export function getDistanceMetres(from: Coordinates, to: Coordinates): number {
  const latSine = Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2);
  const lonSine = Math.sin(((to.lon - from.lon) * RADIANS_PER_DEGREE) / 2);
  const haversine =
    latSine ** 2 +
    Math.cos(from.lat * RADIANS_PER_DEGREE) *
      Math.cos(to.lat * RADIANS_PER_DEGREE) *
      lonSine ** 2;
  return 2 * EARTH_RADIUS_METRES * Math.asin(Math.sqrt(Math.min(1, haversine)));
}

/** Returns a box around the circle. It does not wrap at the antimeridian. */
export function getBoundingBox(
  centre: Coordinates,
  radiusMetres: number
): BoundingBox {
  const latDelta = radiusMetres / EARTH_RADIUS_METRES / RADIANS_PER_DEGREE;
  const polewardLat = Math.min(89.9, Math.abs(centre.lat) + latDelta);
  const lonDelta = latDelta / Math.cos(polewardLat * RADIANS_PER_DEGREE);
  return {
    south: centre.lat - latDelta,
    west: centre.lon - lonDelta,
    north: centre.lat + latDelta,
    east: centre.lon + lonDelta,
  };
}

/** Returns the candidates within `radius` metres, nearest first, ties by code. */
export function selectWithinRadius<
  Candidate extends Coordinates & { readonly code: string },
>(
  candidates: readonly Candidate[],
  circle: Coordinates & { readonly radius: number }
): Candidate[] {
  return candidates
    .map((candidate) => ({
      candidate,
      distance: getDistanceMetres(circle, candidate),
    }))
    .filter(({ distance }) => distance <= circle.radius)
    .sort(
      (first, second) =>
        first.distance - second.distance ||
        (first.candidate.code < second.candidate.code ? -1 : 1)
    )
    .map(({ candidate }) => candidate);
}
