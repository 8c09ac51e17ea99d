import {DOUBTFUL} from './bookNames.js';
import {LETTER, skip} from './patterns.js';
import {readBookAt} from './readBook.js';
import {readCitation} from './readCitation.js';
import {readNumberFirst} from './readNumberFirst.js';

const TOKEN = new RegExp(`${LETTER}+|\\d+`, 'g');
const WORD_BEHIND = new RegExp(`(?<=${LETTER}[^\\S\\n]{1,3})`, 'y');
const LOWER_CASE_AT = /at\s/y;

// "is" and "am" name a book only where an entry begins, and "at" only with a capital.
const isOrdinaryWord = (text, at, name) =>
  name.meaning.kind === DOUBTFUL &&
  (skip(WORD_BEHIND, text, at) > 0 || skip(LOWER_CASE_AT, text, at) > 0);

/**
 * What typed text names, in order: `{start, end, passages}` for a citation, and
 * `{start, end, name}` for a book with no numbers that could be read after it.
 */
export function scanTyped(text) {
  const found = [];
  let floor = 0;
  TOKEN.lastIndex = 0;
  for (let token; (token = TOKEN.exec(text));) {
    const at = token.index;
    let passages = readNumberFirst(text, at, floor, true);
    const name = !passages && readBookAt(text, at, true);
    if (name && name.book) {
      passages = readCitation(
        text,
        name,
        floor,
        !isOrdinaryWord(text, at, name),
      );
    }
    if (passages) {
      const start = Math.min(at, passages[0].start);
      floor = passages[passages.length - 1].end;
      found.push({start, end: floor, passages});
    } else if (name) {
      floor = name.end;
      found.push({start: at, end: floor, name});
    }
    TOKEN.lastIndex = Math.max(floor, TOKEN.lastIndex);
  }
  return found;
}
