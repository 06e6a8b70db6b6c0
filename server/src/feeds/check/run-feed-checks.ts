import { createLocationId, type Location } from '@rightaway/contract';
import { err, ok, type Result } from 'neverthrow';

import type { ApiError, ApiResult } from '../../api-error';
import type {
  BoardAdapter,
  FeedBoard,
  SendFeedRequest,
} from '../adapter.types';
import type { Adapters } from '../adapters';
import { FEED_TIMEOUT_MS } from '../feed';
import { sendHttpRequest } from '../send-http-request';
import { PROBE_LOCATIONS } from './probe-locations';

const TIMETABLE_ADVICE = 'Import a current timetable into MOTIS.';

export interface FeedCheck {
  /** The prefix of the provider's settings, such as `RAIL_BOARD`. */
  readonly settingPrefix: string;
  readonly outcome: 'ok' | 'failed' | 'skipped';
  /** Never holds a provider's text, which can repeat the key. */
  readonly detail: string;
}

function getAdvice(error: ApiError, status: number | undefined): string {
  if (status === undefined || error.code === 'feed_timeout') {
    return 'Check the URL and that this machine can reach it.';
  }
  if (error.code === 'unsupported_request') return TIMETABLE_ADVICE;
  if (status === 401 || status === 403) {
    return 'Check the credentials, and that the subscription covers this URL and has quota left.';
  }
  if (status === 429) return 'Check the key and the quota of its plan.';
  if (status >= 500) {
    return 'The provider has a fault, or the URL names another product. Try again later.';
  }
  if (status >= 300 && status < 400) {
    return 'Redirects are not followed: set the URL to the final address.';
  }
  return 'Compare the URL with the one in docs/operations.md.';
}

/** Runs one adapter operation. An error is its cause followed by advice. */
async function probeProvider<Value>(
  fetchValue: (sendRequest: SendFeedRequest) => Promise<ApiResult<Value>>
): Promise<Result<Value, string>> {
  const signal = AbortSignal.timeout(FEED_TIMEOUT_MS);
  let lastStatus: number | undefined;
  const result = await fetchValue(async (request) => {
    const response = await sendHttpRequest(request, signal);
    lastStatus = response.map(({ status }) => status).unwrapOr(undefined);
    return response;
  });
  return result.mapErr(
    (error) => `${error.message}. ${getAdvice(error, lastStatus)}`
  );
}

async function probeBoard(
  adapter: BoardAdapter | undefined,
  location: Location
): Promise<Result<FeedBoard & { location: Location }, string> | undefined> {
  if (adapter === undefined) return undefined;
  const result = await probeProvider((sendRequest) =>
    adapter.fetchBoard({ location, now: new Date() }, sendRequest)
  );
  return result.map((board) => ({ ...board, location }));
}

function describeBoard(board: FeedBoard & { location: Location }): string {
  return `${board.departures.length} departures at ${board.location.id}, ${board.malformedRowCount} malformed rows`;
}

function createCheck(
  settingPrefix: string,
  result: Result<string, string> | undefined,
  skipReason = `${settingPrefix}_URL is not set`
): FeedCheck {
  if (result === undefined) {
    return { settingPrefix, outcome: 'skipped', detail: skipReason };
  }
  return result.isOk()
    ? { settingPrefix, outcome: 'ok', detail: result.value }
    : { settingPrefix, outcome: 'failed', detail: result.error };
}

async function checkRail({
  rail,
  railService,
}: Adapters): Promise<FeedCheck[]> {
  const location = PROBE_LOCATIONS.rail;
  const board = await probeBoard(rail, location);
  const departure = board?.unwrapOr(undefined)?.departures[0];
  const service =
    railService &&
    departure &&
    (await probeProvider((sendRequest) =>
      railService.fetchService(
        { location, departure, now: new Date() },
        sendRequest
      )
    ));
  return [
    createCheck('RAIL_BOARD', board?.map(describeBoard)),
    createCheck(
      'RAIL_SERVICE',
      service?.map(
        ({ callingPoints }) => `${callingPoints.length} calling points`
      ),
      railService && 'needs a departure from RAIL_BOARD'
    ),
  ];
}

async function checkJourney({ journey }: Adapters): Promise<FeedCheck> {
  const { rail: from, journey: to } = PROBE_LOCATIONS;
  const options =
    journey &&
    (await probeProvider((sendRequest) =>
      journey.fetchJourneys(
        { from, to, time: new Date(), timeType: 'depart' },
        sendRequest
      )
    ));
  return createCheck(
    'JOURNEY',
    options?.andThen(({ length }) =>
      length > 0
        ? ok(`${length} journeys from ${from.name} to ${to.name}`)
        : err(`No journey from ${from.name} to ${to.name}. ${TIMETABLE_ADVICE}`)
    )
  );
}

/** Calls each configured provider once, outside the cache and the quotas. */
export async function runFeedChecks(
  adapters: Adapters,
  siriStopCode = PROBE_LOCATIONS.siri.code
): Promise<FeedCheck[]> {
  const locations = {
    ...PROBE_LOCATIONS,
    siri: {
      ...PROBE_LOCATIONS.siri,
      id: createLocationId('bus', siriStopCode),
      code: siriStopCode,
    },
  };
  const boardChecks = (['siri', 'tfl', 'translink', 'flight'] as const).map(
    async (feedName) => {
      const board = await probeBoard(adapters[feedName], locations[feedName]);
      return createCheck(feedName.toUpperCase(), board?.map(describeBoard));
    }
  );
  const checks = [checkRail(adapters), ...boardChecks, checkJourney(adapters)];
  return (await Promise.all(checks)).flat();
}
