import {
  type CallingPoint,
  getEpochMs,
  resolveNearestUkTime,
  type Timing,
  type TrainService,
} from '@rightaway/contract';

import type { FeedTrainServiceQuery } from '../adapter.types';
import { mapStationCall } from './map-rows';
import {
  deriveCallTiming,
  isKnownTime,
  resolveEarlierTime,
  resolveLaterTime,
} from './resolve-times';
import type { FeedCallingPoint, ServiceDetails } from './schemas';

interface ResolvedCall extends FeedCallingPoint {
  readonly scheduledMs: number;
}

/** Resolves each point's scheduled time from that of the point listed before. */
function resolveCalls(
  points: readonly FeedCallingPoint[],
  start: {
    readonly scheduledMs: number;
    readonly resolveTime: (clockTime: string, adjacentMs: number) => number;
  }
): ResolvedCall[] {
  let { scheduledMs } = start;
  return points.map((point) => {
    scheduledMs = start.resolveTime(point.st, scheduledMs);
    return { ...point, scheduledMs };
  });
}

/** The feed lists the call at the board's station in neither group. */
function createBoardingCall(
  details: ServiceDetails,
  { location, departure }: FeedTrainServiceQuery
): ResolvedCall {
  const times = details.std
    ? { st: details.std, et: details.etd, at: details.atd }
    : {
        st: details.sta ?? departure.scheduled,
        et: details.eta,
        at: details.ata,
      };
  return {
    locationName: location.name,
    crs: location.code,
    isCancelled: details.isCancelled,
    ...times,
    scheduledMs: resolveNearestUkTime(
      times.st,
      departure.scheduledAt
    ).getTime(),
  };
}

/** Returns the index of the last call with a movement report, or -1. */
function findLastReportIndex(calls: readonly ResolvedCall[]): number {
  return calls.findLastIndex(
    (call) => !call.isCancelled && isKnownTime(call.at)
  );
}

/** Reports are departures up to the boarding station and arrivals after it. */
function deriveTrainPosition(
  calls: readonly ResolvedCall[],
  boarding: { readonly index: number; readonly hasArrived: boolean }
): TrainService['trainPosition'] {
  const callingPointIndex = findLastReportIndex(calls);
  if (boarding.hasArrived && callingPointIndex < boarding.index) {
    return { callingPointIndex: boarding.index, hasDeparted: false };
  }
  if (callingPointIndex === -1) return undefined;
  const isTerminus = callingPointIndex === calls.length - 1;
  return {
    callingPointIndex,
    hasDeparted: callingPointIndex <= boarding.index && !isTerminus,
  };
}

export function mapService(
  details: ServiceDetails,
  query: FeedTrainServiceQuery
): TrainService {
  const { location, departure, now } = query;
  const { serviceId } = departure;
  const generatedAtMs = getEpochMs(details.generatedAt ?? now);

  const getTiming = (call: ResolvedCall): Timing =>
    deriveCallTiming(
      { reported: call.at ?? call.et, isCancelled: call.isCancelled },
      {
        scheduledMs: call.scheduledMs,
        pendingAtMs: call.at === undefined ? generatedAtMs : undefined,
      }
    );
  const mapCalls = (calls: readonly ResolvedCall[]): CallingPoint[] => {
    const lastReportIndex = findLastReportIndex(calls);
    return calls.map((call, index) => ({
      serviceId,
      name: call.locationName,
      code: call.crs,
      ...getTiming(call),
      passed: index <= lastReportIndex,
    }));
  };

  const boardingCall = createBoardingCall(details, query);
  const { scheduledMs } = boardingCall;
  const previousCalls = resolveCalls(
    details.previousCallingPoints?.[0]?.callingPoint.toReversed() ?? [],
    { scheduledMs, resolveTime: resolveEarlierTime }
  ).reverse();
  const [laterCalls = [], ...portions] = (details.subsequentCallingPoints ?? [])
    .filter((group, index) => index === 0 || !group.assocIsCancelled)
    .map((group) =>
      resolveCalls(group.callingPoint, {
        scheduledMs,
        resolveTime: resolveLaterTime,
      })
    );
  const calls = [...previousCalls, boardingCall, ...laterCalls];

  const timing = getTiming(boardingCall);
  const stationCall = mapStationCall(details, timing);
  return {
    mode: 'train',
    serviceId,
    fetchedAt: now.toISOString(),
    location,
    // The board's row can be a cache period older than the calling points.
    departure: {
      ...departure,
      expected: undefined,
      expectedAt: undefined,
      ...timing,
      ...stationCall,
    },
    callingPoints: mapCalls(calls),
    boardingIndex: previousCalls.length,
    portions: portions
      .filter((portion) => portion.length > 0)
      .map((portion) => ({ callingPoints: mapCalls(portion) })),
    trainPosition: deriveTrainPosition(calls, {
      index: previousCalls.length,
      hasArrived: !timing.isCancelled && isKnownTime(details.ata),
    }),
    coachCount: details.length ?? details.formation?.coaches.length,
    ...stationCall,
  };
}
