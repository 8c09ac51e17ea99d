import {LIMITS} from '../contract/limits.js';
import {formatCount} from '../wording/index.js';
import {importError, tooManyBytes} from './importError.js';

const KINDS = new Map([
  ['txt', 'text'],
  ['text', 'text'],
  ['md', 'markdown'],
  ['markdown', 'markdown'],
  ['docx', 'word'],
]);
const ADVICE = new Map([
  ['doc', 'oldWord'],
  ['pages', 'pages'],
  ['pdf', 'pdf'],
  ['rtf', 'otherProcessor'],
  ['odt', 'otherProcessor'],
  ['wpd', 'otherProcessor'],
  ['wps', 'otherProcessor'],
  ['gdoc', 'googleDoc'],
  ['zip', 'innerZip'],
]);
// Renaming a file does not convert it, and these would pass for text.
const SIGNATURES = [
  ['%PDF-', 'pdf'],
  ['{\\rtf', 'otherProcessor'],
  ['\xD0\xCF\x11\xE0', 'oldOrLockedWord'],
];
const SYSTEM_FILE =
  /(^|\/)(\.(?!\.?\/)|~\$|__MACOSX\/|(Thumbs\.db|desktop\.ini|Icon\r)$)|\/$/i;
// No encoding spends more on a letter and its accent.
const MOST_BYTES_PER_CHARACTER = 8;

const extensionOf = (path) => /\.(\w+)$/.exec(path)?.[1].toLowerCase();

export const baseName = (path) => path.slice(path.lastIndexOf('/') + 1);

export const isZip = (path) => extensionOf(path) === 'zip';

/** Folders, hidden files and Word's lock files: nothing that anyone wrote. */
export const isSystemFile = (path) => SYSTEM_FILE.test(path);

export const manuscriptTooLong = () =>
  importError('too_large', 'tooLong', {limit: formatCount(LIMITS.manuscript)});

/** 'text', 'markdown' or 'word'. Throws for a file that need not be opened to be refused. */
export function checkFile({name, size}) {
  const extension = extensionOf(name);
  const kind = KINDS.get(extension);
  if (!kind) {
    throw importError('unsupported_type', ADVICE.get(extension) ?? 'otherType');
  }
  if (size > LIMITS.importFileBytes) {
    throw tooManyBytes('fileTooLarge', LIMITS.importFileBytes);
  }
  if (kind !== 'word' && size > LIMITS.manuscript * MOST_BYTES_PER_CHARACTER) {
    throw manuscriptTooLong();
  }
  if (size === 0) {
    throw importError('empty', 'empty');
  }
  return kind;
}

export function refuseRenamedFile(bytes, kind) {
  const start = String.fromCharCode(...bytes.subarray(0, 5));
  const advice = SIGNATURES.find(([mark]) => start.startsWith(mark))?.[1];
  if (advice || (kind !== 'word' && start.startsWith('PK\x03\x04'))) {
    throw importError('unsupported_type', advice ?? 'notText');
  }
}
