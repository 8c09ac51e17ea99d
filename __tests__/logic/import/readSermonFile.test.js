import {
  declareSize,
  makeDocx,
  makeZip,
  toBytes,
  wordParagraph,
  wordRun,
} from '../../../jest/importFiles.js';
import {readSermonFile} from '../../../logic/import/index.js';
import {previewEncoding} from '../../../logic/import/previewEncoding.js';

const TEXT = 'La fe de José\n\nText: Genesis 50:20\n\nGod’s plan.\nIt holds.\n';
const WESTERN = Buffer.from(TEXT.replace('’', '\x92'), 'latin1');
const MEGABYTE = 1024 * 1024;

const read = (name, content, encoding) =>
  readSermonFile({name, bytes: new Uint8Array(toBytes(content)), encoding});
const utf16 = (text) => Buffer.from(text, 'utf16le');

describe('text as it is really saved', () => {
  test.each(
    [
      ['CRLF', TEXT.replace(/\n/g, '\r\n')],
      ['CR', TEXT.replace(/\n/g, '\r')],
      ['CR CR LF', TEXT.replace(/\n/g, '\r\r\n')],
      ['Unicode separators', TEXT.replace(/\n/g, '\u2028')],
      ['a DOS end mark and padding', `${TEXT}\x1A\0\0`],
      ['a stray NUL', TEXT.replace('plan', 'pl\0an')],
      ['decomposed accents', TEXT.normalize('NFD')],
      ['a byte-order mark', `\uFEFF${TEXT}`],
      ['UTF-16 LE', utf16(`\uFEFF${TEXT}`)],
      ['UTF-16 BE', utf16(`\uFEFF${TEXT}`).swap16()],
      ['Western, when chosen', WESTERN, 'windows-1252'],
      ['unmarked UTF-16, when chosen', utf16(TEXT), 'utf-16le'],
      ['a mark, whatever is chosen', `\uFEFF${TEXT}`, 'windows-1251'],
    ].map(([kind, content, encoding]) => ({kind, content, encoding})),
  )('$kind', async ({content, encoding}) => {
    const clean = await read('a.txt', TEXT);
    expect(clean).toMatchObject({
      title: 'La fe de José',
      manuscript: 'God’s plan.\nIt holds.',
    });
    expect(await read('A.TXT', content, encoding)).toEqual(clean);
  });

  test('a preview shows the words that the encoding decides', () => {
    const bytes = Buffer.from(`${'word '.repeat(20)}caf\xE9`, 'latin1');
    expect(previewEncoding(bytes, 'windows-1252')).toMatch(/^…(word )+café$/);
    expect(previewEncoding(bytes, 'windows-1251')).toMatch(/cafй$/);
    expect(previewEncoding(bytes, 'euc-kr')).toBeNull();
  });
});

test.each([
  ['a.txt', 'empty', /no text/, ''],
  ['a.txt', 'empty', /no text/, '\uFEFF \r\n'],
  ['a.docx', 'empty', /no text/, makeDocx('<w:p/>')],
  ['a.txt', 'encoding_unknown', /older text encoding/, WESTERN],
  ['a.txt', 'encoding_unknown', /older text encoding/, utf16('Plain words')],
  ['a.txt', 'encoding_unknown', /older text encoding/, utf16('Благодать')],
  ['a.txt', 'unreadable', /cut short/, utf16('\uFEFFWords').subarray(0, 5)],
  ['a.wpd', 'unsupported_type', /save it as \.docx/, 'x'],
  ['a.pages', 'unsupported_type', /export it to Word/, 'x'],
  ['a.pdf', 'unreadable', /not a PDF/, 'x'],
  ['a.constructor', 'unsupported_type', /Only Word, PDF/, 'x'],
  ['a.docx', 'unreadable', /not a Word file/, 'Only text'],
  ['a.docx', 'unreadable', /damaged/, makeZip({'a.txt': 'x'})],
  [
    'a.docx',
    'unreadable',
    /cut short/,
    makeDocx(wordParagraph('x')).slice(0, -30),
  ],
  [
    'a.docx',
    'unreadable',
    /damaged/,
    declareSize(makeDocx(wordParagraph('x'.repeat(9000))), 50),
  ],
  ['a.docx', 'too_large', /100 MB/, declareSize(makeDocx(''), 101 * MEGABYTE)],
  ['a.docx', 'too_large', /formatting/, makeDocx('<w:sdt>'.repeat(1000))],
  ['a.docx', 'too_large', /25 MB/, new Uint8Array(25 * MEGABYTE + 1)],
  ['a.txt', 'too_large', /500,000/, `Title\n${'x'.repeat(500_001)}`],
])('%s is refused as %s, saying %s', async (name, code, message, content) => {
  await expect(read(name, content)).rejects.toMatchObject({
    code,
    message: expect.stringMatching(message),
  });
});

test('a manuscript at the limit is read whole, in any script', async () => {
  const manuscript = '𠮷'.repeat(500_000);
  expect(
    (await read('a.txt', `Title\n${manuscript}`)).manuscript === manuscript,
  ).toBe(true);
});

describe('Word', () => {
  const readBody = (body, parts) =>
    read('a.docx', makeDocx(wordParagraph('Title') + body, parts));
  const style = (name) => `<w:pStyle w:val="${name}"/>`;
  const listed = (text, level) =>
    wordParagraph(
      text,
      `<w:numPr><w:ilvl w:val="${level}"/><w:numId w:val="1"/></w:numPr>`,
    );
  const row = (...cells) =>
    `<w:tr>${cells.map((cell) => `<w:tc>${wordParagraph(cell)}</w:tc>`).join('')}</w:tr>`;

  test('headings, line breaks and no-break hyphens', async () => {
    const sermon = await read(
      'a.docx',
      makeDocx(
        `<w:p><w:pPr>${style('Title')}</w:pPr>${wordRun('Blameless')}<w:r><w:br/></w:r>` +
          `${wordRun('Ps 119:1')}<w:r><w:noBreakHyphen/></w:r>${wordRun('8')}</w:p>` +
          wordParagraph('The way', style('Heading2')) +
          wordParagraph('Less <b> & more'),
      ),
    );
    expect(sermon).toMatchObject({
      title: 'Blameless',
      manuscript: 'Ps 119:1-8\n\n## The way\n\nLess <b> & more',
      references: [{label: 'Psalm 119:1-8', is_primary: true}],
    });
  });

  test('numbered points count on past the prose between them', async () => {
    const level = (index, format) =>
      `<w:lvl w:ilvl="${index}"><w:numFmt w:val="${format}"/></w:lvl>`;
    const numbering = `<w:abstractNum w:abstractNumId="0">${level(0, 'decimal')}${level(1, 'bullet')}</w:abstractNum>
      <w:num w:numId="1"><w:abstractNumId w:val="0"/></w:num>`;
    const body =
      listed('Leads', 0) +
      listed('Gently', 1) +
      wordParagraph('Prose.') +
      listed('Restores', 0);
    expect((await readBody(body, {numbering})).manuscript).toBe(
      '1. Leads\n    - Gently\n\nProse.\n\n2. Restores',
    );
  });

  test('tables, which may hold the heading', async () => {
    const table = `<w:tbl>${row('Date:', '6 April 2014')}${row('Text', 'John 10:11')}${row('Sheep', 'Goats')}</w:tbl>`;
    expect(await readBody(table)).toMatchObject({
      date: '2014-04-06',
      references: [{label: 'John 10:11'}],
      manuscript: 'Sheep\tGoats',
    });
  });

  test('footnotes and fields', async () => {
    const body = `<w:p>${wordRun('See ')}<w:fldSimple w:instr="REF a">${wordRun('above')}</w:fldSimple>
      <w:r><w:footnoteReference w:id="7"/></w:r></w:p>`;
    const footnotes = `<w:footnote w:id="7">${wordParagraph(' Compare Luke 15:4.')}</w:footnote>`;
    expect(await readBody(body, {footnotes})).toMatchObject({
      manuscript: 'See above[1]\n\n[1] Compare Luke 15:4.',
      references: [{label: 'Luke 15:4'}],
    });
  });

  test('tracked changes read as accepted', async () => {
    const body = `<w:p><w:moveFrom>${wordRun('Amen ')}</w:moveFrom>${wordRun('He ')}
      <w:del><w:r><w:delText>drives</w:delText></w:r></w:del><w:ins>${wordRun('leads')}</w:ins>
      <w:moveTo>${wordRun('. Amen')}</w:moveTo></w:p>`;
    expect((await readBody(body)).manuscript).toBe('He leads. Amen');
  });
});
