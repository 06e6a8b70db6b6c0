import { parseArgs } from 'node:util';

import { createAdapters } from '../feeds/adapters';
import { runFeedChecks } from '../feeds/check/run-feed-checks';
import { loadConfig, runCommand } from './run-command';

await runCommand(async () => {
  const { values } = parseArgs({
    options: { 'siri-stop': { type: 'string' } },
  });
  const adapters = await createAdapters(loadConfig().providers);
  const checks = await runFeedChecks(adapters, values['siri-stop']);
  for (const { settingPrefix, outcome, detail } of checks) {
    console.log(`${settingPrefix.padEnd(14)}${outcome.padEnd(9)}${detail}`);
  }
  if (checks.every(({ outcome }) => outcome === 'skipped')) {
    throw new Error('No feed was checked. Set the feeds as in .env.example.');
  }
  if (checks.some(({ outcome }) => outcome === 'failed')) process.exitCode = 1;
});
