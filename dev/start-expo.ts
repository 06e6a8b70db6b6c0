import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';
import { setTimeout } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';

import axios from 'axios';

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

/** Requests the web bundle, so that the first page load does not wait for it. */
async function compileWebApp(expoPort: number): Promise<void> {
  const client = axios.create({
    baseURL: `http://127.0.0.1:${expoPort}`,
    proxy: false,
    responseType: 'text',
    // Expo reports a compile error itself, and retries when the file is saved.
    validateStatus: null,
  });
  const page = await client.get<string>('/');
  const bundlePath = /<script src="([^"]+)"/.exec(page.data)?.[1];
  if (bundlePath !== undefined) {
    await client.get(bundlePath);
  }
}

/**
 * Resolves once Expo serves the web app. A stop signal is passed on to Expo,
 * and this process exits when Expo has, so that every port is then free.
 */
export async function startExpo(options: DevOptions): Promise<void> {
  const expoProcess = spawnExpo(options);
  expoProcess.stdout?.pipe(process.stdout);
  expoProcess.once('exit', () => process.exit(expoProcess.killed ? 0 : 1));
  for (const event of ['SIGINT', 'SIGTERM', 'SIGHUP', 'exit']) {
    process.on(event, () => expoProcess.kill());
  }

  while (!(await isPortInUse(options.expoPort))) {
    await setTimeout(POLL_INTERVAL_MS);
  }
  console.log('Compiling the web app. The first run takes a minute or two.');
  // A lost connection means that Expo is exiting.
  await compileWebApp(options.expoPort).catch(() => once(expoProcess, 'exit'));
}
