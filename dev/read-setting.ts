import { env } from 'node:process';

import { readEnvironmentFile } from '@rightaway/server/commands/run-command';

/**
 * Returns one variable of the environment or `.env`. Tests and benchmarks never
 * load that whole file, since it can hold the addresses of real feeds.
 */
export function readSetting(name: string): string | undefined {
  return env[name] || readEnvironmentFile()[name] || undefined;
}
