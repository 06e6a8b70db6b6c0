import { ResultAsync } from 'neverthrow';

import { ApiError } from '../api-error';

/** Maps a rejection of `query` to `database_unavailable`. */
export function runQuery<Value>(
  query: Promise<Value>
): ResultAsync<Value, ApiError> {
  return ResultAsync.fromPromise(
    query,
    (cause) =>
      new ApiError('database_unavailable', 'The location query failed.', {
        cause,
      })
  );
}
