import {saveRows} from '../../../data/database/edits.js';
import {readBatch} from '../../../data/database/imports/entries.js';
import {undoImport} from '../../../data/database/imports/history.js';
import {readSermon} from '../../../data/database/sermons.js';
import {importBatch} from '../../../data/import/importBatch.js';
import {importLog} from '../../../data/import/importLog.js';
import {stageFiles} from '../../../data/import/stageFiles.js';
import {putEngagement, putSermon} from '../../../jest/ministry.js';
import {openTestLibrary} from '../../../jest/sqlite.js';
import {newId} from '../../../logic/contract/ids.js';
import {readPreachingLog} from '../../../logic/import/index.js';
import {noLogAnswers} from '../../../logic/import/log/planLog.js';

const LOG = `Date,Church,Sermon,Text,Themes,Fee,Miles
2019-04-21,St Mary's,He Is Not Here,Luke 24:1-12,Easter,£75,12
2020-01-12,Hill Chapel,he is not here!,Luke 24:1-12,Hope,£60,
2020-02-02,Hill Chapel,,,,,
2031-01-05,Bethel,Keep Awake,Mark 13,,£80,`;

let db;
beforeEach(async () => {
  db = await openTestLibrary({now: () => Date.parse('2027-01-06')});
});
afterEach(() => db.close());

async function bringIn(text, answers, options) {
  const {rows} = await readPreachingLog({
    name: 'log.csv',
    bytes: Buffer.from(text),
  });
  const log = {
    id: newId(),
    rows,
    answers: {...noLogAnswers('GBP'), ...answers},
  };
  return {id: log.id, ...(await importLog(db, log, options))};
}

async function bringInFile(text) {
  const bytes = Buffer.from(text);
  await stageFiles(db, [
    {name: 'a.txt', size: bytes.length, read: () => bytes},
  ]);
  const batch = await readBatch(db);
  return {id: batch.id, ...(await importBatch(db, batch))};
}

const live = (table, order = 'rowid') =>
  db.all(`SELECT * FROM ${table} WHERE deleted_at IS NULL ORDER BY ${order}`);
const engagements = () => live('engagements', 'starts_at');

test('rows become engagements, and repeats share one sermon', async () => {
  expect(await bringIn(LOG)).toMatchObject({sermons: 2, engagements: 4});
  const [easter, awake] = await live('sermons');
  expect(await readSermon(db, easter.id)).toMatchObject({
    title: 'He Is Not Here',
    manuscript: '',
    created_at: expect.stringMatching(/^2019-04-2/),
    themes: ['Easter', 'Hope'],
    references: [{label: 'Luke 24:1-12', is_primary: true}],
  });
  expect(await engagements()).toMatchObject([
    {
      sermon_id: easter.id,
      honorarium_minor: 7500,
      paid: 1,
      is_time_unknown: 1,
      notes: 'Miles: 12',
    },
    {
      sermon_id: easter.id,
      church: 'Hill Chapel',
      currency: 'GBP',
      paid: 1,
      notes: '',
    },
    {sermon_id: null, honorarium_minor: null, paid: 0},
    {sermon_id: awake.id, paid: 0},
  ]);
});

test('a second import adds only the new rows, even after renaming', async () => {
  await bringIn(LOG);
  const [sermon] = await live('sermons');
  const [first] = await engagements();
  await db.write(async (tx) => {
    await saveRows(tx, 'sermons', [{id: sermon.id, title: 'Risen'}]);
    await saveRows(tx, 'engagements', [{id: first.id, church: 'The Minster'}]);
  });
  const longer = `${LOG}\n2021-04-04,Zion,He Is Not Here,,,,`;
  expect(await bringIn(longer)).toMatchObject({
    sermons: 0,
    engagements: 1,
    rowsLeftOut: 4,
  });
  expect((await engagements())[3]).toMatchObject({
    church: 'Zion',
    sermon_id: sermon.id,
  });
});

test('two services on a day both count, and a row typed twice counts once unless ticked', async () => {
  const text =
    'Date,Church,Title,Service\n2020-01-12,Zion,Rest,Morning\n2020-01-12,Zion,Rest,Evening\n2020-01-12,Zion,Rest,Evening';
  expect(await bringIn(text)).toMatchObject({engagements: 2});
  expect(await bringIn(text)).toMatchObject({engagements: 0});
  expect(await bringIn(text, {ticks: {' 4': true}})).toMatchObject({
    engagements: 1,
  });
});

test("a row links to the library's sermon and fills its engagement, and Undo takes only that back", async () => {
  const sermon_id = await putSermon(db, {
    title: 'He is not here',
    scripture: 'Matthew 28:6',
    manuscript: 'Risen.',
  });
  await putEngagement(db, '2019-04-21', {
    sermon_id,
    church: 'Saint Marys Church',
  });
  const [before] = await engagements();

  const {id, ...result} = await bringIn(LOG);
  expect(result).toMatchObject({sermons: 1, engagements: 3, filled: 1});
  expect((await engagements()).slice(0, 2)).toMatchObject([
    {id: before.id, honorarium_minor: 7500, paid: 1, notes: 'Miles: 12'},
    {sermon_id, notes: 'Passage: Luke 24:1-12\nThemes: Hope'},
  ]);
  expect(await bringIn(LOG)).toMatchObject({engagements: 0, filled: 0});

  expect(await undoImport(db, id)).toMatchObject({
    removed: 1,
    engagements: 3,
    filled: 1,
  });
  expect(await engagements()).toEqual([
    {...before, updated_at: expect.any(String)},
  ]);
  expect(await live('sermons')).toMatchObject([{id: sermon_id}]);
  expect(await bringIn(LOG)).toMatchObject({
    sermons: 1,
    engagements: 3,
    filled: 1,
  });
});

test('a list with no church takes the one given, or makes only sermons', async () => {
  const text = 'Date,Title,Fee\n2020-01-12,Rest,£5\n2020-01-19,Hope,';
  const {id} = await bringIn(text, {isRecorded: false});
  expect(await live('sermons')).toMatchObject([
    {title: 'Rest', notes: 'Date: 2020-01-12\nHonorarium: GBP 5.00'},
    {title: 'Hope', notes: ''},
  ]);
  expect(await engagements()).toEqual([]);
  await undoImport(db, id);
  await bringIn(text, {church: 'Zion ', location: 'Leek'});
  expect(await engagements()).toMatchObject(
    Array(2).fill({church: 'Zion', location: 'Leek'}),
  );
});

test('a row that cannot be stored holds up no other, and can be corrected', async () => {
  const text = `Date,Church,Title\n2020-01-12,Zion,${'Long '.repeat(50)}\n2020-01-19,Zion,Hope`;
  expect(await bringIn(text)).toMatchObject({engagements: 1, rowsLeftOut: 1});
  await bringIn(text, {corrections: {' 2': {title: 'Long', passage: 'Ps 90'}}});
  expect(await live('scripture_refs')).toMatchObject([
    {label: 'Psalm 90', is_primary: 1},
  ]);
});

test('a manuscript imported later joins its sermon, and Undo takes it out again', async () => {
  await bringIn(LOG);
  const [{id: sermonId}] = await live('sermons');
  const file =
    "He Is Not Here\nDate: 21 April 2019\nChurch: St Mary's\nText: Luke 24:5\n\nWhy seek the living among the dead?";
  const {id, ...result} = await bringInFile(file);
  expect(result).toMatchObject({sermons: 0, joined: 1, engagements: 0});
  expect(await readSermon(db, sermonId)).toMatchObject({
    manuscript: 'Why seek the living among the dead?',
    references: [
      {label: 'Luke 24:1-12', is_primary: true},
      {label: 'Luke 24:5', is_primary: false},
    ],
  });
  expect(await bringInFile(file)).toMatchObject({sermons: 0, joined: 0});

  await undoImport(db, id);
  expect(await readSermon(db, sermonId)).toMatchObject({
    manuscript: '',
    references: [{label: 'Luke 24:1-12'}],
  });
  expect(await bringInFile(file)).toMatchObject({joined: 1});
});

test('a manuscript of the same title on another book is another sermon', async () => {
  await bringIn(LOG);
  const file = 'Keep Awake\nText: Romans 13:11\n\nThe night is far spent.';
  expect(await bringInFile(file)).toMatchObject({sermons: 1, joined: 0});
});

test('a stopped import goes on without copies', async () => {
  const stop = new AbortController();
  const options = {signal: stop.signal, onProgress: () => stop.abort()};
  expect(await bringIn(LOG, {}, options)).toMatchObject({
    sermons: 2,
    engagements: 0,
    isWhole: false,
  });
  expect(await bringIn(LOG)).toMatchObject({sermons: 0, engagements: 4});
});
