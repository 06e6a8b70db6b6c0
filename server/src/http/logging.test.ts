import { expect } from 'vitest';

import { test } from '../testing/server-fixtures';
import { PROVIDER_NAMES, STUB_API_KEY } from '../testing/stub-provider';
import {
  createJourneyRequest,
  getBoardPath,
  getServicePath,
  LOCATION_IDS,
} from '../testing/test-data';

const BASIC_CREDENTIALS = btoa(`stub-user:${STUB_API_KEY}`);

const ERROR_BODIES = {
  text: (text) => text,
  JSON: (text) =>
    JSON.stringify({ message: text, crs: [text], departures: text }),
  XML: (text) =>
    `<Siri><ServiceDelivery><Status>false</Status><ErrorCondition><AccessNotAllowedError><ErrorText>${text}</ErrorText></AccessNotAllowedError></ErrorCondition></ServiceDelivery></Siri>`,
};

const KEY_ECHO_HANDLERS = [
  ...[200, 403].flatMap((status) =>
    Object.entries(ERROR_BODIES).map(([format, createBody]) => [
      `a ${status} ${format} body`,
      ({ request, response }) =>
        response
          .writeHead(status, STUB_API_KEY)
          .end(createBody(`${STUB_API_KEY} ${request.rawHeaders.join(' ')}`)),
    ])
  ),
  [
    'a response that is not HTTP',
    ({ request }) => request.socket.end(`${STUB_API_KEY}\r\n\r\n`),
  ],
];

test.for(KEY_ECHO_HANDLERS)(
  'our key in %s reaches neither log nor response',
  async ([, handler], { createInstance, provider, logLines }) => {
    const server = await createInstance();
    const { departures } = (
      await server.inject(getBoardPath('train-YRK'))
    ).json();
    PROVIDER_NAMES.forEach((name) => provider.setHandler(name, handler));
    const paths = [
      ...Object.values(LOCATION_IDS).map(getBoardPath),
      getServicePath(departures[0].serviceId),
    ];
    const responses = await Promise.all(paths.map((url) => server.inject(url)));

    expect(responses.map(({ statusCode }) => statusCode)).toEqual(
      paths.map(() => 502)
    );
    expect(
      logLines.filter((line) => line.includes('feed_bad_response'))
    ).toHaveLength(paths.length);
    const output = JSON.stringify([
      logLines,
      responses.map(({ headers, body }) => [headers, body]),
    ]);
    // A JSON syntax error quotes only the first characters of its input.
    expect(output).not.toContain(STUB_API_KEY.slice(0, 8));
    expect(output).not.toContain(BASIC_CREDENTIALS);
  }
);

test('a request line holds the route pattern, status and duration, and nothing of the user', async ({
  createInstance,
  logLines,
}) => {
  const server = await createInstance();
  const requests = [
    { url: '/nearby?lat=51.5123&lon=-0.1419&radius=500' },
    { url: '/nearby?lat=51.5123' },
    { url: getBoardPath('train-KGX') },
    { url: '/stops/train-KGX?lat=51.5123' },
    { url: '/stops/train-KGX%zz' },
    { url: '/journeys', method: 'POST', payload: createJourneyRequest() },
  ];
  for (const request of requests) {
    await server.inject({
      ...request,
      remoteAddress: '192.0.2.77',
      headers: { 'user-agent': 'Phone/9' },
    });
  }
  expect(JSON.parse(logLines[0])).toMatchObject({
    route: '/nearby',
    status: 200,
    durationMs: expect.any(Number),
  });
  expect(logLines.join('')).not.toMatch(/51\.5123|KGX|YRK|192\.0\.2|Phone/);
});

test('an unexpected error is logged without its properties and hidden from the client', async ({
  createInstance,
  logLines,
}) => {
  const getNow = () => {
    throw Object.assign(new Error('clock failure'), { apiKey: STUB_API_KEY });
  };
  const server = await createInstance({}, { getNow });
  const response = await server.inject(getBoardPath('train-KGX'));
  expect(response.json()).toEqual({
    code: 'internal_error',
    message: 'Internal server error',
  });
  expect(logLines.join('')).toContain('clock failure');
  expect(logLines.join('')).not.toContain(STUB_API_KEY);
});

test('a failed query is logged with its code and without its message', async ({
  createInstance,
  logLines,
  storage,
}) => {
  const server = await createInstance(
    {},
    { database: storage.database.withSchema('absent_schema') }
  );
  await server.inject(getBoardPath('train-KGX'));
  expect(logLines.join('')).toContain('"causeCode":"42P01"');
  expect(logLines.join('')).not.toContain('absent_schema');
});
