import fc from 'fast-check';
import {deleteRows, saveRows} from '../../../../data/database/edits.js';
import {findSermons} from '../../../../data/database/search/findSermons.js';
import {
  parseReferences,
  referencesOverlap,
} from '../../../../logic/scripture/index.js';
import {addSearchable, allPages} from '../../../../jest/searchLibrary.js';
import {openTestLibrary} from '../../../../jest/sqlite.js';

const NOW = '2024-06-01T00:00:00.000Z';
const openLibrary = () => openTestLibrary({now: () => Date.parse(NOW)});

// Each spelling with the plain form that the model goes by.
const PLAIN = {
  grace: 'grace',
  GRÂCE: 'grace',
  disgrace: 'disgrace',
  graceful: 'graceful',
  Jesús: 'jesus',
  ἀγάπη: 'αγαπη',
  ΑΓΑΠΗΣ: 'αγαπησ',
  ox: 'ox',
  oxen: 'oxen',
  wave: 'wave',
};
const TYPED = ['grace', 'grac', 'race', 'jesus', 'αγαπη', 'ox', 'oxen', 'wave'];
const PASSAGES = [
  'John 3:16-21',
  'John 3',
  'John 2:23-3:2',
  '1 John 3:18',
  'Luke 4',
];
const VERSES = ['John 3:18', 'Jn 3:1', 'John 2', '1 John 3', 'Luke 4:4'];

const words = (most) =>
  fc.array(fc.constantFrom(...Object.keys(PLAIN)), {maxLength: most});
const day = fc
  .integer({min: 1, max: 12})
  .map((month) => new Date(Date.UTC(2024, month - 1, 9, 12)).toISOString());
const sermonArbitrary = fc.record({
  title: words(2).map((list) => ['Z', ...list]),
  summary: words(1),
  manuscript: words(6),
  notes: words(2),
  passages: fc.shuffledSubarray(PASSAGES, {maxLength: 2}),
  themes: fc.subarray(['wave', 'oxen'], {maxLength: 1}),
  status: fc.constantFrom('draft', 'ready', 'archived'),
  created_at: day,
  preached: fc.array(day, {maxLength: 2}),
});
const editArbitrary = fc.oneof(
  fc.constant('delete'),
  fc.constant({}),
  fc.record({manuscript: words(4)}),
  fc.record({title: words(2).map((list) => ['Z', ...list])}),
);
const searchArbitrary = fc.record({
  terms: fc.uniqueArray(
    fc.oneof(
      fc.constantFrom(...TYPED).map((word) => ({word})),
      fc.constantFrom(...VERSES).map((verse) => ({verse})),
      fc.constantFrom('grace wave', 'ox jesus').map((phrase) => ({phrase})),
    ),
    {
      maxLength: 2,
      selector: (term) => (term.verse ? 'verse' : JSON.stringify(term)),
    },
  ),
  filters: fc
    .subarray(
      [
        {theme: 'wave'},
        {book: 'JHN'},
        {status: 'draft'},
        {status: 'preached'},
        {from: '2024-04-01'},
      ],
      {maxLength: 2},
    )
    .map((chosen) => Object.assign({}, ...chosen)),
  limit: fc.integer({min: 1, max: 5}),
});

const plain = (list) => list.map((word) => PLAIN[word] ?? word).join(' ');
const reference = (text) => parseReferences(text)[0];
const pastOf = (sermon) => sermon.preached.filter((time) => time <= NOW).sort();
const listedAt = (sermon) => pastOf(sermon).pop() ?? sermon.created_at;

function rankOf(sermon, {word, phrase, verse}, isAlone) {
  if (verse) {
    const place = sermon.passages.findIndex((passage) =>
      referencesOverlap(reference(passage), reference(verse)),
    );
    return place < 0 ? Infinity : Math.min(place, 1);
  }
  const has = (list) => plain(list).includes(word ?? phrase);
  const isStart = word?.length >= 3;
  const inText = (list) =>
    (phrase || isStart || !isAlone) &&
    ` ${plain(list)} `.includes(` ${word ?? phrase}${isStart ? '' : ' '}`);
  const place = [
    has(sermon.title),
    has(sermon.summary) || has(sermon.themes),
    inText(sermon.manuscript) || inText(sermon.notes),
  ].indexOf(true);
  return place < 0 ? Infinity : place;
}

function passes(sermon, {theme, book, status, from}) {
  const isPreached = pastOf(sermon).length > 0;
  const dates = [
    ...sermon.preached,
    ...(isPreached ? [] : [sermon.created_at]),
  ];
  const shown =
    isPreached && sermon.status !== 'archived' ? 'preached' : sermon.status;
  return (
    (!theme || sermon.themes.includes(theme)) &&
    (!book || sermon.passages.some((text) => text.startsWith('John'))) &&
    (!status || shown === status) &&
    (!from || dates.some((date) => date >= from))
  );
}

function modelSearch(sermons, {terms, filters}) {
  const isSearch = terms.length || Object.keys(filters).length;
  return sermons
    .map((sermon, order) => ({
      ...sermon,
      order,
      rank: Math.max(
        0,
        ...terms.map((term) => rankOf(sermon, term, terms.length === 1)),
        filters.book && !sermon.passages[0]?.startsWith('John') ? 1 : 0,
      ),
    }))
    .filter((sermon) => sermon.rank < Infinity && passes(sermon, filters))
    .filter((sermon) => isSearch || sermon.status !== 'archived')
    .sort(
      (a, b) =>
        a.rank - b.rank ||
        listedAt(b).localeCompare(listedAt(a)) ||
        b.order - a.order,
    )
    .map(({id}) => id);
}

const asFields = (sermon) =>
  Object.fromEntries(
    ['title', 'summary', 'manuscript', 'notes']
      .filter((name) => sermon[name])
      .map((name) => [name, sermon[name].join(' ')]),
  );

async function fillAndEdit(db, plans) {
  const ids = await addSearchable(
    db,
    plans.map(([sermon]) => ({
      ...sermon,
      ...asFields(sermon),
      references: sermon.passages.map(reference),
      passages: '',
      engagements: sermon.preached.map((starts_at) => ({starts_at})),
    })),
  );
  await findSermons(db, {query: 'index these first'});
  for (const [index, [, edit]] of plans.entries()) {
    await db.write((tx) =>
      edit === 'delete'
        ? deleteRows(tx, 'sermons', [ids[index]])
        : saveRows(tx, 'sermons', [{id: ids[index], ...asFields(edit)}]),
    );
  }
  return plans.flatMap(([sermon, edit], index) =>
    edit === 'delete' ? [] : [{...sermon, ...edit, id: ids[index]}],
  );
}

const isExplained = ({match}) =>
  [match.title, match.passage, ...match.reasons.map(({parts}) => parts)].some(
    (parts) => parts?.some(({isMatch}) => isMatch),
  );

test('every page of every search agrees with a naive model of the rules', async () => {
  let matches = 0;
  await fc.assert(
    fc.asyncProperty(
      fc.array(fc.tuple(sermonArbitrary, editArbitrary), {
        minLength: 8,
        maxLength: 20,
      }),
      fc.array(searchArbitrary, {minLength: 20, maxLength: 20}),
      async (plans, searches) => {
        const db = await openLibrary();
        const sermons = await fillAndEdit(db, plans);
        for (const search of searches) {
          const query = search.terms
            .map(({word, verse, phrase}) => word ?? verse ?? `"${phrase}"`)
            .join(' ');
          const rows = (await allPages(db, {...search, query})).flat();
          expect(rows.map(({id}) => id)).toEqual(modelSearch(sermons, search));
          expect(rows.filter((row) => query && !isExplained(row))).toEqual([]);
          const {count} = await findSermons(db, {...search, query});
          expect(count ?? rows.length).toBe(rows.length);
          matches += rows.length;
        }
        await db.close();
      },
    ),
    {seed: 316, numRuns: 40},
  );
  expect(matches).toBeGreaterThan(1000);
});

test('no query raises an error', async () => {
  const db = await openLibrary();
  await addSearchable(db, [
    {title: 'Grace', passages: 'John 3', manuscript: 'grace AND 恩典 "law" 🙏'},
  ]);
  const awkward = [...'"“\'%_*^:()[]{}-+\\.,;? \n\0\ud800\u0301ʼ恩🙏0'];
  const piece = fc.oneof(
    fc.constantFrom(
      ...awkward,
      'AND',
      'NOT',
      'NEAR',
      'grace',
      'John 3',
      'body:',
    ),
    fc.string({unit: 'binary', maxLength: 3}),
  );
  const query = fc.array(piece, {maxLength: 12}).map((list) => list.join(''));
  const distinctWords = Array.from({length: 250}, (_, n) =>
    String.fromCharCode(0x4e00 + n),
  ).join(' ');
  const everyPsalm = `Ps ${Array.from({length: 150}, (_, n) => n + 1)}`;
  await fc.assert(
    fc.asyncProperty(query, async (text) => {
      const {rows} = await findSermons(db, {query: text});
      expect(rows.length).toBeLessThanOrEqual(1);
    }),
    {
      seed: 828,
      numRuns: 1500,
      examples: [
        [distinctWords],
        [everyPsalm],
        ['a'.repeat(500)],
        ['ﷺ'.repeat(500)],
      ],
    },
  );
  await db.close();
});
