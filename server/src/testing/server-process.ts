import { type ChildProcess, fork } from 'node:child_process';
import { once } from 'node:events';
import {
  closeSync,
  mkdtempSync,
  openSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { pathToFileURL } from 'node:url';

const TSX_URL = pathToFileURL(createRequire(import.meta.url).resolve('tsx'));
export const MAIN_URL = new URL('../main.ts', import.meta.url);

export interface ScriptOptions {
  readonly environment: Record<string, string>;
  /** The content of `.env` in the script's otherwise empty working directory. */
  readonly environmentFile?: string;
  readonly nodeArguments?: readonly string[];
}

export interface ScriptProcess {
  readonly child: ChildProcess;
  /** Standard output and standard error so far. */
  readonly readOutput: () => string;
  /** Resolves to the exit code, which is null after a fatal signal. */
  readonly exited: Promise<number | null>;
}

export interface ServerProcess extends ScriptProcess {
  readonly url: string;
  readonly kill: () => Promise<void>;
}

/** The process inherits no setting, so it cannot reach a developer's real feeds. */
export function startScript(
  scriptUrl: URL,
  { environment, environmentFile = '', nodeArguments = [] }: ScriptOptions
): ScriptProcess {
  const directory = mkdtempSync(path.join(tmpdir(), 'rightaway-server-'));
  writeFileSync(path.join(directory, '.env'), environmentFile);
  const logPath = path.join(directory, 'output.log');
  const logFile = openSync(logPath, 'a');
  const child = fork(scriptUrl, {
    cwd: directory,
    env: {
      HOME: process.env.HOME,
      PGPASSWORD: process.env.PGPASSWORD,
      NODE_ENV: 'production',
      ...environment,
    },
    execArgv: ['--import', TSX_URL.href, ...nodeArguments],
    stdio: ['ignore', logFile, logFile, 'ipc'],
  });
  closeSync(logFile);
  let finalOutput: string | undefined;
  const readOutput = (): string => finalOutput ?? readFileSync(logPath, 'utf8');
  const exited = once(child, 'exit').then(() => {
    finalOutput = readOutput();
    rmSync(directory, { recursive: true });
    return child.exitCode;
  });
  return { child, readOutput, exited };
}

/** Starts the production entry point on an ephemeral loopback port. */
export async function startServerProcess(
  options: ScriptOptions,
  scriptUrl = MAIN_URL
): Promise<ServerProcess> {
  const script = startScript(scriptUrl, {
    ...options,
    environment: { PORT: '0', ...options.environment },
  });
  const kill = async (): Promise<void> => {
    script.child.kill('SIGKILL');
    await script.exited;
  };
  while (script.child.exitCode === null && script.child.signalCode === null) {
    const url = /listening at (http:[\d./:]+)/.exec(script.readOutput())?.[1];
    if (url !== undefined) return { ...script, url, kill };
    await sleep(50);
  }
  throw new Error(`Server exited before listening: ${script.readOutput()}`);
}
