import type {
  Departure,
  DisruptionMessage,
  JourneyOption,
  JourneyRequest,
  Location,
  TrainService,
} from '@rightaway/contract';

import type { ApiResult } from '../api-error';

export interface FeedRequest {
  readonly method: 'GET' | 'POST';
  readonly url: string;
  readonly query?: Readonly<Record<string, string | number | boolean>>;
  readonly headers?: Readonly<Record<string, string>>;
  readonly body?: string;
}

export interface FeedResponse {
  readonly status: number;
  readonly body: string;
}

/**
 * Sends one request under the feed's deadline, size limit and quotas. Any HTTP
 * status is a response; only a transport failure or a limit is an error.
 */
export type SendFeedRequest = (
  request: FeedRequest
) => Promise<ApiResult<FeedResponse>>;

/** One provider operation. All of its requests share one deadline. */
export type FeedOperation<Query, Value> = (
  query: Query,
  sendRequest: SendFeedRequest
) => Promise<ApiResult<Value>>;

export interface FeedBoardQuery {
  readonly location: Location;
  readonly callingPointCode?: string;
  readonly now: Date;
}

export interface FeedBoard {
  /** In board order, with unique service ids. */
  readonly departures: readonly Departure[];
  readonly messages: readonly Pick<DisruptionMessage, 'severity' | 'text'>[];
  readonly windowMinutes: number;
  readonly malformedRowCount: number;
}

export interface BoardAdapter {
  readonly fetchBoard: FeedOperation<FeedBoardQuery, FeedBoard>;
}

export interface FeedTrainServiceQuery {
  readonly location: Location;
  /** The service's row on the location's board. */
  readonly departure: Departure;
  readonly now: Date;
}

export interface TrainServiceAdapter {
  readonly fetchService: FeedOperation<FeedTrainServiceQuery, TrainService>;
}

export interface FeedJourneyQuery {
  readonly from: Location;
  readonly to: Location;
  readonly time: Date;
  readonly timeType: JourneyRequest['timeType'];
}

export interface JourneyAdapter {
  readonly fetchJourneys: FeedOperation<FeedJourneyQuery, JourneyOption[]>;
}
