import { trainServiceSchema } from '@rightaway/contract';
import * as fc from 'fast-check';
import { ok } from 'neverthrow';
import { expect, it } from 'vitest';

import { createAdapterHarness } from '../testing/adapter-harness';
import {
  mutateResponse,
  MUTATION_RUN_OPTIONS,
} from '../testing/response-mutation';
import {
  boardAdapter,
  createGroup,
  createResponse,
  createRow,
  createServiceQuery,
  NOW,
  serviceAdapter,
  STATION,
} from './testing/fixtures';

const BOARD = createResponse({
  trainServices: [
    createRow('16:48', { etd: '16:53', delayReason: 'Flooding' }),
    createRow('17:00', { etd: 'Delayed', filterLocationCancelled: true }),
  ],
  busServices: [createRow('17:10')],
  nrccMessages: [{ Value: '<p>Lift closed.</p>' }],
});
const DETAILS = createResponse({
  ...createRow('16:49', { ata: '16:48', length: 8 }),
  formation: { coaches: [{ number: 'A' }] },
  previousCallingPoints: [createGroup(['VIC', '16:30', { at: '16:32' }])],
  subsequentCallingPoints: [
    createGroup(['HHE', '17:30', { et: '17:34' }]),
    createGroup(['HHE', '17:30'], ['LIT', '18:20']),
  ],
});

it('maps a mutated board to valid rows or a typed error', async () => {
  const harness = createAdapterHarness(
    boardAdapter,
    STATION,
    NOW.toISOString()
  );

  expect(await harness.checkMutations(BOARD)).toEqual([
    'complete',
    'error',
    'partial',
  ]);
});

it('maps mutated service details to a valid service or a typed error', async () => {
  const outcomes = new Set();

  await fc.assert(
    fc.asyncProperty(mutateResponse(DETAILS.body), async (response) => {
      const result = await serviceAdapter.fetchService(
        createServiceQuery(NOW),
        async () => ok(response)
      );
      if (result.isOk()) trainServiceSchema.parse(result.value);
      else expect(result.error.code).toMatch(/^feed_/);
      outcomes.add(result.isOk());
    }),
    MUTATION_RUN_OPTIONS
  );

  expect(outcomes).toEqual(new Set([true, false]));
});
