import {foldText, foldsInPlace} from './foldText.js';
import {
  hasUnspacedScript,
  LETTER_NUMBER,
  SEPARATOR,
  splitWords,
  UNTYPED,
} from './searchForms.js';

// These patterns show where a sermon matched. SQLite alone decides whether it did.

const CHARACTERS_BEFORE = 36;
const CHARACTERS_AFTER = 80;
// The letters of scripts with and without spaces. \p{L} would be compiled anew for each row.
const SPACED =
  'a-z0-9ß-öø-\\u05bd\\u05d0-\\u060b\\u0620-\\u0963\\u0966-\\u0dff\\u10a0-\\u135f\\u1e00-\\u1fff';
const UNSPACED = '\\u0e00-\\u109f\\u1780-\\u17d3\\u3041-\\ud7a3';
const BREAK_IN_WORD = '(?:[*_]{1,3}|-\\s+)?';
const NOTHING = '[]';

const escaped = (character) => character.replace(/[$()*+.?[\\\]^{|}]/, '\\$&');

function needleSource(needle) {
  const gap = `(?:${SEPARATOR.source}|${UNTYPED.source})+`;
  return needle
    .split(' ')
    .map((word) => [...word].map(escaped).join(`${UNTYPED.source}*`))
    .join(gap);
}

/** Finds terms in a folded short field. */
export const fieldPattern = (terms) =>
  new RegExp(
    terms.flatMap(({needles}) => needles.map(needleSource)).join('|') ||
      NOTHING,
    'g',
  );

function phraseSource({text, isPrefix}, isGospelOfJohn) {
  const words = splitWords(text).map((word) => [...word]);
  const [first] = words[0];
  const [last] = words[words.length - 1].slice(-1);
  // Looking behind only once the first letter is found is many times quicker.
  words[0][0] += hasUnspacedScript(first) ? '' : `(?<![${SPACED}].)`;
  words[0][0] += isGospelOfJohn ? `(?<!${LETTER_NUMBER}.)` : '';
  const ending = isPrefix ? `[${SPACED}]*` : `(?![${SPACED}])`;
  const body = words
    .map((letters) => letters.join(BREAK_IN_WORD))
    .join(`[^${SPACED}${UNSPACED}]+`);
  return hasUnspacedScript(last) ? body : body + ending;
}

/** Finds terms in folded long text, where a match is made of whole words. */
export const textPattern = (terms) =>
  new RegExp(
    terms
      .flatMap(({needles, references, phrases}) =>
        phrases.map((phrase) =>
          phraseSource(
            phrase,
            !needles.length && references[0].book_code === 'JHN',
          ),
        ),
      )
      .join('|') || NOTHING,
    'g',
  );

const splitsPair = (text, index) => /[\udc00-\udfff]/.test(text[index] ?? '');
const wholeCharacter = (text, index) => index - Number(splitsPair(text, index));

/** Where in `text` the character at `target` in its folded form came from. */
function unfoldIndex(text, target) {
  let [low, high, foldedLow] = [0, text.length + 1, 0];
  while (high - low > 1) {
    const half = Math.floor((low + high) / 2);
    const middle = half + Number(splitsPair(text, half));
    if (middle >= high) {
      break;
    }
    const reached = foldedLow + foldText(text.slice(low, middle)).length;
    if (reached <= target) {
      [low, foldedLow] = [middle, reached];
    } else {
      high = middle;
    }
  }
  return low;
}

/** The `{start, end}` in `text` of each match of a pattern, up to `most`. */
export function findMatches(text, pattern, most = Infinity) {
  const unfold = foldsInPlace(text)
    ? (index) => index
    : (index) => unfoldIndex(text, index);
  const found = [];
  for (const {index, 0: match} of foldText(text).matchAll(pattern)) {
    const range = {start: unfold(index), end: unfold(index + match.length)};
    if (found.push(range) === most) {
      break;
    }
  }
  return found;
}

/** The stretch of `text` from `from` to `to` as `[{text, isMatch, match}]`, where `match` is an index in `matches`. */
export function splitAtMatches(text, matches, from = 0, to = text.length) {
  const parts = [];
  let done = from;
  function addUpTo(index, match) {
    const end = Math.min(index, to);
    if (end > done) {
      parts.push({text: text.slice(done, end), isMatch: match >= 0, match});
      done = end;
    }
  }
  matches.forEach(({start, end}, index) => {
    addUpTo(start, -1);
    addUpTo(end, index);
  });
  addUpTo(to, -1);
  return parts;
}

export const highlight = (text, pattern) =>
  splitAtMatches(text, findMatches(text, pattern));

/** A line or two of `text` around the first match of `sought`, with `shown` highlighted; or null. */
export function snippet(text, sought, shown) {
  const [match] = findMatches(text, sought, 1);
  if (!match) {
    return null;
  }
  const {start, end} = match;
  const from = wholeCharacter(text, Math.max(0, start - CHARACTERS_BEFORE));
  const to = wholeCharacter(text, end + CHARACTERS_AFTER);
  const before = text.slice(from, start);
  const after = text.slice(end, to);
  const cut =
    (from > 0 ? `…${before.replace(/^\S*\s+/, '')}` : before) +
    text.slice(start, end) +
    (to < text.length ? `${after.replace(/\s+\S*$/, '')}…` : after);
  return highlight(cut.trim(), shown).map((part) => ({
    ...part,
    text: part.text.replace(/\s+/g, ' '),
  }));
}
