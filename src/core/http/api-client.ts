import { SECOND_MS } from '@rightaway/contract';
import axios, {
  type AxiosAdapter,
  type AxiosRequestConfig,
  type AxiosResponse,
} from 'axios';
import { err, ok, ResultAsync } from 'neverthrow';
import type * as z from 'zod';

import { AppError, type AppResult } from '../errors/app-error';
import type { Clock } from '../time/clock';
import { mapRequestError } from './map-request-error';

export const REQUEST_TIMEOUT_MS = 10 * SECOND_MS;
const DOWNLOAD_TIMEOUT_MS = 300 * SECOND_MS;

export interface JsonRequest<Body> {
  readonly path: string;
  readonly query?: Readonly<Record<string, string | number | undefined>>;
  /** Makes the request a POST. */
  readonly body?: unknown;
  readonly schema: z.ZodType<Body>;
  /** Asks the server for newer data than its cache would return. */
  readonly shouldBypassCache?: boolean;
  readonly signal?: AbortSignal;
}

export interface ApiClient {
  readonly fetchJson: <Body>(
    request: JsonRequest<Body>
  ) => Promise<AppResult<Body>>;
  readonly fetchBytes: (path: string) => Promise<AppResult<Uint8Array>>;
}

interface ApiClientOptions {
  /** Undefined means the page's own origin. */
  readonly baseUrl: string | undefined;
  readonly clock: Clock;
  readonly adapter?: AxiosAdapter;
}

export function createApiClient({
  baseUrl,
  clock,
  adapter,
}: ApiClientOptions): ApiClient {
  const client = axios.create({
    baseURL: baseUrl,
    // React Native stores and sends cookies unless this is false.
    withCredentials: false,
    adapter,
  });

  /** On iOS, axios's own timeout limits only the pauses in a response. */
  function sendRequest<Data>(
    config: AxiosRequestConfig,
    timeoutMs = REQUEST_TIMEOUT_MS
  ): ResultAsync<AxiosResponse<Data>, AppError> {
    const controller = new AbortController();
    const abortRequest = (): void => controller.abort();
    const timer = setTimeout(abortRequest, timeoutMs);
    config.signal?.addEventListener?.('abort', abortRequest);
    return ResultAsync.fromPromise(
      client
        .request<Data>({ ...config, signal: controller.signal })
        .finally(() => clearTimeout(timer)),
      mapRequestError
    );
  }

  return {
    async fetchJson({ path, query, body, schema, shouldBypassCache, signal }) {
      const sentAtMs = Date.now();
      return sendRequest<unknown>({
        url: path,
        method: body === undefined ? 'GET' : 'POST',
        params: query,
        data: body,
        headers: shouldBypassCache ? { 'Cache-Control': 'no-cache' } : {},
        signal,
      }).andThen(({ data, status, headers }) => {
        const parsed = schema.safeParse(data);
        if (!parsed.success) {
          return err(
            new AppError('unexpectedResponse', { status, cause: parsed.error })
          );
        }
        clock.correctOffset({ dateHeader: String(headers.date), sentAtMs });
        return ok(parsed.data);
      });
    },
    async fetchBytes(path) {
      return sendRequest<ArrayBuffer>(
        {
          url: path,
          responseType: 'arraybuffer',
        },
        DOWNLOAD_TIMEOUT_MS
      ).map(({ data }) => new Uint8Array(data));
    },
  };
}
