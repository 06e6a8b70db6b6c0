import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { openLocationIndex } from '@rightaway/location-index';
import * as z from 'zod';

import { ASSET_DIRECTORY, hasStreetTiles } from '../map/map-assets';
import type { BuildOptions } from './build-targets';

export const LOCATION_INDEX_NAME = 'locations.bin';
export const LOCATION_INDEX_FILE = path.join(
  ASSET_DIRECTORY,
  LOCATION_INDEX_NAME
);

/** Release builds on both phone platforms refuse cleartext requests. */
const apiUrlSchema = z.url({ protocol: /^https$/ });

function findIndexProblem(indexFile: string): string | undefined {
  if (!existsSync(indexFile)) {
    return 'is missing';
  }
  return openLocationIndex(readFileSync(indexFile)).match(
    ({ metadata }) => (metadata.isSample ? 'holds sample data' : undefined),
    (error) => `is unreadable (${error.message})`
  );
}

/** Returns why `targets` cannot be released, each with its remedy. */
export async function findReleaseInputProblems(
  { targets, apiUrl }: Pick<BuildOptions, 'targets' | 'apiUrl'>,
  assetDirectory = ASSET_DIRECTORY
): Promise<string[]> {
  if (targets.every((target) => target === 'server')) {
    return [];
  }
  const problems: string[] = [];
  const indexFile = path.join(assetDirectory, LOCATION_INDEX_NAME);
  const indexProblem = findIndexProblem(indexFile);
  if (indexProblem !== undefined) {
    problems.push(
      `The location index ${indexProblem}. Run: npm run locations:export -- --output-file ${path.relative('.', indexFile)}`
    );
  }
  if (!(await hasStreetTiles(assetDirectory))) {
    problems.push(
      'The tile archive is missing or empty. Run: npm run map:build -- FILE.osm.pbf'
    );
  }
  const hasPhoneTarget = targets.includes('ios') || targets.includes('android');
  if (hasPhoneTarget && !apiUrlSchema.safeParse(apiUrl).success) {
    problems.push(
      "The iOS and Android bundles need EXPO_PUBLIC_API_URL. Set it to the server's https:// address."
    );
  }
  return problems;
}
