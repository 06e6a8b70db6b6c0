import {
  createLocationId,
  departureSchema,
  type Location,
  type Mode,
  sortDepartures,
} from '@rightaway/contract';
import * as fc from 'fast-check';
import { ok } from 'neverthrow';
import { expect } from 'vitest';

import { parseServiceId } from '../../boards/service-id';
import type { BoardAdapter, FeedRequest, FeedResponse } from '../adapter.types';
import { mutateResponse, MUTATION_RUN_OPTIONS } from './response-mutation';

export function createTestLocation(
  mode: Mode,
  code: string,
  name: string
): Location {
  return {
    id: createLocationId(mode, code),
    mode,
    code,
    name,
    lat: 54.6,
    lon: -5.9,
  };
}

export function createJsonResponse(body: unknown): FeedResponse {
  return { status: 200, body: JSON.stringify(body) };
}

/** Runs a board adapter on given responses, with no HTTP. */
export function createAdapterHarness(
  adapter: BoardAdapter,
  location: Location,
  now: string
) {
  const requests: FeedRequest[] = [];

  /** Answers the adapter's requests in order, repeating the last response. */
  function fetchResult(...responses: FeedResponse[]) {
    requests.length = 0;
    return adapter.fetchBoard(
      { location, now: new Date(now) },
      async (request) => {
        requests.push(request);
        return ok(responses[requests.length - 1] ?? responses.at(-1)!);
      }
    );
  }

  /** Asserts that each mutation of `body` gives a valid board or a feed error. */
  async function checkMutations({ body }: FeedResponse) {
    const outcomes = new Set<string>();
    const property = fc.asyncProperty(
      mutateResponse(body),
      async (response) => {
        const result = await fetchResult(response);
        if (result.isErr()) {
          expect(result.error.code).toMatch(/^feed_/);
          outcomes.add('error');
          return;
        }
        const { departures, malformedRowCount } = result.value;
        const serviceIds = departures.map(
          (row) => departureSchema.parse(row).serviceId
        );
        expect(new Set(serviceIds).size).toBe(departures.length);
        expect(departures).toEqual(sortDepartures(departures));
        for (const serviceId of serviceIds) {
          expect(parseServiceId(serviceId)?.locationId).toBe(location.id);
        }
        outcomes.add(malformedRowCount > 0 ? 'partial' : 'complete');
      }
    );
    await fc.assert(property, MUTATION_RUN_OPTIONS);
    return [...outcomes].sort();
  }

  return {
    requests,
    checkMutations,
    fetchBoard: async (...responses: FeedResponse[]) =>
      (await fetchResult(...responses))._unsafeUnwrap(),
    fetchError: async (...responses: FeedResponse[]) =>
      (await fetchResult(...responses))._unsafeUnwrapErr(),
  };
}
