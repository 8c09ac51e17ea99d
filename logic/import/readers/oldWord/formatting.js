import {formatOfStyle} from '../common/createWriter.js';
import {inheritStyles} from '../common/inheritStyles.js';
import {LEVEL_COUNT} from '../common/listMarkers.js';
import {times} from './compoundFile.js';

// The codes and offsets are those of Microsoft's [MS-DOC], whose names are in brackets.
const LOOKS = {
  0x0835: 'isBold',
  0x0836: 'isItalic',
  0x0837: 'isStruck',
  0x2a53: 'isStruck',
  0x083c: 'isHidden',
  0x0800: 'isDeleted',
  0x2a48: 'position',
  0x4a4f: 'fontNumber',
  0x4a30: 'style',
  0x6a09: 'symbol',
};
const FORMATS = {
  0x260a: 'level',
  0x460b: 'list',
  0x2416: 'isInTable',
  0x2417: 'endsRow',
  0x244b: 'endsInnerCell',
  0x244c: 'endsRow',
  0x442c: 'dropCap',
  0x6646: 'isStoredApart',
};
const VALUE_LENGTHS = [1, 1, 2, 4, 2, 2, null, 3];
const TABLE_DEFINITION = 0xd608;
const COUNTING = {
  1: 'upperRoman',
  2: 'lowerRoman',
  3: 'upperLetter',
  4: 'lowerLetter',
  23: 'bullet',
  255: 'none',
};
const PAGE = 512;
const TITLE_STYLE = 62;
const PARAGRAPH_STYLE = 1;
const CHARACTER_STYLE = 2;

/** The settings that `names` lists, out of a row of them [grpprl]. */
function readSettings(stream, from, length, names) {
  const settings = {};
  for (let at = from; at + 2 < from + length;) {
    const code = stream.u16(at);
    const size =
      VALUE_LENGTHS[Math.floor(code / 0x2000)] ??
      (code === TABLE_DEFINITION ? stream.u16(at + 2) : stream.u8(at + 2)) + 1;
    if (names[code]) {
      settings[names[code]] = stream[`u${size * 8}`](at + 2);
    }
    at += 2 + size;
  }
  return settings;
}

/** The last of `count` rising places that is at or before `place`. */
export function findPlace(count, placeAt, place) {
  let low = 0;
  for (let high = count - 1; low < high;) {
    const middle = Math.ceil((low + high) / 2);
    if (placeAt(middle) <= place) {
      low = middle;
    } else {
      high = middle - 1;
    }
  }
  return low;
}

// Formatting is kept in pages [FKP] that an index [PlcBte] finds by place in the file.
function findInPages({main, table}, {at, length}, place) {
  const pageCount = (length - 4) / 8;
  const pageIndex = findPlace(
    pageCount,
    (index) => table.u32(at + index * 4),
    place,
  );
  const page = table.u32(at + (pageCount + 1 + pageIndex) * 4) * PAGE;
  const count = main.u8(page + PAGE - 1);
  const index = findPlace(count, (run) => main.u32(page + run * 4), place);
  const end = main.u32(page + (index + 1) * 4);
  return {page, index, end, offsets: page + (count + 1) * 4};
}

/** The character formatting at a place in the file, and where it ends. */
export function lookAt(file, place) {
  const {main} = file;
  const {page, index, end, offsets} = findInPages(file, file.part(0xfa), place);
  const at = page + main.u8(offsets + index) * 2;
  return {
    look: at === page ? {} : readSettings(main, at + 1, main.u8(at), LOOKS),
    end: end > place ? end : Infinity,
  };
}

/** The formatting of the paragraph whose mark is at a place in the file. */
export function formatAt(file, place) {
  const {main} = file;
  const {page, index, offsets} = findInPages(file, file.part(0x102), place);
  const at = page + main.u8(offsets + index * 13) * 2;
  if (at === page) {
    return {style: 0};
  }
  const [from, length] = main.u8(at)
    ? [at + 1, main.u8(at) * 2 - 1]
    : [at + 2, main.u8(at + 1) * 2];
  return {
    style: main.u16(from),
    ...readSettings(main, from + 2, length - 2, FORMATS),
  };
}

function readStyle(table, at, fixedLength) {
  const builtIn = table.u16(at) % 0x1000;
  const kind = table.u16(at + 2) % 16;
  const letters = table.u16(at + fixedLength);
  // Word's own styles are named in the user's language, but numbered alike everywhere.
  const name =
    builtIn === TITLE_STYLE
      ? 'title'
      : builtIn >= 1 && builtIn <= 9
        ? `heading ${builtIn}`
        : table.utf16(at + fixedLength + 2, letters);
  const style = {
    parent: Math.floor(table.u16(at + 2) / 16),
    format: formatOfStyle(name),
  };
  let next = at + fixedLength + 4 + letters * 2;
  if (kind === PARAGRAPH_STYLE) {
    const length = table.u16(next);
    Object.assign(
      style.format,
      readSettings(table, next + 4, length - 2, FORMATS),
    );
    next += 2 + length + (length % 2);
  }
  if (kind === PARAGRAPH_STYLE || kind === CHARACTER_STYLE) {
    style.look = readSettings(table, next + 2, table.u16(next), LOOKS);
  }
  return style;
}

/** [STSH] */
export function readStyles({table, part}) {
  const start = part(0xa2).at;
  const styles = new Map();
  let at = start + 2 + table.u16(start);
  for (let id = 0; id < table.u16(start + 2); id += 1) {
    if (table.u16(at)) {
      styles.set(id, readStyle(table, at + 2, table.u16(start + 4)));
    }
    at += 2 + table.u16(at);
  }
  return inheritStyles(styles);
}

/** [SttbfFfn] */
export function readFontNames({table, part}) {
  const {at: start, length} = part(0x112);
  let at = start + 4;
  return times(length && table.u16(start), () => {
    const name = table
      .utf16(at + 40, (table.u8(at) - 39) / 2)
      .split('\0', 1)[0];
    at += 1 + table.u8(at);
    return name;
  });
}

/** The lists [PlfLst, PlfLfo] as nextMarker takes them. A paragraph's `list` counts from 1. */
export function readLists({table, part}) {
  const [definitions, uses] = [part(0x2e2), part(0x2ea)];
  if (!definitions.length || !uses.length) {
    return [];
  }
  let at = definitions.at + 2 + table.u16(definitions.at) * 28;
  function readLevel() {
    const text = at + 28 + table.u8(at + 24) + table.u8(at + 25);
    const level = {
      start: table.u32(at),
      format: COUNTING[table.u8(at + 4)] ?? 'decimal',
      template: table
        .utf16(text + 2, table.u16(text))
        .replace(/[^\t-\uFFFF]/g, (code) => `%${code.charCodeAt(0) + 1}`),
    };
    at = text + 2 + table.u16(text) * 2;
    return level;
  }

  const patterns = new Map(
    times(table.u16(definitions.at), (index) => {
      const entry = definitions.at + 2 + index * 28;
      const hasOneLevel = table.u8(entry + 26) % 2;
      const levels = times(hasOneLevel ? 1 : LEVEL_COUNT, readLevel);
      return [table.u32(entry), {levels, counts: []}];
    }),
  );

  at = uses.at + 4 + table.u32(uses.at) * 16;
  return times(table.u32(uses.at), (index) => {
    const entry = uses.at + 4 + index * 16;
    const {levels = [], counts = []} = patterns.get(table.u32(entry)) ?? {};
    const list = {levels: [...levels], counts, restarts: []};
    at += 4;
    times(table.u8(entry + 12), () => {
      const [start, flags] = [table.u32(at), table.u8(at + 4)];
      const level = flags % 16;
      const hasOwnLevel = Math.floor(flags / 32) % 2;
      at += 8;
      if (hasOwnLevel) {
        list.levels[level] = readLevel();
      }
      if (Math.floor(flags / 16) % 2) {
        list.restarts[level] = hasOwnLevel ? list.levels[level].start : start;
      }
    });
    return list;
  });
}
