import type { Scenario } from '../fake-feed.types';
import { getSeededInteger, pickSeededItem } from '../seeded-random';
import type { Call, RailNetwork, RouteCall, Trip } from './network.types';

export const SCENARIO_DELAY_MINUTES = 7;
export const MAX_DELAY_MINUTES = 24;

const MAX_BUS_ROUTE_MINUTES = 60;
const MAX_PLATFORM_COUNT = 16;

/** Each condition's share of trips in the normal scenario, in percent. */
const CONDITION_PERCENTAGES = [
  ['on_time', 71],
  ['late', 10],
  ['late_without_estimate', 2],
  ['cancelled', 3],
  ['platform_changed', 5],
  ['platform_unknown', 6],
  ['replacement_bus', 3],
] as const;
const CONDITIONS = CONDITION_PERCENTAGES.flatMap(([condition, percentage]) =>
  Array.from({ length: percentage }, () => condition)
);

const CAUSES = [
  'a signalling fault',
  'a fault on this train',
  'a shortage of train crew',
  'a points failure',
  'a speed restriction',
  'trespassers on the railway',
];

export interface TripState {
  readonly condition: (typeof CONDITIONS)[number];
  readonly delayMinutes: number;
  /** Completes "because of" for a late or cancelled trip. */
  readonly cause: string;
}

/** Returns the first trip that makes the call at or after the epoch `minute`. */
export function findNextTrip({ route, call }: RouteCall, minute: number): Trip {
  const { phaseMinute, headwayMinutes } = route;
  const tripNumber = Math.ceil(
    (minute - call.offsetMinutes - phaseMinute) / headwayMinutes
  );
  return { route, startMinute: phaseMinute + tripNumber * headwayMinutes };
}

export function getScheduledMinute(trip: Trip, call: Call): number {
  return trip.startMinute + call.offsetMinutes;
}

export function getTripState(trip: Trip, scenario: Scenario): TripState {
  const seed = `${trip.route.index}:${trip.startMinute}`;
  const cause = pickSeededItem(`cause:${seed}`, CAUSES);
  if (scenario === 'delayed') {
    return { condition: 'late', delayMinutes: SCENARIO_DELAY_MINUTES, cause };
  }

  let condition =
    scenario === 'cancelled' ? scenario : pickSeededItem(seed, CONDITIONS);
  const isLongRoute = trip.route.calls.some(
    (call) => call.offsetMinutes > MAX_BUS_ROUTE_MINUTES
  );
  if (condition === 'replacement_bus' && isLongRoute) condition = 'on_time';
  // The provider reports no delay below two minutes.
  const delayMinutes = condition.startsWith('late')
    ? 2 + getSeededInteger(`delay:${seed}`, MAX_DELAY_MINUTES - 1)
    : 0;
  return { condition, delayMinutes, cause };
}

/** A station with more routes has more platforms. */
export function getPlannedPlatform(
  network: RailNetwork,
  { route, call }: RouteCall
): number {
  const routeCalls = network.callsByStop.get(call.stop) ?? [];
  const routeIndex = routeCalls.findIndex((other) => other.route === route);
  return 1 + (routeIndex % MAX_PLATFORM_COUNT);
}
