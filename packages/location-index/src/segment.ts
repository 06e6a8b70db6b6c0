import type { BoundingBox, Location } from '@rightaway/contract';

import type { IndexFile } from './format/index-file';
import { openRowTable } from './format/row-table';
import { MODE_FLAGS } from './format/search-entries';
import { openTermTable } from './format/term-table';
import { createMatchCollector } from './search/collect-matches';
import type { Interpretation } from './search/interpret-query';
import { CODE_PREFIX_TIER, EXACT_CODE_TIER } from './search/relevance';
import { createTopRows } from './search/top-rows';
import { normalizeCode } from './text/normalize-text';

export interface SegmentQuery {
  readonly interpretations: readonly Interpretation[];
  /** The query as a normalized code, if it could be one. */
  readonly code?: string;
  readonly modeFlags: number;
  readonly limit: number;
}

export interface SearchHit {
  readonly tier: number;
  readonly location: Location;
}

/** The queries on one file. An index has a base segment, and one for a delta. */
export interface Segment {
  readonly rowCount: number;
  searchLocations(query: SegmentQuery): SearchHit[];
  findLocation(locationId: string): Location | undefined;
  findLocationsInBox(box: BoundingBox): Location[];
}

/** Opens `file` as if the locations of `supersededIds` were not in it. */
export function openSegment(
  file: IndexFile,
  supersededIds: ReadonlySet<string> = new Set()
): Segment {
  const rowTable = openRowTable(file.getColumn);
  const termTable = openTermTable(file.getColumn);
  const collectMatches = createMatchCollector(termTable);
  const { readLocation } = rowTable;

  function isSuperseded(row: number): boolean {
    return supersededIds.size > 0 && supersededIds.has(rowTable.readId(row));
  }

  return {
    rowCount: rowTable.rowCount,

    searchLocations({ interpretations, code, modeFlags, limit }) {
      const topRows = createTopRows(limit, isSuperseded);
      function addRows(tier: number, rows: ArrayLike<number>): void {
        for (let index = 0; index < rows.length; index += 1) {
          const row = rows[index] ?? 0;
          if (MODE_FLAGS[rowTable.readMode(row)] & modeFlags) {
            topRows.addRow(tier, row);
          }
        }
      }

      collectMatches(
        interpretations.map((interpretation) => ({
          ...interpretation,
          modeFlags: interpretation.modeFlags & modeFlags,
        })),
        topRows
      );
      if (code) addRows(EXACT_CODE_TIER, rowTable.findRowsByCode(code));
      if (code && topRows.isCompetitive(CODE_PREFIX_TIER, 0)) {
        addRows(CODE_PREFIX_TIER, rowTable.findRowsByCodePrefix(code));
      }
      return topRows
        .listRows()
        .map(({ tier, row }) => ({ tier, location: readLocation(row) }));
    },

    findLocation(locationId) {
      if (supersededIds.has(locationId)) return undefined;
      const code = locationId.slice(locationId.indexOf('-') + 1);
      return rowTable
        .findRowsByCode(normalizeCode(code))
        .map(readLocation)
        .find(({ id }) => id === locationId);
    },

    findLocationsInBox: (box) =>
      rowTable
        .findRowsInBox(box)
        .map(readLocation)
        .filter(({ id }) => !supersededIds.has(id)),
  };
}
