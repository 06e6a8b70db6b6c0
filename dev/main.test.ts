import { spawn } from 'node:child_process';
import { once } from 'node:events';
import {
  cp,
  mkdtemp,
  readFile,
  rm,
  symlink,
  writeFile,
} from 'node:fs/promises';
import { type AddressInfo, createServer } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { openLocationIndex } from '@rightaway/location-index';
import pg from 'pg';
import { afterAll, beforeAll, expect, onTestFinished, test, vi } from 'vitest';

import { createTemporaryDatabase, type TemporaryDatabase } from './databases';
import { isPortInUse } from './network';

const START_TIMEOUT_MS = 240_000;

let projectDirectory: string;
let temporaryDatabase: TemporaryDatabase;

// The entry point writes generated assets and reads .env, so it runs in a copy
// of the project. A one-line app keeps Metro's work short.
beforeAll(async () => {
  temporaryDatabase = await createTemporaryDatabase();
  projectDirectory = await mkdtemp(path.join(tmpdir(), 'rightaway-dev-'));
  for (const name of ['dev', 'scripts', 'tsconfig.json']) {
    await cp(name, resolveFile(name), { recursive: true });
  }
  await symlink(path.resolve('node_modules'), resolveFile('node_modules'));
  await writeFile(
    resolveFile('package.json'),
    '{ "name": "app", "type": "module", "main": "app.js" }'
  );
  await writeFile(
    resolveFile('app.js'),
    'console.log(process.env.EXPO_PUBLIC_API_URL);'
  );
});

afterAll(async () => {
  await rm(projectDirectory, { recursive: true });
  await temporaryDatabase.dropDatabase();
});

function resolveFile(file: string) {
  return path.join(projectDirectory, file);
}

async function occupyPort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  return { server, port: (server.address() as AddressInfo).port };
}

async function findFreePorts() {
  const listeners = await Promise.all([1, 2, 3].map(occupyPort));
  listeners.forEach(({ server }) => server.close());
  const [api, feeds, expo] = listeners.map(({ port }) => port);
  return { api, feeds, expo };
}

async function startDev(ports: Record<string, unknown>, envFileText: string) {
  await writeFile(resolveFile('.env'), envFileText);
  const devProcess = spawn(
    process.execPath,
    [
      '--import=tsx',
      'dev/main.ts',
      `--database=${new pg.Client(temporaryDatabase.databaseUrl).database}`,
      ...Object.entries(ports).map(([name, port]) => `--${name}-port=${port}`),
    ],
    {
      cwd: projectDirectory,
      // Feed addresses in the developer's shell must not reach the server.
      env: Object.fromEntries(
        Object.entries(process.env).filter(([name]) =>
          /^(PATH|HOME|PG.+)$/.test(name)
        )
      ),
    }
  );
  const run = { devProcess, output: '', closed: once(devProcess, 'close') };
  for (const stream of [devProcess.stdout, devProcess.stderr]) {
    stream.on('data', (chunk) => (run.output += chunk));
  }
  onTestFinished(async () => {
    devProcess.kill();
    await run.closed;
  });
  return run;
}

async function readFailureLine(
  ports: Record<string, unknown>,
  envFileText = ''
) {
  const run = await startDev(
    { ...(await findFreePorts()), ...ports },
    envFileText
  );
  expect(await run.closed).toEqual([1, null]);
  expect(run.output).toMatch(/^.+\n$/);
  return run.output;
}

async function fetchText(url: string) {
  return (await fetch(url)).text();
}

test('an unreachable database gives one line that says what to do', async () => {
  const line = await readFailureLine(
    {},
    `DATABASE_URL=postgresql://developer:secret@/app?host=${projectDirectory}`
  );

  expect(line).toContain('Start PostgreSQL, or set DATABASE_URL');
  expect(line).not.toContain('secret');
});

test.each(['api', 'feeds', 'expo'])(
  'a busy %s port gives one line that says what to do',
  async (name) => {
    const { server, port } = await occupyPort();
    onTestFinished(() => void server.close());

    expect(await readFailureLine({ [name]: port })).toMatch(
      new RegExp(`^Port ${port} is in use.* --${name}-port PORT`)
    );
  }
);

test('an invalid port gives one line that names the option', async () => {
  expect(await readFailureLine({ api: '80a' })).toContain(
    '--api-port must be an integer from 1 to 65535, received 80a'
  );
});

test(
  'starts the feeds, the API and Expo, and SIGINT stops all three',
  { timeout: START_TIMEOUT_MS },
  async () => {
    const ports = await findFreePorts();
    const apiUrl = `http://localhost:${ports.api}`;
    const appUrl = `http://localhost:${ports.expo}`;
    const run = await startDev(
      ports,
      `DATABASE_URL=${temporaryDatabase.databaseUrl}\nTFL_URL=http://127.0.0.1:${ports.feeds}/unused`
    );
    await vi.waitUntil(
      () =>
        run.output.includes('Real feeds') || run.devProcess.exitCode !== null,
      { timeout: START_TIMEOUT_MS }
    );
    expect(run.output).toMatch(/Real feeds +tfl\n/);

    const board = await fetch(
      `${apiUrl}/board?locationId=train-KGX&mode=train`,
      {
        headers: { origin: appUrl },
      }
    );
    expect(board.status).toBe(200);
    expect(board.headers.get('access-control-allow-origin')).toBe(appUrl);
    expect(await fetchText(`${appUrl}/app.bundle?platform=web`)).toContain(
      apiUrl
    );

    const { metadata } = openLocationIndex(
      await readFile(resolveFile('assets/generated/locations.bin'))
    )._unsafeUnwrap();
    expect(
      JSON.parse(
        await fetchText(`${apiUrl}/locations/index?since=${metadata.version}`)
      )
    ).toMatchObject({ locations: [], isSnapshotRequired: false });

    run.devProcess.kill('SIGINT');

    expect(await run.closed).toEqual([0, null]);
    for (const port of Object.values(ports)) {
      expect(await isPortInUse(port)).toBe(false);
    }
  }
);
