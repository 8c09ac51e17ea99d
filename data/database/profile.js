import {addRows, saveRows} from './edits.js';
import {readLocalValue, writeLocalValue} from './localValues.js';
import {selectRows} from './rows.js';
import {sql} from './sql.js';
import {listRejected} from './sync/outbox.js';
import {readSyncState} from './sync/syncState.js';

const WITHDRAWN_VERSION = 'profile_withdrawn_after';

const readProfileRow = async (db) =>
  (
    await selectRows(
      db,
      'public_profiles',
      sql`WHERE id = ${db.ownerId} AND deleted_at IS NULL`,
    )
  )[0] ?? null;

/** What visitors see now, which lags behind this device until its changes are sent. */
async function readVisibility(db, profile) {
  const unsent = await db.get(
    "SELECT base_updated_at FROM outbox WHERE table_name = 'public_profiles'",
  );
  if (!profile?.enabled && !(await readSyncState(db)).lastSyncedAt) {
    return 'unknown';
  }
  if (!profile?.enabled) {
    const lastShown = await readLocalValue(db, WITHDRAWN_VERSION, '');
    return unsent?.base_updated_at && unsent.base_updated_at <= lastShown
      ? 'stillVisible'
      : 'off';
  }
  if (unsent && !unsent.base_updated_at) {
    return 'notYetVisible';
  }
  const editedSermon = await db.get(
    "SELECT 1 FROM outbox WHERE table_name = 'sermons' AND base_updated_at IS NOT NULL LIMIT 1",
  );
  return unsent || editedSermon ? 'behind' : 'visible';
}

export const readProfile = (db) =>
  db.read(async (reader) => {
    const profile = await readProfileRow(reader);
    return {
      profile,
      refusal: (await listRejected(reader)).find(
        ({table}) => table === 'public_profiles',
      )?.message,
      visibility: await readVisibility(reader, profile),
      published: await reader.all(
        'SELECT id, title, status FROM sermons WHERE is_public AND deleted_at IS NULL ORDER BY title',
      ),
    };
  });

/**
 * Saves the fields that the user touched. A first save also needs the `suggested`
 * ones, which give way to a profile that this device has not pulled yet.
 */
export const saveProfile = (db, fields, suggested) =>
  db.write(async (tx) => {
    const stored = await readProfileRow(tx);
    if (stored?.enabled && fields.enabled === false) {
      await writeLocalValue(tx, WITHDRAWN_VERSION, stored.updated_at);
    }
    const row = {...fields, id: tx.ownerId, deleted_at: null};
    const exists = await tx.get(
      sql`SELECT 1 FROM public_profiles WHERE id = ${tx.ownerId}`,
    );
    await (exists
      ? saveRows(tx, 'public_profiles', [row])
      : addRows(
          tx,
          'public_profiles',
          [{...suggested, ...row}],
          Object.keys(fields),
        ));
  });
