import type { onRequestHookHandler } from 'fastify';

import type { Scenario } from './fake-feed.types';

/** Longer than the server's 8 s feed deadline and the app's 10 s timeout. */
const TIMEOUT_RESPONSE_DELAY_MS = 30_000;

/** Returns a hook that answers requests in the two failure scenarios. */
export function createFailureHook(
  getScenario: () => Scenario,
  isRouteAffected: (routePattern: string) => boolean = () => true
): onRequestHookHandler {
  return (request, reply, done) => {
    const scenario = isRouteAffected(request.routeOptions.url ?? '')
      ? getScenario()
      : 'normal';
    const message = `Scenario ${scenario} is active`;

    if (scenario === 'server_error') {
      reply.code(500).send({ code: 'internal_error', message });
    } else if (scenario === 'timeout') {
      const timer = setTimeout(
        () => reply.code(504).send({ code: 'feed_timeout', message }),
        TIMEOUT_RESPONSE_DELAY_MS
      );
      reply.raw.once('close', () => clearTimeout(timer));
    } else {
      done();
    }
  };
}
