import { readFileSync } from 'node:fs';

import { openLocationIndex } from '@rightaway/location-index';
import { expect } from 'vitest';

import { importFiles } from '../locations/import/import-files';
import { listLocations, readIndexMetadata } from '../locations/read-dataset';
import {
  SAMPLE_FILES,
  startCommand,
  test,
  writeTemporaryFile,
} from '../locations/testing/location-fixtures';

test('replaces the output file only once locations are imported', async ({
  database,
  storage,
}) => {
  const outputFile = writeTemporaryFile('previous index');
  const startExport = () =>
    startCommand('export-locations', storage, ['--output-file', outputFile]);

  const emptyExport = startExport();
  expect(await emptyExport.exited).toBe(1);
  expect(emptyExport.readOutput()).toContain('no locations');
  expect(readFileSync(outputFile, 'utf8')).toBe('previous index');

  await importFiles(database, { addresses: SAMPLE_FILES });
  expect(await startExport().exited).toBe(0);
  const index = openLocationIndex(readFileSync(outputFile))._unsafeUnwrap();
  const locations = await listLocations(database);
  expect(index.metadata).toEqual(await readIndexMetadata(database));
  expect(locations.map(({ id }) => index.findLocation(id))).toEqual(locations);
});
