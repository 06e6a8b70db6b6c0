import { existsSync } from 'node:fs';
import { cp, mkdir, stat, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

const PROJECT_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));
const WORKER_FILE_NAME = 'maplibre-gl-worker.mjs';

export const ASSET_DIRECTORY = path.join(PROJECT_DIRECTORY, 'assets/generated');
export const ARCHIVE_FILE_NAME = 'streets.pmtiles';
/** A JSON array of `[west, south, east, north]`. The extension makes it a Metro asset. */
export const COVERAGE_FILE_NAME = 'street-coverage.bin';

/**
 * Writes the files that the bundler needs for the map: the MapLibre worker, and
 * an empty tile archive and coverage unless `assetDirectory` holds both.
 */
export async function ensureMapAssets(
  assetDirectory: string = ASSET_DIRECTORY
): Promise<void> {
  await cp(
    createRequire(import.meta.url).resolve(
      `maplibre-gl/dist/${WORKER_FILE_NAME}`
    ),
    path.join(PROJECT_DIRECTORY, 'public/generated', WORKER_FILE_NAME)
  );

  const archivePath = path.join(assetDirectory, ARCHIVE_FILE_NAME);
  const coveragePath = path.join(assetDirectory, COVERAGE_FILE_NAME);
  if (existsSync(archivePath) && existsSync(coveragePath)) return;

  // The app opens the archive only for a position inside the coverage.
  await mkdir(assetDirectory, { recursive: true });
  await writeFile(archivePath, '');
  await writeFile(coveragePath, '[]');
}

/** Returns whether `assetDirectory` holds an archive built by `map:build`. */
export async function hasStreetTiles(
  assetDirectory: string = ASSET_DIRECTORY
): Promise<boolean> {
  const archivePath = path.join(assetDirectory, ARCHIVE_FILE_NAME);
  return existsSync(archivePath) && (await stat(archivePath)).size > 0;
}
