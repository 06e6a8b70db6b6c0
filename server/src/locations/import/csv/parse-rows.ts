import { Readable } from 'node:stream';

import Papa from 'papaparse';

/** Stops an unclosed quote from buffering the rest of the file. */
const MAX_ROW_LENGTH = 1_000_000;

/**
 * Yields the rows of each text chunk. The last batch holds only the row that
 * has no line feed, if any. Throws on a quote that would merge rows.
 */
export function parseRows(
  textChunks: AsyncIterable<string>,
  delimiter: string
): AsyncIterable<string[][]> {
  const input = Readable.from(textChunks, { highWaterMark: 1 });
  const output = new Readable({
    objectMode: true,
    highWaterMark: 1,
    read: () => input.resume(),
  });
  output.on('close', () => input.destroy());

  let rowCount = 0;
  let textLength = 0;
  input.on('data', (text: string) => (textLength += text.length));
  Papa.parse<string[]>(input, {
    delimiter,
    newline: '\n',
    chunk: ({ data: rows, errors, meta }) => {
      // A later error concerns a partial row, which the next chunk completes.
      const error = errors.find(({ row = 0 }) => row < rows.length);
      if (error || textLength - meta.cursor > MAX_ROW_LENGTH) {
        const rowNumber = rowCount + (error?.row ?? rows.length) + 1;
        const fault = error
          ? 'has an unclosed quote'
          : `is over ${MAX_ROW_LENGTH} characters long`;
        output.destroy(
          new Error(
            `row ${rowNumber} ${fault}, so the file is truncated or malformed`
          )
        );
      }
      rowCount += rows.length;
      if (!output.push(rows)) input.pause();
    },
    complete: () => output.push(null),
    error: (error) => output.destroy(error),
  });
  return output;
}
