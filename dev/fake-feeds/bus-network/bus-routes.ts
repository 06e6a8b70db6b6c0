import {
  type Bearing,
  bearingSchema,
  type Coordinates,
  getDistanceMetres,
  isTranslinkLocation,
  type Location,
} from '@rightaway/contract';

import type { FakeFeedContext } from '../fake-feed.types';
import {
  getSeededFraction,
  getSeededInteger,
  pickSeededItem,
} from '../seeded-random';
import { listTrips, type Route, type Trip } from './trips';

const CENTRAL_LONDON = { lat: 51.5152, lon: -0.1419, radiusMetres: 3000 };
const MIN_ROUTE_LENGTH_METRES = 2500;
const MAX_ROUTE_LENGTH_METRES = 20_000;
const URBAN_STATION_COUNT = 12;

const CENTRAL_LONDON_ROUTES: readonly (readonly [string, string, Bearing])[] = [
  ['390', 'Archway', 'N'],
  ['91', 'Crouch End', 'N'],
  ['73', 'Stoke Newington', 'NE'],
  ['55', 'Walthamstow Central', 'NE'],
  ['205', 'Bow Church', 'E'],
  ['30', 'Hackney Wick', 'E'],
  ['12', 'Dulwich Library', 'SE'],
  ['453', 'Deptford Bridge', 'SE'],
  ['88', 'Clapham Common', 'S'],
  ['159', 'Streatham', 'S'],
  ['22', 'Putney Common', 'SW'],
  ['19', 'Battersea Bridge', 'SW'],
  ['94', 'Acton Green', 'W'],
  ['7', 'East Acton', 'W'],
  ['98', 'Willesden', 'NW'],
  ['139', 'Golders Green', 'NW'],
];

const LOCAL_DESTINATIONS = ['Bus Station', 'General Hospital', 'Retail Park'];

/** Whether `direction` is within 45 degrees of the stop's bearing. */
function isAhead(stop: Location, direction: Bearing | undefined): boolean {
  const bearings = bearingSchema.options;
  const stopIndex = bearings.indexOf(
    stop.bearing ?? pickSeededItem(stop.id, bearings)
  );
  return [-1, 0, 1].some(
    (step) => bearings.at((stopIndex + step) % bearings.length) === direction
  );
}

function getDirection(from: Coordinates, to: Coordinates): Bearing | undefined {
  const lonScale = Math.cos((from.lat * Math.PI) / 180);
  const radians = Math.atan2((to.lon - from.lon) * lonScale, to.lat - from.lat);
  return bearingSchema.options.at(Math.round(radians / (Math.PI / 4)));
}

function listCentralLondonRoutes(stop: Location): Route[] {
  return CENTRAL_LONDON_ROUTES.filter(([, , direction]) =>
    isAhead(stop, direction)
  ).map(([number, destination]) => ({
    number,
    destination,
    headwayMinutes: pickSeededItem(number, [8, 10, 12, 15]),
  }));
}

/** Nearby stations name the destinations, and their density sets the headway. */
function generateRoutes(
  stop: Location,
  stations: readonly Location[]
): Route[] {
  const reachableStations = stations
    .filter(
      (station) => isTranslinkLocation(station) === isTranslinkLocation(stop)
    )
    .map((station) => ({ station, metres: getDistanceMetres(stop, station) }))
    .filter(
      ({ metres }) =>
        metres > MIN_ROUTE_LENGTH_METRES && metres < MAX_ROUTE_LENGTH_METRES
    )
    .sort((first, second) => first.metres - second.metres)
    .map(({ station }) => station);
  const isUrban = reachableStations.length >= URBAN_STATION_COUNT;
  const townNames = reachableStations
    .filter((station) => isAhead(stop, getDirection(stop, station)))
    .slice(0, URBAN_STATION_COUNT)
    .map(({ name }) => name.replace(/ \(.*/, ''))
    .sort(
      (first, second) => getSeededFraction(first) - getSeededFraction(second)
    );
  const destinations = [...new Set([...townNames, ...LOCAL_DESTINATIONS])];

  // Neighbouring stops share a seed, so they agree on each route's number.
  const areaSeed = `${Math.round(stop.lat)} ${Math.round(stop.lon)}`;
  return destinations.slice(0, isUrban ? 5 : 4).map((destination) => {
    const seed = `${areaSeed} ${destination}`;
    const pattern = pickSeededItem(`${seed} pattern`, [
      '#',
      '#',
      '#',
      '1#',
      '#A',
      'X#',
    ]);
    return {
      number: pattern.replace('#', String(1 + getSeededInteger(seed, 99))),
      destination,
      headwayMinutes: pickSeededItem(
        `${seed} headway`,
        isUrban ? [10, 12, 15, 20] : [15, 20, 20, 30]
      ),
    };
  });
}

export function listBusTrips(stop: Location, context: FakeFeedContext): Trip[] {
  const routes =
    getDistanceMetres(stop, CENTRAL_LONDON) < CENTRAL_LONDON.radiusMetres
      ? listCentralLondonRoutes(stop)
      : generateRoutes(stop, context.stations);
  return listTrips(routes, stop.id, context);
}
