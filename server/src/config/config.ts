import { SECOND_MS } from '@rightaway/contract';
import { err, ok, type Result } from 'neverthrow';

import type {
  FeedLimits,
  FeedName,
  ProviderSettings,
  ServerConfig,
} from './config.types';
import { mapFeeds } from './map-feeds';
import * as types from './setting-types';

export type { ServerConfig };

const MAX_CACHE_TTL_SECONDS = 3600;

const DEFAULT_CACHE_TTL_SECONDS = 30;

/** The metered feeds, at their free or cheapest plans. */
const DEFAULT_DAILY_REQUEST_LIMITS: Partial<Record<FeedName, number>> = {
  siri: 3000,
  translink: 3000,
  flight: 650,
};

/** The providers that throttle bursts. */
const DEFAULT_REQUESTS_PER_SECOND: Partial<Record<FeedName, number>> = {
  rail: 100,
  tfl: 8,
  flight: 1,
};

type Environment = Readonly<Record<string, string | undefined>>;

/** Collects problems instead of throwing, so that one run reports them all. */
class SettingsReader {
  /** These name variables and never quote values, which can hold secrets. */
  readonly problems: string[] = [];

  constructor(private readonly environment: Environment) {}

  /** Returns undefined for a variable that is unset, blank or invalid. */
  readSetting<Value>(
    name: string,
    { schema, description }: types.SettingType<Value>
  ): Value | undefined {
    const text = this.environment[name]?.trim();
    if (!text) return undefined;
    const result = schema.safeParse(text);
    if (!result.success) this.problems.push(`${name} must be ${description}`);
    return result.data;
  }

  readCredential(name: string, type = types.API_KEY): string {
    if (!this.environment[name]?.trim()) {
      this.problems.push(`${name} must be set when its feed's URL is set`);
    }
    return this.readSetting(name, type) ?? '';
  }

  readProvider<Fields>(
    urlName: string,
    readFields: () => Fields,
    urlType = types.BASE_URL
  ): (Fields & { url: string }) | undefined {
    const url = this.readSetting(urlName, urlType);
    return url === undefined ? undefined : { url, ...readFields() };
  }
}

function readProviders(reader: SettingsReader): ProviderSettings {
  return {
    railBoard: reader.readProvider('RAIL_BOARD_URL', () => ({
      apiKey: reader.readCredential('RAIL_BOARD_API_KEY'),
    })),
    railService: reader.readProvider('RAIL_SERVICE_URL', () => ({
      apiKey: reader.readCredential('RAIL_SERVICE_API_KEY'),
    })),
    siri: reader.readProvider(
      'SIRI_URL',
      () => ({
        username: reader.readCredential('SIRI_USERNAME', types.TEXT),
        password: reader.readSetting('SIRI_PASSWORD', types.TEXT),
      }),
      types.ENDPOINT_URL
    ),
    tfl: reader.readProvider('TFL_URL', () => ({
      apiKey: reader.readSetting('TFL_API_KEY', types.API_KEY),
    })),
    translink: reader.readProvider('TRANSLINK_URL', () => ({
      apiKey: reader.readCredential('TRANSLINK_API_KEY'),
    })),
    flight: reader.readProvider('FLIGHT_URL', () => ({
      apiKey: reader.readCredential('FLIGHT_API_KEY'),
      apiKeyHeader:
        reader.readSetting('FLIGHT_API_KEY_HEADER', types.HEADER_NAME) ??
        'X-Api-Key',
    })),
    journey: reader.readProvider('JOURNEY_URL', () => ({
      datasetTag: reader.readSetting('JOURNEY_DATASET_TAG', types.TEXT),
      stopsFile: reader.readSetting('JOURNEY_STOPS_FILE', types.TEXT),
    })),
  };
}

function readFeedLimits(
  reader: SettingsReader,
  feedName: FeedName
): FeedLimits {
  const prefix = feedName.toUpperCase();
  const cacheTtlSeconds = reader.readSetting(
    `${prefix}_CACHE_TTL_SECONDS`,
    types.createIntegerType(0, MAX_CACHE_TTL_SECONDS)
  );
  return {
    cacheTtlMs: (cacheTtlSeconds ?? DEFAULT_CACHE_TTL_SECONDS) * SECOND_MS,
    dailyRequestLimit:
      reader.readSetting(`${prefix}_DAILY_REQUEST_LIMIT`, types.COUNT_LIMIT) ??
      DEFAULT_DAILY_REQUEST_LIMITS[feedName] ??
      Infinity,
    requestsPerSecond:
      reader.readSetting(`${prefix}_REQUESTS_PER_SECOND`, types.RATE_LIMIT) ??
      DEFAULT_REQUESTS_PER_SECOND[feedName] ??
      Infinity,
  };
}

/** Validates the settings. The error names every invalid variable on one line. */
export function parseConfig(
  environment: Environment
): Result<ServerConfig, Error> {
  const reader = new SettingsReader(environment);
  const config: ServerConfig = {
    databaseUrl: reader.readSetting('DATABASE_URL', types.POSTGRES_URL),
    host: reader.readSetting('HOST', types.TEXT) ?? '127.0.0.1',
    port: reader.readSetting('PORT', types.createIntegerType(0, 65535)) ?? 3000,
    trustedProxies: reader.readSetting('TRUST_PROXY', types.PROXY_LIST) ?? [],
    corsOrigins: reader.readSetting('CORS_ORIGINS', types.ORIGIN_LIST) ?? [],
    rateLimitPerMinute:
      reader.readSetting('RATE_LIMIT_PER_MINUTE', types.COUNT_LIMIT) ?? 600,
    logLevel: reader.readSetting('LOG_LEVEL', types.LOG_LEVEL) ?? 'info',
    providers: readProviders(reader),
    feedLimits: mapFeeds((feedName) => readFeedLimits(reader, feedName)),
  };
  return reader.problems.length === 0
    ? ok(config)
    : err(new Error(`Invalid settings: ${reader.problems.join('; ')}.`));
}
