// `published_sermons` holds what a visitor sees of each public sermon, so that a view
// reads no manuscript. A push copies the title and summary, or removes the row. The
// passage and date come from other rows and from the clock, so a push only marks
// them stale, and the next view works them out.
import {isoTime} from '../../logic/contract/times.js';
import {
  inListOrder,
  isReadable,
  mainPassage,
} from '../../logic/sermons/mainPassage.js';
import {inBatches, inSteps} from '../database/inSteps.js';
import {writeAsOwner} from '../database/writeAsOwner.js';

const SHOWN_PARTS = ['scripture_refs', 'engagements'];
const SERMONS_PER_REFRESH = 50;
const LETTERS_THAT_SORT = 60;

const isPublic = (row) => Boolean(row?.is_public && !row.deleted_at);

const publishedOf = (db, ownerId) =>
  db.selectFrom('published_sermons').where('owner_id', '=', ownerId);

/** Takes `[{table, before, after}]`, the rows that the transaction has written. */
export async function updatePublished(trx, ownerId, writes) {
  const shown = [];
  const withdrawn = [];
  const stale = new Set();
  for (const {table, before, after} of writes) {
    if (SHOWN_PARTS.includes(table)) {
      [before, after].forEach(
        (row) => row?.sermon_id && stale.add(row.sermon_id),
      );
    } else if (table === 'sermons' && isPublic(after)) {
      const {id, title, summary} = after;
      shown.push({
        owner_id: ownerId,
        sermon_id: id,
        stale_at: 0,
        text_json: JSON.stringify({title, summary}),
      });
    } else if (table === 'sermons' && isPublic(before)) {
      withdrawn.push(after.id);
    }
  }
  const among = (ids) => (eb) =>
    eb('owner_id', '=', ownerId).and('sermon_id', 'in', ids);
  for (const ids of inBatches(withdrawn)) {
    await trx.deleteFrom('published_sermons').where(among(ids)).execute();
  }
  for (const ids of inBatches([...stale])) {
    await trx
      .updateTable('published_sermons')
      .set({stale_at: 0})
      .where(among(ids))
      .execute();
  }
  for (const rows of inBatches(shown)) {
    await trx
      .insertInto('published_sermons')
      .values(rows)
      .onConflict((conflict) =>
        conflict.columns(['owner_id', 'sermon_id']).doUpdateSet((eb) => ({
          stale_at: 0,
          text_json: eb.ref('excluded.text_json'),
        })),
      )
      .execute();
  }
}

const localDate = ({starts_at, utc_offset_minutes}) =>
  isoTime(Date.parse(starts_at) + utc_offset_minutes * 60_000).slice(0, 10);

// As JSON, because PostgreSQL refuses NUL and lone surrogates.
const titleOrder = (title) =>
  JSON.stringify(
    title
      .slice(0, LETTERS_THAT_SORT)
      .normalize('NFD')
      .replace(/\p{M}/gu, '')
      .toLowerCase(),
  ).slice(1, -1);

function describe({text_json}, parts, now) {
  const liveRows = (name) =>
    parts
      .filter(({table, row}) => table === name && !row.deleted_at)
      .map(({row}) => row);
  // A reference that did not parse is free text, and may be a private note.
  const references = liveRows('scripture_refs')
    .filter(isReadable)
    .sort(inListOrder);
  let last_preached = '';
  let stale_at = null;
  for (const engagement of liveRows('engagements')) {
    const start = Date.parse(engagement.starts_at);
    if (start > now) {
      stale_at = Math.min(stale_at ?? start, start);
    } else if (localDate(engagement) > last_preached) {
      last_preached = localDate(engagement);
    }
  }
  return {
    stale_at,
    last_preached,
    title_order: titleOrder(JSON.parse(text_json).title),
    passage_json: JSON.stringify(mainPassage(references)?.label ?? null),
  };
}

const staleOf = (db, ownerId, now) =>
  publishedOf(db, ownerId).where('stale_at', '<=', now);

async function refreshSome(trx, ownerId, now) {
  const stale = await staleOf(trx, ownerId, now)
    .select(['sermon_id', 'text_json'])
    .limit(SERMONS_PER_REFRESH)
    .execute();
  for (const sermon of stale) {
    const key = {owner_id: ownerId, sermon_id: sermon.sermon_id};
    const records = await trx
      .selectFrom('records')
      .select('change_json')
      .where((eb) => eb.and(key))
      .where('table_name', 'in', SHOWN_PARTS)
      .execute();
    const parts = records.map(({change_json}) => JSON.parse(change_json));
    await trx
      .updateTable('published_sermons')
      .set(describe(sermon, parts, now))
      .where((eb) => eb.and(key))
      .execute();
  }
}

/** Up to `limit` of them from `offset`, the latest preached first. */
export async function readPublishedSermons(db, ownerId, {now, offset, limit}) {
  await inSteps(async () => {
    const isStale = await staleOf(db, ownerId, now)
      .select('sermon_id')
      .limit(1)
      .executeTakeFirst();
    if (isStale) {
      await writeAsOwner(db, ownerId, (trx) => refreshSome(trx, ownerId, now));
    }
    return isStale;
  });
  const rows = await publishedOf(db, ownerId)
    .select(['text_json', 'passage_json', 'last_preached'])
    .orderBy('last_preached', 'desc')
    .orderBy('title_order')
    .orderBy('sermon_id')
    .limit(limit)
    .offset(offset)
    .execute();
  return rows.map(({text_json, passage_json, last_preached}) => ({
    ...JSON.parse(text_json),
    passage: JSON.parse(passage_json),
    last_preached: last_preached || null,
  }));
}
