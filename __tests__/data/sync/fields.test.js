import {saveRows, setFields} from '../../../data/database/edits.js';
import {addSermons} from '../../../data/database/addSermons.js';
import {amendSermon, readSermon} from '../../../data/database/sermons.js';
import {restoreVersion} from '../../../data/database/versions.js';
import {
  at,
  DAY,
  expectAgreement,
  HOUR,
  setUpPair,
} from '../../../jest/syncSuite.js';

const versionsOn = (device) => device.rows('sermon_versions');

describe('rule 2: a write changes only its own fields', () => {
  test.each(['first', 'last'])(
    'each field goes by its own time, pushed %s',
    async (order) => {
      const {phone, tablet, edit, sermonOn, syncAll} = await setUpPair();
      await edit(phone, {title: 'Earlier title'});
      await edit(tablet, {title: 'Later title', notes: 'Earlier notes'});
      await edit(phone, {notes: 'Later notes'});
      await (order === 'first'
        ? syncAll(phone, tablet, phone)
        : syncAll(tablet, phone, tablet));
      expect(await sermonOn(phone)).toMatchObject({
        title: 'Later title',
        notes: 'Later notes',
      });
      expect(await versionsOn(phone)).toEqual(
        expect.arrayContaining([
          expect.objectContaining({
            device_name: 'Phone',
            title: 'Earlier title',
            notes: 'Later notes',
          }),
          expect.objectContaining({
            device_name: 'Tablet',
            title: 'Later title',
            notes: 'Earlier notes',
          }),
        ]),
      );
      await expectAgreement(phone, tablet);
    },
  );

  test('a change of many sermons carries no manuscript', async () => {
    const {phone, tablet, syncAll} = await setUpPair();
    const sermons = Array(50).fill({title: 'Old', manuscript: 'Long text'});
    const ids = await phone.db.write((tx) => addSermons(tx, sermons));
    await syncAll(phone);
    await phone.db.write((tx) =>
      saveRows(
        tx,
        'sermons',
        ids.map((id) => ({id, series: 'Lent'})),
      ),
    );
    const pushed = [];
    phone.network = (send, {body = '{"changes": []}'}) => {
      pushed.push(...JSON.parse(body).changes);
      return send();
    };
    await syncAll(phone, tablet);
    expect(pushed.map(({changed, row}) => [changed, Object.keys(row)])).toEqual(
      ids.map(() => [['series'], ['id', 'updated_at', 'deleted_at', 'series']]),
    );
    await expectAgreement(phone, tablet);
  });

  test('the server applies only what `changed` names, though the row holds more', async () => {
    const {phone, wire, edit, sermonOn, syncAll} = await setUpPair();
    const stale = await sermonOn(phone);
    await edit(phone, {manuscript: 'Finished'});
    await syncAll(phone);
    const change = {
      table: 'sermons',
      base_updated_at: stale.updated_at,
      row: {...stale, status: 'ready', updated_at: at(1)},
    };
    const {results} = await wire.push([
      {...change, changed: ['status', 'unknown']},
      {...change, changed: 'status'},
    ]);
    expect(results).toMatchObject([
      {outcome: 'applied', row: {status: 'ready', manuscript: 'Finished'}},
      {
        outcome: 'rejected',
        error: {message: expect.stringMatching(/^changed/)},
      },
    ]);
    expect(await wire.rows('sermon_versions')).toEqual([]);
  });
});

test.each(['first', 'last'])(
  'rule 7: text that a delete hid unseen is offered for review, pushed %s',
  async (order) => {
    const {phone, tablet, id, edit, sermonOn, syncAll} = await setUpPair();
    await edit(phone, {manuscript: 'New work'});
    await tablet.remove('sermons', id);
    await (order === 'first'
      ? syncAll(phone, tablet, phone)
      : syncAll(tablet, phone));
    expect(await sermonOn(phone)).toMatchObject({
      manuscript: 'New work',
      deleted_at: expect.any(String),
    });
    expect(await versionsOn(phone)).toMatchObject([
      {device_name: 'Phone', is_reviewed: false},
    ]);
  },
);

describe('a version that a device makes', () => {
  test('names the device that wrote its text, not the one that last wrote or that replaced it', async () => {
    const {phone, tablet, id, edit, syncAll} = await setUpPair();
    const opened = await readSermon(phone.db, id);
    await edit(tablet, {notes: 'From the tablet'});
    await syncAll(tablet);
    await edit(phone, {title: 'Retitled'});
    await syncAll(phone);
    await amendSermon(phone.db, opened, {notes: 'From the phone'});
    const [version] = await versionsOn(phone);
    expect(version).toMatchObject({
      device_name: 'Tablet',
      written_at: at(2000),
      is_reviewed: false,
    });

    await syncAll(phone, tablet);
    await restoreVersion(tablet.db, {versionId: version.id, fields: ['notes']});
    expect(await versionsOn(tablet)).toContainEqual(
      expect.objectContaining({notes: 'From the phone', device_name: 'Phone'}),
    );
  });

  test.each(['unsent', 'sent'])(
    'of its own %s text is not taken for two devices’',
    async (state) => {
      const {phone, id, edit, syncAll} = await setUpPair();
      const opened = await readSermon(phone.db, id);
      await edit(phone, {notes: 'Saved elsewhere in the app'});
      await syncAll(...(state === 'sent' ? [phone] : []));
      await amendSermon(phone.db, opened, {notes: 'From the open editor'});
      expect(await versionsOn(phone)).toMatchObject([
        {device_name: 'Phone', is_reviewed: true},
      ]);
    },
  );
});

describe('rule 6: a fast clock', () => {
  test.each([HOUR, 3 * DAY])(
    'of %d ms that is corrected does not cost its device a later edit',
    async (ms) => {
      const {phone, tablet, edit, sermonOn, syncAll} = await setUpPair();
      phone.skewMs = ms;
      await edit(phone, {title: 'While fast'});
      await syncAll(phone, tablet);
      phone.skewMs = 0;
      await edit(tablet, {title: 'Earlier'});
      await edit(phone, {title: 'Later'});
      await syncAll(tablet, phone, tablet);
      expect((await sermonOn(tablet)).title).toBe('Later');
    },
  );

  test.each([
    ['long after its last sync', 10 * DAY, HOUR],
    ['long before its next edit', HOUR, 3 * DAY],
  ])(
    'that is corrected offline %s keeps its edits in order',
    async (_, msBefore, msBetween) => {
      const {phone, wait, syncAll} = await setUpPair();
      phone.skewMs = 3 * DAY;
      await syncAll(phone);
      const timeOfEdit = async () => {
        const id = await phone.addSermon({title: 'New'});
        return Date.parse((await phone.row('sermons', id)).updated_at);
      };
      wait(msBefore);
      const whileFast = await timeOfEdit();
      phone.skewMs = 0;
      wait(HOUR);
      expect(await timeOfEdit()).toBe(whileFast + HOUR);
      await phone.launch();
      wait(msBetween);
      expect(await timeOfEdit()).toBe(whileFast + HOUR + msBetween);
    },
  );

  test('does not date a new sermon in the future, or once corrected in the past', async () => {
    const {phone, syncAll} = await setUpPair();
    phone.skewMs = 3 * DAY;
    await syncAll(phone);
    for (const skewMs of [3 * DAY, 0]) {
      phone.skewMs = skewMs;
      const id = await phone.addSermon({title: 'New'});
      expect((await phone.row('sermons', id)).created_at).toBe(at(3000));
    }
  });
});

test('a device hears of a field that the server changed along with its edit', async () => {
  const {phone, tablet, id} = await setUpPair();
  // With time standing still, the row's time runs ahead of the server's clock.
  for (const is_public of [true, false, true]) {
    await phone.save('sermons', {id, is_public});
    await phone.sync();
  }
  await phone.db.write((tx) =>
    setFields(tx, 'sermons', [id], {status: 'ready'}),
  );
  await phone.sync();
  await phone.remove('sermons', id);
  await phone.sync();
  await tablet.sync();
  await expectAgreement(phone, tablet);
});
