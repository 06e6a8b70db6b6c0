import { existsSync } from 'node:fs';
import { cp, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { describeError } from '@rightaway/server/describe-error';

import { TILE_ZOOM } from '../../src/features/nearby/presentation/map/map-config';
import { createCoverage, ROAD_CELLS_QUERY } from './coverage';
import { ARCHIVE_FILE_NAME, COVERAGE_FILE_NAME } from './map-assets';
import { assertPmtilesDriver, runOgr2ogr } from './run-ogr2ogr';
import { TILE_LAYERS, type TileLayer } from './tile-layers';

const ARCHIVE_OPTIONS = [
  'NAME=streets',
  'DESCRIPTION=© OpenStreetMap contributors, ODbL 1.0',
  `MINZOOM=${TILE_ZOOM}`,
  `MAXZOOM=${TILE_ZOOM}`,
  'SIMPLIFICATION=1',
  'BUFFER=16',
];

interface AppendOptions {
  readonly inputFile: string;
  readonly outputFile: string;
  readonly query: string;
}

async function appendLayer(
  { name, geometryType }: TileLayer,
  { inputFile, outputFile, query }: AppendOptions
): Promise<void> {
  await runOgr2ogr(
    [
      ['-append', outputFile, inputFile],
      ['-dialect', 'SQLite', '-sql', query],
      ['-nln', name, '-nlt', geometryType, '-a_srs', 'EPSG:4326'],
      ['-lco', 'GEOMETRY_NAME=geom', '-lco', 'SPATIAL_INDEX=NO'],
    ].flat()
  ).catch((error: unknown) => {
    throw new Error(
      `Cannot read ${name} from ${inputFile}: ${describeError(error)}`
    );
  });
}

/**
 * Writes the tile archive and its coverage for OpenStreetMap extracts. When an
 * extract is refused, `outputDirectory` is left unchanged.
 */
export async function buildTiles(
  extractFiles: readonly string[],
  outputDirectory: string
): Promise<void> {
  const missingFile = extractFiles.find((file) => !existsSync(file));
  if (missingFile !== undefined) {
    throw new Error(`The extract ${missingFile} does not exist.`);
  }
  await assertPmtilesDriver();

  const workingDirectory = await mkdtemp(path.join(tmpdir(), 'rightaway-map-'));
  const importedFile = path.join(workingDirectory, 'imported.gpkg');
  const mergedFile = path.join(workingDirectory, 'merged.gpkg');
  const archiveFile = path.join(workingDirectory, ARCHIVE_FILE_NAME);
  try {
    for (const layer of TILE_LAYERS) {
      for (const extractFile of extractFiles) {
        await appendLayer(layer, {
          inputFile: path.resolve(extractFile),
          outputFile: importedFile,
          query: layer.importQuery,
        });
      }
      await appendLayer(layer, {
        inputFile: importedFile,
        outputFile: mergedFile,
        query: layer.mergeQuery,
      });
    }

    const coverage = createCoverage(
      await runOgr2ogr(
        [
          ['-f', 'CSV', '/vsistdout/', importedFile],
          ['-sql', ROAD_CELLS_QUERY],
        ].flat()
      )
    );
    if (coverage.length === 0) {
      throw new Error(`Found no roads in ${extractFiles.join(', ')}.`);
    }
    await runOgr2ogr([
      archiveFile,
      mergedFile,
      ...ARCHIVE_OPTIONS.flatMap((option) => ['-dsco', option]),
    ]);

    await cp(archiveFile, path.join(outputDirectory, ARCHIVE_FILE_NAME));
    await writeFile(
      path.join(outputDirectory, COVERAGE_FILE_NAME),
      JSON.stringify(coverage)
    );
  } finally {
    await rm(workingDirectory, { recursive: true });
  }
}
