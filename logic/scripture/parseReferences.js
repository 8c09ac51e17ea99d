import {DOUBTFUL, MISSPELLING} from './bookNames.js';
import {BOOKS} from './canon.js';
import {DASH, SPACE} from './patterns.js';
import {BOOK_NUMBER} from './readBook.js';
import {
  passageLabel,
  passageProblem,
  toPassage,
  toReference,
  unparsedReference,
} from './reference.js';
import {asReading} from './readings.js';
import {remembering} from './remembering.js';
import {scanTyped} from './scanTyped.js';
import {isFiller, unparsedEntries} from './unparsed.js';

// A wiki-link's folders and alias are no part of what it names.
const WIKI_LINK =
  /!?\[\[(?:[^[\]|]{0,200}\/)?([^[\]|/]{1,100})(?:\|[^[\]]{0,200})?\]\]/g;
// "1 & 2 Timothy" and "1-2 Kings", as an entry to itself
const PAIR_OF_BOOKS =
  /(^|[;\n] ?)(?:1|I|1st|First) ?(?:&|and|[-–/]) ?(?:2|II|2nd|Second) ([a-z]{2,15})\.?(?= ?(?:[;\n]|$))/gi;
const STRAY_NUMBER = new RegExp(
  `^\\s{0,3}(?:${BOOK_NUMBER}|\\d)${SPACE}$`,
  'i',
);
const TIGHT_DASH = new RegExp(`^${DASH}$`);
const LOOSE_DASH = new RegExp(`^${SPACE}(?:${DASH}|to|through)${SPACE}$`);
const SHORTEST_SURE_MISSPELLING = 7;

const point = (chapter, verse = null, part = '') => ({chapter, verse, part});
const bookEnd = (book) => point(book.verses.length);
const wholeBook = (book) => toPassage(book, point(1), bookEnd(book));

/** A name is the whole book only when it is an entry to itself, unlike "Acts of kindness". */
function standsAlone({start, end, name}, before, after) {
  const {kind} = name.meaning;
  const isGuess =
    kind === DOUBTFUL ||
    (kind === MISSPELLING && end - start < SHORTEST_SURE_MISSPELLING);
  const near = [
    before.split(/[;,\n]/).pop(),
    after.split(/[;\n]|,(?!\s?\d)/)[0],
  ];
  return (
    name.book &&
    !isGuess &&
    !/\d/.test(near[1]) &&
    near.every((text) => isFiller(text) || LOOSE_DASH.test(text))
  );
}

function passagesOf(item, before, after) {
  // "2 Genesis 1" is a slip, and reading it as Genesis 1 would hide that.
  if (STRAY_NUMBER.test(before)) {
    return null;
  }
  return (
    item.passages ??
    (standsAlone(item, before, after) ? [wholeBook(item.name.book)] : null)
  );
}

/** "Gen 50:22-Exod 1:7" and "Ruth - 2 Samuel" give a passage for each book. */
function bridge(first, last) {
  const from = point(first.chapter, first.verse, first.part);
  const to = point(last.lastChapter, last.lastVerse, last.lastPart);
  if (first.book === last.book) {
    return [toPassage(first.book, from, to)];
  }
  return [
    toPassage(first.book, from, bookEnd(first.book)),
    ...BOOKS.slice(first.book.number, last.book.number - 1).map(wholeBook),
    toPassage(last.book, point(1), to),
  ];
}

const toEntry = (read) => {
  if (!read.book) {
    return read;
  }
  return read.exists
    ? toReference(read)
    : unparsedReference(passageLabel(read), passageProblem(read));
};

function readEntries(typed, toPassages) {
  const text = typed
    .replace(WIKI_LINK, '$1')
    .replace(PAIR_OF_BOOKS, '$1 1 $2; 2 $2');
  const found = scanTyped(text);
  const read = [];
  let done = 0;
  found.forEach((item, index) => {
    const before = text.slice(found[index - 1]?.end ?? 0, item.start);
    const passages = passagesOf(
      item,
      before,
      text.slice(item.end, found[index + 1]?.start),
    );
    if (!passages) {
      return;
    }
    const between = text.slice(done, item.start);
    const last = read[read.length - 1];
    const dash = item.name && found[index - 1]?.name ? LOOSE_DASH : TIGHT_DASH;
    const isRange =
      dash.test(between) &&
      last?.exists &&
      passages[0].exists &&
      last.book.number <= passages[0].book.number;
    const added = isRange
      ? bridge(read.pop(), passages[0]).concat(passages.slice(1))
      : unparsedEntries(between, false).concat(toPassages(passages));
    added.forEach((one) => read.push(one));
    done = item.end;
  });
  return read
    .concat(unparsedEntries(done ? text.slice(done) : typed, !done))
    .map(toEntry);
}

function rememberedReader(toPassages) {
  const read = remembering((typed) => readEntries(typed, toPassages));
  return (text) => read(text).map((entry) => ({...entry}));
}

/**
 * The references in a typed field. What cannot be parsed comes back as an entry
 * with a null `book_code`, a `label` and the `problem`.
 */
export const parseReferences = rememberedReader((passages) => passages);

/** The same, but the parts of a split reading all bear its whole label. */
export const parseReadings = rememberedReader(asReading);
