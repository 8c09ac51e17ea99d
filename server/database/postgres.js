import {Kysely, PostgresDialect} from 'kysely';
import pg from 'pg';
import cursor from 'pg-cursor';

const CONNECT_TIMEOUT_MS = 10_000;
const KEEP_ALIVE_MS = 10_000;

// Every bigint here (times, sizes, money) is a safe integer, as on SQLite.
const types = new pg.TypeOverrides();
types.setTypeParser(pg.types.builtins.INT8, Number);
types.setTypeParser(pg.types.builtins.NUMERIC, Number);

// A broken connection fails its query and leaves the pool. Its error event
// would also end the process if nothing listened.
const outliveErrors = (emitter) => emitter.on('error', () => {});

export function openPostgres(connectionString) {
  const pool = new pg.Pool({
    connectionString,
    types,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    // Finds a dead server. A query timeout would also cut a long backup short.
    keepAlive: true,
    keepAliveInitialDelayMillis: KEEP_ALIVE_MS,
  });
  outliveErrors(pool).on('connect', outliveErrors);
  return new Kysely({dialect: new PostgresDialect({pool, cursor})});
}
