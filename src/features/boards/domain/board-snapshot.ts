import { type Board, boardSchema, type Departure } from '@rightaway/contract';
import * as z from 'zod';

const platformRecordSchema = z.object({
  latest: z.string(),
  previous: z.string().optional(),
});
export type PlatformRecord = z.infer<typeof platformRecordSchema>;

export const boardSnapshotSchema = boardSchema.extend({
  /** Platforms and gates by service id. Kept while the feed withholds one. */
  platformRecords: z.record(z.string(), platformRecordSchema),
});
export type BoardSnapshot = Readonly<z.infer<typeof boardSnapshotSchema>>;

export function getPlatformOrGate(departure: Departure): string | undefined {
  return departure.platform ?? departure.gate;
}

export function updatePlatformRecord(
  record: PlatformRecord | undefined,
  departure: Departure
): PlatformRecord | undefined {
  const platform = getPlatformOrGate(departure);
  return platform === undefined || platform === record?.latest
    ? record
    : { latest: platform, previous: record?.latest };
}

/** Carries each platform change forward until its service leaves the board. */
export function createBoardSnapshot(
  board: Board,
  previousSnapshot: BoardSnapshot | undefined
): BoardSnapshot {
  const platformRecords: Record<string, PlatformRecord> = {};
  for (const departure of board.departures) {
    const record = updatePlatformRecord(
      previousSnapshot?.platformRecords[departure.serviceId],
      departure
    );
    if (record) platformRecords[departure.serviceId] = record;
  }
  return { ...board, platformRecords };
}

/** Returns the departures whose platform or gate changed between two snapshots. */
export function listPlatformChanges(
  snapshot: BoardSnapshot,
  previousSnapshot: BoardSnapshot
): Departure[] {
  return snapshot.departures.filter(({ serviceId }) => {
    const previous = previousSnapshot.platformRecords[serviceId];
    return (
      previous &&
      previous.latest !== snapshot.platformRecords[serviceId]?.latest
    );
  });
}
