import {readFileSync} from 'node:fs';
import Papa from 'papaparse';
import {addSermons} from '../../../data/database/addSermons.js';
import {addAttachment} from '../../../data/database/attachments.js';
import {copyDrafts, writeDraft} from '../../../data/database/drafts.js';
import {addRows, deleteRows, saveRows} from '../../../data/database/edits.js';
import {exportLibrary} from '../../../data/export/exportLibrary.js';
import {putEngagement, putSermon} from '../../../jest/ministry.js';
import {openTestLibrary} from '../../../jest/sqlite.js';
import {TABLES} from '../../../logic/contract/tables.js';
import {JSON_LISTS} from '../../../logic/export/jsonFormat.js';
import {parseReferences} from '../../../logic/scripture/index.js';

const NOW = '2026-06-15T11:00:00.000Z';
const account = {id: 'owner', email: 'a@example.org', display_name: 'Pastor'};
const fixture = JSON.parse(readFileSync('__tests__/fixtures/export-1.json'));

let db;
beforeEach(async () => {
  db = await openTestLibrary({now: () => Date.parse(NOW)});
});
afterEach(() => db.close());

function runExport(format, onAppend) {
  function createFile(name, mime) {
    const pieces = [];
    return {
      async append(text) {
        pieces.push(text);
        await onAppend?.(text);
      },
      finish: async () => ({name, mime, pieces, text: pieces.join('')}),
    };
  }
  return exportLibrary({db, format, account, createFile});
}
const exportJson = async () => JSON.parse((await runExport('json'))[0].text);

function rowsOf({text}) {
  const {data, errors} = Papa.parse(text, {header: true, skipEmptyLines: true});
  expect(errors).toEqual([]);
  return data;
}

/** One of everything, and a deleted one of everything. */
const fillLibrary = () =>
  db.write(async (tx) => {
    await addSermons(tx, [
      {
        id: 'sermon',
        title: 'Grace Enough',
        summary: 'Strength in weakness.',
        series: 'Second Corinthians',
        occasion: 'Sunday morning',
        default_location: 'Chicago',
        outline: '1. The thorn\n2. The answer',
        notes: 'Slow down.',
        manuscript: '“My grace is sufficient”, he said.',
        themes: ['Grace'],
      },
      {id: 'gone', title: 'Deleted', themes: ['Grace']},
    ]);
    const children = {
      scripture_refs: {...parseReferences('2 Cor 12:9')[0], is_primary: true},
      attachments: {
        kind: 'flyer',
        file_name: 'Flyer.jpg',
        mime: 'image/jpeg',
        size_bytes: 2048,
        storage_key: 'flyer-key',
        created_at: NOW,
      },
      sermon_versions: {title: 'Grace', written_at: NOW, device_name: 'Phone'},
    };
    for (const [table, row] of Object.entries(children)) {
      await addRows(tx, table, [
        {...row, id: 'live', sermon_id: 'sermon'},
        {...row, id: 'deleted', sermon_id: 'sermon', deleted_at: NOW},
        {...row, id: 'orphan', sermon_id: 'gone'},
      ]);
    }
    const visit = {
      starts_at: '2026-01-01T05:00:00.000Z',
      utc_offset_minutes: -360,
      church: 'Grace Chapel',
      location: 'Chicago',
    };
    const fee = {honorarium_minor: 125050, currency: 'USD', paid: true};
    await addRows(tx, 'engagements', [
      {...visit, ...fee, id: 'first', sermon_id: 'sermon', notes: 'Snow.'},
      {...visit, id: 'second', sermon_id: 'gone', occasion: 'Watch night'},
      {...visit, id: 'deleted', sermon_id: 'sermon', deleted_at: NOW},
    ]);
    await addRows(tx, 'public_profiles', [{id: 'owner', slug: 'pastor'}]);
    await addRows(
      tx,
      'engagement_versions',
      ['first', 'deleted'].map((id) => ({
        id,
        engagement_id: id,
        written_at: NOW,
        notes: 'Rain.',
      })),
    );
    await deleteRows(tx, 'sermons', ['gone']);
  });

test('the JSON export keeps to format 1, with live rows only', async () => {
  await fillLibrary();
  const [file] = await runExport('json');
  expect(file.name).toMatch(/^sermon-library-2026-06-1[56]\.json$/);
  expect(JSON.parse(file.text)).toEqual({
    ...fixture,
    engagements: fixture.engagements.map((one) => ({
      ...one,
      is_time_unknown: false,
    })),
    earlier_engagement_notes: [
      expect.objectContaining({engagement_id: 'first', notes: 'Rain.'}),
    ],
    earlier_bios: [],
  });
});

test('the JSON export leaves out no field but bookkeeping', () => {
  const [sermon] = fixture.sermons;
  const bookkeeping =
    'id sermon_id updated_at deleted_at position is_reviewed is_from_save status_before_archive';
  const exported = {
    sermons: sermon,
    scripture_refs: sermon.references[0],
    attachments: sermon.attachments[0],
    themes: fixture.themes[0],
    engagements: JSON_LISTS.engagements({}),
    sermon_versions: fixture.earlier_versions[0],
    public_profiles: fixture.public_profile,
  };
  for (const [table, item] of Object.entries(exported)) {
    expect([...Object.keys(item), ...bookkeeping.split(' ')]).toEqual(
      expect.arrayContaining(Object.keys(TABLES[table])),
    );
  }
});

test('an empty library gives valid files', async () => {
  expect(await exportJson()).toMatchObject({sermons: [], public_profile: null});
  expect((await runExport('csv')).map(rowsOf)).toEqual([[], []]);
});

test('CSV has a byte-order mark, local dates and major units', async () => {
  await fillLibrary();
  const [sermons, engagements] = await runExport('csv');
  expect(sermons.name).toMatch(/^sermons-2026-06-1[56]\.csv$/);
  expect(sermons.text).toMatch(/^\ufefftitle,main_passage,/);
  expect(rowsOf(sermons)).toMatchObject([
    {
      title: 'Grace Enough',
      main_passage: '2 Corinthians 12:9',
      themes: 'Grace',
      status: 'preached',
      times_preached: '1',
      last_preached: '2025-12-31',
      outline: '1. The thorn\n2. The answer',
      attachment_names: 'Flyer.jpg',
      attachment_paths: '/files/flyer-key',
    },
  ]);
  expect(engagements.text.split('\r\n')).toEqual([
    '\ufeffdate,time,time_zone,church,location,occasion,sermon_title,honorarium,currency,paid,id,sermon_id,notes',
    '2025-12-31,23:00,UTC-06:00,Grace Chapel,Chicago,,Grace Enough,1250.50,USD,yes,first,sermon,Snow.',
    '2025-12-31,23:00,UTC-06:00,Grace Chapel,Chicago,Watch night,,,,no,second,,',
    '',
  ]);
});

test.each(['=1+1', '+1', '- one\n- two', '@all', ' =A1', '\t1', '＝1'])(
  'a cell holding %j stays text',
  async (text) => {
    await putSermon(db, {title: text});
    await putEngagement(db, '2026-01-04', {church: text});
    const [[sermon], [engagement]] = (await runExport('csv')).map(rowsOf);
    expect([sermon.title, engagement.church]).toEqual([`'${text}`, `'${text}`]);
  },
);

test('text too long for a cell continues in further columns', async () => {
  const manuscript = `x${'😀'.repeat(20_000)}${'"A, b"\n'.repeat(9000)}`;
  const notes = 'n'.repeat(40_000);
  const references = Array.from({length: 2000}, (_, n) =>
    parseReferences(`Ps 119:${1 + (n % 100)}-${101 + Math.floor(n / 100)}`),
  ).flat();
  await putSermon(db, {title: 'Long', manuscript, references});
  await putSermon(db, {title: 'Short', manuscript: 'Amen.'});
  await putEngagement(db, '2026-01-04', {notes});
  const [sermons, [engagement]] = (await runExport('csv')).map(rowsOf);
  const cellsOf = (row, name) =>
    Object.keys(row)
      .filter((column) => column.startsWith(name))
      .map((column) => row[column]);
  const long = sermons.find(({title}) => title === 'Long');

  expect(sermons).toHaveLength(2);
  expect(cellsOf(long, 'manuscript').join('')).toBe(manuscript);
  expect(cellsOf(long, 'scripture').join('').split('; ')).toHaveLength(2000);
  expect(cellsOf(engagement, 'notes').join('')).toBe(notes);
  for (const cell of [...Object.values(long), ...Object.values(engagement)]) {
    expect(cell.length).toBeLessThanOrEqual(32_767);
    expect(cell.isWellFormed()).toBe(true);
  }
});

test('text that outgrows its columns mid-export is refused, never cut', async () => {
  const id = await putSermon(db, {title: 'Growing'});
  const grow = () =>
    db.write((tx) =>
      saveRows(tx, 'sermons', [{id, manuscript: 'x'.repeat(40_000)}]),
    );
  await expect(runExport('csv', grow)).rejects.toThrow('Export again');
});

test.each(['json', 'csv'])(
  'a large library goes to %s in small pages, each sermon once',
  async (format) => {
    const sermons = Array.from({length: 450}, (_, index) => ({
      title: `Sermon ${index}`,
      manuscript: 'word '.repeat(index % 30 ? 10 : 80_000),
    }));
    await db.write((tx) => addSermons(tx, sermons));
    const [file] = await runExport(format);
    const rows =
      format === 'csv' ? rowsOf(file) : JSON.parse(file.text).sermons;
    const titlesOf = (list) => list.map(({title}) => title).sort();
    expect(titlesOf(rows)).toEqual(titlesOf(sermons));
    expect(Math.max(...file.pieces.map(({length}) => length))).toBeLessThan(
      1_600_000,
    );
  },
);

test('no export shows a draft, or a file that waits with it', async () => {
  await fillLibrary();
  const exportAll = async () => [
    await runExport('json'),
    await runExport('csv'),
  ];
  const before = await exportAll();
  await writeDraft(db, {
    id: 'sermon',
    origin: 'saved',
    title: 'New',
    typed: {title: 'New'},
    base: {title: 'Grace Enough'},
  });
  await copyDrafts(db, {id: 'phone', name: 'Phone'});
  const file = {
    kind: 'flyer',
    file_name: 'new.png',
    mime: 'image/png',
    size_bytes: 1,
    storage_key: 'new.png',
  };
  await addAttachment(db, 'sermon', file, {removedIds: []});
  expect(await exportAll()).toEqual(before);
});
