import { pipeline } from 'node:stream';

import { CsvError, parse } from 'csv-parse';

import { CSV_OPTIONS, type Header } from './find-header';

const BATCH_ROW_COUNT = 500;

/**
 * Yields the rows below `header` in batches. Throws on a stray quote, which
 * would otherwise merge rows unnoticed.
 */
export async function* parseRows(
  textChunks: AsyncIterable<string>,
  { delimiter, lineNumber }: Header
): AsyncGenerator<string[][]> {
  const parser = parse({
    ...CSV_OPTIONS,
    delimiter,
    from_line: lineNumber,
    from: 2,
  });
  // A failure of either stream reaches the loop through `parser`.
  pipeline(textChunks, parser, () => {});
  const rows: string[][] = [];
  try {
    for await (const cells of parser) {
      if (rows.push(cells) === BATCH_ROW_COUNT) yield rows.splice(0);
    }
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    throw new Error(`the file is truncated or malformed (${error.message})`);
  }
  yield rows;
}
