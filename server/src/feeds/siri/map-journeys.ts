import type { FeedBoardQuery } from '../adapter.types';
import { type BusCall, createBusDeparture, hasBusLeft } from '../bus-departure';
import type { MappedRow } from '../collect-departures';
import { groupDistinctValues } from '../group-values';
import type { SiriJourney } from './schemas';

interface CallEvent {
  readonly aimedAt?: Date;
  readonly expectedAt?: Date;
  readonly status?: string;
}

interface SiriCall extends BusCall {
  readonly vehicleRef: string | undefined;
  readonly hasLeft: boolean;
}

/** An untracked bus can repeat its aimed times as expected times. */
function readCallEvents({
  Monitored: isMonitored,
  MonitoredCall: call,
}: SiriJourney): [arrival: CallEvent, departure: CallEvent] {
  const discardEstimate = (event: CallEvent): CallEvent =>
    isMonitored
      ? event
      : { aimedAt: event.aimedAt ?? event.expectedAt, status: event.status };
  return [
    discardEstimate({
      aimedAt: call.AimedArrivalTime,
      expectedAt: call.ExpectedArrivalTime,
      status: call.ArrivalStatus,
    }),
    discardEstimate({
      aimedAt: call.AimedDepartureTime,
      expectedAt: call.ExpectedDepartureTime,
      status: call.DepartureStatus,
    }),
  ];
}

/**
 * A bus can wait at the stop, so both of its times must have passed. The aimed
 * time of a bus that is reported delayed says nothing about its position.
 */
function hasJourneyLeft(events: readonly CallEvent[], now: Date): boolean {
  return (
    events.some(({ status }) => status === 'departed') ||
    events.every(({ aimedAt, expectedAt, status }) =>
      expectedAt
        ? hasBusLeft(expectedAt, now)
        : !aimedAt || (status !== 'delayed' && hasBusLeft(aimedAt, now))
    )
  );
}

function readBusCall(
  journey: SiriJourney,
  query: FeedBoardQuery
): SiriCall | 'omitted' | 'malformed' {
  const events = readCallEvents(journey);
  const [arrival, departure] = events;
  const displayedEvent =
    events.find(({ expectedAt }) => expectedAt) ??
    events.find(({ aimedAt }) => aimedAt);
  const route = journey.PublishedLineName ?? journey.LineRef;
  const destination =
    journey.MonitoredCall.DestinationDisplay ??
    journey.DestinationName ??
    journey.DirectionName;
  if (!displayedEvent || !route || !destination) return 'malformed';

  const isTerminating =
    (departure.expectedAt ?? departure.aimedAt) === undefined &&
    (journey.DestinationRef === undefined
      ? destination === query.location.name
      : journey.DestinationRef === query.location.code);
  if (isTerminating) return 'omitted';

  // Journey references and item identifiers are not unique on all servers, and
  // NextBuses words the destination differently once a bus is tracked.
  const journeyKey =
    (departure.aimedAt ?? arrival.aimedAt)?.getTime() ??
    journey.VehicleRef ??
    displayedEvent.expectedAt?.getTime();
  return {
    rowKey: [route, journeyKey, journey.DestinationRef].join('|'),
    route,
    destination,
    scheduledAt: displayedEvent.aimedAt ?? departure.aimedAt,
    expectedAt: displayedEvent.expectedAt,
    vehicleRef: journey.VehicleRef,
    hasLeft: hasJourneyLeft(events, query.now),
    isReportedDelayed: (displayedEvent.expectedAt
      ? [displayedEvent]
      : events
    ).some(({ status }) => status === 'delayed'),
    isCancelled: events.some(({ status }) => status === 'cancelled'),
  };
}

function hasLiveData(call: BusCall): boolean {
  return call.isCancelled || call.expectedAt !== undefined;
}

/** Appends `field` to the keys that calls with different values of it share. */
function disambiguateKeys(
  calls: readonly SiriCall[],
  field: 'destination' | 'vehicleRef'
): SiriCall[] {
  const valuesByKey = groupDistinctValues(
    calls.map((call) => [call.rowKey, call[field]])
  );
  return calls.map((call) =>
    (valuesByKey.get(call.rowKey)?.size ?? 0) > 1
      ? { ...call, rowKey: `${call.rowKey}|${call[field]}` }
      : call
  );
}

/** A call with live data replaces its timetable duplicate, even after it has left. */
export function mapJourneys(
  journeys: readonly (SiriJourney | 'malformed')[],
  query: FeedBoardQuery
): MappedRow[] {
  const rows = journeys.map((journey) =>
    journey === 'malformed' ? journey : readBusCall(journey, query)
  );
  const calls = disambiguateKeys(
    disambiguateKeys(
      rows.filter((row) => typeof row === 'object'),
      'destination'
    ),
    'vehicleRef'
  );
  const liveKeys = new Set(
    calls.filter(hasLiveData).map(({ rowKey }) => rowKey)
  );
  return [
    ...calls.map((call) =>
      call.hasLeft || (!hasLiveData(call) && liveKeys.has(call.rowKey))
        ? 'omitted'
        : createBusDeparture(call, query)
    ),
    ...rows.filter((row) => typeof row === 'string'),
  ];
}
