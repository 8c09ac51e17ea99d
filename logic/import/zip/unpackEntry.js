import {crc32} from '@exodus/bytes/crc.js';
import {Inflate, inflateSync} from 'fflate';
import {importError} from '../importError.js';
import {viewOf} from './listZip.js';

const HEADER_LENGTH = 30;
const STORED = 0;
const DEFLATED = 8;
// Deflate expands about 1,000 times at most, so one step overshoots by 16 MB at most.
const STEP = 16 * 1024;

const damagedEntry = () => importError('unreadable', 'damagedEntry');

function inflateInSteps(packed, size) {
  const bytes = new Uint8Array(size);
  let filled = 0;
  const inflater = new Inflate((chunk) => {
    // Throws as soon as the entry outgrows the size that it declared.
    bytes.set(chunk, filled);
    filled += chunk.length;
  });
  for (let at = 0; at < packed.length; at += STEP) {
    inflater.push(packed.subarray(at, at + STEP), at + STEP >= packed.length);
  }
  return bytes.subarray(0, filled);
}

function inflate(packed, size) {
  try {
    // One step needs no working buffers. The spare byte shows an entry that is too long.
    return packed.length > STEP
      ? inflateInSteps(packed, size)
      : inflateSync(packed, {out: new Uint8Array(size + 1)});
  } catch {
    throw damagedEntry();
  }
}

/** The bytes of one of listZip's entries, whose `size` the caller has accepted. */
export async function unpackEntry(archive, entry) {
  const {offset, packedSize, size, method} = entry;
  if (entry.isLocked) {
    throw importError('unreadable', 'lockedZip');
  }
  if (method !== STORED && method !== DEFLATED) {
    throw importError('unreadable', 'zipMethod');
  }
  const isPlausible =
    offset + HEADER_LENGTH + packedSize <= archive.size &&
    packedSize <= size * 2 + STEP;
  if (!isPlausible) {
    throw damagedEntry();
  }
  const header = viewOf(await archive.read({offset, length: HEADER_LENGTH}));
  const packed = await archive.read({
    offset:
      offset +
      HEADER_LENGTH +
      header.getUint16(26, true) +
      header.getUint16(28, true),
    length: packedSize,
  });
  const bytes = method === STORED ? packed : inflate(packed, size);
  if (bytes.length !== size || crc32(bytes) !== entry.checksum) {
    throw damagedEntry();
  }
  return bytes;
}
