import {addSermons} from '../../../data/database/addSermons.js';
import {writeDraft} from '../../../data/database/drafts.js';
import {addRows, deleteRows, saveRows} from '../../../data/database/edits.js';
import {
  changeEntry,
  listEntries,
  listFailures,
  readBatch,
  summariseEntries,
} from '../../../data/database/imports/entries.js';
import {
  listImports,
  previewUndo,
  undoImport,
} from '../../../data/database/imports/history.js';
import {openLibrary} from '../../../data/database/openLibrary.js';
import {restoreSermon} from '../../../data/database/recentlyDeleted.js';
import {markCopies} from '../../../data/database/imports/copies.js';
import {importBatch} from '../../../data/import/importBatch.js';
import {
  applyEncoding,
  stageFiles,
  STEP,
} from '../../../data/import/stageFiles.js';
import {
  makeDocx,
  makeSource,
  wordParagraph,
} from '../../../jest/importFiles.js';
import {putEngagement} from '../../../jest/ministry.js';
import {openNodeConnection, openTestLibrary} from '../../../jest/sqlite.js';
import {dayOf, localDateAndTime} from '../../../logic/engagements/localTime.js';
import {correctedEntry} from '../../../logic/import/batchEntries.js';
import {listFiles} from '../../../logic/import/listFiles.js';

const bodyOf = (name) =>
  `About ${name}. ${'Grace and peace to you. '.repeat(10)}See Romans 8:28.`;
const sermonText = (name, heading = 'Text: John 3:16') =>
  `${name}\n${heading}\n\n${bodyOf(name)}`;
const manyFiles = (count) =>
  Object.fromEntries(
    Array.from({length: count}, (_, index) => [
      `${index}.txt`,
      sermonText(`No. ${index}`),
    ]),
  );

let db;
beforeEach(async () => {
  db = await openTestLibrary({now: () => Date.UTC(2026, 0, 1)});
});
afterEach(() => db.close());

async function stage(files, options) {
  const sources = Object.entries(files).map(([name, content]) =>
    makeSource(name, content),
  );
  await stageFiles(db, await listFiles(sources), options);
  return (await listEntries(db)).rows;
}
const confirm = async (answers, options) =>
  importBatch(db, {...(await readBatch(db)), ...answers}, options);
const live = (table) =>
  db.all(`SELECT * FROM ${table} WHERE deleted_at IS NULL ORDER BY rowid`);
const titles = async () => (await live('sermons')).map(({title}) => title);

test('bad files are named with their cause, and stop nothing', async () => {
  const unopened = {
    name: 'cloud.txt',
    size: 5,
    read: () => Promise.reject(new Error('EIO')),
  };
  const sources = [
    makeSource('a.txt', sermonText('Grace')),
    makeSource('b.doc', 'x'),
    makeSource('c.zip', 'x'),
    unopened,
  ];
  await stageFiles(db, await listFiles(sources));
  expect((await listFailures(db)).rows).toMatchObject([
    {file_name: 'b.doc', note: expect.stringMatching(/\.docx/)},
    {file_name: 'c.zip', note: expect.stringMatching(/ZIP is damaged/)},
    {file_name: 'cloud.txt', note: expect.stringMatching(/could not open/)},
  ]);
  expect((await listEntries(db)).rows).toMatchObject([
    {title: 'Grace', passage: 'John 3:16', is_ticked: true},
  ]);
  expect(await titles()).toEqual([]);
  expect(await confirm()).toEqual({
    sermons: 1,
    engagements: 0,
    joined: 0,
    leftOut: 3,
    isWhole: true,
  });
  expect(await live('scripture_refs')).toMatchObject([
    {label: 'John 3:16', is_primary: 1},
    {label: 'Romans 8:28', is_primary: 0},
  ]);
  expect(await db.all('SELECT * FROM import_texts')).toEqual([]);
  expect(await readBatch(db)).toBeNull();
});

describe('copies', () => {
  test('are found across formats, in the batch and in the library', async () => {
    await db.write((tx) =>
      addSermons(tx, [{title: 'Typed in', manuscript: bodyOf('Hope')}]),
    );
    const entries = await stage({
      'a.txt': sermonText('Grace'),
      'a.docx': makeDocx(
        ['Grace', ...bodyOf('Grace').split(/(?<=\.) /)]
          .map((line) => wordParagraph(line))
          .join(''),
      ),
      'b.txt': sermonText('Hope'),
      'c.txt': `Grace\n\n${bodyOf('another thing')}`,
      'd.txt': 'Morning\n\nJohn 20',
      'e.txt': 'Evening\n\nJohn 20',
    });
    expect(
      entries.map((entry) => [entry.file_name, entry.is_ticked, entry.copy_of]),
    ).toEqual([
      ['a.txt', true, null],
      ['c.txt', true, null],
      ['d.txt', true, null],
      ['e.txt', true, null],
      ['a.docx', false, 'a.txt'],
      ['b.txt', false, ''],
    ]);
  });

  test('importing again adds nothing, even after an edit, but brings back what was deleted', async () => {
    await stage(manyFiles(3));
    await confirm();
    const [edited, deleted] = await live('sermons');
    await db.write(async (tx) => {
      await saveRows(tx, 'sermons', [{id: edited.id, manuscript: 'Rewritten'}]);
      await deleteRows(tx, 'sermons', [deleted.id]);
    });
    await stage(manyFiles(3));
    expect((await confirm()).sermons).toBe(1);
    expect(await titles()).toEqual(['No. 0', 'No. 2', 'No. 1']);
  });

  test('one that is ticked again is imported', async () => {
    await stage({'a.txt': sermonText('Grace'), 'b.txt': sermonText('Grace')});
    await changeEntry(db, 1, () => ({is_ticked: true}));
    expect((await confirm()).sermons).toBe(2);
  });
});

test('one encoding is applied to every file that waits for it, and to no other', async () => {
  const western = (name) => Buffer.from(sermonText(name), 'latin1');
  await stage({
    'a.txt': western('José'),
    'b.txt': western('Noël'),
    'c.txt': sermonText('Zoë'),
  });
  await applyEncoding(db, 'euc-kr');
  expect((await summariseEntries(db)).undecoded).toBe(2);
  await applyEncoding(db, 'windows-1252');
  expect((await listEntries(db)).rows[0].note).toMatch(/reads: “José/);
  await confirm();
  expect(await titles()).toEqual(['José', 'Noël', 'Zoë']);
});

test('dates become created dates, and past ones engagements at the given church', async () => {
  await stage({
    'a.txt': sermonText('Unclear', 'Date: 03/04/2019\nOccasion: Lent'),
    'b 2014-04-06.txt': sermonText('Elsewhere'),
    'c.txt': sermonText('Future', 'Date: 1 May 2026'),
    'd.txt': sermonText('Undated'),
  });
  const typed = {
    title: ' Away ',
    date: '2014-04-13',
    passage: 'rom 8:28',
    church: 'St Anne',
    location: 'York',
  };
  await changeEntry(db, 1, (entry) => correctedEntry(entry, typed));
  await confirm({
    dateOrders: {'nn/nn/nnnn': 'monthFirst'},
    church: 'Hill Chapel',
    location: 'Leeds',
  });
  const sermons = await live('sermons');
  const engagements = await live('engagements');
  expect(engagements).toMatchObject([
    {
      sermon_id: sermons[0].id,
      starts_at: sermons[0].created_at,
      church: 'Hill Chapel',
      location: 'Leeds',
      occasion: 'Lent',
    },
    {sermon_id: sermons[1].id, church: 'St Anne', location: 'York'},
  ]);
  expect(engagements.map((one) => localDateAndTime(one))).toEqual([
    {date: '2019-03-04', time: ''},
    {date: '2014-04-13', time: ''},
  ]);
  expect(sermons[1].title).toBe('Away');
  expect(
    (await live('scripture_refs')).filter(
      ({sermon_id}) => sermon_id === sermons[1].id,
    ),
  ).toMatchObject([
    {label: 'Romans 8:28', is_primary: 1},
    {label: 'John 3:16', is_primary: 0},
  ]);
});

test('a known church that is named without its town is the same church', async () => {
  await putEngagement(db, '2013-01-06');
  await stage({'2014-04-06.txt': sermonText('Grace')});
  await confirm({church: 'St Mary’s', location: ''});
  expect(await live('engagements')).toMatchObject([
    {location: 'Leeds'},
    {location: 'Leeds'},
  ]);
});

test('undated sermons are created in the order of their files', async () => {
  await stage(manyFiles(12));
  await confirm();
  const sorted = await db.all(
    'SELECT title FROM sermons ORDER BY created_at, id',
  );
  expect(sorted.map(({title}) => title)).toEqual(
    Array.from({length: 12}, (_, index) => `No. ${index}`),
  );
});

describe('interruptions', () => {
  const COUNT = STEP.count * 2 + 5;
  function stopAt(count) {
    const controller = new AbortController();
    return {
      signal: controller.signal,
      onProgress: ({done}) => done >= count && controller.abort(),
    };
  }

  test('cancelling the reading leaves nothing', async () => {
    expect(await stage(manyFiles(COUNT), stopAt(STEP.count + 1))).toEqual([]);
    expect(await readBatch(db)).toBeNull();
  });

  test('a stopped import goes on from where it was, and is undone as one', async () => {
    await stage(manyFiles(COUNT));
    expect(await confirm({}, stopAt(1))).toMatchObject({
      sermons: STEP.count,
      isWhole: false,
    });
    await confirm();
    expect(new Set(await titles()).size).toBe(COUNT);
    const [{id, sermons}] = await listImports(db);
    expect(sermons).toBe(COUNT);
    expect(await undoImport(db, id)).toEqual({
      removed: COUNT,
      engagements: 0,
      filled: 0,
      kept: 0,
    });
  });

  test('a full disk leaves whole sermons only', async () => {
    const connection = openNodeConnection();
    let writesLeft = 1;
    const execute = (sql, values) =>
      sql.includes('INTO scripture_refs') && writesLeft-- === 0
        ? Promise.reject(new Error('database or disk is full'))
        : connection.execute(sql, values);
    db = await openLibrary({
      connection: {...connection, execute},
      ownerId: 'owner',
    });
    await stage(manyFiles(COUNT));
    await expect(confirm()).rejects.toMatchObject({code: 'storage_full'});
    expect(await titles()).toHaveLength(STEP.count);
    expect(await live('scripture_refs')).toHaveLength(STEP.count * 2);
    expect((await confirm()).sermons).toBe(COUNT - STEP.count);
  });
});

test('undo removes the import and its engagements, but keeps every sermon changed since', async () => {
  await db.write((tx) => addSermons(tx, [{title: 'Older'}]));
  const names = ['Untouched', 'Edited', 'Unlinked', 'Preached again', 'Paid'];
  await stage(
    Object.fromEntries(
      names.map((name, at) => [`2019-04-2${at}.txt`, sermonText(name)]),
    ),
  );
  const {id} = await readBatch(db);
  await confirm({church: 'Hill Chapel'});
  const [, , edited, unlinked, preached, paid] = await live('sermons');
  const childOf = async (table, sermon) =>
    (await live(table)).find(({sermon_id}) => sermon_id === sermon.id);
  const reference = await childOf('scripture_refs', unlinked);
  const engagement = await childOf('engagements', paid);
  await db.write(async (tx) => {
    await saveRows(tx, 'sermons', [{id: edited.id, notes: 'Mine'}]);
    await deleteRows(tx, 'scripture_refs', [reference.id]);
    await addRows(tx, 'engagements', [
      {...engagement, id: 'again', sermon_id: preached.id},
    ]);
    await saveRows(tx, 'engagements', [{id: engagement.id, paid: true}]);
  });

  expect(await previewUndo(db, id)).toEqual({
    removed: 1,
    engagements: 1,
    filled: 0,
    kept: 4,
  });
  expect(await undoImport(db, id)).toEqual({
    removed: 1,
    engagements: 1,
    filled: 0,
    kept: 4,
  });
  expect(await titles()).toEqual(['Older', ...names.slice(1)]);
  expect(await live('engagements')).toHaveLength(5);
  expect(await listImports(db)).toEqual([]);
});

test('those that need a look come first, and a readme waits unticked', async () => {
  const entries = await stage({
    'a.txt': sermonText('Plain'),
    'b 2019-04-21.txt': sermonText('Doubtful', 'Date: 6 April 2014'),
    'README.md': '# My sermons',
  });
  expect(entries).toMatchObject([
    {title: 'Doubtful', date: '2014-04-06', alternatives: {date: '2019-04-21'}},
    {title: 'Plain'},
    {file_name: 'README.md', is_ticked: false},
  ]);
  await changeEntry(db, 1, (entry) =>
    correctedEntry(entry, {date: '2019-04-21'}),
  );
  expect((await listEntries(db)).rows[0]).toMatchObject({
    date: '2019-04-21',
    alternatives: null,
  });
});

test('each way of writing a date gets its own answer, and chosen folders become series', async () => {
  await stage({
    'Elijah/a.txt': sermonText('Ravens', 'Date: 03/04/2019'),
    'Funerals/190305.txt': sermonText('Home'),
  });
  const {dateQuestions, folders} = await summariseEntries(db);
  expect(folders.map(({name}) => name)).toEqual(['Elijah', 'Funerals']);
  const patternOf = (written) =>
    dateQuestions.find((one) => one.written === written).pattern;
  await confirm({
    seriesFolders: ['Elijah'],
    dateOrders: {
      [patternOf('03/04/2019')]: 'dayFirst',
      [patternOf('190305')]: 'yearFirst',
    },
  });
  expect(
    (await live('sermons')).map((one) => [one.series, dayOf(one.created_at)]),
  ).toEqual([
    ['Elijah', '2019-04-03'],
    [null, '2019-03-05'],
  ]);
});

describe('the same text preached again', () => {
  const preached = (date, church) =>
    sermonText('Grace', `Date: ${date}${church ? `\nChurch: ${church}` : ''}`);
  const preachings = async () =>
    (await live('engagements')).map(
      (one) => `${localDateAndTime(one).date} ${one.church}`,
    );
  const FILES = {
    'a.txt': preached('2014-04-06', 'Bethel'),
    'b.txt': preached('2014-04-06', 'Zion'),
    'c.txt': preached('2016-05-01'),
    'd.txt': preached('2016-05-01'),
  };

  test('is one sermon with an engagement for each day and church', async () => {
    await stage(FILES);
    expect(await summariseEntries(db)).toMatchObject({
      sermons: 1,
      repeats: 2,
      copies: 1,
    });
    expect(await confirm({church: 'Hill Chapel'})).toMatchObject({
      sermons: 1,
      engagements: 3,
      joined: 0,
      leftOut: 1,
    });
    expect(await preachings()).toEqual([
      '2014-04-06 Bethel',
      '2014-04-06 Zion',
      '2016-05-01 Hill Chapel',
    ]);
    await stage(FILES);
    expect((await summariseEntries(db)).ticked).toBe(0);
  });

  test('becomes the sermon if the first is left out', async () => {
    await stage(FILES);
    await changeEntry(db, 0, () => ({is_ticked: false}));
    expect((await summariseEntries(db)).sermons).toBe(1);
    expect(await confirm({church: 'Hill Chapel'})).toMatchObject({
      sermons: 1,
      engagements: 2,
    });
  });

  test('is a copy no longer once its date is corrected, and is still known afterwards', async () => {
    await stage(FILES);
    await changeEntry(db, 3, (entry) =>
      correctedEntry(entry, {date: '2017-01-01'}),
    );
    await markCopies(db);
    expect((await confirm({church: 'Hill Chapel'})).engagements).toBe(4);
    await stage(FILES);
    expect((await summariseEntries(db)).ticked).toBe(0);
  });

  test('joins a sermon from an earlier import, which its Undo leaves alone', async () => {
    await stage({'a.txt': FILES['a.txt']});
    await confirm();
    const later = {'b.txt': FILES['b.txt'].replace('Grace', 'Enough')};
    await stage(later);
    await confirm();
    expect((await live('engagements'))[1]).toMatchObject({
      church: 'Zion',
      notes: 'Enough',
    });
    const [{id}] = await listImports(db);
    expect(await undoImport(db, id)).toEqual({
      removed: 0,
      engagements: 1,
      filled: 0,
      kept: 0,
    });
    expect([await titles(), await preachings()]).toEqual([
      ['Grace'],
      ['2014-04-06 Bethel'],
    ]);
    expect(await stage(later)).toMatchObject([{is_ticked: true, is_repeat: 1}]);
  });
});

test('a sermon that holds the text under its old heading is not imported again', async () => {
  const manuscript = `Preacher: A. Visitor\n\n${bodyOf('Grace')}`;
  await db.write((tx) => addSermons(tx, [{title: 'Grace', manuscript}]));
  expect(await stage({'a.txt': `Grace\n${manuscript}`})).toMatchObject([
    {copy_of: '', is_ticked: false},
  ]);
});

describe('undo', () => {
  async function importThree() {
    await db.write((tx) => addSermons(tx, [{title: 'Older', themes: ['Old']}]));
    await stage({
      'a.txt': sermonText('One', 'Themes: Old, Rest'),
      'b.txt': sermonText('Two', 'Themes: Hope'),
      'c.txt': sermonText('Three'),
    });
    const {id} = await readBatch(db);
    await confirm();
    return {id, sermons: (await live('sermons')).slice(1)};
  }
  const themes = async () => (await live('themes')).map(({name}) => name);

  test('keeps a sermon with a draft, and leaves no unused theme until its sermon is restored', async () => {
    const {id, sermons} = await importThree();
    await writeDraft(db, {
      id: sermons[1].id,
      origin: 'saved',
      title: 'Two',
      typed: {notes: 'x'},
      base: {notes: ''},
    });
    expect(await undoImport(db, id)).toMatchObject({removed: 2, kept: 1});
    expect(await themes()).toEqual(['Old', 'Hope']);
    await restoreSermon(db, sermons[0].id);
    expect(await themes()).toEqual(['Old', 'Rest', 'Hope']);
  });

  test('goes by what a sermon holds, whatever the clock did', async () => {
    const {id, sermons} = await importThree();
    const manuscript = sermons[0].manuscript.replace('One', 'Won');
    await db.write(async (tx) => {
      await saveRows(tx, 'sermons', [{id: sermons[0].id, manuscript}]);
      // As when the server brings a fast clock's times back to its own.
      for (const table of ['sermons', 'scripture_refs', 'sermon_themes']) {
        await tx.run(
          `UPDATE ${table} SET updated_at = '2020-01-01T00:00:00.000Z'`,
        );
      }
    });
    expect(await undoImport(db, id)).toMatchObject({removed: 2, kept: 1});
    expect(await titles()).toEqual(['Older', 'One']);
  });
});
