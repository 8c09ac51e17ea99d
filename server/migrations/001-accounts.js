const key = (column) => column.primaryKey();
const required = (column) => column.notNull();
const belongsTo = (parent) => (column) =>
  column.notNull().references(parent).onDelete('cascade');

// Times that only the server reads are milliseconds since 1970.
export async function up(db) {
  const table = (name) => db.schema.createTable(name);
  const index = (name, column) =>
    db.schema.createIndex(`${name}_by_${column}`).on(name).column(column);

  const steps = [
    table('users')
      .addColumn('id', 'text', key)
      .addColumn('email', 'text', (column) => column.notNull().unique())
      .addColumn('display_name', 'text', required)
      .addColumn('password_hash', 'text', required)
      .addColumn('created_at', 'text', required),
    table('sessions')
      .addColumn('hash', 'text', key)
      .addColumn('owner_id', 'text', belongsTo('users.id'))
      .addColumn('signing_key', 'text', required)
      .addColumn('generation', 'bigint', required)
      .addColumn('expires_at', 'bigint', required),
    index('sessions', 'owner_id'),
    table('access_tokens')
      .addColumn('hash', 'text', key)
      .addColumn('session_hash', 'text', belongsTo('sessions.hash'))
      .addColumn('expires_at', 'bigint', required),
    index('access_tokens', 'session_hash'),
    table('reset_tokens')
      .addColumn('hash', 'text', key)
      .addColumn('owner_id', 'text', belongsTo('users.id'))
      .addColumn('expires_at', 'bigint', required),
    table('deleted_accounts').addColumn('hash', 'text', key),
    table('tries')
      .addColumn('hash', 'text', key)
      .addColumn('count', 'integer', required)
      .addColumn('expires_at', 'bigint', required),
    table('files')
      .addColumn('owner_id', 'text', belongsTo('users.id'))
      .addColumn('storage_key', 'text', required)
      .addColumn('mime', 'text', required)
      .addColumn('size_bytes', 'bigint', required)
      .addColumn('blob_id', 'text', (column) => column.unique())
      .addColumn('announced_at', 'bigint', required)
      .addColumn('unused_since', 'bigint')
      .addPrimaryKeyConstraint('files_key', ['owner_id', 'storage_key']),
    table('loose_blobs')
      .addColumn('blob_id', 'text', key)
      .addColumn('expires_at', 'bigint', required),
  ];
  for (const step of steps) {
    await step.execute();
  }
}
