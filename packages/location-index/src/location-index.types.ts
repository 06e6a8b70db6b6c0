import type { Location, Mode, NearbyQuery } from '@rightaway/contract';

export interface SearchOptions {
  readonly mode?: Mode;
  /** Defaults to 50. */
  readonly limit?: number;
}

export interface OpenOptions {
  /** The output of `encodeLocationDelta`, to apply over the index. */
  readonly deltaBytes?: Uint8Array;
  /** For a caller that uses `verifyLocationIndex`, which does not block. */
  readonly skipChecksum?: boolean;
}

export interface IndexMetadata {
  /** `<datasetId>:<sequence>`. */
  readonly version: string;
  /** When that version was imported; orders indexes of different datasets. */
  readonly importedAt: string;
  /** The index holds generated locations, so a release must not bundle it. */
  readonly isSample: boolean;
}

export interface LocationIndex {
  readonly metadata: IndexMetadata;
  readonly locationCount: number;
  /** Most relevant first. Empty for a query outside 2 to 100 characters. */
  searchLocations(query: string, options?: SearchOptions): Location[];
  findLocation(locationId: string): Location | undefined;
  /** Nearest first. `mode` defaults to bus. */
  findNearbyStops(query: NearbyQuery, mode?: Mode): Location[];
}
