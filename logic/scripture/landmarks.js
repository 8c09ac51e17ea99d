// Numbers are far rarer than words, so a scan of prose stops only where a chapter
// could be given, and looks back from there for a book.
import {wordsFor} from './languages/index.js';
import {NUMBER_WORDS} from './numbers.js';

// The scan must tell a capitalised name from a word, so it cannot ignore case as a whole.
const inEitherCase = (source) =>
  source.replace(/\\.|\[([a-z]+)\]|([a-z])/g, (whole, letters, letter) => {
    const lower = letters ?? letter;
    return lower ? `[${lower}${lower.toUpperCase()}]` : whole;
  });

/** Alternatives grouped by first letter, which halves the time of a scan without a JIT. */
function grouped(words) {
  const firstLetters = [...new Set(words.map((word) => word[0]))];
  const endsOf = (letter) =>
    words.filter((word) => word[0] === letter).map((word) => word.slice(1));
  return firstLetters
    .map(
      (letter) =>
        `[${letter}${letter.toUpperCase()}](?:${endsOf(letter).map(inEitherCase).join('|')})`,
    )
    .join('|');
}

const ROMAN_NUMERALS = [
  'i[ivx]{1,2}',
  // Alone, "I" is far more often the pronoun.
  'i(?=[.:,]|\\s\\d)',
  'vi{0,3}',
  ...['x', 'l', 'c'].map((sign) => `${sign}[ivxlc]{0,7}`),
];
const MARKS = [
  ...wordsFor('chapter'),
  ...wordsFor('chapters'),
  'psalm',
  'vers?(?:es?)?',
  'v[sv]s?',
  'hundred',
];

const WORD = `(?:${grouped([...ROMAN_NUMERALS, ...NUMBER_WORDS, ...MARKS])})(?![A-Za-z])`;
// "Psalm" is a landmark for "the 23rd Psalm". In "Psalm 23:1" the number is enough.
const PSALM_AS_NAME = '(?<=Psalm) \\d{1,3}:\\d';

/** A digit, or the character before a word that can start the numbers of a reference. */
export const LANDMARK = new RegExp(
  `\\d|[ \\n.(\\u00a0]${WORD}(?!${PSALM_AS_NAME})`,
  'g',
);
