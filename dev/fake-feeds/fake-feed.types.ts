import type { Location } from '@rightaway/contract';
import type { FastifyInstance } from 'fastify';

export const SCENARIOS = [
  'normal',
  'delayed',
  'cancelled',
  'empty',
  'server_error',
  'timeout',
] as const;
export type Scenario = (typeof SCENARIOS)[number];

export interface FakeFeedContext {
  /** The host answers `server_error` and `timeout` before a fake is called. */
  readonly getScenario: () => Scenario;
  readonly getNow: () => Date;
  /** Every train station in the database, Northern Ireland included. */
  readonly stations: readonly Location[];
  readonly findLocation: (locationId: string) => Promise<Location | undefined>;
}

/** A stand-in that speaks one provider's wire format. */
export interface FakeFeed {
  /** The path prefix under which the host registers the routes. */
  readonly pathPrefix: string;
  readonly registerRoutes: (
    server: FastifyInstance,
    context: FakeFeedContext
  ) => void;
  /** Returns the server settings for this fake; `baseUrl` includes the prefix. */
  readonly getEnvironment: (baseUrl: string) => Record<string, string>;
}
