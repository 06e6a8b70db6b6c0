import {
  type FastifyReply,
  type FastifyRequest,
  type FastifyServerOptions,
  LogController,
  type LogLevel,
} from 'fastify';
import pino from 'pino';

const BUFFER_BYTES = 4096;
const FLUSH_INTERVAL_MS = 100;

export interface LogStream {
  readonly write: (line: string) => void;
}

/** Replaces Fastify's request lines, which hold the URL and client address. */
class RouteLogController extends LogController {
  constructor() {
    super({ disableRequestLogging: true });
  }

  override requestCompleted(
    _error: Error | null | undefined,
    request: FastifyRequest,
    reply: FastifyReply
  ): void {
    request.log.info({
      method: request.method,
      route: request.routeOptions.url,
      status: reply.statusCode,
      durationMs: Math.round(reply.elapsedTime),
    });
  }

  /** A handler that outlives its deadline gets here; the error holds the URL. */
  override replyAlreadySent(): void {}

  override promiseRejectedAfterSent(): void {}
}

export function createLoggingOptions(
  level: LogLevel,
  stream?: LogStream
): Pick<
  FastifyServerOptions,
  'logger' | 'logController' | 'childLoggerFactory'
> {
  return {
    logger: { level, stream },
    logController: new RouteLogController(),
    // A request writes one line, so it needs no logger with a request id.
    childLoggerFactory: (logger) => logger,
  };
}

/** Writes to standard output in batches, which saves a system call per request. */
export function createBufferedLogStream(): LogStream {
  const stream = pino.destination({
    sync: true,
    minLength: BUFFER_BYTES,
    periodicFlush: FLUSH_INTERVAL_MS,
  });
  process.on('exit', () => stream.flushSync());
  return stream;
}
