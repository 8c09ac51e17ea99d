import {viewOf} from '../../zip/listZip.js';
import {decodeCodePage} from '../common/codePages.js';

// The offsets are those of Microsoft's [MS-CFB] and [MS-OLEPS].
const LAST_SECTOR = 0xfffffffa;
const ENTRY_LENGTH = 128;
const SMALL_SECTOR = 64;
const SMALLEST_FULL_STREAM = 4096;
const PROPERTIES = {2: 'title', 3: 'subject', 4: 'author', 5: 'keywords'};
const CODE_PAGE = 1;
const CREATED = 12;
const MS_FROM_1601_TO_1970 = 11_644_473_600_000;

/** Little-endian numbers in `bytes`. A read past the end throws. */
export function numbersIn(bytes) {
  const view = viewOf(bytes);
  return {
    bytes,
    u8: (at) => view.getUint8(at),
    u16: (at) => view.getUint16(at, true),
    u32: (at) => view.getUint32(at, true),
    utf16: (at, count) =>
      decodeCodePage(bytes.subarray(at, at + count * 2), 1200),
  };
}

export const times = (count, make) => {
  const made = [];
  while (made.length < count) {
    made.push(make(made.length));
  }
  return made;
};

function joinSectors(bytes, sectors, size) {
  const joined = new Uint8Array(sectors.length * size);
  sectors.forEach((sector, index) => {
    if (sector * size >= bytes.length) {
      throw new Error('A sector lies past the end.');
    }
    joined.set(
      bytes.subarray(sector * size, (sector + 1) * size),
      index * size,
    );
  });
  return numbersIn(joined);
}

function readChain(bytes, size, first, next) {
  const sectors = [];
  for (let sector = first; sector < LAST_SECTOR; sector = next(sector)) {
    if (sectors.push(sector) > bytes.length / size + 1) {
      throw new Error('A chain of sectors loops.');
    }
  }
  return joinSectors(bytes, sectors, size);
}

/** The little file system inside a .doc. Gives a stream at its top by name, or undefined. */
export function openCompoundFile(bytes) {
  const header = numbersIn(bytes);
  const size = 2 ** header.u16(30);
  if (header.u32(0) !== 0xe011cfd0 || (size !== 512 && size !== 4096)) {
    throw new Error('Not a compound file.');
  }
  const body = bytes.subarray(size);
  const perSector = size / 4 - 1;
  const more =
    header.u32(72) &&
    readChain(body, size, header.u32(68), (sector) =>
      header.u32((sector + 2) * size - 4),
    );
  const tableSectors = times(header.u32(44), (index) =>
    index < 109
      ? header.u32(76 + index * 4)
      : more.u32((index - 109 + Math.floor((index - 109) / perSector)) * 4),
  );
  const table = joinSectors(body, tableSectors, size);
  const chain = (first) =>
    readChain(body, size, first, (sector) => table.u32(sector * 4));
  const directory = chain(header.u32(48));

  // A document inside this one has streams of the same names, further down the tree.
  const entries = new Map();
  const ids = new Set([directory.u32(76)]);
  for (const id of ids) {
    const at = id * ENTRY_LENGTH;
    if (id < LAST_SECTOR) {
      entries.set(directory.utf16(at, directory.u16(at + 64) / 2 - 1), at);
      ids.add(directory.u32(at + 68)).add(directory.u32(at + 72));
    }
  }

  function smallChain(first) {
    const smallTable = chain(header.u32(60));
    return readChain(
      chain(directory.u32(116)).bytes,
      SMALL_SECTOR,
      first,
      (sector) => smallTable.u32(sector * 4),
    );
  }

  return (name) => {
    const at = entries.get(name);
    if (at === undefined) {
      return undefined;
    }
    const isSmall = directory.u32(at + 120) < SMALLEST_FULL_STREAM;
    return (isSmall ? smallChain : chain)(directory.u32(at + 116));
  };
}

/** Hands the title, author and the like in a SummaryInformation stream to `writer`. */
export function readSummary(summary, writer) {
  const start = summary.u32(44);
  const places = new Map(
    times(summary.u32(start + 4), (index) => [
      summary.u32(start + 8 + index * 8),
      start + summary.u32(start + 12 + index * 8) + 4,
    ]),
  );
  const codePage = places.has(CODE_PAGE) && summary.u16(places.get(CODE_PAGE));
  for (const [id, at] of places) {
    if (PROPERTIES[id]) {
      const stored = summary.bytes.subarray(at + 4, at + 4 + summary.u32(at));
      writer.setProperty(
        PROPERTIES[id],
        decodeCodePage(stored, codePage).split('\0', 1)[0],
      );
    } else if (id === CREATED && summary.u32(at + 4)) {
      const ms =
        (summary.u32(at + 4) * 2 ** 32) / 10_000 - MS_FROM_1601_TO_1970;
      writer.setProperty('created', new Date(ms).toISOString());
    }
  }
}
