import {hasOneChapter, highestVerse} from './canon.js';
import {anyWordFor} from './languages/index.js';
import {
  DIGITS,
  ORDINAL,
  partEnd,
  runsOn,
  readNumber,
  ROMAN,
  SPOKEN,
  valueOfWords,
} from './numbers.js';
import {ahead, matchAt, skip, SPACE, WORD_END} from './patterns.js';
import {isOutlineNumber, mayCount} from './proseClues.js';
import {bookStartedBy} from './readBook.js';
import {readUnsignedVerse} from './readUnsignedVerse.js';

// Preachers say "chapter number twelve, verse number one".
const NUMBER_WORD = '(?:\\snumber(?=\\s))?';
const VERSE_WORD = `${anyWordFor('verse')}${WORD_END}\\.?${NUMBER_WORD}`;
const TO_VERSE =
  '[,.:]? (?:and\\s )?(?:(?:beginning|starting|reading)\\s )?(?:(?:at|in|with|from)\\s )?';

const CHAPTER_MARK = ahead(
  `(?:(${anyWordFor('chapters')})|${anyWordFor('chapter')})${WORD_END}\\.?${NUMBER_WORD} `,
);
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
const SPOKEN_ZERO = /[-\s]oh?[-\s]/iy;
const OTHER_NUMBER = / ?\((\d{1,3})\)/y;
const COMMA = 44;
const STOP = 46;
const COLON = 58;
const CLOSING_BRACKET = 41;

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
function toPoint(citing, number, chapter, verse, hasSign) {
  const {text} = citing;
  const last = verse ?? number;
  let end = last.end;
  const next = text.charCodeAt(end);
  const isClosed = next === CLOSING_BRACKET || end === text.length;
  if (!isClosed && last.style === DIGITS) {
    end = verse && next > 96 ? partEnd(text, end) : end;
    if (runsOn(text, end, citing.hasVerseComma)) {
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

// "Ps 95(94)" gives the Greek number too. The Hebrew one is the higher.
function withOtherNumber({text, name}, number) {
  const other =
    name.book.code === 'PSA' && matchAt(OTHER_NUMBER, text, number.end);
  return other && Math.abs(other[1] - number.value) === 1
    ? {
        ...number,
        value: Math.max(other[1], number.value),
        end: number.end + other[0].length,
      }
    : number;
}

function readFromNumber(citing, written, versesOf) {
  const {text} = citing;
  const number = versesOf ? written : withOtherNumber(citing, written);
  const next = text.charCodeAt(number.end);
  if (next === CLOSING_BRACKET) {
    return toPoint(
      citing,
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
  // After "15,1-3" a stop lists verses: "15,1-3.11-32".
  const listsVerses = next === STOP && versesOf && citing.hasVerseComma;
  const signed =
    tight && tight.style === DIGITS
      ? tight
      : !listsVerses && readSignedVerse(citing, number);
  if (signed) {
    return toPoint(citing, number, number.value, signed, true);
  }
  if (versesOf) {
    return toPoint(citing, number, versesOf, number, false);
  }
  const worded = readWordedVerse(text, number.end);
  const point = toPoint(
    citing,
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
    return marked(toPoint(citing, verse, chapter, verse, false), start);
  }
  const nth = matchAt(NTH_CHAPTER, text, start);
  const mark = matchAt(CHAPTER_MARK, text, start);
  const at = start + (mark?.[0].length ?? 0);
  const number = nth
    ? ordinalNumber(nth, start)
    : withSpokenHundred(citing, readNumber(text, at));
  if (!number) {
    return null;
  }
  if (nth || mark) {
    citing.listsChapters ||= Boolean(mark?.[1]);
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
