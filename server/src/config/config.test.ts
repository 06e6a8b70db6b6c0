import { expect, test } from 'vitest';

import { parseConfig } from './config';

test('defaults to loopback, no provider and a daily limit on metered feeds', () => {
  const config = parseConfig({})._unsafeUnwrap();
  expect(config).toMatchObject({
    host: '127.0.0.1',
    port: 3000,
    trustedProxies: [],
    corsOrigins: [],
    rateLimitPerMinute: 600,
    feedLimits: {
      rail: { cacheTtlMs: 30_000, dailyRequestLimit: Infinity },
      siri: { dailyRequestLimit: 3000 },
      translink: { dailyRequestLimit: 3000 },
      flight: { dailyRequestLimit: 650, requestsPerSecond: 1 },
    },
  });
  expect(config.providers).toEqual({});
});

test('reads blank values, padding and trailing slashes as their clean forms', () => {
  const config = parseConfig({
    PORT: '',
    SIRI_URL: '  ',
    RAIL_BOARD_URL: ' https://rail.example/api/ ',
    RAIL_BOARD_API_KEY: 'key\r',
    RAIL_CACHE_TTL_SECONDS: '0',
    FLIGHT_DAILY_REQUEST_LIMIT: 'none',
    CORS_ORIGINS: 'https://App.example/, http://localhost:8081,',
    TRUST_PROXY: 'off',
  })._unsafeUnwrap();
  expect(config).toMatchObject({
    port: 3000,
    corsOrigins: ['https://app.example', 'http://localhost:8081'],
    trustedProxies: [],
    feedLimits: {
      rail: { cacheTtlMs: 0 },
      flight: { dailyRequestLimit: Infinity },
    },
  });
  expect(config.providers).toEqual({
    railBoard: { url: 'https://rail.example/api', apiKey: 'key' },
  });
});

test.each([
  ['PORT', '70000'],
  ['DATABASE_URL', 'mysql://user:secret@host/name'],
  ['TFL_URL', 'api.example?key=secret'],
  ['TFL_URL', 'file:///secret'],
  ['RAIL_CACHE_TTL_SECONDS', '30s'],
  ['SIRI_DAILY_REQUEST_LIMIT', '-1'],
  ['FLIGHT_REQUESTS_PER_SECOND', 'fast'],
  ['CORS_ORIGINS', '*'],
  ['TRUST_PROXY', 'nginx'],
  ['TRUST_PROXY', '0.0.0.0/0'],
  ['TFL_URL', 'https://api.example/?key=secret'],
  ['TFL_URL', 'https://api.example/#top'],
])('names %s without quoting the invalid value %s', (name, value) => {
  const { message } = parseConfig({ [name]: value })._unsafeUnwrapErr();
  expect(message).toContain(`${name} must be`);
  expect(message).not.toContain(value);
});

test('reports every problem on one line', () => {
  const result = parseConfig({ PORT: 'x', FLIGHT_URL: 'https://air.example' });
  expect(result._unsafeUnwrapErr().message).toMatch(
    /^.*PORT must be .*; FLIGHT_API_KEY must be set.*$/
  );
});

test('keeps the SIRI endpoint as it is written, and accepts the debug level', () => {
  const url = 'https://bus.example/siri/?version=2/';
  const result = parseConfig({
    SIRI_URL: url,
    SIRI_USERNAME: 'user',
    LOG_LEVEL: 'debug',
  });
  expect(result._unsafeUnwrap()).toMatchObject({
    logLevel: 'debug',
    providers: { siri: { url } },
  });
});
