import {foldText} from './foldText.js';

// The two forms in which text is indexed. A query is put in the same form as
// the text that it is compared with.

/** What comes between the words of a short field. */
export const SEPARATOR =
  /[\0-\x20!"(),\-./:;?[\]{}\x7f-\xa1«·»¿\u05be\u2000-\u206f\u3000-\u3003\u3008-\u3011]/;
const SEPARATORS = new RegExp(`${SEPARATOR.source}+`, 'g');

/**
 * For short fields, which are matched anywhere: folded, with one space between
 * words and no apostrophes, since few people type the one in "St Mary's".
 */
export const fieldForm = (text) =>
  foldText(text).replace(/'/g, '').replace(SEPARATORS, ' ').trim();

// What SQLite's tokenizer folds just as foldText does: ASCII, nearly all of
// Latin-1's letters, dashes, quotation marks, bullets and the ellipsis.
const PLAIN = '\\x01-\\x7f\\xa0-\\xa7«»·¿À-ÅÇ-×Ù-Þà-åç-÷ù-ÿ\\u2010-\\u2027';
const NOT_PLAIN = new RegExp(`[^${PLAIN}]`);
const RUN_TO_FOLD = new RegExp(`[^${PLAIN}][^A-Za-z]*`, 'g');

// Scripts in which a word can start at any character: Thai, Lao, Burmese,
// Khmer, Chinese, Japanese and Korean.
const UNSPACED =
  '[\\u0e00-\\u0eff\\u1000-\\u109f\\u1780-\\u17ff\\u3005-\\u3007\\u3041-\\u30ff\\u3400-\\u9fff\\uac00-\\ud7a3\\u{20000}-\\u{323af}]';
const HAS_UNSPACED = new RegExp(UNSPACED, 'u');
const EACH_UNSPACED = new RegExp(UNSPACED, 'gu');
const UNSPACED_GAP = new RegExp(`(${UNSPACED}) (?=${UNSPACED})`, 'gu');
// A letter that folding never leaves. It keeps 은혜 from matching "좋은 혜택".
const GAP_TOKEN = 'ʼ';

const WORD_CHARACTER = /[\p{L}\p{N}\p{M}]/u;
const BETWEEN_WORDS = /[^\p{L}\p{N}\p{M}]+/gu;

export const hasUnspacedScript = (text) => HAS_UNSPACED.test(text);
export const hasWordCharacter = (text) => WORD_CHARACTER.test(text);
export const splitWords = (folded) =>
  folded.split(BETWEEN_WORDS).filter(Boolean);

/** Whether `textForm` would change what the tokenizer makes of this text. */
export const needsFolding = (text) => NOT_PLAIN.test(text);

function foldRun(run) {
  const words = foldText(run).replace(BETWEEN_WORDS, ' ');
  return hasUnspacedScript(words)
    ? words
        .replace(UNSPACED_GAP, `$1${GAP_TOKEN}`)
        .replace(EACH_UNSPACED, ' $& ')
    : words;
}

/** For the full-text index. Only the stretches that need it are folded. */
export const textForm = (text) => text.replace(RUN_TO_FOLD, foldRun);
