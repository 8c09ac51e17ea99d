import {AppError} from '../../logic/contract/AppError.js';
import {t} from '../../logic/wording/index.js';
import {MIGRATIONS} from './migrations/index.js';
import {queueConnection} from './queue.js';

async function migrate(db, migrations) {
  const {user_version: version} = await db.get('PRAGMA user_version');
  if (version > migrations.length) {
    throw new AppError('newer_library', t('common.newerLibrary'));
  }
  if (version === migrations.length) {
    return;
  }
  // One transaction, so that a failure leaves the database as it was.
  await db.write(async (tx) => {
    for (const statement of migrations.slice(version).flat()) {
      await tx.run(statement);
    }
    await tx.run(`PRAGMA user_version = ${migrations.length}`);
  });
}

/** One account's library on `connection`, migrated to the current version. `libraryId` names its files. */
export async function openLibrary({
  connection,
  ownerId,
  libraryId = ownerId,
  now = () => Date.now(),
  migrations = MIGRATIONS,
}) {
  const db = queueConnection(connection, {ownerId, libraryId, now});
  try {
    await migrate(db, migrations);
  } catch (error) {
    await db.close();
    throw error;
  }
  return db;
}
