import {readableText} from '../common/createParagraph.js';
import {formatOfStyle} from '../common/createWriter.js';
import {asLevel} from '../common/listMarkers.js';
import {scanRtf} from './scanRtf.js';

// The words are those of Microsoft's RTF specification, version 1.9.1.
const CHARACTERS = {
  tab: '\t',
  line: '\n',
  emdash: '—',
  endash: '–',
  bullet: '•',
  lquote: '‘',
  rquote: '’',
  ldblquote: '“',
  rdblquote: '”',
  emspace: ' ',
  enspace: ' ',
  qmspace: ' ',
  '~': '\xA0',
  _: '-',
};
const TOGGLES = {
  b: 'isBold',
  i: 'isItalic',
  strike: 'isStruck',
  striked: 'isStruck',
  v: 'isHidden',
  super: 'isRaised',
  deleted: 'isDeleted',
};
const CHARACTER_SETS = {
  77: 10000,
  128: 932,
  129: 949,
  134: 936,
  136: 950,
  161: 1253,
  162: 1254,
  163: 1258,
  177: 1255,
  178: 1256,
  186: 1257,
  204: 1251,
  222: 874,
  238: 1250,
};
const SKIPPED =
  'colortbl listtable listoverridetable revtbl fldinst nonshppict shprslt sp xe tc nonesttables pn mmathPict';
const HEADERS = 'header headerl headerr headerf footer footerl footerr footerf';
const LONGEST_NAME = 1000;

const each = (words, makeHandler) =>
  Object.fromEntries(words.map((word) => [word, makeHandler(word)]));

/** Sends the rest of a group's text to `take`, in place of the manuscript. */
function gather(group, take) {
  let gathered = '';
  group.sink = (text) => {
    gathered = (gathered + text).slice(0, LONGEST_NAME);
  };
  group.onEnd = () => take(gathered);
}

/** The words of the file's opening tables, which fill in `file`. */
function definitionWords(file, writer) {
  // Each entry of the font table and the style sheet ends with its name and a semicolon.
  function readNames(group, take) {
    let name = '';
    group.isDefinition = true;
    group.sink = (text, entry) => {
      name = (name + text).slice(-LONGEST_NAME);
      if (name.includes(';')) {
        take(name.split(/[;,]/)[0].trim(), entry);
        name = '';
      }
    };
  }
  const fontOf = ({fontNumber}) => file.fonts.get(fontNumber) ?? {};
  const datePart = (part) => (group, number) => {
    if (group.date) {
      group.date[part] = String(number).padStart(2, '0');
    }
  };
  return {
    ansicpg(group, page) {
      file.codePage = page;
      group.codePage = page;
    },
    mac(group) {
      file.codePage = 10000;
      group.codePage = 10000;
    },
    deff: (group, number) => (file.defaultFont = number),
    fonttbl(group) {
      group.isFontTable = true;
      readNames(group, (name, entry) => (fontOf(entry).name = name));
    },
    fcharset: (group, set) => (fontOf(group).codePage = CHARACTER_SETS[set]),
    cpg: (group, page) => (fontOf(group).codePage = page),
    stylesheet: (group) =>
      readNames(group, (name, {format}) =>
        file.styles.set(format.style, formatOfStyle(name)),
      ),
    info: (group) => gather(group, () => {}),
    ...each(
      ['title', 'subject', 'author', 'keywords'],
      (name) => (group) =>
        gather(group, (text) => writer.setProperty(name, text)),
    ),
    creatim(group) {
      const date = [];
      group.date = date;
      group.onEnd = () =>
        date[0] > 1900 && writer.setProperty('created', date.join('-'));
    },
    yr: datePart(0),
    mo: datePart(1),
    dy: datePart(2),
  };
}

function textWords(file, writer, write) {
  let marker;

  const setLook = (group, changes) =>
    (group.look = Object.assign({}, group.look, changes));
  const setFormat = (group, changes) =>
    (group.format = Object.assign({}, group.format, changes));

  function setFont(group, number) {
    if (group.isFontTable) {
      file.fonts.set(number, {});
    }
    const {name, codePage} = file.fonts.get(number) ?? {};
    group.fontNumber = number;
    // Symbol's bytes are places in the font, which Western text keeps as they are.
    group.codePage = /^symbol|dings/i.test(name)
      ? 1252
      : (codePage ?? file.codePage);
    setLook(group, {font: name});
  }

  function endParagraph({sink, format, look}) {
    if (!sink && !format.isDropCap && !look.isDeleted) {
      writer.endParagraph(
        Object.assign({}, file.styles.get(format.style), format, {marker}),
      );
      marker = undefined;
    }
  }

  function endCell(group) {
    setFormat(group, {isInTable: true});
    endParagraph(group);
    writer.endCell();
  }

  function apart(group, kind, number) {
    const outerMarker = marker;
    marker = undefined;
    writer.enter(kind, number);
    Object.assign(group, {look: {}, format: {}, sink: null});
    group.onEnd = () => {
      writer.leave();
      marker = outerMarker;
    };
  }

  // The file holds each item's number as it was shown.
  const readMarker = (group) =>
    gather(group, (text) => {
      const shown = text.trim();
      marker =
        shown && (/[0-9A-Za-z]/.test(shown) && shown !== 'o' ? shown : '-');
    });
  const leaveOut = (kind) => (group) => {
    writer.leaveOut(kind);
    group.isSkipped = true;
  };
  const readOn = () => {};

  return {
    ...each(
      Object.keys(CHARACTERS),
      (word) => (group) =>
        write({...group, look: {...group.look, font: null}}, CHARACTERS[word]),
    ),
    ...each(
      Object.keys(TOGGLES),
      (word) => (group, number) =>
        setLook(group, {[TOGGLES[word]]: number !== 0}),
    ),
    ...each(SKIPPED.split(' '), () => (group) => (group.isSkipped = true)),
    ...each(HEADERS.split(' '), () => (group) => apart(group, 'header')),
    ...each(['par', 'sect', 'page', '\n', '\r'], () => endParagraph),
    ...each(['*', 'shpinst', 'nesttableprops', 'do'], () => readOn),
    nosupersub: (group) => setLook(group, {isRaised: false}),
    f: setFont,
    plain(group) {
      group.look = {};
      if (!group.isDefinition) {
        setFont(group, file.defaultFont);
      }
    },
    pard: (group) => (group.format = {}),
    s: (group, style) => setFormat(group, {style}),
    ilvl: (group, level) =>
      setFormat(group, {
        level: asLevel(level),
      }),
    intbl: (group) => setFormat(group, {isInTable: true}),
    dropcapli: (group) => setFormat(group, {isDropCap: true}),
    cell: endCell,
    nestcell: endCell,
    row: writer.endRow,
    nestrow: writer.endRow,
    listtext: readMarker,
    pntext: readMarker,
    footnote: (group) => apart(group, 'note', writer.markNote()),
    annotation: (group) => apart(group, 'comment'),
    shptxt: (group) => apart(group, 'box'),
    dptxbxtext: (group) => apart(group, 'box'),
    pict: leaveOut('picture'),
    shppict: leaveOut('picture'),
    mmath: () => writer.leaveOut('equation'),
    moMath: readOn,
    moMathPara: readOn,
  };
}

/** Reads a Rich Text file, with its tracked changes accepted. */
export async function read(bytes, writer) {
  const file = {fonts: new Map(), styles: new Map(), codePage: 1252};

  function onText(group, text) {
    if (group.sink) {
      group.sink(readableText(text, group.look.font), group);
    } else if (!group.look.isDeleted) {
      writer.write(text, group.look);
    }
  }

  const words = new Map(
    Object.entries({
      ...definitionWords(file, writer),
      ...textWords(file, writer, onText),
    }),
  );
  function onWord(group, word, number) {
    const handler = words.get(word);
    if (handler) {
      handler(group, number);
    } else if (group.isOptional) {
      group.isSkipped = true;
    }
  }
  await scanRtf(
    bytes,
    {look: {}, format: {}, codePage: 1252},
    {onWord, onText},
  );
}
