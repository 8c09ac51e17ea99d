import {readFileSync} from 'node:fs';
import fc from 'fast-check';
import {makeOdt, toBytes} from '../../../../jest/importFiles.js';
import {AppError} from '../../../../logic/contract/AppError.js';
import {readDocument} from '../../../../logic/import/readers/index.js';

// One sermon, which LibreOffice saved in each format.
const saved = (extension) =>
  new Uint8Array(
    readFileSync(`__tests__/fixtures/formats/sermon.${extension}`),
  );
const read = (name, content) => readDocument({name, bytes: toBytes(content)});
const textOf = async (name, content) => (await read(name, content)).text;
const latin1 = (text) => new Uint8Array(Buffer.from(text, 'latin1'));

const SERMON = [
  '# Bread for the Road',
  'Text: 1 Kings 19:4-8',
  'Elijah **sat down** and *slept*.[1]',
  '## The angel’s meal',
  '> 5 Arise and eat.',
  '16. Rest\n    a) Twice\n17. Eat',
  'The word is λογος, or слово, or 말씀.\nTyped \\*stars\\* stay.',
  'I. Walk\n- Forty days',
  'Wind\tNo\nWhisper\tYes',
  'Amen.',
  '[1] Compare Jonah 4:8.',
];

test.each(['docx', 'doc', 'rtf', 'odt'])(
  'a .%s gives the whole sermon',
  async (extension) => {
    expect(await read(`a.${extension}`, saved(extension))).toMatchObject({
      text: SERMON.join('\n\n'),
      styledTitle: 'Bread for the Road',
      pageHeaders: ['Hill Chapel'],
      properties: {title: 'Café notes', created: '2014-04-02'},
      leftOut: [
        {note: expect.stringMatching(/Struck-out/), text: 'sulked'},
        {note: expect.stringMatching(/Comments/), text: 'Slow down here.'},
      ],
    });
  },
);

test.each(['html', 'pdf'])(
  'a .%s gives what it holds of the sermon',
  async (extension) => {
    const {text, pageHeaders} = await read(`a.${extension}`, saved(extension));
    for (const part of [
      '**sat down**',
      '*slept*',
      '## The angel’s meal',
      '16. Rest',
      'слово',
      'Whisper\tYes',
    ]) {
      expect(text).toContain(part);
    }
    expect(text).not.toContain('Hill Chapel');
    expect(pageHeaders).toEqual(['Hill Chapel']);
  },
);

describe.each(['docx', 'doc', 'rtf', 'odt', 'html', 'pdf'])(
  'a .%s',
  (extension) => {
    const bytes = saved(extension);

    test.each(['a.doc', 'a.docx', 'a.txt'])(
      'is read by its content when named %s',
      async (name) => {
        expect(await read(name, bytes)).toEqual(
          await read(`a.${extension}`, bytes),
        );
      },
    );

    test('with bytes overwritten is read, or refused in plain words', () =>
      fc.assert(
        fc.asyncProperty(
          fc.array(fc.tuple(fc.nat(bytes.length - 1), fc.nat(255)), {
            minLength: 5,
            maxLength: 40,
          }),
          async (changes) => {
            jest.spyOn(console, 'warn').mockImplementation(() => {});
            const damaged = bytes.slice();
            changes.forEach(([at, byte]) => (damaged[at] = byte));
            const result = await read(`a.${extension}`, damaged).catch(
              (error) => error,
            );
            return (
              result instanceof AppError || typeof result.text === 'string'
            );
          },
        ),
        {seed: 1, numRuns: 30},
      ));
  },
);

test.each(['docx', 'doc', 'rtf', 'odt', 'pdf'])(
  'a .%s that is cut short is refused',
  async (extension) => {
    const bytes = saved(extension);
    for (const share of [0.1, 0.5, 0.9]) {
      await expect(
        read(`a.${extension}`, bytes.subarray(0, bytes.length * share)),
      ).rejects.toMatchObject({
        code: 'unreadable',
        message: expect.stringMatching(/cut short/),
      });
    }
  },
);

test.each([
  [/password/, 11, 0x13],
  [/Word 95/, 2, 0x68],
])('a .doc that cannot be read says %s', async (message, offset, byte) => {
  const bytes = Buffer.from(saved('doc'));
  const at = bytes.indexOf(Buffer.from([0xec, 0xa5])) + offset;
  bytes.writeUInt16LE(byte, at);
  await expect(read('a.doc', bytes)).rejects.toThrow(message);
});

test.each([
  ["{\\fonttbl{\\f0\\fcharset204 Arial;}}\\f0 \\'c1\\'ee\\'e3", 'Бог'],
  ["{\\fonttbl\\f0\\fcharset128 Mincho;}\\f0 \\'90\\'5f\\'95\\\\", '神表'],
  ["\\ansicpg1252 God\\'92s caf\\'e9", 'God’s café'],
  ["\\uc2\\u955\\'3f\\'3fx\\uc1\\u-10179?\\u-8625?", 'λx🙏'],
  ['One\\\nTwo\\line three\\tab four\\_five', 'One\n\nTwo\nthree\tfour-five'],
  [
    '{\\field{\\*\\fldinst HYPERLINK "x"}{\\fldrslt Here}}{\\*\\unknown no}',
    'Here',
  ],
  ['He {\\deleted drives}leads {\\pict\\bin3 }}}}\\{us\\}', 'He leads {us}'],
])('RTF: %s', async (body, text) => {
  expect(await textOf('a.rtf', `{\\rtf1 ${body}}`)).toBe(text);
});

test('an .odt list restarts, unless it is continued', async () => {
  const style =
    '<text:list-style style:name="L"><text:list-level-style-number text:level="1" style:num-format="1" style:num-suffix="."/></text:list-style>';
  const list = (text, more = '') =>
    `<text:list text:style-name="L" ${more}><text:list-item><text:p>${text}</text:p></text:list-item></text:list>`;
  const body =
    list('Ask') +
    list('Seek', 'text:continue-numbering="true"') +
    list('Knock');
  expect(await textOf('a.odt', makeOdt(body, style))).toBe(
    '1. Ask\n2. Seek\n1. Knock',
  );
});

describe('a web page', () => {
  test.each([
    [
      '<p>One\n  two<p>Three &amp; four&nbsp;five<br>six',
      'One two\n\nThree & four five\nsix',
    ],
    [
      '<script>no()</script><nav>Home</nav><p hidden>No</p><!-- no -->Yes',
      'Yes',
    ],
    [
      '<style>.c1{font-weight:700}</style><p>Be <span class="c0 c1">still</span>',
      'Be **still**',
    ],
    ['<b style="font-weight:normal"><p>Plain</p></b>', 'Plain'],
    [
      '<ol start=16><li><p>For God<li value=20>For all</ol>',
      '16. For God\n20. For all',
    ],
    ['<pre>a\n  b</pre>', 'a\n  b'],
    [latin1('<meta charset="iso-8859-1"><p>God\x92s caf\xE9'), 'God’s café'],
  ])('%s', async (page, text) => {
    expect(await textOf('a.html', page)).toBe(text);
  });

  test("keeps the site's own words apart", async () => {
    expect(
      await read(
        'a.htm',
        '<div>Our church</div><main><h1>Rest</h1>Come.</main><footer>Give</footer>',
      ),
    ).toMatchObject({
      text: '# Rest\n\nCome.',
      styledTitle: 'Rest',
      leftOut: [{text: 'Our church\nGive'}],
    });
  });

  test('asks for an encoding that it does not declare', async () => {
    const file = {name: 'a.html', bytes: latin1('<p>caf\xE9')};
    await expect(readDocument(file)).rejects.toMatchObject({
      code: 'encoding_unknown',
    });
    expect((await readDocument({...file, encoding: 'windows-1252'})).text).toBe(
      'café',
    );
  });
});
