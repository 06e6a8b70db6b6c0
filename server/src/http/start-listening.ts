import type { FastifyInstance } from 'fastify';

import { describeError } from '../describe-error';

/** Returns the server's URL, or throws one line that says what to change. */
export async function startListening(
  server: FastifyInstance,
  { host, port }: { readonly host: string; readonly port: number }
): Promise<string> {
  try {
    return await server.listen({ host, port });
  } catch (error) {
    const cause = describeError(error);
    throw new Error(
      cause.includes('EADDRINUSE')
        ? `Port ${port} is already in use on ${host}. Stop the program that uses it, or set PORT to another port.`
        : `Cannot listen on ${host} port ${port} (${cause}). Check HOST and PORT.`
    );
  }
}
