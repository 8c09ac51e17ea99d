import {hasOneChapter, highestVerse} from './canon.js';
import {
  DIGITS,
  ORDINAL,
  readNumber,
  ROMAN,
  SPOKEN,
  valueOfWords,
} from './numbers.js';
import {ahead, matchAt, skip, SPACE, WORD_END} from './patterns.js';
import {isMeasure, mayCount, pausesAt, startsSentence} from './proseClues.js';
import {readBookAt} from './readBook.js';

// `citing` is the citation being read: {text, name, isTyped, style, isBracketed,
// hasVerseComma}.

const VERSE_WORD = `(?:verses?|vers?|vss?|vv?)${WORD_END}\\.?`;
const TO_VERSE =
  '[,.:]? (?:and\\s )?(?:(?:beginning|starting|reading)\\s )?(?:(?:at|in|with|from)\\s )?';

const CHAPTER_MARK = ahead(`(?:chapters?|chaps?|chs?|chpt)${WORD_END}\\.? `);
const VERSE_MARK = ahead(`${VERSE_WORD} `);
const NTH_CHAPTER = ahead(
  `(?:the\\s )?(${ORDINAL}) chapter${WORD_END}(?! of\\s)`,
);
const WORDED_VERSE = ahead(`${TO_VERSE}${VERSE_WORD} `);
const NTH_VERSE = ahead(
  `${TO_VERSE}(?:the\\s )?(${ORDINAL})(?= (?:(?:and|to|through) (?:the )?${ORDINAL} )?verses?${WORD_END})(?: verse${WORD_END})?`,
);
const VERSE_SIGN = ahead(`${SPACE}(?:::?|[：∶]) [(\\[]?|\\.(?=\\d)|#\\^?v?`);
const ROMAN_VERSE_SIGN = ahead('[.,]{0,2} (?=\\d)');
const LOOSE_VERSE_SIGN = ahead(`[.,;]?${SPACE}`);
const RANGE_END = /[-–](\d{1,3})(?![\d:])/y;
const SPOKEN_ZERO = /[-\s]oh?[-\s]/iy;
const PART = /[a-e]{1,3}(?![a-z])/y;
// "7th", "2nite", "62%", "3,000", "4/23/2023", "1.5.2023": not a chapter or a verse.
const RUNS_ON =
  /(?!ff?\b|vv?\d)[a-z]|[%°]|:\d|,\d00\b|\/\d\d?\/|([-.])\d\d?\1\d\d/iy;
const OUTLINE_NUMBER = /\d{1,2}[.)][^\S\n]{1,3}[^\s\d]/y;
const WORD_AHEAD = /\.?\s?[A-Za-z]{2}/y;
const COMMA = 44;
const COLON = 58;
const CLOSING_BRACKET = 41;

/** Whether the number at `at` starts a list item, on a later line than `from`. */
export const isOutlineNumber = (text, from, at) =>
  skip(OUTLINE_NUMBER, text, at) > 0 && text.slice(from, at).includes('\n');

/** The numbered book, such as "1 John", that starts with `number`, if any. */
export function bookStartedBy(text, number) {
  if (number.value > 3 || !skip(WORD_AHEAD, text, number.end)) {
    return null;
  }
  const name = readBookAt(text, number.start, false);
  return name?.book && name.start === number.start ? name : null;
}

function readVerseNumber(text, at) {
  const number = at ? readNumber(text, at) : null;
  return number?.style === ROMAN ? null : number;
}

function readSignedVerse(citing, chapter) {
  const {text, isTyped} = citing;
  const isRoman = chapter.style === ROMAN;
  const at =
    skip(VERSE_SIGN, text, chapter.end) ||
    (isRoman && skip(ROMAN_VERSE_SIGN, text, chapter.end));
  const verse = readVerseNumber(text, at);
  if (!verse || at === chapter.end + 1) {
    return verse;
  }
  if (/[([]/.test(text[at - 1])) {
    citing.isBracketed = true;
  }
  // "Psalm 23: 3 things", or a heading that ends in a colon above a list
  const isApart =
    !isRoman &&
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
  return nth ? ordinalNumber(nth, at) : verse;
}

export const ordinalNumber = (match, start) => ({
  value: valueOfWords(match[1]),
  start,
  end: start + match[0].length,
  style: SPOKEN,
});

/** Whether `number`, or the range that it starts, goes past the book's last chapter. */
export const outrunsChapters = ({text, name}, number) =>
  Math.max(number.value, matchAt(RANGE_END, text, number.end)?.[1] ?? 0) >
  name.book.verses.length;

// A comma or a semicolon lists chapters, unless no list would read that way:
// "Rom 8,28", "Mt 5,1-12", or "Rom 8;28" for want of the Shift key.
function isVerseAfterListSign(citing, chapter, verse) {
  const isJoined = verse.start === chapter.end + 1;
  const isPastChapters = outrunsChapters(citing, verse);
  if (citing.text[chapter.end] === ';') {
    return isJoined && isPastChapters;
  }
  return isJoined
    ? isPastChapters || verse.value <= chapter.value
    : isPastChapters && citing.isTyped;
}

// "rom 8 28", "Rom. 8. 28" and "Rom 8,28" have no sign that only a verse would have.
function readUnsignedVerse(citing, chapter) {
  const {text, isTyped, name} = citing;
  const at = skip(LOOSE_VERSE_SIGN, text, chapter.end);
  const verse = at > chapter.end && readNumber(text, at);
  const isOtherThing =
    !verse ||
    (verse.style === ROMAN && !(isTyped && chapter.style === ROMAN)) ||
    (verse.style === SPOKEN && chapter.style === ROMAN) ||
    bookStartedBy(text, verse) ||
    skip(RUNS_ON, text, skip(PART, text, verse.end) || verse.end) ||
    isMeasure(text, verse.end);
  if (isOtherThing) {
    return null;
  }
  const sign = text[chapter.end];
  const exists = verse.value <= highestVerse(name.book, chapter.value);
  let isLikely = isTyped;
  if (sign === ',' || sign === ';') {
    isLikely = exists && isVerseAfterListSign(citing, chapter, verse);
    citing.hasVerseComma ||= isLikely && sign === ',';
  } else if (!isTyped) {
    isLikely =
      exists &&
      (sign === '.'
        ? text[name.end] === '.' && pausesAt(text, verse.end)
        : !mayCount(text, verse.end) && !startsSentence(text, verse.end));
  }
  return isLikely ? verse : null;
}

// "Psalm one nineteen", "Psalm one oh three"
function withSpokenHundred({text, name}, number) {
  if (
    number?.style !== SPOKEN ||
    number.value !== 1 ||
    name.book.code !== 'PSA'
  ) {
    return number;
  }
  const zeroEnd = skip(SPOKEN_ZERO, text, number.end);
  const rest = readNumber(text, zeroEnd || number.end + 1);
  return rest?.style === SPOKEN &&
    rest.value <= 50 &&
    (zeroEnd || rest.value >= 10)
    ? {...number, value: 100 + rest.value, end: rest.end}
    : number;
}

/** `number` is the first that was read. `isClosed` means that nothing can follow. */
function toPoint(text, number, chapter, verse, hasSign) {
  const last = verse ?? number;
  let end = last.end;
  const next = text.charCodeAt(end);
  const isClosed = next === CLOSING_BRACKET || end === text.length;
  if (!isClosed && last.style === DIGITS) {
    end = (verse && next > 96 && skip(PART, text, end)) || end;
    if (skip(RUNS_ON, text, end)) {
      return null;
    }
  }
  return {
    chapter,
    verse: verse ? verse.value : null,
    part: end > last.end ? text.slice(last.end, end) : '',
    start: number.start,
    end,
    number,
    hasSign,
    isClosed,
    isMarked: false,
    isBare: last === number,
  };
}

/** A point that the word "chapter" or "verse" shows to be one. */
const marked = (point, start) =>
  point && {...point, start, isMarked: true, isBare: false};

// A citation that has put a comma before verses goes on so: "Gen 1,1-2,4; 3,15".
function readCommaVerse({text, name}, chapter, versesOf) {
  const verse = readNumber(text, chapter.end + 1);
  const isChapter =
    chapter.value > versesOf &&
    chapter.value <= name.book.verses.length &&
    text[chapter.start - 1] !== ',';
  return isChapter && verse?.value <= highestVerse(name.book, chapter.value)
    ? verse
    : null;
}

function readFromNumber(citing, number, versesOf) {
  const {text} = citing;
  const next = text.charCodeAt(number.end);
  if (next === CLOSING_BRACKET) {
    return toPoint(
      text,
      number,
      versesOf || number.value,
      versesOf ? number : null,
      false,
    );
  }
  const tight =
    next === COLON
      ? readNumber(text, number.end + 1)
      : next === COMMA &&
        citing.hasVerseComma &&
        readCommaVerse(citing, number, versesOf);
  const signed =
    tight && tight.style === DIGITS ? tight : readSignedVerse(citing, number);
  if (signed) {
    return toPoint(text, number, number.value, signed, true);
  }
  if (versesOf) {
    return toPoint(text, number, versesOf, number, false);
  }
  const worded = readWordedVerse(text, number.end);
  const point = toPoint(
    text,
    number,
    number.value,
    worded ?? readUnsignedVerse(citing, number),
    false,
  );
  return worded ? marked(point, number.start) : point;
}

function readFromWord(citing, start, chapter, inVerses) {
  const {text, name} = citing;
  // In "John v. 24", and in a list of such numerals, the "v" is five.
  const verse =
    chapter &&
    citing.style !== ROMAN &&
    readVerseNumber(text, skip(VERSE_MARK, text, start));
  if (verse) {
    return marked(toPoint(text, verse, chapter, verse, false), start);
  }
  const nth = matchAt(NTH_CHAPTER, text, start);
  const at = skip(CHAPTER_MARK, text, start) || start;
  const number = nth
    ? ordinalNumber(nth, start)
    : withSpokenHundred(citing, readNumber(text, at));
  if (!number) {
    return null;
  }
  if (nth || at > start) {
    return marked(readFromNumber(citing, number, 0), start);
  }
  const isVerse =
    inVerses && (number.style !== ROMAN || hasOneChapter(name.book));
  return readFromNumber(citing, number, isVerse ? chapter : 0);
}

/**
 * One end of a passage at `start`: "8", "8:28", "viii. 28", "chapter 8 verse 28"
 * or "verse 28". A bare number is a verse of `chapter` if `inVerses`.
 */
export function readPoint(citing, start, chapter, inVerses) {
  const number = readNumber(citing.text, start);
  const point =
    number?.style === DIGITS &&
    readFromNumber(citing, number, inVerses ? chapter : 0);
  return (
    point ||
    (number?.style === DIGITS && !skip(NTH_CHAPTER, citing.text, start)
      ? null
      : readFromWord(citing, start, chapter, inVerses))
  );
}
