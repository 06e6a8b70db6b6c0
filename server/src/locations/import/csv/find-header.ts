import { parse } from 'csv-parse/sync';

export const CSV_OPTIONS = {
  record_delimiter: '\n',
  relax_column_count: true,
  ltrim: true,
  /** Stops an unclosed quote from buffering the rest of the file. */
  max_record_size: 100_000,
};

const DELIMITERS = [',', ';', '\t', '|'];
const MAX_HEADER_ROW_NUMBER = 50;

export interface HeaderFormat<Column extends string = string> {
  /** The accepted header names of each column. Messages use the first. */
  readonly columns: Readonly<Record<Column, readonly string[]>>;
  readonly optionalColumns?: readonly NoInfer<Column>[];
}

interface LeadingRow {
  readonly delimiter: string;
  readonly lineNumber: number;
  readonly cells: readonly string[];
}

export interface Header extends LeadingRow {
  /** Empty cells at the end of the row do not count. */
  readonly cellCount: number;
  readonly cellIndexes: ReadonlyMap<string, number>;
}

/** Ignores case, spacing, punctuation and footnote marks such as "[note 1]". */
function normalizeHeaderName(name: string): string {
  return name.toLowerCase().replace(/\[.*?\]|[^a-z0-9]/g, '');
}

/** Returns the number of cells up to the last one that is not blank. */
export function countCells(cells: readonly string[]): number {
  return cells.findLastIndex((cell) => cell.trim() !== '') + 1;
}

function parseLeadingRows(text: string, delimiter: string): LeadingRow[] {
  const rows: LeadingRow[] = [];
  let lineNumber = 1;
  parse(text, {
    ...CSV_OPTIONS,
    delimiter,
    relax_quotes: true,
    to: MAX_HEADER_ROW_NUMBER,
    // `text` may end inside a quoted cell.
    skip_records_with_error: true,
    on_record: (cells, { lines }) => {
      rows.push({ delimiter, lineNumber, cells });
      lineNumber = lines + 1;
      return null;
    },
  });
  return rows;
}

function matchColumns(
  cells: readonly string[],
  columns: HeaderFormat['columns']
): Map<string, number> {
  const cellNames = cells.map(normalizeHeaderName);
  const entries = Object.entries(columns).flatMap(([column, names]) => {
    const name = names
      .map(normalizeHeaderName)
      .find((candidate) => cellNames.includes(candidate));
    return name ? [[column, cellNames.indexOf(name)] as const] : [];
  });
  return new Map(entries);
}

/**
 * Returns the row and delimiter under which `text` names the most `columns`.
 * Throws if that row lacks a required column or repeats one.
 */
export function findHeader(
  text: string,
  { columns, optionalColumns = [] }: HeaderFormat
): Header {
  const [row] = DELIMITERS.flatMap((delimiter) =>
    parseLeadingRows(text, delimiter)
  )
    .map((candidate) => ({
      ...candidate,
      cellIndexes: matchColumns(candidate.cells, columns),
    }))
    .sort((first, second) => second.cellIndexes.size - first.cellIndexes.size);

  const missingNames = Object.entries(columns)
    .filter(
      ([column]) =>
        !optionalColumns.includes(column) && !row?.cellIndexes.has(column)
    )
    .map(([, names]) => names[0]);
  if (!row || missingNames.length > 0) {
    throw new Error(`the header is missing column ${missingNames.join(', ')}`);
  }
  const cellNames = row.cells.map(normalizeHeaderName);
  for (const cellIndex of row.cellIndexes.values()) {
    if (cellNames.lastIndexOf(cellNames[cellIndex] ?? '') !== cellIndex) {
      throw new Error(`the header repeats column ${row.cells[cellIndex]}`);
    }
  }
  return { ...row, cellCount: countCells(row.cells) };
}
