import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { FileSource, PMTiles } from 'pmtiles';
import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';

import { buildTiles } from './build-tiles';
import { createCoverage } from './coverage';
import {
  ARCHIVE_FILE_NAME,
  COVERAGE_FILE_NAME,
  ensureMapAssets,
  hasStreetTiles,
} from './map-assets';
import { assertPmtilesDriver, runOgr2ogr } from './run-ogr2ogr';

const SAMPLE_EXTRACT = path.join(
  import.meta.dirname,
  'testing/sample-streets.osm'
);
const hasGdal = await assertPmtilesDriver().then(
  () => true,
  () => false
);

let directory: string;
const getPath = (fileName: string) => path.join(directory, fileName);
const readCoverage = async () =>
  JSON.parse(await readFile(getPath(COVERAGE_FILE_NAME), 'utf8'));

beforeEach(async () => {
  directory = await mkdtemp(path.join(tmpdir(), 'rightaway-map-test-'));
});
afterEach(async () => {
  vi.unstubAllEnvs();
  await rm(directory, { recursive: true });
});

test('a fresh clone gets an empty archive, and a built archive is kept', async () => {
  await ensureMapAssets(directory);
  expect(await hasStreetTiles(directory)).toBe(false);
  expect(await readCoverage()).toEqual([]);

  await writeFile(getPath(ARCHIVE_FILE_NAME), 'PMTiles');
  await ensureMapAssets(directory);
  expect(await hasStreetTiles(directory)).toBe(true);
});

test('coverage joins adjacent cells and omits cells without roads', () => {
  expect(
    createCoverage(
      'MinX,MinY,MaxX,MaxY\n-1,2575,0,2575\n1,2575,1,2576\n5,2575,5,2575\n'
    )
  ).toEqual([
    [-0.02, 51.5, 0.04, 51.52],
    [0.1, 51.5, 0.12, 51.52],
    [0.02, 51.52, 0.04, 51.54],
  ]);
});

test('names an extract that does not exist', async () => {
  await expect(
    buildTiles([SAMPLE_EXTRACT, 'missing.osm.pbf'], directory)
  ).rejects.toThrow('missing.osm.pbf does not exist');
});

test('names the required GDAL version when ogr2ogr is missing', async () => {
  vi.stubEnv('PATH', directory);
  await expect(buildTiles([SAMPLE_EXTRACT], directory)).rejects.toThrow(
    'Install GDAL 3.8 or later'
  );
});

describe.skipIf(!hasGdal)('with GDAL', () => {
  async function readLayer(layerName: string) {
    const json = await runOgr2ogr([
      '-f',
      'GeoJSON',
      '/vsistdout/',
      getPath(ARCHIVE_FILE_NAME),
      layerName,
    ]);
    return JSON.parse(json).features;
  }

  test('merges overlapping extracts into one zoom level of named roads', async () => {
    await buildTiles([SAMPLE_EXTRACT, SAMPLE_EXTRACT], directory);

    const archive = new PMTiles(
      new FileSource(
        new File([await readFile(getPath(ARCHIVE_FILE_NAME))], 'archive')
      )
    );
    expect(await archive.getHeader()).toMatchObject({
      minZoom: 12,
      maxZoom: 12,
    });
    const metadata = await archive.getMetadata();
    // MapLibre Native would request the URLs of a `tiles` array.
    expect(metadata).not.toHaveProperty('tiles');
    expect(metadata.vector_layers.map(({ id }) => id).sort()).toEqual([
      'places',
      'rail',
      'roads',
    ]);

    const roads = await readLayer('roads');
    expect(
      roads
        .map(
          ({ properties }) =>
            `${properties.class} ${properties.name ?? 'unnamed'}`
        )
        .sort()
    ).toEqual(['major King’s Parade', 'minor Heol y Dŵr', 'minor unnamed']);
    expect(roads.map(({ geometry }) => geometry.coordinates.length)).toEqual([
      1, 1, 1,
    ]);
    expect(await readCoverage()).toEqual([[-0.16, 51.5, -0.12, 51.52]]);
  });

  test.each([
    [
      'a web page',
      () => '<html>Not found</html>',
      /Cannot read roads from .*input\.osm/,
    ],
    [
      'a truncated extract',
      (xml) => xml.slice(0, -200),
      /Cannot read roads from .*input\.osm/,
    ],
    [
      'an extract without roads',
      (xml) => xml.replaceAll('highway', 'barrier'),
      /Found no roads/,
    ],
  ])(
    'refuses %s and keeps the previous archive',
    async (_title, editExtract, expectedMessage) => {
      await writeFile(getPath(ARCHIVE_FILE_NAME), 'previous');
      await writeFile(
        getPath('input.osm'),
        editExtract(await readFile(SAMPLE_EXTRACT, 'utf8'))
      );

      await expect(
        buildTiles([getPath('input.osm')], directory)
      ).rejects.toThrow(expectedMessage);
      expect(await readFile(getPath(ARCHIVE_FILE_NAME), 'utf8')).toBe(
        'previous'
      );
    }
  );
});
