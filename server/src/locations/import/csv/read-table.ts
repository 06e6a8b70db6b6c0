import { countCells, findHeader, type HeaderFormat } from './find-header';
import { parseRows } from './parse-rows';
import { prependChunk, readText } from './read-text';

const HEADER_SEARCH_LENGTH = 32 * 1024;

/** Completes "N rows skipped: ...". Starts with "invalid" for a faulty row. */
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
    let rowNumber = 0;
    let itemCount = 0;
    let isLastRowIncomplete = false;

    const text = prependChunk(head, textChunks);
    for await (const rows of parseRows(text, header.delimiter)) {
      const items: Item[] = [];
      isLastRowIncomplete = false;
      for (const cells of rows) {
        rowNumber += 1;
        const cellCount = countCells(cells);
        if (rowNumber <= header.rowNumber || cellCount === 0) continue;

        const item =
          cellCount > header.cellCount
            ? 'invalid number of cells'
            : format.parseRow(
                (column) =>
                  cells[header.cellIndexes.get(column) ?? -1]?.trim() ?? ''
              );
        isLastRowIncomplete = cells.length < header.cellCount;
        if (typeof item === 'string') {
          isLastRowIncomplete ||= item.startsWith('invalid');
          skipReasons.add(item);
          onSkippedRow?.(item, rowNumber);
        } else {
          items.push(item);
        }
      }
      itemCount += items.length;
      onProgress?.(rowNumber);
      yield items;
    }

    if (isLastRowIncomplete) {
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
