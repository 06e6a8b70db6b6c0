import { type RawBuilder, sql } from 'kysely';

export function toInterval(durationMs: number): RawBuilder<unknown> {
  return sql`${durationMs}::float8 * interval '1 millisecond'`;
}

/** The age of a timestamp column by the database's clock, which instances share. */
export function getAgeMs(columnName: string): RawBuilder<number> {
  return sql`(extract(epoch from clock_timestamp() - ${sql.ref(columnName)}) * 1000)::float8`;
}
