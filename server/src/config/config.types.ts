import type { LogLevel } from 'fastify';

export const FEED_NAMES = [
  'rail',
  'siri',
  'tfl',
  'translink',
  'flight',
  'journey',
] as const;
export type FeedName = (typeof FEED_NAMES)[number];

export interface FeedLimits {
  /** 0 disables the cache. */
  readonly cacheTtlMs: number;
  /** Infinity without a limit. */
  readonly dailyRequestLimit: number;
  /** Infinity without a limit. */
  readonly requestsPerSecond: number;
}

interface Provider {
  readonly url: string;
}

interface KeyedProvider extends Provider {
  readonly apiKey: string;
}

/** A provider is absent when its URL is not set. */
export interface ProviderSettings {
  readonly railBoard?: KeyedProvider;
  readonly railService?: KeyedProvider;
  readonly siri?: Provider & {
    readonly username: string;
    readonly password?: string;
  };
  readonly tfl?: Provider & { readonly apiKey?: string };
  readonly translink?: KeyedProvider;
  readonly flight?: KeyedProvider & { readonly apiKeyHeader: string };
  readonly journey?: Provider & {
    readonly datasetTag?: string;
    readonly stopsFile?: string;
  };
}

export interface ServerConfig {
  readonly databaseUrl?: string;
  readonly host: string;
  readonly port: number;
  /** The addresses or ranges of the proxies whose `X-Forwarded-For` is read. */
  readonly trustedProxies: string[];
  readonly corsOrigins: string[];
  /** Infinity without a limit. */
  readonly rateLimitPerMinute: number;
  readonly logLevel: LogLevel;
  readonly providers: ProviderSettings;
  readonly feedLimits: Readonly<Record<FeedName, FeedLimits>>;
}
