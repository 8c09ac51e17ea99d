import {addSermons} from '../../../data/database/addSermons.js';
import {listDrafts, writeDraft} from '../../../data/database/drafts.js';
import {selectRows} from '../../../data/database/rows.js';
import {
  amendSermon,
  deleteSermon,
  readSermon,
  saveSermon,
  toggleArchived,
  updateSermon,
} from '../../../data/database/sermons.js';
import {sql} from '../../../data/database/sql.js';
import {listThemeNames} from '../../../data/database/themes.js';
import {openTestLibrary} from '../../../jest/sqlite.js';
import {
  addReferences,
  parseReferences,
} from '../../../logic/scripture/index.js';
import {toFormValues} from '../../../logic/sermons/sermonForm.js';

const id = 'sermon';
let db;
let opened;

const passages = (text, starred) =>
  addReferences([], parseReferences(text)).map((reference) => ({
    ...reference,
    is_primary: reference.label === starred,
  }));
const read = () => readSermon(db, id);
const labels = async () =>
  (await read()).references.map(({label, is_primary}) =>
    is_primary ? `*${label}` : label,
  );
const versions = () => selectRows(db, 'sermon_versions', sql``);
const changeElsewhere = async (changes) =>
  amendSermon(db, await read(), changes);
/** Saves from an Editor that was opened before anything else changed. */
const save = (changes) =>
  saveSermon(db, id, {
    base: toFormValues(opened),
    values: toFormValues({...opened, ...changes}),
  });

beforeEach(async () => {
  db = await openTestLibrary();
  await db.write((tx) =>
    addSermons(tx, [
      {
        id,
        title: 'Grace',
        status: 'ready',
        manuscript: 'First words',
        themes: ['Grace', 'Hope'],
        references: passages('Rom 8:28; John 3:16', 'John 3:16'),
      },
    ]),
  );
  opened = await read();
});
afterEach(() => db.close());

it('trims one-line fields and leaves long text exactly as typed', async () => {
  await save({title: '  Mercy ', series: '  ', manuscript: '  a\r\n🙏 '});
  expect(await read()).toMatchObject({
    title: 'Mercy',
    series: null,
    manuscript: '  a\r\n🙏 ',
  });
});

it('writes nothing when nothing changed', async () => {
  await db.write((tx) => tx.run('DELETE FROM outbox'));
  await save({title: 'Grace '});
  expect(await db.all('SELECT * FROM outbox')).toEqual([]);
});

it('refuses text over a limit, and changes nothing', async () => {
  await expect(save({title: 'New', themes: ['x'.repeat(201)]})).rejects.toThrow(
    'the limit is 200',
  );
  expect(await read()).toEqual(opened);
});

describe('when the sermon changed while the Editor was open', () => {
  it('keeps the fields that the user left alone', async () => {
    await changeElsewhere({
      manuscript: 'Written on the tablet',
      status: 'archived',
    });
    await save({title: 'Grace Enough'});
    expect(await read()).toMatchObject({
      title: 'Grace Enough',
      manuscript: 'Written on the tablet',
      status: 'archived',
    });
    expect(await versions()).toMatchObject([
      {title: 'Grace', is_from_save: true, is_reviewed: true},
    ]);
  });

  it('keeps the text that the user replaces as a version', async () => {
    await changeElsewhere({manuscript: 'Written on the tablet'});
    await save({manuscript: 'Written here'});
    expect((await read()).manuscript).toBe('Written here');
    expect(await versions()).toMatchObject([
      {sermon_id: id, manuscript: 'Written on the tablet'},
    ]);
  });

  it('keeps no version when both wrote the same', async () => {
    await changeElsewhere({title: 'Mercy'});
    await save({title: 'Mercy'});
    expect(await versions()).toEqual([]);
  });

  it('merges themes', async () => {
    await changeElsewhere({themes: ['Hope', 'Joy']});
    await save({themes: ['Grace', 'joy', 'Peace']});
    expect((await read()).themes).toEqual(['Joy', 'Peace']);
  });

  it('merges references, and keeps a star that moved elsewhere', async () => {
    await changeElsewhere({
      references: passages('John 3:16; Psalm 23', 'Psalm 23'),
    });
    await save({
      references: passages('Rom 8:28; John 3:16; Mark 1:1', 'John 3:16'),
    });
    expect((await labels()).sort()).toEqual([
      '*Psalm 23',
      'John 3:16',
      'Mark 1:1',
    ]);
  });

  it("lets the user's star replace one that moved elsewhere", async () => {
    await changeElsewhere({
      references: passages('Rom 8:28; Psalm 23', 'Psalm 23'),
    });
    await save({references: passages('Rom 8:28; John 3:16', 'Romans 8:28')});
    expect(await labels()).toEqual(['*Romans 8:28', 'Psalm 23']);
  });

  it.each([
    ['deleted', () => deleteSermon(db, id)],
    [
      'purged',
      () =>
        db.write(async (tx) => {
          for (const table of ['sermons', 'sermon_themes', 'scripture_refs']) {
            await tx.run(`DELETE FROM ${table}`);
          }
        }),
    ],
  ])('brings a %s sermon back whole', async (name, remove) => {
    await remove();
    await save({title: 'Back'});
    expect(await read()).toEqual({
      ...opened,
      title: 'Back',
      updated_at: expect.any(String),
    });
  });
});

it('keeps references in the order shown, with an unparsed one', async () => {
  await save({references: passages('John 3:16; Hezekiah 4; Rom 8:28')});
  expect(await labels()).toEqual(['John 3:16', 'Hezekiah 4', 'Romans 8:28']);
});

it('links a theme again after it was removed, and suggests only themes in use', async () => {
  await changeElsewhere({themes: []});
  expect(await listThemeNames(db)).toEqual([]);
  await changeElsewhere({themes: ['hope']});
  expect(await listThemeNames(db)).toEqual(['Hope']);
});

it.each([
  ['Detail', async () => toggleArchived(db, await read())],
  ['the Editor', () => save({status: 'archived'})],
])('gives a sermon archived from %s its status back', async (name, archive) => {
  await archive();
  expect((await read()).status).toBe('archived');
  await toggleArchived(db, await read());
  expect((await read()).status).toBe('ready');
});

it('drops the draft with a save, and not with a change from another screen', async () => {
  await writeDraft(db, {
    id,
    origin: 'saved',
    title: 'G',
    typed: {title: 'G'},
    base: {title: 'Grace'},
  });
  await changeElsewhere({outline: 'Introduction'});
  await updateSermon(db, id, {status: 'draft'});
  expect(await listDrafts(db)).toHaveLength(1);
  await save({title: 'G'});
  expect(await listDrafts(db)).toHaveLength(0);
  expect(await db.all('SELECT * FROM draft_values')).toEqual([]);
});
