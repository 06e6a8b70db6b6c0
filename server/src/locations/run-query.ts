import { ResultAsync } from 'neverthrow';

import { ApiError } from '../api-error';

/** Maps an untyped rejection of `query` to `database_unavailable`. */
export function runQuery<Value>(
  query: Promise<Value>
): ResultAsync<Value, ApiError> {
  return ResultAsync.fromPromise(query, (cause) =>
    cause instanceof ApiError
      ? cause
      : new ApiError('database_unavailable', 'Database is unavailable', {
          cause,
        })
  );
}
