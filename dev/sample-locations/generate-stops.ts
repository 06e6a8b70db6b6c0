import {
  type Bearing,
  bearingSchema,
  type Coordinates,
  getBoundingBox,
  type Location,
} from '@rightaway/contract';
import { createLocation } from '@rightaway/server/locations/create-location';

import {
  getSeededFraction,
  getSeededInteger,
  pickSeededItem,
} from '../fake-feeds/seeded-random';

const STREET_NAME_GROUPS = [
  ['High Street', 'Market Place', 'Church Street', 'Town Hall', 'The Parade'],
  ['Victoria Road', 'Mill Lane', "St Mary's Church", 'Library', 'Park Avenue'],
];
const FIRST_PAIR_DISTANCE_METRES = 60;
const PAIR_SPACING_METRES = 130;
const OPPOSITE_STOP_DISTANCE_METRES = 45;

export interface StopCluster {
  readonly centre: Coordinates;
  /** An ATCO area, then characters that are unique to this cluster. */
  readonly codePrefix: string;
  /** One pair of stops per name, nearest first. */
  readonly names: readonly string[];
  readonly locality: string;
  readonly parentLocality?: string;
}

export function pickStreetNames(seed: string): string[] {
  return STREET_NAME_GROUPS.map((names, groupIndex) =>
    pickSeededItem(`${seed} ${groupIndex}`, names)
  );
}

/** `turns` is the fraction of a full circle, clockwise from north. */
function moveCoordinates(
  origin: Coordinates,
  { metres, turns }: { readonly metres: number; readonly turns: number }
): Coordinates {
  const { north, east } = getBoundingBox(origin, metres);
  return {
    lat: origin.lat + (north - origin.lat) * Math.cos(turns * 2 * Math.PI),
    lon: origin.lon + (east - origin.lon) * Math.sin(turns * 2 * Math.PI),
  };
}

function getBearing(turns: number): Bearing | undefined {
  const bearings = bearingSchema.options;
  return bearings[Math.round(turns * bearings.length) % bearings.length];
}

/** Returns pairs of stops that face each other on streets around the centre. */
export function generateStops(cluster: StopCluster): Location[] {
  const { centre, codePrefix, names, locality, parentLocality } = cluster;
  return names.flatMap((name, pairIndex) => {
    const turns = getSeededFraction(codePrefix) + pairIndex / names.length;
    const position = moveCoordinates(centre, {
      metres: FIRST_PAIR_DISTANCE_METRES + pairIndex * PAIR_SPACING_METRES,
      turns,
    });
    return [0, 1].map((sideIndex) => {
      const letter = String.fromCharCode(65 + pairIndex * 2 + sideIndex);
      const code = codePrefix + letter;
      const hasLetter = pairIndex === 0 || parentLocality !== undefined;
      const sideName = sideIndex === 0 ? 'Adjacent' : 'Opposite';
      return createLocation({
        mode: 'bus',
        code,
        name,
        indicator: hasLetter ? `Stop ${letter}` : sideName,
        ...moveCoordinates(position, {
          metres: sideIndex * OPPOSITE_STOP_DISTANCE_METRES,
          turns: turns + 1 / 8,
        }),
        locality,
        parentLocality,
        bearing: getBearing(turns + sideIndex / 2),
        shortCode: String(10_000 + getSeededInteger(code, 90_000)),
      });
    });
  });
}
