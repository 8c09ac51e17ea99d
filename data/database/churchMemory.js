import {referencesOverlap} from '../../logic/scripture/index.js';
import {mainPassage} from '../../logic/sermons/mainPassage.js';
import {atChurch, selectEngagements} from './engagements.js';
import {hasBegun} from './preached.js';
import {selectRows} from './rows.js';
import {touchingWanted} from './scriptureIndex.js';
import {listed, sql} from './sql.js';

/** A Map from each sermon's id to its main passage, or to null. */
async function readMainPassages(db, sermonIds) {
  const references = new Map(sermonIds.map((id) => [id, []]));
  const rows = await selectRows(
    db,
    'scripture_refs',
    sql`WHERE deleted_at IS NULL AND sermon_id IN ${listed([...references.keys()])} ORDER BY position, id`,
  );
  rows.forEach((row) => references.get(row.sermon_id).push(row));
  return new Map([...references].map(([id, own]) => [id, mainPassage(own)]));
}

// Only sermons that reach the same chapters can overlap, so only theirs are read.
function nearPassage(passage) {
  const {book_code = null, chapter = null, chapter_end} = passage ?? {};
  return sql`s.id IN (WITH wanted (book, first_chapter, last_chapter) AS
    (VALUES (${book_code}, ${chapter}, ${chapter_end ?? chapter}))
    ${touchingWanted('r.sermon_id')})`;
}

async function findRepeats(db, where, sermonId) {
  const passage = (await readMainPassages(db, [sermonId])).get(sermonId);
  const candidates = await selectEngagements(
    db,
    sql`${where} AND (s.id = ${sermonId} OR ${nearPassage(passage)})
      ORDER BY e.starts_at DESC`,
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
    const where = sql`${await atChurch(reader, ...places)} AND e.id <> ${exceptId}`;
    const [last = null] = await selectEngagements(
      reader,
      sql`${where} AND ${hasBegun(db)}
       ORDER BY s.id IS NULL, e.starts_at DESC LIMIT 1`,
    );
    return {
      last,
      ...(sermonId
        ? await findRepeats(reader, where, sermonId)
        : {sameSermon: [], samePassage: []}),
    };
  });

/** What the engagement form shows of a sermon and copies from it; null once deleted. */
export const readSermonBrief = (db, sermonId) =>
  db.get(
    sql`SELECT id, title, occasion, default_location FROM sermons
     WHERE id = ${sermonId} AND deleted_at IS NULL`,
  );
