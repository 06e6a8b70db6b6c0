import assert from 'node:assert/strict';

import { createLocationId, type Location } from '@rightaway/contract';
import type { ApiResult } from '@rightaway/server/api-error';

/** Returns the location that a recording was requested for. */
export function createReplayLocation(
  fields: Pick<Location, 'mode' | 'code' | 'name'>
): Location {
  const id = createLocationId(fields.mode, fields.code);
  return { id, ...fields, lat: 0, lon: 0 };
}

/** Returns the value of `result`, or throws its error. */
export function unwrapResult<Value>(result: ApiResult<Value>): Value {
  if (result.isErr()) throw result.error;
  return result.value;
}

/** Checks that an error response gave an error, and returns its summary. */
export function checkErrorResult(result: ApiResult<unknown>): string {
  assert.ok(result.isErr(), 'The adapter accepted an error response');
  return `refused as ${result.error.code}`;
}
