import {deleteRows, saveRows} from '../../../../data/database/edits.js';
import {indexPending} from '../../../../data/database/search/catchUp.js';
import {listFilterChoices} from '../../../../data/database/search/filterChoices.js';
import {
  findSermons,
  listMatchingIds,
  suggestQuery,
} from '../../../../data/database/search/findSermons.js';
import {
  parseReadings,
  parseReferences,
} from '../../../../logic/scripture/index.js';
import {addSearchable, allPages} from '../../../../jest/searchLibrary.js';
import {openTestLibrary} from '../../../../jest/sqlite.js';

let db;
let now;
beforeEach(async () => {
  now = Date.parse('2025-06-01T12:00:00.000Z');
  db = await openTestLibrary({now: () => now});
});
afterEach(() => db.close());

const add = (...sermons) => addSearchable(db, sermons);
const rowsOf = async (query, filters) =>
  (await findSermons(db, {query, filters})).rows;
const titles = async (query, filters) =>
  (await rowsOf(query, filters)).map(({title}) => title);
const filtered = (filters) => titles('', filters);
const marked = (parts) =>
  parts
    .map(({text, isMatch}) => (isMatch ? `[${text}]` : text))
    .join('')
    .normalize();
const reasons = async (query) =>
  (await rowsOf(query))[0].match.reasons.map(
    ({field, parts}) => `${field}: ${marked(parts)}`,
  );

describe('the list', () => {
  test('goes by the last preaching, or else by creation, and turns as a booking passes', async () => {
    await add(
      {title: 'Booked', engagements: [{starts_at: '2025-06-08T10:00:00.000Z'}]},
      {title: 'Heard', engagements: [{starts_at: '2024-01-07T10:00:00.000Z'}]},
      {title: 'New'},
      {title: 'Put away', status: 'archived'},
    );
    expect(await titles('')).toEqual(['Heard', 'New', 'Booked']);
    expect(await filtered({status: 'preached'})).toEqual(['Heard']);

    now = Date.parse('2025-06-08T10:00:00.000Z');
    expect((await rowsOf(''))[0]).toMatchObject({
      title: 'Booked',
      status: 'preached',
      timesPreached: 1,
    });
    expect(await filtered({status: 'preached'})).toEqual(['Booked', 'Heard']);

    now = Date.parse('2025-06-02T10:00:00.000Z');
    expect(await titles('')).toEqual(['Heard', 'New', 'Booked']);
  });

  test('shows the starred passage, or else the first', async () => {
    const [first, second] = parseReferences('Rom 8; John 3');
    await add(
      {title: 'Plain', references: [first, second]},
      {title: 'Starred', references: [first, {...second, is_primary: true}]},
    );
    expect((await rowsOf('')).map(({passage}) => passage)).toEqual([
      'John 3',
      'Romans 8',
    ]);
  });

  test('follows edits, deletes and restores at once', async () => {
    const [id] = await add({title: 'Old', manuscript: 'a lighthouse'});
    const save = (change) =>
      db.write((tx) => saveRows(tx, 'sermons', [{id, ...change}]));
    expect(await titles('lighthouse')).toEqual(['Old']);
    await save({title: 'New', manuscript: 'a harbour'});
    expect(await titles('lighthouse')).toEqual([]);
    expect(await titles('harbour new')).toEqual(['New']);
    await db.write((tx) => deleteRows(tx, 'sermons', [id]));
    expect(await titles('harbour')).toEqual([]);
    await save({deleted_at: null});
    expect(await titles('harbour')).toEqual(['New']);
    await db.write((tx) => tx.run('DELETE FROM sermons'));
    await add({title: 'In its place'});
    expect(await titles('harbour')).toEqual([]);
  });
});

describe('words', () => {
  test.each([
    ['forgiv', 'On forgiveness today', 'On [forgiveness] today'],
    ['Jesus', 'Dijo Jesús así', 'Dijo [Jesús] así'],
    ['Jesús', 'JESUS wept', '[JESUS] wept'],
    ['jesus', 'Jesu\u0301s dijo', '[Jesús] dijo'],
    ['αγαπη', 'The word ἀγάπη means', 'The word [ἀγάπη] means'],
    ['ΛΟΓΟΣ', 'ἦν ὁ λόγος', 'ἦν ὁ [λόγος]'],
    ['שלום', 'Say שָׁלוֹם now', 'Say [שָׁלוֹם] now'],
    ['恩典', '神的恩典够用', '神的[恩典]够用'],
    ['은혜', '주님의은혜가 크다', '주님의[은혜]가 크다'],
    ['めぐみ', '神のめぐみです', '神の[めぐみ]です'],
    ['พระคุณ', 'ด้วยพระคุณของ', 'ด้วย[พระคุณ]ของ'],
    ['अनुग्रह', 'उसका अनुग्रह है', 'उसका [अनुग्रह] है'],
    ['святои', 'Святой Дух', '[Святой] Дух'],
    ["God's", 'It is God’s way', 'It is [God’s] way'],
    ['God’s', 'It is Godʼs way', 'It is [Godʼs] way'],
    ['soren', 'As Søren wrote', 'As [Søren] wrote'],
    ['caesar fire', 'To Cæsar a ﬁre', 'To [Cæsar] a [ﬁre]'],
    ['grace', '🥰grace🥰', '🥰[grace]🥰'],
    ['"still waters"', 'by still,\nwaters', 'by [still, waters]'],
    ['"still wat', 'by still waters', 'by [still waters]'],
    ['son of man', 'man, son of dust', '[man], [son] [of] dust'],
    ['grace -law', 'law and grace', '[law] and [grace]'],
    ['AND', 'law and grace', 'law [and] grace'],
    ['God′s', "It is God's way", "It is [God's] way"],
    ["Hawai'i", 'In Hawaiʻi now', 'In [Hawaiʻi] now'],
    ['grace/law', 'law and grace', '[law] and [grace]'],
    ['grace—law', 'law and grace', '[law] and [grace]'],
    ['9/11', 'on 11 May, after 9/11', 'on 11 May, after [9/11]'],
    ['lazarus', 'Then Lazarus rose', 'Then [Lazarus] rose'],
    ['Rom 8:28', 'See Rom 8:28.', 'See [Rom 8:28].'],
    ['Romans 8:28', 'See (Rom. 8.28-30)', 'See ([Rom. 8.28]-30)'],
    ['Rom. viii. 28', 'See Rom. viii. 28', 'See [Rom. viii. 28]'],
    ['Psalm 23', 'Ps. 23 or Psalms 23', '[Ps. 23] or [Psalms 23]'],
    ['2 Corinthians 5', 'II Cor. 5, 2Cor 5', '[II Cor. 5], [2Cor 5]'],
    ['Rom 8:28, 31', 'See Romans 8:31', 'See [Romans 8:31]'],
    ['John 3:16', '1. John 3:16', '1. [John 3:16]'],
    ['John 3:16', 'Luke 8:1 John 3:16', 'Luke 8:1 [John 3:16]'],
    ['John 3:16', '1 John 3:16, Jn 3:16', '1 John 3:16, [Jn 3:16]'],
    ['1 John 3:16', 'So 1\nJohn 3:16', 'So [1 John 3:16]'],
    ['John 3:16', 'Point 1\nJohn 3:16', 'Point 1 [John 3:16]'],
    ['gods love', 'Of God’s love', 'Of [God’s] [love]'],
    ['"gods love"', "Of God's love", "Of [God's love]"],
    ['"the lord"', "On the Lord's day", "On [the Lord]'s day"],
    ['dont fear', 'Don’t fear', '[Don’t] [fear]'],
    ['amour', "De l'amour", "De l'[amour]"],
    ['resurrection', 'The re**sur**rection', 'The [re**sur**rection]'],
    ['unbelief', 'Our _un_belief', 'Our _[un_belief]'],
    [
      '"the resurrection of"',
      'the resur-\r\nrection of',
      '[the resur- rection of]',
    ],
    ['"is self-control"', 'It is self-\ncontrol', 'It [is self- control]'],
    ['art', 'the heart, thou (art)', 'the heart, thou ([art])'],
  ])('%s finds %j', async (query, manuscript, snippet) => {
    await add({title: 'X', manuscript}, {title: 'Y', manuscript: 'Nothing'});
    expect(await titles(query)).toEqual(['X']);
    expect(await reasons(query)).toEqual([`manuscript: ${snippet}`]);
  });

  test.each([
    ['giveness', 'forgiveness'],
    ['fo', 'fo forgiveness'],
    ['恩', '神的恩典'],
    ['은혜', '좋은 혜택'],
    ["God's", 'God so loved'],
    ['"waters still"', 'still waters'],
    ['"the law"', 'the lawn'],
    ['grace OR law', 'grace'],
    ['John 3:16', 'First John 3:16, I Jn 3:16 and (1st John 3:16)'],
    ['John 3:16', '1 John 3:16; 1 Jn. 3.16'],
    ['resign', 'to re-sign'],
    ['Isaiah 40', 'He is 40 today'],
    ['1 Cor 13', '2 Cor 13'],
    ['%', 'grace'],
    ['gr_ce', 'grace'],
  ])('%s does not find %j', async (query, manuscript) => {
    await add({title: 'X', manuscript});
    expect(await titles(query)).toEqual([]);
  });

  test.each([
    ['lords prayer', 'The [Lord’s] [Prayer]'],
    ['"lords prayer"', 'The [Lord’s Prayer]'],
    ["mother's day", "[Mothers]' [Day]"],
    ['"mother\'s day"', "[Mothers' Day]"],
    ["st mary's", '[St] [Marys]'],
    ['grace&law', '[Grace] & [Law]'],
    ['unbelief', '[Un*belie*f]'],
    ['q&a', '[Q&A] at last'],
    ['"grace & law"', '[Grace & Law]'],
    ['🙏🙏🙏', 'Thanks [🙏🙏🙏]'],
  ])('%s finds the title %s', async (query, shown) => {
    await add({title: shown.replace(/[[\]]/g, '')}, {title: 'Nothing'});
    const rows = await rowsOf(query);
    expect(rows.map(({match}) => marked(match.title))).toEqual([shown]);
  });

  test('match anywhere in every short field, and the result says which', async () => {
    await add({
      title: '100% Amazing',
      themes: ['Forgiveness'],
      passages: 'Rom 8; Hezekiah 4',
      series: 'Wilderness',
      occasion: 'Harvest',
      default_location: 'São Paulo',
      summary: 'About lamps',
      outline: 'Three kites',
      notes: 'Bring bread',
      engagements: [
        {
          starts_at: '2024-01-07T10:00:00.000Z',
          church: 'St. Mary’s',
          location: 'Leeds',
          occasion: 'Funeral',
        },
      ],
    });
    const expected = {
      given: 'theme: For[given]ess',
      ezekia: 'reference: H[ezekia]h 4',
      dern: 'series: Wil[dern]ess',
      rv: 'occasion: Ha[rv]est',
      'sao p': 'location: [São] [P]aulo',
      amps: 'summary: About l[amps]',
      kite: 'outline: Three [kites]',
      bread: 'notes: Bring [bread]',
      '"st mary\'s"': 'church: [St. Mary’s]',
      eeds: 'location: L[eeds]',
      funer: 'occasion: [Funer]al',
    };
    for (const [query, reason] of Object.entries(expected)) {
      expect(await reasons(query)).toEqual([reason]);
    }
    expect(marked((await rowsOf('%'))[0].match.title)).toBe('100[%] Amazing');
  });

  test.each(['lighthouse', 'Líghthouse'])(
    'a snippet is cut around %s, however deep in the text',
    async (word) => {
      const filler = 'So ἀγάπη goes on. '.repeat(12_000);
      await add({
        title: 'X',
        manuscript: `${filler}A ${word} shone. ${filler}`,
      });
      const [reason] = await reasons('lighthouse');
      expect(reason).toMatch(
        new RegExp(`^manuscript: ….{10,40}A \\[${word}\\] shone.{40,80}…$`),
      );
    },
  );

  test('headings come first, then other short fields, then text; archived sermons are found', async () => {
    await add(
      {title: 'Hope, older'},
      {title: 'Hope, archived', status: 'archived'},
      {title: 'Themed', themes: ['Hope']},
      {title: 'Written', manuscript: 'hope'},
    );
    expect(await titles('hope')).toEqual([
      'Hope, archived',
      'Hope, older',
      'Themed',
      'Written',
    ]);
  });

  test.each([30, 330])(
    'that order holds from page to page among %i matches',
    async (count) => {
      const kinds = [
        {title: 'Hope'},
        {title: 'Themed', themes: ['Hope']},
        {title: 'Written', manuscript: 'hope'},
      ];
      const ids = await add(
        ...Array.from({length: count}, (_, n) => ({
          ...kinds[n % 3],
          series: 'Lent',
        })),
      );
      await indexPending(db);
      const expected = kinds.flatMap((_, kind) =>
        ids.filter((id, n) => n % 3 === kind).reverse(),
      );
      for (const filters of [{}, {series: 'Lent'}]) {
        const pages = await allPages(db, {query: 'hope', filters});
        expect(pages.flat().map(({id}) => id)).toEqual(expected);
      }
    },
  );

  test('a query over the limit is refused with the limit', async () => {
    const {rows, problem} = await findSermons(db, {query: 'a'.repeat(501)});
    expect(rows).toEqual([]);
    expect(problem).toMatch(/limit is 500 characters, and this has 501/);
  });
});

describe('verses', () => {
  beforeEach(() =>
    add(
      {title: 'Gospel', passages: 'John 3:16-21', themes: ['Grace']},
      {title: 'Letter', passages: '1 John 3:18', manuscript: '1 John 3:18'},
      {title: 'Across', passages: 'Gen 1; John 2:23-4:2'},
      {title: 'Whole', passages: 'Job'},
      {title: 'A job well done'},
      {title: 'Psalm 23 at night'},
      {title: 'Aside', manuscript: 'See Psalm 23:4.'},
    ),
  );

  test.each([
    ['John 3:18', ['Gospel', 'Across']],
    ['jn 3:1', ['Across']],
    ['John 3:21-30', ['Gospel', 'Across']],
    ['John 3:', ['Gospel', 'Across']],
    ['John 4:3', []],
    ['1 Jn 3', ['Letter']],
    ['Job 38:4', ['Whole']],
    ['Job', ['A job well done', 'Whole']],
    ['grace john 3', ['Gospel']],
    ['ps 23', ['Psalm 23 at night', 'Aside']],
    ['ps 2', []],
    ['John 3:16, 30', ['Gospel', 'Across']],
    ['John 1:1; 4:1', ['Across']],
    ['John 3:16 Gen 1', ['Across']],
  ])('%s', async (query, expected) => {
    expect(await titles(query)).toEqual(expected);
  });

  test("pages stay full and in order when most texts cite John's letter instead", async () => {
    const numbers = Array.from({length: 40}, (_, n) => n);
    await add(
      ...numbers.map((n) => ({
        title: `Text ${n}`,
        manuscript: n % 4 ? 'See 1 John 5:4.' : 'See John 5:4.',
      })),
    );
    const pages = (await allPages(db, {query: 'John 5:4', limit: 3})).map(
      (rows) => rows.map(({title}) => Number(title.slice(5))),
    );
    expect(pages).toEqual([[36, 32, 28], [24, 20, 16], [12, 8, 4], [0]]);
  });

  test('every part of a split reading is the main passage, and a book outside the 66 is found by name', async () => {
    await add(
      {title: 'Prodigal', references: parseReadings('Luke 15:1-3, 11b-32')},
      {title: 'Tested', passages: 'Sir 2:1-11'},
    );
    const [reference] = parseReferences('Luke 15:20');
    const [row] = await rowsOf('', {reference, mainOnly: true});
    expect(marked(row.match.passage)).toBe('[Luke 15:1-3, 11b-32]');
    for (const query of ['Sirach', 'Sir 2']) {
      expect(await titles(query)).toEqual(['Tested']);
    }
  });

  test('the reference that matched is shown', async () => {
    const [main, other] = await rowsOf('John 3:18');
    expect(marked(main.match.passage)).toBe('[John 3:16-21]');
    expect(other.match.reasons[0].field).toBe('reference');
  });

  test('the book and reference filters go by linked references alone', async () => {
    expect(await filtered({book: 'JHN'})).toEqual(['Gospel', 'Across']);
    expect(await filtered({book: 'PSA'})).toEqual([]);
    const [reference] = parseReferences('John 4');
    expect(await filtered({reference})).toEqual(['Across']);
    const [exactReference] = parseReferences('John 3:16-21');
    expect(await filtered({exactReference})).toEqual(['Gospel']);
  });

  test('sermons on a passage come before those that mention it, which can be left out', async () => {
    const [on, mentioning] = await rowsOf('', {book: 'JHN'});
    expect([on.title, mentioning.title]).toEqual(['Gospel', 'Across']);
    expect(marked(mentioning.match.reasons[0].parts)).toBe('[John 2:23–4:2]');
    expect(await filtered({book: 'JHN', mainOnly: true})).toEqual(['Gospel']);
    expect(await filtered({book: 'PSA', mainOnly: true})).toEqual([]);
  });

  test.each(['St James', 'st. james', 'Saint James'])(
    "%s puts the church's sermons before the epistle's",
    async (query) => {
      const at = (church) => [{church, starts_at: '2010-01-03T10:00:00.000Z'}];
      await add(
        {title: 'Visiting', engagements: at('The Church of St. James')},
        {title: 'Again', engagements: at('Saint James’')},
        {title: 'Steadfast', passages: 'James 1:2-4'},
        {title: 'First things', manuscript: 'King James said'},
      );
      expect(await titles(query)).toEqual(['Again', 'Visiting', 'Steadfast']);
    },
  );

  test('so does a saint with no book of that name', async () => {
    const starts_at = '2010-01-03T10:00:00.000Z';
    await add(
      {title: 'Visiting', engagements: [{church: 'St Peter’s', starts_at}]},
      {title: 'Steadfast', passages: '1 Peter 1'},
    );
    expect(await titles('St Peter')).toEqual(['Visiting', 'Steadfast']);
  });
});

describe('dates in a query', () => {
  const on = (starts_at) => [{starts_at, utc_offset_minutes: -360}];
  beforeEach(() =>
    add(
      {title: 'Advent', engagements: on('2024-12-08T16:00:00.000Z')},
      {title: 'Watchnight', engagements: on('2025-01-01T05:00:00.000Z')},
      {title: 'Unpreached', created_at: '2019-09-15T12:00:00.000Z'},
      {title: 'Recalled', manuscript: 'In 2019, and December of 2024'},
    ),
  );

  test.each([
    ['December 2024', ['Watchnight', 'Advent', 'Recalled']],
    ['dec 2024', ['Watchnight', 'Advent', 'Recalled']],
    ['2024-12', ['Watchnight', 'Advent']],
    ['8 December 2024', ['Advent']],
    ['Dec. 31st, 2024', ['Watchnight']],
    ['2024-12-08', ['Advent']],
    ['advent 2024', ['Advent']],
    ['2019', ['Unpreached', 'Recalled']],
    ['Sept 2019', ['Unpreached']],
    ['Mar 2019', []],
    ['2025', []],
    ['"2019"', ['Recalled']],
  ])('%s', async (query, expected) => {
    expect(await titles(query)).toEqual(expected);
  });

  test('the row says which day matched', async () => {
    expect(await reasons('December 2024')).toEqual(['date: [31 Dec 2024]']);
    expect(await reasons('2019')).toEqual(['created: [15 Sep 2019]']);
  });
});

describe('sorts, counts and all that match', () => {
  const on = (...days) =>
    days.map((day) => ({starts_at: `${day}T10:00:00.000Z`}));
  let ids;
  beforeEach(async () => {
    ids = await add(
      {
        title: 'Part 10',
        passages: 'Rom 8',
        notes: 'hope',
        engagements: on('2018-01-07'),
      },
      {
        title: 'Élan',
        passages: 'Gen 12',
        themes: ['Hope'],
        engagements: on('2010-01-03', '2024-01-07', '2025-07-06', '2025-06-08'),
      },
      {title: 'part 2', passages: 'Gen 2; Rev 1', notes: 'hope'},
      {title: 'Hope', engagements: on('2019-01-06')},
    );
  });

  test.each([
    ['lastPreached', ['Élan', 'Hope', 'Part 10', 'part 2']],
    ['longestUnpreached', ['Part 10', 'Hope', 'part 2', 'Élan']],
    ['created', ['Hope', 'part 2', 'Élan', 'Part 10']],
    ['title', ['Élan', 'Hope', 'part 2', 'Part 10']],
    ['bible', ['part 2', 'Élan', 'Part 10', 'Hope']],
  ])('%s orders the Library and a search alike', async (sort, expected) => {
    for (const query of ['', 'hope']) {
      const pages = await allPages(db, {query, sort, limit: 3});
      expect(pages.flat().map(({title}) => title)).toEqual(expected);
    }
  });

  test('the count and the ids go beyond the first page', async () => {
    const {rows, count} = await findSermons(db, {query: 'hope', limit: 1});
    expect([rows.length, count]).toEqual([1, 4]);
    expect(await listMatchingIds(db, {query: 'hope'})).toEqual(
      [3, 1, 2, 0].map((index) => ids[index]),
    );
    expect(await listMatchingIds(db, {filters: {book: 'ROM'}})).toEqual([
      ids[0],
    ]);
  });

  test('a row has its next booking', async () => {
    const [row] = await rowsOf('elan');
    expect(row.nextBooking.starts_at).toBe('2025-06-08T10:00:00.000Z');
    expect(row.lastPreached.starts_at).toBe('2024-01-07T10:00:00.000Z');
  });
});

describe('a query with no hits', () => {
  test.each([
    ['resurection', 'resurrection'],
    ['Ressurection garce', 'resurrection grace'],
    ['resurr garce', 'resurr grace'],
    ['"the resurection"', '"the resurrection"'],
    ['Habbakuk', 'habakkuk'],
    ['lighthose', null],
    ['zeppelin', null],
    ['garce habakkuk', null],
  ])('%s is offered %s', async (query, expected) => {
    const [, , gone] = await add(
      {title: 'Easter', manuscript: 'The resurrection is all of grace'},
      {title: 'Habakkuk waits'},
      {title: 'Lighthouse', manuscript: 'A lighthouse'},
    );
    await indexPending(db);
    await db.write((tx) => deleteRows(tx, 'sermons', [gone]));
    expect(await titles(query)).toEqual([]);
    expect(await suggestQuery(db, {query})).toBe(expected);
  });
});

describe('filters', () => {
  const past = '2024-01-07T10:00:00.000Z';
  const mary = {church: 'St. Mary’s', location: 'Leeds'};

  test('a date range goes by the date where the sermon was preached', async () => {
    await add(
      {
        title: 'Chicago',
        engagements: [
          {starts_at: '2024-01-01T05:00:00.000Z', utc_offset_minutes: -360},
        ],
      },
      {
        title: 'Auckland',
        engagements: [
          {starts_at: '2023-12-31T20:00:00.000Z', utc_offset_minutes: 780},
        ],
      },
      {title: 'Unpreached', created_at: '2022-05-15T12:00:00.000Z'},
    );
    const day = (date) => filtered({from: date, to: date});
    expect(await day('2023-12-31')).toEqual(['Chicago']);
    expect(await day('2024-01-01')).toEqual(['Auckland']);
    expect(await filtered({to: '2022-12-31'})).toEqual(['Unpreached']);
    expect(await filtered({from: '2022-06-01'})).toHaveLength(2);
  });

  test('"not yet preached at" knows a church however it is typed, and by its town', async () => {
    await add(
      {title: 'Heard', engagements: [{...mary, starts_at: past}]},
      {
        title: 'York',
        engagements: [{...mary, location: 'York', starts_at: past}],
      },
      {
        title: 'Booked',
        engagements: [{...mary, starts_at: '2026-01-01T10:00:00.000Z'}],
      },
    );
    const notPreachedAt = {church: 'st marys', location: 'LEEDS'};
    expect(await filtered({notPreachedAt})).toEqual(['York', 'Booked']);
  });

  test('names match whole, on the sermon or its engagements, and are offered once', async () => {
    await add(
      {title: 'A', themes: ['Joy'], series: 'Lent', default_location: 'leeds'},
      {
        title: 'B',
        themes: ['Joyful'],
        engagements: [{...mary, starts_at: past, occasion: 'Easter'}],
      },
    );
    expect(await filtered({theme: 'JOY'})).toEqual(['A']);
    expect(await filtered({location: 'Leeds'})).toEqual(['B', 'A']);
    expect(await filtered({location: 'Leeds', series: 'Lent'})).toEqual(['A']);
    expect(await filtered({occasion: 'easter'})).toEqual(['B']);
    expect(await listFilterChoices(db)).toEqual({
      theme: ['Joy', 'Joyful'],
      series: ['Lent'],
      location: [expect.stringMatching(/^leeds$/i)],
      occasion: ['Easter'],
      churches: [mary],
    });
  });
});
