import {latin1toString} from '@exodus/bytes/single-byte.js';
import {LIMITS} from '../../contract/limits.js';
import {extensionOf, manuscriptTooLong} from '../fileKinds.js';
import {importError, tooManyBytes} from '../importError.js';

/**
 * Every format that can be imported. `load` gives its reader, `read(bytes, writer,
 * encoding)`; plain text needs none. `signature` matches a file's first bytes, and
 * `damaged` names the words for whatever else the reader throws.
 */
export const FORMATS = {
  text: {extensions: ['txt', 'text']},
  markdown: {extensions: ['md', 'markdown']},
  odt: {
    extensions: ['odt'],
    signature: /^PK[^]{28}mimetype[^]*opendocument\.text/,
    damaged: 'damagedDocument',
    load: () => import('./readOdt.js'),
  },
  word: {
    extensions: ['docx'],
    signature: /^PK\x03\x04/, // eslint-disable-line no-control-regex
    damaged: 'damagedWord',
    load: () => import('./word/readWord.js'),
  },
  oldWord: {
    extensions: ['doc'],
    signature: /^\xD0\xCF\x11\xE0/, // eslint-disable-line no-control-regex
    damaged: 'damagedWord',
    load: () => import('./oldWord/readOldWord.js'),
  },
  rtf: {
    extensions: ['rtf'],
    signature: /^(\xEF\xBB\xBF)?\s*\{\\rtf/,
    damaged: 'damagedDocument',
    load: () => import('./rtf/readRtf.js'),
  },
  pdf: {
    extensions: ['pdf'],
    signature: /^%PDF-/,
    damaged: 'damagedPdf',
    load: () => import('./pdf/readPdf.js'),
  },
  html: {
    extensions: ['html', 'htm', 'xhtml'],
    signature: /^(\xEF\xBB\xBF)?\s*<(!doctype html|html)/i,
    damaged: 'damagedDocument',
    load: () => import('./readHtml.js'),
  },
};

const ADVICE = new Map([
  ['pages', 'pages'],
  ['wpd', 'otherProcessor'],
  ['wps', 'otherProcessor'],
  ['gdoc', 'googleDoc'],
  ['zip', 'innerZip'],
  ['json', 'export'],
  ...['csv', 'tsv', 'xlsx', 'xls', 'ods'].map((name) => [name, 'log']),
]);
// No encoding spends more on a letter and its accent.
const MOST_BYTES_PER_CHARACTER = 8;

const findFormat = (test) =>
  Object.keys(FORMATS).find((format) => test(FORMATS[format]));

/** The format that a file is named as. Throws for one that need not be opened to be refused. */
export function checkFile({name, size}) {
  const extension = extensionOf(name);
  const format = findFormat(({extensions}) => extensions.includes(extension));
  if (!format) {
    throw importError('unsupported_type', ADVICE.get(extension) ?? 'otherType');
  }
  if (size > LIMITS.importFileBytes) {
    throw tooManyBytes('fileTooLarge', LIMITS.importFileBytes);
  }
  const isPlainText = !FORMATS[format].load;
  if (isPlainText && size > LIMITS.manuscript * MOST_BYTES_PER_CHARACTER) {
    throw manuscriptTooLong();
  }
  if (size === 0) {
    throw importError('empty', 'empty');
  }
  return format;
}

/** What a file holds, whatever it is `named`: many a ".doc" is RTF or a web page. */
export function formatOf(bytes, named) {
  const start = latin1toString(bytes.subarray(0, 100));
  const found = findFormat(({signature}) => signature?.test(start)) ?? named;
  // Both are ZIPs, and not every .odt says at its start that it is one.
  return found === 'word' && named === 'odt' ? named : found;
}
