import {
  type Board,
  type BoardQuery,
  createLocationId,
  type Location,
} from '@rightaway/contract';
import type { FastifyBaseLogger } from 'fastify';
import { err, ok } from 'neverthrow';

import { ApiError, type ApiResult } from '../api-error';
import type { FeedBoard } from '../feeds/adapter.types';
import type { Adapters } from '../feeds/adapters';
import type { FeedRead, FeedReader } from '../feeds/feed-reader';
import type { EncodedBody } from '../http/encoded-body';
import type { LocationRepository } from '../locations/location-repository';
import type { BufferedFlightHistory } from './buffered-flight-history';
import { selectBoardFeed } from './select-feed';

export interface BoardDependencies {
  readonly adapters: Adapters;
  readonly feedReader: FeedReader;
  readonly flightHistory: BufferedFlightHistory;
  readonly locations: LocationRepository;
  readonly logger: FastifyBaseLogger;
  readonly getNow: () => Date;
}

export type ReadOptions = Required<Pick<FeedRead, 'isRefresh' | 'deadlineMs'>>;

export type ReadBoard = (
  query: BoardQuery,
  options: ReadOptions
) => Promise<ApiResult<EncodedBody>>;

/**
 * Holds every parameter, so only a query that passed all checks has an entry.
 * An unfiltered board's key is the prefix of its filtered boards' keys.
 */
export function getBoardCacheKey({
  mode,
  locationId,
  callingPointCode = '',
}: BoardQuery): string {
  return `board:${mode}:${locationId}:${callingPointCode}`;
}

export function createBoardReader({
  adapters,
  feedReader,
  flightHistory,
  locations,
  logger,
  getNow,
}: BoardDependencies): ReadBoard {
  async function completeBoard(
    { id: locationId, mode }: Location,
    { departures, messages, windowMinutes }: FeedBoard,
    now: Date
  ): Promise<Board> {
    if (mode === 'air') await flightHistory.recordStatuses(departures, now);
    const fetchedAt = now.toISOString();
    return {
      locationId,
      departures: [...departures],
      messages: messages.map((message) => ({
        locationId,
        ...message,
        fetchedAt,
      })),
      fetchedAt,
      windowMinutes,
    };
  }

  async function validateFilter(
    location: Location,
    callingPointCode: string
  ): Promise<ApiResult<unknown>> {
    return selectBoardFeed(location, adapters) === 'rail'
      ? locations.findLocation(createLocationId('train', callingPointCode))
      : err(
          new ApiError(
            'unsupported_request',
            `The feed of ${location.id} does not support callingPointCode`
          )
        );
  }

  return async (boardQuery, options) => {
    const { locationId, mode, callingPointCode } = boardQuery;
    if (!locationId.startsWith(mode)) {
      return err(
        new ApiError(
          'invalid_request',
          `mode ${mode} does not match location ${locationId}`
        )
      );
    }
    const locationResult = await locations.findLocation(locationId);
    if (locationResult.isErr()) return err(locationResult.error);
    const location = locationResult.value;
    if (callingPointCode !== undefined) {
      const filter = await validateFilter(location, callingPointCode);
      if (filter.isErr()) return err(filter.error);
    }

    const feedName = selectBoardFeed(location, adapters);
    const adapter = adapters[feedName];
    if (adapter === undefined) {
      return err(
        new ApiError(
          'feed_not_configured',
          `The ${feedName} feed is not configured`
        )
      );
    }
    return feedReader.readBody({
      feedName,
      locationId,
      cacheKey: getBoardCacheKey(boardQuery),
      isRefresh: options.isRefresh,
      deadlineMs: options.deadlineMs,
      async fetchValue(sendRequest) {
        const now = getNow();
        const query = { location, callingPointCode, now };
        const result = await adapter.fetchBoard(query, sendRequest);
        if (result.isErr()) return result;
        const { malformedRowCount } = result.value;
        if (malformedRowCount > 0) {
          logger.warn(
            { feed: feedName, malformedRowCount },
            'Skipped malformed provider rows'
          );
        }
        return ok(await completeBoard(location, result.value, now));
      },
    });
  };
}
