import {getBOMEncoding, TextDecoder} from '@exodus/bytes/encoding.js';
import {importError} from './importError.js';

/** What a user can choose for a file that is not UTF-8, likeliest first. */
export const ENCODINGS = [
  'windows-1252',
  'macintosh',
  'windows-1250',
  'windows-1251',
  'windows-1253',
  'windows-1254',
  'windows-1255',
  'windows-1256',
  'windows-1257',
  'windows-1258',
  'windows-874',
  'euc-kr',
  'gb18030',
  'big5',
  'shift_jis',
  'utf-16le',
  'utf-16be',
];

// Unmarked UTF-16 is often valid UTF-8, with a control character beside each letter.
// eslint-disable-next-line no-control-regex
const GARBLED = /[\0-\x08\x0E][^\0][\0-\x08\x0E]/;

/** By the byte-order mark, or else `encoding`, or else UTF-8. Never a guess. */
export function decodeText(bytes, encoding) {
  const marked = getBOMEncoding(bytes);
  try {
    const label = marked ?? encoding ?? 'utf-8';
    const text = new TextDecoder(label, {fatal: true}).decode(bytes);
    if (!GARBLED.test(text)) {
      return text;
    }
  } catch {
    // Refused below, as garbled text is.
  }
  throw marked
    ? importError('unreadable', 'damagedText')
    : importError('encoding_unknown', 'encoding');
}
