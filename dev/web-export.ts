import { createHash } from 'node:crypto';
import { existsSync, readFileSync } from 'node:fs';
import { cp, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import type { Database } from '@rightaway/server/database/database';
import { exportLocationIndex } from '@rightaway/server/locations/export-index';

import { ASSET_DIRECTORY, ensureMapAssets } from '../scripts/map/map-assets';
import { exportApp } from '../scripts/release/expo-cli';
import { listFiles } from '../scripts/release/list-files';
import { LOCATION_INDEX_NAME } from '../scripts/release/release-inputs';

const EXPORT_DIRECTORY = '.cache/web';
const EMPTY_MAP_DIRECTORY = '.cache/empty-map';
const INPUT_DIRECTORIES = ['assets', 'packages', 'public', 'src'];
const INPUT_FILES = [
  'app.json',
  'babel.config.cjs',
  'metro.config.cjs',
  'package.json',
  'package-lock.json',
  'tsconfig.json',
];

export interface WebDirectory {
  readonly webDirectory: string;
  readonly removeWebDirectory: () => Promise<void>;
}

function hashInputs(): string {
  const hash = createHash('sha1');
  for (const file of [
    ...INPUT_FILES,
    ...INPUT_DIRECTORIES.flatMap(listFiles),
  ]) {
    hash.update(file).update(readFileSync(file));
  }
  return hash.digest('hex');
}

/** Exports the release web app, unless no input changed since the last export. */
export async function ensureWebExport(): Promise<void> {
  const markerFile = path.join(EXPORT_DIRECTORY, `.${hashInputs()}`);
  if (!existsSync(markerFile)) {
    await exportApp({ platform: 'web', outputDirectory: EXPORT_DIRECTORY });
    await ensureMapAssets(EMPTY_MAP_DIRECTORY);
    await writeFile(markerFile, '');
  }
}

/**
 * Copies the export of `ensureWebExport` to a temporary directory. Whatever
 * assets/generated holds, the copy has the location index of `database` and an
 * empty tile archive.
 */
export async function createWebDirectory(
  database: Database
): Promise<WebDirectory> {
  const webDirectory = await mkdtemp(path.join(tmpdir(), 'rightaway-web-'));
  await cp(EXPORT_DIRECTORY, webDirectory, { recursive: true });

  const generatedFiles = listFiles(webDirectory).filter((file) =>
    path.dirname(file).endsWith(path.relative('.', ASSET_DIRECTORY))
  );
  for (const file of generatedFiles) {
    const unhashedName = path.basename(file).replace(/\.[0-9a-f]{32}/, '');
    await writeFile(
      file,
      unhashedName === LOCATION_INDEX_NAME
        ? await exportLocationIndex(database)
        : readFileSync(path.join(EMPTY_MAP_DIRECTORY, unhashedName))
    );
  }
  return {
    webDirectory,
    removeWebDirectory: () => rm(webDirectory, { recursive: true }),
  };
}
