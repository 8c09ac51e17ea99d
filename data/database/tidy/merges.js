// A merge rewrites the rows that its device holds, and leaves a row in `merges`.
// From those rows, every device finishes alike what two of them did at once.
import {themeId} from '../../../logic/contract/ids.js';
import {mergeId, nameKey} from '../../../logic/tidy/names.js';
import {isLiveSermon} from '../liveSermons.js';
import {listed, sql} from '../sql.js';
import {NAME_KINDS} from './nameKinds.js';
import {createEditor} from './undoable.js';

const HAS_LINK = sql`SELECT 1 FROM sermon_themes WHERE deleted_at IS NULL`;
const DELETED_BUT_IN_USE = sql`deleted_at IS NOT NULL
  AND EXISTS (${HAS_LINK} AND theme_id = e.id AND ${isLiveSermon('sermon_id')})`;

/** Gives everything called `from` the name `to`, which may be in use already. */
export async function mergeName(editor, kind, from, to) {
  await NAME_KINDS[kind].rename(editor, from, to);
  await editor.remove('merges', sql`id = ${mergeId(kind, to)}`);
  if (nameKey(kind, from) !== nameKey(kind, to)) {
    await editor.put('merges', [{id: mergeId(kind, from)}], {
      kind,
      old_name: from.name,
      old_town: from.town ?? '',
      new_name: to.name,
      new_town: to.town ?? '',
    });
  }
}

/** Each merge, with the name that it leads `to` in the end. Of a circle, that is the first in order. */
async function followMerges(db) {
  const rows = await db.all('SELECT * FROM merges WHERE deleted_at IS NULL');
  const keyOf = (kind, named) => `${kind} ${nameKey(kind, named)}`;
  const merges = new Map(
    rows.map(({kind, old_name, old_town, new_name, new_town}) => {
      const from = {name: old_name, town: old_town};
      const to = {name: new_name, town: new_town};
      return [keyOf(kind, from), {kind, from, to, next: keyOf(kind, to)}];
    }),
  );
  return [...merges].flatMap(([key, {kind, from}]) => {
    const path = new Set();
    let [at, to] = [key, from];
    while (merges.has(at) && !path.has(at)) {
      path.add(at);
      ({next: at, to} = merges.get(at));
    }
    const circle = path.has(at) ? [...path].slice([...path].indexOf(at)) : [];
    const [first] = circle.sort();
    return key === first
      ? []
      : {
          kind,
          from,
          to: first ? merges.get(first).from : to,
          isInCircle: circle.includes(key),
        };
  });
}

/** The merges that went in a circle, and those of themes that a sermon still has. */
async function listUnfinished(db) {
  const merges = await followMerges(db);
  const idOf = ({kind, from}) =>
    kind === 'theme' ? themeId(db.ownerId, from.name) : null;
  const linked = await db.all(
    sql`SELECT value FROM ${listed(merges.map(idOf))}
     WHERE EXISTS (${HAS_LINK} AND theme_id = value)`,
  );
  const inUse = new Set(linked.map(({value}) => value));
  return merges.filter((merge) => merge.isInCircle || inUse.has(idOf(merge)));
}

export async function finishMerges(tx) {
  const editor = createEditor(tx);
  for (const {kind, from, to} of await listUnfinished(tx)) {
    // The theme's capitals may have been corrected since.
    const theme =
      kind === 'theme' &&
      (await tx.get(
        sql`SELECT name FROM themes WHERE id = ${themeId(tx.ownerId, to.name)}`,
      ));
    await mergeName(editor, kind, from, theme || to);
  }
  await editor.set('themes', DELETED_BUT_IN_USE, {deleted_at: null});
}

/** For after a sync. It writes only if there is something to finish. */
export async function finishPulledMerges(db) {
  const isNeeded = await db.read(
    async (reader) =>
      (await listUnfinished(reader)).length ||
      reader.get(sql`SELECT 1 FROM themes e WHERE ${DELETED_BUT_IN_USE}`),
  );
  if (isNeeded) {
    await db.write(finishMerges);
  }
}
