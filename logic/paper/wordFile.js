import {
  AlignmentType,
  BorderStyle,
  Document,
  Footer,
  HeadingLevel,
  LevelFormat,
  Packer,
  PageNumber,
  Paragraph,
  Tab,
  TextRun,
} from 'docx';
import {OWN_AUTHOR} from '../import/ownFile.js';
import {distinctLabels} from '../scripture/index.js';
import {mainPassage} from '../sermons/mainPassage.js';
import {printable, readParagraphs} from './paragraphs.js';

// Word measures type in half points, and everything else in twentieths.
const TWIPS = 20;
const STEP = 24 * TWIPS;
const LINE = {style: BorderStyle.SINGLE, size: 6, color: '777777', space: 8};

const headingStyle = (points) => ({
  run: {size: 2 * points, bold: true, color: '000000'},
  paragraph: {keepNext: true, spacing: {before: 240, after: 100}},
});
const STYLES = {
  default: {
    document: {
      run: {font: 'Georgia', size: 24},
      paragraph: {spacing: {after: 160, line: 288, lineRule: 'auto'}},
    },
    title: {run: {size: 44}},
    ...Object.fromEntries(
      [17, 15, 13, 12, 12, 12].map((points, index) => [
        `heading${index + 1}`,
        headingStyle(points),
      ]),
    ),
  },
  paragraphStyles: [
    {id: 'Normal', name: 'Normal', quickFormat: true},
    {
      id: 'Details',
      name: 'Sermon Details',
      basedOn: 'Normal',
      paragraph: {spacing: {after: 0}},
    },
    // Not slanted, which would come back from an import as typed emphasis.
    {
      id: 'Quote',
      name: 'Quote',
      basedOn: 'Normal',
      quickFormat: true,
      paragraph: {indent: {left: STEP, right: STEP}, border: {left: LINE}},
    },
  ],
};

const rule = () => new Paragraph({border: {bottom: LINE}});

const runOf = ({text, isBold, isItalic}) =>
  new TextRun({
    bold: isBold,
    italics: isItalic,
    children: text
      .split(/(\t)/)
      .map((piece) => (piece === '\t' ? new Tab() : piece)),
  });

const runsOf = (lines) =>
  lines.flatMap((spans, index) => [
    ...(index ? [new TextRun({break: 1})] : []),
    ...spans.map(runOf),
  ]);

/** Word counts a list's items itself, so a new list starts wherever the typed numbers do not count on. */
function createLists() {
  const config = [];
  let open = [];
  function numberingOf({marker, level}) {
    if (!marker) {
      open = [];
      return undefined;
    }
    const [, digits, sign] = /^(\d*)(.*)$/.exec(marker);
    const number = digits && Number(digits);
    const last = open[level];
    const countsOn =
      last?.sign === sign && (!digits || last.number + 1 === number);
    const reference = countsOn ? last.reference : `list${config.length}-`;
    if (!countsOn) {
      const levels = Array.from({length: level + 1}, (_, depth) => ({
        level: depth,
        format: digits ? LevelFormat.DECIMAL : LevelFormat.BULLET,
        text: digits ? `%${depth + 1}${sign}` : sign,
        start: digits ? number : 1,
        style: {paragraph: {indent: {left: (depth + 1) * STEP, hanging: STEP}}},
      }));
      config.push({reference, levels});
    }
    open.length = level;
    open.push({reference, number, sign});
    return {reference, level};
  }
  return {config, numberingOf};
}

function paragraphOf(paragraph, numbering) {
  const {kind, level, isQuoted, lines} = paragraph;
  if (kind === 'rule') {
    return rule();
  }
  return new Paragraph({
    children: runsOf(lines),
    numbering,
    ...(kind === 'heading'
      ? {heading: HeadingLevel[`HEADING_${level}`]}
      : {style: isQuoted ? 'Quote' : undefined}),
  });
}

/** The labelled lines that ownFile.js reads back. */
function detailsOf(sermon) {
  const main = mainPassage(sermon.references)?.label;
  const others = distinctLabels(sermon.references)
    .map(({label}) => label)
    .filter((label) => label !== main);
  return Object.entries({
    Text: main,
    References: others.join('; '),
    Series: sermon.series,
    Occasion: sermon.occasion,
    Location: sermon.default_location,
    Themes: sermon.themes.join('; '),
    Summary: sermon.summary,
  })
    .filter(([, value]) => value)
    .map(
      ([name, value]) =>
        new Paragraph({
          style: 'Details',
          text: printable(`${name}: ${value.replace(/\s+/g, ' ')}`),
        }),
    );
}

/** The bytes of a .docx file that holds the `source` text, on `paper` measured in points. */
export async function wordFile(sermon, {source, paper}) {
  const title = printable(sermon.title);
  const lists = createLists();
  const body = readParagraphs(sermon[source]).map((paragraph) =>
    paragraphOf(paragraph, lists.numberingOf(paragraph)),
  );
  const pageNumber = new Paragraph({
    alignment: AlignmentType.CENTER,
    children: [new TextRun({children: [PageNumber.CURRENT]})],
  });
  const size = {width: paper.width * TWIPS, height: paper.height * TWIPS};
  const file = new Document({
    title,
    creator: OWN_AUTHOR,
    lastModifiedBy: OWN_AUTHOR,
    styles: STYLES,
    numbering: {config: lists.config},
    sections: [
      {
        properties: {page: {size}},
        footers: {default: new Footer({children: [pageNumber]})},
        children: [
          new Paragraph({heading: HeadingLevel.TITLE, text: title}),
          ...detailsOf(sermon),
          rule(),
          ...body,
        ],
      },
    ],
  });
  return new Uint8Array(await Packer.toArrayBuffer(file));
}
