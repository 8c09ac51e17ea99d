import {nextMarker} from '../common/listMarkers.js';
import {openPackage, skip, SKIP} from '../common/openPackage.js';
import {formattingElements, readLists, readStyles} from './definitions.js';

const BODY = /^word\/document\d*\.xml$/;

/** Paragraphs, runs and tables: what the body, notes, headers and comments are all made of. */
function textElements(writer, {styleOf, lists}) {
  // `look` is the open run's own formatting, and `format` the open paragraph's.
  const state = {look: {}, format: {}, isText: false};
  let paragraphStyle = styleOf();
  let runStyle = paragraphStyle;
  let isInTable = false;
  let isInProperties = false;
  let ruby = null;

  function write(text, font) {
    const look = {...paragraphStyle.look, ...runStyle.look, ...state.look};
    look.isStruck ||= look.isStruckTwice;
    look.font = font ?? look.font;
    writer.write(text, look);
  }

  function endParagraph() {
    const format = {...paragraphStyle.format, ...state.format, isInTable};
    const list = lists.get(format.list);
    if (!format.joinsNext) {
      format.marker = list && nextMarker(list, format.level ?? 0);
      writer.endParagraph(format);
    }
  }

  const character = (text) => () => write(text);
  const joinNext = () => {
    state.format.joinsNext = true;
  };
  const deleted = () => (isInProperties ? joinNext() : SKIP);
  const noStyle = styleOf();

  const elements = {
    ...formattingElements(state),
    p() {
      state.format = {};
      state.look = {};
      paragraphStyle = noStyle;
      return endParagraph;
    },
    pPr() {
      isInProperties = true;
      return () => (isInProperties = false);
    },
    pStyle(attribute) {
      paragraphStyle = styleOf(attribute('val'));
    },
    // A drop cap is stored as a paragraph of its own.
    framePr: (attribute) =>
      /drop|margin/.test(attribute('dropCap')) && joinNext(),
    pBdr() {
      state.isInBorder = true;
      return () => (state.isInBorder = false);
    },
    bottom(attribute) {
      state.format.isRule ||=
        state.isInBorder && !/nil|none/.test(attribute('val'));
    },
    tabs: skip,
    sectPr: skip,
    sdtPr: skip,
    del: deleted,
    moveFrom: deleted,
    r() {
      state.look = {};
      runStyle = noStyle;
    },
    rStyle(attribute) {
      runStyle = styleOf(attribute('val'));
    },
    t() {
      state.isText = true;
      return () => (state.isText = false);
    },
    tab: character('\t'),
    ptab: character('\t'),
    br: character('\n'),
    cr: character('\n'),
    noBreakHyphen: character('-'),
    sym: (attribute) =>
      write(
        String.fromCharCode(parseInt(attribute('char'), 16)),
        attribute('font'),
      ),
    // A reading aid is stored before the word that it stands over.
    ruby: () => () => {
      write(state.reading ? `(${state.reading})` : '');
    },
    rt() {
      ruby = '';
      return () => {
        state.reading = ruby;
        ruby = null;
      };
    },
    oMath: () => writer.leaveOut('equation'),
    den: character('/'),
    sup: character('^'),
    tr: () => writer.endRow,
    tc() {
      const wasInTable = isInTable;
      isInTable = true;
      return () => {
        writer.endCell();
        isInTable = wasInTable;
      };
    },
    txbxContent() {
      const outer = {format: state.format, paragraphStyle, isInTable};
      isInTable = false;
      writer.enter('box');
      return () => {
        writer.leave();
        ({format: state.format, paragraphStyle, isInTable} = outer);
      };
    },
    // The same thing stored twice: the older way is read only if the newer gave nothing.
    AlternateContent() {
      const outer = state.lengthBeforeChoice;
      state.lengthBeforeChoice = writer.length;
      return () => (state.lengthBeforeChoice = outer);
    },
    Fallback: () => writer.length > state.lengthBeforeChoice && SKIP,
    textpath: (attribute) => write(attribute('string') ?? ''),
    graphicData: (attribute) =>
      /picture|chart|diagram/.test(attribute('uri')) &&
      writer.leaveOut('picture'),
    imagedata: (attribute) => attribute('id') && writer.leaveOut('picture'),
    altChunk: () => writer.leaveOut('embedded'),
  };

  function onText(text) {
    if (state.isText && ruby !== null) {
      ruby = (ruby + text).slice(0, 100);
    } else if (state.isText) {
      write(text.includes('\n') ? text.replace(/\r?\n/g, ' ') : text);
    }
  }
  return {elements, onText};
}

/** Reads a .docx file, with its tracked changes accepted. */
export async function read(bytes, writer) {
  const parts = await openPackage(bytes);
  if (!parts.has(BODY)) {
    throw new Error('No document in the package.');
  }
  const {elements, onText} = textElements(writer, {
    styleOf: await readStyles(parts),
    lists: await readLists(parts),
  });

  const noteNumbers = new Map();
  const enter = (kind, number) => {
    writer.enter(kind, number);
    return writer.leave;
  };
  for (const kind of ['footnote', 'endnote']) {
    elements[`${kind}Reference`] = (attribute) => {
      noteNumbers.set(kind + attribute('id'), writer.markNote());
    };
    elements[kind] = (attribute) => {
      const number = noteNumbers.get(kind + attribute('id'));
      return number ? enter('note', number) : SKIP;
    };
  }
  elements.hdr = () => enter('header');
  elements.ftr = elements.hdr;
  elements.comment = () => enter('comment');

  await parts.read(BODY, elements, onText);
  if (noteNumbers.size) {
    await parts.read(/^word\/(foot|end)notes\.xml$/, elements, onText);
  }
  await parts.read(/^word\/header\d*\.xml$/, elements, onText);
  await parts.read(/^word\/(footer\d*|comments)\.xml$/, elements, onText);
  await parts.readProperties(/^docProps\/core\.xml$/, writer);
}
