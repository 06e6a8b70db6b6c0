import { gzipSync } from 'node:zlib';

import { parse } from 'csv-parse/sync';
import { expect, test } from 'vitest';

import {
  createNaptanText,
  readSampleFile,
  SAMPLE_FILES,
  serveFile,
  writeTemporaryFile,
} from '../../testing/location-fixtures';
import { naptanFormat } from '../sources/naptan';
import { stationUsageFormat } from '../sources/stations';
import { translinkStopsFormat } from '../sources/translink';
import { readTable } from './read-table';

const TEXT = readSampleFile('naptan');

async function readItems(address, format = naptanFormat) {
  const items = [];
  for await (const batch of readTable(address, { format }))
    items.push(...batch);
  return items;
}

function readContent(content, format?) {
  return readItems(writeTemporaryFile(content), format);
}

function rewriteCells(delimiter, mapCells = (cells) => cells) {
  return parse(TEXT)
    .map((cells) =>
      mapCells(cells)
        .map((cell) => `"${cell.replaceAll('"', '""')}"`)
        .join(delimiter)
    )
    .join('\n');
}

test.each([
  ['gzip', gzipSync(TEXT)],
  ['a byte order mark', `\ufeff${rewriteCells(',')}`],
  ['CRLF', TEXT.replaceAll('\n', '\r\n')],
  ['CR', TEXT.replaceAll('\n', '\r')],
  ['no final line feed', TEXT.trimEnd()],
  ['tabs', rewriteCells('\t').replaceAll(/(?<=\t)""(?=\t)/g, '')],
  ['pipes', rewriteCells('|')],
  ['a space after each comma', rewriteCells(', ')],
  [
    'semicolons and decimal commas',
    rewriteCells(';', (cells) => cells.map((cell) => cell.replace('.', ','))),
  ],
  ['reversed columns', rewriteCells(',', (cells) => cells.reverse())],
  ['an upper-case header', TEXT.replace(/.*/, (line) => line.toUpperCase())],
  ['spaces in the header', TEXT.replace('CommonName', ' Common Name ')],
  ['blank rows', TEXT.replaceAll('\n', '\n\n,,,\n \n')],
  ['trailing separators', TEXT.replaceAll('active\n', 'active,\n')],
  ['a title', `The "January" stops; Status\n\n"Two\nlines",,\n${TEXT}`],
])('reads a file with %s like the clean file', async (_variant, content) => {
  const expected = await readItems(SAMPLE_FILES.naptan);
  expect(expected).toHaveLength(4);
  expect(await readContent(content)).toEqual(expected);
});

test('reads rows, accents and line endings that span chunks', async () => {
  const stops = await readContent(
    createNaptanText(20_000).replaceAll('\n', '\r\n')
  );
  expect(stops.map(({ name }) => name)).toEqual(
    Array.from({ length: 20_000 }, (_, index) => `Lôn ${index}, Tref`)
  );
});

test('reads station usage in the layout of a statistical table', async () => {
  const text = `Table 1410\nSome cells refer to notes.\n\nStation name,"Entries and exits:\nAll tickets [note 1]","Three Letter Code\n(TLC)"\nEastwick,"1,234,567",EWK\nYork,[z],YRK\n`;
  expect(await readContent(text, stationUsageFormat)).toEqual([
    { code: 'EWK', passenger_count: 1_234_567 },
  ]);
});

test('reads Translink codes that a spreadsheet formatted as numbers', async () => {
  const text = readSampleFile('translink-stops')
    .replace('700099000001', '700099000001.0')
    .replace('700099000002', '"700,099,000,002"');
  expect(await readContent(text, translinkStopsFormat)).toEqual(
    await readItems(SAMPLE_FILES['translink-stops'], translinkStopsFormat)
  );
});

test.each([
  ['missing column Northing', TEXT.replace('Northing', 'Y')],
  ['missing column ATCOCode', '<html><body>Sign in</body></html>'],
  ['repeats column Status', TEXT.replace('ModificationDateTime', 'Status')],
  ['ends inside row 10', TEXT.slice(0, -30)],
  ['ends inside row 10', TEXT.slice(0, -3)],
  ['truncated or malformed', TEXT.slice(0, TEXT.indexOf('The Swan'))],
  ['truncated or malformed', TEXT.replace('tstadgj', '"tstadgj')],
  ['truncated or malformed', `${TEXT}"${'x'.repeat(200_000)}",\n`],
  ['gzip file is truncated', gzipSync(TEXT).subarray(0, -4)],
  ['gzip file is truncated', gzipSync(createNaptanText(9000)).subarray(0, -99)],
  ['not UTF-8 text', Buffer.from(TEXT, 'latin1')],
  ['not UTF-8 text', Buffer.from(`\ufeff${TEXT}`, 'utf16le')],
  ['stop code into 9.99E+76', TEXT.replace('9990E073', '9.99E+76')],
  ['no usable row (only a header)', createNaptanText(0)],
  ['the file is empty', ''],
])('refuses faulty file %#: %s', async (cause, content) => {
  await expect(readContent(content)).rejects.toThrow(cause);
});

test('refuses a path that does not exist', async () => {
  await expect(readItems('absent.csv')).rejects.toThrow(/no such.*absent.csv/);
});

test('downloads a gzip file from a URL', async () => {
  const url = await serveFile((_, response) => response.end(gzipSync(TEXT)));
  expect(await readItems(url)).toEqual(await readItems(SAMPLE_FILES.naptan));
});

test('refuses a download with an error status', async () => {
  const url = await serveFile((_, response) => response.writeHead(403).end());
  await expect(readItems(url)).rejects.toThrow('HTTP status 403');
});

test('refuses a download that is truncated between two rows', async () => {
  const url = await serveFile((_, response) =>
    response.write(TEXT, () => response.destroy())
  );
  await expect(readItems(url)).rejects.toThrow('the download failed');
});
