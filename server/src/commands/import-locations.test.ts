import { expect, vi } from 'vitest';

import { importFiles } from '../locations/import/import-files';
import { listLocations, readIndexMetadata } from '../locations/read-dataset';
import {
  createNaptanText,
  SAMPLE_FILES,
  serveFile,
  startCommand,
  test,
  writeTemporaryFile,
} from '../locations/testing/location-fixtures';

test('an import killed halfway changes nothing, and the next one completes', async ({
  database,
  storage,
}) => {
  const readState = () =>
    Promise.all([readIndexMetadata(database), listLocations(database)]);
  const startImport = (naptan) =>
    startCommand('import-locations', storage, [
      `--stations=${SAMPLE_FILES.stations}`,
      `--naptan=${naptan}`,
    ]);
  const naptan = writeTemporaryFile(createNaptanText(10));
  await importFiles(database, { addresses: { naptan } });
  const initialState = await readState();

  // The download never ends, so the stations are written but not committed.
  const text = `${createNaptanText(3000)}9990X,,Closed,,,,,,,,,,BCT,,,inactive\n`;
  const killedImport = startImport(
    await serveFile((_, response) => response.write(text))
  );
  await vi.waitFor(
    () => expect(killedImport.readOutput()).toContain('naptan: reading'),
    50_000
  );
  expect(await readState()).toEqual(initialState);
  killedImport.child.kill('SIGKILL');
  await killedImport.exited;
  expect(await readState()).toEqual(initialState);

  const nextImport = startImport(writeTemporaryFile(text));
  expect(await nextImport.exited).toBe(0);
  expect(nextImport.readOutput()).toContain(
    'naptan: 3000 rows (2990 added, 0 changed, 0 removed)\n  1 skipped: not active (first in row 3002)'
  );
  expect(await listLocations(database)).toHaveLength(3003);
});

test.for([
  ['Name at least one source', []],
  ['An option is repeated', ['--naptan=first.csv', '--naptan=second.csv']],
  ['Cannot import --airports', [`--airports=${SAMPLE_FILES.stations}`]],
])('fails with one line: %s', async ([message, options], { storage }) => {
  const command = startCommand('import-locations', storage, options);
  expect(await command.exited).toBe(1);
  expect(command.readOutput().trim().split('\n')).toEqual([
    expect.stringContaining(message),
  ]);
});
