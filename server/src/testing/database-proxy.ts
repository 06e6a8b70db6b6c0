import { connect, createServer, type Socket } from 'node:net';

import pg from 'pg';

import { listenOnLoopback } from './listen-on-loopback';

/** `reset` closes every connection; `unresponsive` keeps them open and drops bytes. */
type ProxyMode = 'forward' | 'reset' | 'unresponsive';

export interface DatabaseProxy {
  readonly databaseUrl: string;
  readonly setMode: (mode: ProxyMode) => void;
  readonly close: () => void;
}

/** A loopback TCP proxy that cuts one client off a running PostgreSQL. */
export async function startDatabaseProxy(
  connectionString: string
): Promise<DatabaseProxy> {
  const {
    host,
    port,
    user = '',
    password,
    database,
  } = new pg.Client({ connectionString });
  const sockets = new Set<Socket>();
  let mode: ProxyMode = 'forward';

  function forwardBytes(source: Socket, destination: Socket): void {
    sockets.add(source);
    source.on(
      'data',
      (bytes) => mode === 'forward' && destination.write(bytes)
    );
    source.on('error', () => source.destroy());
    source.on('close', () => {
      sockets.delete(source);
      destination.destroy();
    });
  }

  const server = createServer((client) => {
    if (mode === 'reset') return void client.resetAndDestroy();
    const upstream = host.startsWith('/')
      ? connect(`${host}/.s.PGSQL.${port}`)
      : connect(port, host);
    forwardBytes(client, upstream);
    forwardBytes(upstream, client);
  });
  const url = new URL(
    `postgres://127.0.0.1:${await listenOnLoopback(server)}/${database}`
  );
  url.username = encodeURIComponent(user);
  url.password = encodeURIComponent(password ?? '');

  function setMode(nextMode: ProxyMode): void {
    mode = nextMode;
    if (mode === 'reset') sockets.forEach((socket) => socket.destroy());
  }

  return {
    databaseUrl: url.href,
    setMode,
    close() {
      setMode('reset');
      server.close();
    },
  };
}
