import {
  type Board,
  boardSchema,
  type Departure,
  isTranslinkLocation,
  type Location,
  type Service,
  type ServiceQuery,
} from '@rightaway/contract';
import { LRUCache } from 'lru-cache';
import { err, ok } from 'neverthrow';

import { ApiError, type ApiResult } from '../api-error';
import { encodeBody, type EncodedBody } from '../http/encoded-body';
import {
  type BoardDependencies,
  getBoardCacheKey,
  type ReadBoard,
  type ReadOptions,
} from './board-reader';
import { parseServiceId } from './service-id';

const MAX_DECODED_BOARD_COUNT = 128;

export type ReadService = (
  query: ServiceQuery,
  options: ReadOptions
) => Promise<ApiResult<EncodedBody>>;

interface DecodedBoard {
  readonly board: Board;
  /** The services derived from this board so far, by service id. */
  readonly serviceBodies: Map<string, EncodedBody>;
}

interface BoardRow extends DecodedBoard {
  readonly departure: Departure;
}

function createExpiredError(): ApiError {
  return new ApiError('service_expired', 'serviceId is on no current board');
}

export function createServiceReader(
  { adapters, feedReader, flightHistory, locations, getNow }: BoardDependencies,
  readBoard: ReadBoard
): ReadService {
  const decodedBoards = new LRUCache<EncodedBody, DecodedBoard>({
    max: MAX_DECODED_BOARD_COUNT,
    memoMethod: ({ json }) => ({
      board: boardSchema.parse(JSON.parse(json.toString())),
      serviceBodies: new Map(),
    }),
  });

  function findRow(body: EncodedBody, serviceId: string): BoardRow | undefined {
    const { board, serviceBodies } = decodedBoards.memo(body);
    const departure = board.departures.find(
      (row) => row.serviceId === serviceId
    );
    return departure && { board, serviceBodies, departure };
  }

  async function findStoredRow(
    keyPattern: string,
    serviceId: string
  ): Promise<BoardRow | undefined> {
    const bodies = await feedReader.listRecentBodies(keyPattern);
    const body = bodies.find(({ json }) => json.includes(`"${serviceId}"`));
    return body && findRow(body, serviceId);
  }

  /** For the feeds that have no details operation. */
  async function deriveService(
    { board: { departures, fetchedAt }, departure }: BoardRow,
    location: Location
  ): Promise<Service> {
    const { serviceId, route, operator, platform, disruptionReason } =
      departure;
    const fields = { serviceId, fetchedAt, location, departure };
    switch (location.mode) {
      case 'train':
        return {
          mode: 'train',
          ...fields,
          callingPoints: [],
          portions: [],
          operator,
          platform,
          disruptionReason,
        };
      case 'bus':
        return {
          mode: 'bus',
          ...fields,
          route: route ?? '',
          arrivals: departures.filter((row) => row.route === route),
        };
      case 'air':
        return {
          mode: 'air',
          ...fields,
          airline: operator,
          statusHistory: await flightHistory.listStatusChanges(
            departure,
            fetchedAt
          ),
        };
    }
  }

  async function readTrainDetails(
    query: { readonly location: Location; readonly departure: Departure },
    options: ReadOptions
  ): Promise<ApiResult<EncodedBody>> {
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
      feedName: 'rail',
      isDetailsCall: true,
      locationId: query.location.id,
      cacheKey: `service:${query.departure.serviceId}`,
      isRefresh: options.isRefresh,
      deadlineMs: options.deadlineMs,
      fetchValue: (sendRequest) =>
        adapter.fetchService({ ...query, now: getNow() }, sendRequest),
    });
  }

  return async ({ serviceId, mode }, options) => {
    const locationId = parseServiceId(serviceId)?.locationId;
    if (locationId === undefined) return err(createExpiredError());
    const locationResult = await locations.findLocation(locationId);
    if (locationResult.isErr()) return err(locationResult.error);
    const location = locationResult.value;
    const hasDetailsFeed = mode === 'train' && !isTranslinkLocation(location);
    const boardKey = getBoardCacheKey({ locationId, mode });
    // A filtered board's train must open even if the unfiltered board fails.
    let row =
      hasDetailsFeed && !feedReader.findCachedBody(boardKey)
        ? await findStoredRow(`${boardKey}_%`, serviceId)
        : undefined;
    if (row === undefined) {
      const boardBody = await readBoard({ locationId, mode }, options);
      if (boardBody.isErr()) return boardBody;
      // A filtered board, or a newer one on another instance, can have more rows.
      row =
        findRow(boardBody.value, serviceId) ??
        (await findStoredRow(`${boardKey}%`, serviceId));
    }
    if (row === undefined) return err(createExpiredError());

    if (hasDetailsFeed) {
      return readTrainDetails({ location, departure: row.departure }, options);
    }
    const body =
      row.serviceBodies.get(serviceId) ??
      (await encodeBody(await deriveService(row, location)));
    row.serviceBodies.set(serviceId, body);
    return ok(body);
  };
}
