import crc32 from 'crc-32';
import {Inflate, inflateSync} from 'fflate';
import {createPause} from '../createPause.js';
import {importError} from '../importError.js';
import {viewOf} from './listZip.js';

const HEADER_LENGTH = 30;
const STORED = 0;
const DEFLATED = 8;
// Deflate expands about 1,000 times at most, so one step makes 4 MB at most.
const STEP = 4 * 1024;
const PIECE = 64 * 1024;
const SMALL_ENTRY = 256 * 1024;

const damagedEntry = () => importError('unreadable', 'damagedEntry');

function* inflateInSteps(packed, size) {
  try {
    if (size <= SMALL_ENTRY && packed.length <= STEP * 8) {
      // This needs no working buffers. The spare byte shows an entry that is too long.
      yield inflateSync(packed, {out: new Uint8Array(size + 1)});
      return;
    }
    const chunks = [];
    const inflater = new Inflate((chunk) => chunks.push(chunk));
    for (let at = 0; at < packed.length; at += STEP) {
      inflater.push(packed.subarray(at, at + STEP), at + STEP >= packed.length);
      yield* chunks.splice(0);
    }
  } catch {
    throw damagedEntry();
  }
}

/** Hands `take` the bytes of one of listZip's entries, a piece at a time. */
export async function unpackInSteps(archive, entry, take) {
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
  const chunks = method === STORED ? [packed] : inflateInSteps(packed, size);
  let filled = 0;
  let checksum = 0;
  for (const chunk of chunks) {
    if (filled + chunk.length > size) {
      throw damagedEntry();
    }
    for (let at = 0; at < chunk.length; at += PIECE) {
      const piece = chunk.subarray(at, at + PIECE);
      checksum = crc32.buf(piece, checksum);
      await take(piece, filled + at);
    }
    filled += chunk.length;
  }
  if (filled !== size || checksum !== entry.checksum) {
    throw damagedEntry();
  }
}

/** The whole of an entry whose `size` the caller has accepted. */
export async function unpackEntry(archive, entry) {
  const bytes = new Uint8Array(entry.size);
  const pause = createPause();
  await unpackInSteps(archive, entry, (piece, at) => {
    bytes.set(piece, at);
    return pause();
  });
  return bytes;
}
