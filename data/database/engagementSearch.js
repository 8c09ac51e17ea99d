import moment from 'moment';
import {searchChurches} from '../../logic/engagements/churches.js';
import {foldText} from '../../logic/search/foldText.js';
import {listSpellings, spelledAs} from './churches.js';
import {allOf, anyOf, listed, sql} from './sql.js';

const MOST_WORDS = 12;

const localDate = (format) =>
  sql`strftime(${format}, e.starts_at, e.utc_offset_minutes || ' minutes')`;

function inDate(word) {
  const month = moment
    .months()
    .findIndex((name) => foldText(name).startsWith(word));
  if (month >= 0 && word.length >= 3) {
    return sql`CAST(${localDate('%m')} AS INTEGER) = ${month + 1}`;
  }
  return /^\d{4}$/.test(word) && sql`${localDate('%Y')} = ${word}`;
}

/** The `key` of each row whose `text` holds a word. SQLite cannot fold accents itself. */
function finderIn(rows) {
  const texts = rows.map(({text}) => foldText(text));
  return (word) =>
    listed(
      rows.filter((_, at) => texts[at].includes(word)).map(({key}) => key),
    );
}

/**
 * The condition that engagement `e` is at the church that `query` names, or has each of
 * its words in its church, town, sermon's title, occasion, notes, month or year.
 */
export async function matchingQuery(db, query) {
  const spellings = await listSpellings(db);
  const atNamed = (text) =>
    /[\p{L}\p{N}]/u.test(text) && spelledAs(searchChurches(spellings, text));
  const [titles, occasions, notes] = (
    await Promise.all([
      db.all(
        `SELECT id AS key, title AS text FROM sermons WHERE deleted_at IS NULL`,
      ),
      db.all(
        `SELECT DISTINCT occasion AS key, occasion AS text FROM engagements WHERE occasion <> ''`,
      ),
      db.all(
        `SELECT id AS key, notes AS text FROM engagements WHERE notes <> '' AND deleted_at IS NULL`,
      ),
    ])
  ).map(finderIn);
  const holds = (word) =>
    anyOf([
      atNamed(word),
      sql`e.sermon_id IN ${titles(word)}`,
      sql`e.occasion IN ${occasions(word)}`,
      sql`e.id IN ${notes(word)}`,
      inDate(word),
    ]);
  const words = foldText(query)
    .split(/[\s,]+/)
    .filter(Boolean)
    .slice(0, MOST_WORDS);
  return anyOf([atNamed(query), allOf(words.map(holds))]);
}
