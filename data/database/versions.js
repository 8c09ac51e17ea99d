import {newId} from '../../logic/contract/ids.js';
import {textOf} from '../../logic/contract/tables.js';
import {addRows, saveRows} from './edits.js';
import {selectRows} from './rows.js';
import {sql} from './sql.js';

const ofSermon = (id) => sql`WHERE sermon_id = ${id} AND deleted_at IS NULL`;

const asVersion = (sermon) => ({
  ...textOf(sermon),
  id: newId(),
  sermon_id: sermon.id,
  written_at: sermon.updated_at,
});

/** Keeps a sermon's text as an earlier version, before an edit that never saw it replaces it. */
export const keepVersion = (tx, sermon, deviceName = '') =>
  addRows(tx, 'sermon_versions', [
    {...asVersion(sermon), device_name: deviceName},
  ]);

export const countVersions = (db, sermonId) =>
  db.get(
    sql`SELECT count(*) AS total, count(*) FILTER (WHERE NOT is_reviewed) AS unreviewed
     FROM sermon_versions ${ofSermon(sermonId)}`,
  );

export const listVersions = (db, sermonId) =>
  db.all(
    sql`SELECT id, title, written_at, device_name, is_reviewed FROM sermon_versions
     ${ofSermon(sermonId)} ORDER BY written_at DESC`,
  );

/** A version beside its sermon as it stands, or null if either is gone. */
export async function readVersion(db, versionId) {
  const [version] = await selectRows(
    db,
    'sermon_versions',
    sql`WHERE id = ${versionId}`,
  );
  const [sermon] = await selectRows(
    db,
    'sermons',
    sql`WHERE id = ${version?.sermon_id ?? ''}`,
  );
  return sermon ? {version, sermon} : null;
}

export const markVersionReviewed = (db, versionId) =>
  db.write((tx) =>
    saveRows(tx, 'sermon_versions', [{id: versionId, is_reviewed: true}]),
  );

/** Puts back the named fields of a version. The text that it replaces becomes a version too. */
export const restoreVersion = (db, {versionId, fields, deviceName}) =>
  db.write(async (tx) => {
    const {version, sermon} = await readVersion(tx, versionId);
    await saveRows(tx, 'sermon_versions', [
      {...asVersion(sermon), device_name: deviceName, is_reviewed: true},
      {id: versionId, is_reviewed: true},
    ]);
    await saveRows(tx, 'sermons', [
      {
        id: sermon.id,
        ...Object.fromEntries(fields.map((name) => [name, version[name]])),
      },
    ]);
  });
