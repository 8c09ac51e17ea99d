import {foldText} from './foldText.js';

// The two forms in which text is indexed. A query is put in the same form as
// the text that it is compared with.

/** What comes between the words of a short field. */
export const SEPARATOR =
  /[\0-\x20!"(),\-./:;?[\]{}\x7f-\xa1«·»¿\u05be\u2000-\u206f\u3000-\u3003\u3008-\u3011]/;
const SEPARATORS = new RegExp(`${SEPARATOR.source}+`, 'g');
/** Few people type the apostrophe in "St Mary's", and none the marks of emphasis. */
export const UNTYPED = /['`*_]/g;

/** For short fields, which are matched anywhere: folded, with one space between words. */
export const fieldForm = (text) =>
  foldText(text).replace(UNTYPED, '').replace(SEPARATORS, ' ').trim();

// What SQLite's tokenizer folds just as foldText does: ASCII, nearly all of
// Latin-1's letters, dashes, quotation marks, bullets and the ellipsis.
const PLAIN = '\\x01-\\x7f\\xa0-\\xa7«»·¿À-ÅÇ-×Ù-Þà-åç-÷ù-ÿ\\u2010-\\u2027';
const RUN_TO_FOLD = new RegExp(`[^${PLAIN}][^A-Za-z]*`, 'g');

// Scripts in which a word can start at any character: Thai, Lao, Burmese,
// Khmer, Chinese, Japanese and Korean.
const UNSPACED =
  '[\\u0e00-\\u0eff\\u1000-\\u109f\\u1780-\\u17ff\\u3005-\\u3007\\u3041-\\u30ff\\u3400-\\u9fff\\uac00-\\ud7a3\\u{20000}-\\u{323af}]';
const HAS_UNSPACED = new RegExp(UNSPACED, 'u');
const EACH_UNSPACED = new RegExp(UNSPACED, 'gu');
const UNSPACED_GAP = new RegExp(`(${UNSPACED}) (?=${UNSPACED})`, 'gu');
// A letter that folding never leaves, so that no phrase is matched across it. It
// keeps 은혜 from matching "좋은 혜택", and "John 3" from matching "1 John 3".
const GAP_TOKEN = 'ʼ';

/** What turns "John" into one of his letters. The 1 of "8:1 John 3" does not. */
export const LETTER_NUMBER =
  '(?:^|[^\\w:.-]|\\D[:.-])(?:[123](?:st|nd|rd)?|i{1,3}|first|second|third)[ \\xa0]';
const LETTER_OF_JOHN = new RegExp(
  `j(?<=${LETTER_NUMBER}j)(?:ohannes|ohn|oh|o[aã]o|o|hn|n|uan|ean)\\b(?=\\.?\\s*(?:\\d|[ivx]+\\b))`,
  'gi',
);

const LETTER = '[A-Za-zÀ-\\u1fff]';
const BREAK_IN_WORD = new RegExp(
  `[*_-](?<=${LETTER}.)(?:(?<=-) *\\r?\\n[ \\t]*|(?<!-)[*_]{0,2})(?=${LETTER})`,
  'g',
);

// "God's" is one word to the index, and a rare one, so it is quick to look for beside "gods".
const CONTRACTION = new RegExp(
  `['\`‘’‛](?<=${LETTER}.)(?=s\\b|(?<=n.)t\\b)`,
  'gi',
);

const BETWEEN_WORDS = /[^\p{L}\p{N}\p{M}]+/gu;

export const hasUnspacedScript = (text) => HAS_UNSPACED.test(text);
export const splitWords = (folded) =>
  folded.split(BETWEEN_WORDS).filter(Boolean);

function foldRun(run) {
  const words = foldText(run).replace(BETWEEN_WORDS, (gap) =>
    gap === "'" ? gap : ' ',
  );
  return hasUnspacedScript(words)
    ? words
        .replace(UNSPACED_GAP, `$1${GAP_TOKEN}`)
        .replace(EACH_UNSPACED, ' $& ')
    : words;
}

// Only the stretches that SQLite would fold differently are folded here.
const textForm = (text) =>
  text.replace(RUN_TO_FOLD, foldRun).replace(CONTRACTION, GAP_TOKEN);
const markLetters = (text) => text.replace(LETTER_OF_JOHN, `$& ${GAP_TOKEN} `);

/**
 * What the index reads of a long text. A hyphen at a line's end may break one word
 * or join two, so text with that, or with emphasis inside a word, is read both ways.
 */
export function indexedText(text) {
  const mended = text.replace(BREAK_IN_WORD, '');
  return (mended === text ? [text] : [text, mended])
    .map((reading) => markLetters(textForm(reading)))
    .join(` ${GAP_TOKEN} `);
}

/** The FTS5 query for any of a term's phrases. All is quoted, so nothing typed is an operator. */
export function textQuery(phrases) {
  const quoted = phrases.flatMap(({text, isPrefix}) => {
    const form = textForm(text).replace(/"/g, ' ');
    const forms = [form, markLetters(form)];
    if (isPrefix) {
      return forms.map((each) => `"${each}"*`);
    }
    // "the Lord" is also in "the Lord's day".
    return [
      ...forms,
      /[^ʼ][a-z]$/.test(form) ? `${form}${GAP_TOKEN}s` : form,
    ].map((each) => `"${each}"`);
  });
  return [...new Set(quoted)].join(' OR ');
}
