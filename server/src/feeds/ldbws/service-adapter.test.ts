import { expect, it } from 'vitest';

import {
  createGroup,
  createResponse,
  createRow,
  createSendRequest,
  createServiceQuery,
  fetchBoard,
  NOW,
  serviceAdapter,
  STATION,
} from './testing/fixtures';

const DETAILS_FAILURE = { status: 500, body: '{"Message":"Unable"}' };
const QUERY = createServiceQuery(new Date('2027-01-07T17:30:00Z'), 'id-17:30');

it.each([
  ['ab+c/d==', 'ab%2Bc%2Fd%3D%3D'],
  ['11110871PADTON__', '11110871PADTON__'],
  ['a~b?c#d%20', 'a~b%3Fc%23d%2520'],
])(
  'sends serviceID %s unchanged as one path segment',
  async (serviceID, segment) => {
    const board = await fetchBoard({
      trainServices: [createRow('17:00', { serviceID })],
    });
    const sendRequest = createSendRequest(createResponse({ std: '17:00' }));

    await serviceAdapter.fetchService(
      { location: STATION, departure: board.departures[0], now: NOW },
      sendRequest
    );

    expect(sendRequest).toHaveBeenCalledExactlyOnceWith({
      method: 'GET',
      url: `https://service.test/GetServiceDetails/${segment}`,
      headers: { 'x-apikey': 'service-key' },
    });
  }
);

it('takes the calling points from the board when the details request fails', async () => {
  const trainServices = [
    createRow('17:29', {
      subsequentCallingPoints: [createGroup(['PUR', '17:36'])],
    }),
    createRow('17:30', {
      subsequentCallingPoints: [createGroup(['GTW', '17:45'])],
    }),
  ];
  const sendRequest = createSendRequest(
    DETAILS_FAILURE,
    createResponse({ trainServices })
  );

  const result = await serviceAdapter.fetchService(QUERY, sendRequest);

  expect(result._unsafeUnwrap().callingPoints).toMatchObject([
    { code: 'ECR' },
    { code: 'GTW' },
  ]);
  expect(sendRequest).toHaveBeenLastCalledWith({
    method: 'GET',
    url: 'https://board.test/GetDepBoardWithDetails/ECR',
    query: { numRows: 25, timeOffset: 40 },
    headers: { 'x-apikey': 'board-key' },
  });
});

it.each([
  ['both requests fail', [DETAILS_FAILURE], 2],
  ['the board lacks the service', [DETAILS_FAILURE, createResponse()], 2],
  ['the key is refused', [{ status: 401, body: '{}' }], 1],
  ['the body is null', [{ status: 200, body: 'null' }], 1],
  ['the body has no time', [createResponse()], 1],
])('reports an error when %s', async (_, responses, requestCount) => {
  const sendRequest = createSendRequest(...responses);

  const result = await serviceAdapter.fetchService(QUERY, sendRequest);

  expect(result._unsafeUnwrapErr().code).toBe('feed_bad_response');
  expect(sendRequest).toHaveBeenCalledTimes(requestCount);
});
