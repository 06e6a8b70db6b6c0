import { isDeepStrictEqual } from 'node:util';

import {
  type Departure,
  EXPECTED_ON_TIME,
  type FlightStatusChange,
  HOUR_MS,
} from '@rightaway/contract';
import { sql } from 'kysely';

import type { Database } from '../database/database';

const RETENTION_MS = 48 * HOUR_MS;

/** Each method rejects when the database is unavailable. */
export interface FlightStatusHistory {
  /** Stores the flights whose state differs from that before `recordedAt`. */
  readonly recordStatuses: (
    departures: readonly Departure[],
    recordedAt: Date
  ) => Promise<void>;
  /** Returns the changes of one flight, oldest first. */
  readonly listStatusChanges: (
    serviceId: string
  ) => Promise<FlightStatusChange[]>;
  /** Deletes the changes recorded more than 48 hours before `now`. */
  readonly pruneStatuses: (now: Date) => Promise<void>;
}

/**
 * The feed has no history, so the server records what changes between polls.
 * Writers take no lock: two instances can store the same change, and the
 * reader removes the repetition.
 */
export function createFlightStatusHistory(
  database: Database
): FlightStatusHistory {
  return {
    async recordStatuses(departures, recordedAt) {
      const flights = departures.filter(({ status }) => status !== undefined);
      if (flights.length === 0) return;
      const revisedTimes = flights.map(({ expected, expectedAt }) =>
        expected === EXPECTED_ON_TIME ? undefined : expectedAt
      );
      await sql`
        INSERT INTO flight_status_changes
          (service_id, status, expected_at, terminal, gate, recorded_at)
        SELECT observed.*, ${recordedAt}
        FROM unnest(
          ${flights.map(({ serviceId }) => serviceId)}::text[],
          ${flights.map(({ status }) => status)}::text[],
          ${revisedTimes}::timestamptz[],
          ${flights.map(({ terminal }) => terminal)}::text[],
          ${flights.map(({ gate }) => gate)}::text[]
        ) AS observed (service_id, status, expected_at, terminal, gate)
        LEFT JOIN LATERAL (
          SELECT service_id, status, expected_at, terminal, gate
          FROM flight_status_changes
          WHERE service_id = observed.service_id AND recorded_at <= ${recordedAt}
          ORDER BY recorded_at DESC
          LIMIT 1
        ) AS previous ON true
        WHERE observed IS DISTINCT FROM previous
        -- One insertion order prevents a deadlock between two writers.
        ORDER BY observed.service_id
        ON CONFLICT DO NOTHING
      `.execute(database);
    },

    async listStatusChanges(serviceId) {
      const rows = await database
        .selectFrom('flight_status_changes')
        .selectAll()
        .where('service_id', '=', serviceId)
        .orderBy('recorded_at')
        .execute();
      return rows
        .filter(
          (row, index) =>
            !isDeepStrictEqual(row, {
              ...rows[index - 1],
              recorded_at: row.recorded_at,
            })
        )
        .map((row) => ({
          recordedAt: row.recorded_at.toISOString(),
          status: row.status,
          expectedAt: row.expected_at?.toISOString(),
          terminal: row.terminal ?? undefined,
          gate: row.gate ?? undefined,
        }));
    },

    async pruneStatuses(now) {
      await database
        .deleteFrom('flight_status_changes')
        .where('recorded_at', '<', new Date(now.getTime() - RETENTION_MS))
        .execute();
    },
  };
}
