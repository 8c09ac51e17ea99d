import {LIMITS} from '../../../contract/limits.js';
import {createPause} from '../../createPause.js';
import {manuscriptTooLong} from '../../fileKinds.js';
import {importError} from '../../importError.js';
import {decodeCodePage} from '../common/codePages.js';
import {asLevel, nextMarker} from '../common/listMarkers.js';
import {openCompoundFile, readSummary, times} from './compoundFile.js';
import {
  findPlace,
  formatAt,
  lookAt,
  readFontNames,
  readLists,
  readStyles,
} from './formatting.js';

// The offsets are those of Microsoft's [MS-DOC], whose names are in brackets.
const FIRST_VERSION = 0xc0;
const ONE_BYTE_TEXT = 0x40000000;
// The text is one row of characters, with these parts in this order.
const STORIES = [
  'body',
  'footnotes',
  'headers',
  'macros',
  'comments',
  'endnotes',
  'boxes',
  'headerBoxes',
];
const TOGGLES = ['isBold', 'isItalic', 'isStruck', 'isHidden', 'isDeleted'];
const AS_IN_STYLE = 0x80;
/* eslint-disable no-control-regex */
const PARAGRAPH_END = /[\r\x07\f]/g;
const CONTROL_OR_WORDS = /[\0-\x08\v-\x1F]|[^\0-\x08\v-\x1F]+/g;
/* eslint-enable no-control-regex */
const CHARACTERS = {'\v': '\n', '\x0E': '\n', '\x1E': '-'};

function openFile(stream) {
  const main = stream('WordDocument');
  const hasFlag = (flag) => Math.floor(main.u16(10) / flag) % 2 === 1;
  if (hasFlag(0x100)) {
    throw importError('unreadable', 'locked');
  }
  if (main.u16(2) < FIRST_VERSION) {
    throw importError('unsupported_type', 'earlyWord');
  }
  const stories = {};
  let to = 0;
  STORIES.forEach((name, index) => {
    stories[name] = {from: to, to: (to += main.u32(0x4c + index * 4))};
  });
  return {
    main,
    stories,
    table: stream(hasFlag(0x200) ? '1Table' : '0Table'),
    part: (at) => ({at: main.u32(at), length: main.u32(at + 4)}),
  };
}

/** The stretches of the file that hold the text [Clx]. */
function readPieces({main, table, part}) {
  let {at} = part(0x1a2);
  while (table.u8(at) === 1) {
    at += 3 + table.u16(at + 1);
  }
  const count = (table.u32(at + 1) - 4) / 12;
  const starts = times(count + 1, (index) => table.u32(at + 5 + index * 4));
  if (starts.some((start, index) => start < starts[index - 1])) {
    throw new Error('The pieces are out of order.');
  }
  return times(count, (index) => {
    const stored = table.u32(at + 5 + (count + 1) * 4 + index * 8 + 2);
    const width = stored >= ONE_BYTE_TEXT ? 1 : 2;
    const place = width === 1 ? (stored - ONE_BYTE_TEXT) / 2 : stored;
    const [from, to] = [starts[index], starts[index + 1]];
    const end = place + (to - from) * width;
    if (end > main.bytes.length) {
      throw new Error('A piece lies past the end.');
    }
    if (to > LIMITS.manuscript * 4) {
      throw manuscriptTooLong();
    }
    const text = decodeCodePage(
      main.bytes.subarray(place, end),
      width === 1 ? 1252 : 1200,
    );
    return {from, to, place, width, text: text.padStart(to - from, '\0')};
  });
}

/** Each note's `{from, to}`, by where its mark is [PlcffndRef, PlcffndTxt]. */
function findNotes({table, part}, offset, story) {
  const [marks, texts] = [part(offset), part(offset + 8)];
  const startOf = (index) => story.from + table.u32(texts.at + index * 4);
  return times((marks.length - 4) / 6, (index) => [
    table.u32(marks.at + index * 4),
    {from: startOf(index), to: startOf(index + 1)},
  ]);
}

function createStoryReader(file, writer) {
  const pieces = readPieces(file);
  const text = pieces.map((piece) => piece.text).join('');
  const [styleOf, fonts, lists] = [
    readStyles(file),
    readFontNames(file),
    readLists(file),
  ];
  const notes = new Map([
    ...findNotes(file, 0xaa, file.stories.footnotes),
    ...findNotes(file, 0x20a, file.stories.endnotes),
  ]);
  const markedNotes = [];
  const pause = createPause();
  // For each open field, whether its instruction is still going on.
  let fields = [];

  function locate(at) {
    const piece =
      pieces[findPlace(pieces.length, (index) => pieces[index].from, at)];
    return {piece, place: piece.place + (at - piece.from) * piece.width};
  }

  function wholeLook(own, paragraphLook) {
    const inherited = Object.assign({}, paragraphLook, styleOf(own.style).look);
    const look = Object.assign({}, inherited, own);
    for (const name of TOGGLES) {
      const inStyle = inherited[name] % 2 === 1;
      look[name] =
        own[name] < AS_IN_STYLE
          ? own[name] === 1
          : inStyle !== own[name] > AS_IN_STYLE;
    }
    look.isRaised = look.position === 1;
    look.font = fonts[look.symbol ? look.symbol % 0x10000 : look.fontNumber];
    return look;
  }

  function writeRun(from, to, look) {
    let next = from;
    for (const words of text.slice(from, to).match(CONTROL_OR_WORDS) ?? []) {
      const at = next;
      next += words.length;
      if (words === '\x13') {
        fields.push(true);
      } else if (words === '\x14' || words === '\x15') {
        fields.splice(-1, 1, ...(words === '\x14' ? [false] : []));
      } else if (look.isDeleted || fields.includes(true)) {
        continue;
      } else if (notes.has(at)) {
        markedNotes.push([writer.markNote(), notes.get(at)]);
      } else if (words === '\x01') {
        writer.leaveOut('picture');
      } else if (look.symbol) {
        writer.write(
          String.fromCharCode(look.symbol / 0x10000).repeat(words.length),
          look,
        );
      } else {
        writer.write(CHARACTERS[words] ?? words, look);
      }
    }
  }

  function endParagraph(format, mark) {
    const list = mark !== '\f' && lists[format.list - 1];
    const level = asLevel(format.level);
    if (format.endsRow || (mark === '\x07' && format.isStoredApart)) {
      writer.endRow();
      return;
    }
    const marker = list ? nextMarker(list, level) : '';
    writer.endParagraph(Object.assign(format, {level, marker}));
    if (mark === '\x07' || format.endsInnerCell) {
      writer.endCell();
    }
  }

  async function readStory({from, to}) {
    if (to > text.length) {
      throw new Error('The text is cut short.');
    }
    fields = [];
    for (let at = from; at < to;) {
      PARAGRAPH_END.lastIndex = at;
      const last = Math.min(PARAGRAPH_END.exec(text)?.index ?? to, to - 1);
      const own = formatAt(file, locate(last).place);
      const style = styleOf(own.style);
      let look;
      while (at <= last) {
        const {piece, place} = locate(at);
        const run = lookAt(file, place);
        const end = Math.min(
          at + Math.ceil((run.end - place) / piece.width),
          piece.to,
          last + 1,
        );
        look = wholeLook(run.look, style.look);
        writeRun(at, end, look);
        at = end;
        await pause();
      }
      // A drop cap is stored as a paragraph of its own.
      if (text[last] === '\x07' || !(own.dropCap % 8 || look.isDeleted)) {
        endParagraph(Object.assign({}, style.format, own), text[last]);
      }
    }
  }
  return {readStory, markedNotes};
}

/** Reads a Word 97 to 2003 file, with its tracked changes accepted. */
export async function read(bytes, writer) {
  const stream = openCompoundFile(bytes);
  if (stream('EncryptionInfo')) {
    throw importError('unreadable', 'locked');
  }
  const file = openFile(stream);
  const {body, boxes, headers, headerBoxes, comments} = file.stories;
  const {readStory, markedNotes} = createStoryReader(file, writer);
  async function readApart(story, kind, number) {
    if (story.from < story.to) {
      writer.enter(kind, number);
      await readStory(story);
      writer.leave();
    }
  }

  await readStory(body);
  await readApart(boxes, 'box');
  for (const [number, note] of markedNotes.splice(0)) {
    await readApart(note, 'note', number);
  }
  await readApart(headers, 'header');
  await readApart(headerBoxes, 'header');
  await readApart(comments, 'comment');
  const summary = stream('\x05SummaryInformation');
  if (summary) {
    readSummary(summary, writer);
  }
}
