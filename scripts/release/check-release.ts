/**
 * Usage: npm run release:check
 *
 * Runs the checks of `npm run build` on bundles with whatever assets are
 * present. The output is not a release, so it stays out of dist/.
 */
import { runCommand } from '@rightaway/server/commands/run-command';

import { buildTargets, TARGETS } from './build-targets';

await runCommand(() =>
  buildTargets({
    targets: TARGETS,
    rootDirectory: '.cache/release-check',
    apiUrl: 'https://api.rightaway.invalid',
  })
);
