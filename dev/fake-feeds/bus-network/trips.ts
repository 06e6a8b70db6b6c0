import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@rightaway/contract';

import type { FakeFeedContext, Scenario } from '../fake-feed.types';
import { getSeededInteger } from '../seeded-random';

/** A trip that is due later has not started, so it has no prediction. */
export const TRACKING_PERIOD_MS = 30 * MINUTE_MS;

const MAX_DELAY_MS = 20 * MINUTE_MS;
const TIMETABLE_PERIOD_MS = 2 * HOUR_MS;

export interface Route {
  readonly number: string;
  readonly destination: string;
  readonly headwayMinutes: number;
}

export interface Trip {
  readonly route: Route;
  /** Identifies the trip at its location. */
  readonly seed: string;
  readonly scheduledAt: Date;
  readonly expectedAt?: Date;
  readonly isCancelled: boolean;
}

function getDelayMs(seed: string, scenario: Scenario): number {
  const jitterMs = getSeededInteger(`${seed} jitter`, 50) * SECOND_MS;
  if (scenario === 'delayed') {
    return jitterMs + (5 + getSeededInteger(seed, 10)) * MINUTE_MS;
  }
  const isLate = getSeededInteger(`${seed} late`, 10) === 0;
  return jitterMs + (isLate ? (2 + getSeededInteger(seed, 4)) * MINUTE_MS : 0);
}

function listRouteTrips(
  route: Route,
  locationId: string,
  context: FakeFeedContext
): Trip[] {
  const nowMs = context.getNow().getTime();
  const scenario = context.getScenario();
  const routeSeed = `${locationId} ${route.number} ${route.destination}`;
  const headwayMs = route.headwayMinutes * MINUTE_MS;
  const phaseMs = getSeededInteger(routeSeed, route.headwayMinutes) * MINUTE_MS;
  const getNextIndex = (epochMs: number): number =>
    Math.ceil((epochMs - phaseMs) / headwayMs);
  const firstIndex = getNextIndex(nowMs - MAX_DELAY_MS);
  const tripCount = getNextIndex(nowMs + TIMETABLE_PERIOD_MS) - firstIndex;

  return Array.from({ length: tripCount }, (_, offset): Trip => {
    const tripIndex = firstIndex + offset;
    const seed = `${routeSeed} ${tripIndex}`;
    const scheduledMs = tripIndex * headwayMs + phaseMs;
    const isCancelled = scenario === 'cancelled' && tripIndex % 2 === 0;
    const isTracked =
      !isCancelled &&
      (scenario === 'delayed' || scheduledMs - nowMs < TRACKING_PERIOD_MS);
    return {
      route,
      seed,
      scheduledAt: new Date(scheduledMs),
      expectedAt: isTracked
        ? new Date(scheduledMs + getDelayMs(seed, scenario))
        : undefined,
      isCancelled,
    };
  }).filter((trip) => +(trip.expectedAt ?? trip.scheduledAt) >= nowMs);
}

/** Returns the next two hours of `routes`, which run at all hours. */
export function listTrips(
  routes: readonly Route[],
  locationId: string,
  context: FakeFeedContext
): Trip[] {
  if (context.getScenario() === 'empty') return [];
  return routes
    .flatMap((route) => listRouteTrips(route, locationId, context))
    .sort((first, second) => +first.scheduledAt - +second.scheduledAt);
}
