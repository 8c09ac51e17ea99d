import {deleteRows, saveRows} from '../../../../data/database/edits.js';
import {
  catchUp,
  indexPending,
} from '../../../../data/database/search/catchUp.js';
import {findSermons} from '../../../../data/database/search/findSermons.js';
import {keepIndexFresh} from '../../../../data/database/search/keepIndexFresh.js';
import {openLibrary} from '../../../../data/database/openLibrary.js';
import {sql} from '../../../../data/database/sql.js';
import {foldText} from '../../../../logic/search/foldText.js';
import {indexedText} from '../../../../logic/search/searchForms.js';
import {addSearchable} from '../../../../jest/searchLibrary.js';
import {openNodeConnection} from '../../../../jest/sqlite.js';

let db;
let now;
let answers;
let isDiskFull;
beforeEach(async () => {
  const {execute, close} = openNodeConnection();
  now = Date.parse('2025-06-01T12:00:00.000Z');
  answers = [];
  isDiskFull = false;
  const connection = {
    close,
    async execute(text, values) {
      if (isDiskFull && text === 'COMMIT') {
        throw new Error('database or disk is full');
      }
      const answer = await execute(text, values);
      answers.push(answer);
      return answer;
    },
  };
  db = await openLibrary({connection, ownerId: 'owner', now: () => now});
});
afterEach(() => {
  jest.useRealTimers();
  return db.close();
});

const LONG = 'The tide came in. '.repeat(1200);
const addMany = (count) =>
  addSearchable(
    db,
    Array.from({length: count}, (_, n) => ({
      title: `Sermon ${n}`,
      manuscript: `${LONG} lighthouse`,
    })),
  );
const staleTexts = async () =>
  (await db.all('SELECT number FROM stale_texts')).length;

test('during a backlog everything is listed, a new save is found, and search says that it is behind', async () => {
  await addMany(80);
  const list = await findSermons(db, {limit: 100});
  expect([list.rows.length, list.isIndexing]).toEqual([80, false]);

  now += 1000;
  await addSearchable(db, [{title: 'Saved', notes: 'a harbour'}]);
  now -= 1000;
  await addMany(20);
  const found = await findSermons(db, {query: 'harbour'});
  expect([found.rows[0].title, found.isIndexing]).toEqual(['Saved', true]);

  await indexPending(db);
  const all = await findSermons(db, {query: 'lighthouse', limit: 200});
  expect([all.rows.length, all.isIndexing]).toEqual([100, false]);
});

test('the background catches up after a write, but not while paused or once stopped', async () => {
  jest.useFakeTimers();
  let isPaused = true;
  const stop = keepIndexFresh(db, {isPaused: () => isPaused});
  await addMany(60);
  await jest.advanceTimersByTimeAsync(2000);
  expect(await staleTexts()).toBe(60);

  isPaused = false;
  await jest.advanceTimersByTimeAsync(2000);
  expect([await staleTexts(), await catchUp(db)]).toEqual([0, false]);
  expect(jest.getTimerCount()).toBe(0);

  stop();
  await addMany(1);
  await jest.advanceTimersByTimeAsync(2000);
  expect(await staleTexts()).toBe(1);
});

test('text is indexed again only when it has changed', async () => {
  const [id] = await addMany(1);
  await indexPending(db);
  const save = (fields) =>
    db.write((tx) => saveRows(tx, 'sermons', [{id, ...fields}]));
  await save({title: 'Renamed', manuscript: `${LONG} lighthouse`});
  expect(await staleTexts()).toBe(0);
  await save({notes: 'Shorter next time'});
  expect(await staleTexts()).toBe(1);
});

test('a row reads its manuscript only for a snippet', async () => {
  await addMany(5);
  await indexPending(db);
  answers = [];
  await findSermons(db);
  expect((await findSermons(db, {query: 'sermon'})).rows).toHaveLength(5);
  expect(JSON.stringify(answers).length).toBeLessThan(LONG.length);
});

test('a deleted sermon leaves the index', async () => {
  const [id] = await addMany(1);
  const indexed = async () => {
    await indexPending(db);
    return db.all(
      "SELECT rowid FROM sermon_fields('sermon') UNION ALL SELECT rowid FROM sermon_text('tide')",
    );
  };
  expect(await indexed()).toHaveLength(2);
  await db.write((tx) => deleteRows(tx, 'sermons', [id]));
  expect(await indexed()).toEqual([]);
});

test('a theme or reference that arrives after its sermon, or before it, is found', async () => {
  const save = (table, row) => db.write((tx) => saveRows(tx, table, [row]));
  const count = async (query) => (await findSermons(db, {query})).rows.length;
  await save('scripture_refs', {
    id: 'r',
    sermon_id: 's',
    book_code: 'ROM',
    chapter: 8,
    label: 'Romans 8',
  });
  await save('sermon_themes', {id: 'l', sermon_id: 's', theme_id: 't'});
  expect(await count('Rom 8:28')).toBe(0);
  await save('sermons', {
    id: 's',
    title: 'Late',
    created_at: new Date(now).toISOString(),
  });
  expect([await count('Rom 8:28'), await count('hope')]).toEqual([1, 0]);
  await save('themes', {id: 't', name: 'Hope'});
  expect(await count('hope')).toBe(1);
});

test('on a full disk what is indexed is searched, and the last save is listed and found by its title', async () => {
  const [, gone] = await addMany(2);
  await indexPending(db);
  await addSearchable(db, [{title: 'Last in', manuscript: 'lighthouse'}]);
  await db.write((tx) => deleteRows(tx, 'sermons', [gone]));
  isDiskFull = true;
  const titles = async (query) =>
    (await findSermons(db, {query})).rows.map(({title}) => title);
  expect(await titles('')).toEqual(['Last in', 'Sermon 0']);
  expect(await titles('last')).toEqual(['Last in']);
  const {rows, isIndexing} = await findSermons(db, {query: 'lighthouse'});
  expect([rows.length, isIndexing]).toEqual([1, true]);
});

test('SQLite folds every character that is left to it just as foldText does', async () => {
  const plain = Array.from({length: 0x2100}, (_, code) =>
    String.fromCharCode(code),
  ).filter((character) => indexedText(character) === character);
  expect(plain).toEqual(expect.arrayContaining([...'é’—…']));
  const tokens = await db.write(async (tx) => {
    await tx.run(
      'CREATE VIRTUAL TABLE tokens USING fts5vocab(sermon_text, instance)',
    );
    await tx.runForRows(
      (tuples) => sql`INSERT INTO sermon_text (rowid, notes) VALUES ${tuples}`,
      [plain, plain.map(foldText)].map((characters, rowid) => [
        rowid,
        characters.map((character) => `a${character}b`).join(' '),
      ]),
    );
    return tx.all('SELECT doc, term FROM tokens ORDER BY offset');
  });
  const termsOf = (rowid) =>
    tokens.filter(({doc}) => doc === rowid).map(({term}) => term);
  expect(termsOf(0)).toEqual(termsOf(1));
});
