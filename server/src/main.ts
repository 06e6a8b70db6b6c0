import { existsSync } from 'node:fs';
import { Socket } from 'node:net';

import { SECOND_MS } from '@rightaway/contract';
import closeWithGrace from 'close-with-grace';

import { buildServer } from './build-server';
import {
  loadConfig,
  runCommand,
  runWithDatabase,
} from './commands/run-command';
import { openDatabase } from './database/database';
import { hasLocations, NO_LOCATIONS_MESSAGE } from './database/has-locations';
import { createBufferedLogStream } from './http/logging';
import { startListening } from './http/start-listening';

const WEB_DIRECTORY = 'dist/web';
const CONNECTION_TIMEOUT_MS = 5 * SECOND_MS;
const SOCKET_INACTIVITY_TIMEOUT_MS = 20 * SECOND_MS;
const SHUTDOWN_TIMEOUT_MS = 15 * SECOND_MS;
const DRAIN_INTERVAL_MS = 100;

/**
 * A connection left unresponsive by a network fault would keep its pool slot for
 * ever. The pool closes idle connections before this timeout.
 */
function createDatabaseSocket(): Socket {
  const socket = new Socket();
  return socket.setTimeout(SOCKET_INACTIVITY_TIMEOUT_MS, () =>
    socket.destroy()
  );
}

await runCommand(async () => {
  const config = loadConfig();
  const hasLocationRows = await runWithDatabase(hasLocations);
  const database = openDatabase({
    connectionString: config.databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    stream: createDatabaseSocket,
  });
  const { server } = await buildServer({
    config,
    database,
    logStream: createBufferedLogStream(),
    webDirectory: existsSync(WEB_DIRECTORY) ? WEB_DIRECTORY : undefined,
  });
  closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MS }, async ({ err, signal }) => {
    if (err) server.log.error({ stack: err.stack }, 'Uncaught error');
    server.log.info({ signal }, 'Shutting down');
    // `close` alone leaves a keep-alive connection open after its last response.
    setInterval(() => server.server.closeIdleConnections(), DRAIN_INTERVAL_MS);
    await server.close();
    await database.destroy();
  });
  await startListening(server, config);
  if (!hasLocationRows) server.log.error(NO_LOCATIONS_MESSAGE);
});
