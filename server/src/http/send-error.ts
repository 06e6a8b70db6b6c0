import { maxHeaderSize, STATUS_CODES } from 'node:http';
import type { Socket } from 'node:net';

import type { ApiErrorBody } from '@rightaway/contract';
import type {
  ConnectionError,
  FastifyError,
  FastifyReply,
  FastifyRequest,
} from 'fastify';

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
  const { cause } = error;
  if (
    code === 'database_unavailable' &&
    cause instanceof Error &&
    'code' in cause
  ) {
    // Only the code: PostgreSQL's message can quote a parameter.
    request.log.warn({ causeCode: cause.code }, 'Database query failed');
  }
  const body: ApiErrorBody = { code, message };
  reply.status(statusCode).header('cache-control', 'no-store').send(body);
}

/** Answers a request that the HTTP parser rejected, so that no route saw it. */
export function sendConnectionError(
  error: ConnectionError,
  socket: Socket
): void {
  const { code, message, statusCode } =
    error.code === 'HPE_HEADER_OVERFLOW'
      ? new ApiError(
          'request_too_large',
          `URL and headers exceed ${maxHeaderSize} bytes`
        )
      : new ApiError('invalid_request', 'Request is malformed or incomplete');
  if (socket.writable) {
    const body = JSON.stringify({ code, message });
    socket.write(
      `HTTP/1.1 ${statusCode} ${STATUS_CODES[statusCode]}\r\nConnection: close\r\nContent-Type: application/json\r\nContent-Length: ${body.length}\r\n\r\n${body}`
    );
  }
  socket.destroy();
}
