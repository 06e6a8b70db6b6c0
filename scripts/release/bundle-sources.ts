import { readFileSync } from 'node:fs';

import * as z from 'zod';

import packageJson from '../../package.json' with { type: 'json' };

const DEVELOPMENT_SOURCE = /(^|\/)(dev|e2e|testing)\/|\.test\.\w+$/;
const PACKAGE_NAME = /.*node_modules\/((?:@[^/]+\/)?[^/]+)/;

const plainMapSchema = z
  .object({ sources: z.array(z.string()) })
  .transform(({ sources }) => sources);
const indexMapSchema = z
  .object({ sections: z.array(z.object({ map: plainMapSchema })) })
  .transform(({ sections }) => sections.flatMap(({ map }) => map));

function isDevelopmentSource(source: string): boolean {
  const packageName = PACKAGE_NAME.exec(source)?.[1];
  return packageName === undefined
    ? DEVELOPMENT_SOURCE.test(source)
    : packageName in packageJson.devDependencies;
}

/** Returns the paths of the modules that a source map lists. */
export function readSources(sourceMapFile: string): string[] {
  return plainMapSchema
    .or(indexMapSchema)
    .parse(JSON.parse(readFileSync(sourceMapFile, 'utf8')));
}

/** Throws if a source is in dev/, in test support or in a devDependency. */
export function assertReleaseSources(sources: readonly string[]): void {
  if (sources.length === 0) {
    throw new Error(
      'The bundle has no source map, so its sources are unknown.'
    );
  }
  const developmentSources = new Set(sources.filter(isDevelopmentSource));
  if (developmentSources.size > 0) {
    throw new Error(
      `The bundle includes development code: ${[...developmentSources].join(', ')}`
    );
  }
}
