import { getDistanceMetres, type Location } from '@rightaway/contract';

import type { Route } from '../bus-network/trips';

const BELFAST = { name: 'Belfast Grand Central', lat: 54.595, lon: -5.94 };
const CITY_RADIUS_METRES = 1600;

interface Line extends Route {
  readonly servesStation: (station: Location) => boolean;
}

/** A station outside central Belfast is on the first line that matches. */
const LINES: readonly Line[] = [
  {
    number: 'Portadown Line',
    destination: 'Portadown',
    headwayMinutes: 20,
    servesStation: ({ lat }) => lat < 54.585,
  },
  {
    number: 'Bangor Line',
    destination: 'Bangor',
    headwayMinutes: 20,
    servesStation: ({ lat, lon }) => lat < 54.67 && lon > -5.915,
  },
  {
    number: 'Larne Line',
    destination: 'Larne Harbour',
    headwayMinutes: 30,
    servesStation: ({ lon }) => lon > -5.93,
  },
  {
    number: 'Derry Line',
    destination: 'Derry',
    headwayMinutes: 30,
    servesStation: () => true,
  },
];

/** Returns NI Railways' routes out of Belfast, and back to it, at `station`. */
export function listTrainRoutes(station: Location): Route[] {
  const lines =
    getDistanceMetres(station, BELFAST) < CITY_RADIUS_METRES
      ? LINES
      : LINES.filter((line) => line.servesStation(station)).slice(0, 1);
  return lines
    .flatMap((line) => [line, { ...line, destination: BELFAST.name }])
    .filter(({ destination }) => destination !== station.name);
}
