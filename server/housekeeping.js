import {eraseClosedAccounts} from './accounts/eraseAccounts.js';
import {forgetDeletedRows} from './database/sqlite.js';
import {dropFiles, sweepBlobs} from './files/looseBlobs.js';
import {dropUnusedFiles} from './files/unusedFiles.js';
import {purgeExpiredRows} from './records/purge.js';

const EVERY_MS = 60 * 60 * 1000;
const EXPIRING_TABLES = ['access_tokens', 'sessions', 'reset_tokens', 'tries'];

async function removeFiles(trx, ownerId, storageKeys) {
  for (const storage_key of storageKeys) {
    await dropFiles(trx, (eb) => eb.and({owner_id: ownerId, storage_key}));
  }
}

/** Removes all that has expired. Any number of processes may run it at once. */
export async function tidyUp({db, blobs}, now) {
  for (const table of EXPIRING_TABLES) {
    await db.deleteFrom(table).where('expires_at', '<=', now).execute();
  }
  await eraseClosedAccounts(db);
  await purgeExpiredRows(db, now, removeFiles);
  await dropUnusedFiles(db, now);
  await sweepBlobs({db, blobs}, now);
  await forgetDeletedRows(db);
}

/** Tidies up once the server listens, and then every hour until it closes. */
export function keepTidy(app) {
  let timer;
  let running;
  function run() {
    running ??= tidyUp(app, app.now())
      .catch((err) => app.log.error({err}, 'housekeeping failed'))
      .finally(() => {
        running = null;
      });
  }
  app.addHook('onListen', async () => {
    timer = setInterval(run, EVERY_MS);
    run();
  });
  app.addHook('onClose', async () => {
    clearInterval(timer);
    await running;
  });
}
