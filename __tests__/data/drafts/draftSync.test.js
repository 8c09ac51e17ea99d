import fc from 'fast-check';
import {
  countUnsentDrafts,
  discardDraft,
  listDrafts,
  writeDraft,
} from '../../../data/database/drafts.js';
import {MIGRATIONS} from '../../../data/database/migrations/index.js';
import {openLibrary} from '../../../data/database/openLibrary.js';
import {deleteSermon, saveSermon} from '../../../data/database/sermons.js';
import {sql} from '../../../data/database/sql.js';
import {createDraftKeeper} from '../../../data/drafts/createDraftKeeper.js';
import {openDraft} from '../../../data/drafts/openDraft.js';
import {openNodeConnection} from '../../../jest/sqlite.js';
import {at, DAY, expectAgreement, setUpPair} from '../../../jest/syncSuite.js';
import {packDraft, unpackDraft} from '../../../logic/sermons/draftText.js';

jest.mock('react-native', () => ({}));

const LONG = 'Grace upon grace, and mercy after mercy.\n\n'.repeat(2000);

/** The Editor without its screen. */
async function edit({db}, sermonId, copyId) {
  const opening = await openDraft(db, {sermonId, copyId});
  const keeper = createDraftKeeper({...opening, db, onSettled() {}});
  const values = {...opening.values};
  return {
    opening,
    type(words, before = '') {
      values.manuscript = before + values.manuscript + words;
      keeper.note(values);
      return keeper.flush();
    },
    save: () =>
      keeper.finish((start) => saveSermon(db, sermonId, {...start, values})),
    discard: () =>
      keeper.finish(({source}) => discardDraft(db, sermonId, source)),
  };
}

const typeOn = async (device, id, words) =>
  (await edit(device, id)).type(words);

async function draftsOn(device) {
  const texts = [];
  for (const {id, copy_id} of await listDrafts(device.db)) {
    texts.push((await edit(device, id, copy_id)).opening.values.manuscript);
  }
  return texts.sort();
}

test('a draft passes from device to device as one draft, and ends everywhere with its save', async () => {
  const {phone, tablet, id, syncAll, sermonOn} = await setUpPair({
    manuscript: LONG,
  });
  await typeOn(phone, id, 'One.');
  expect(await phone.unsentCount()).toBe(1);
  expect(await countUnsentDrafts(phone.db)).toBe(1);
  await syncAll(phone, tablet);
  expect(await countUnsentDrafts(phone.db)).toBe(0);
  expect((await sermonOn(tablet)).manuscript).toBe(LONG);

  await typeOn(tablet, id, ' Two.');
  await syncAll(tablet, phone);
  expect(await draftsOn(phone)).toEqual([`${LONG}One. Two.`]);

  const last = await edit(phone, id);
  expect(last.opening).toMatchObject({
    isStale: false,
    source: {device_name: 'Tablet'},
  });
  await last.save();
  await syncAll(phone, tablet);
  expect((await sermonOn(tablet)).manuscript).toBe(`${LONG}One. Two.`);
  expect(await draftsOn(tablet)).toEqual([]);
  expect(await tablet.rows('sermon_versions')).toMatchObject([
    {is_from_save: true},
  ]);
  await expectAgreement(phone, tablet);
});

test('drafts from two devices both stay, and either can be continued', async () => {
  const {phone, tablet, id, syncAll} = await setUpPair({manuscript: ''});
  await typeOn(phone, id, 'Phone');
  await typeOn(tablet, id, 'Tablet');
  await syncAll(phone, tablet, phone);
  expect((await edit(phone, id)).opening.values.manuscript).toBe('Phone');

  const {copy_id} = (await listDrafts(phone.db)).find((one) => one.copy_id);
  await (await edit(phone, id, copy_id)).type(' more');
  await syncAll(phone, tablet);
  expect(await draftsOn(phone)).toEqual(['Phone', 'Tablet more']);
  expect(await draftsOn(tablet)).toEqual(['Phone', 'Tablet more']);
});

describe.each(['save', 'discard'])('a %s elsewhere', (ending) => {
  test.each(['first', 'last', 'after the purge'])(
    'does not end typing that it never saw, which arrives %s',
    async (when) => {
      const {phone, tablet, id, syncAll, wait, waitForPurge} = await setUpPair({
        manuscript: '',
      });
      await typeOn(phone, id, 'Seen');
      await syncAll(phone, tablet);
      await typeOn(phone, id, ' unseen');
      phone.network = () => Promise.reject(new TypeError('No signal'));
      await phone.sync();
      phone.network = null;
      wait();
      await (await edit(tablet, id))[ending]();
      await syncAll(when === 'first' ? phone : tablet);
      await waitForPurge(when === 'after the purge' ? 31 * DAY : 0);
      await syncAll(tablet, phone, tablet);
      expect(await draftsOn(tablet)).toEqual(['Seen unseen']);
      await expectAgreement(phone, tablet);
    },
  );
});

test('an Editor left open goes on whole after its draft was continued elsewhere', async () => {
  const {phone, tablet, id, syncAll} = await setUpPair({manuscript: 'Saved'});
  const open = await edit(phone, id);
  await open.type(' one');
  await syncAll(phone, tablet);
  await typeOn(tablet, id, ' two');
  await syncAll(tablet, phone);
  await open.type(' three');
  await syncAll(phone, tablet);
  expect(await draftsOn(tablet)).toEqual(['Saved one three', 'Saved one two']);

  await deleteSermon(tablet.db, id);
  await syncAll(tablet, phone);
  expect(await draftsOn(phone)).toEqual([]);
});

test('typing at both ends of a long manuscript does not send it again', async () => {
  const {phone, tablet, id, syncAll} = await setUpPair({manuscript: LONG});
  const editor = await edit(phone, id);
  await editor.type('.');
  await syncAll(phone);
  let sent = 0;
  phone.network = (send, {body = ''}) => {
    sent += body.length;
    return send();
  };
  for (let pause = 0; pause < 5; pause += 1) {
    await editor.type(' end', 'start ');
    await syncAll(phone);
  }
  expect(sent).toBeLessThan(LONG.length / 10);
  await syncAll(tablet);
  expect(await draftsOn(tablet)).toEqual([
    `${'start '.repeat(5)}${LONG}.${' end'.repeat(5)}`,
  ]);
});

test('only the first keystroke after a sync wakes the rest of the app', async () => {
  const {phone, id, syncAll} = await setUpPair();
  const editor = await edit(phone, id);
  await editor.type('a');
  await syncAll(phone);
  const changes = [];
  phone.db.onChange((change) => changes.push(change));
  for (const key of 'bcd') {
    await editor.type(key);
  }
  expect(changes).toEqual([{hasEdits: false, hasTyping: true}]);
});

test('a draft too long to send stays here, and holds up nothing', async () => {
  const {
    phone,
    tablet,
    id,
    edit: change,
    syncAll,
    sermonOn,
  } = await setUpPair();
  const typed = {manuscript: 'x'.repeat(2_000_001)};
  await writeDraft(phone.db, {
    id,
    origin: 'saved',
    title: '',
    typed,
    base: {manuscript: ''},
  });
  await change(phone, {title: 'Hope'});
  await syncAll(phone, tablet);
  expect((await sermonOn(tablet)).title).toBe('Hope');
  expect(await countUnsentDrafts(phone.db)).toBe(1);
});

test('a snapshot with its patch is the text, and with another’s patch is the snapshot', () => {
  const text = fc
    .array(fc.constantFrom('a', 'b ', ' ', '\\', '。', '𝕲', '𝕳', '\n'), {
      maxLength: 60,
    })
    .map((pieces) => pieces.join(''));
  fc.assert(
    fc.property(text, text, text, text, (one, two, three, four) => {
      const snapshot = one + LONG.slice(0, 4000) + two;
      const next = three + LONG.slice(0, 4000) + four;
      const packed = JSON.parse(JSON.stringify(packDraft(next, snapshot)));
      expect(unpackDraft({snapshot, ...packed})).toBe(next);
      expect(unpackDraft({...packed, snapshot: LONG})).toBe(LONG);
    }),
    {seed: 1},
  );
});

test('a draft stored by version 2 opens whole, here and on another device', async () => {
  const {tablet, id, addDevice, syncAll} = await setUpPair({manuscript: LONG});
  const connection = openNodeConnection();
  const old = await openLibrary({
    connection,
    migrations: MIGRATIONS.slice(0, 2),
  });
  const themes = {names: ['Hope'], text: 'Gra'};
  await old.write(async (tx) => {
    await tx.run(
      sql`INSERT INTO drafts VALUES (${id}, 'saved', 'Grace', ${at(0)})`,
    );
    await tx.runForRows(
      (tuples) => sql`INSERT INTO draft_values VALUES ${tuples}`,
      [
        ['typed', 'manuscript', `${LONG}Amen`],
        ['base', 'manuscript', LONG],
        ['typed', 'themes', themes],
        ['base', 'themes', {names: [], text: ''}],
      ].map(([side, field, value]) => [id, side, field, JSON.stringify(value)]),
    );
  });
  const upgraded = await addDevice('Upgraded', {connection});
  await syncAll(upgraded, tablet);
  for (const device of [upgraded, tablet]) {
    expect((await edit(device, id)).opening).toMatchObject({
      values: {title: 'Grace', manuscript: `${LONG}Amen`, themes},
      isStale: false,
    });
  }
});

test('the public page never shows a draft', async () => {
  const {phone, id, wire, syncAll, visit} = await setUpPair({is_public: true});
  await phone.save('public_profiles', {
    id: wire.id,
    slug: 'anna',
    enabled: true,
  });
  const typed = {title: 'Unsaved', summary: 'Unsaved'};
  await writeDraft(phone.db, {
    id,
    origin: 'saved',
    title: 'Unsaved',
    typed,
    base: {title: 'Grace', summary: ''},
  });
  await syncAll(phone);
  expect((await visit('anna')).sermons).toMatchObject([
    {title: 'Grace', summary: ''},
  ]);
});
