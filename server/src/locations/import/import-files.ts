import type { Database } from '../../database/database';
import { describeError } from '../../describe-error';
import { LOCATION_SOURCES } from '../location-source';
import {
  readTable,
  type SkipReason,
  type TableObserver,
} from './csv/read-table';
import type { ChangeCounts } from './replace-source';
import { SOURCE_FORMATS } from './sources/source-formats';
import { stationUsageFormat } from './sources/stations';
import {
  rankStations,
  rankStoredStations,
  replaceStationUsage,
} from './station-usage';
import { type DatasetUpdate, updateDataset } from './update-dataset';

/** In import order: usage before the stations that it ranks, NaPTAN last. */
export const FILE_KINDS = ['station-usage', ...LOCATION_SOURCES] as const;
export type FileKind = (typeof FILE_KINDS)[number];

export interface ImportOptions {
  /** The path or URL of each file. Other sources stay as they are. */
  readonly addresses: Partial<Record<FileKind, string>>;
  readonly allowMassRemoval?: boolean;
  readonly onProgress?: (kind: FileKind, rowCount: number) => void;
}

interface SkippedRows {
  readonly count: number;
  readonly firstRowNumber: number;
}

export interface FileReport extends ChangeCounts {
  readonly kind: FileKind;
  readonly skippedRows: ReadonlyMap<SkipReason, SkippedRows>;
}

async function importFile(
  update: DatasetUpdate,
  options: ImportOptions & { readonly kind: FileKind; readonly address: string }
): Promise<FileReport> {
  const { kind, address, allowMassRemoval } = options;
  const skippedRows = new Map<SkipReason, SkippedRows>();
  const observer: TableObserver = {
    onProgress: (rowCount) => options.onProgress?.(kind, rowCount),
    onSkippedRow: (reason, rowNumber) => {
      const { count = 0, firstRowNumber = rowNumber } =
        skippedRows.get(reason) ?? {};
      skippedRows.set(reason, { count: count + 1, firstRowNumber });
    },
  };

  if (kind === 'station-usage') {
    const counts = await replaceStationUsage(update.transaction, {
      batches: readTable(address, { format: stationUsageFormat, ...observer }),
      allowMassRemoval,
    });
    if (!options.addresses.stations) await rankStoredStations(update);
    return { kind, skippedRows, ...counts };
  }

  const format = SOURCE_FORMATS[kind];
  const batches = readTable(address, { format, ...observer });
  const counts = await update.replaceSource({
    source: kind,
    batches:
      kind === 'stations' ? rankStations(update.transaction, batches) : batches,
    allowMassRemoval,
  });
  return { kind, skippedRows, ...counts };
}

/** Imports every file in one transaction: one refusal leaves all unchanged. */
export async function importFiles(
  database: Database,
  options: ImportOptions
): Promise<FileReport[]> {
  return updateDataset(database, async (update) => {
    const reports: FileReport[] = [];
    for (const kind of FILE_KINDS) {
      const address = options.addresses[kind];
      if (address === undefined) continue;
      try {
        reports.push(await importFile(update, { ...options, kind, address }));
      } catch (cause) {
        throw new Error(
          `Cannot import --${kind}: ${describeError(cause)}. Nothing was changed.`,
          { cause }
        );
      }
    }
    return reports;
  });
}
