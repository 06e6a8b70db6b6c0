import {
  API_ERROR_STATUS,
  apiErrorSchema,
  boardSchema,
  journeyOptionListSchema,
  locationChangesSchema,
  locationListSchema,
  serviceSchema,
} from '@rightaway/contract';
import * as fc from 'fast-check';
import { expect } from 'vitest';

import { createServiceId } from '../boards/service-id';
import { test } from '../testing/server-fixtures';
import {
  createJourneyRequest,
  getBoardPath,
  LOCATION_IDS,
} from '../testing/test-data';

const PROPERTY_OPTIONS = { seed: 20270107, numRuns: 400 };
const locationIds = Object.values(LOCATION_IDS);
const getMode = (id) => id.split('-')[0];

const replacementArbitrary = fc.oneof(
  fc.constantFrom(
    undefined,
    null,
    '',
    ' ',
    '\0',
    '%',
    "'--",
    '__proto__',
    '1e999',
    '0x10',
    'a'.repeat(3000)
  ),
  fc.constantFrom(
    'train',
    'bus',
    'air',
    'arrive',
    'KGX',
    'ZZZ',
    'a:999999999',
    ...locationIds
  ),
  fc.string({ unit: 'binary' }),
  fc.double(),
  fc.jsonValue({ maxDepth: 2 }),
  fc.array(fc.constantFrom('train', '1'), { maxLength: 3 }),
  fc.constantFrom(
    '0000-01-01T00:00:00+23:59',
    '9999-12-31T23:59:59-23:59',
    '2027-02-30T00:00:00Z'
  ),
  fc.date({ noInvalidDate: true }).map((date) => date.toISOString()),
  fc
    .tuple(fc.constantFrom(...locationIds), fc.string())
    .map((parts) => createServiceId(...parts))
);

/** Replaces a value, or splices text into it. */
const mutationArbitrary = fc.oneof(
  replacementArbitrary.map((replacement) => () => replacement),
  fc
    .tuple(
      fc.nat(30),
      fc.nat(2),
      fc.string({ maxLength: 2, unit: 'binary-ascii' })
    )
    .map(
      ([index, deleteCount, text]) =>
        (value) =>
          typeof value === 'string'
            ? value.slice(0, index) + text + value.slice(index + deleteCount)
            : text
    )
);

function mutateParameters(validParameters) {
  return fc
    .tuple(
      fc.constantFrom(...validParameters),
      fc.array(fc.tuple(fc.nat(), mutationArbitrary), { maxLength: 2 })
    )
    .map(([original, mutations]) => {
      const parameters = { ...original };
      const names = Object.keys(parameters);
      for (const [index, mutateValue] of mutations) {
        const name = names[index % names.length];
        parameters[name] = mutateValue(parameters[name]);
      }
      return parameters;
    });
}

/** An array becomes a repeated query parameter. */
function createRequest(url, parameters) {
  if (url === '/journeys') return { method: 'POST', url, payload: parameters };
  const entries = Object.entries(parameters).flatMap(([name, value]) =>
    [value ?? []]
      .flat()
      .map((item) => [
        name,
        typeof item === 'string' ? item : JSON.stringify(item),
      ])
  );
  return { url: `${url}?${new URLSearchParams(entries)}` };
}

async function listServiceQueries(server) {
  const boards = await Promise.all(
    locationIds.map((id) => server.inject(getBoardPath(id)))
  );
  return boards.flatMap((board) =>
    board.json().departures.map(({ serviceId, mode }) => ({ serviceId, mode }))
  );
}

test.for([
  [
    '/board',
    boardSchema,
    () =>
      locationIds.map((id) => ({
        locationId: id,
        mode: getMode(id),
        callingPointCode: undefined,
      })),
  ],
  ['/service', serviceSchema, listServiceQueries],
  [
    '/nearby',
    locationListSchema,
    () => [
      { lat: '51.5', lon: '-0.14', radius: '500' },
      { lat: '90', lon: '180', radius: '2000' },
    ],
  ],
  ['/journeys', journeyOptionListSchema, () => [createJourneyRequest()]],
  [
    '/locations/index',
    locationChangesSchema,
    async (server) => [
      { since: (await server.inject('/locations/index')).json().version },
    ],
  ],
])(
  '%s answers mutated parameters with a contract body or a typed 4xx',
  async ([url, bodySchema, listValidParameters], { createInstance }) => {
    const server = await createInstance();
    const seenStatuses = new Set();
    await fc.assert(
      fc.asyncProperty(
        mutateParameters(await listValidParameters(server)),
        async (parameters) => {
          const response = await server.inject(createRequest(url, parameters));
          seenStatuses.add(response.statusCode);
          if (response.statusCode === 200) {
            bodySchema.parse(response.json());
            return;
          }
          const { code } = apiErrorSchema.parse(response.json());
          expect(response.statusCode).toBe(API_ERROR_STATUS[code]);
          expect(response.statusCode).toBeLessThan(500);
        }
      ),
      PROPERTY_OPTIONS
    );
    expect([...seenStatuses]).toEqual(expect.arrayContaining([200, 400]));
  }
);

test('any method and path outside the API gets a typed 4xx', async ({
  createInstance,
}) => {
  const server = await createInstance(
    {},
    { webDirectory: import.meta.dirname }
  );
  const segmentArbitrary = fc.oneof(
    fc.webSegment(),
    fc.constantFrom(
      '%2e%2e',
      '..%2fmain.ts',
      '%00',
      '%zz',
      '%c0%af',
      'a'.repeat(300)
    )
  );
  await fc.assert(
    fc.asyncProperty(
      fc.constantFrom('GET', 'POST', 'PUT', 'DELETE', 'OPTIONS'),
      fc.array(segmentArbitrary, { maxLength: 4 }),
      async (method, segments) => {
        const response = await server.inject({
          method,
          url: `/x/${segments.join('/')}`,
        });
        expect(['route_not_found', 'invalid_request']).toContain(
          response.json().code
        );
      }
    ),
    PROPERTY_OPTIONS
  );
});
