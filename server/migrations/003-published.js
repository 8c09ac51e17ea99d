import {sql} from 'kysely';

const required = (column) => column.notNull();

// One row at a time, since each may hold a whole manuscript.
async function listPublicSermons(db) {
  const records = db
    .selectFrom('records')
    .where('table_name', '=', 'sermons')
    .where('is_public', 'is not', null);
  for (const {owner_id, row_id} of await records
    .select(['owner_id', 'row_id'])
    .execute()) {
    const {change_json} = await records
      .select('change_json')
      .where((eb) => eb.and({owner_id, row_id}))
      .executeTakeFirst();
    const {title, summary} = JSON.parse(change_json).row;
    await db
      .insertInto('published_sermons')
      .values({
        owner_id,
        sermon_id: row_id,
        text_json: JSON.stringify({title, summary}),
      })
      .execute();
  }
}

export async function up(db) {
  const index = (name, ...columns) =>
    db.schema
      .createIndex(`published_${name}`)
      .on('published_sermons')
      .columns(['owner_id', ...columns]);
  const startsAs = (value) => (column) => column.notNull().defaultTo(value);

  const steps = [
    db.schema
      .createTable('published_sermons')
      .addColumn('owner_id', 'text', (column) =>
        column.notNull().references('users.id').onDelete('cascade'),
      )
      .addColumn('sermon_id', 'text', required)
      .addColumn('stale_at', 'bigint', (column) => column.defaultTo(sql`0`))
      .addColumn('last_preached', 'text', startsAs(''))
      .addColumn('title_order', 'text', startsAs(''))
      .addColumn('passage_json', 'text', startsAs('null'))
      .addColumn('text_json', 'text', required)
      .addPrimaryKeyConstraint('published_key', ['owner_id', 'sermon_id']),
    index('in_order', 'last_preached desc', 'title_order', 'sermon_id'),
    index('to_refresh', 'stale_at').where('stale_at', 'is not', null),
    // Set from an account's deletion until the last of its rows is erased.
    db.schema.alterTable('users').addColumn('is_closed', 'integer'),
  ];
  for (const step of steps) {
    await step.execute();
  }
  await listPublicSermons(db);
  // Nothing reads records.is_public now. Dropping the column would rewrite every row.
  await db.schema.dropIndex('records_in_public').execute();
}
