import {DOUBTFUL} from './bookNames.js';
import {readBookAt} from './readBook.js';
import {readCitation, readNumberFirst} from './readCitation.js';

const TOKEN = /[a-z\u00c0-\u024f]+|\d+/gi;
const NUMBER_FIRST_WORD = /^(?:psalm|chapters?)$/i;
const FOLLOWS_WORD = /[a-z\u00c0-\u024f][^\S\n]{1,3}$/i;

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
    let passages =
      NUMBER_FIRST_WORD.test(token[0]) &&
      readNumberFirst(text, at, TOKEN.lastIndex, floor, true);
    const name = !passages && readBookAt(text, at, true);
    if (name?.book) {
      // "is" and "am" name a book only where an entry begins.
      const isWord =
        name.meaning.kind === DOUBTFUL &&
        FOLLOWS_WORD.test(text.slice(Math.max(floor, at - 4), at));
      passages = readCitation(text, name, floor, !isWord);
    }
    if (passages) {
      const start = Math.min(at, passages[0].start);
      floor = passages[passages.length - 1].end;
      while (found.length && found[found.length - 1].end > start) {
        found.pop();
      }
      found.push({start, end: floor, passages});
      TOKEN.lastIndex = floor;
    } else if (name) {
      found.push({start: at, end: name.end, name});
      TOKEN.lastIndex = name.end;
    }
  }
  return found;
}
