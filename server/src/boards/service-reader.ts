import {
  type Board,
  boardSchema,
  type BusService,
  type FlightService,
  isTranslinkLocation,
  type Service,
  type ServiceQuery,
  type TrainService,
} from '@rightaway/contract';
import { LRUCache } from 'lru-cache';
import { err, ok } from 'neverthrow';

import { ApiError, type ApiResult } from '../api-error';
import { FEED_TIMEOUT_MS } from '../feeds/feed';
import { encodeBody, type EncodedBody } from '../http/encoded-body';
import {
  type BoardDependencies,
  getBoardCacheKey,
  type ReadBoard,
} from './board-reader';
import { parseServiceId } from './service-id';

const MAX_DECODED_BOARD_COUNT = 256;

type ReadOptions = Parameters<ReadBoard>[1];
type ServiceFields = Pick<
  Service,
  'serviceId' | 'fetchedAt' | 'location' | 'departure'
>;

export type ReadService = (
  query: ServiceQuery,
  options: Pick<ReadOptions, 'isRefresh'>
) => Promise<ApiResult<EncodedBody>>;

function createExpiredError(): ApiError {
  return new ApiError('service_expired', 'serviceId is on no current board');
}

export function createServiceReader(
  {
    adapters,
    feedReader,
    flightHistory,
    guardQuery,
    locations,
    getNow,
  }: BoardDependencies,
  readBoard: ReadBoard
): ReadService {
  const decodedBoards = new LRUCache<EncodedBody, Board>({
    max: MAX_DECODED_BOARD_COUNT,
    memoMethod: ({ json }) => boardSchema.parse(JSON.parse(json.toString())),
  });

  async function readTrainService(
    fields: ServiceFields,
    options: ReadOptions
  ): Promise<ApiResult<EncodedBody>> {
    const { serviceId, location, departure } = fields;
    if (isTranslinkLocation(location)) {
      const service: TrainService = {
        mode: 'train',
        ...fields,
        callingPoints: [],
        portions: [],
        operator: departure.operator,
        platform: departure.platform,
        disruptionReason: departure.disruptionReason,
      };
      return ok(await encodeBody(service));
    }
    const adapter = adapters.railService;
    if (adapter === undefined) {
      return err(
        new ApiError(
          'feed_not_configured',
          'The rail service details feed is not configured'
        )
      );
    }
    return feedReader.readBody({
      ...options,
      feedName: 'rail',
      locationId: location.id,
      cacheKey: `service:${serviceId}`,
      fetchValue: (sendRequest) =>
        adapter.fetchService(
          { location, departure, now: getNow() },
          sendRequest
        ),
    });
  }

  return async ({ serviceId, mode }, { isRefresh }) => {
    const locationId = parseServiceId(serviceId)?.locationId;
    if (locationId === undefined) return err(createExpiredError());
    // The board and the details share one deadline.
    const deadlineMs = Date.now() + FEED_TIMEOUT_MS;
    const location = await locations.findLocation(locationId);
    if (location.isErr()) return err(location.error);
    const boardBody = await readBoard(
      { locationId, mode },
      { isRefresh, deadlineMs }
    );
    if (boardBody.isErr()) return boardBody;

    const hasService = ({ json }: EncodedBody): boolean =>
      json.includes(`"${serviceId}"`);
    // A filtered board, or a newer one on another instance, can have more rows.
    const body = hasService(boardBody.value)
      ? boardBody.value
      : (await feedReader.listRecentBodies(getBoardCacheKey(locationId))).find(
          hasService
        );
    const board = body && decodedBoards.memo(body);
    const departure = board?.departures.find(
      (row) => row.serviceId === serviceId
    );
    if (!board || !departure) return err(createExpiredError());

    const fields = {
      serviceId,
      fetchedAt: board.fetchedAt,
      location: location.value,
      departure,
    };
    if (mode === 'train') {
      return readTrainService(fields, { isRefresh, deadlineMs });
    }
    if (mode === 'bus') {
      const service: BusService = {
        mode,
        ...fields,
        route: departure.route ?? '',
        arrivals: board.departures.filter(
          ({ route }) => route === departure.route
        ),
      };
      return ok(await encodeBody(service));
    }
    const history = await guardQuery(() =>
      flightHistory.listStatusChanges(serviceId)
    );
    if (history.isErr()) return err(history.error);
    const service: FlightService = {
      mode,
      ...fields,
      airline: departure.operator,
      statusHistory: history.value,
    };
    return ok(await encodeBody(service));
  };
}
