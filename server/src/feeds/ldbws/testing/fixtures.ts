import { deriveTiming, type Location } from '@rightaway/contract';
import { ok } from 'neverthrow';
import { vi } from 'vitest';

import { createServiceId } from '../../../boards/service-id';
import type { FeedResponse, SendFeedRequest } from '../../adapter.types';
import { createLdbwsBoardAdapter, createLdbwsServiceAdapter } from '../adapter';

export const NOW = new Date('2027-01-07T16:49:00Z');

export const STATION: Location = {
  id: 'train-ECR',
  mode: 'train',
  code: 'ECR',
  name: 'East Croydon',
  lat: 51.375,
  lon: -0.093,
};

const BOARD_SETTINGS = { url: 'https://board.test', apiKey: 'board-key' };

export const boardAdapter = createLdbwsBoardAdapter(BOARD_SETTINGS);
export const serviceAdapter = createLdbwsServiceAdapter(
  { url: 'https://service.test', apiKey: 'service-key' },
  BOARD_SETTINGS
);

export function createRow(std: string | undefined, fields = {}) {
  return {
    serviceID: `id-${std}`,
    std,
    etd: 'On time',
    platform: '3',
    operator: 'Southern',
    destination: [{ locationName: 'Brighton', crs: 'BTN' }],
    isCancelled: false,
    ...fields,
  };
}

/** Each point is `[crs, st, further fields]`. */
export function createGroup(...points: [string, string, object?][]) {
  return {
    callingPoint: points.map(([crs, st, fields = { et: 'On time' }]) => ({
      locationName: `Station ${crs}`,
      crs,
      st,
      ...fields,
    })),
  };
}

/** Returns a board or service details response for {@link STATION}. */
export function createResponse(fields = {}): FeedResponse {
  const body = { generatedAt: NOW, locationName: STATION.name, crs: 'ECR' };
  return { status: 200, body: JSON.stringify({ ...body, ...fields }) };
}

/** Returns `responses` in turn, and then repeats the last. */
export function createSendRequest(...responses: FeedResponse[]) {
  return vi.fn<SendFeedRequest>(async () =>
    ok(responses.length > 1 ? responses.shift()! : responses[0]!)
  );
}

export function createServiceQuery(scheduledAt: Date, rowKey = 'id') {
  const departure = {
    serviceId: createServiceId(STATION.id, rowKey),
    mode: 'train' as const,
    destination: 'Brighton',
    ...deriveTiming({ scheduledAt, expectedAt: scheduledAt }),
  };
  return { location: STATION, departure, now: NOW };
}

export function requestBoard(sendRequest: SendFeedRequest, query = {}) {
  return boardAdapter.fetchBoard(
    { location: STATION, now: NOW, ...query },
    sendRequest
  );
}

export async function fetchBoard(fields: object) {
  const result = await requestBoard(async () => ok(createResponse(fields)));
  return result._unsafeUnwrap();
}

/** The service leaves at 17:00 unless `fields` and `scheduledAt` say otherwise. */
export async function fetchService(
  fields: object,
  scheduledAt = new Date('2027-01-07T17:00:00Z')
) {
  const result = await serviceAdapter.fetchService(
    createServiceQuery(scheduledAt),
    async () => ok(createResponse({ std: '17:00', etd: 'On time', ...fields }))
  );
  return result._unsafeUnwrap();
}
