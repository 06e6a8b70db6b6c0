import type { Location, NearbyQuery } from '@rightaway/contract';

import type { AppResult } from '@/core/errors/app-error';

import { type Position, roundPosition } from './position';
import { waitWithTimeout } from './wait-with-timeout';

const INITIAL_RADIUS_METRES = 500;
const WIDENED_RADIUS_METRES = 1000;
export const SLOW_RESPONSE_MS = 1500;

export interface NearbyStops {
  readonly position: Position;
  readonly radiusMetres: number;
  /** Nearest first. */
  readonly stops: readonly Location[];
}

export type StopSource = (
  query: NearbyQuery,
  signal: AbortSignal
) => Promise<AppResult<readonly Location[]>>;

interface StopSources {
  readonly fetchServerStops: StopSource;
  readonly findIndexedStops: StopSource;
}

/**
 * Asks the server, widening the radius once if it holds no stop. When the
 * server fails or is slow, the local index is asked too and the first success
 * is returned.
 */
export async function findNearbyStops(
  exactPosition: Position,
  { fetchServerStops, findIndexedStops }: StopSources
): Promise<AppResult<NearbyStops>> {
  const position = roundPosition(exactPosition);
  const controller = new AbortController();

  async function querySource(
    source: StopSource,
    radiusMetres: number = INITIAL_RADIUS_METRES
  ): Promise<AppResult<NearbyStops>> {
    const result = await source(
      { lat: position.lat, lon: position.lon, radius: radiusMetres },
      controller.signal
    );
    const isEmpty = result.isOk() && result.value.length === 0;
    return isEmpty && radiusMetres < WIDENED_RADIUS_METRES
      ? querySource(source, WIDENED_RADIUS_METRES)
      : result.map((stops) => ({ position, radiusMetres, stops }));
  }

  const serverQuery = querySource(fetchServerStops);
  const resultBeforeTimeout = await waitWithTimeout(
    serverQuery,
    SLOW_RESPONSE_MS
  );
  if (resultBeforeTimeout?.isOk()) return resultBeforeTimeout;

  const indexQuery = querySource(findIndexedStops);
  return Promise.race([
    serverQuery.then((result) => (result.isOk() ? result : indexQuery)),
    indexQuery.then((result) => (result.isOk() ? result : serverQuery)),
  ]).finally(() => controller.abort());
}
