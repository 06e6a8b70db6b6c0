import { parseArgs } from 'node:util';

import {
  FILE_KINDS,
  type FileKind,
  type FileReport,
  importFiles,
} from '../locations/import/import-files';
import { readIndexMetadata } from '../locations/read-dataset';
import { runCommand, runWithDatabase } from './run-command';

const PROGRESS_ROW_INTERVAL = 50_000;

const USAGE = `Usage: npm run locations:import -- SOURCE... [--allow-mass-removal]
Name at least one source, with the path or URL of its CSV file (gzip too):
${FILE_KINDS.map((kind) => `  --${kind} FILE`).join('\n')}`;

function createProgressLogger(): (kind: FileKind, rowCount: number) => void {
  let lastLine = '';
  return (kind, rowCount) => {
    const roundedCount = rowCount - (rowCount % PROGRESS_ROW_INTERVAL);
    const line = `${kind}: ${roundedCount ? `${roundedCount} rows read` : 'reading'}`;
    if (line !== lastLine) console.error(line);
    lastLine = line;
  };
}

function printReport(report: FileReport): void {
  console.log(
    `${report.kind}: ${report.rowCount} rows (${report.addedCount} added, ${report.changedCount} changed, ${report.removedCount} removed)`
  );
  for (const [reason, { count, firstRowNumber }] of report.skippedRows) {
    console.log(
      `  ${count} skipped: ${reason} (first in row ${firstRowNumber})`
    );
  }
  if (report.duplicateCount > 0) {
    console.log(`  ${report.duplicateCount} skipped: duplicate code`);
  }
}

await runCommand(async () => {
  const { values, tokens } = parseArgs({
    tokens: true,
    options: {
      stations: { type: 'string' },
      'station-usage': { type: 'string' },
      naptan: { type: 'string' },
      airports: { type: 'string' },
      'translink-stops': { type: 'string' },
      'translink-stations': { type: 'string' },
      'allow-mass-removal': { type: 'boolean' },
      help: { type: 'boolean' },
    },
  });
  if (values.help) return console.log(USAGE);
  if (!FILE_KINDS.some((kind) => values[kind])) throw new Error(USAGE);
  // `parseArgs` would silently keep only the last file of a repeated option.
  if (tokens.length > Object.keys(values).length) {
    throw new Error('An option is repeated. Each source takes one file.');
  }

  await runWithDatabase(async (database) => {
    const reports = await importFiles(database, {
      addresses: values,
      allowMassRemoval: values['allow-mass-removal'],
      onProgress: createProgressLogger(),
    });
    reports.forEach(printReport);
    const { version } = await readIndexMetadata(database);
    console.log(`Index version: ${version}`);
  });
});
