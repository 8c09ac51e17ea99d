import {isCitation} from './parseQuery.js';
import {hasUnspacedScript, hasWordCharacter, SEPARATOR} from './searchForms.js';

// What turns "John 3" into one of his letters. The 1 of "8:1 John 3" does not.
const LETTER_NUMBER =
  /(?:^|[^\w:.-]|\D[:.-])(?:[123](?:st|nd|rd)?|i{1,3}|first|second|third) $/;
const LETTER_NUMBER_LENGTH = 10;

const isWordAt = (text, index) =>
  index >= 0 && index < text.length && hasWordCharacter(text[index]);

const isInsideWord = (text, index) =>
  isWordAt(text, index - 1) &&
  isWordAt(text, index) &&
  !hasUnspacedScript(text.slice(index - 1, index + 1));

function endOfWords(folded, words, start) {
  let end = start + words[0].length;
  for (const word of words.slice(1)) {
    const gapStart = end;
    while (end < folded.length && !isWordAt(folded, end)) {
      end += 1;
    }
    if (end === gapStart || !folded.startsWith(word, end)) {
      return -1;
    }
    end += word.length;
  }
  return end;
}

function endOfNeedle(folded, needle, start) {
  let end = start;
  for (let index = 0; index < needle.length; index += 1) {
    const gapStart = end;
    const isGap = needle[index] === ' ';
    while (
      folded[end] === "'" ||
      (isGap && SEPARATOR.test(folded[end] ?? ''))
    ) {
      end += 1;
    }
    if (isGap ? end === gapStart : folded[end] !== needle[index]) {
      return -1;
    }
    end += Number(!isGap);
  }
  return end;
}

/** The first range that begins with `opening`, and that `endFrom(start)` finds an end to. */
function findRange(folded, opening, from, endFrom) {
  let start = folded.indexOf(opening, from);
  while (start >= 0) {
    const end = endFrom(start);
    if (end >= 0) {
      return {start, end};
    }
    start = folded.indexOf(opening, start + 1);
  }
  return null;
}

/** The next `{start, end}` of a term in a folded short field, or null. */
export const findInField = (folded, {needle}, from) =>
  needle &&
  findRange(folded, needle[0], from, (start) =>
    endOfNeedle(folded, needle, start),
  );

const citesAnotherBook = (folded, term, start) =>
  isCitation(term) &&
  term.references[0].book_code === 'JHN' &&
  LETTER_NUMBER.test(
    folded.slice(Math.max(0, start - LETTER_NUMBER_LENGTH), start),
  );

function endOfPhrase(folded, term, words, start) {
  let end = endOfWords(folded, words, start);
  if (end < 0 || isInsideWord(folded, start)) {
    return -1;
  }
  while (term.isPrefix && isInsideWord(folded, end)) {
    end += 1;
  }
  return isInsideWord(folded, end) || citesAnotherBook(folded, term, start)
    ? -1
    : end;
}

/** The same for folded long text, where a match is made of whole words. */
export function findInText(folded, term, from) {
  let first = null;
  for (const words of term.phrases) {
    const range = findRange(folded, words[0], from, (start) =>
      endOfPhrase(folded, term, words, start),
    );
    if (range && !(first?.start <= range.start)) {
      first = range;
    }
  }
  return first;
}
