import fc from 'fast-check';
import {noteOn} from '../../../logic/import/batchEntries.js';
import {readSermonText} from '../../../logic/import/index.js';
import {surroundingWords} from '../../../logic/import/surroundingWords.js';

const PROSE =
  'It was a long day in the hills, and the shepherd had counted his sheep twice (Romans 8:28).';

const labelsOf = ({references}) => references.map(({label}) => label);
const readMarkdown = (text) => readSermonText(text, {isMarkdown: true});

describe('titles', () => {
  test.each([
    'The Good Shepherd',
    '\n \t\n  The Good Shepherd  ',
    '# The Good Shepherd #',
    '**The Good Shepherd**',
    '## *The* __Good__ Shepherd',
    'The Good Shepherd\n=====',
    '-----\nThe Good Shepherd\n-----',
    '% The Good Shepherd\n%',
    'Title: The Good Shepherd',
    '**Sermon title:** The Good Shepherd',
    '---\nTITLE: The Good Shepherd\n---\n# The Good Shepherd',
    'Sunday, 6 April 2014\nThe Good Shepherd',
    'Series: Psalms\nThe Good Shepherd',
  ])('%j', (heading) => {
    expect(readSermonText(`${heading}\n\n${PROSE}\n`)).toMatchObject({
      title: 'The Good Shepherd',
      manuscript: PROSE,
    });
  });

  test.each([
    'Church: The Body of Christ',
    'Scripture: The Word of Life',
    'Faith | Church: One Body',
    'Grace; Scripture: The Word',
    '#1 Priority',
    'Less <b>is</b> &amp; more',
    '5 * 2 * fish_and_bread',
  ])('%j is a title as it stands', (title) => {
    expect(readSermonText(`${title}\n\n${PROSE}`)).toMatchObject({
      title,
      location: null,
    });
  });

  test("Markdown's entities and links are spelled out, but never into markup", () => {
    expect(
      readMarkdown('# [Law](x) &amp; Grace&mdash;Both\n\nA&mdash;B &lt;i&gt;'),
    ).toMatchObject({title: 'Law & Grace—Both', manuscript: 'A—B &lt;i&gt;'});
  });

  test('a first line too long for a title proposes a short one and loses nothing', () => {
    const text = `Grace is enough for today. ${PROSE} ${PROSE}`;
    expect(readSermonText(text)).toMatchObject({
      title: 'Grace is enough for today',
      manuscript: text,
    });
    expect(readSermonText('😀'.repeat(300)).title).toBe(`${'😀'.repeat(60)}…`);
  });

  test('a first line that is prose stays in the manuscript', () => {
    const text = `${PROSE.slice(0, 66)}\n${PROSE.slice(67)}`;
    expect(readSermonText(text).manuscript).toBe(text);
  });

  test('a long heading is not taken for prose', () => {
    const title =
      'Sermon 12 | "Your Rowers Have Brought You Into Great Waters."';
    expect(readSermonText(`# ${title}\n${PROSE}`)).toMatchObject({
      title,
      manuscript: PROSE,
    });
  });

  test('a title in capitals that wraps is joined', () => {
    const first =
      'A LIGHT THAT IS GIVEN TO THE SOUL BY THE SPIRIT, SHOWN TO BE BOTH';
    expect(readSermonText(`${first}\nTRUE AND GOOD\n\n${PROSE}`).title).toBe(
      `${first} TRUE AND GOOD`,
    );
  });
});

describe('front matter', () => {
  test('is read in any letter case and under other names', () => {
    const sermon = readMarkdown(`---
Title: "Grace: Enough"
datePreached: 2025-03-23T23:30:00-06:00
Readings:
  - Ps. 122
sermon_text: 2 Cor 12:9
Topics: [Grace, grace, Weakness]
SERIES: "[[Thorns]]"
event: Lent 3
Church: Hill Chapel
keywords:
---
${PROSE}`);
    expect(sermon).toMatchObject({
      title: 'Grace: Enough',
      date: '2025-03-23',
      themes: ['Grace', 'Weakness'],
      series: 'Thorns',
      occasion: 'Lent 3',
      location: 'Hill Chapel',
      manuscript: PROSE,
    });
    expect(labelsOf(sermon)).toEqual([
      '2 Corinthians 12:9',
      'Psalm 122',
      'Romans 8:28',
    ]);
    expect(sermon.references.map(({is_primary}) => is_primary)).toEqual([
      true,
      false,
      false,
    ]);
  });

  test.each([
    ['title: Grace: Enough', {title: 'Grace: Enough'}],
    ['title: Sermon #5', {title: 'Sermon #5'}],
    ['title: "Unclosed', {title: 'Unclosed'}],
    ['title: [Draft] Grace', {title: '[Draft] Grace'}],
    ['title: 007', {title: '007'}],
    ['title: >\n  Two\n  lines', {title: 'Two lines'}],
    ['tags: [hope, joy', {themes: ['hope', 'joy']}],
    ['tags: #hope #joy', {themes: ['hope', 'joy']}],
    ['tags:\n\t- hope\n\t- joy', {themes: ['hope', 'joy']}],
  ])('%j spoils nothing', (field, wanted) => {
    expect(
      readMarkdown(`---\n${field}\nseries: Thorns\n---\nText`),
    ).toMatchObject({
      ...wanted,
      series: 'Thorns',
    });
  });

  test('what is not understood goes to the notes, and does not name the main passage', () => {
    const kept =
      'aside: Unlike Genesis 1:1\ndate: Easter\nscripture: Hezekiah 3:1';
    const sermon = readMarkdown(`---\ntitle: Grace\n${kept}\n---\n${PROSE}`);
    expect(sermon).toMatchObject({manuscript: PROSE, notes: kept});
    expect(labelsOf(sermon)).toEqual(['Romans 8:28', 'Genesis 1:1']);
  });

  test('a value past its limit goes to the notes', () => {
    const field = `series: ${'long '.repeat(50)}end`;
    expect(readMarkdown(`---\ntitle: Grace\n${field}\n---`)).toMatchObject({
      series: null,
      notes: field,
    });
  });
});

describe('heading lines', () => {
  test('the text outranks a reading and the title', () => {
    const sermon = readSermonText(
      `Beyond Psalm 23\nReading: Isaiah 40\nText: Jude\n\n${PROSE}`,
    );
    expect(labelsOf(sermon)).toEqual([
      'Jude',
      'Psalm 23',
      'Isaiah 40',
      'Romans 8:28',
    ]);
    expect(sermon.manuscript).toBe(PROSE);
  });

  test.each([
    'Text: John 3:16 "For God so loved"',
    'Place: where you are now is where God meets you.',
    'Question: who is my neighbour',
    'Psalm 23',
  ])('%j stays in the manuscript', (line) => {
    expect(readSermonText(`Grace\n${line}\n\n${PROSE}`)).toMatchObject({
      manuscript: `${line}\n\n${PROSE}`,
      location: null,
    });
  });

  test.each([
    'Text: John 3:16 (NIV)',
    'Date: 6 April 2014, evening',
    'Preacher: A. Visitor',
    'Rev. Dr. A. Visitor',
    'Hymns: 23, 100',
  ])('%j goes to the notes', (line) => {
    expect(readSermonText(`Grace\n${line}\n\n${PROSE}`)).toMatchObject({
      manuscript: PROSE,
      notes: line,
    });
  });

  test.each([
    'Grace\nSeries: Elijah\tDate: 6 April 2014\tText: 1 Kings 19',
    'Grace    Date: 6 April 2014\nText: 1 Kings 19 | Series: Elijah',
    '# Grace\n**Series:** Elijah · **Date:** 6 April 2014; Text: 1 Kings 19',
    'Title:\nGrace\nSeries: Elijah\nText:\n\n1 Kings 19\n\nDate:\n6 April 2014',
  ])('fields may share a line, or go below their labels: %j', (heading) => {
    const sermon = readSermonText(`${heading}\n\n${PROSE}`);
    expect(sermon).toMatchObject({
      title: 'Grace',
      series: 'Elijah',
      date: '2014-04-06',
      manuscript: PROSE,
    });
    expect(labelsOf(sermon)).toEqual(['1 Kings 19', 'Romans 8:28']);
  });

  test.each([
    ['Preacher: A. Visitor | Series: Elijah', '', 'Preacher: A. Visitor'],
    ['Series: Elijah\tPreacher: A. Visitor', '', 'Preacher: A. Visitor'],
    ['By: Al\tSeries: Elijah\tBy: Jo\nAmen', 'Amen', 'By: Al\nBy: Jo'],
    ['Series:\nIntroduction', 'Series:\nIntroduction', ''],
    ['Series: Elijah\nOrganist: Jo', '', 'Organist: Jo'],
  ])(
    'of %j, the manuscript keeps %j and the notes %j',
    (lines, kept, notes) => {
      expect(readSermonText(`Grace\n${lines}\n\n${PROSE}`)).toMatchObject({
        manuscript: `${kept}\n\n${PROSE}`.trim(),
        notes,
      });
    },
  );

  test('a named text that is no passage is pointed out', () => {
    const noteFor = (lines) =>
      noteOn(readSermonText(`Grace\n${lines}\n\n${PROSE}`));
    expect(noteFor('Text: Romans 8:82')).toBe(
      'Check the main passage: its text, “Romans 8:82”, could not be linked. Romans 8 has 39 verses.',
    );
    expect(noteFor('Text: Sirach 3:1\nText: John 3')).toBeNull();
    expect(noteFor('Scripture: The Word of Life')).toBeNull();
  });

  test('labels further down are only text', () => {
    expect(
      readSermonText(`Grace\n\n${PROSE}\n\nSeries: Thorns`).series,
    ).toBeNull();
  });
});

describe('references', () => {
  test('each comes once, with the words around its first mention', () => {
    const sermon = readSermonText(
      `Grace\nText: Jude 3\n\n${PROSE} Again, Rom 8:28.`,
    );
    expect(surroundingWords(sermon)).toEqual([
      null,
      '…and the shepherd had counted his sheep twice (Romans 8:28). Again, Rom 8:28.',
    ]);
  });

  test.each([
    ['Old/John 3_16 - Loved.txt', '', 'John 3:16'],
    ['2014_04_06_Luke_15_11-32.txt', '', 'Luke 15:11-32'],
    ['1 Cor 13.4.docx', '', '1 Corinthians 13:4'],
    ['John 3.16.txt', 'Text: Mark 2', 'Mark 2'],
    ['John 3.16.txt', 'John 3:14-21', 'John 3:14-21'],
    ['Acts 12.txt', '', 'Romans 8:28'],
    ['Mark 4_6_14.txt', '', 'Romans 8:28'],
  ])('the file %j under %j has the main passage %s', (name, line, label) => {
    expect(
      labelsOf(readSermonText(`Grace\n${line}\n\n${PROSE}`, {name}))[0],
    ).toBe(label);
  });

  test('a main passage from deep in the text is flagged', () => {
    const opening = 'No text is named here.\n\n'.repeat(100);
    expect(readSermonText(`Grace\n\n${opening}${PROSE}`).isTextUnnamed).toBe(
      true,
    );
    expect(readSermonText(`Grace\n\n${PROSE}${opening}`).isTextUnnamed).toBe(
      false,
    );
  });

  test('those past the limit are counted', () => {
    const verses = Array.from(
      {length: 2010},
      (_, index) =>
        `Psalm 119:${(index % 100) + 1}-${101 + Math.floor(index / 100)}.`,
    );
    const sermon = readSermonText(`Grace\n\n${verses.join('\n')}`);
    expect([sermon.references.length, sermon.unlinkedCount]).toEqual([
      2000, 10,
    ]);
  });
});

test('every made-up word of any heading survives somewhere, under a legal title', () => {
  const starts = [
    '',
    '# ',
    '% ',
    '---',
    '- ',
    '  ',
    'title: ',
    'Text: ',
    'Date: ',
    'tags: [',
    'series: "',
    'other: ',
    'Date:',
  ];
  const middles = [
    '',
    'John 3:16 ',
    '3 May 2020 ',
    '03/04/2019 ',
    ': ',
    'Hope\tSeries: ',
    'x | By: ',
    'word '.repeat(45),
  ];
  const line = fc.tuple(
    fc.constantFrom(...starts),
    fc.constantFrom(...middles),
    fc.boolean(),
  );
  fc.assert(
    fc.property(
      fc.array(line, {maxLength: 10}),
      fc.boolean(),
      (lines, isFenced) => {
        const body = lines
          .map(
            ([start, middle, hasWord], index) =>
              start + middle + (hasWord ? `zq${index}x` : ''),
          )
          .join('\n');
        const text = isFenced ? `---\n${body}\n---\nzqendx` : `${body}\nzqendx`;
        const sermon = readMarkdown(text);
        expect(sermon.title).toMatch(/^\S.{0,199}$/);
        const all = JSON.stringify(sermon);
        expect(
          text.match(/zq\w+x/g).filter((word) => !all.includes(word)),
        ).toEqual([]);
      },
    ),
    {seed: 5, numRuns: 1500},
  );
});

test.each([
  ' ',
  '\n',
  '*',
  '_a',
  '[',
  '#',
  '1/',
  '- ',
  '&a',
  'a: ',
  '\t',
  '=',
  '"',
])('a long run of %j is read without backtracking', (piece) => {
  // Quadratic work on these would outlast the test's time limit.
  const run = piece.repeat(450_000 / piece.length);
  for (const start of [
    '',
    'T\nText: ',
    '---\ntags: ',
    'a\nb\nDate: 3 May 2020\nc',
  ]) {
    expect(
      readMarkdown(`${start}${run}x\n---\nTitle\nEnd`).manuscript,
    ).toContain('End');
  }
});
