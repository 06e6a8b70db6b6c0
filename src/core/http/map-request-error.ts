import { type ApiErrorCode, apiErrorSchema } from '@rightaway/contract';
import { AxiosError, isAxiosError } from 'axios';

import { AppError, type ErrorMessageKey } from '../errors/app-error';

const MESSAGE_KEYS: ReadonlyMap<string, ErrorMessageKey> = new Map<
  ApiErrorCode,
  ErrorMessageKey
>([
  ['invalid_request', 'invalidRequest'],
  ['unsupported_request', 'unsupportedRequest'],
  ['unknown_location', 'unknownLocation'],
  ['service_expired', 'serviceExpired'],
  ['rate_limited', 'rateLimited'],
  ['feed_bad_response', 'feedFailure'],
  ['feed_unavailable', 'feedFailure'],
  ['feed_timeout', 'feedFailure'],
  ['feed_not_configured', 'feedNotConfigured'],
  ['feed_quota_exceeded', 'feedQuotaExceeded'],
]);

export function mapRequestError(cause: unknown): AppError {
  const { response, code } = isAxiosError(cause) ? cause : {};
  if (response === undefined) {
    return new AppError(
      code === AxiosError.ERR_CANCELED ? 'timeout' : 'offline',
      { cause }
    );
  }
  const errorCode = apiErrorSchema.safeParse(response.data).data?.code ?? '';
  return new AppError(MESSAGE_KEYS.get(errorCode) ?? 'serverFailure', {
    status: response.status,
    cause,
  });
}
