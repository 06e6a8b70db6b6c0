import { fork } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { readFileSync, rmSync, writeFileSync } from 'node:fs';
import { createServer, type RequestListener } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

import type { Location } from '@rightaway/contract';
import { sql } from 'kysely';
import { onTestFinished } from 'vitest';

import type { Database } from '../../database/database';
import { listenOnLoopback } from '../../testing/listen-on-loopback';
import { test as serverTest } from '../../testing/server-fixtures';
import { createLocation } from '../create-location';
import { FILE_KINDS, type FileKind } from '../import/import-files';

/** Adds `database`, which has no locations and is at change sequence 0. */
export const test = serverTest.extend<{ database: Database }>({
  database: async ({ storage: { database } }, provide) => {
    await sql`
      TRUNCATE locations, removed_locations, location_sources, station_usage;
      UPDATE location_dataset SET change_sequence = 0;
    `.execute(database);
    await provide(database);
  },
});

export const SAMPLE_FILES = Object.fromEntries(
  FILE_KINDS.map((kind) => [
    kind,
    fileURLToPath(
      new URL(
        `files/${kind === 'naptan' ? 'naptan-stops' : kind}.csv`,
        import.meta.url
      )
    ),
  ])
) as Record<FileKind, string>;

export function readSampleFile(kind: FileKind): string {
  return readFileSync(SAMPLE_FILES[kind], 'utf8');
}

export function writeTemporaryFile(content: string | Uint8Array): string {
  const path = join(tmpdir(), `rightaway-${randomUUID()}`);
  writeFileSync(path, content);
  onTestFinished(() => rmSync(path));
  return path;
}

/** Returns the URL of a loopback server that lasts for the current test. */
export async function serveFile(listener: RequestListener): Promise<string> {
  const server = createServer(listener);
  onTestFinished(() => server.close().closeAllConnections());
  return `http://127.0.0.1:${await listenOnLoopback(server)}/download?format=csv`;
}

/** Returns a NaPTAN file of `stopCount` active stops. */
export function createNaptanText(stopCount: number): string {
  const [header] = readSampleFile('naptan').split('\n');
  const rows = Array.from(
    { length: stopCount },
    (_, index) =>
      `9990${index},,"Lôn ${index}, Tref",adj,N,Tref,,UKOS,,,-2,52,BCT,MKD,,active`
  );
  return [header, ...rows, ''].join('\n');
}

export function createStop(
  code: string,
  fields: Partial<Location> = {}
): Location {
  return createLocation({
    mode: 'bus',
    code,
    name: `Stop ${code}`,
    lat: 52,
    lon: -2,
    ...fields,
  });
}

/** Starts a command of `server/src/commands` on the given database. */
export function startCommand(
  name: string,
  { databaseUrl }: { readonly databaseUrl: string },
  options: readonly string[]
) {
  const scriptUrl = new URL(`../../commands/${name}.ts`, import.meta.url);
  const child = fork(scriptUrl, options, {
    env: { ...process.env, DATABASE_URL: databaseUrl },
    execArgv: ['--import', 'tsx', '--no-warnings'],
    silent: true,
  });
  onTestFinished(() => void child.kill());
  let output = '';
  child.stdout.on('data', (text) => (output += text));
  child.stderr.on('data', (text) => (output += text));
  const exited = once(child, 'close').then(([exitCode]) => exitCode);
  return { child, exited, readOutput: () => output };
}
