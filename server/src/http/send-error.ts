import type { ApiErrorBody } from '@rightaway/contract';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

import { ApiError } from '../api-error';

function toApiError(error: FastifyError | ApiError): ApiError {
  if (error instanceof ApiError) return error;
  const { statusCode = 500, message } = error;
  if (statusCode >= 500) {
    return new ApiError('internal_error', 'Internal server error');
  }
  return new ApiError(
    statusCode === 413 ? 'request_too_large' : 'invalid_request',
    message
  );
}

/** The error handler of every route: any failure becomes `{code, message}`. */
export function sendError(
  error: FastifyError | ApiError,
  request: FastifyRequest,
  reply: FastifyReply
): void {
  const { code, message, statusCode } = toApiError(error);
  if (code === 'internal_error') {
    // Only the stack: an error's other properties can hold a request.
    request.log.error(
      { route: request.routeOptions.url, stack: error.stack },
      'Unexpected error'
    );
  }
  const body: ApiErrorBody = { code, message };
  reply.status(statusCode).header('cache-control', 'no-store').send(body);
}
