import axios, { isAxiosError } from 'axios';
import { err, ok } from 'neverthrow';

import { ApiError, type ApiResult } from '../api-error';
import type { FeedRequest, FeedResponse } from './adapter.types';

export const MAX_RESPONSE_BYTES = 4 * 1024 * 1024;

const httpClient = axios.create({
  // National Rail's gateway refuses the default agents of some libraries.
  headers: { 'User-Agent': 'Rightaway/1.0' },
  // A redirect would send the key to another host.
  maxRedirects: 0,
  // An inherited HTTP_PROXY would also capture providers on this machine.
  proxy: false,
  // Counted after decompression.
  maxContentLength: MAX_RESPONSE_BYTES,
  responseType: 'text',
  validateStatus: null,
});

export function createTimeoutError(): ApiError {
  return new ApiError('feed_timeout', 'Provider did not respond in time');
}

/** The axios error holds the request with its key, so only its code is kept. */
function createTransportError(error: unknown): ApiError {
  const axiosError = isAxiosError(error) ? error : undefined;
  return new ApiError(
    'feed_bad_response',
    axiosError?.message.startsWith('maxContentLength')
      ? `Provider response exceeds ${MAX_RESPONSE_BYTES} bytes`
      : `Provider connection failed with code ${axiosError?.code ?? 'unknown'}`
  );
}

/** Sends one request. `signal` ends it at any stage, the body included. */
export async function sendHttpRequest(
  { method, url, query, headers, body }: FeedRequest,
  signal: AbortSignal
): Promise<ApiResult<FeedResponse>> {
  try {
    const { status, data } = await httpClient.request<string>({
      method,
      url,
      params: query,
      headers,
      data: body,
      signal,
    });
    return ok({ status, body: data });
  } catch (error) {
    return err(
      signal.aborted ? createTimeoutError() : createTransportError(error)
    );
  }
}
