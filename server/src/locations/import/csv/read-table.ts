import {
  countCells,
  findHeader,
  type Header,
  type HeaderFormat,
} from './find-header';
import { parseRows } from './parse-rows';
import { readText } from './read-text';

const HEADER_SEARCH_LENGTH = 32 * 1024;

/** Completes "N rows skipped: ...". For a faulty cell: `invalid <column>`. */
export type SkipReason = string;

export interface TableFormat<
  Item,
  Column extends string = string,
> extends HeaderFormat<Column> {
  /** `getCell` returns trimmed text. Throwing refuses the whole file. */
  parseRow(getCell: (column: Column) => string): Item | SkipReason;
}

export interface TableObserver {
  readonly onSkippedRow?: (reason: SkipReason, rowNumber: number) => void;
  readonly onProgress?: (rowCount: number) => void;
}

/** Infers the column names that `parseRow` may read. */
export function defineTableFormat<Item extends object, Column extends string>(
  format: TableFormat<Item, Column>
): TableFormat<Item> {
  return format;
}

async function readHead(textChunks: AsyncIterator<string>): Promise<string> {
  let head = '';
  while (head.length < HEADER_SEARCH_LENGTH) {
    const { done, value } = await textChunks.next();
    if (done) break;
    head += value;
  }
  return head;
}

interface Table<Item> {
  readonly header: Header;
  readonly format: TableFormat<Item>;
}

/** Returns undefined for a blank row. */
function parseCells<Item>(
  cells: readonly string[],
  { header, format }: Table<Item>
): Item | SkipReason | undefined {
  const cellCount = countCells(cells);
  if (cellCount === 0) return undefined;
  if (cellCount > header.cellCount) return 'too many cells';
  return format.parseRow(
    (column) => cells[header.cellIndexes.get(column) ?? -1]?.trim() ?? ''
  );
}

/** Whether cells are missing, or the value in the last column is invalid. */
function isRowTruncated(
  cells: readonly string[],
  table: Table<unknown>
): boolean {
  const { cellCount, cellIndexes } = table.header;
  const item = parseCells(cells, table);
  const [lastColumn] =
    [...cellIndexes].find(([, index]) => index === cellCount - 1) ?? [];
  return (
    item !== undefined &&
    (cells.length < cellCount || item === `invalid ${lastColumn}`)
  );
}

/**
 * Streams the items of the CSV file at `address`, a path or URL, in batches.
 * Throws with the cause if it lacks a column, is truncated or has no item.
 */
export async function* readTable<Item extends object>(
  address: string,
  options: TableObserver & { readonly format: TableFormat<Item> }
): AsyncGenerator<Item[]> {
  const { format, onSkippedRow, onProgress } = options;
  const textChunks = readText(address);
  try {
    const head = await readHead(textChunks);
    const header = findHeader(head.slice(0, HEADER_SEARCH_LENGTH), format);
    const skipReasons = new Set<SkipReason>();
    let rowNumber = header.lineNumber;
    let itemCount = 0;
    let lastText = head;
    let lastCells: readonly string[] = [];

    async function* replayText(): AsyncGenerator<string> {
      // Titles need not be valid CSV. Blank lines keep the line numbers.
      yield head
        .split('\n')
        .fill('', 0, header.lineNumber - 1)
        .join('\n');
      for await (lastText of textChunks) yield lastText;
    }

    for await (const rows of parseRows(replayText(), header)) {
      const items: Item[] = [];
      for (lastCells of rows) {
        rowNumber += 1;
        const item = parseCells(lastCells, { header, format });
        if (typeof item === 'string') {
          skipReasons.add(item);
          onSkippedRow?.(item, rowNumber);
        } else if (item) {
          items.push(item);
        }
      }
      itemCount += items.length;
      onProgress?.(rowNumber);
      yield items;
    }

    if (
      !lastText.endsWith('\n') &&
      isRowTruncated(lastCells, { header, format })
    ) {
      throw new Error(`the file is truncated: it ends inside row ${rowNumber}`);
    }
    if (itemCount === 0) {
      const cause = [...skipReasons].join(', ') || 'only a header';
      throw new Error(`the file has no usable row (${cause})`);
    }
  } finally {
    await textChunks.return(undefined);
  }
}
