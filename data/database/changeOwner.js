import {derivedId, themeId, themeLinkId} from '../../logic/contract/ids.js';
import {readLocalValue, writeLocalValue} from './localValues.js';
import {listed, raw, sql} from './sql.js';
import {readSyncState, saveSyncState} from './sync/syncState.js';

/** The tables that name a synced row by `table_name` and `row_id`. */
const ROW_NOTES = ['outbox', 'row_edits', 'held_back'];

/** Each pair is an old value and its replacement. */
const replace = (tx, table, column, pairs, condition = sql`1`) =>
  tx.run(
    sql`UPDATE OR REPLACE ${raw(table)} SET ${raw(column)} = pair.value ->> 1
     FROM ${listed(pairs)} AS pair WHERE ${raw(column)} = pair.value ->> 0 AND ${condition}`,
  );

async function replaceIds(tx, table, pairs) {
  await replace(tx, table, 'id', pairs);
  for (const notes of ROW_NOTES) {
    await replace(tx, notes, 'row_id', pairs, sql`table_name = ${table}`);
  }
}

async function moveThemes(tx) {
  const themes = await tx.all('SELECT id, name FROM themes');
  const pairs = themes.map(({id, name}) => [id, themeId(tx.ownerId, name)]);
  await replaceIds(tx, 'themes', pairs);
  await replace(tx, 'sermon_themes', 'theme_id', pairs);
  const links = await tx.all(
    'SELECT id, sermon_id, theme_id FROM sermon_themes',
  );
  await replaceIds(
    tx,
    'sermon_themes',
    links.map((link) => [link.id, themeLinkId(link.sermon_id, link.theme_id)]),
  );
}

/**
 * Makes the library `db.ownerId`'s, if it was another account's: the ids that
 * derive from the owner change, and the next sync sends everything.
 */
export async function changeOwner(db, firstOwnerId) {
  const formerId = await readLocalValue(db, 'owner', firstOwnerId);
  if (formerId === db.ownerId) {
    return;
  }
  await db.write(async (tx) => {
    await moveThemes(tx);
    const owners = [[formerId, tx.ownerId]];
    await replaceIds(tx, 'public_profiles', owners);
    await replace(tx, 'profile_versions', 'profile_id', owners);
    // Sync takes an epoch that is not the server's for a restore. Devices that shared one still do.
    const state = await readSyncState(tx);
    const epoch = state.epoch && derivedId('lost', formerId, state.epoch);
    await saveSyncState(tx, {...state, epoch});
    await writeLocalValue(tx, 'owner', tx.ownerId);
  });
}
