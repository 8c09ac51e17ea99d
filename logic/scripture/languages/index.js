// A language is a table of words. In it, words are set apart by spaces, and all but
// those of `books`, `doubtful`, `everyday` and `people` may be patterns.
//
//   books       For each code, 'names | abbreviations'. Numbered books are listed under
//               the first of their kind. A word that English has need not be repeated.
//   longNames   [a one-word name, the pattern, its first words, its last words]
//   doubtful    Abbreviations that more often mean something else
//   everyday    Names that are seldom books in lower case
//   people      Names that people also bear
//   ordinals    The words for 1, 2 and 3 before a book; `ordinalEnds` follow a digit
//   title       What may stand before a name: "Gospel according to"
//   cues        Words that a passage comes after
//   units       What a number that is no chapter may measure
//   smallWords  Frequent words that tell English prose from the others
import de from './de.js';
import en from './en.js';
import es from './es.js';
import fr from './fr.js';
import pt from './pt.js';

export const ENGLISH = en;
export const OTHER_LANGUAGES = [fr, es, pt, de];
/** Where a word names two books, the earlier language wins. */
export const LANGUAGES = [en, ...OTHER_LANGUAGES];

/** The distinct words of one `kind` in `languages`. */
export const wordsFor = (kind, languages = LANGUAGES) => [
  ...new Set(languages.flatMap((table) => table[kind]?.match(/\S+/g) ?? [])),
];

/** A pattern for any of those words. */
export const anyWordFor = (kind, languages) =>
  `(?:${wordsFor(kind, languages).join('|')})`;
