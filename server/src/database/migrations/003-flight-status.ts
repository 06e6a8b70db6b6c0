import type { Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await database.schema
    .createTable('flight_status_changes')
    .addColumn('service_id', 'text', (column) => column.notNull())
    .addColumn('recorded_at', 'timestamptz', (column) => column.notNull())
    .addColumn('status', 'text', (column) => column.notNull())
    .addColumn('expected_at', 'timestamptz')
    .addColumn('terminal', 'text')
    .addColumn('gate', 'text')
    .addPrimaryKeyConstraint('flight_status_changes_pkey', [
      'service_id',
      'recorded_at',
    ])
    .execute();
  await database.schema
    .createIndex('flight_status_changes_recorded_at_index')
    .on('flight_status_changes')
    .column('recorded_at')
    .execute();
}
