import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    CREATE TABLE location_dataset (
      dataset_id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      change_sequence integer NOT NULL DEFAULT 0,
      changed_at timestamptz NOT NULL DEFAULT 'epoch'
    );
    INSERT INTO location_dataset DEFAULT VALUES;

    CREATE TABLE location_sources (
      source text PRIMARY KEY,
      is_sample boolean NOT NULL,
      imported_at timestamptz NOT NULL
    );

    CREATE TABLE locations (
      id text COLLATE "C" PRIMARY KEY,
      source text NOT NULL,
      mode text NOT NULL,
      lat double precision NOT NULL,
      lon double precision NOT NULL,
      lat_band smallint NOT NULL,
      change_sequence integer NOT NULL,
      body json NOT NULL
    );
    CREATE INDEX locations_change_sequence ON locations (change_sequence);
    CREATE INDEX locations_bus_position ON locations (lat_band, lon, lat)
      WHERE mode = 'bus';

    CREATE TABLE removed_locations (
      id text COLLATE "C" PRIMARY KEY,
      change_sequence integer NOT NULL
    );

    CREATE TABLE station_usage (
      code text PRIMARY KEY,
      passenger_count integer NOT NULL
    );
  `.execute(database);
}
