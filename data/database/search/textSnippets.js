import {findInText} from '../../../logic/search/findWords.js';
import {snippet} from '../../../logic/search/highlight.js';
import {isCitation} from '../../../logic/search/parseQuery.js';
import {hasUnspacedScript} from '../../../logic/search/searchForms.js';
import {raw, sql} from '../sql.js';
import {
  fieldOfText,
  sermonOfText,
  sermonOfTextSql,
  textSql,
  textsOfSermon,
} from './longTexts.js';

const WINDOW_BEFORE = 60;
const WINDOW_LENGTH = 240;

// A LIMIT keeps SQLite from merging a subquery, and so reading a text repeatedly.
const wantedTexts = (
  wanted,
) => sql`SELECT text_id, clue, ${raw(textSql('text_id'))} AS body
  FROM (SELECT value ->> 0 AS text_id, value ->> 1 AS clue FROM json_each(${JSON.stringify(wanted)}) LIMIT -1)
  CROSS JOIN sermons ON number = ${raw(sermonOfTextSql('text_id'))} LIMIT -1`;

// What SQLite can look for by itself. A long term or a citation loses its first
// letter, which may be a capital. A short word gets a space in front, to skip
// "heart" for "art".
function clueFor(term) {
  const {written} = term;
  if (hasUnspacedScript(written)) {
    return written;
  }
  if (written.length > 7 || isCitation(term)) {
    return written.replace(/^(?:\d )?[a-z](?=...)/, '');
  }
  return /^\S{5}/.test(written) ? written : ` ${written}`;
}

const readWindows = (db, wanted) =>
  db.all(
    sql`SELECT text_id, substr(body, max(1, place - ${WINDOW_BEFORE}), ${WINDOW_LENGTH}) AS body, place
     FROM (SELECT text_id, body, coalesce(nullif(instr(body, clue), 0), instr(lower(body), clue)) AS place
       FROM (${wantedTexts(wanted)}) LIMIT -1)
     WHERE place > 0`,
  );

const readWholeTexts = (db, wanted) =>
  db.all(
    sql`SELECT text_id, body FROM (${wantedTexts(wanted)}) WHERE body <> ''`,
  );

// A window starts and ends in mid-word, where a match would be a false one.
function withoutCutWords({body, place}) {
  const start = place > WINDOW_BEFORE + 1 ? body.replace(/^\w+/, '') : body;
  return body.length >= WINDOW_LENGTH ? start.replace(/\b\w+$/, '') : start;
}

/**
 * A `{field, parts}` snippet for each `number => term` of `sought`, by number.
 * SQLite cuts a window around the likely place; only when that misses, as for
 * an accented word, is the sermon's text read whole.
 */
export async function readTextSnippets(db, sought, terms) {
  const found = new Map();
  function stillWanted() {
    const wanted = [];
    for (const [number, term] of sought) {
      if (!found.has(number)) {
        const clue = clueFor(term);
        wanted.push(...textsOfSermon(number).map((textId) => [textId, clue]));
      }
    }
    return wanted;
  }
  function cut(textId, text) {
    const number = sermonOfText(textId);
    const parts =
      !found.has(number) &&
      snippet(text, sought.get(number), {terms, find: findInText});
    if (parts) {
      found.set(number, {field: fieldOfText(textId), parts});
    }
  }
  if (sought.size) {
    for (const row of await readWindows(db, stillWanted())) {
      cut(row.text_id, withoutCutWords(row));
    }
  }
  if (found.size < sought.size) {
    for (const row of await readWholeTexts(db, stillWanted())) {
      cut(row.text_id, row.body);
    }
  }
  return found;
}
