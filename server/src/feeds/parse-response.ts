import { err, fromThrowable, ok } from 'neverthrow';
import type * as z from 'zod';

import { ApiError, type ApiResult } from '../api-error';
import type { FeedResponse } from './adapter.types';

const parseJson = fromThrowable(
  (text: string): unknown => JSON.parse(text),
  // The SyntaxError quotes the body, which can hold a key, so it is dropped.
  () => new ApiError('feed_bad_response', 'Provider response is not JSON')
);

/** Maps a status outside 2xx to an error, without reading the body. */
export function checkResponseStatus(
  response: FeedResponse
): ApiResult<FeedResponse> {
  const { status } = response;
  if (status >= 200 && status < 300) return ok(response);
  return err(
    new ApiError(
      status === 429 ? 'feed_quota_exceeded' : 'feed_bad_response',
      `Provider responded with HTTP status ${status}`
    )
  );
}

/** Validates a decoded response body against the provider's schema. */
export function validateResponseBody<Body>(
  body: unknown,
  schema: z.ZodType<Body>
): ApiResult<Body> {
  const result = schema.safeParse(body);
  return result.success
    ? ok(result.data)
    : err(
        new ApiError(
          'feed_bad_response',
          'Provider response does not match the expected schema'
        )
      );
}

export function parseJsonResponse<Body>(
  response: FeedResponse,
  schema: z.ZodType<Body>
): ApiResult<Body> {
  return checkResponseStatus(response)
    .andThen(({ body }) => parseJson(body))
    .andThen((body) => validateResponseBody(body, schema));
}
