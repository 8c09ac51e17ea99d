import {
  countCharacters,
  isLongerThan,
  LIMITS,
} from '../../../logic/contract/limits.js';
import {parseQuery} from '../../../logic/search/parseQuery.js';
import {formatCount, t} from '../../../logic/wording/index.js';
import {sql} from '../sql.js';
import {catchUp, hasWork, readBacklog} from './catchUp.js';
import {filterConditions} from './filterConditions.js';
import {readRows} from './readRows.js';
import {selectPage} from './selectPage.js';

const PAGE_SIZE = 20;
// Each keystroke asks for a first page, so it holds little more than a screenful.
const FIRST_MATCHES = 8;

// Enough that whatever was just saved is found, however long the backlog.
const stepFor = (terms, isSearch) => ({
  sermons: isSearch ? 200 : 0,
  bytes: terms.some(({phrases}) => phrases.length) ? 250_000 : 0,
});

async function catchUpIfPossible(db, step) {
  try {
    return await catchUp(db, step);
  } catch (error) {
    // A full disk must not hide the sermons that are there.
    if (error.code === 'storage_full') {
      return readBacklog(db);
    }
    throw error;
  }
}

// One round nearly always fills the page, but readRows can turn an entry down.
async function readPage(db, {after, size, ...search}) {
  const rows = [];
  let next = after;
  do {
    const entries = await selectPage(db, {
      ...search,
      after: next,
      limit: size + 1,
    });
    const found = await readRows(db, entries.slice(0, size), search.terms);
    const taken = found.slice(0, size - rows.length);
    rows.push(...taken.map(({row}) => row));
    if (taken.length < found.length) {
      next = taken[taken.length - 1].entry;
    } else {
      next = entries.length > size ? entries[size - 1] : null;
    }
  } while (next && rows.length < size);
  return {rows, next};
}

const tooLong = (query) =>
  t('common.tooLong', {
    field: t('library.search'),
    limit: formatCount(LIMITS.queryLength),
    length: formatCount(countCharacters(query)),
  });

/**
 * One page of the Library or of a search. Pass a page's `next` as `after` for
 * the page that follows. `isIndexing` says that some sermons could not be
 * searched yet, and `isSearch` that a query or filter narrowed the list.
 */
export async function findSermons(
  db,
  {query = '', filters = {}, after = null, limit} = {},
) {
  if (isLongerThan(query, LIMITS.queryLength)) {
    return {rows: [], next: null, isSearch: true, problem: tooLong(query)};
  }
  const terms = parseQuery(query);
  const conditions = filterConditions(filters);
  const isSearch = terms.length + conditions.length > 0;
  const size = limit ?? (terms.length && !after ? FIRST_MATCHES : PAGE_SIZE);
  const step = stepFor(terms, isSearch);
  const backlog = await catchUpIfPossible(db, step);
  const page = await db.read((reader) =>
    readPage(reader, {
      terms,
      conditions: isSearch ? conditions : [sql`NOT is_archived`],
      after,
      size,
    }),
  );
  return {...page, isIndexing: hasWork(backlog, step), isSearch};
}
