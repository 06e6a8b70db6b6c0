import { MINUTE_MS } from '@rightaway/contract';

import type { FeedBoardQuery } from '../adapter.types';
import { createBusDeparture, hasBusLeft } from '../bus-departure';
import type { MappedRow } from '../collect-departures';
import type { TflPrediction } from './schemas';

const DELETE_OPERATION_TYPE = 2;

/** Predictions for one vehicle that are further apart are separate calls. */
const DUPLICATE_INTERVAL_MS = 2 * MINUTE_MS;

function isCurrentBus(prediction: TflPrediction, now: Date): boolean {
  const { modeName = 'bus', timeToLive, expectedArrival } = prediction;
  return (
    // Includes "replacement-bus".
    modeName.endsWith('bus') &&
    prediction.operationType !== DELETE_OPERATION_TYPE &&
    (timeToLive ? timeToLive >= now : !hasBusLeft(expectedArrival, now))
  );
}

/**
 * Returns one row per prediction. The row key is the route, vehicle and trip,
 * because TfL's `id` is not unique and its only time changes with each poll.
 */
export function mapPredictions(
  predictions: readonly (TflPrediction | 'malformed')[],
  query: FeedBoardQuery
): MappedRow[] {
  const callsByVehicle = new Map<string, TflPrediction[]>();

  function mapPrediction(prediction: TflPrediction): MappedRow {
    if (!isCurrentBus(prediction, query.now)) return 'omitted';
    const destination = prediction.destinationName ?? prediction.towards;
    if (destination === undefined) return 'malformed';

    const { lineName, vehicleId, tripId, expectedArrival } = prediction;
    const vehicleKey = `${lineName}|${vehicleId ?? +expectedArrival}`;
    const earlierCalls = callsByVehicle.get(vehicleKey) ?? [];
    const isDuplicate = earlierCalls.some(
      (call) =>
        +expectedArrival - +call.expectedArrival <= DUPLICATE_INTERVAL_MS
    );
    if (isDuplicate) return 'omitted';

    callsByVehicle.set(vehicleKey, [...earlierCalls, prediction]);
    const callIndex = earlierCalls.filter(
      (call) => call.tripId === tripId
    ).length;
    return createBusDeparture(
      {
        rowKey: [vehicleKey, tripId, callIndex].join('|'),
        route: lineName,
        destination,
        expectedAt: expectedArrival,
      },
      query
    );
  }

  return [
    ...predictions.filter((prediction) => prediction === 'malformed'),
    ...predictions
      .filter((prediction) => prediction !== 'malformed')
      .sort((first, second) => +first.expectedArrival - +second.expectedArrival)
      .map(mapPrediction),
  ];
}
