// mammoth's reader, without its front door: that one unzips with no limit on size,
// needs a global TextDecoder, and goes on to make HTML, which is not wanted here.
import docxReader from 'mammoth/lib/docx/docx-reader.js';
import {LIMITS} from '../../../contract/limits.js';
import {decodeText} from '../../decodeText.js';
import {importError, tooManyBytes} from '../../importError.js';
import {listZip, totalOf} from '../../zip/listZip.js';
import {unpackEntry} from '../../zip/unpackEntry.js';
import {documentText} from './documentText.js';

// Several times what the longest manuscript needs; more would exhaust a phone's memory.
const MOST_TAGS = 1_000_000;
// mammoth drops these wrappers together with the text inside them.
const UNREAD_WRAPPER = /<\/?w:(?:fldSimple|dir|bdo)\b[^<>]*>/g;

function refuseTooManyTags(xml) {
  let count = 0;
  for (let at = xml.indexOf('<'); at >= 0; at = xml.indexOf('<', at + 1)) {
    count += 1;
    if (count > MOST_TAGS) {
      throw importError('too_large', 'wordTooComplex');
    }
  }
}

async function openParts(bytes) {
  const archive = {
    size: bytes.length,
    read: ({offset, length}) => bytes.subarray(offset, offset + length),
  };
  const entries = await listZip(archive);
  if (totalOf(entries, 'size') > LIMITS.importUnpackedBytes) {
    throw tooManyBytes('unpackedTooLarge', LIMITS.importUnpackedBytes);
  }
  const parts = new Map(entries.map((entry) => [entry.name, entry]));
  return {
    exists: (name) => parts.has(name),
    async read(name) {
      const xml = decodeText(await unpackEntry(archive, parts.get(name)));
      refuseTooManyTags(xml);
      return xml.replace(UNREAD_WRAPPER, '');
    },
  };
}

/** The text of a .docx file, with its tracked changes accepted. */
export async function readWordText(bytes) {
  try {
    const {value} = await docxReader.read(await openParts(bytes));
    return documentText(value);
  } catch (error) {
    throw error.code === 'too_large'
      ? error
      : importError('unreadable', 'damagedWord');
  }
}
