import {
  countCharacters,
  isLongerThan,
  LIMITS,
} from '../../../logic/contract/limits.js';
import {isWithin} from '../../../logic/editDistance.js';
import {foldText} from '../../../logic/search/foldText.js';
import {parseSearch} from '../../../logic/search/parseSearch.js';
import {formatCount, t} from '../../../logic/wording/index.js';
import {listed, sql} from '../sql.js';
import {catchUp, indexPending} from './catchUp.js';
import {rankSermons} from './rankSermons.js';
import {readRows} from './readRows.js';

// A search is `{query, filters, sort}`, as docs/search.md describes.

const PAGE_SIZE = 20;
// Each keystroke draws a first page, so it holds little more than a screenful.
const FIRST_MATCHES = 8;
const SORTS_BY_FIELDS = ['title', 'bible'];
const CORRECTABLE_WORD = /[\p{L}\p{M}]{4,}/gu;
const MOST_CORRECTABLE_WORDS = 8;

// Enough that whatever was just saved is found, however long the backlog.
const stepFor = ({terms, isSearch, sort}) => ({
  sermons: isSearch || SORTS_BY_FIELDS.includes(sort) ? 200 : 0,
  bytes: terms.some(({phrases}) => phrases.length) ? 250_000 : 0,
});

const isTooLong = (query = '') => isLongerThan(query, LIMITS.queryLength);

const tooLong = (query) =>
  t('common.tooLong', {
    field: t('library.search'),
    limit: formatCount(LIMITS.queryLength),
    length: formatCount(countCharacters(query)),
  });

/**
 * One page of the Library or of a search. Pass a page's `next` as `after` for the page
 * that follows. `isSearch` says that a query or filter narrowed the list to `count`
 * sermons, and `isIndexing` that some could not be searched yet.
 */
export async function findSermons(db, {after, limit, ...asked} = {}) {
  if (isTooLong(asked.query)) {
    return {
      rows: [],
      next: null,
      isSearch: true,
      problem: tooLong(asked.query),
    };
  }
  const search = parseSearch(asked);
  const {terms, isSearch} = search;
  const start = after ?? 0;
  const size = limit ?? (asked.query && !start ? FIRST_MATCHES : PAGE_SIZE);
  // Storage that cannot be written must not hide the sermons that are there.
  // keepIndexFresh meets the same error, and reports it.
  const isIndexing = await catchUp(db, stepFor(search)).catch(() => true);
  return db.read(async (reader) => {
    const {numbers, count} = await rankSermons(reader, search, {
      start,
      limit: size + 1,
    });
    return {
      rows: await readRows(reader, numbers.slice(0, size), terms),
      next: numbers.length > size ? start + size : null,
      count: isSearch ? count : null,
      isSearch,
      isIndexing,
    };
  });
}

/** The ids of every sermon that a search finds, in its order, once all are indexed. */
export async function listMatchingIds(db, asked) {
  const search = parseSearch(asked);
  await indexPending(db, stepFor(search));
  return db.read(async (reader) => {
    const {numbers} = await rankSermons(reader, search);
    // The plus makes SQLite read the index of ids, and not rows that lie among manuscripts.
    const rows = await reader.all(
      sql`SELECT number, id FROM sermons WHERE +number IN ${listed(numbers)}`,
    );
    const ids = new Map(rows.map(({number, id}) => [number, id]));
    return numbers.filter((one) => ids.has(one)).map((one) => ids.get(one));
  });
}

/** Of the library's words that start like `word`, the commonest of the closest. */
async function nearestWord(db, word) {
  const alike = sql`term >= ${word[0]} AND term < ${`${word[0]}\uffff`}
    AND abs(length(term) - ${word.length}) <= 2`;
  const known = await db.all(
    sql`SELECT term, doc FROM words_in_text WHERE ${alike}
     UNION ALL SELECT term, doc FROM words_in_fields WHERE ${alike} ORDER BY doc DESC`,
  );
  const within = (edits) =>
    known.find(({term}) => isWithin(edits, word, term))?.term;
  return within(1) ?? (word.length > 5 ? within(2) : undefined);
}

/** For a search that found nothing: its query respelled so that it finds something, or null. */
export const suggestQuery = (db, {query, filters}) =>
  db.read(async (reader) => {
    const hasHits = async (asked) =>
      (await rankSermons(reader, parseSearch(asked), {limit: 1})).count > 0;
    const words = (!isTooLong(query) && query.match(CORRECTABLE_WORD)) || [];
    const nearest = new Map();
    for (const word of words.slice(0, MOST_CORRECTABLE_WORDS)) {
      if (!(await hasHits({query: word}))) {
        nearest.set(word, await nearestWord(reader, foldText(word)));
      }
    }
    const respelled = query.replace(
      CORRECTABLE_WORD,
      (word) => nearest.get(word) ?? word,
    );
    return respelled !== query && (await hasHits({query: respelled, filters}))
      ? respelled
      : null;
  });
