import { rm } from 'node:fs/promises';
import path from 'node:path';

import { bundleServer } from './bundle-server';
import { assertReleaseSources, readSources } from './bundle-sources';
import { compressFiles } from './compress-files';
import { exportApp } from './expo-cli';
import { listFiles } from './list-files';
import { findNativeConfigProblems, readNativeConfig } from './native-config';

export const TARGETS = ['web', 'ios', 'android', 'server'] as const;
export type Target = (typeof TARGETS)[number];

export interface BuildOptions {
  readonly targets: readonly Target[];
  /** Each target is written to a subdirectory of its name. */
  readonly rootDirectory: string;
  readonly apiUrl: string | undefined;
}

async function buildTarget(
  target: Target,
  { rootDirectory, apiUrl }: BuildOptions
): Promise<void> {
  const outputDirectory = path.join(rootDirectory, target);
  const removeOutput = (): Promise<void> =>
    rm(outputDirectory, { recursive: true, force: true });

  console.log(`Building ${outputDirectory}`);
  await removeOutput();
  try {
    await (target === 'server'
      ? bundleServer(outputDirectory)
      : exportApp({
          platform: target,
          outputDirectory,
          // The server serves the web app, which calls its own origin.
          apiUrl: target === 'web' ? undefined : apiUrl,
          hasSourceMaps: true,
        }));
    const sourceMapFiles = listFiles(outputDirectory).filter((file) =>
      file.endsWith('.map')
    );
    assertReleaseSources(sourceMapFiles.flatMap(readSources));
    if (target === 'web') {
      await Promise.all(sourceMapFiles.map((file) => rm(file)));
      await compressFiles(outputDirectory);
    }
  } catch (error) {
    await removeOutput();
    throw error;
  }
}

/** Checks the native configuration, then builds and checks each bundle. */
export async function buildTargets(options: BuildOptions): Promise<void> {
  const problems = findNativeConfigProblems(await readNativeConfig());
  if (problems.length > 0) {
    throw new Error(problems.join(' '));
  }
  for (const target of options.targets) {
    await buildTarget(target, options);
  }
  console.log(
    'The permissions are as expected; no bundle has development code.'
  );
}
