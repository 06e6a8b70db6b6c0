import type { Location } from '@rightaway/contract';

import type { IndexMetadata } from './location-index.types';

export function encodeLocationIndex(
  locations: Iterable<Location>,
  metadata: IndexMetadata
): Uint8Array {
  return new TextEncoder().encode(
    JSON.stringify({ metadata, locations: [...locations] })
  );
}
