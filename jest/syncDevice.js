import {createApi} from '../data/api/createApi.js';
import {addSermons} from '../data/database/addSermons.js';
import {deleteRows, saveRows} from '../data/database/edits.js';
import {openLibrary} from '../data/database/openLibrary.js';
import {selectRows} from '../data/database/rows.js';
import {sql} from '../data/database/sql.js';
import {summariseOutbox} from '../data/database/sync/outbox.js';
import {createSync} from '../data/sync/createSync.js';
import {TABLES} from '../logic/contract/tables.js';
import {openNodeConnection} from './sqlite.js';
import {PASSWORD} from './testServer.js';

export const noSignal = () =>
  Promise.reject(new TypeError('Network request failed'));

/** Tokens of its own for one more device of `user`, on a server in this process. */
export async function signInAgain({app}, {email}) {
  const body = {email, password: PASSWORD};
  return (await app.inject({method: 'POST', url: '/auth/signin', body})).json();
}

/**
 * The app below its screens: real SQLite, API client and sync engine, signed in
 * as `account`. Set `skewMs` to make its clock wrong, and `network` to a
 * function `(send, {path, body, signal})` to stand between it and the server.
 */
export async function openDevice({
  server,
  account,
  name = 'Phone',
  now = Date.now,
  connection = openNodeConnection(),
  onEpochChange,
}) {
  let refreshToken = account.refresh_token;
  const device = {
    name,
    skewMs: 0,
    network: null,
    statuses: [],
    errors: [],
    refusals: [],

    /** Starts the app again: only what is stored survives. */
    async launch() {
      device.engine?.stop();
      device.db = await openLibrary({
        connection,
        ownerId: account.user.id,
        now: () => now() + device.skewMs,
      });
      device.api = createApi({
        serverUrl: server.url,
        accessToken: device.api ? null : account.access_token,
        refreshToken: {
          read: async () => refreshToken,
          save: async (token) => (refreshToken = token),
        },
        onRefused: (error) => device.refusals.push(error.code),
        transport,
      });
      device.engine = createSync({
        db: device.db,
        api: device.api,
        device: {id: name, name},
        onStatus: (status) => device.statuses.push(status),
        onError: (error) => device.errors.push(error),
        onEpochChange,
      });
    },
    /** Resolves to the problem that stopped the sync, or null. */
    async sync() {
      await device.engine.syncNow();
      return device.statuses.at(-1)?.problem ?? null;
    },
    addSermon: async (sermon) =>
      (await device.db.write((tx) => addSermons(tx, [sermon])))[0],
    save: (table, row) => device.db.write((tx) => saveRows(tx, table, [row])),
    remove: (table, id) => device.db.write((tx) => deleteRows(tx, table, [id])),
    rows: (table) => selectRows(device.db, table, sql`ORDER BY id`),
    row: async (table, id) =>
      (await selectRows(device.db, table, sql`WHERE id = ${id}`))[0],
    async everything() {
      const tables = {};
      for (const table of Object.keys(TABLES)) {
        tables[table] = await device.rows(table);
      }
      return tables;
    },
    unsentCount: async () => (await summariseOutbox(device.db)).count,
    close: () => device.db.close(),
  };

  function transport(url, request) {
    const send = () => (server.transport ?? fetch)(url, request);
    const path = url.slice(server.url.length);
    return device.network ? device.network(send, {...request, path}) : send();
  }

  await device.launch();
  return device;
}
