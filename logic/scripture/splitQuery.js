import {ABBREVIATION, NAME} from './bookNames.js';
import {DASH} from './patterns.js';
import {passageLabel, toPassage, toReference} from './reference.js';
import {scanTyped} from './scanTyped.js';

const PHRASE = /["“”][^"“”]*(?:["“”]|$)/g;
const UNFINISHED = new RegExp(
  `^(?:[:.,;\\s]|${DASH}){0,4}(?:(?:vv?|verses?|f)\\.?\\s?$)?`,
  'i',
);

// On the way to "John 3:16-18" comes "John 3:16-1", which should find the same sermons.
function soFar(passage, text) {
  if (passage.exists || passage.end < text.trimEnd().length) {
    return passage;
  }
  return toPassage(passage.book, passage, passage);
}

// Whoever looks for Jean or Pedro alone more likely wants a person.
const isBookName = ({book, meaning}, after) =>
  book &&
  !book.isOutside &&
  !/^['’\w]/.test(after) &&
  (meaning.isEnglish
    ? meaning.kind === NAME ||
      (meaning.kind === ABBREVIATION && !meaning.isEveryday)
    : meaning.kind === NAME && !meaning.isPerson);

/**
 * Splits a search query, which may be half typed, into its `citations`, each
 * `{written, references}`, its bare book names (`books`) and the `rest`. Quoted
 * phrases stay in the rest.
 */
export function splitQuery(query) {
  const text = query.replace(PHRASE, (phrase) => '"'.repeat(phrase.length));
  const citations = [];
  const books = [];
  const rest = [];
  let done = 0;
  for (const {start, end, name, passages} of scanTyped(text)) {
    const read = passages?.map((passage) => soFar(passage, text));
    if (read?.[0].book.isOutside) {
      // It is stored as a label, under the book's full name.
      rest.push(query.slice(done, start), passageLabel(read[0]));
      done = end + UNFINISHED.exec(text.slice(end))[0].length;
    } else if (read?.every(({exists}) => exists)) {
      citations.push({
        written: query.slice(start, end),
        references: read.map(toReference),
      });
      rest.push(query.slice(done, start));
      done = end + UNFINISHED.exec(text.slice(end))[0].length;
    } else if (name && isBookName(name, text.slice(end, end + 1))) {
      books.push({
        book_code: name.book.code,
        word: query.slice(name.start, end),
      });
      rest.push(query.slice(done, name.start));
      done = end;
    }
  }
  rest.push(query.slice(done));
  return {
    citations,
    books,
    rest: rest
      .map((part) => part.trim())
      .filter(Boolean)
      .join(' '),
  };
}
