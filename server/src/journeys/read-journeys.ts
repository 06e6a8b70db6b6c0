import {
  findJourneyRequestProblem,
  getEpochMs,
  isTranslinkLocation,
  type JourneyRequest,
  type JourneyRequestProblem,
  MINUTE_MS,
} from '@rightaway/contract';
import { err, ok, Result } from 'neverthrow';

import { ApiError, type ApiResult } from '../api-error';
import type { JourneyAdapter } from '../feeds/adapter.types';
import type { FeedReader } from '../feeds/feed-reader';
import { encodeBody, type EncodedBody } from '../http/encoded-body';
import type { LocationRepository } from '../locations/location-repository';

const PROBLEM_MESSAGES: Record<JourneyRequestProblem, string> = {
  same_station: 'from and to must differ',
  earlier_day: 'time must not be on an earlier day in Europe/London',
};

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
  { adapter, locations, feedReader, getNow }: JourneyDependencies
): Promise<ApiResult<EncodedBody>> {
  const problem = findJourneyRequestProblem(request, getNow());
  if (problem) {
    return err(new ApiError('invalid_request', PROBLEM_MESSAGES[problem]));
  }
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
  const body = await feedReader.readBody({
    feedName: 'journey',
    cacheKey: `journeys:${from.id}:${to.id}:${timeType}:${epochMinute}`,
    locationId: from.id,
    fetchValue: (sendRequest) =>
      adapter.fetchJourneys({ from, to, time, timeType }, sendRequest),
  });
  // A time outside the timetable is a logged error for the operator, whose
  // import can be stale, and an empty result for the user.
  return body.isErr() && body.error.code === 'unsupported_request'
    ? ok(await encodeBody([]))
    : body;
}
