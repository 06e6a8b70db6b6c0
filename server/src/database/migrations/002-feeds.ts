import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  // Unlogged: every row can be fetched again, so writes skip the WAL.
  // Collation "C" lets the primary key serve prefix searches.
  await sql`
    create unlogged table feed_cache (
      cache_key text collate "C" primary key,
      lease_expires_at timestamptz not null,
      gzip_body bytea,
      fetched_at timestamptz not null default 'epoch',
      error_code text,
      error_message text not null default '',
      failed_at timestamptz not null default 'epoch'
    )`.execute(database);
  await sql`
    create table feed_usage (
      feed_name text not null,
      usage_date date not null,
      request_count integer not null,
      last_request_at timestamptz not null,
      primary key (feed_name, usage_date)
    )`.execute(database);
}
