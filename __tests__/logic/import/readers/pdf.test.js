import {PDF} from '@libpdf/core';
import {zlibSync} from 'fflate';
import {readDocument} from '../../../../logic/import/readers/index.js';

const FULL = 'and all of these words are here to fill a line';

/** Each page is a list of `[text, x, y]`, set in 10-point Courier. */
async function makePdf(pages) {
  const pdf = PDF.create();
  for (const lines of pages) {
    const page = pdf.addPage({size: 'letter'});
    lines.forEach(([text, x, y]) =>
      page.drawText(text, {x, y, size: 10, font: 'Courier'}),
    );
  }
  return pdf;
}
const readPdf = async (pdf, options) =>
  readDocument({name: 'a.pdf', bytes: await pdf.save(options)});
const read = async (...pages) => readPdf(await makePdf(pages));
const column = (lines, x = 20) =>
  lines
    .map((text, index) => [text, x, 650 - index * 12])
    .filter(([text]) => text);

test.each([
  ['a gap', [FULL, 'end.', '', 'Next.'], `${FULL} end.\n\nNext.`],
  ['an indent', [FULL, `${FULL}.`, '    Next.'], `${FULL} ${FULL}.\n\nNext.`],
  [
    'verse',
    [FULL, 'end.', '', 'Amazing grace,', 'how sweet'],
    `${FULL} end.\n\nAmazing grace,\nhow sweet`,
  ],
  ['a broken word', [`${FULL} righ-`, 'teousness.'], `${FULL} righteousness.`],
  ['a real hyphen', [`${FULL} self-`, 'control.'], `${FULL} self-control.`],
  [
    'a broken reference',
    [`${FULL} John 3:16-`, '17.'],
    `${FULL} John 3:16-17.`,
  ],
])('paragraphs: %s', async (_, lines, text) => {
  expect((await read(column(lines))).text).toBe(text);
});

test('a paragraph runs on past headers and page numbers', async () => {
  const page = (number, lines) => [
    ['Advent 2019', 20, 760],
    ...column(lines),
    [`- ${number} -`, 300, 30],
  ];
  expect(
    await read(page(1, [FULL, FULL]), page(2, [FULL, 'end.'])),
  ).toMatchObject({
    text: `${FULL} ${FULL} ${FULL} end.`,
    pageHeaders: ['Advent 2019'],
  });
});

test('raised letters stay in their place in the line', async () => {
  const pdf = await makePdf([[['The 1', 20, 650]]]);
  const page = pdf.getPage(0);
  page.drawText('st', {x: 50, y: 653.5, size: 6, font: 'Courier'});
  page.drawText(' Sunday', {x: 57.2, y: 650, size: 10, font: 'Courier'});
  expect((await readPdf(pdf)).text).toBe('The 1st Sunday');
});

test('columns are read one after the other', async () => {
  const lines = (word) => Array(6).fill(`${word} ${FULL}`.slice(0, 43));
  const {text} = await read([
    ...column(lines('west')),
    ...column(lines('east'), 320),
  ]);
  expect(text).toBe([...lines('west'), ...lines('east')].join(' '));
});

test('pages with no text are named as scans', async () => {
  await expect(read([])).rejects.toThrow(/pictures of pages/);
  expect((await read(column(['Amen.']), [])).leftOut).toEqual([
    {note: expect.stringMatching(/Some pages/)},
  ]);
});

test('a password is named', async () => {
  const pdf = await makePdf([column(['Amen.'])]);
  pdf.setProtection({userPassword: 'secret', ownerPassword: 'secret'});
  await expect(readPdf(pdf)).rejects.toThrow(/password/);
});

test('a page with more drawing than memory allows is refused', async () => {
  await expect(read([['x'.repeat(1_100_000), 0, 0]])).rejects.toMatchObject({
    code: 'too_large',
  });
});

test('a page with more letters than can be read in a moment is refused', async () => {
  await expect(read([['x'.repeat(400_000), 0, 0]])).rejects.toMatchObject({
    code: 'too_large',
  });
});

describe('a stream that unpacks past its limit is refused', () => {
  const packed = (megabytes) => zlibSync(new Uint8Array(megabytes * 1e6));
  const stream = (entries, data) =>
    `<<${entries} /Length ${data.length}>>\nstream\n${Buffer.from(data).toString('latin1')}\nendstream`;

  // With no table of its objects, the library looks for them.
  function readObjects(drawing, other) {
    const objects = [
      '<</Type /Catalog /Pages 2 0 R>>',
      '<</Type /Pages /Kids [3 0 R] /Count 1>>',
      `<</Type /Page /Parent 2 0 R /MediaBox [0 0 612 792] /Contents 4 0 R /Resources <</Font <</F
        <</Type /Font /Subtype /TrueType /BaseFont /Courier /FontDescriptor <</FontFile2 5 0 R>>>>>>>>>>`,
      drawing,
      other,
    ].map((object, index) => `${index + 1} 0 obj\n${object}\nendobj\n`);
    const file = `%PDF-1.5\n${objects.join('')}%%EOF`;
    const bytes = new Uint8Array(Buffer.from(file, 'latin1'));
    return readDocument({name: 'a.pdf', bytes});
  }
  const AMEN = stream('', 'BT /F 10 Tf 20 500 Td (Amen.) Tj ET');
  const FLATE = '/Filter /FlateDecode';

  test('but the same file without one is read', async () => {
    expect((await readObjects(AMEN, 'null')).text).toBe('Amen.');
  });

  test.each([
    ['a font', () => [AMEN, stream(FLATE, packed(41))]],
    [
      'a stream of objects',
      () => [AMEN, stream(`/Type /ObjStm /N 1 /First 4 ${FLATE}`, packed(9))],
    ],
    [
      'a drawing that is packed twice',
      () => [
        stream('/Filter [/FlateDecode /FlateDecode]', zlibSync(packed(2))),
        'null',
      ],
    ],
  ])('%s', async (_, makeObjects) => {
    await expect(readObjects(...makeObjects())).rejects.toMatchObject({
      code: 'too_large',
    });
  });
});
