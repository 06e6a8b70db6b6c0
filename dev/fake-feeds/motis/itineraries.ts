import { MINUTE_MS } from '@rightaway/contract';

import type { Scenario } from '../fake-feed.types';
import type { Call, RailNetwork } from '../rail-network/network.types';
import {
  getPlannedPlatform,
  getScheduledMinute,
  getTripState,
  SCENARIO_DELAY_MINUTES,
} from '../rail-network/trips';
import type { Journey, TripLeg } from './search-journeys';

export const STOP_ID_PREFIX = 'gb_';

const FEED_MODES = { train: 'REGIONAL_RAIL', tube: 'SUBWAY', walk: 'WALK' };

interface RenderContext {
  readonly network: RailNetwork;
  readonly scenario: Scenario;
}

/** Like the GB timetable, the fake has no real-time data, except in `delayed`. */
export function getDelayMinutes(scenario: Scenario): number {
  return scenario === 'delayed' ? SCENARIO_DELAY_MINUTES : 0;
}

function formatMinute(minute: number): string {
  return new Date(minute * MINUTE_MS).toISOString().replace('.000', '');
}

function renderPeriod(
  [startMinute, endMinute]: readonly [number, number],
  scenario: Scenario
): object {
  return {
    startTime: formatMinute(startMinute + getDelayMinutes(scenario)),
    endTime: formatMinute(endMinute + getDelayMinutes(scenario)),
    duration: (endMinute - startMinute) * 60,
  };
}

function renderLeg(leg: TripLeg, { network, scenario }: RenderContext): object {
  const { route } = leg;
  const isRail = route.mode === 'train';
  const isBus =
    isRail && getTripState(leg, scenario).condition === 'replacement_bus';
  const startMinute = getScheduledMinute(leg, leg.from);
  const endMinute = getScheduledMinute(leg, leg.to);
  const renderPlace = (call: Call): object => ({
    name: call.stop.name,
    stopId: STOP_ID_PREFIX + call.stop.code,
    lat: call.stop.lat,
    lon: call.stop.lon,
    ...(isRail &&
      !isBus && {
        track: String(getPlannedPlatform(network, { route, call })),
      }),
  });
  return {
    mode: isBus ? 'BUS' : FEED_MODES[route.mode],
    from: renderPlace(leg.from),
    to: renderPlace(leg.to),
    ...renderPeriod([startMinute, endMinute], scenario),
    scheduledStartTime: formatMinute(startMinute),
    scheduledEndTime: formatMinute(endMinute),
    realTime: scenario === 'delayed',
    routeShortName: route.operator.name,
  };
}

export function renderItinerary(
  { legs, departureMinute, arrivalMinute }: Journey,
  context: RenderContext
): object {
  const rideCount = legs.filter(({ route }) => route.mode !== 'walk').length;
  return {
    ...renderPeriod([departureMinute, arrivalMinute], context.scenario),
    transfers: Math.max(0, rideCount - 1),
    legs: legs.map((leg) => renderLeg(leg, context)),
  };
}
