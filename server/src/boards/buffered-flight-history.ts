import type { Departure, FlightStatusChange } from '@rightaway/contract';

import type { GuardQuery } from '../database/query-guard';
import type { FlightStatusHistory } from '../flights/flight-status-history';

const MAX_BUFFERED_BOARD_COUNT = 200;

export interface BufferedFlightHistory extends Pick<
  FlightStatusHistory,
  'recordStatuses'
> {
  /** During a database outage, returns only the flight's current state. */
  readonly listStatusChanges: (
    departure: Departure,
    fetchedAt: string
  ) => Promise<FlightStatusChange[]>;
}

/**
 * Keeps flight boards independent of the database: no method rejects, and the
 * boards fetched during an outage are recorded, in order, after it.
 */
export function bufferFlightHistory(
  history: FlightStatusHistory,
  guardQuery: GuardQuery
): BufferedFlightHistory {
  let unrecordedBoards: Parameters<typeof history.recordStatuses>[] = [];

  async function flushBoards(): Promise<void> {
    const boards = unrecordedBoards.splice(0);
    try {
      for (const board of boards) await history.recordStatuses(...board);
    } catch (error) {
      // Recording is idempotent, so the whole batch can be repeated.
      unrecordedBoards.unshift(...boards);
      throw error;
    }
  }

  return {
    async recordStatuses(...board) {
      unrecordedBoards = [...unrecordedBoards, board].slice(
        -MAX_BUFFERED_BOARD_COUNT
      );
      await guardQuery(flushBoards);
    },
    async listStatusChanges({ serviceId, status, terminal, gate }, recordedAt) {
      const changes = await guardQuery(async () => {
        await flushBoards();
        return history.listStatusChanges(serviceId);
      });
      return changes.unwrapOr(
        status ? [{ recordedAt, status, terminal, gate }] : []
      );
    },
  };
}
