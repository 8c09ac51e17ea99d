import {TextDecoder} from '@exodus/bytes/encoding-lite.js';
import {LIMITS} from '../../contract/limits.js';
import {formatCount} from '../../wording/index.js';
import {importError} from '../importError.js';

// fflate reads an archive only whole or from the front. Reading its directory here
// gives every size before anything is unpacked, and then one entry at a time.
// The offsets are those of PKWARE's APPNOTE, section 4.3.

const END = {signature: 0x06054b50, length: 22, longestComment: 0xffff};
const LOCATOR_64 = {signature: 0x07064b50, length: 20};
const END_64_LENGTH = 56;
const ENTRY = {signature: 0x02014b50, length: 46};
const EXTRA_64 = 1;
const SEE_EXTRA_64 = 0xffffffff;
// Room for the folders and hidden twins that come with the most files allowed.
const LARGEST_DIRECTORY = LIMITS.importFiles * 2000;
const EXTRA_UNICODE_NAME = 0x7075;
// Windows wrote names in the DOS code page. This is 850, which has the accented
// letters of America's 437 in the same places. No text decoder knows either.
const DOS_LETTERS =
  'ÇüéâäàåçêëèïîìÄÅÉæÆôöòûùÿÖÜø£Ø×ƒáíóúñÑªº¿®¬½¼¡«»░▒▓│┤ÁÂÀ©╣║╗╝¢¥┐└┴┬├─┼ãÃ╚╔╩╦╠═╬¤ðÐÊËÈıÍÎÏ┘┌█▄¦Ì▀ÓßÔÒõÕµþÞÚÛÙýÝ¯´\xAD±‗¾¶§÷¸°¨·¹³²■\xA0';
const utf8 = new TextDecoder('utf-8', {fatal: true});

const damagedZip = () => importError('unreadable', 'damagedZip');

export const tooManyFiles = () =>
  importError('too_large', 'tooManyFiles', {
    limit: formatCount(LIMITS.importFiles),
  });

export const viewOf = (bytes) =>
  new DataView(bytes.buffer, bytes.byteOffset, bytes.length);

const uint64 = (view, at) =>
  view.getUint32(at, true) + view.getUint32(at + 4, true) * 2 ** 32;

async function locateDirectory({size, read}) {
  const length = Math.min(
    size,
    LOCATOR_64.length + END.length + END.longestComment,
  );
  const tail = viewOf(await read({offset: size - length, length}));
  let at = length - END.length;
  while (tail.getUint32(at, true) !== END.signature) {
    at -= 1;
  }
  const locator = at - LOCATOR_64.length;
  if (locator < 0 || tail.getUint32(locator, true) !== LOCATOR_64.signature) {
    return {
      offset: tail.getUint32(at + 16, true),
      length: tail.getUint32(at + 12, true),
    };
  }
  const end = viewOf(
    await read({offset: uint64(tail, locator + 8), length: END_64_LENGTH}),
  );
  return {offset: uint64(end, 48), length: uint64(end, 40)};
}

function findExtra(extras, id) {
  const view = viewOf(extras);
  for (let at = 0; at + 4 <= extras.length;) {
    const end = at + 4 + view.getUint16(at + 2, true);
    if (view.getUint16(at, true) === id) {
      return extras.subarray(at + 4, end);
    }
    at = end;
  }
  return extras.subarray(0, 0);
}

function widenSizes(entry, extras) {
  ['size', 'packedSize', 'offset']
    .filter((field) => entry[field] === SEE_EXTRA_64)
    .forEach((field, index) => {
      entry[field] = uint64(viewOf(findExtra(extras, EXTRA_64)), index * 8);
    });
}

// A Mac writes UTF-8 without setting the flag that says so, so the flag is no help.
function readName(name, extras) {
  const unicode = findExtra(extras, EXTRA_UNICODE_NAME).subarray(5);
  try {
    return utf8.decode(unicode.length ? unicode : name);
  } catch {
    return Array.from(
      name,
      (byte) => DOS_LETTERS[byte - 128] ?? String.fromCharCode(byte),
    ).join('');
  }
}

function readEntries(directory) {
  const view = viewOf(directory);
  const entries = [];
  for (let at = 0; at < directory.length;) {
    if (view.getUint32(at, true) !== ENTRY.signature) {
      throw damagedZip();
    }
    const nameEnd = at + ENTRY.length + view.getUint16(at + 28, true);
    const extrasEnd = nameEnd + view.getUint16(at + 30, true);
    const name = directory.subarray(at + ENTRY.length, nameEnd);
    const extras = directory.subarray(nameEnd, extrasEnd);
    const entry = {
      name: readName(name, extras).replace(/\\/g, '/'),
      isLocked: view.getUint16(at + 8, true) % 2 === 1,
      method: view.getUint16(at + 10, true),
      checksum: view.getInt32(at + 16, true),
      packedSize: view.getUint32(at + 20, true),
      size: view.getUint32(at + 24, true),
      offset: view.getUint32(at + 42, true),
    };
    widenSizes(entry, extras);
    entries.push(entry);
    at = extrasEnd + view.getUint16(at + 32, true);
  }
  return entries;
}

export const totalOf = (entries, field) =>
  entries.reduce((total, entry) => total + entry[field], 0);

/** The entries of `archive`, which is `{size, read({offset, length})}`. Unpacks nothing. */
export async function listZip(archive) {
  try {
    const place = await locateDirectory(archive);
    if (place.offset + place.length > archive.size) {
      throw damagedZip();
    }
    if (place.length > LARGEST_DIRECTORY) {
      throw tooManyFiles();
    }
    const entries = place.length ? readEntries(await archive.read(place)) : [];
    // Entries that share their bytes unpack to far more than the archive could hold.
    if (totalOf(entries, 'packedSize') > archive.size) {
      throw damagedZip();
    }
    return entries;
  } catch (error) {
    // A RangeError is a read past the end of a record.
    throw error.name === 'RangeError' ? damagedZip() : error;
  }
}
