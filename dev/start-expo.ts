import { type ChildProcess, spawn } from 'node:child_process';
import { setTimeout } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';

import { EXPO_CLI_FILE, EXPO_ENVIRONMENT } from '../scripts/release/expo-cli';
import type { DevOptions } from './dev-options';
import { isPortInUse } from './network';

const POLYFILL_FILE = fileURLToPath(
  new URL('promise-with-resolvers.cjs', import.meta.url)
);
const POLL_INTERVAL_MS = 200;

function spawnExpo(options: DevOptions): ChildProcess {
  const { isLan, hostname, apiPort, expoPort } = options;
  return spawn(
    process.execPath,
    [
      `--require=${POLYFILL_FILE}`,
      EXPO_CLI_FILE,
      'start',
      `--port=${expoPort}`,
      isLan ? '--lan' : '--localhost',
    ],
    {
      // Without a terminal Expo leaves Ctrl-C to this process, and does not
      // offer Expo Go, which lacks MapLibre.
      stdio: ['ignore', 'pipe', 'inherit'],
      env: {
        ...process.env,
        ...EXPO_ENVIRONMENT,
        EXPO_PUBLIC_API_URL: `http://${hostname}:${apiPort}`,
        // Prevents the download of the standalone DevTools application.
        EXPO_UNSTABLE_HEADLESS: '1',
        REACT_NATIVE_PACKAGER_HOSTNAME: hostname,
      },
    }
  );
}

/** Resolves once Expo listens. When either process exits, so does the other. */
export async function startExpo(options: DevOptions): Promise<void> {
  const expoProcess = spawnExpo(options);
  expoProcess.stdout?.pipe(process.stdout);
  expoProcess.once('exit', (exitCode) => process.exit(exitCode ?? 0));
  process.once('exit', () => expoProcess.kill());

  while (!(await isPortInUse(options.expoPort))) {
    await setTimeout(POLL_INTERVAL_MS);
  }
}
