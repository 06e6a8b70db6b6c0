import type { Location } from '@rightaway/contract';

import { createLocation } from '../../locations/create-location';

/** Busy locations of each feed, so that a check needs no database. */
export const PROBE_LOCATIONS = {
  rail: createLocation({
    mode: 'train',
    code: 'KGX',
    name: 'London Kings Cross',
    lat: 51.5309,
    lon: -0.1229,
  }),
  siri: createLocation({
    mode: 'bus',
    code: '1800EB00851',
    name: 'Piccadilly Gardens',
    lat: 53.4814,
    lon: -2.2355,
  }),
  tfl: createLocation({
    mode: 'bus',
    code: '490000173RG',
    name: 'Oxford Circus',
    lat: 51.5152,
    lon: -0.1419,
  }),
  translink: createLocation({
    mode: 'train',
    code: 'ni-lanyon-place',
    name: 'Lanyon Place',
    lat: 54.595,
    lon: -5.917,
  }),
  flight: createLocation({
    mode: 'air',
    code: 'LHR',
    name: 'London Heathrow Airport',
    lat: 51.4706,
    lon: -0.4619,
  }),
  /** The destination of a journey from the rail location. */
  journey: createLocation({
    mode: 'train',
    code: 'YRK',
    name: 'York',
    lat: 53.958,
    lon: -1.0932,
  }),
} satisfies Record<string, Location>;
