import {openNodeConnection} from '../sqlite.js';

const SMALL_PULL = 'max_bytes=700';
const SMALL_PUSH_ROWS = 2;

export const noSignal = () =>
  Promise.reject(new TypeError('Network request failed'));
const tooLarge = {
  ok: false,
  status: 413,
  text: async () => '<html>Too large',
};

/** SQLite that can stop dead, as when the app is killed, and keep only what was committed. */
export function openCrashingConnection() {
  const connection = openNodeConnection();
  let statementsLeft = Infinity;
  return {
    close: connection.close,
    execute: (sql, values) =>
      (statementsLeft -= 1) < 0
        ? Promise.reject(new Error('The app was killed'))
        : connection.execute(sql, values),
    /** Reads a row for the oracle, which no crash may interrupt. */
    peek: async (table, id) =>
      (await connection.execute(`SELECT * FROM ${table} WHERE id = ?`, [id]))
        .rows[0],
    crashAfter(statements) {
      statementsLeft = statements;
    },
    /** Empties the library. The connection is kept for its prepared statements. */
    async wipe() {
      const {rows} = await connection.execute('PRAGMA main.table_list');
      const tables = rows.filter(
        ({type, name}) => type === 'table' && !name.startsWith('sqlite_'),
      );
      // The second pass clears what the first one's triggers wrote.
      for (const {name} of [...tables, ...tables]) {
        await connection.execute(`DELETE FROM ${name}`);
      }
    },
    async recover() {
      statementsLeft = Infinity;
      // This fails when no transaction was open.
      await connection.execute('ROLLBACK').catch(() => {});
    },
  };
}

const NETWORK_FAULTS = {
  loseRequest: noSignal,
  loseAnswer: (deliver) => deliver().then(noSignal),
  repeat: (deliver) => deliver().then(deliver),
  delay(deliver, {delayed}) {
    delayed.push(deliver);
    return noSignal();
  },
  async meanwhile(deliver, world, {steps}) {
    const answer = await deliver();
    for (const step of steps) {
      await world.run(step);
    }
    return answer;
  },
};

async function readPublicIds({db}) {
  const records = await db
    .selectFrom('records')
    .select('row_id')
    .where('is_public', '=', 1)
    .execute();
  return records.map(({row_id}) => row_id);
}

/** The network for one sync: it has one fault at most, and may force small pages. */
export function faultyNetwork(world, device, {fault, hasSmallPages}) {
  const {server, oracle, inFlight} = world;
  let requests = 0;

  async function carry({path, ...request}) {
    if (
      hasSmallPages &&
      JSON.parse(request.body ?? '{}').changes?.length > SMALL_PUSH_ROWS
    ) {
      return tooLarge;
    }
    const url =
      server.url +
      (hasSmallPages ? path.replace(/max_bytes=\d+/, SMALL_PULL) : path);
    const deliver = async () => {
      await oracle.serverGets(device, request.body ?? '', () =>
        readPublicIds(server),
      );
      return server.transport(url, request);
    };
    const strikes =
      path.startsWith('/sync') && (requests += 1) === fault?.at + 1;
    const misbehave = strikes && NETWORK_FAULTS[fault.name];
    const answer = await (misbehave
      ? misbehave(deliver, world, fault)
      : deliver());
    oracle.deviceHeard(device);
    return answer;
  }

  return (send, request) => {
    const answer = carry(request);
    inFlight.push(answer);
    return answer;
  };
}
