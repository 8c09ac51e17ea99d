import {referencesOverlap} from '../../logic/scripture/index.js';
import {mainPassage} from '../../logic/sermons/mainPassage.js';
import {
  AT_CHURCH,
  nowText,
  selectEngagements,
  spellingsOf,
} from './engagements.js';
import {LISTED, selectRows} from './rows.js';
import {touchingWanted} from './scriptureIndex.js';

export const MEMORY_TABLES = ['engagements', 'sermons', 'scripture_refs'];

/** A Map from each sermon's id to its main passage, or to null. */
async function readMainPassages(db, sermonIds) {
  const references = new Map(sermonIds.map((id) => [id, []]));
  const rows = await selectRows(
    db,
    'scripture_refs',
    `WHERE deleted_at IS NULL AND sermon_id IN ${LISTED} ORDER BY position, id`,
    [JSON.stringify([...references.keys()])],
  );
  rows.forEach((row) => references.get(row.sermon_id).push(row));
  return new Map([...references].map(([id, own]) => [id, mainPassage(own)]));
}

// Only sermons that reach the same chapters can overlap, so only theirs are read.
const NEAR_PASSAGE = `s.id IN (
  WITH wanted (book, first_chapter, last_chapter) AS (VALUES (?, ?, ?))
  ${touchingWanted('r.sermon_id')})`;

async function findRepeats(db, {where, values, sermonId}) {
  const passage = (await readMainPassages(db, [sermonId])).get(sermonId);
  const {book_code = null, chapter = null, chapter_end} = passage ?? {};
  const candidates = await selectEngagements(
    db,
    `${where} AND (s.id = ? OR ${NEAR_PASSAGE}) ORDER BY e.starts_at DESC`,
    [...values, sermonId, book_code, chapter, chapter_end ?? chapter],
  );
  const passages = await readMainPassages(
    db,
    candidates.map(({sermon_id}) => sermon_id),
  );
  const overlaps = (other) => other && referencesOverlap(passage, other);
  return {
    sameSermon: candidates.filter(({sermon_id}) => sermon_id === sermonId),
    samePassage: candidates
      .filter(({sermon_id}) => sermon_id !== sermonId)
      .filter(({sermon_id}) => overlaps(passages.get(sermon_id)))
      .map((row) => ({...row, passage: passages.get(row.sermon_id).label})),
  };
}

/**
 * What the church in `places` has heard, apart from the engagement `exceptId`:
 * `last` (its latest with a sermon, or else its latest), and the engagements with
 * the `sameSermon` as `sermonId` or the `samePassage`, each latest first.
 */
export const recallChurch = (db, {places, sermonId, exceptId = ''}) =>
  db.read(async (reader) => {
    const where = `${AT_CHURCH} AND e.id <> ?`;
    const values = [await spellingsOf(reader, ...places), exceptId];
    const [last = null] = await selectEngagements(
      reader,
      `${where} AND e.starts_at <= ?
       ORDER BY s.id IS NULL, e.starts_at DESC LIMIT 1`,
      [...values, nowText(db)],
    );
    return {
      last,
      ...(sermonId
        ? await findRepeats(reader, {where, values, sermonId})
        : {sameSermon: [], samePassage: []}),
    };
  });

/** What the engagement form shows of a sermon and copies from it; null once deleted. */
export const readSermonBrief = (db, sermonId) =>
  db.get(
    `SELECT id, title, occasion, default_location FROM sermons
     WHERE id = ? AND deleted_at IS NULL`,
    [sermonId],
  );
