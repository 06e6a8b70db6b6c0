import {
  getDistanceMetres,
  isTranslinkLocation,
  type Location,
} from '@rightaway/contract';

import { getSeededInteger } from '../seeded-random';
import { createInterchangeLines } from './interchange-lines';
import { INTERCITY_OPERATORS } from './intercity-lines';
import { createLocalLines } from './local-lines';
import { LONDON_OPERATORS } from './london-lines';
import type {
  Call,
  Line,
  RailNetwork,
  Route,
  RouteCall,
  Stop,
} from './network.types';
import { REGIONAL_OPERATORS } from './regional-lines';

/** The time that each call adds to the running time. */
const CALL_MINUTES = { train: 1.5, tube: 2, walk: 5 };

const networksByStations = new WeakMap<readonly Location[], RailNetwork>();

function scheduleCalls(
  { mode, operator, stops }: Line,
  firstOffsetMinutes = 0
): Call[] {
  let offsetMinutes = firstOffsetMinutes;
  return stops.map((stop, index) => {
    const previous = stops[index - 1];
    if (previous) {
      const distanceKm = getDistanceMetres(previous, stop) / 1000;
      const runningMinutes = (distanceKm / operator.speedKmh) * 60;
      offsetMinutes += Math.round(runningMinutes + CALL_MINUTES[mode]);
    }
    return { stop, offsetMinutes };
  });
}

function getSeededPhase({ stops }: Line): number {
  return getSeededInteger(stops.map(({ code }) => code).join(), 60);
}

/** Returns both directions of `line`, and of its portion beyond the division. */
function createRoutes(line: Line, phaseMinute: number): Omit<Route, 'index'>[] {
  const { stops, portionStops = [], ...fields } = line;
  if (stops.length < 2) return [];
  const calls = scheduleCalls(line);
  const inbound = { ...fields, stops: stops.toReversed() };
  const portion = { ...fields, stops: portionStops };
  const divisionMinutes =
    calls.find(({ stop }) => stop === portionStops[0])?.offsetMinutes ?? 0;
  return [
    {
      ...fields,
      phaseMinute,
      calls,
      portionCalls: scheduleCalls(portion, divisionMinutes),
    },
    {
      ...fields,
      phaseMinute: getSeededPhase(inbound),
      calls: scheduleCalls(inbound),
      portionCalls: [],
    },
    ...createRoutes(portion, phaseMinute + divisionMinutes),
  ];
}

function buildNetwork(locations: readonly Location[]): RailNetwork {
  const stations = locations
    .filter((location) => !isTranslinkLocation(location))
    .map(({ code, name, lat, lon }): Stop => ({ code, name, lat, lon }))
    .sort((first, second) => (first.code < second.code ? -1 : 1));
  const stationsByCode = new Map(stations.map((stop) => [stop.code, stop]));
  const findStations = (codes: string): Stop[] =>
    codes.split(' ').flatMap((code) => stationsByCode.get(code) ?? []);

  const mainLines = [
    ...INTERCITY_OPERATORS,
    ...LONDON_OPERATORS,
    ...REGIONAL_OPERATORS,
  ].flatMap(({ lines, ...operator }) =>
    lines.map(([trainsPerHour, stopCodes, portionCodes = '']): Line => ({
      mode: 'train',
      operator,
      headwayMinutes: 60 / trainsPerHour,
      stops: findStations(stopCodes),
      portionStops: findStations(portionCodes),
    }))
  );
  const routes = [
    ...mainLines,
    ...createLocalLines(stations, mainLines),
    ...createInterchangeLines(findStations),
  ]
    .flatMap((line, index) =>
      createRoutes(line, index === 0 ? 0 : getSeededPhase(line))
    )
    .map((route, index): Route => ({ ...route, index }));

  const callsByStop = new Map<Stop, RouteCall[]>();
  for (const route of routes) {
    for (const call of route.calls) {
      const routeCalls = callsByStop.get(call.stop) ?? [];
      callsByStop.set(call.stop, [...routeCalls, { route, call }]);
    }
  }
  return { stationsByCode, routes, callsByStop };
}

/** Returns the network of `stations`, built at the first call. */
export function getRailNetwork(stations: readonly Location[]): RailNetwork {
  const network = networksByStations.get(stations) ?? buildNetwork(stations);
  networksByStations.set(stations, network);
  return network;
}
