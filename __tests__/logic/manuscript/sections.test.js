import {
  listHeadings,
  splitParagraphs,
} from '../../../logic/manuscript/headings.js';
import {
  describeLength,
  measureText,
} from '../../../logic/manuscript/measure.js';
import {cutPart, splitSections} from '../../../logic/manuscript/sections.js';

describe.each([
  ['paragraphs', 'Grace upon grace. Amen.\n\n', /\n\n$/],
  ['Windows paragraphs', 'Grace upon grace.\r\n\r\n', /\r\n\r\n$/],
  ['long paragraphs', `${'Grace upon grace. '.repeat(300)}\n\n`, /\n\n$/],
  ['wrapped lines', 'Grace upon\ngrace.\n', /\.\n$/],
  ['one line', 'Grace upon grace. ', /\. $/],
  ['no spaces', 'a🙏', /(a|🙏)$/u],
])('a manuscript of %s', (name, unit, ending) => {
  const text = unit.repeat(Math.ceil(100_000 / unit.length));
  const sections = splitSections(text);

  it('is cut at its natural breaks into small sections that lose nothing', () => {
    expect(sections.map((section) => section.text).join('')).toBe(text);
    for (const section of sections) {
      expect(section.text).toMatch(ending);
      expect(section.text.length).toBeLessThan(10_000);
      expect(text.startsWith(section.text, section.start)).toBe(true);
    }
  });
});

it('cuts the part that holds an offset', () => {
  const text = 'one\n\ntwo\n\nsix\n\nten';
  expect(cutPart(text, 3, 6)).toEqual({
    before: 'one\n\n',
    text: 'two\n\n',
    after: 'six\n\nten',
    number: 2,
    total: 4,
  });
  expect(cutPart(text, Infinity, 6)).toMatchObject({text, total: 1});
  expect(cutPart('', 3, 0)).toMatchObject({before: '', text: '', after: ''});
});

it('begins a section at every heading', () => {
  const text = '# One\nwords\n#hashtag\n\n## *Two*\nwords';
  expect(listHeadings(text)).toEqual([
    {start: 0, title: 'One'},
    {start: 22, title: 'Two'},
  ]);
  expect(splitParagraphs(text)).toEqual([
    {start: 0, text: text.slice(0, 22)},
    {start: 22, text: text.slice(22)},
  ]);
});

it.each([
  ['', '0 words'],
  ['Amen.', '1 word · under a minute'],
  [
    "# God's well-kept — *word*—alone\n\n- John 3:16",
    '6 words · under a minute',
  ],
  ['χάρις שָׁלוֹם 은혜 é', '4 words · under a minute'],
  ['神爱世人。'.repeat(125), '500 words · about 2 min'],
  ['word '.repeat(3250), '3,250 words · about 25 min'],
  ['word '.repeat(9100), '9,100 words · about 1 h 10 min'],
])('measures text %#', (text, description) => {
  expect(describeLength(measureText(text))).toBe(description);
});
