import { once } from 'node:events';
import type { Server } from 'node:net';

/** Returns the ephemeral port on which `server` listens. */
export async function listenOnLoopback(server: Server): Promise<number> {
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const address = server.address();
  if (address === null || typeof address === 'string') {
    throw new Error('server has no TCP address');
  }
  return address.port;
}
