import type { Location, Mode } from '@rightaway/contract';
import type { JSONColumnType } from 'kysely';

import type { LocationSource } from './location-source';

export interface LocationTables {
  /** One row. `change_sequence` advances with each import that changes data. */
  location_dataset: {
    dataset_id: string;
    change_sequence: number;
    changed_at: Date;
  };
  location_sources: {
    source: LocationSource;
    is_sample: boolean;
    imported_at: Date;
  };
  locations: {
    id: string;
    source: LocationSource;
    mode: Mode;
    lat: number;
    lon: number;
    /** See `getLatitudeBand`. */
    lat_band: number;
    /** The sequence of the import that added or last changed the row. */
    change_sequence: number;
    /** Serialized once, at import; responses concatenate this text. */
    body: JSONColumnType<Location>;
  };
  removed_locations: { id: string; change_sequence: number };
  /** Annual entries and exits by CRS code. */
  station_usage: { code: string; passenger_count: number };
}
