import {at, DAY, expectAgreement, setUpPair} from '../../../jest/syncSuite.js';
import {TABLES} from '../../../logic/contract/tables.js';

// For each table: the fields of a row, and one field with an earlier and a later value.
const SAMPLES = {
  sermons: [{title: 'Hope', created_at: at(0)}, 'status', 'ready', 'archived'],
  merges: [
    {kind: 'series', old_name: 'Lent', new_name: 'Lent 1'},
    'new_name',
    'Lent 2',
    'Lent 3',
  ],
  themes: [{name: 'hope'}, 'name', 'Hope', 'HOPE'],
  sermon_themes: [{sermon_id: 's', theme_id: 't'}, 'theme_id', 'u', 'v'],
  imported_files: [{sermon_id: 's', fingerprint: 'f'}, 'preaching', 'a', 'b'],
  scripture_refs: [{sermon_id: 's', label: 'Jude 3'}, 'position', 1, 2],
  attachments: [
    {
      sermon_id: 's',
      kind: 'flyer',
      file_name: 'a.png',
      mime: 'image/png',
      size_bytes: 1,
      storage_key: 'a.png',
      created_at: at(0),
    },
    'file_name',
    'b.png',
    'c.png',
  ],
  engagements: [
    {starts_at: at(0), church: 'St Anne', currency: 'KWD'},
    'honorarium_minor',
    0,
    Number.MAX_SAFE_INTEGER,
  ],
  public_profiles: [{slug: 'anna'}, 'bio', 'Curate', 'Vicar'],
  sermon_drafts: [
    {sermon_id: 's', origin: 'blank', written_at: at(0)},
    'title',
    'One',
    'Two',
  ],
  sermon_versions: [
    {sermon_id: 's', title: 'Hope', written_at: at(0)},
    'device_name',
    'One',
    'Two',
  ],
  engagement_versions: [
    {engagement_id: 'e', written_at: at(0)},
    'notes',
    'One',
    'Two',
  ],
  profile_versions: [{profile_id: 'p', written_at: at(0)}, 'bio', 'One', 'Two'],
};

test.each(Object.keys(TABLES))(
  '%s: the later write wins, a delete syncs, and the purge removes it',
  async (table) => {
    const {phone, tablet, wire, wait, waitForPurge, syncAll} =
      await setUpPair();
    const [fields, name, earlier, later] = SAMPLES[table];
    const {id} = wire;
    await phone.save(table, {id, ...fields});
    await syncAll(phone, tablet);
    expect(await tablet.row(table, id)).toMatchObject(fields);

    await phone.save(table, {id, [name]: earlier});
    wait();
    await tablet.save(table, {id, [name]: later});
    await syncAll(tablet, phone);
    expect((await phone.row(table, id))[name]).toBe(later);

    await phone.remove(table, id);
    await syncAll(phone, tablet);
    expect((await tablet.row(table, id)).deleted_at).not.toBeNull();

    await waitForPurge(30 * DAY);
    await syncAll(phone, tablet);
    expect(await tablet.row(table, id)).toBeUndefined();
    await expectAgreement(phone, tablet);
  },
);

test('text arrives as it was written, but for NUL, which some SQLite drivers stop at', async () => {
  const manuscript =
    '은혜 ✝️ 𝕲 שָׁלוֹם \'); DROP TABLE sermons; -- "<b>\\u0000\r\n\u2028';
  const {phone, tablet, sermonOn} = await setUpPair({
    manuscript,
    notes: 'before\0after',
  });
  expect(await sermonOn(tablet)).toMatchObject({
    manuscript,
    notes: 'before\uFFFDafter',
  });
  await expectAgreement(phone, tablet);
});
