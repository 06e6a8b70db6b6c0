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

/** Track length per unit of straight-line distance. */
const DETOUR_FACTOR = 1.15;

const networksByStations = new WeakMap<readonly Location[], RailNetwork>();

function scheduleCalls(
  { mode, operator, stops }: Line,
  firstOffsetMinutes = 0
): Call[] {
  let offsetMinutes = firstOffsetMinutes;
  return stops.map((stop, index) => {
    const previous = stops[index - 1];
    if (previous) {
      const distanceKm =
        (DETOUR_FACTOR * getDistanceMetres(previous, stop)) / 1000;
      const runningMinutes = (distanceKm / operator.speedKmh) * 60;
      offsetMinutes += Math.round(runningMinutes + CALL_MINUTES[mode]);
    }
    return { stop, offsetMinutes };
  });
}

/**
 * Returns a seeded phase, where possible one at which no other train leaves a
 * stop of `calls` for the same destination in the same minute.
 */
function allocatePhase(
  { calls, headwayMinutes }: Pick<Route, 'calls' | 'headwayMinutes'>,
  allocatedSlots: Set<string>
): number {
  const codes = calls.map(({ stop }) => stop.code);
  const listSlots = (phaseMinute: number): string[] =>
    calls.slice(0, -1).flatMap(({ stop, offsetMinutes }) =>
      Array.from({ length: 60 / headwayMinutes }, (_, tripIndex) => {
        const minute = phaseMinute + tripIndex * headwayMinutes + offsetMinutes;
        return `${stop.code}:${codes.at(-1)}:${minute % 60}`;
      })
    );
  // The network's first route starts on the hour.
  const firstMinute =
    allocatedSlots.size === 0 ? 0 : getSeededInteger(codes.join(), 60);
  const phaseMinute =
    Array.from(
      { length: headwayMinutes },
      (_, index) => firstMinute + index
    ).find(
      (minute) => !listSlots(minute).some((slot) => allocatedSlots.has(slot))
    ) ?? firstMinute;
  for (const slot of listSlots(phaseMinute)) allocatedSlots.add(slot);
  return phaseMinute;
}

/** Returns both directions of `line`, and of its portion beyond the division. */
function createRoutes(
  line: Line,
  allocatedSlots: Set<string>
): Omit<Route, 'index'>[] {
  const { stops, portionStops = [], ...fields } = line;
  const createRoute = (routeStops: readonly Stop[]): Omit<Route, 'index'> => {
    const calls = scheduleCalls({ ...line, stops: routeStops });
    const phaseMinute = allocatePhase({ ...fields, calls }, allocatedSlots);
    return { ...fields, phaseMinute, calls, portionCalls: [] };
  };
  const outbound = createRoute(stops);
  const divisionMinutes =
    outbound.calls.find(({ stop }) => stop === portionStops[0])
      ?.offsetMinutes ?? 0;
  return [
    {
      ...outbound,
      portionCalls: scheduleCalls(
        { ...line, stops: portionStops },
        divisionMinutes
      ),
    },
    createRoute(stops.toReversed()),
    {
      ...createRoute(portionStops),
      phaseMinute: outbound.phaseMinute + divisionMinutes,
    },
    createRoute(portionStops.toReversed()),
  ].filter(({ calls }) => calls.length > 1);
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
  const allocatedSlots = new Set<string>();
  const routes = [
    ...mainLines,
    ...createLocalLines(stations, mainLines),
    ...createInterchangeLines(findStations),
  ]
    .flatMap((line) => createRoutes(line, allocatedSlots))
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
