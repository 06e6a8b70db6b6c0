import { createServer } from 'node:net';

import { expect } from 'vitest';

import { requestJson } from './testing/app-client';
import { listenOnLoopback } from './testing/listen-on-loopback';
import { isolatedTest as test } from './testing/server-fixtures';
import { MAIN_URL, startScript } from './testing/server-process';

async function expectStartFailure(options, expectedMessage) {
  const script = startScript(MAIN_URL, { environment: {}, ...options });
  expect(await script.exited).toBe(1);
  expect(script.readOutput().trim().split('\n')).toEqual([
    expect.stringContaining(expectedMessage),
  ]);
  expect(script.readOutput()).not.toContain('secret');
}

/** Returns a port on which every connection is closed at once. */
async function occupyPort(onTestFinished) {
  const server = createServer((socket) => socket.destroy());
  onTestFinished(() => void server.close());
  return listenOnLoopback(server);
}

test.concurrent(
  'reads a blank variable from a .env that has a byte order mark and CRLF, and names its bad value',
  () =>
    expectStartFailure(
      {
        environment: { PORT: '' },
        environmentFile: '\uFEFFPORT=http\r\nHOST=127.0.0.1\r\n',
      },
      'PORT must be an integer'
    )
);

test.concurrent('requires DATABASE_URL', () =>
  expectStartFailure({}, 'DATABASE_URL is not set')
);

test.concurrent(
  'reports an unreachable database without its password',
  async ({ onTestFinished }) => {
    const port = await occupyPort(onTestFinished);
    await expectStartFailure(
      {
        environment: {
          DATABASE_URL: `postgres://user:secret@127.0.0.1:${port}/name`,
        },
      },
      'Check that PostgreSQL is running'
    );
  }
);

test.concurrent('reports a busy port', async ({ storage, onTestFinished }) => {
  const port = await occupyPort(onTestFinished);
  await expectStartFailure(
    { environment: { DATABASE_URL: storage.databaseUrl, PORT: `${port}` } },
    `Port ${port} is already in use`
  );
});

test.concurrent(
  'says what to run when the database has no locations',
  async ({ storage, startInstance }) => {
    await storage.database.deleteFrom('locations').execute();
    const instance = await startInstance();
    expect(await requestJson(instance, '/health')).toMatchObject({
      database: 'empty',
      message: expect.stringContaining('npm run locations:import'),
    });
    expect(instance.readOutput()).toContain('npm run locations:import');
  }
);
