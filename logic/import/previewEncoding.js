import {decodeText} from './decodeText.js';

const BEFORE = 30;
const LENGTH = 90;

/** The words around the first character that depends on `encoding`, or null if it does not fit. */
export function previewEncoding(bytes, encoding) {
  try {
    const text = decodeText(bytes, encoding);
    const from = Math.max(0, text.search(/[^\s -~]/) - BEFORE);
    // On to the start of a word, if one is near.
    const start = from && from + text.substr(from, BEFORE).search(/\s/) + 1;
    const words = Array.from(text.slice(start, start + LENGTH * 2));
    return [
      start > 0 ? '…' : '',
      words.slice(0, LENGTH).join('').replace(/\s+/g, ' ').trim(),
      words.length > LENGTH ? '…' : '',
    ].join('');
  } catch {
    return null;
  }
}
