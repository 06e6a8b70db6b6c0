import Fastify from 'fastify';
import * as z from 'zod';

import { createFailureHook } from './failure-hook';
import {
  type FakeFeed,
  type FakeFeedContext,
  type Scenario,
  SCENARIOS,
} from './fake-feed.types';
import { renderScenarioPage } from './scenario-page';

const scenarioBodySchema = z.object({ scenario: z.enum(SCENARIOS) });

export interface FakeFeedHostOptions extends Pick<
  FakeFeedContext,
  'stations' | 'findLocation'
> {
  readonly feeds: readonly FakeFeed[];
  /** Defaults to an ephemeral port. */
  readonly port?: number;
  readonly getNow?: () => Date;
  /** Awaited before a scenario switch is acknowledged. */
  readonly onScenarioChange?: () => Promise<void>;
}

export interface FakeFeedHost {
  readonly url: string;
  /** The server settings that point to the hosted feeds. */
  readonly environment: Record<string, string>;
  readonly getScenario: () => Scenario;
  readonly setScenario: (scenario: Scenario) => Promise<void>;
  readonly getRequestCount: (feed: FakeFeed) => number;
  readonly close: () => Promise<void>;
}

/** Serves `feeds`, the scenario page and `/scenario` on the loopback address. */
export async function startFakeFeeds({
  feeds,
  port = 0,
  getNow = () => new Date(),
  onScenarioChange,
  ...locations
}: FakeFeedHostOptions): Promise<FakeFeedHost> {
  const server = Fastify({ forceCloseConnections: true });
  const requestCounts = new Map<FakeFeed, number>();
  let activeScenario: Scenario = 'normal';

  const getScenario = (): Scenario => activeScenario;
  const getRequestCount = (feed: FakeFeed): number =>
    requestCounts.get(feed) ?? 0;
  const setScenario = async (scenario: Scenario): Promise<void> => {
    activeScenario = scenario;
    await onScenarioChange?.();
  };

  server.get('/', (_request, reply) =>
    reply.type('text/html').send(renderScenarioPage(activeScenario))
  );
  server.get('/scenario', () => ({ scenario: activeScenario }));
  server.put('/scenario', async (request, reply) => {
    const body = scenarioBodySchema.safeParse(request.body);
    if (!body.success) {
      return reply.code(400).send({
        message: `The body must be {"scenario": NAME} with NAME one of ${SCENARIOS.join(', ')}`,
      });
    }
    await setScenario(body.data.scenario);
    return body.data;
  });

  for (const feed of feeds) {
    server.register(
      async (feedServer) => {
        feedServer.addHook('onRequest', async () => {
          requestCounts.set(feed, getRequestCount(feed) + 1);
        });
        feedServer.addHook('onRequest', createFailureHook(getScenario));
        feed.registerRoutes(feedServer, { ...locations, getNow, getScenario });
      },
      { prefix: feed.pathPrefix }
    );
  }

  const url = await server.listen({ host: '127.0.0.1', port });
  return {
    url,
    environment: Object.fromEntries(
      feeds.flatMap((feed) =>
        Object.entries(feed.getEnvironment(url + feed.pathPrefix))
      )
    ),
    getScenario,
    setScenario,
    getRequestCount,
    close: () => server.close(),
  };
}
