import {
  type AxiosAdapter,
  AxiosError,
  type InternalAxiosRequestConfig,
} from 'axios';

interface StubResponse {
  status?: number;
  data: unknown;
  headers?: Record<string, string>;
}

/** Returning undefined simulates a network failure. */
export type RequestHandler = (
  request: InternalAxiosRequestConfig
) => StubResponse | undefined | Promise<StubResponse | undefined>;

export function createHttpAdapter(handleRequest: RequestHandler): AxiosAdapter {
  return async (config) => {
    const stub = await handleRequest(config);
    if (!stub)
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    const response = {
      status: 200,
      statusText: '',
      headers: {},
      config,
      ...stub,
    };
    if (response.status < 400) return response;
    throw new AxiosError(
      `HTTP ${response.status}`,
      AxiosError.ERR_BAD_RESPONSE,
      config,
      undefined,
      response
    );
  };
}
