import {referencesOverlap} from '../../logic/scripture/index.js';
import {LIST_ORDER, mainParts} from '../../logic/sermons/mainPassage.js';
import {atChurch} from './churches.js';
import {selectEngagements} from './engagements.js';
import {hasBegun} from './preached.js';
import {selectRows} from './rows.js';
import {allOf, joinPieces, listed, raw, sql} from './sql.js';

const STARTS_TO_GO_BY = 20;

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

/** The engagements at `place` other than `exceptId`. An old one knows only of those `before` it. */
const othersAt = async (db, {place, exceptId = '', before}) =>
  allOf([
    await atChurch(db, place),
    sql`e.id <> ${exceptId}`,
    before && sql`e.starts_at <= ${before}`,
  ]);

/**
 * What a church has heard (see othersAt): its `last` visit, its `lastSermon`, and the
 * engagements with the `sameSermon` as `sermonId` or the `samePassage`, each latest first.
 */
export const recallChurch = (db, {sermonId, ...visit}) =>
  db.read(async (reader) => {
    const where = await othersAt(reader, visit);
    const latest = async (condition) =>
      (
        await selectEngagements(
          reader,
          sql`${allOf([where, hasBegun(db), condition])} ORDER BY e.starts_at DESC LIMIT 1`,
        )
      )[0];
    const last = await latest();
    return {
      last,
      lastSermon: last?.sermon_id ? last : await latest(sql`s.id IS NOT NULL`),
      ...(sermonId
        ? await findRepeats(reader, where, sermonId)
        : {sameSermon: [], samePassage: []}),
    };
  });

/** A church's engagements (see othersAt) with any of these sermons, latest first. */
export const listHeardAt = async (db, visit, sermonIds) =>
  selectEngagements(
    db,
    sql`${await othersAt(db, visit)} AND e.sermon_id IN ${listed(sermonIds)}
      ORDER BY e.starts_at DESC`,
  );

/** The `currency` of a church's latest honorarium, if any, and its latest `starts`. */
export async function readChurchHabits(db, place) {
  const there = sql`FROM engagements e WHERE deleted_at IS NULL AND ${await atChurch(db, place)}`;
  const {currency} = await db.get(
    sql`SELECT currency, MAX(starts_at) ${there} AND currency IS NOT NULL`,
  );
  const starts = await db.all(
    sql`SELECT starts_at, utc_offset_minutes, is_time_unknown ${there}
     ORDER BY starts_at DESC LIMIT ${STARTS_TO_GO_BY}`,
  );
  return {currency, starts};
}

/** What the engagement form shows of a sermon and copies from it; null once deleted. */
export const readSermonBrief = (db, sermonId) =>
  db.get(
    sql`SELECT id, title, occasion, default_location FROM sermons
     WHERE id = ${sermonId} AND deleted_at IS NULL`,
  );
