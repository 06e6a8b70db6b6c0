import { getMinutesToArrival } from '@rightaway/contract';
import { err, ok } from 'neverthrow';

import { ApiError } from '../../api-error';
import { parseServiceId } from '../../boards/service-id';
import type {
  FeedRequest,
  FeedResponse,
  FeedTrainServiceQuery,
  TrainServiceAdapter,
} from '../adapter.types';
import { parseJsonResponse } from '../parse-response';
import { createRequest, type LdbwsSettings } from './create-request';
import { mapService } from './map-service';
import {
  type ServiceDetails,
  serviceDetailsSchema,
  stationBoardSchema,
} from './schemas';

const MAX_DETAILED_ROW_COUNT = 25;
const MAX_TIME_OFFSET_MINUTES = 119;

/** The window starts just before the departure, to fit it within the row cap. */
function createDetailedBoardRequest(
  settings: LdbwsSettings,
  { location, departure, now }: FeedTrainServiceQuery
): FeedRequest {
  const offsetMinutes = getMinutesToArrival(departure.scheduledAt, now) - 1;
  return createRequest(settings, {
    name: 'GetDepBoardWithDetails',
    pathParameter: location.code,
    query: {
      numRows: MAX_DETAILED_ROW_COUNT,
      timeOffset: Math.min(Math.max(offsetMinutes, 0), MAX_TIME_OFFSET_MINUTES),
    },
  });
}

function findDetailedRow(
  response: FeedResponse,
  rowKey: string
): ServiceDetails | undefined {
  const board = parseJsonResponse(response, stationBoardSchema).unwrapOr(
    undefined
  );
  return [board?.trainServices, board?.busServices, board?.ferryServices]
    .flat()
    .map((row) => serviceDetailsSchema.safeParse(row).data)
    .find((row) => row?.serviceID === rowKey);
}

/**
 * The provider can answer HTTP 500 for a very late train that is still on the
 * board. With `boardSettings`, its later calling points then come from the board.
 */
export function createLdbwsServiceAdapter(
  settings: LdbwsSettings,
  boardSettings?: LdbwsSettings
): TrainServiceAdapter {
  return {
    async fetchService(query, sendRequest) {
      const rowKey = parseServiceId(query.departure.serviceId)?.rowKey;
      if (rowKey === undefined) {
        return err(new ApiError('invalid_request', 'serviceId is malformed'));
      }
      const response = await sendRequest(
        createRequest(settings, {
          name: 'GetServiceDetails',
          pathParameter: rowKey,
        })
      );
      if (response.isErr()) return err(response.error);

      if (response.value.status === 500 && boardSettings) {
        const board = await sendRequest(
          createDetailedBoardRequest(boardSettings, query)
        );
        const row = board.isOk() && findDetailedRow(board.value, rowKey);
        if (row) return ok(mapService(row, query));
      }
      return parseJsonResponse(response.value, serviceDetailsSchema).map(
        (details) => mapService(details, query)
      );
    },
  };
}
