import {
  addReferences,
  BOOKS,
  findReferences,
  parseReferences,
  referencesOverlap,
  referenceSpan,
  referencesProblem,
  settleReferences,
  splitQuery,
} from '../../../logic/scripture/index.js';

const one = (text) => parseReferences(text)[0];
const labels = (references) => references.map(({label}) => label);

test('the canon has 66 books, 1,189 chapters and 31,102 verses', () => {
  const chapters = BOOKS.flatMap(({verses}) => verses);
  expect([
    BOOKS.length,
    chapters.length,
    chapters.reduce((a, b) => a + b),
  ]).toEqual([66, 1189, 31102]);
});

test.each([
  ['Rom 8:28', 'ROM', 8, 28, null, null],
  ['John 3:16-21', 'JHN', 3, 16, 21, null],
  ['Psalm 23', 'PSA', 23, null, null, null],
  ['1 Cor 13:1–14:1', '1CO', 13, 1, 1, 14],
  ['Matt 5-7', 'MAT', 5, null, null, 7],
  ['Jude 3', 'JUD', 1, 3, null, null],
  ['Romans', 'ROM', 1, null, null, 16],
])(
  '%s has the fields of a stored reference',
  (text, book_code, chapter, verse_start, verse_end, chapter_end) => {
    expect(parseReferences(text)).toEqual([
      {
        book_code,
        chapter,
        verse_start,
        verse_end,
        chapter_end,
        label: expect.any(String),
      },
    ]);
  },
);

test.each([
  ['Romans 17', 'Romans has 16 chapters'],
  ['Rom 8:40', 'Romans 8 has 39 verses'],
  ['Ps 23:7', 'Psalm 23 has 6 verses'],
  ['Jude 26', 'Jude has 25 verses'],
  ['Jude 2:1', 'Jude has 1 chapter'],
  ['John 3:0', 'Chapters and verses start at 1'],
  ['John 3:18-16', 'The range ends before it starts'],
  ['Corinthians 13', 'Say which book: 1 Corinthians or 2 Corinthians'],
  ['3 Peter 1:1', 'There is no 3 Peter among the 66 books'],
  ['Alma 32:21', 'There is no Alma among the 66 books'],
  ['Tobit 4:15', 'Outside the 66 books, so it is kept as a label'],
  ['3:16', 'No book of the Bible is named'],
  [
    'Acts of kindness',
    'This is not written like a reference, such as Rom 8:28',
  ],
])(
  '%s stays unparsed, and its stored label gives the reason again',
  (text, problem) => {
    const entries = parseReferences(text);
    expect(entries).toMatchObject([{book_code: null, chapter: null, problem}]);
    expect(parseReferences(entries[0].label)).toEqual(entries);
  },
);

test('changing a result does not change the next one', () => {
  one('Rom 8:28').label = 'changed';
  expect(one('Rom 8:28').label).toBe('Romans 8:28');
});

test('a match in prose has its place in the text', () => {
  const text = 'See 1 Cor. 13:4-7; 14:1, and the fifth chapter of Matthew.';
  expect(
    findReferences(text).map(({start, end}) => text.slice(start, end)),
  ).toEqual(['1 Cor. 13:4-7', '14:1', 'the fifth chapter of Matthew']);
});

test('spans count through the canon, and overlap where they share a verse', () => {
  expect(referenceSpan(one('Psalm 23'))).toEqual({
    first: 19023001,
    last: 19023006,
  });
  expect(referenceSpan(one('Tobit 1'))).toBeNull();
  const overlaps = (other) =>
    referencesOverlap(one('John 3:16–4:2'), one(other));
  expect(['John 3:18', 'John 4', 'John'].map(overlaps)).toEqual([
    true,
    true,
    true,
  ]);
  expect(['John 3:15', 'John 4:3', '1 John 3:18', 'Tobit'].some(overlaps)).toBe(
    false,
  );
});

test.each([
  ['grace rom 8', ['Romans 8'], [], 'grace'],
  ['rom 8 grace', ['Romans 8'], [], 'grace'],
  ['John 3:', ['John 3'], [], ''],
  ['John 3:16-', ['John 3:16'], [], ''],
  ['John 3:16-1', ['John 3:16'], [], ''],
  ['job suffering', [], [['JOB', 'job']], 'suffering'],
  ['love 1 john', [], [['1JN', '1 john']], 'love'],
  ["john's baptism", [], [], "john's baptism"],
  ['god is 3 persons', [], [], 'god is 3 persons'],
  ['"john 3" light', [], [], '"john 3" light'],
  ['Romans 17', [], [], 'Romans 17'],
  ['rom 8 -law', ['Romans 8'], [], 'law'],
])('the query %s is split as it is typed', (query, references, books, rest) => {
  const {citations, ...split} = splitQuery(query);
  const cited = citations.flatMap((citation) => labels(citation.references));
  expect({...split, references: cited}).toEqual({
    references,
    books: books.map(([book_code, word]) => ({book_code, word})),
    rest,
  });
});

test('settling a field adds only the passages that are new', () => {
  const references = [{...one('Psalm 23'), id: 'kept', is_primary: true}];
  const settled = settleReferences({
    references,
    text: 'Ps 23:1-6; Tobit 4; Rom 8; rom 8',
  });
  expect(labels(settled)).toEqual(['Psalm 23', 'Tobit 4', 'Romans 8']);
  expect(settled[0]).toBe(references[0]);
});

test('the limits on references and labels are named', () => {
  const verses = (count) => Array(count).fill(one('Rom 8:28'));
  expect(referencesProblem(verses(2000))).toBeNull();
  expect(referencesProblem(verses(2001))).toBe(
    'A sermon can have at most 2,000 scripture references.',
  );
  const long = (length) =>
    addReferences([], parseReferences('q'.repeat(length)));
  expect(referencesProblem(long(200))).toBeNull();
  expect(referencesProblem(long(201))).toMatch(
    'the limit is 200 characters, and this has 201',
  );
});
