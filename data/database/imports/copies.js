import {newId} from '../../../logic/contract/ids.js';
import {dayOf, localDateAndTime} from '../../../logic/engagements/localTime.js';
import {fingerprint, holdsText} from '../../../logic/import/fingerprint.js';
import {sortOutRepeats} from '../../../logic/import/repeats.js';
import {addRows} from '../edits.js';
import {listed, sql} from '../sql.js';
import {listTexts, saveRepeats} from './entries.js';

const SERMONS_AT_A_TIME = 25;
const MOST_PAIRS = 20_000;

/** Records `[sermonId, fingerprint]` pairs against those sermons as they now are. */
export const keepFingerprints = (tx, pairs) =>
  tx.run(
    sql`INSERT OR REPLACE INTO sermon_fingerprints
     SELECT s.id, value ->> 1, s.updated_at
     FROM json_each(${JSON.stringify(pairs)}) JOIN sermons s ON s.id = value ->> 0`,
  );

/** The same for sermons whose text is at hand. */
export const fingerprintSermons = (tx, sermons) =>
  keepFingerprints(
    tx,
    sermons.map((one) => [one.id, fingerprint(one)]),
  );

/** Fingerprints the sermons that were written, edited or pulled since the last import. */
export async function fingerprintLibrary(db) {
  await db.write((tx) =>
    tx.run(
      'DELETE FROM sermon_fingerprints WHERE sermon_id NOT IN (SELECT id FROM sermons)',
    ),
  );
  const stale = await db.all(
    `SELECT id FROM sermons s WHERE deleted_at IS NULL AND NOT EXISTS (
       SELECT 1 FROM sermon_fingerprints f
       WHERE f.sermon_id = s.id AND f.updated_at = s.updated_at)`,
  );
  for (let at = 0; at < stale.length; at += SERMONS_AT_A_TIME) {
    const ids = stale.slice(at, at + SERMONS_AT_A_TIME).map(({id}) => id);
    await db.write(async (tx) => {
      const sermons = await tx.all(
        sql`SELECT id, title, manuscript FROM sermons WHERE id IN ${listed(ids)}`,
      );
      await fingerprintSermons(tx, sermons);
    });
  }
}

/** Notes, for every device, that an entry's file became this sermon. */
export const recordImportedFile = (db, sermon_id, entry) =>
  db.write((tx) =>
    addRows(tx, 'imported_files', [{...entry, id: newId(), sermon_id}]),
  );

/**
 * Gives an entry's fingerprint to a sermon of the same title or day that holds all
 * of its text and more, as one does that was pasted in with its heading or notes.
 */
export async function matchLongerTexts(db) {
  const pairs = await db.all(
    sql`WITH unmatched AS MATERIALIZED (SELECT id, title, substr(created_at, 1, 10) AS date
       FROM sermons WHERE deleted_at IS NULL AND id NOT IN (SELECT sermon_id FROM imported_files))
     SELECT number, id FROM import_entries JOIN unmatched USING (title)
     UNION SELECT number, id FROM import_entries JOIN unmatched USING (date)
     LIMIT ${MOST_PAIRS}`,
  );
  for (const {number, id} of pairs) {
    const texts = await db.get(
      sql`SELECT fingerprint, text, (SELECT manuscript FROM sermons WHERE id = ${id}) AS manuscript
       FROM import_entries JOIN import_texts USING (number) WHERE number = ${number}`,
    );
    if (holdsText(texts.manuscript ?? '', texts.text)) {
      await db.write((tx) =>
        tx.run(
          sql`INSERT OR IGNORE INTO sermon_fingerprints VALUES (${id}, ${texts.fingerprint}, '')`,
        ),
      );
    }
  }
}

/**
 * The live sermon with each of these fingerprints, as a map to `{id, title,
 * created_at}`: one that has that text, had it on this device, or was imported from it.
 */
export async function findByFingerprints(db, fingerprints) {
  const wanted = listed(fingerprints);
  const rows = await db.all(
    sql`SELECT fingerprint, s.id, s.title, s.created_at FROM (
       SELECT fingerprint, sermon_id FROM sermon_fingerprints WHERE fingerprint IN ${wanted}
       UNION SELECT fingerprint, sermon_id FROM imported_files
       WHERE fingerprint IN ${wanted} AND deleted_at IS NULL)
     JOIN sermons s ON s.id = sermon_id AND s.deleted_at IS NULL ORDER BY s.number DESC`,
  );
  return new Map(rows.map((row) => [row.fingerprint, row]));
}

/** `entries`, each with what the library knows of its text (see sortOutRepeats). */
async function withKnown(db, entries) {
  const fingerprints = entries.map((entry) => entry.fingerprint);
  const sermons = await findByFingerprints(db, fingerprints);
  const files = await db.all(
    sql`SELECT fingerprint || ' ' || preaching AS file FROM imported_files f
     JOIN sermons s ON s.id = sermon_id AND s.deleted_at IS NULL
     WHERE f.deleted_at IS NULL AND fingerprint IN ${listed(fingerprints)}`,
  );
  const imported = new Set(files.map(({file}) => file));
  const preachings = new Map([...sermons.values()].map(({id}) => [id, []]));
  const engagements = await db.all(
    sql`SELECT sermon_id, starts_at, utc_offset_minutes, church, location FROM engagements
     WHERE deleted_at IS NULL AND sermon_id IN ${listed([...preachings.keys()])}`,
  );
  for (const {sermon_id, church, location, ...start} of engagements) {
    preachings
      .get(sermon_id)
      .push({...localDateAndTime(start), church, location});
  }
  function knownOf(entry, {id, created_at}) {
    const own = preachings.get(id);
    const created = {date: dayOf(created_at)};
    return {
      isImported: imported.has(`${entry.fingerprint} ${entry.preaching}`),
      preachings: own.some(({date}) => date === created.date)
        ? own
        : [...own, created],
    };
  }
  return entries.map((entry) => {
    const sermon = sermons.get(entry.fingerprint);
    return sermon ? {...entry, known: knownOf(entry, sermon)} : entry;
  });
}

/** For one entry that is in no batch: `{copy_of, is_repeat}`. */
export async function compareWithLibrary(db, entry) {
  await fingerprintLibrary(db);
  return sortOutRepeats(await withKnown(db, [entry]))[0];
}

/** Marks the batch's copies and repeats, as the library and the entries now stand. */
export async function markCopies(db) {
  await fingerprintLibrary(db);
  await db.write(async (tx) =>
    saveRepeats(tx, sortOutRepeats(await withKnown(tx, await listTexts(tx)))),
  );
}
