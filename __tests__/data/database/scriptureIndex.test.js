import {deleteRows} from '../../../data/database/edits.js';
import {
  countSermonsByBook,
  countSermonsByChapter,
  listChapterCitations,
} from '../../../data/database/scriptureIndex.js';
import {findRelatedSermons} from '../../../data/database/studyHelp.js';
import {putSermon} from '../../../jest/ministry.js';
import {openTestLibrary} from '../../../jest/sqlite.js';
import {
  parseReadings,
  parseReferences,
} from '../../../logic/scripture/index.js';

let db;
beforeEach(async () => {
  db = await openTestLibrary();
});
afterEach(() => db.close());

const put = (title, scripture, fields) =>
  putSermon(db, {title, scripture, ...fields});
const remove = (table, ids) => db.write((tx) => deleteRows(tx, table, ids));

async function referencesIn(bookCode, chapter, mainOnly) {
  const {sermons, references} = await listChapterCitations(
    db,
    bookCode,
    chapter,
    mainOnly,
  );
  return [sermons, references.map((row) => [row.reference.label, row.sermons])];
}

describe('the Scripture tab', () => {
  test('counts each sermon once, and a range under each chapter that it touches', async () => {
    await put('Love', '1 Cor 12:31–14:1; 13:4; 13:13');
    await put('Gifts', '1 Cor 13:4; Rom 12; Tobit 4', {status: 'archived'});
    await put('Whole', 'Ruth');
    expect((await countSermonsByBook(db)).all).toEqual({
      '1CO': 2,
      ROM: 1,
      RUT: 1,
    });
    expect(await countSermonsByChapter(db, '1CO')).toEqual({
      sermons: 2,
      chapters: {12: 1, 13: 2, 14: 1},
    });
    expect((await countSermonsByChapter(db, 'RUT')).chapters).toEqual({
      1: 1,
      2: 1,
      3: 1,
      4: 1,
    });
    expect(await referencesIn('1CO', 13)).toEqual([
      2,
      [
        ['1 Corinthians 12:31–14:1', 1],
        ['1 Corinthians 13:4', 2],
        ['1 Corinthians 13:13', 1],
      ],
    ]);
    expect(await referencesIn('1CO', 15)).toEqual([0, []]);
  });

  test('two ways of writing the same verses are one reference', async () => {
    await put('One', 'Psalm 23');
    await put('Two', 'Ps 23:1-6');
    expect(await referencesIn('PSA', 23)).toEqual([2, [['Psalm 23', 2]]]);
  });

  test('main passages are counted apart, and a split reading counts whole', async () => {
    await put('Lost', '', {
      references: parseReadings('Luke 14:25-27; 15:11-32; Matt 18:12'),
    });
    await put('Sheep', 'Rom 88; Matt 18:12-14; Luke 15:4');
    await put('Psalm 23', 'Sir 2:1');
    expect(await countSermonsByBook(db)).toEqual({
      all: {LUK: 2, MAT: 2},
      main: {LUK: 1, MAT: 1},
      isIndexing: false,
    });
    expect(await countSermonsByChapter(db, 'LUK', true)).toEqual({
      sermons: 1,
      chapters: {14: 1, 15: 1},
    });
    expect(await referencesIn('LUK', 15, true)).toEqual([
      1,
      [['Luke 15:11-32', 1]],
    ]);
  });

  test('a whole chapter or book takes in the verses of the Hebrew numbering', async () => {
    await put('Whole', 'Joel');
    await put('Valley', 'Joel 4:12-21');
    expect(await referencesIn('JOL', 4)).toEqual([
      2,
      [
        ['Joel', 1],
        ['Joel 4:12-21', 1],
      ],
    ]);
  });

  test('deleted sermons and removed references do not count', async () => {
    await remove('sermons', [await put('Deleted', 'John 3:16; Mark 1-2')]);
    await put('Edited', 'John 3:17; John 4');
    const {id} = await db.get(
      'SELECT id FROM scripture_refs WHERE verse_start = 17',
    );
    await remove('scripture_refs', [id]);
    expect((await countSermonsByBook(db)).all).toEqual({JHN: 1});
    expect(await countSermonsByChapter(db, 'JHN')).toEqual({
      sermons: 1,
      chapters: {4: 1},
    });
    expect(await referencesIn('JHN', 3)).toEqual([0, []]);
  });
});

describe('Study Help', () => {
  const related = (scripture, options) =>
    findRelatedSermons(db, {
      references: parseReferences(scripture),
      themes: [],
      limit: 10,
      ...options,
    });

  test('finds shared verses and themes, with passages first', async () => {
    const sermonId = await put('This one', 'John 3:16-18', {themes: ['Grace']});
    await put('Theme only', 'John 3:19', {themes: ['Grace', 'Hope']});
    await put('Across chapters', 'John 2:23–3:16');
    await put('Both', 'John 3; Rom 5:8', {themes: ['grace']});
    await put(
      'Near misses',
      'John 3:15; John 2:1–3:15; John 3:19–4:2; 1 John 3:16; Tobit 4',
    );
    await remove('sermons', [
      await put('Deleted', 'John 3:16', {themes: ['Grace']}),
    ]);
    const {rows} = await related('John 3:16-18; John 3:17; Tobit 4', {
      sermonId,
      themes: ['GRACE'],
    });
    expect(rows.map(({title, on, themes}) => [title, on, themes])).toEqual([
      ['Both', ['John 3'], ['Grace']],
      ['Across chapters', ['John 2:23–3:16'], []],
      ['Theme only', [], ['Grace']],
    ]);
  });

  test('sermons on the main passage come first, and those that only mention it last', async () => {
    await put('Mentions all', 'Mark 1; Luke 15:4; Luke 15:11; Psalm 23');
    await put('On a mention', 'Psalm 23:1');
    await put('On the text', 'Luke 15:11-32');
    const {rows} = await related('Luke 15; Psalm 23');
    expect(
      rows.map(({title, on, passages}) => [title, on, passages.length]),
    ).toEqual([
      ['On the text', ['Luke 15:11-32'], 0],
      ['On a mention', ['Psalm 23:1'], 0],
      ['Mentions all', [], 3],
    ]);
  });

  test('pages reach every related sermon once, newest first', async () => {
    for (const year of [2001, 2003, 2002]) {
      await put(`In ${year}`, 'Ruth 2:4', {
        created_at: `${year}-01-01T00:00:00.000Z`,
      });
    }
    const first = await related('Ruth', {limit: 2});
    const second = await related('Ruth', {limit: 2, after: first.next});
    expect([...first.rows, ...second.rows].map(({title}) => title)).toEqual([
      'In 2003',
      'In 2002',
      'In 2001',
    ]);
    expect(second.next).toBeNull();
  });
});
