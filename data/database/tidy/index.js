// Each change here is one transaction, and resolves to `{count, undo}`. `undo()`
// resolves to how many things it left alone, because they had changed since.
import {AppError} from '../../../logic/contract/AppError.js';
import {themeId} from '../../../logic/contract/ids.js';
import {LIMITS} from '../../../logic/contract/limits.js';
import {mergeId} from '../../../logic/tidy/names.js';
import {t} from '../../../logic/wording/index.js';
import {listed, raw, sql} from '../sql.js';
import {finishMerges, mergeName} from './merges.js';
import {linkTheme, NAME_KINDS} from './nameKinds.js';
import {createEditor, undoSteps} from './undoable.js';

const undoable = (work) => (db, change) =>
  db.write(async (tx) => {
    const editor = createEditor(tx);
    const changed = await work(editor, change);
    return {
      count: changed?.length,
      undo: () =>
        db.write(async (later) => {
          const left = await undoSteps(later, editor.steps);
          await finishMerges(later);
          return left;
        }),
    };
  });

const isAmong = (ids) => sql`id IN ${listed(ids)} AND deleted_at IS NULL`;

async function refuseFullSermons(tx, ids) {
  const full = await tx.get(
    sql`SELECT title FROM sermons WHERE id IN (
       SELECT sermon_id FROM sermon_themes WHERE sermon_id IN ${listed(ids)} AND deleted_at IS NULL
       GROUP BY sermon_id HAVING count(*) >= ${LIMITS.themesPerSermon})`,
  );
  if (full) {
    throw new AppError(
      'invalid_field',
      t('tidy.tooManyThemes', {...full, limit: LIMITS.themesPerSermon}),
    );
  }
}

export const addTheme = undoable(async (editor, {ids, name}) => {
  const {tx} = editor;
  const id = themeId(tx.ownerId, name);
  const rows = await tx.all(
    sql`SELECT id FROM sermons WHERE ${isAmong(ids)} AND id NOT IN
       (SELECT sermon_id FROM sermon_themes WHERE theme_id = ${id} AND deleted_at IS NULL)`,
  );
  const lacking = rows.map((row) => row.id);
  await refuseFullSermons(tx, lacking);
  if (!(await tx.get(sql`SELECT 1 FROM themes WHERE ${isAmong([id])}`))) {
    await editor.put('themes', [{id}], {name});
    await editor.remove('merges', sql`id = ${mergeId('theme', {name})}`);
  }
  await linkTheme(editor, id, lacking);
  return lacking;
});

export const removeTheme = undoable((editor, {ids, name}) =>
  editor.remove(
    'sermon_themes',
    sql`theme_id = ${themeId(editor.tx.ownerId, name)} AND sermon_id IN ${listed(ids)}`,
  ),
);

const settingText = (field) =>
  undoable((editor, {ids, name}) =>
    editor.set(
      'sermons',
      sql`${isAmong(ids)} AND ${raw(field)} IS NOT ${name || null}`,
      {[field]: name || null},
    ),
  );

export const setSeries = settingText('series');
export const setOccasion = settingText('occasion');

export const setStatus = undoable(async (editor, {ids, status}) => {
  const changed = [];
  const others = sql`${isAmong(ids)} AND status <> ${status}`;
  for (const {was} of await editor.tx.all(
    sql`SELECT DISTINCT status AS was FROM sermons WHERE ${others}`,
  )) {
    const fields =
      status === 'archived' ? {status, status_before_archive: was} : {status};
    const where = sql`${others} AND status = ${was}`;
    changed.push(await editor.set('sermons', where, fields));
  }
  return changed.flat();
});

/** Their drafts stay, since Undo could not bring those back. */
export const deleteSermons = undoable((editor, {ids}) =>
  editor.remove('sermons', sql`id IN ${listed(ids)}`),
);

export const listNames = (db, kind) => db.read(NAME_KINDS[kind].list);

export const renameName = undoable((editor, {kind, from, to}) =>
  mergeName(editor, kind, from, to),
);

export const deleteName = undoable((editor, {kind, named}) =>
  NAME_KINDS[kind].remove(editor, named),
);
