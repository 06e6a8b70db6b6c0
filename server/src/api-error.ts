import { API_ERROR_STATUS, type ApiErrorCode } from '@rightaway/contract';
import type { Result } from 'neverthrow';

/**
 * A failure with a contract error code. `message` reaches responses and logs,
 * so it never holds a provider's text, a URL or a key.
 */
export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly statusCode: number;

  constructor(
    readonly code: ApiErrorCode,
    message: string,
    options?: ErrorOptions
  ) {
    super(message, options);
    this.statusCode = API_ERROR_STATUS[code];
  }
}

export type ApiResult<Value> = Result<Value, ApiError>;
