/* eslint-disable no-control-regex */
import {decodeHTMLStrict} from 'entities/decode';

const LINE_END = /\r\r?\n|[\r\v\f\x85\u2028\u2029]/g;
// Padding, the DOS end-of-file mark, and the marks of files that were joined.
const NOT_TEXT = /[\0\x1A\uFEFF]/g;
// Looking for each in turn takes a tenth of the time of one pattern.
const UNTIDY = [...'\0\v\f\r\x1A\x85\u2028\u2029\uFEFF'];
const ENTITY = /&#?\w{2,32};/g;

// `&lt;` and its like stay, since spelling them out would change the markup.
function spellOut(entity) {
  const character = decodeHTMLStrict(entity);
  return character > '\x7F' ? character : entity;
}

/** The same text whichever system saved it: `\n` line ends and composed accents. */
export function tidyText(text, isMarkdown) {
  const spelled = isMarkdown ? text.replace(ENTITY, spellOut) : text;
  const tidy = UNTIDY.some((character) => spelled.includes(character))
    ? spelled.replace(LINE_END, '\n').replace(NOT_TEXT, '')
    : spelled;
  return tidy.normalize('NFC');
}
