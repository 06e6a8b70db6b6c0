import {
  getEpochMs,
  isTranslinkLocation,
  type JourneyRequest,
  MINUTE_MS,
} from '@rightaway/contract';
import { err, Result } from 'neverthrow';

import { ApiError, type ApiResult } from '../api-error';
import type { JourneyAdapter } from '../feeds/adapter.types';
import type { FeedReader } from '../feeds/feed-reader';
import type { EncodedBody } from '../http/encoded-body';
import type { LocationRepository } from '../locations/location-repository';

export interface JourneyDependencies {
  /** Absent when the journey feed is not configured. */
  readonly adapter: JourneyAdapter | undefined;
  readonly locations: LocationRepository;
  readonly feedReader: FeedReader;
  readonly getNow: () => Date;
}

/** Returns the journey options. A refused request spends no provider call. */
export async function readJourneys(
  request: JourneyRequest,
  { adapter, locations, feedReader }: JourneyDependencies
): Promise<ApiResult<EncodedBody>> {
  const endpoints = Result.combine(
    await Promise.all([
      locations.findLocation(request.from),
      locations.findLocation(request.to),
    ])
  );
  if (endpoints.isErr()) return err(endpoints.error);
  if (endpoints.value.some(({ mode }) => mode !== 'train')) {
    return err(
      new ApiError('invalid_request', 'from and to must be train stations')
    );
  }
  if (endpoints.value.some(isTranslinkLocation)) {
    return err(
      new ApiError(
        'unsupported_request',
        'The journey feed does not cover Northern Ireland'
      )
    );
  }
  if (adapter === undefined) {
    return err(
      new ApiError('feed_not_configured', 'The journey feed is not configured')
    );
  }

  const [from, to] = endpoints.value;
  const { timeType } = request;
  // The provider discards seconds, so one minute's requests share a result.
  const epochMinute = Math.floor(getEpochMs(request.time) / MINUTE_MS);
  const time = new Date(epochMinute * MINUTE_MS);
  return feedReader.readBody({
    feedName: 'journey',
    cacheKey: `journeys:${from.id}:${to.id}:${timeType}:${epochMinute}`,
    locationId: from.id,
    fetchValue: (sendRequest) =>
      adapter.fetchJourneys({ from, to, time, timeType }, sendRequest),
  });
}
