import type { Location } from '@rightaway/contract';

import { applyOffset, type Offset } from '../domain/map-projection';

export const POSITION = { lat: 51.5152, lon: -0.1419, accuracyMetres: 20 };

/** Creates a bus stop at an offset in metres from `POSITION`. */
export function createStop(
  code: string,
  { east = 0, north = 0, ...fields }: Partial<Offset & Location> = {}
): Location {
  return {
    id: `bus-${code}`,
    mode: 'bus',
    code,
    name: 'High Street',
    indicator: `Stop ${code}`,
    ...applyOffset(POSITION, { east, north }),
    ...fields,
  };
}
