import type { Location, Mode, NearbyQuery } from '@rightaway/contract';

export interface SearchOptions {
  readonly mode?: Mode;
  /** Defaults to 50. */
  readonly limit?: number;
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
  /** Most relevant first. Empty for a query under two characters. */
  searchLocations(query: string, options?: SearchOptions): Location[];
  findLocation(locationId: string): Location | undefined;
  /** Bus stops only, nearest first. */
  findNearbyStops(query: NearbyQuery): Location[];
}
