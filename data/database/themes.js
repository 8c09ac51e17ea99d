import {themeKey, themeLinkId} from '../../logic/contract/ids.js';
import {ensureThemes} from './addSermons.js';
import {deleteRows, saveRows} from './edits.js';
import {allOf, listed, sql} from './sql.js';

/** A sermon's themes as `{link_id, name}`, in alphabetical order. */
export const listSermonThemes = (db, sermonId) =>
  db.all(
    sql`SELECT link.id AS link_id, theme.name FROM sermon_themes link
     JOIN themes theme ON theme.id = link.theme_id AND theme.deleted_at IS NULL
     WHERE link.sermon_id = ${sermonId} AND link.deleted_at IS NULL
     ORDER BY theme.name COLLATE NOCASE`,
  );

/** The themes in use as `{name, sermons}`, the most used first. With `sermonIds`, only theirs. */
export const countThemes = (db, sermonIds) =>
  db.all(
    sql`SELECT theme.name, count(*) AS sermons FROM themes theme
     JOIN sermon_themes link ON link.theme_id = theme.id AND link.deleted_at IS NULL
     WHERE theme.deleted_at IS NULL
       AND link.sermon_id NOT IN (SELECT id FROM sermons WHERE deleted_at IS NOT NULL)
       AND ${allOf([sermonIds && sql`+link.sermon_id IN ${listed(sermonIds)}`])}
     GROUP BY theme.id ORDER BY count(*) DESC, theme.name COLLATE NOCASE`,
  );

export const listThemeNames = async (db) =>
  (await countThemes(db)).map(({name}) => name);

/** Applies what the user added to and removed from `base`, and leaves other links alone. */
export async function changeThemes(tx, sermonId, {base, edited}) {
  const before = new Set(base.map(themeKey));
  const after = new Set(edited.map(themeKey));
  const linked = await listSermonThemes(tx, sermonId);
  await deleteRows(
    tx,
    'sermon_themes',
    linked
      .filter(({name}) => before.has(themeKey(name)))
      .filter(({name}) => !after.has(themeKey(name)))
      .map((theme) => theme.link_id),
  );
  const added = await ensureThemes(
    tx,
    edited.filter((name) => !before.has(themeKey(name))),
  );
  await saveRows(
    tx,
    'sermon_themes',
    [...new Set(added.values())].map((theme_id) => ({
      id: themeLinkId(sermonId, theme_id),
      sermon_id: sermonId,
      theme_id,
      deleted_at: null,
    })),
  );
}

/** Brings back a restored sermon's themes, which undoing its import may have deleted. */
export async function restoreThemes(tx, sermonId) {
  const themes = await tx.all(
    sql`SELECT id, NULL AS deleted_at FROM themes WHERE deleted_at IS NOT NULL AND id IN (
       SELECT theme_id FROM sermon_themes WHERE sermon_id = ${sermonId} AND deleted_at IS NULL)`,
  );
  await saveRows(tx, 'themes', themes);
}
