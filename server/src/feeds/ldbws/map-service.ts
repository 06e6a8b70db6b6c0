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
  CANCELLED,
  deriveCallTiming,
  isKnownTime,
  resolveEarlierTime,
  resolveLaterTime,
} from './resolve-times';
import type { FeedCallingPoint, ServiceDetails } from './schemas';

interface ResolvedCall extends FeedCallingPoint {
  readonly scheduledMs: number;
}

/** `points` are in order of distance from the call at `anchorMs`. */
function resolveCalls(
  points: readonly FeedCallingPoint[],
  {
    anchorMs,
    resolveTime,
  }: {
    readonly anchorMs: number;
    readonly resolveTime: typeof resolveLaterTime;
  }
): ResolvedCall[] {
  let scheduledMs = anchorMs;
  return points.map((point) => {
    scheduledMs = resolveTime(point.st, anchorMs, scheduledMs);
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

function getCallTiming(call: ResolvedCall, generatedAtMs: number): Timing {
  return deriveCallTiming(
    { reported: call.at ?? call.et, isCancelled: call.isCancelled },
    {
      scheduledMs: call.scheduledMs,
      pendingAtMs: call.at === undefined ? generatedAtMs : undefined,
    }
  );
}

export function mapService(
  details: ServiceDetails,
  query: FeedTrainServiceQuery
): TrainService {
  const { location, departure, now } = query;
  const { serviceId } = departure;
  const generatedAtMs = getEpochMs(details.generatedAt ?? now);

  const mapCalls = (calls: readonly ResolvedCall[]): CallingPoint[] => {
    const lastReportIndex = findLastReportIndex(calls);
    return calls.map((call, index) => {
      const passed = index <= lastReportIndex;
      // An estimate that remains at a passed point is not its actual time.
      const et = passed && call.et !== CANCELLED ? undefined : call.et;
      return {
        serviceId,
        name: call.locationName,
        code: call.crs,
        ...getCallTiming({ ...call, et }, generatedAtMs),
        passed,
      };
    });
  };

  const boardingCall = createBoardingCall(details, query);
  const anchorMs = boardingCall.scheduledMs;
  const previousCalls = resolveCalls(
    details.previousCallingPoints?.[0]?.callingPoint.toReversed() ?? [],
    { anchorMs, resolveTime: resolveEarlierTime }
  ).reverse();
  const [laterCalls = [], ...portions] = (details.subsequentCallingPoints ?? [])
    .filter((group, index) => index === 0 || !group.assocIsCancelled)
    .map(({ callingPoint }) =>
      resolveCalls(callingPoint, { anchorMs, resolveTime: resolveLaterTime })
    );
  const calls = [...previousCalls, boardingCall, ...laterCalls];
  const callingPoints = mapCalls(calls);

  const timing = getCallTiming(boardingCall, generatedAtMs);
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
    callingPoints,
    boardingIndex: previousCalls.length,
    portions: portions
      .filter((portion) => portion.length > 0)
      .map((portion) => ({ callingPoints: mapCalls(portion) })),
    trainPosition: deriveTrainPosition(calls, {
      index: previousCalls.length,
      hasArrived: !timing.isCancelled && isKnownTime(details.ata),
    }),
    coachCount: details.length ?? details.formation?.coaches.length,
    ...mapStationCall(details, {
      ...timing,
      isDelayed: callingPoints.some((point) => point.isDelayed),
    }),
  };
}
