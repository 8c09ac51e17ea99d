import {AppError} from '../../logic/contract/AppError.js';
import {newId} from '../../logic/contract/ids.js';
import {referencesProblem} from '../../logic/scripture/index.js';
import {facetKey} from '../../logic/search/foldText.js';
import {LIST_ORDER} from '../../logic/sermons/mainPassage.js';
import {
  planReferenceChanges,
  shownReferences,
} from '../../logic/sermons/referenceList.js';
import {
  TEXT_FIELDS,
  toFormValues,
  toStoredText,
} from '../../logic/sermons/sermonForm.js';
import {saveDraftFiles} from './attachments.js';
import {dropAllDrafts, dropDraft} from './drafts.js';
import {addRows, deleteRows, saveRows} from './edits.js';
import {selectRows} from './rows.js';
import {listed, raw, sql} from './sql.js';
import {changeThemes, listSermonThemes} from './themes.js';
import {keepSave, keepVersion} from './versions.js';

const readRow = async (db, id) =>
  (await selectRows(db, 'sermons', sql`WHERE id = ${id}`))[0] ?? null;

const listReferenceRows = (db, sermonId) =>
  selectRows(
    db,
    'scripture_refs',
    sql`WHERE sermon_id = ${sermonId} AND deleted_at IS NULL ORDER BY ${raw(LIST_ORDER)}`,
  );

/** A sermon's row with `themes` (names) and `references`, even if it is deleted; or null. */
export const readSermon = (db, id) =>
  db.read(async (reader) => {
    const [row, themes, references] = await Promise.all([
      readRow(reader, id),
      listSermonThemes(reader, id),
      listReferenceRows(reader, id),
    ]);
    return (
      row && {
        ...row,
        themes: themes.map(({name}) => name),
        references: shownReferences(references),
      }
    );
  });

export const readSermonStamp = (db, id) =>
  db.get(sql`SELECT updated_at, deleted_at FROM sermons WHERE id = ${id}`);

/** The sermons of a series in order, however its name was capitalised or accented. */
export async function listSeriesSermons(db, series) {
  const key = facetKey(series);
  const names = await db.all(
    `SELECT DISTINCT series FROM sermons
     WHERE series IS NOT NULL AND deleted_at IS NULL`,
  );
  const spellings = names
    .map((row) => row.series)
    .filter((name) => facetKey(name) === key);
  return db.all(
    sql`SELECT id, title FROM sermons
     WHERE series IN ${listed(spellings)} AND deleted_at IS NULL ORDER BY created_at, number`,
  );
}

/** The values in use for `series` or `default_location`, the latest first. */
export async function listUsedValues(db, field) {
  // Left to choose, SQLite reads every row, and a row lies among its manuscript's pages.
  const rows = await db.all(
    `SELECT ${field} AS value FROM sermons INDEXED BY sermons_in_brief
     WHERE deleted_at IS NULL AND ${field} <> ''
     GROUP BY ${field} ORDER BY max(created_at) DESC`,
  );
  return rows.map(({value}) => value);
}

async function changeReferences(tx, sermonId, edit) {
  const problem = referencesProblem(edit.edited);
  if (problem && edit.edited.length > edit.base.length) {
    throw new AppError('invalid_field', problem, {field: 'scripture'});
  }
  const stored = await listReferenceRows(tx, sermonId);
  const plan = planReferenceChanges({stored, ...edit});
  await deleteRows(tx, 'scripture_refs', plan.removedIds);
  await saveRows(tx, 'scripture_refs', plan.changed);
  await addRows(
    tx,
    'scripture_refs',
    plan.added.map((row) => ({...row, id: newId(), sermon_id: sermonId})),
  );
}

/** Archiving notes the status to come back to, for every device. */
const withStatusBefore = (fields, {status}) =>
  fields.status === 'archived'
    ? {...fields, status_before_archive: status}
    : fields;

async function changeRow(tx, row, {base, values, keepsHistory}) {
  const [before, after, now] = [base, values, toFormValues(row)].map((one) => ({
    ...toStoredText(one),
    status: one.status,
    created_at: one.created_at ?? row.created_at,
  }));
  const changed = Object.keys(after).filter(
    (name) => after[name] !== before[name] && after[name] !== now[name],
  );
  const unseen = changed.filter(
    (name) => TEXT_FIELDS.includes(name) && now[name] !== before[name],
  );
  if (unseen.length) {
    await keepVersion(tx, 'sermons', row, {names: unseen});
  } else if (keepsHistory) {
    await keepSave(tx, row, changed);
  }
  if (changed.length || row.deleted_at) {
    const fields = Object.fromEntries(
      changed.map((name) => [name, after[name]]),
    );
    await saveRows(tx, 'sermons', [
      {
        ...withStatusBefore(fields, row),
        id: row.id,
        ...(row.deleted_at && {deleted_at: null}),
      },
    ]);
  }
}

/**
 * Writes only what differs between `values` and `base`, so changes pulled
 * meanwhile stay; pulled text that this replaces is kept as a version. A sermon
 * deleted meanwhile comes back.
 */
async function applyEdit(tx, id, edit) {
  const {base, values} = edit;
  const row = await readRow(tx, id);
  if (row) {
    await changeRow(tx, row, edit);
  } else {
    await addRows(tx, 'sermons', [
      {
        ...toStoredText(values),
        id,
        status: values.status,
        created_at: values.created_at,
      },
    ]);
  }
  const start = row ? base : toFormValues();
  await changeThemes(tx, id, {
    base: start.themes.names,
    edited: values.themes.names,
  });
  await changeReferences(tx, id, {
    base: start.scripture.references,
    edited: values.scripture.references,
  });
}

/** Saves the Editor's `{base, values, source}`, with its files, and ends their draft. */
export const saveSermon = (db, id, edit) =>
  db.write(async (tx) => {
    await applyEdit(tx, id, {...edit, keepsHistory: true});
    await saveDraftFiles(tx, id, edit.values.removed_files);
    await dropDraft(tx, id, edit.source);
  });

/** Changes a sermon as readSermon gave it, from outside the Editor. Any draft stays. */
export const amendSermon = (db, sermon, changes) =>
  db.write((tx) =>
    applyEdit(tx, sermon.id, {
      base: toFormValues(sermon),
      values: toFormValues({...sermon, ...changes}),
    }),
  );

export const updateSermon = (db, id, fields) =>
  db.write((tx) => saveRows(tx, 'sermons', [{...fields, id}]));

/** Archives a sermon, or gives it back the status that it had. */
export const toggleArchived = (db, {id}) =>
  db.write(async (tx) => {
    const row = await tx.get(
      sql`SELECT status, status_before_archive FROM sermons WHERE id = ${id}`,
    );
    const status =
      row.status === 'archived'
        ? (row.status_before_archive ?? 'draft')
        : 'archived';
    await saveRows(tx, 'sermons', [withStatusBefore({id, status}, row)]);
  });

export const deleteSermon = (db, id) =>
  db.write(async (tx) => {
    await deleteRows(tx, 'sermons', [id]);
    await dropAllDrafts(tx, id);
  });
