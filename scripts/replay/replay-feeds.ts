/** Runs recorded provider responses through the adapters and checks the results. */
import { parseArgs } from 'node:util';

import { runCommand } from '@rightaway/server/commands/run-command';

import {
  REPLAY_FUNCTIONS,
  replayDirectory,
  type ReplayResult,
} from './replay-directory';

await runCommand(async () => {
  const { positionals } = parseArgs({ allowPositionals: true });
  const [directory] = positionals;
  if (directory === undefined || positionals.length > 1) {
    throw new Error('Usage: npm run feeds:replay -- DIRECTORY');
  }

  const results = await replayDirectory(directory);
  const countResults = (outcome: ReplayResult['outcome']): number =>
    results.filter((result) => result.outcome === outcome).length;
  if (countResults('skipped') === results.length) {
    throw new Error(
      `${directory} has no recording in the subdirectories ${Object.keys(REPLAY_FUNCTIONS).join(', ')}`
    );
  }

  for (const { outcome, relativePath, summary } of results) {
    console.log(`${outcome.padEnd(7)} ${relativePath}: ${summary}`);
  }
  console.log(
    `${countResults('passed')} passed, ${countResults('failed')} failed, ${countResults('skipped')} skipped`
  );
  if (countResults('failed') > 0) process.exitCode = 1;
});
