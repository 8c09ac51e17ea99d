import fc from 'fast-check';
import {plainText, readBlocks} from '../../../logic/manuscript/readBlocks.js';

/** Each block on one line: indent, then "|" if quoted, "#" for a heading, the marker and the words. */
const read = (text) =>
  readBlocks(text).map(
    ({kind, indent, isQuoted, level, marker, spans = []}) =>
      ' '.repeat(indent) +
      [
        isQuoted && '|',
        kind === 'rule' && '—',
        level && '#'.repeat(level),
        marker,
        spans.map((span) => span.text).join(''),
      ]
        .filter(Boolean)
        .join(' '),
  );

describe('Markdown', () => {
  it('reads headings, lists, quotations and rules', () => {
    expect(
      read('# One\n\nTwo\n---\n\n> Said\n\n* a\n  1. b\n  1. c\n\n* * *'),
    ).toEqual(['# One', '## Two', '| Said', '• a', '   1. b', '   2. c', '—']);
  });

  it('reads emphasis, also nested and in an indented line', () => {
    expect(readBlocks('a **b _c_**')[0].spans).toEqual([
      {text: 'a '},
      {text: 'b ', isBold: true},
      {text: 'c', isBold: true, isItalic: true},
    ]);
    expect(readBlocks('One\n  _two_')[1].spans).toContainEqual({
      text: 'two',
      isItalic: true,
    });
  });

  it.each([
    '<script>alert(1)</script>',
    '<img src="https://example.org/a.png"> &amp; &#39; "so" & more',
    '<!-- a note -->',
    '[1]: Calvin',
    '~~~ PAUSE ~~~',
    '```',
    'Forgive 70*7 times, not 7*7.',
    'G*d and L*rd, 2**3 and 4**5',
    'Be ____ful and not ____less',
    "`Come,' he said, `and see.'",
    '[pause](slowly) <ann@example.org>',
    'Fill in ______ and snake_case_word, 2 * 3, ~about~ ten',
  ])('leaves %s as text', (text) => {
    expect(read(text)).toEqual([text]);
  });

  it.each([
    ['**F**aith', 'F'],
    ['un**believ**able', 'believ'],
    ['**16**For God', '16'],
    ['**Forgive 70*7 times**', 'Forgive 70*7 times'],
    ['神**爱**世人', '爱'],
    ['~~~\n\nHe **is** risen', 'is'],
  ])('finds the bold in %j', (text, bold) => {
    expect(
      readBlocks(text)
        .flatMap(({spans}) => spans)
        .filter(({isBold}) => isBold),
    ).toEqual([{text: bold, isBold: true}]);
  });

  it('turns links and images into words', () => {
    expect(
      read('[Study](https://example.org) ![A map](https://example.org/a.png)'),
    ).toEqual(['Study (https://example.org) [A map]']);
  });

  it("keeps the writer's own numbers", () => {
    expect(read('3. Third\n7. Seventh')).toEqual(['3. Third', '7. Seventh']);
  });

  it('gives a one-line preview without marks', () => {
    expect(plainText('# Hope\n\nIt **holds**.')).toBe('Hope It holds.');
  });
});

describe('plain text', () => {
  const wrapped = [
    'For God so loved the world, that he gave his only begotten Son, that',
    'whosoever believeth in him should not perish, but have life. For',
    'God sent not his Son to condemn.',
  ];

  it.each([
    ['', '\n', ''],
    ['', '\r\n', ''],
    ['> ', '\n> ', '| '],
    ['- ', '\n  ', '• '],
  ])('joins hard-wrapped lines (%j, %j)', (first, between, shown) => {
    expect(read(first + wrapped.join(between))).toEqual([
      shown + wrapped.join(' '),
    ]);
  });

  it.each([
    [['The Lord is my shepherd;', 'I shall not want.', 'he leadeth me']],
    [
      [
        'Introduction',
        'I. The need',
        '  A. Sin',
        '    i. its reach',
        'II. The gift',
      ],
    ],
    [['Introduction', '1. First', '2. Second', 'Conclusion']],
    [
      [
        'The prodigal asks for his share and leaves for a far country at once',
        'The father watches the road every day and runs when he sees his son',
        'The elder brother stays outside',
      ],
    ],
  ])('keeps the lines of %j', (lines) => {
    expect(read(lines.join('\n'))).toEqual(lines);
  });

  it('does not take an indented paragraph for code', () => {
    expect(readBlocks('\tIt was *late*.')).toMatchObject([
      {indent: 0, spans: [{text: 'It was '}, {isItalic: true}, {text: '.'}]},
    ]);
  });

  it('spaces out paragraphs that have no blank line between them', () => {
    const paragraph = 'Grace upon grace. '.repeat(10);
    expect(readBlocks(`${paragraph}\n\t${paragraph}`)).toMatchObject([
      {isTight: false, indent: 0},
      {isTight: false, indent: 0},
    ]);
  });

  it('does not take a paragraph over a line of dashes for a heading', () => {
    expect(read('One\nTwo\n-----')).toEqual(['One', 'Two', '—']);
  });
});

it.each([
  ['>', 3000],
  ['- ', 1500],
  ['1. ', 1000],
  ['- \n', 1000],
])('reads a long run of %j', (mark, count) => {
  expect(plainText(`${mark.repeat(count)}Amen`)).toContain('Amen');
});

it('never drops a word or shows a character of its own', () => {
  const marks = [
    '\n',
    '\n\n',
    ' ',
    '    ',
    '\t',
    '# ',
    '> ',
    '- ',
    '1. ',
    '*',
    '**',
    '_',
    '`',
    '<b>',
    '---',
    '\\',
    '[',
    ']',
  ];
  const piece = fc.oneof(fc.constant('amen'), fc.constantFrom(...marks));
  fc.assert(
    fc.property(fc.array(piece, {maxLength: 30, size: 'max'}), (pieces) => {
      const text = pieces.join('');
      const shown = plainText(text);
      expect(shown.match(/amen/g)?.length).toBe(text.match(/amen/g)?.length);
      expect(shown).toMatch(/^[\t\n -~]*$/);
    }),
    {seed: 1, numRuns: 1000},
  );
});
