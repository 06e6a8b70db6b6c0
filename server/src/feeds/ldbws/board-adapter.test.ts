import { formatUkTime, MINUTE_MS } from '@rightaway/contract';
import { ok } from 'neverthrow';
import { describe, expect, it, vi } from 'vitest';

import {
  createResponse,
  createRow,
  createSendRequest,
  NOW,
  requestBoard,
} from './testing/fixtures';

const WINDOW_FAILURE = {
  status: 500,
  body: '{"Message":"The service is currently unavailable"}',
};

/** Serves `rowCount` trains over two hours. Each request takes 20 seconds. */
function createProvider(rowCount) {
  const timesMs = Array.from(
    { length: rowCount },
    (_, index) =>
      NOW.getTime() + Math.floor((index * 120) / rowCount) * MINUTE_MS
  );
  let nowMs = NOW.getTime() - 20_000;
  return vi.fn(async ({ query }) => {
    nowMs += 20_000;
    const startMs = nowMs + query.timeOffset * MINUTE_MS;
    const endMs = startMs + query.timeWindow * MINUTE_MS;
    const trainServices = timesMs
      .flatMap((timeMs, index) =>
        timeMs >= startMs && timeMs <= endMs
          ? createRow(formatUkTime(timeMs), { serviceID: `id-${index}` })
          : []
      )
      .slice(0, query.numRows);
    return ok(createResponse({ generatedAt: new Date(nowMs), trainServices }));
  });
}

describe('requests', () => {
  it('asks for two hours of departures with the board key', async () => {
    const sendRequest = createSendRequest(createResponse());

    await requestBoard(sendRequest);

    expect(sendRequest).toHaveBeenCalledExactlyOnceWith({
      method: 'GET',
      url: 'https://board.test/GetDepartureBoard/ECR',
      query: { numRows: 149, timeOffset: 0, timeWindow: 120 },
      headers: { 'x-apikey': 'board-key' },
    });
  });

  it('passes the calling-at filter to the provider on every page', async () => {
    const provider = createProvider(200);

    await requestBoard(provider, { callingPointCode: 'GTW' });

    const request = { query: { filterCrs: 'GTW', filterType: 'to' } };
    expect(provider.mock.calls).toMatchObject([[request], [request]]);
  });
});

describe('the two-hour window', () => {
  it.each([
    [148, 1],
    [149, 2],
    [150, 2],
    [330, 3],
    [600, 5],
  ])('returns all %i rows in %i requests', async (rowCount, requestCount) => {
    const provider = createProvider(rowCount);

    const board = (await requestBoard(provider))._unsafeUnwrap();

    expect(board.departures).toHaveLength(rowCount);
    expect(board.windowMinutes).toBe(120);
    expect(provider).toHaveBeenCalledTimes(requestCount);
  });

  it('keeps the first page and reports its period when the second fails', async () => {
    const provider = createProvider(240);

    const result = await requestBoard(async (request) =>
      request.query.timeOffset === 0
        ? provider(request)
        : ok({ status: 503, body: '' })
    );

    expect(result._unsafeUnwrap().departures).toHaveLength(149);
    expect(result._unsafeUnwrap().windowMinutes).toBe(73);
  });

  it('stops after five requests when the provider ignores timeOffset', async () => {
    const trainServices = Array.from({ length: 149 }, (_, index) =>
      createRow('17:00', { serviceID: `id-${index}` })
    );
    const sendRequest = createSendRequest(createResponse({ trainServices }));

    const result = await requestBoard(sendRequest);

    expect(result._unsafeUnwrap().departures).toHaveLength(149);
    expect(sendRequest).toHaveBeenCalledTimes(5);
  });

  it('narrows a window that the provider cannot serve', async () => {
    const provider = createProvider(12);

    const result = await requestBoard(async (request) =>
      request.query.timeWindow > 45 ? ok(WINDOW_FAILURE) : provider(request)
    );

    expect(result._unsafeUnwrap().departures).toHaveLength(4);
    expect(result._unsafeUnwrap().windowMinutes).toBe(30);
  });
});

describe('empty boards and errors', () => {
  it('returns an empty board with its message when no list is present', async () => {
    const nrccMessages = [{ Value: 'No trains run today.' }];

    const result = await requestBoard(
      createSendRequest(createResponse({ nrccMessages }))
    );

    expect(result._unsafeUnwrap()).toEqual({
      departures: [],
      messages: [{ severity: 'major', text: 'No trains run today.' }],
      windowMinutes: 120,
      malformedRowCount: 0,
    });
  });

  it.each([
    [
      '500 with a JSON message',
      { status: 500, body: '{"Message":"board-key"}' },
      1,
    ],
    ['500 for every window', WINDOW_FAILURE, 3],
    ['403 with HTML', { status: 403, body: '<h1>board-key</h1>' }, 1],
    ['200 with HTML', { status: 200, body: '<h1>board-key</h1>' }, 1],
    ['200 with a JSON message', { status: 200, body: '{"Message":"No"}' }, 1],
    ['a list that is no array', createResponse({ trainServices: {} }), 1],
    ['only malformed rows', createResponse({ trainServices: [{}, 1] }), 1],
    [
      'over 2,000 rows',
      createResponse({ trainServices: Array(2001).fill(createRow('17:00')) }),
      1,
    ],
  ])(
    'reports %s as an error, not as an empty board',
    async (_, response, requestCount) => {
      const sendRequest = createSendRequest(response);

      const error = (await requestBoard(sendRequest))._unsafeUnwrapErr();

      expect(error.code).toBe('feed_bad_response');
      expect(error.message).not.toContain('board-key');
      expect(sendRequest).toHaveBeenCalledTimes(requestCount);
    }
  );
});
