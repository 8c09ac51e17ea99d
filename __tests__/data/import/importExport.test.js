import {readFileSync} from 'node:fs';
import fc from 'fast-check';
import {deleteRows, saveRows} from '../../../data/database/edits.js';
import {undoImport} from '../../../data/database/imports/history.js';
import {exportLibrary} from '../../../data/export/exportLibrary.js';
import {importExport} from '../../../data/import/importExport.js';
import {putEngagement, putSermon} from '../../../jest/ministry.js';
import {openTestLibrary} from '../../../jest/sqlite.js';
import {newId} from '../../../logic/contract/ids.js';
import {eachJsonItem} from '../../../logic/import/exports/eachJsonItem.js';
import {openRecords} from '../../../logic/import/openRecords.js';

const RELEASED = readFileSync('__tests__/fixtures/export-1.json', 'utf8');
const open = (ownerId) =>
  openTestLibrary({ownerId, now: () => Date.parse('2027-01-06')});

function asFile({name, text}) {
  const bytes = Buffer.from(text);
  const read = ({offset = 0, length = bytes.length} = {}) =>
    bytes.subarray(offset, offset + length);
  return {name, size: bytes.length, read};
}

async function bringIn(db, files) {
  const {source} = await openRecords(files.map(asFile));
  const id = newId();
  return {id, ...(await importExport(db, {id, source}))};
}
const json = (text) => [{name: 'sermon-library.json', text}];

function exportOf(db, format) {
  function createFile(name) {
    const file = {name, text: ''};
    return {append: (text) => (file.text += text), finish: () => file};
  }
  return exportLibrary({db, format, account: {}, createFile});
}

/** Leaves out what belongs to the account: when it stored each row, and its themes' ids. */
const libraryIn = (text) =>
  JSON.parse(text, function (key, value) {
    const isOwn =
      ['updated_at', 'exported_at', 'account'].includes(key) ||
      (key === 'id' && 'name' in this);
    return isOwn ? undefined : value;
  });
const libraryOf = async (db) => libraryIn((await exportOf(db, 'json'))[0].text);

async function usedLibrary() {
  const db = await open('first');
  await bringIn(db, json(RELEASED));
  const manuscript = '=“Rest,” he said.\n\n- {One}\\\n'.repeat(50_000 / 25);
  for (const title of ['Rest', 'Rest, revised']) {
    const sermon_id = await putSermon(db, {
      title,
      manuscript,
      scripture: 'Matt 11:28; Sir 2:1; see leaflet',
      themes: ['Hope', 'Rest'],
      status: 'archived',
      is_public: true,
    });
    await putEngagement(db, '2020-06-21', {
      sermon_id,
      is_time_unknown: true,
      honorarium_minor: 5000,
      currency: 'JPY',
    });
  }
  return db;
}

test('a released export comes back whole', async () => {
  const db = await open('second');
  expect(await bringIn(db, json(RELEASED))).toMatchObject({
    sermons: 1,
    engagements: 2,
    isProfileAdded: true,
  });
  expect(await libraryOf(db)).toMatchObject(libraryIn(RELEASED));
});

test('an export with the fields added since comes back whole, with its profile off', async () => {
  const text = readFileSync(
    '__tests__/fixtures/export-1-added-fields.json',
    'utf8',
  );
  const db = await open(JSON.parse(text).account.id);
  await bringIn(db, json(text));
  const library = libraryIn(text);
  expect(await libraryOf(db)).toEqual({
    ...library,
    public_profile: {...library.public_profile, enabled: false},
  });
});

test('export, import into a new account and export again gives the same library', async () => {
  const [first, second] = [await usedLibrary(), await open('second')];
  const files = await exportOf(first, 'json');
  await bringIn(second, files);
  expect(await libraryOf(second)).toEqual(await libraryOf(first));
  for (const db of [first, second]) {
    expect(await bringIn(db, files)).toMatchObject({
      sermons: 0,
      engagements: 0,
      filled: 0,
    });
    expect(await libraryOf(db)).toEqual(libraryIn(files[0].text));
  }
});

test('the CSV files come back, together or in either order', async () => {
  const first = await usedLibrary();
  const files = await exportOf(first, 'csv');
  const essentials = async (db) => {
    const {sermons, engagements} = await libraryOf(db);
    const texts = sermons.map(
      ({id, title, manuscript, outline, notes, themes, references}) => [
        id,
        title,
        manuscript,
        outline,
        notes,
        themes,
        references.map(({label}) => label),
      ],
    );
    return [
      texts.sort(),
      engagements.map((one) => ({
        ...one,
        starts_at: one.starts_at.slice(0, 10),
      })),
    ];
  };
  for (const picks of [
    [files],
    [[files[0]], [files[1]]],
    [[files[1]], [files[0]]],
  ]) {
    const db = await open('second');
    for (const picked of [...picks, ...picks]) {
      await bringIn(db, picked);
    }
    expect(await essentials(db)).toEqual(await essentials(first));
  }
});

test('in a used account, edits stand, the exported text becomes a version, and what was deleted returns', async () => {
  const db = await open('second');
  await bringIn(db, json(RELEASED));
  await db.write(async (tx) => {
    await saveRows(tx, 'sermons', [{id: 'sermon', manuscript: 'Rewritten.'}]);
    await deleteRows(tx, 'engagements', ['first']);
  });
  await bringIn(db, json(RELEASED));
  await bringIn(db, json(RELEASED));
  const {sermons, engagements, earlier_versions} = await libraryOf(db);
  expect(sermons).toMatchObject([{manuscript: 'Rewritten.'}]);
  expect(engagements).toHaveLength(2);
  expect(earlier_versions.map(({manuscript}) => manuscript).sort()).toEqual([
    '',
    '“My grace is sufficient”, he said.',
  ]);
});

test('a sermon and a service that the account has under other ids are not doubled', async () => {
  const db = await open('second');
  const sermon_id = await putSermon(db, {
    title: 'Grace Enough',
    manuscript: '“My grace is sufficient”, he said.',
  });
  await putEngagement(db, '2025-12-31', {
    sermon_id,
    church: 'Grace Chapel',
    location: '',
    is_time_unknown: true,
  });
  const before = await libraryOf(db);
  const {id, ...result} = await bringIn(db, json(RELEASED));
  expect(result).toMatchObject({sermons: 0, engagements: 1, filled: 2});
  expect(await libraryOf(db)).toMatchObject({
    sermons: [
      {
        id: sermon_id,
        notes: 'Slow down.',
        themes: ['Grace'],
        attachments: [{file_name: 'Flyer.jpg'}],
      },
    ],
    engagements: expect.arrayContaining([
      expect.objectContaining({sermon_id, honorarium_minor: 125_050}),
    ]),
    earlier_versions: [{sermon_id}],
  });
  await undoImport(db, id);
  expect(await libraryOf(db)).toMatchObject({
    sermons: before.sermons,
    engagements: before.engagements,
  });
});

test('an import shows nothing to the public', async () => {
  const text = RELEASED.replace(
    '"is_public":false',
    '"is_public":true',
  ).replace('"enabled":false', '"enabled":true');
  const [fresh, shown] = [await open('second'), await open('third')];
  await bringIn(fresh, json(text));
  expect(await libraryOf(fresh)).toMatchObject({
    public_profile: {slug: 'pastor', enabled: false},
  });

  await shown.write((tx) =>
    saveRows(tx, 'public_profiles', [
      {id: 'third', slug: 'mine', enabled: true},
    ]),
  );
  expect(await bringIn(shown, json(text))).toMatchObject({keptPrivate: 1});
  expect(await libraryOf(shown)).toMatchObject({
    public_profile: {slug: 'mine'},
    sermons: [{is_public: false}],
  });
});

test.each([
  ['cut short', RELEASED.slice(0, -150)],
  ['not a Sermon Library export', '{"sermons": []}'],
  ['not a Sermon Library export', '[1, 2]'],
  ['newer', RELEASED.replace('"version":1', '"version":2')],
  ['“currency” of “Grace Chapel”', RELEASED.replace('USD', 'dollars')],
])('a file that is refused as %s adds nothing', async (cause, text) => {
  const db = await open('second');
  await expect(bringIn(db, json(text))).rejects.toThrow(cause);
  expect(await db.all('SELECT 1 FROM outbox')).toEqual([]);
});

test('items are found wherever a chunk ends, however the JSON is laid out', async () => {
  const text = fc.string({unit: fc.constantFrom(...'"\\[]{},:é🙏 a')});
  const item = fc.record({
    text,
    list: fc.array(fc.record({text}), {maxLength: 2}),
  });
  await fc.assert(
    fc.asyncProperty(
      text,
      fc.array(item, {maxLength: 3}),
      fc.nat(150),
      fc.nat(1),
      async (name, items, early, indent) => {
        const whole = {
          pad: 'x'.repeat(999_990 - early),
          who: {name},
          one: items,
          two: items,
          end: 1,
        };
        const found = [];
        const file = asFile({text: JSON.stringify(whole, null, indent)});
        const rest = await eachJsonItem(file, (some) => found.push(...some));
        expect(rest).toEqual({...whole, one: [], two: []});
        expect(found).toEqual(
          ['one', 'two'].flatMap((list) => items.map((one) => [list, one])),
        );
      },
    ),
    {seed: 16, numRuns: 100},
  );
});
