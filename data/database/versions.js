import {newId} from '../../logic/contract/ids.js';
import {
  LONG_FIELDS,
  ofField,
  SERMON_TEXT_FIELDS,
  versionsFor,
} from '../../logic/contract/tables.js';
import {isoTime} from '../../logic/contract/times.js';
import {versionsToForget} from '../../logic/versions/thinVersions.js';
import {addRows, saveRows} from './edits.js';
import {selectRows} from './rows.js';
import {raw, sql} from './sql.js';
import {readSyncState, serverNow} from './sync/syncState.js';

function versionsOf(table, id) {
  const {table: versions, parentField} = versionsFor(table);
  return sql`${raw(versions)} WHERE ${raw(parentField)} = ${id} AND deleted_at IS NULL`;
}

const readRow = async (db, table, id) =>
  (await selectRows(db, table, sql`WHERE id = ${id}`))[0];

/** When and where the latest of a row's fields `names` was written, as far as is known. */
async function findWriter(tx, table, row, names) {
  const ofRow = sql`WHERE table_name = ${table} AND row_id = ${row.id}`;
  const [{device}, known] = await Promise.all([
    readSyncState(tx),
    tx.get(
      sql`SELECT (SELECT changed FROM outbox ${ofRow}) AS unsent,
        (SELECT edits FROM row_edits ${ofRow}) AS edits`,
    ),
  ]);
  const [unsent, edits] = [known.unsent, known.edits].map((json) =>
    JSON.parse(json),
  );
  const writers = names.map((name) => {
    const at = ofField(unsent, name);
    if (at) {
      return {at, by: device?.name, isHere: true};
    }
    const edit = ofField(edits, name) ?? {at: row.updated_at};
    return {...edit, isHere: Boolean(device) && edit.device === device.id};
  });
  return writers.reduce((one, other) => (other.at > one.at ? other : one));
}

/**
 * Keeps a row's text as an earlier version, before its fields `names` are replaced.
 * Unless it `isSeen`, it is never thinned, and asks for review if another device wrote it.
 */
export async function keepVersion(tx, table, row, {names, isSeen}) {
  const {table: versions, parentField} = versionsFor(table);
  const {at, by, isHere} = await findWriter(tx, table, row, names);
  await addRows(tx, versions, [
    {
      ...row,
      id: newId(),
      deleted_at: null,
      [parentField]: row.id,
      written_at: at,
      device_name: by,
      is_reviewed: Boolean(isSeen || isHere),
      is_from_save: isSeen,
    },
  ]);
}

/** Keeps a sermon as it stands before the user changes its fields `changed`, and thins its earlier saves. */
export async function keepSave(tx, sermon, changed) {
  // Filling in an empty field loses nothing.
  const names = Object.keys(SERMON_TEXT_FIELDS);
  if (!names.some((name) => sermon[name] && changed.includes(name))) {
    return;
  }
  await keepVersion(tx, 'sermons', sermon, {names, isSeen: true});
  const sizes = LONG_FIELDS.map((name) => `octet_length(${name})`).join(' + ');
  const saves = await tx.all(
    sql`SELECT id, written_at, ${raw(sizes)} AS size FROM ${versionsOf('sermons', sermon.id)}
     AND is_from_save ORDER BY written_at DESC, id`,
  );
  // Emptied, so that they take no room in the 30 days until the purge.
  const forgotten = {
    deleted_at: isoTime(await serverNow(tx)),
    ...Object.fromEntries(LONG_FIELDS.map((name) => [name, ''])),
  };
  await saveRows(
    tx,
    'sermon_versions',
    versionsToForget(saves).map(({id}) => ({id, ...forgotten})),
  );
}

export const countVersions = (db, sermonId) =>
  db.get(
    sql`SELECT count(*) AS total, count(*) FILTER (WHERE NOT is_reviewed) AS unreviewed
     FROM ${versionsOf('sermons', sermonId)}`,
  );

export const listVersions = (db, sermonId) =>
  db.all(
    sql`SELECT id, title, written_at, device_name, is_reviewed
     FROM ${versionsOf('sermons', sermonId)} ORDER BY written_at DESC`,
  );

/** A version beside its sermon as it stands, or null if either is gone. */
export async function readVersion(db, versionId) {
  const version = await readRow(db, 'sermon_versions', versionId);
  const sermon = version && (await readRow(db, 'sermons', version.sermon_id));
  return sermon ? {version, sermon} : null;
}

const markReviewed = (tx, table, ids) =>
  saveRows(
    tx,
    versionsFor(table).table,
    ids.map((id) => ({id, is_reviewed: true})),
  );

export const markVersionReviewed = (db, table, versionId) =>
  db.write((tx) => markReviewed(tx, table, [versionId]));

/** Puts back the named fields of a version. The text that it replaces becomes a version too. */
export const restoreVersion = (db, {versionId, fields: names}) =>
  db.write(async (tx) => {
    const {version, sermon} = await readVersion(tx, versionId);
    await keepSave(tx, sermon, names);
    await markReviewed(tx, 'sermons', [versionId]);
    await saveRows(tx, 'sermons', [
      {
        id: sermon.id,
        ...Object.fromEntries(names.map((name) => [name, version[name]])),
      },
    ]);
  });

/** For an engagement's notes or the bio: the replaced texts that wait for the user. */
export const listReplacedTexts = (db, table, id) =>
  db.all(
    sql`SELECT id, written_at, device_name, ${raw(versionsFor(table).texts[0])} AS text
     FROM ${versionsOf(table, id)} AND NOT is_reviewed ORDER BY written_at`,
  );

/**
 * Call before a form saves `changes` to an engagement or the profile. Text that
 * was pulled since the form showed `opened` is kept, and what was put back stops waiting.
 */
export async function keepReplacedText(tx, table, changes, opened) {
  const [name] = versionsFor(table).texts;
  const text = changes[name];
  if (text === undefined) {
    return;
  }
  const waiting = await listReplacedTexts(tx, table, changes.id);
  await markReviewed(
    tx,
    table,
    waiting.filter((one) => text.includes(one.text)).map(({id}) => id),
  );
  const row = await readRow(tx, table, changes.id);
  if (
    opened &&
    row &&
    row[name] !== opened[name] &&
    !text.includes(row[name])
  ) {
    await keepVersion(tx, table, row, {names: [name]});
  }
}
