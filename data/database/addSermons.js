import {newId, themeId, themeLinkId} from '../../logic/contract/ids.js';
import {mergeId} from '../../logic/tidy/names.js';
import {addRows, deleteRows, saveRows} from './edits.js';
import {listed, sql} from './sql.js';

/**
 * Makes random ids that begin alike. They sit together in each index, so that a
 * commit of many rows rewrites a few of its pages and not all of them.
 */
function neighbouringIds() {
  const shared = newId().slice(0, 8);
  return () => shared + newId().slice(shared.length);
}

/** Makes any of these themes that the library lacks. Resolves to each name's id. */
export async function ensureThemes(tx, names) {
  const ids = new Map(
    [...new Set(names)].map((name) => [name, themeId(tx.ownerId, name)]),
  );
  if (!ids.size) {
    return ids;
  }
  const live = await tx.all(
    sql`SELECT id FROM themes WHERE deleted_at IS NULL AND id IN ${listed([...ids.values()])}`,
  );
  const known = new Set(live.map(({id}) => id));
  const missing = [];
  for (const [name, id] of ids) {
    if (!known.has(id)) {
      known.add(id);
      missing.push({id, name: name.trim(), deleted_at: null});
    }
  }
  await saveRows(tx, 'themes', missing);
  // A name that was merged away, and is now used again, is its own theme once more.
  await deleteRows(
    tx,
    'merges',
    missing.map((theme) => mergeId('theme', theme)),
  );
  return ids;
}

/**
 * Adds whole sermons: each is a row's fields, with `themes` (names) and
 * `references` (as the parser gives them, plus `is_primary`). Resolves to their ids.
 */
export async function addSermons(tx, sermons) {
  const nextId = neighbouringIds();
  const rows = sermons.map((sermon) => ({
    ...sermon,
    id: sermon.id ?? nextId(),
  }));
  const themeIds = await ensureThemes(
    tx,
    rows.flatMap(({themes = []}) => themes),
  );
  await addRows(tx, 'sermons', rows);
  await addRows(
    tx,
    'sermon_themes',
    rows.flatMap(({id, themes = []}) =>
      [...new Set(themes.map((name) => themeIds.get(name)))].map(
        (theme_id) => ({
          id: themeLinkId(id, theme_id),
          sermon_id: id,
          theme_id,
        }),
      ),
    ),
  );
  await addRows(
    tx,
    'scripture_refs',
    rows.flatMap(({id, references = []}) =>
      references.map((reference, position) =>
        // Several times quicker than a spread that more fields follow.
        Object.assign({}, reference, {
          id: reference.id ?? nextId(),
          sermon_id: id,
          position,
        }),
      ),
    ),
  );
  return rows.map(({id}) => id);
}
