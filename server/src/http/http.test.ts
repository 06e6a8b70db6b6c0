import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { gzipSync } from 'node:zlib';

import { afterAll, describe, expect } from 'vitest';

import { test } from '../testing/server-fixtures';
import { getBoardPath } from '../testing/test-data';

const BOARD_PATH = getBoardPath('train-KGX');

describe('API', () => {
  test('forbids HTTP caching of boards and errors', async ({
    createInstance,
  }) => {
    const server = await createInstance();
    for (const url of [BOARD_PATH, '/service', '/health']) {
      expect((await server.inject(url)).headers).toMatchObject({
        'cache-control': 'no-store',
        'x-content-type-options': 'nosniff',
      });
    }
  });

  test('lets only listed origins send Cache-Control and read Date', async ({
    createInstance,
  }) => {
    const origin = 'https://app.example';
    const server = await createInstance({ CORS_ORIGINS: origin });
    const preflight = await server.inject({
      method: 'OPTIONS',
      url: BOARD_PATH,
      headers: { origin, 'access-control-request-method': 'GET' },
    });
    expect(preflight.headers['access-control-allow-headers']).toContain(
      'Cache-Control'
    );
    for (const url of [BOARD_PATH, '/board']) {
      expect(
        (await server.inject({ url, headers: { origin } })).headers
      ).toMatchObject({
        'access-control-allow-origin': origin,
        'access-control-expose-headers': 'Date',
      });
    }
    const foreign = await server.inject({
      url: BOARD_PATH,
      headers: { origin: 'https://other.example' },
    });
    expect(foreign.headers).not.toHaveProperty('access-control-allow-origin');
  });

  test.for([
    ['ignores X-Forwarded-For by default', '', ['192.0.2.1', '192.0.2.2'], 429],
    [
      'counts each client of a trusted proxy',
      'true',
      ['192.0.2.1', '192.0.2.2'],
      200,
    ],
    [
      'ignores addresses that a client prepends',
      'true',
      ['192.0.2.1', '192.0.2.2, 192.0.2.1'],
      429,
    ],
  ])(
    'the rate limit %s',
    async ([, trustProxy, addresses, expectedStatus], { createInstance }) => {
      const server = await createInstance({
        RATE_LIMIT_PER_MINUTE: '1',
        TRUST_PROXY: trustProxy,
      });
      const sendRequest = (url, address) =>
        server.inject({ url, headers: { 'x-forwarded-for': address } });
      await sendRequest('/health', addresses[0]);
      expect((await sendRequest(BOARD_PATH, addresses[1])).statusCode).toBe(
        expectedStatus
      );
    }
  );

  test('a rate-limited response says when to retry', async ({
    createInstance,
  }) => {
    const server = await createInstance({ RATE_LIMIT_PER_MINUTE: '1' });
    await server.inject(BOARD_PATH);
    const response = await server.inject('/locations/index');
    expect(response.json().code).toBe('rate_limited');
    expect(Number(response.headers['retry-after'])).toBeGreaterThan(0);
  });

  test.for([
    [
      'an oversized body',
      'application/json',
      `"${'x'.repeat(4096)}"`,
      'request_too_large',
    ],
    ['malformed JSON', 'application/json', '{', 'invalid_request'],
    ['another content type', 'application/xml', '<a/>', 'invalid_request'],
  ])(
    'refuses %s with a typed error',
    async ([, contentType, payload, code], { createInstance }) => {
      const response = await (
        await createInstance()
      ).inject({
        method: 'POST',
        url: '/journeys',
        headers: { 'content-type': contentType },
        payload,
      });
      expect(response.json().code).toBe(code);
    }
  );

  test('refuses an oversized URL with a typed error', async ({
    createInstance,
  }) => {
    const server = await createInstance();
    const url = await server.listen({ host: '127.0.0.1', port: 0 });
    const response = await fetch(`${url}/board?mode=${'a'.repeat(17_000)}`);
    expect((await response.json()).code).toBe('request_too_large');
  });

  test('describes every route in OpenAPI', async ({ createInstance }) => {
    const { paths } = (
      await (await createInstance()).inject('/openapi.json')
    ).json();
    expect(Object.keys(paths).sort()).toEqual([
      '/board',
      '/health',
      '/journeys',
      '/locations/index',
      '/locations/snapshot',
      '/nearby',
      '/service',
    ]);
    expect(paths['/board'].get.parameters.map(({ name }) => name)).toEqual([
      'locationId',
      'mode',
      'callingPointCode',
    ]);
  });
});

describe('web app', () => {
  const PAGE = '<!doctype html><title>Rightaway</title>';
  const BUNDLE_NAME = `entry-${'0a'.repeat(16)}.js`;
  const webDirectory = mkdtempSync(path.join(tmpdir(), 'rightaway-web-'));
  writeFileSync(path.join(webDirectory, 'index.html'), PAGE);
  writeFileSync(path.join(webDirectory, BUNDLE_NAME), '1');
  writeFileSync(path.join(webDirectory, `${BUNDLE_NAME}.gz`), gzipSync('1'));
  afterAll(() => rmSync(webDirectory, { recursive: true }));

  test.for([
    '/',
    '/stops/train-KGX',
    '/services/train/train-KGX~YWJj',
    '/nearby-stops',
    '/planner/results?from=train-KGX',
    '/no/such/page',
  ])(
    'the link %s gets the page, revalidated and under the security policy',
    async (url, { createInstance }) => {
      const server = await createInstance({}, { webDirectory });
      const response = await server.inject({
        url,
        headers: { accept: 'text/html' },
      });
      expect([response.statusCode, response.body]).toEqual([200, PAGE]);
      expect(response.headers).toMatchObject({
        'cache-control': 'no-cache',
        'content-security-policy':
          expect.stringContaining("default-src 'self'"),
        'referrer-policy': 'no-referrer',
      });
    }
  );

  test('a hashed bundle is precompressed and immutable', async ({
    createInstance,
  }) => {
    const server = await createInstance({}, { webDirectory });
    const response = await server.inject({
      url: `/${BUNDLE_NAME}`,
      headers: { 'accept-encoding': 'gzip' },
    });
    expect(response.headers['content-encoding']).toBe('gzip');
    expect(response.headers['cache-control']).toContain('immutable');
  });

  test.for([
    ['a missing script', webDirectory, '*/*'],
    ['a page without a web export', undefined, 'text/html'],
  ])('%s is a typed 404', async ([, directory, accept], { createInstance }) => {
    const server = await createInstance({}, { webDirectory: directory });
    const response = await server.inject({
      url: '/missing.js',
      headers: { accept },
    });
    expect([response.statusCode, response.json().code]).toEqual([
      404,
      'route_not_found',
    ]);
  });
});
