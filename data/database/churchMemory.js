import {referencesOverlap} from '../../logic/scripture/index.js';
import {LIST_ORDER, mainParts} from '../../logic/sermons/mainPassage.js';
import {atChurch} from './churches.js';
import {selectEngagements} from './engagements.js';
import {hasBegun} from './preached.js';
import {selectRows} from './rows.js';
import {joinPieces, listed, raw, sql} from './sql.js';

/** A Map from each sermon's id to the parts of its main passage. */
async function readMainPassages(db, sermonIds) {
  const references = new Map(sermonIds.map((id) => [id, []]));
  const rows = await selectRows(
    db,
    'scripture_refs',
    sql`WHERE deleted_at IS NULL AND sermon_id IN ${listed([...references.keys()])} ORDER BY ${raw(LIST_ORDER)}`,
  );
  rows.forEach((row) => references.get(row.sermon_id).push(row));
  return new Map([...references].map(([id, own]) => [id, mainParts(own)]));
}

// Only sermons that reach the same chapters can overlap, so only theirs are read.
// References within one chapter and across chapters are two ranges of the index.
function nearPassage(parts) {
  const book = parts[0]?.book_code;
  if (!book) {
    return sql`0`;
  }
  const first = Math.min(...parts.map(({chapter}) => chapter));
  const last = Math.max(
    ...parts.map((part) => part.chapter_end ?? part.chapter),
  );
  const ranges = [
    sql`chapter_end IS NULL AND chapter BETWEEN ${first} AND ${last}`,
    sql`chapter_end >= ${first} AND chapter <= ${last}`,
  ].map(
    (touches) => sql`SELECT sermon_id FROM scripture_refs
      WHERE book_code = ${book} AND deleted_at IS NULL AND ${touches}`,
  );
  return sql`s.id IN (${joinPieces(ranges, ' UNION ALL ')})`;
}

async function findRepeats(db, where, sermonId) {
  const parts = (await readMainPassages(db, [sermonId])).get(sermonId);
  const candidates = await selectEngagements(
    db,
    sql`${where} AND (s.id = ${sermonId} OR ${nearPassage(parts)})
      ORDER BY e.starts_at DESC`,
  );
  const passages = await readMainPassages(
    db,
    candidates.map(({sermon_id}) => sermon_id),
  );
  const overlaps = (others) =>
    others.some((other) =>
      parts.some((part) => referencesOverlap(part, other)),
    );
  return {
    sameSermon: candidates.filter(({sermon_id}) => sermon_id === sermonId),
    samePassage: candidates
      .filter(({sermon_id}) => sermon_id !== sermonId)
      .filter(({sermon_id}) => overlaps(passages.get(sermon_id)))
      .map((row) => ({...row, passage: passages.get(row.sermon_id)[0].label})),
  };
}

/**
 * What the church at `place` has heard, apart from the engagement `exceptId`:
 * `last` (its latest with a sermon, or else its latest), and the engagements with
 * the `sameSermon` as `sermonId` or the `samePassage`, each latest first.
 */
export const recallChurch = (db, {place, sermonId, exceptId = ''}) =>
  db.read(async (reader) => {
    const where = sql`${await atChurch(reader, place)} AND e.id <> ${exceptId}`;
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
