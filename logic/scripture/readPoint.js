import {hasOneChapter, highestVerse} from './canon.js';
import {
  DIGITS,
  ORDINAL,
  readNumber,
  ROMAN,
  SPOKEN,
  valueOfWords,
} from './numbers.js';
import {ahead, isDigit, matchAt, skip, SPACE, WORD_END} from './patterns.js';
import {isMeasure, mayCount, pausesAt} from './proseClues.js';
import {readBookAt} from './readBook.js';

export const CHAPTER_WORD = `(?:chapters?|chaps?|chs?|chpt)${WORD_END}\\.?`;
const VERSE_WORD = `(?:verses?|vers?|vss?|vv?)${WORD_END}\\.?`;
const TO_VERSE =
  '[,.:]? (?:and\\s )?(?:(?:beginning|starting|reading)\\s )?(?:(?:at|in|with|from)\\s )?';

const CHAPTER_MARK = ahead(`${CHAPTER_WORD} `);
const VERSE_MARK = ahead(`${VERSE_WORD} `);
const NTH_CHAPTER = ahead(
  `(?:the\\s )?(${ORDINAL}) chapter${WORD_END}(?! of\\s)`,
);
const WORDED_VERSE = ahead(`${TO_VERSE}${VERSE_WORD} `);
const NTH_VERSE = ahead(
  `${TO_VERSE}(?:the\\s )?(${ORDINAL})(?= (?:(?:and|to|through) (?:the )?${ORDINAL} )?verses?${WORD_END})(?: verse${WORD_END})?`,
);
const VERSE_SIGN = ahead(`${SPACE}(?:::?|[：∶]) |\\.(?=\\d)|#\\^?v?`);
const ROMAN_VERSE_SIGN = ahead('[.,]{0,2} (?=\\d)');
const LOOSE_VERSE_SIGN = ahead(`[.,]?${SPACE}`);
const PART = /[a-e]{1,3}(?![a-z])/y;
// "7th", "2nite", "4/23", "62%", "3,000", "1.5.2023": not a chapter or a verse.
const RUNS_ON = /(?!ff?\b|vv?\d)[a-z]|[%°]|\/\d{1,2}\/|,\d00\b|\.\d\d?\.\d\d/iy;
const OUTLINE_NUMBER = /\d{1,2}[.)][^\S\n]{1,3}[^\s\d]/y;
const CAPITAL_AHEAD = /[^\S\n]{1,3}["“‘']?[A-Z]/y;
const LETTER_AHEAD = /\.?\s?[A-Za-z]{2}/y;

/** Whether the number at `at` starts a list item on a line of its own. */
export function isOutlineNumber(text, from, at) {
  return (
    at > from &&
    text.slice(from, at).includes('\n') &&
    Boolean(skip(OUTLINE_NUMBER, text, at))
  );
}

/** The numbered book, such as "1 John", that starts with `number`, if any. */
export function bookStartedBy(text, number) {
  if (number.value > 3 || !skip(LETTER_AHEAD, text, number.end)) {
    return null;
  }
  const name = readBookAt(text, number.start, false);
  return name?.book && name.start === number.start ? name : null;
}

function readVerseNumber(text, at) {
  const number = at ? readNumber(text, at) : null;
  return number?.style === ROMAN ? null : number;
}

// "rom 8 28", "Rom. 8. 28" and "Rom 8,28" have no sign that only a verse would have.
function readUnsignedVerse({text, isTyped, name}, chapter) {
  const at = skip(LOOSE_VERSE_SIGN, text, chapter.end);
  const verse = at > chapter.end ? readVerseNumber(text, at) : null;
  if (
    !verse ||
    bookStartedBy(text, verse) ||
    skip(RUNS_ON, text, skip(PART, text, verse.end) || verse.end)
  ) {
    return null;
  }
  const sign = text[chapter.end];
  if (sign === ',') {
    return at === chapter.end + 1 && verse.value > name.book.verses.length
      ? verse
      : null;
  }
  if (isTyped) {
    return isMeasure(text, verse.end) ? null : verse;
  }
  const isLikely =
    sign === '.'
      ? text[name.end] === '.' && pausesAt(text, verse.end)
      : !mayCount(text, verse.end) && !skip(CAPITAL_AHEAD, text, verse.end);
  return isLikely && verse.value <= highestVerse(name.book, chapter.value)
    ? verse
    : null;
}

function readSignedVerse({text, isTyped}, chapter) {
  const at =
    skip(VERSE_SIGN, text, chapter.end) ||
    (chapter.style === ROMAN && skip(ROMAN_VERSE_SIGN, text, chapter.end));
  const verse = readVerseNumber(text, at);
  if (!verse || at === chapter.end + 1) {
    return verse;
  }
  // "Psalm 23: 3 things", or a heading that ends in a colon above a list
  const isApart =
    chapter.style !== ROMAN &&
    (isOutlineNumber(text, chapter.end, at) ||
      (!isTyped && (verse.style === SPOKEN || mayCount(text, verse.end))));
  return isApart || bookStartedBy(text, verse)?.meaning.book === null
    ? null
    : verse;
}

/** The verse in ", verse 16" or " and the 16th verse" at `at`, or null. */
export function readWordedVerse(text, at) {
  const verse = readVerseNumber(text, skip(WORDED_VERSE, text, at));
  const nth = !verse && matchAt(NTH_VERSE, text, at);
  return nth
    ? {
        value: valueOfWords(nth[1]),
        start: at,
        end: at + nth[0].length,
        style: SPOKEN,
      }
    : verse;
}

function readChapterNumber({text, name}, at) {
  const number = readNumber(text, at);
  // "Psalm one nineteen", "Psalm one oh three"
  if (
    number?.style === SPOKEN &&
    number.value === 1 &&
    name.book.code === 'PSA'
  ) {
    const zeroEnd = skip(ZERO, text, number.end);
    const rest = readNumber(text, zeroEnd || number.end + 1);
    if (
      rest?.style === SPOKEN &&
      rest.value <= 50 &&
      (zeroEnd || rest.value >= 10)
    ) {
      return {...number, value: 100 + rest.value, end: rest.end};
    }
  }
  return number;
}
const ZERO = /[-\s]oh?[-\s]/iy;

function toPoint(text, start, number, chapter, verse, isMarked, hasSign) {
  const last = verse ?? number;
  const partEnd = verse && skip(PART, text, last.end);
  const end = partEnd || last.end;
  if (last.style === DIGITS && skip(RUNS_ON, text, end)) {
    return null;
  }
  return {
    chapter,
    verse: verse ? verse.value : null,
    part: partEnd ? text.slice(last.end, end) : '',
    start,
    end,
    number,
    value: number.value,
    style: number.style,
    isMarked,
    hasSign,
    isBare: !isMarked && last === number,
  };
}

/**
 * One end of a passage at `start`: "8", "8:28", "viii. 28", "chapter 8 verse 28"
 * or "verse 28". A bare number is a verse if `inVerses`, of `chapter`.
 */
export function readPoint(citing, start, chapter, inVerses) {
  const {text, name} = citing;
  let at = start;
  let number = null;
  if (!isDigit(text.charCodeAt(start))) {
    // In "John v. 24", and in a list of such numerals, the "v" is five.
    const verseAt = chapter && !citing.isRoman && skip(VERSE_MARK, text, start);
    const verse = readVerseNumber(text, verseAt);
    if (verse) {
      return toPoint(text, start, verse, chapter, verse, true, false);
    }
    at = skip(CHAPTER_MARK, text, start) || start;
  }
  number = readChapterNumber(citing, at);
  const nth =
    (!number || text.charCodeAt(number.end) > 96) &&
    matchAt(NTH_CHAPTER, text, at);
  if (nth) {
    number = {
      value: valueOfWords(nth[1]),
      start,
      end: at + nth[0].length,
      style: SPOKEN,
    };
  }
  if (!number) {
    return null;
  }
  const isMarked = at > start || Boolean(nth);
  const signed = readSignedVerse(citing, number);
  if (signed) {
    return toPoint(text, start, number, number.value, signed, isMarked, true);
  }
  if (
    inVerses &&
    !isMarked &&
    (number.style !== ROMAN || hasOneChapter(name.book))
  ) {
    return toPoint(text, start, number, chapter, number, false, false);
  }
  const worded = readWordedVerse(text, number.end);
  const verse = worded ?? readUnsignedVerse(citing, number);
  return toPoint(
    text,
    start,
    number,
    number.value,
    verse,
    isMarked || Boolean(worded),
    false,
  );
}
