import { getDistanceMetres, locationListSchema } from '@rightaway/contract';
import { expect } from 'vitest';

import { listLocations, readIndexMetadata } from '../read-dataset';
import {
  createNaptanText,
  readSampleFile,
  SAMPLE_FILES,
  test,
  writeTemporaryFile,
} from '../testing/location-fixtures';
import { importFiles } from './import-files';

async function importSample(database, ...kinds) {
  const entries = kinds.map((kind) => [kind, SAMPLE_FILES[kind]]);
  await importFiles(database, { addresses: Object.fromEntries(entries) });
  return locationListSchema.parse(await listLocations(database));
}

async function importStops(database, text, options = {}) {
  const addresses = { naptan: writeTemporaryFile(text) };
  const [report] = await importFiles(database, { addresses, ...options });
  return report;
}

function readState(database) {
  return Promise.all([readIndexMetadata(database), listLocations(database)]);
}

test("stores active bus stops in a passenger's words", async ({ database }) => {
  const [firstStop, ...otherStops] = await importSample(database, 'naptan');
  expect(firstStop).toEqual({
    id: 'bus-099000012',
    mode: 'bus',
    code: '099000012',
    name: 'Mill Lane, "The Swan"',
    indicator: 'Opposite',
    lat: 51.44557,
    lon: -2.57695,
    locality: 'Eastwick',
    bearing: 'NE',
    shortCode: 'tstadgj',
  });
  expect(otherStops).toMatchObject([
    { name: 'Northbury Bus Station', indicator: 'Stand C', rankWeight: 3 },
    { name: "St Ann's Well", indicator: 'Northbound', rankWeight: 1 },
    { name: 'Lôn Isaf', indicator: 'Outside 12' },
  ]);
});

test('converts a grid reference only without coordinates', async ({
  database,
}) => {
  const [, bay, gridStop] = await importSample(database, 'naptan');
  const expected = { lat: 55.8573, lon: -4.25987 };
  expect(getDistanceMetres(gridStop, expected)).toBeLessThan(5);
  expect(bay).toMatchObject({ lat: 53.5, lon: -1.5 });
});

test('counts skipped rows by reason', async ({ database }) => {
  const text = readSampleFile('naptan');
  const [, firstRow] = text.split('\n');
  const report = await importStops(
    database,
    `${text}${firstRow}\nx,${firstRow}\n`
  );
  expect(report).toMatchObject({ rowCount: 4, duplicateCount: 1 });
  expect(Object.fromEntries(report.skippedRows)).toEqual({
    'not active': { count: 1, firstRowNumber: 6 },
    'not a bus stop': { count: 1, firstRowNumber: 7 },
    'flexible zone': { count: 1, firstRowNumber: 8 },
    placeholder: { count: 1, firstRowNumber: 9 },
    'invalid position': { count: 1, firstRowNumber: 10 },
    'too many cells': { count: 1, firstRowNumber: 12 },
  });
});

test('stores scheduled UK airports that have an IATA code', async ({
  database,
}) => {
  const airports = await importSample(database, 'airports');
  expect(airports).toMatchObject([
    {
      id: 'air-NBY',
      locality: 'Northbury',
      aliases: ['Moorside', 'RAF Moorside'],
    },
    { id: 'air-SKY', parentLocality: 'Orkney Islands' },
  ]);
  expect(airports[0].parentLocality).toBeUndefined();
  expect(airports[0].rankWeight).toBeGreaterThan(airports[1].rankWeight);
});

test("stores Translink's stops and stations", async ({ database }) => {
  const locations = await importSample(
    database,
    'translink-stops',
    'translink-stations'
  );
  expect(locations.map(({ id, locality }) => [id, locality])).toEqual([
    ['bus-700099000001', 'Belfast'],
    ['bus-700099000002', 'Omagh area'],
    ['bus-700099000003', undefined],
    ['train-ni-linen-place', 'Northern Ireland'],
    ['train-ni-marthas-bay', 'Northern Ireland'],
  ]);
  expect(locations[3].aliases).toEqual(['Linen Central']);
});

test('ranks stations by estimate, then by usage imported separately', async ({
  database,
}) => {
  const importWeights = async (kind) =>
    (await importSample(database, kind)).map(({ rankWeight }) => rankWeight);
  const weightsWithUsage = [1_234_567, 4200, 25_000_000];
  expect(await importWeights('stations')).toEqual([
    230_000, 230_000, 25_000_000,
  ]);
  expect(await importWeights('station-usage')).toEqual(weightsWithUsage);
  expect(await importWeights('stations')).toEqual(weightsWithUsage);
});

test('keeps the version when the same files are imported again', async ({
  database,
}) => {
  await importFiles(database, { addresses: SAMPLE_FILES });
  const state = await readState(database);
  await importFiles(database, { addresses: SAMPLE_FILES });
  await importSample(database, 'station-usage');
  await importSample(database, 'naptan');
  expect(await readState(database)).toEqual(state);
  expect(state[1]).toHaveLength(14);
});

test('reports added, changed and removed stops', async ({ database }) => {
  const text = createNaptanText(10);
  await importStops(database, text);
  const nextText = text.replace('99903,', '9990NEW,').replace('Lôn 5', 'Mill');
  expect(await importStops(database, nextText)).toMatchObject({
    rowCount: 10,
    addedCount: 1,
    changedCount: 1,
    removedCount: 1,
  });
});

test('removes over 10% of a source only when allowed', async ({ database }) => {
  await importStops(database, createNaptanText(100));
  const state = await readState(database);
  const text = createNaptanText(89);
  await expect(importStops(database, text)).rejects.toThrow(
    'would remove 11 of 100 stored rows'
  );
  expect(await readState(database)).toEqual(state);
  await importStops(database, text, { allowMassRemoval: true });
  expect(await listLocations(database)).toHaveLength(89);
});

test('refuses a usage file that lacks over 10% of the stations', async ({
  database,
}) => {
  await importSample(database, 'station-usage');
  const text = readSampleFile('station-usage').replace(/Eastwick.*/, '');
  const addresses = { 'station-usage': writeTemporaryFile(text) };
  await expect(importFiles(database, { addresses })).rejects.toThrow('1 of 2');
});

test('changes no source when the last file is refused', async ({
  database,
}) => {
  const state = await readState(database);
  const addresses = { ...SAMPLE_FILES, naptan: SAMPLE_FILES.stations };
  await expect(importFiles(database, { addresses })).rejects.toThrow(
    /^Cannot import --naptan: .*missing column ATCOCode.*Nothing was changed/
  );
  expect(await readState(database)).toEqual(state);
});

test('applies concurrent imports one after the other', async ({ database }) => {
  const text = createNaptanText(50);
  const reports = await Promise.all([
    importStops(database, text),
    importStops(database, text),
  ]);
  expect(reports.map(({ addedCount }) => addedCount).sort()).toEqual([0, 50]);
  expect((await readIndexMetadata(database)).version).toMatch(/:1$/);
});
