import {
  countCharacters,
  isLongerThan,
  LIMITS,
} from '../../../logic/contract/limits.js';
import {explainMatch} from '../../../logic/search/explainMatch.js';
import {parseQuery} from '../../../logic/search/parseQuery.js';
import {mainPassage} from '../../../logic/sermons/mainPassage.js';
import {shownStatus} from '../../../logic/sermons/status.js';
import {formatCount, t} from '../../../logic/wording/index.js';
import {catchUp, hasWork, readBacklog} from './catchUp.js';
import {filterConditions} from './filterConditions.js';
import {readBriefs} from './readBriefs.js';
import {selectPage} from './selectPage.js';
import {sql} from './sqlPieces.js';
import {readTextSnippets} from './textSnippets.js';

export const SEARCHED_TABLES = [
  'sermons',
  'themes',
  'sermon_themes',
  'scripture_refs',
  'engagements',
];

const PAGE_SIZE = 20;
// Each keystroke asks for a first page, so it holds little more than a screenful.
const FIRST_MATCHES = 8;

// Enough that whatever was just saved is found, however long the backlog.
const stepFor = (terms, isSearch) => ({
  sermons: isSearch ? 200 : 0,
  bytes: terms.some(({words}) => words.length) ? 250_000 : 0,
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

const toRow = (sermon, {listed_at, times_preached}) => ({
  id: sermon.id,
  title: sermon.title,
  status: shownStatus(sermon.status, times_preached),
  passage: mainPassage(sermon.references)?.label ?? null,
  themes: sermon.themes,
  series: sermon.series,
  occasion: sermon.occasion,
  created_at: sermon.created_at,
  timesPreached: times_preached,
  lastPreached:
    (times_preached > 0 &&
      sermon.engagements.find(({starts_at}) => starts_at === listed_at)) ||
    null,
  match: null,
});

async function readRows(db, entries, terms) {
  const briefs = await readBriefs(
    db,
    entries.map(({number}) => number),
    {onlyMainPassage: !terms.length},
  );
  const rows = new Map();
  const soughtInText = new Map();
  for (const entry of entries.filter(({number}) => briefs.has(number))) {
    const sermon = briefs.get(entry.number);
    const row = toRow(sermon, entry);
    if (terms.length) {
      const {textTerms, ...match} = explainMatch(sermon, terms, entry.rank);
      row.match = match;
      if (textTerms.length) {
        soughtInText.set(entry.number, textTerms[0]);
      }
    }
    rows.set(entry.number, row);
  }
  const snippets = await readTextSnippets(db, soughtInText, terms);
  snippets.forEach((reason, number) =>
    rows.get(number).match.reasons.push(reason),
  );
  return [...rows.values()];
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
  return db.read(async (reader) => {
    const entries = await selectPage(reader, {
      terms,
      conditions: isSearch ? conditions : [sql`NOT is_archived`],
      after,
      limit: size + 1,
    });
    return {
      rows: await readRows(reader, entries.slice(0, size), terms),
      next: entries.length > size ? entries[size - 1] : null,
      isIndexing: hasWork(backlog, step),
      isSearch,
    };
  });
}
