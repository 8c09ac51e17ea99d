import {readLocalValue, writeLocalValue} from './localValues.js';
import {listed, sql} from './sql.js';
import {readSyncState} from './sync/syncState.js';

const BEFORE_SWITCH = 'profile_before_switch';

/** SQL for whether an unsent row is new, or may have changed one of these fields. */
const changesAny = (...names) =>
  sql`(changed IS NULL OR EXISTS (
    SELECT 1 FROM json_each(changed) WHERE key IN ${listed(['*', ...names])}))`;

const readUnsentProfile = (db) =>
  db.get(
    sql`SELECT base_updated_at AS base, ${changesAny('enabled')} AS is_switched
     FROM outbox WHERE table_name = 'public_profiles'`,
  );

/** Call before switching the profile on or off, to note what visitors see until that is sent. */
export async function noteBeforeSwitch(tx, stored) {
  const unsent = await readUnsentProfile(tx);
  if (stored && !unsent?.is_switched) {
    await writeLocalValue(tx, BEFORE_SWITCH, {
      base: unsent?.base ?? stored.updated_at,
      enabled: stored.enabled,
    });
  }
}

async function isShownNow(db, profile, unsent) {
  if (!unsent?.is_switched) {
    return Boolean(profile?.enabled);
  }
  const before = await readLocalValue(db, BEFORE_SWITCH);
  // If the server has taken a change since the note, the page may be on.
  return (
    unsent.base !== null && (before?.base !== unsent.base || before.enabled)
  );
}

const findUnsentContent = (db, {photo_key}) =>
  db.get(
    sql`SELECT 1 FROM outbox CROSS JOIN sermons ON sermons.id = row_id WHERE table_name = 'sermons'
       AND iif(is_public, ${changesAny('is_public', 'deleted_at', 'title', 'summary')},
         base_updated_at IS NOT NULL AND ${changesAny('is_public')})
     UNION ALL SELECT 1 FROM outbox CROSS JOIN scripture_refs AS part ON part.id = row_id
       CROSS JOIN sermons ON sermons.id = part.sermon_id
       WHERE table_name = 'scripture_refs' AND is_public
     UNION ALL SELECT 1 FROM outbox CROSS JOIN engagements AS part ON part.id = row_id
       CROSS JOIN sermons ON sermons.id = part.sermon_id
       WHERE table_name = 'engagements' AND is_public AND ${changesAny('sermon_id', 'starts_at', 'deleted_at')}
     UNION ALL SELECT 1 FROM local_files WHERE storage_key = ${photo_key} AND upload_state <> 'uploaded'
     LIMIT 1`,
  );

/** What visitors see now, which lags behind this device until its changes are sent. */
export async function readVisibility(db, profile) {
  const unsent = await readUnsentProfile(db);
  const isShown = await isShownNow(db, profile, unsent);
  if (profile?.enabled) {
    if (!isShown) {
      return 'notYetVisible';
    }
    return unsent || (await findUnsentContent(db, profile))
      ? 'behind'
      : 'visible';
  }
  if (isShown) {
    return 'stillVisible';
  }
  return (await readSyncState(db)).lastSyncedAt ? 'off' : 'unknown';
}
