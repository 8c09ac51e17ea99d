import {derivedId, newId, themeKey} from '../../../logic/contract/ids.js';
import {SERMON_TEXT_FIELDS, textOf} from '../../../logic/contract/tables.js';
import {referenceKey} from '../../../logic/scripture/index.js';
import {t} from '../../../logic/wording/index.js';
import {addRows, deleteRows, saveRows} from '../edits.js';
import {nowText} from '../preached.js';
import {selectRows} from '../rows.js';
import {listed, raw, sql} from '../sql.js';
import {changeThemes, listSermonThemes} from '../themes.js';

// An import can fill what a stored row lacks. Each fill is noted, so that Undo can take
// it out again: `{table, id, before, after, added}`, where `after` is a hash of what was
// written and `added` the ids of new parts by table.

const pick = (row, names) =>
  Object.fromEntries(names.map((name) => [name, row[name]]));

const readRows = async (db, table, ids) =>
  new Map(
    (await selectRows(db, table, sql`WHERE id IN ${listed(ids)}`)).map(
      (row) => [row.id, row],
    ),
  );

/** Saves each `{id, added, ...fields}` to a row that exists. */
export async function fillRows(tx, importId, table, fills) {
  const stored = await readRows(
    tx,
    table,
    fills.map(({id}) => id),
  );
  const notes = fills.map(({id, added = {}, ...fields}) => {
    const before = pick(stored.get(id), Object.keys(fields));
    const state = {table, id, before, after: derivedId(fields), added};
    return [`fill ${newId()}`, importId, JSON.stringify(state)];
  });
  await saveRows(
    tx,
    table,
    fills.filter((fill) =>
      Object.keys(fill).some((name) => name !== 'id' && name !== 'added'),
    ),
  );
  await tx.runForRows(
    (tuples) =>
      sql`INSERT INTO imported_rows (row_id, import_id, state) VALUES ${tuples}`,
    notes,
  );
}

/** Adds those of `rows` that were never stored, and resolves to their ids. */
export async function addUnknownRows(tx, table, rows, chosen) {
  const stored = await tx.all(
    sql`SELECT id FROM ${raw(table)} WHERE id IN ${listed(rows.map(({id}) => id))}`,
  );
  const known = new Set(stored.map(({id}) => id));
  const unknown = rows.filter(({id}) => !known.has(id) && known.add(id));
  await addRows(tx, table, unknown, chosen);
  return unknown.map(({id}) => id);
}

async function addMissingParts(
  tx,
  sermon_id,
  {themes, references, attachments = []},
) {
  const ofSermon = sql`WHERE sermon_id = ${sermon_id} AND deleted_at IS NULL`;
  const cited = await selectRows(tx, 'scripture_refs', ofSermon);
  const keys = new Set(cited.map(referenceKey));
  const next = Math.max(-1, ...cited.map(({position}) => position)) + 1;
  const newReferences = references
    .filter((reference) => !keys.has(referenceKey(reference)))
    .map((reference, index) => ({
      ...reference,
      id: newId(),
      sermon_id,
      position: next + index,
      is_primary: reference.is_primary && !cited.length,
    }));
  const linked = () => listSermonThemes(tx, sermon_id);
  const had = new Set((await linked()).map(({name}) => themeKey(name)));
  const isNew = (name) => !had.has(themeKey(name));
  await changeThemes(tx, sermon_id, {base: [], edited: themes.filter(isNew)});
  return {
    scripture_refs: await addUnknownRows(tx, 'scripture_refs', newReferences),
    sermon_themes: (await linked())
      .filter(({name}) => isNew(name))
      .map(({link_id}) => link_id),
    attachments: await addUnknownRows(
      tx,
      'attachments',
      attachments.map((file) => ({...file, sermon_id})),
    ),
  };
}

/**
 * Gives the stored sermon `id` whatever it lacks of `sermon`. Where both have a text and
 * they differ, the stored one stands, and the other is kept as a version. `more` names other
 * rows that go if this is undone. Resolves to whether anything was added.
 */
export async function fillSermon(tx, importId, id, sermon, more = {}) {
  const stored = (await readRows(tx, 'sermons', [id])).get(id);
  const differing = Object.keys(SERMON_TEXT_FIELDS).filter(
    (name) => sermon[name] && sermon[name] !== stored[name],
  );
  const fields = pick(
    sermon,
    differing.filter((name) => !stored[name]),
  );
  const added = await addMissingParts(tx, id, sermon);
  if (differing.some((name) => stored[name] && name !== 'title')) {
    const texts = {...textOf(stored), ...pick(sermon, differing)};
    added.sermon_versions = await addUnknownRows(tx, 'sermon_versions', [
      {
        ...texts,
        id: derivedId(
          'import',
          id,
          pick(sermon, Object.keys(SERMON_TEXT_FIELDS)),
        ),
        sermon_id: id,
        written_at: sermon.updated_at ?? nowText(tx),
        device_name: t('importLog.versionSource'),
      },
    ]);
  }
  const isChanged =
    Object.keys(fields).length + Object.values(added).flat().length > 0;
  if (isChanged) {
    for (const [table, ids] of Object.entries(more)) {
      added[table] = [...(added[table] ?? []), ...ids];
    }
    await fillRows(tx, importId, 'sermons', [{...fields, id, added}]);
  }
  return isChanged;
}

export const FILLS = sql`imported_rows WHERE row_id GLOB 'fill *'`;

/** The fills of an import that nobody has written over since. */
export async function listUnchangedFills(db, importId) {
  const unchanged = [];
  for (const {state} of await db.all(
    sql`SELECT state FROM ${FILLS} AND import_id = ${importId}`,
  )) {
    const fill = JSON.parse(state);
    const row = (await readRows(db, fill.table, [fill.id])).get(fill.id);
    if (row && derivedId(pick(row, Object.keys(fill.before))) === fill.after) {
      unchanged.push(fill);
    }
  }
  return unchanged;
}

/** Takes those fills out again, and resolves to their count. */
export async function undoFills(tx, importId) {
  const fills = await listUnchangedFills(tx, importId);
  for (const {table, id, before, added} of fills) {
    if (Object.keys(before).length) {
      await saveRows(tx, table, [{...before, id}]);
    }
    for (const [partTable, ids] of Object.entries(added)) {
      await deleteRows(tx, partTable, ids);
    }
    await tx.run(sql`DELETE FROM sermon_fingerprints WHERE sermon_id = ${id}`);
  }
  return fills.length;
}
