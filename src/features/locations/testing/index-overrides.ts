import type { Location } from '@rightaway/contract';
import { ok } from 'neverthrow';

import { openTestIndex } from '../../../../packages/location-index/src/testing/test-index';
import { createLocationIndexStore } from '../presentation/stores/location-index-store';

/** Returns dependency overrides with an index of `locations` and no updates. */
export function createIndexOverrides(locations?: readonly Location[]) {
  const installedIndex = {
    index: openTestIndex(locations),
    discardCorruptFiles: async () => false,
    installUpdate: async () => undefined,
  };
  return {
    locationIndexStore: createLocationIndexStore({
      loadIndex: async () => ok(installedIndex),
    }),
  };
}
