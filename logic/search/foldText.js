const NEEDS_MORE_THAN_CASE = /[^\0-_a-\x7f]/;
// Anything but ASCII, dashes, curly quotation marks and bullets.
const MAY_DECOMPOSE = /[^\0-\x7f\u2012-\u2015\u2018-\u2022]/;
const APOSTROPHES = /[‘’‛′ʼʻ`´᾽᾿]/g;
// Latin and Greek accents, Hebrew and Arabic points, and invisible joiners.
const MARKS =
  // eslint-disable-next-line no-misleading-character-class -- each is dropped alone
  /[\u0300-\u036f\u0591-\u05bd\u05bf\u05c1\u05c2\u05c4\u05c5\u05c7\u064b-\u065f\u0670\u00ad\u200c-\u200f\u2060\ufe0f\ufeff]/g;
// Letters that Unicode does not take apart.
const SPELLINGS = {
  ς: 'σ',
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
};
const RESPELLED = new RegExp(`[${Object.keys(SPELLINGS).join('')}]`, 'g');

/** Whether folding leaves every character where it is, as in most English. */
export const foldsInPlace = (text) => !MAY_DECOMPOSE.test(text);

/** Text without case, accents, breathings, Hebrew points or curly apostrophes. */
export function foldText(text) {
  if (!NEEDS_MORE_THAN_CASE.test(text)) {
    return text.toLowerCase();
  }
  const straight = text.replace(APOSTROPHES, "'");
  if (foldsInPlace(straight)) {
    return straight.toLowerCase();
  }
  return straight
    .normalize('NFKD')
    .replace(MARKS, '')
    .normalize('NFC')
    .toLowerCase()
    .replace(RESPELLED, (letter) => SPELLINGS[letter]);
}

/** Equal for one theme, series, occasion or location however it is typed. */
export const facetKey = (name) => foldText(name).replace(/\s+/g, ' ').trim();
