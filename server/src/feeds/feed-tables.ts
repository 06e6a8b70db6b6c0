import type { ApiErrorCode } from '@rightaway/contract';
import type { Generated } from 'kysely';

import type { FeedName } from '../config/config.types';

export interface FeedTables {
  /** The last response and the last failure of each cache key. */
  feed_cache: {
    cache_key: string;
    /** In the future while an instance calls the provider for this key. */
    lease_expires_at: Date;
    gzip_body: Buffer | null;
    fetched_at: Generated<Date>;
    error_code: ApiErrorCode | null;
    error_message: Generated<string>;
    failed_at: Generated<Date>;
  };
  feed_usage: {
    feed_name: FeedName;
    /** `YYYY-MM-DD` in UTC. */
    usage_date: string;
    request_count: number;
    /** In the future while requests are queued under the rate limit. */
    last_request_at: Date;
  };
}
