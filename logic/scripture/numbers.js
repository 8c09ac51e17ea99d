import {ahead, anyOf, isDigit, matchAt, skip, WORD_END} from './patterns.js';

export const DIGITS = 'digits';
export const ROMAN = 'roman';
export const SPOKEN = 'spoken';

const SMALL = `one two three four five six seven eight nine ten eleven twelve
  thirteen fourteen fifteen sixteen seventeen eighteen nineteen`;
const SMALL_ORDINALS = `first second third fourth fifth sixth seventh eighth
  ninth tenth eleventh twelfth thirteenth fourteenth fifteenth sixteenth
  seventeenth eighteenth nineteenth`;
const TENS = 'twenty thirty forty fifty sixty seventy eighty ninety';
const TENS_ORDINALS = TENS.replace(/y\b/g, 'ieth');

const valuesOf = (words, first, step) =>
  words.split(/\s+/).map((word, index) => [word, first + index * step]);
const WORD_VALUES = new Map([
  ...valuesOf(SMALL, 1, 1),
  ...valuesOf(SMALL_ORDINALS, 1, 1),
  ...valuesOf(TENS, 20, 10),
  ...valuesOf(TENS_ORDINALS, 20, 10),
]);

const belowTen = (words) => anyOf(words.split(/\s+/).slice(0, 9).join(' '));
const HUNDRED = '(?:(?:one|a)[-\\s])?hundred';
const HUNDRED_AND = `${HUNDRED}[-\\s] (?:and[-\\s] )?`;
const BELOW_HUNDRED = `(?:${anyOf(TENS)}(?:-? ${belowTen(SMALL)}${WORD_END})?|${anyOf(SMALL)})`;

export const NUMBER_WORDS = `${SMALL} ${TENS}`.split(/\s+/);
export const CARDINAL = `(?:(?:${HUNDRED_AND})?${BELOW_HUNDRED}${WORD_END}(?!\\shundred)|${HUNDRED}${WORD_END})`;
export const ORDINAL = `(?:\\d{1,3}(?:st|nd|rd|th|d)|(?:${HUNDRED_AND})?(?:${anyOf(TENS)}-? ${belowTen(SMALL_ORDINALS)}|${anyOf(`${SMALL_ORDINALS} ${TENS_ORDINALS}`)})|${HUNDRED}th)${WORD_END}`;

const CARDINAL_AHEAD = ahead(CARDINAL);
const ROMAN_AHEAD = ahead(
  `(?=[ivxlc])c?(?:xc|xl|l?x{0,3})(?:ix|iv|v?i{0,3})(?![a-z\\d'’])`,
);
const ROMAN_VALUES = {i: 1, v: 5, x: 10, l: 50, c: 100};
const MOST_DIGITS = 3;

function romanValue(numeral) {
  const values = [...numeral.toLowerCase()].map((sign) => ROMAN_VALUES[sign]);
  return values.reduce(
    (sum, value, index) => sum + (value < values[index + 1] ? -value : value),
    0,
  );
}

/** The value of text that matched `CARDINAL` or `ORDINAL`, or of plain digits. */
export function valueOfWords(words) {
  if (isDigit(words.charCodeAt(0))) {
    return parseInt(words, 10);
  }
  const parts = words.toLowerCase().match(/(?:\w+?ty(?=\w))|\w+/g);
  return parts.reduce(
    (sum, part) =>
      part.startsWith('hundred') ? 100 : sum + (WORD_VALUES.get(part) ?? 0),
    0,
  );
}

/** `{value, start, end, style}` for the digits, Roman numeral or words at `start`. */
export function readNumber(text, start) {
  let end = start;
  let value = 0;
  for (let code; isDigit((code = text.charCodeAt(end))); end += 1) {
    if (end - start === MOST_DIGITS) {
      return null;
    }
    value = value * 10 + code - 48;
  }
  if (end > start) {
    return {value, start, end, style: DIGITS};
  }
  const numeral = matchAt(ROMAN_AHEAD, text, start)?.[0];
  const words = numeral || matchAt(CARDINAL_AHEAD, text, start)?.[0];
  return words
    ? {
        value: numeral ? romanValue(numeral) : valueOfWords(words),
        start,
        end: start + words.length,
        style: numeral ? ROMAN : SPOKEN,
      }
    : null;
}

const PART = /[a-e]{1,3}(?![a-z])/y;
const RUNS_ON =
  /(?!ff?\b|ss?\b|vv?\d)[a-z]|[%°ªº]|:\d|,\d00\b|\/\d\d?\/|-\d\d?-\d\d/iy;
const DOTTED_DATE = /\.\d\d?\.\d\d/y;

/** Where the "b" of "31b" ends, or `end` if the verse has none. */
export const partEnd = (text, end) => skip(PART, text, end) || end;

/** "7th", "62%", "3,000", "4/23/2023", "1.5.2023": the digits before `end` are no chapter or verse. */
export const runsOn = (text, end, stopsListVerses) =>
  skip(RUNS_ON, text, end) > 0 ||
  (!stopsListVerses && skip(DOTTED_DATE, text, end) > 0);
