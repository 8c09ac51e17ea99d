import {mkdtempSync, readFileSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {gunzipSync} from 'node:zlib';
import {findSermons} from '../../../data/database/search/findSermons.js';
import {addSermons} from '../../../data/database/addSermons.js';
import {listDrafts, readDraft} from '../../../data/database/drafts.js';
import {MIGRATIONS} from '../../../data/database/migrations/index.js';
import {readUnsent} from '../../../data/database/sync/outbox.js';
import {readSyncState} from '../../../data/database/sync/syncState.js';
import {openTestLibrary} from '../../../jest/sqlite.js';

let folder;
let file;
beforeEach(() => {
  folder = mkdtempSync(join(tmpdir(), 'sermon-library-'));
  file = join(folder, 'library.sqlite');
});
afterEach(() => rmSync(folder, {recursive: true}));

const add = (db, sermon) => db.write((tx) => addSermons(tx, [sermon]));
const unpackFixture = (version) =>
  writeFileSync(
    file,
    gunzipSync(
      readFileSync(`__tests__/fixtures/phone-database-${version}.sqlite.gz`),
    ),
  );
const titles = async (db) =>
  (await db.all('SELECT title FROM sermons')).map(({title}) => title);

test('a failed migration leaves the file untouched', async () => {
  const db = await openTestLibrary({file});
  await add(db, {title: 'Kept'});
  await db.close();
  const before = readFileSync(file);

  const migrations = [...MIGRATIONS, ['DELETE FROM sermons'], ['NOT SQL']];
  await expect(openTestLibrary({file, migrations})).rejects.toMatchObject({
    code: 'storage_failed',
  });
  expect(readFileSync(file).equals(before)).toBe(true);
});

test('a later migration runs once, and an older app refuses the result', async () => {
  await (await openTestLibrary({file})).close();
  const migrations = [...MIGRATIONS, ['CREATE TABLE added (id)']];
  await (await openTestLibrary({file, migrations})).close();
  await (await openTestLibrary({file, migrations})).close();
  await expect(openTestLibrary({file})).rejects.toMatchObject({
    code: 'newer_library',
  });
});

test('a write that fails takes no other write with it, and is not announced', async () => {
  const db = await openTestLibrary();
  const announced = [];
  db.onChange(({hasEdits}) => announced.push(hasEdits));
  const failing = db.write(async (tx) => {
    await addSermons(tx, [{title: 'Undone'}]);
    throw new Error('stop');
  });
  const following = add(db, {title: 'Kept'});
  await expect(failing).rejects.toThrow('stop');
  await following;
  expect(await titles(db)).toEqual(['Kept']);
  expect(announced).toEqual([true]);
});

test('a full disk is named as the cause, and writing works again once there is room', async () => {
  const db = await openTestLibrary({file});
  const {page_count} = await db.get('PRAGMA page_count');
  await db.get(`PRAGMA max_page_count = ${page_count}`);
  const sermon = {title: 'Long', manuscript: 'word '.repeat(50_000)};
  await expect(add(db, sermon)).rejects.toMatchObject({code: 'storage_full'});
  await db.get('PRAGMA max_page_count = 100000');
  await add(db, sermon);
  expect(await titles(db)).toEqual(['Long']);
  await db.close();
});

test('text over a limit is refused with the limit, counted in characters', async () => {
  const db = await openTestLibrary();
  await add(db, {title: '🙏'.repeat(200)});
  await expect(add(db, {title: 'a'.repeat(201)})).rejects.toThrow(
    'Title is too long: the limit is 200 characters, and this has 201.',
  );
  expect(await titles(db)).toHaveLength(1);
});

test.each([2, 3])(
  'the migrations still make the schema of version %i',
  async (version) => {
    const schemaOf = async (options) => {
      const db = await openTestLibrary({
        ...options,
        migrations: MIGRATIONS.slice(0, version),
      });
      const schema = await db.all(
        'SELECT name, sql FROM sqlite_schema ORDER BY name',
      );
      await db.close();
      return schema.map(({name, sql}) => [name, sql?.replace(/\s+/g, ' ')]);
    };
    unpackFixture(version);
    expect(await schemaOf()).toEqual(await schemaOf({file}));
  },
);

test.each([2, 3])('opens a version %i library whole', async (version) => {
  unpackFixture(version);
  const db = await openTestLibrary({file});
  const {rows} = await findSermons(db, {query: 'lighthouse 2 Cor 12:9'});
  expect(rows).toMatchObject([
    {title: 'Grace Enough', themes: ['Grace'], timesPreached: 1},
  ]);
  const byTitle = await findSermons(db, {query: 'nough'});
  expect(byTitle.rows).toMatchObject([{title: 'Grace Enough'}]);
  await db.close();
});

test('a version 3 library keeps its drafts and unsent fields', async () => {
  unpackFixture(3);
  const db = await openTestLibrary({file});
  expect((await listDrafts(db)).map(({title}) => title)).toEqual(
    expect.arrayContaining(['Sent draft', 'Unsent draft']),
  );
  expect((await readDraft(db, 'unsent')).typed.manuscript).toBe(
    'Typed after the sync',
  );
  const {changes} = await readUnsent(db, await readSyncState(db), {
    tables: ['sermons'],
    after: '',
    maxBytes: Infinity,
  });
  expect(changes).toMatchObject([
    {changed: ['notes'], row: {notes: 'Unsent notes'}},
  ]);
  await db.close();
});
