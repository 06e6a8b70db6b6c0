import {
  type Departure,
  departureSchema,
  sortDepartures,
} from '@rightaway/contract';
import { err, ok } from 'neverthrow';

import { ApiError, type ApiResult } from '../api-error';
import type { FeedBoard } from './adapter.types';

/** `omitted` is a valid row that is no departure, such as a terminating bus. */
export type MappedRow = Departure | 'omitted' | 'malformed';

/**
 * Validates, deduplicates and sorts an adapter's rows. A malformed row is
 * skipped and counted; a response with only malformed rows is an error.
 */
export function collectDepartures(
  rows: readonly MappedRow[]
): ApiResult<Pick<FeedBoard, 'departures' | 'malformedRowCount'>> {
  const departuresById = new Map<string, Departure>();
  let malformedRowCount = 0;
  for (const row of rows) {
    if (row === 'omitted') continue;
    if (row === 'malformed' || !departureSchema.safeParse(row).success) {
      malformedRowCount += 1;
    } else if (!departuresById.has(row.serviceId)) {
      departuresById.set(row.serviceId, row);
    }
  }
  if (rows.length > 0 && malformedRowCount === rows.length) {
    return err(
      new ApiError(
        'feed_bad_response',
        `All ${rows.length} rows of the provider response are malformed`
      )
    );
  }
  return ok({
    departures: sortDepartures([...departuresById.values()]),
    malformedRowCount,
  });
}
