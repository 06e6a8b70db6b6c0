import {
  getEpochMs,
  type JourneyOption,
  type Leg,
  MINUTE_MS,
} from '@rightaway/contract';

import type { FeedJourneyQuery } from '../adapter.types';
import type { FeedLeg, Itinerary, Place } from './schemas';

type Endpoints = Pick<FeedJourneyQuery, 'from' | 'to'>;

const LEG_MODES = new Map<string, Leg['mode']>([
  ['RAIL', 'train'],
  ['HIGHSPEED_RAIL', 'train'],
  ['LONG_DISTANCE', 'train'],
  ['NIGHT_RAIL', 'train'],
  ['REGIONAL_FAST_RAIL', 'train'],
  ['REGIONAL_RAIL', 'train'],
  ['SUBURBAN', 'train'],
  // The former name of SUBURBAN, not an underground railway.
  ['METRO', 'train'],
  ['SUBWAY', 'tube'],
  ['TRAM', 'tube'],
  ['BUS', 'bus'],
  ['COACH', 'bus'],
  ['WALK', 'walk'],
]);

/** On a walk, `cancelled` only means that street routing found no path. */
function isCancelled(leg: FeedLeg): boolean {
  return (
    leg.mode !== 'WALK' &&
    [leg, leg.from, leg.to].some(({ cancelled }) => cancelled)
  );
}

function getDurationMs({ startTime, endTime }: FeedLeg): number {
  return getEpochMs(endTime) - getEpochMs(startTime);
}

/** An endpoint that was sent as coordinates is named START or END. */
function getPlaceName({ name }: Place, { from, to }: Endpoints): string {
  if (name === 'START') return from.name;
  return name === 'END' ? to.name : name;
}

/** Whether `leg` is a walk that takes no time or stays within one station. */
function isTrivialWalk(leg: FeedLeg, endpoints: Endpoints): boolean {
  const { from, to } = leg;
  const stationId = from.parentId ?? from.stopId;
  return (
    leg.mode === 'WALK' &&
    (getDurationMs(leg) === 0 ||
      getPlaceName(from, endpoints) === getPlaceName(to, endpoints) ||
      (stationId !== undefined && stationId === (to.parentId ?? to.stopId)))
  );
}

/** Joins the sections between which passengers stay on board. */
function joinInterlinedLegs(legs: readonly FeedLeg[]): FeedLeg[] {
  const joinedLegs: FeedLeg[] = [];
  for (const leg of legs) {
    const previous = leg.interlineWithPreviousLeg && joinedLegs.pop();
    joinedLegs.push(
      previous ? { ...previous, to: leg.to, endTime: leg.endTime } : leg
    );
  }
  return joinedLegs;
}

function mapLeg(leg: FeedLeg, endpoints: Endpoints): Leg | undefined {
  const mode = LEG_MODES.get(leg.mode);
  if (mode === undefined || getDurationMs(leg) < 0) return undefined;
  return {
    mode,
    fromName: getPlaceName(leg.from, endpoints),
    toName: getPlaceName(leg.to, endpoints),
    departAt: new Date(leg.startTime).toISOString(),
    arriveAt: new Date(leg.endTime).toISOString(),
    isLive: false,
    ...(mode !== 'walk' && {
      line: leg.routeShortName ?? leg.routeLongName ?? leg.agencyName,
      platform: leg.from.track ?? leg.from.scheduledTrack,
      isLive: leg.realTime === true,
    }),
  };
}

/** Returns undefined if a leg is cancelled, or has an unsupported mode or times. */
export function mapItinerary(
  itinerary: Itinerary,
  endpoints: Endpoints
): JourneyOption | undefined {
  if (itinerary.legs.some(isCancelled)) return undefined;
  const legs = joinInterlinedLegs(itinerary.legs)
    .filter((leg) => !isTrivialWalk(leg, endpoints))
    .map((leg) => mapLeg(leg, endpoints));
  if (!legs.every((leg) => leg !== undefined)) return undefined;

  const departAt = legs[0]?.departAt;
  const arriveAt = legs.at(-1)?.arriveAt;
  if (!departAt || !arriveAt || arriveAt < departAt) return undefined;
  return {
    departAt,
    arriveAt,
    durationMin: Math.round(
      (getEpochMs(arriveAt) - getEpochMs(departAt)) / MINUTE_MS
    ),
    changes: itinerary.transfers,
    legs,
  };
}
