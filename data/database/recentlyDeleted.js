import {saveRows} from './edits.js';
import {sql} from './sql.js';
import {restoreThemes} from './themes.js';

const PAGE_SIZE = 50;

/** Deleted sermons that have not been purged yet, latest first, a page at a time. */
export async function listRecentlyDeleted(db, after) {
  const rows = await db.all(
    sql`SELECT id, title, deleted_at FROM sermons
     WHERE deleted_at IS NOT NULL AND (deleted_at, id) < (${after?.deleted_at ?? 'z'}, ${after?.id ?? ''})
     ORDER BY deleted_at DESC, id DESC LIMIT ${PAGE_SIZE}`,
  );
  return {rows, next: rows[PAGE_SIZE - 1] ?? null};
}

/** Resolves to 'private', 'public', or 'publicOnceShown' while the profile is off. */
export const restoreSermon = (db, id) =>
  db.write(async (tx) => {
    await saveRows(tx, 'sermons', [{id, deleted_at: null}]);
    await restoreThemes(tx, id);
    const {is_public, is_shown} = await tx.get(
      sql`SELECT is_public, EXISTS (SELECT 1 FROM public_profiles WHERE enabled) AS is_shown
       FROM sermons WHERE id = ${id}`,
    );
    if (!is_public) {
      return 'private';
    }
    return is_shown ? 'public' : 'publicOnceShown';
  });
