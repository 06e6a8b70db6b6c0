import {
  createServer,
  type IncomingMessage,
  type ServerResponse,
} from 'node:http';

import { MINUTE_MS } from '@rightaway/contract';

import { FEED_NAMES } from '../config/config.types';
import { listenOnLoopback } from './listen-on-loopback';
import { createResponseBody, type ResponseOptions } from './provider-responses';

export const STUB_API_KEY = 'stub-key-5f3a9c';

export const PROVIDER_NAMES = [
  'rail-board',
  'rail-service',
  'siri',
  'tfl',
  'translink',
  'flight',
  'journey',
] as const;
export type ProviderName = (typeof PROVIDER_NAMES)[number];

export type ProviderHandler = (exchange: {
  readonly request: IncomingMessage;
  readonly response: ServerResponse;
  readonly sendValidResponse: () => void;
}) => void;

export interface StubProvider {
  /** Server settings that point every feed here, without request limits. */
  readonly environment: Record<string, string>;
  /** Without `handler`, restores the valid responses. */
  readonly setHandler: (name: ProviderName, handler?: ProviderHandler) => void;
  readonly setOptions: (options: Partial<ResponseOptions>) => void;
  readonly getRequestCount: (name: ProviderName) => number;
  readonly close: () => void;
}

/** One loopback server for all providers, whose behaviour a test can replace. */
export async function startStubProvider(): Promise<StubProvider> {
  const handlers = new Map<string, ProviderHandler | undefined>();
  const requestCounts = new Map<string, number>();
  const getRequestCount = (name: string): number =>
    requestCounts.get(name) ?? 0;
  const options: ResponseOptions = {
    rowCount: 4,
    startMs: Date.now() + 2 * MINUTE_MS,
    flightStatus: 'Expected',
  };

  const server = createServer((request, response) => {
    const url = new URL(request.url ?? '', 'http://127.0.0.1');
    const name = url.pathname.split('/')[1] ?? '';
    requestCounts.set(name, getRequestCount(name) + 1);
    const sendValidResponse = (): void => {
      response.end(createResponseBody(name, url, options));
    };
    const handleRequest = handlers.get(name) ?? sendValidResponse;
    handleRequest({ request, response, sendValidResponse });
  });
  const port = await listenOnLoopback(server);

  const settings = [
    ...PROVIDER_NAMES.flatMap((name) => {
      const prefix = name.toUpperCase().replace('-', '_');
      return [
        [`${prefix}_URL`, `http://127.0.0.1:${port}/${name}`],
        [`${prefix}_API_KEY`, STUB_API_KEY],
      ];
    }),
    ...FEED_NAMES.flatMap((name) => [
      [`${name.toUpperCase()}_DAILY_REQUEST_LIMIT`, 'none'],
      [`${name.toUpperCase()}_REQUESTS_PER_SECOND`, 'none'],
    ]),
    ['SIRI_USERNAME', 'stub-user'],
    ['SIRI_PASSWORD', STUB_API_KEY],
    ['RATE_LIMIT_PER_MINUTE', 'none'],
  ];
  return {
    environment: Object.fromEntries(settings),
    setHandler: (name, handler) => handlers.set(name, handler),
    setOptions: (changes) => Object.assign(options, changes),
    getRequestCount,
    close: () => server.close().closeAllConnections(),
  };
}
