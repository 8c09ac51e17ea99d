import {
  addReferences,
  findReadings,
  parseReadings,
  splitQuery,
} from '../../../logic/scripture/index.js';
import {mainParts, mainPassage} from '../../../logic/sermons/mainPassage.js';

const labels = (references) => references.map(({label}) => label);
const stored = (text) => addReferences([], parseReadings(text));

test.each([
  ['Lk 15:1-3, 11b-32', 'Luke 15:1-3, 11b-32'],
  ['Lc 15,1-3.11-32', 'Luke 15:1-3, 11-32'],
  ['Gen 18:1-15; 21:1-7', 'Genesis 18:1-15; 21:1-7'],
  ['Rev 21:10, 22-22:5', 'Revelation 21:10, 22–22:5'],
  ['Jude 3, 20-23', 'Jude 3, 20-23'],
])('the parts of %s share a label, which reads back', (text, label) => {
  const parts = parseReadings(text);
  expect(labels(parts)).toEqual([label, label]);
  expect(parseReadings(label)).toEqual(parts);
  expect(findReadings(`We hear ${text} today.`)).toMatchObject(parts);
});

test('scattered verses are separate texts', () => {
  expect(labels(stored('Rom 3:23; 6:23; Ps 23; 100'))).toEqual([
    'Romans 3:23',
    'Romans 6:23',
    'Psalm 23',
    'Psalm 100',
  ]);
});

test('verses are stored once, but both halves of a verse and all parts of a reading are kept', () => {
  expect(labels(stored('1 Cor 12:31a; 12:31b; 1 Cor 12:31a'))).toEqual([
    '1 Corinthians 12:31a',
    '1 Corinthians 12:31b',
  ]);
  expect(stored('Ps 51; Ps 51:1-19; Jn 3:16; Jn 3:16a')).toHaveLength(2);
  expect(stored('Lk 15:1-3, 11-32; Lk 15:11-32')).toHaveLength(2);
  expect(stored('Lk 15:1-3; Lk 15:1-3, 11-32')).toHaveLength(3);
});

test('the main passage is whole, and readable if any is', () => {
  const references = stored('Romans 88; Lk 15:1-3, 11-32; Lk 15:7');
  expect(mainParts(references)).toEqual(references.slice(1, 3));
  references[0].is_primary = true;
  expect(mainPassage(references).label).toBe('Luke 15:1-3, 11-32');
  expect(mainPassage(stored('Romans 88; Sir 2')).label).toBe('Sirach 2');
  expect(mainPassage(stored('Romans 88')).label).toBe('Romans 88');
  expect(mainParts([])).toEqual([]);
});

test('a search for a book outside the 66 looks for its full name', () => {
  expect(splitQuery('gold sir 2:1')).toEqual({
    citations: [],
    books: [],
    rest: 'gold Sirach 2:1',
  });
});
