import {fingerprint} from '../../../logic/import/fingerprint.js';
import {listed, raw, sql} from '../sql.js';

const SERMONS_AT_A_TIME = 25;
const IN_LIBRARY = `(SELECT f.fingerprint FROM sermon_fingerprints f
  JOIN sermons s ON s.id = f.sermon_id WHERE s.deleted_at IS NULL)`;

/** Records `[sermonId, fingerprint]` pairs against those sermons as they now are. */
export const keepFingerprints = (tx, pairs) =>
  tx.run(
    sql`INSERT OR REPLACE INTO sermon_fingerprints
     SELECT s.id, value ->> 1, s.updated_at
     FROM json_each(${JSON.stringify(pairs)}) JOIN sermons s ON s.id = value ->> 0`,
  );

/** Fingerprints the sermons that were written, edited or pulled since the last import. */
async function fingerprintLibrary(db) {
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
      await keepFingerprints(
        tx,
        sermons.map((sermon) => [sermon.id, fingerprint(sermon)]),
      );
    });
  }
}

export async function isInLibrary(db, sermon) {
  await fingerprintLibrary(db);
  const row = await db.get(
    sql`SELECT ${fingerprint(sermon)} IN ${raw(IN_LIBRARY)} AS found`,
  );
  return Boolean(row.found);
}

/**
 * Marks and unticks the entries that the library has (`copy_of` is '') or that
 * repeat an earlier file (`copy_of` is its name).
 */
export async function markCopies(db) {
  await fingerprintLibrary(db);
  await db.write(async (tx) => {
    await tx.run(
      `UPDATE import_entries SET copy_of = '', is_ticked = 0
       WHERE copy_of IS NULL AND fingerprint IN ${IN_LIBRARY}`,
    );
    await tx.run(
      `UPDATE import_entries SET copy_of = original.file_name, is_ticked = 0
       FROM (SELECT fingerprint, file_name, MIN(number) AS number FROM import_entries
             WHERE fingerprint IS NOT NULL
             GROUP BY fingerprint HAVING COUNT(*) > 1) original
       WHERE copy_of IS NULL AND import_entries.fingerprint = original.fingerprint
         AND import_entries.number > original.number`,
    );
  });
}
