import Papa from 'papaparse';

const DELIMITERS = [',', ';', '\t', '|'];
const MAX_HEADER_ROW_NUMBER = 50;

export interface HeaderFormat<Column extends string = string> {
  /** The accepted header names of each column. Messages use the first. */
  readonly columns: Readonly<Record<Column, readonly string[]>>;
  readonly optionalColumns?: readonly NoInfer<Column>[];
}

export interface Header {
  readonly delimiter: string;
  readonly rowNumber: number;
  /** Empty cells at the end of the row do not count. */
  readonly cellCount: number;
  readonly cellIndexes: ReadonlyMap<string, number>;
}

/** Ignores case, spacing, punctuation and footnote marks such as "[note 1]". */
function normalizeName(name: string): string {
  return name.toLowerCase().replace(/\[.*?\]|[^a-z0-9]/g, '');
}

/** Returns the number of cells up to the last one that is not blank. */
export function countCells(cells: readonly string[]): number {
  return cells.findLastIndex((cell) => cell.trim() !== '') + 1;
}

/**
 * Returns the row and delimiter under which `text` names the most `columns`.
 * Throws if that row lacks a required column or repeats one.
 */
export function findHeader(
  text: string,
  { columns, optionalColumns = [] }: HeaderFormat
): Header {
  const candidates = DELIMITERS.flatMap((delimiter) =>
    Papa.parse<string[]>(`${text}\n`, {
      delimiter,
      preview: MAX_HEADER_ROW_NUMBER,
    }).data.map((cells, rowIndex) => {
      const cellNames = cells.map(normalizeName);
      const cellIndexes = new Map<string, number>();
      for (const [column, names] of Object.entries(columns)) {
        const cellIndex = names
          .map((name) => cellNames.indexOf(normalizeName(name)))
          .find((index) => index >= 0);
        if (cellIndex !== undefined) cellIndexes.set(column, cellIndex);
      }
      return { delimiter, rowIndex, cells, cellNames, cellIndexes };
    })
  );
  const { delimiter, rowIndex, cells, cellNames, cellIndexes } =
    candidates.reduce((best, candidate) =>
      candidate.cellIndexes.size > best.cellIndexes.size ? candidate : best
    );

  const missingNames = Object.entries(columns)
    .filter(
      ([column]) =>
        !optionalColumns.includes(column) && !cellIndexes.has(column)
    )
    .map(([, names]) => names[0]);
  if (missingNames.length > 0) {
    throw new Error(`the header is missing column ${missingNames.join(', ')}`);
  }
  for (const cellIndex of cellIndexes.values()) {
    if (cellNames.lastIndexOf(cellNames[cellIndex] ?? '') !== cellIndex) {
      throw new Error(`the header repeats column ${cells[cellIndex]}`);
    }
  }
  return {
    delimiter,
    rowNumber: rowIndex + 1,
    cellCount: countCells(cells),
    cellIndexes,
  };
}
