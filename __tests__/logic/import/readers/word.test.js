import {execFileSync} from 'node:child_process';
import fc from 'fast-check';
import {
  makeDocx,
  wordParagraph,
  wordRun,
} from '../../../../jest/importFiles.js';
import {readDocument} from '../../../../logic/import/readers/index.js';
import {readBlocks} from '../../../../logic/manuscript/readBlocks.js';

const read = (body, parts) =>
  readDocument({name: 'a.docx', bytes: makeDocx(body, parts)});
const run = (text, look = '') =>
  wordRun(text).replace('<w:r>', `<w:r><w:rPr>${look}</w:rPr>`);
const paragraph = (...runs) => `<w:p>${runs.join('')}</w:p>`;
const [BOLD, ITALIC] = ['<w:b/>', '<w:i/>'];
const box = (text) => `<w:txbxContent>${wordParagraph(text)}</w:txbxContent>`;

test.each([
  [
    'marks hug their words',
    paragraph(run('Be'), run(' still ', BOLD), run('now', ITALIC)),
    'Be **still** *now*',
  ],
  [
    'no mark splits a word',
    paragraph(run('G', BOLD), run('race')),
    '**Grace**',
  ],
  ['bold switched off', paragraph(run('Plain', '<w:b w:val="0"/>')), 'Plain'],
  [
    'harmless typed marks',
    wordParagraph('2 * 3, snake_case, ____ and #1'),
    '2 * 3, snake_case, ____ and #1',
  ],
  [
    'typed marks that would act',
    wordParagraph('# of _days_'),
    '\\# of \\_days\\_',
  ],
  [
    'too many typed marks to try out',
    wordParagraph(`2${' * 2'.repeat(41)}`),
    `2${' \\* 2'.repeat(41)}`,
  ],
  [
    'a drop cap',
    wordParagraph('G', '<w:framePr w:dropCap="drop"/>') + wordParagraph('race'),
    'Grace',
  ],
  [
    'other breaks and tabs',
    paragraph(
      run('a'),
      '<w:r><w:cr/></w:r>',
      run('b'),
      '<w:r><w:ptab/></w:r>',
      run('c'),
    ),
    'a\nb\tc',
  ],
  ['tab stops', wordParagraph('a', '<w:tabs><w:tab w:pos="9"/></w:tabs>'), 'a'],
  [
    'a symbol',
    paragraph('<w:r><w:sym w:font="Symbol" w:char="F057"/></w:r>'),
    'Ω',
  ],
  [
    'ruby',
    paragraph(
      `<w:r><w:ruby><w:rt>${run('かみ')}</w:rt><w:rubyBase>${run('神')}</w:rubyBase></w:ruby></w:r>`,
    ),
    '神(かみ)',
  ],
  [
    'a text box stored twice',
    paragraph(
      run('Body '),
      `<w:r><mc:AlternateContent><mc:Choice>${box('Box')}</mc:Choice><mc:Fallback>${box('Box')}</mc:Fallback></mc:AlternateContent></w:r>`,
      run('text'),
    ),
    'Box\n\nBody text',
  ],
  [
    'a text box stored once',
    paragraph(`<w:r><w:drawing>${box('Box')}</w:drawing></w:r>`),
    'Box',
  ],
  [
    'a deleted paragraph mark',
    wordParagraph('One ', '<w:rPr><w:del/></w:rPr>') + wordParagraph('line'),
    'One line',
  ],
  [
    'a character past 16 bits',
    '<w:p><w:r><w:t>&#x1F64F;</w:t></w:r></w:p>',
    '🙏',
  ],
])('%s', async (_, body, text) => {
  expect((await read(body)).text).toBe(text);
});

test('an equation keeps its figures, with a note', async () => {
  const part = (name, text) =>
    `<m:${name}><m:r><m:t>${text}</m:t></m:r></m:${name}>`;
  expect(
    await read(
      paragraph(
        `<m:oMath><m:f>${part('num', 1)}${part('den', 10)}</m:f></m:oMath>`,
      ),
    ),
  ).toMatchObject({
    text: '1/10',
    leftOut: [{note: expect.stringMatching(/equation/)}],
  });
});

test('a list goes on across its ids, until one restarts it', async () => {
  const use = (id, more = '') =>
    `<w:num w:numId="${id}"><w:abstractNumId w:val="0"/>${more}</w:num>`;
  const numbering = `<w:abstractNum w:abstractNumId="0"><w:lvl w:ilvl="0"><w:start w:val="16"/><w:lvlText w:val="%1)"/></w:lvl></w:abstractNum>
    ${use(1)}${use(2)}${use(3, '<w:lvlOverride w:ilvl="0"><w:startOverride w:val="1"/></w:lvlOverride>')}`;
  const body = [1, 2, 3, 3].map((id) =>
    wordParagraph('x', `<w:numPr><w:numId w:val="${id}"/></w:numPr>`),
  );
  expect((await read(body.join(''), {numbering})).text).toBe(
    '16) x\n17) x\n1) x\n2) x',
  );
});

test('whatever is typed, in whatever emphasis, shows as typed', () => {
  const piece = fc.constantFrom(
    'a',
    'word',
    '神',
    ' ',
    ' ',
    ',',
    '"',
    '(',
    ')',
    '*',
    '**',
    '_',
    '`',
    '\\',
    '[x](y)',
    '<',
    '#',
  );
  const look = fc.constantFrom('', BOLD, ITALIC, BOLD + ITALIC);
  const tidy = (text) => text.replace(/ +/g, ' ').trim();
  return fc.assert(
    fc.asyncProperty(
      fc.array(fc.tuple(piece, look), {maxLength: 12}),
      async (pieces) => {
        const runs = [['So ', ''], ...pieces];
        const {text} = await read(paragraph(...runs.map((one) => run(...one))));
        const shown = readBlocks(text).flatMap(({spans}) =>
          spans.map((span) => span.text),
        );
        expect(tidy(shown.join(''))).toBe(
          tidy(runs.map(([words]) => words).join('')),
        );
      },
    ),
    {seed: 1, numRuns: 1000},
  );
});

test('one run a word, and a long table, are read in a small heap', () => {
  const script = `
    import {makeDocx, wordParagraph, wordRun} from './jest/importFiles.js';
    import {readDocument} from './logic/import/readers/index.js';
    const row = '<w:tr>' + ('<w:tc>' + wordParagraph('cell') + '</w:tc>').repeat(6) + '</w:tr>';
    const runs = '<w:p>' + wordRun('word ').repeat(90000) + '</w:p>';
    for (const body of [runs, '<w:tbl>' + row.repeat(7000) + '</w:tbl>']) {
      console.log((await readDocument({name: 'a.docx', bytes: makeDocx(body)})).text.length);
    }`;
  const flags = [
    '--max-old-space-size=96',
    '--input-type=module',
    '--no-warnings',
  ];
  const printed = execFileSync(process.execPath, [...flags, '-e', script], {
    encoding: 'utf8',
  });
  expect(printed).toBe('449999\n209999\n');
});
