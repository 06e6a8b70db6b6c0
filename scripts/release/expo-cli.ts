import { execFile } from 'node:child_process';
import { createRequire } from 'node:module';
import { promisify } from 'node:util';

export const EXPO_CLI_FILE = createRequire(import.meta.url).resolve(
  'expo/bin/cli'
);

/** Keeps Expo CLI off the network, and leaves reading `.env` to the caller. */
export const EXPO_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_NO_DOTENV: '1',
};

/** Returns the standard output; a failure's message holds the standard error. */
export async function runExpoCli(
  cliArguments: readonly string[],
  environment: NodeJS.Dict<string> = {}
): Promise<string> {
  const { stdout } = await promisify(execFile)(
    process.execPath,
    [EXPO_CLI_FILE, ...cliArguments],
    { env: { ...process.env, ...EXPO_ENVIRONMENT, ...environment } }
  );
  return stdout;
}

export interface ExportOptions {
  readonly platform: 'web' | 'ios' | 'android';
  readonly outputDirectory: string;
  /** Without it, the web app calls its own origin. */
  readonly apiUrl?: string;
  readonly hasSourceMaps?: boolean;
}

export async function exportApp({
  platform,
  outputDirectory,
  apiUrl,
  hasSourceMaps = false,
}: ExportOptions): Promise<void> {
  // The Hermes compiler's only Linux build is for x64.
  const hasHermesCompiler =
    process.platform !== 'linux' || process.arch === 'x64';
  await runExpoCli(
    [
      'export',
      `--platform=${platform}`,
      `--output-dir=${outputDirectory}`,
      ...(hasHermesCompiler ? [] : ['--no-bytecode']),
      ...(hasSourceMaps ? ['--source-maps'] : []),
    ],
    { EXPO_PUBLIC_API_URL: apiUrl, NODE_ENV: 'production' }
  );
}
