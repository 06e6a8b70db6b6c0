import * as z from 'zod';

export const API_ERROR_STATUS = {
  invalid_request: 400,
  /** The location's feed lacks the feature, such as the calling-at filter. */
  unsupported_request: 400,
  unknown_location: 404,
  route_not_found: 404,
  service_expired: 410,
  request_too_large: 413,
  rate_limited: 429,
  internal_error: 500,
  feed_bad_response: 502,
  feed_not_configured: 503,
  feed_quota_exceeded: 503,
  /** The circuit breaker is open, or the feed's request queue is full. */
  feed_unavailable: 503,
  database_unavailable: 503,
  feed_timeout: 504,
} as const satisfies Record<string, number>;
export type ApiErrorCode = keyof typeof API_ERROR_STATUS;

/** `code` is any string, so that an installed app accepts a later server's codes. */
export const apiErrorSchema = z.object({
  code: z.string(),
  message: z.string(),
});
export type ApiErrorBody = Readonly<z.infer<typeof apiErrorSchema>>;
