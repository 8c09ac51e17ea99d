import {randomUUID} from 'node:crypto';

const required = (column) => column.notNull();
const key = (column) => column.primaryKey();
const owned = (column) =>
  column.notNull().references('users.id').onDelete('cascade');

export async function up(db) {
  const table = (name) => db.schema.createTable(name);
  const index = (name, ...columns) =>
    db.schema.createIndex(`records_${name}`).on('records').columns(columns);

  const steps = [
    // Each synced row is kept as the JSON that a pull sends, so that a pull parses
    // nothing. JSON also escapes NUL and lone surrogates, which PostgreSQL refuses.
    table('records')
      .addColumn('owner_id', 'text', owned)
      .addColumn('row_id', 'text', required)
      .addColumn('table_name', 'text', required)
      .addColumn('stamp', 'bigint', required)
      .addColumn('bytes', 'integer', required)
      .addColumn('purged', 'text')
      .addColumn('purge_at', 'bigint')
      .addColumn('sermon_id', 'text')
      .addColumn('file_key', 'text')
      .addColumn('is_public', 'integer')
      .addColumn('lineage', 'text', required)
      .addColumn('change_json', 'text', required)
      .addPrimaryKeyConstraint('records_key', [
        'owner_id',
        'row_id',
        'table_name',
      ]),
    index('by_stamp', 'owner_id', 'stamp', 'bytes', 'table_name'),
    index('by_sermon', 'owner_id', 'sermon_id').where(
      'sermon_id',
      'is not',
      null,
    ),
    index('by_file', 'owner_id', 'file_key').where('file_key', 'is not', null),
    index('in_public', 'owner_id', 'is_public').where(
      'is_public',
      'is not',
      null,
    ),
    index('to_purge', 'purge_at').where('purge_at', 'is not', null),
    table('record_totals')
      .addColumn('owner_id', 'text', (column) => key(owned(column)))
      .addColumn('last_stamp', 'bigint', required)
      .addColumn('bytes', 'bigint', required),
    table('profile_slugs')
      .addColumn('slug', 'text', key)
      .addColumn('owner_id', 'text', owned),
    db.schema
      .createIndex('profile_slugs_by_owner')
      .on('profile_slugs')
      .column('owner_id'),
    table('epochs').addColumn('epoch', 'text', key),
    db.insertInto('epochs').values({epoch: randomUUID()}),
  ];
  for (const step of steps) {
    await step.execute();
  }
}
