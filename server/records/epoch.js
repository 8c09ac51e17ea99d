import {randomUUID} from 'node:crypto';

export const readEpoch = async (db) =>
  (await db.selectFrom('epochs').select('epoch').executeTakeFirstOrThrow())
    .epoch;

/** Call after a restore: devices then push all they hold and pull from the start. */
export const beginNewEpoch = (db) =>
  db.updateTable('epochs').set({epoch: randomUUID()}).execute();
