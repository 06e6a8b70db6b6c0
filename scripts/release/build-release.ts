/**
 * Usage: npm run build -- [web] [ios] [android] [server]
 *
 * Writes the named release bundles, or all four, to dist/.
 */
import { parseArgs } from 'node:util';

import { runCommand } from '@rightaway/server/commands/run-command';
import * as z from 'zod';

import { ensureMapAssets } from '../map/map-assets';
import { buildTargets, type Target, TARGETS } from './build-targets';
import { findReleaseInputProblems } from './release-inputs';

function readTargets(): readonly Target[] {
  const { positionals } = parseArgs({ allowPositionals: true });
  const { data: targets } = z.array(z.enum(TARGETS)).safeParse(positionals);
  if (targets === undefined) {
    throw new Error(
      `Each target must be one of ${TARGETS.join(', ')}, received ${positionals.join(' ')}`
    );
  }
  return targets.length > 0 ? targets : TARGETS;
}

await runCommand(async () => {
  const options = {
    targets: readTargets(),
    rootDirectory: 'dist',
    apiUrl: process.env.EXPO_PUBLIC_API_URL?.trim(),
  };
  const problems = await findReleaseInputProblems(options);
  if (problems.length > 0) {
    console.error(problems.join('\n'));
    process.exit(1);
  }
  await ensureMapAssets();
  await buildTargets(options);
});
