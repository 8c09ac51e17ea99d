import {recordNewFile} from '../../../data/database/localFiles.js';
import {amendSermon, readSermon} from '../../../data/database/sermons.js';
import {
  at,
  DAY,
  expectAgreement,
  loseAnswer,
  meanwhile,
  onFirst,
  setUpPair,
} from '../../../jest/syncSuite.js';
import {TABLES} from '../../../logic/contract/tables.js';
import {primaryReference} from '../../../logic/sermons/mainPassage.js';

const versionsOn = (device) => device.rows('sermon_versions');

test('acceptance check 12: conflict, below the screens', async () => {
  const {phone, tablet, edit, sermonOn, syncAll} = await setUpPair();
  await edit(phone, {title: 'Earlier'});
  await edit(tablet, {title: 'Later'});
  await syncAll(tablet, phone, tablet);
  expect((await sermonOn(phone)).title).toBe('Later');
  await expectAgreement(phone, tablet);
});

describe('rule 2: the loser of a conflict is kept', () => {
  test.each(['first', 'last'])(
    'when the earlier write is pushed %s',
    async (order) => {
      const {phone, tablet, edit, sermonOn, syncAll} = await setUpPair();
      await edit(tablet, {manuscript: 'Saturday night'});
      const {updated_at} = await sermonOn(tablet);
      await edit(phone, {title: 'Grace Enough', manuscript: 'Sunday'});
      await (order === 'first'
        ? syncAll(tablet, phone, tablet)
        : syncAll(phone, tablet, phone));

      expect(await sermonOn(tablet)).toMatchObject({
        title: 'Grace Enough',
        manuscript: 'Sunday',
      });
      expect(await versionsOn(phone)).toMatchObject([
        {
          manuscript: 'Saturday night',
          device_name: 'Tablet',
          written_at: updated_at,
          is_reviewed: false,
        },
      ]);
      await expectAgreement(phone, tablet);
    },
  );

  test('a repeated push is no conflict, even after another device has built on it', async () => {
    const {phone, tablet, edit, sermonOn, syncAll} = await setUpPair();
    await edit(phone, {manuscript: 'Second draft'});
    phone.network = onFirst('/sync/push', loseAnswer);
    await phone.sync();
    await syncAll(tablet);
    await edit(tablet, {manuscript: 'Third draft'});
    await syncAll(tablet, phone);
    expect((await sermonOn(phone)).manuscript).toBe('Third draft');
    expect(await versionsOn(phone)).toEqual([]);
  });

  test('a device that follows its own unacknowledged write is no conflict', async () => {
    const {phone, tablet, edit, sermonOn, syncAll} = await setUpPair();
    await edit(phone, {manuscript: 'Second draft'});
    phone.network = onFirst('/sync/push', loseAnswer);
    await phone.sync();
    await edit(phone, {manuscript: 'Third draft'});
    await syncAll(phone, tablet);
    expect((await sermonOn(tablet)).manuscript).toBe('Third draft');
    expect(await versionsOn(tablet)).toEqual([]);
  });

  test('a loser that is pushed twice is kept once', async () => {
    const {phone, tablet, edit, syncAll} = await setUpPair();
    await edit(phone, {notes: 'Earlier'});
    await edit(tablet, {notes: 'Later'});
    await syncAll(tablet);
    phone.network = onFirst('/sync/push', loseAnswer);
    await phone.sync();
    await syncAll(phone);
    expect(await versionsOn(phone)).toMatchObject([{notes: 'Earlier'}]);
  });

  test.each(['first', 'last'])(
    'a loser that changed no text leaves no version, pushed %s',
    async (order) => {
      const {phone, tablet, edit, syncAll} = await setUpPair();
      await edit(phone, {status: 'ready'});
      await edit(tablet, {notes: 'Later'});
      await (order === 'first'
        ? syncAll(phone, tablet)
        : syncAll(tablet, phone, tablet));
      expect(await versionsOn(tablet)).toEqual([]);
    },
  );
});

test('rule 4: an edit made during the push stays unsent, and is no conflict', async () => {
  const {phone, tablet, edit, sermonOn, syncAll} = await setUpPair();
  await edit(phone, {notes: 'Before'});
  phone.network = onFirst(
    '/sync/push',
    meanwhile(() => edit(phone, {notes: 'During'})),
  );
  await syncAll(phone);
  expect(await phone.unsentCount()).toBe(1);
  await syncAll(phone, tablet);
  expect((await sermonOn(tablet)).notes).toBe('During');
  expect(await versionsOn(tablet)).toEqual([]);
});

describe('rule 5', () => {
  test('a pull leaves an unsent edit alone, and the next push settles it', async () => {
    const {phone, tablet, edit, sermonOn, syncAll} = await setUpPair();
    await edit(tablet, {notes: 'Pulled'});
    await syncAll(tablet);
    phone.network = onFirst(
      '/sync/pull',
      meanwhile(() => edit(phone, {notes: 'Unsent'})),
    );
    await syncAll(phone);
    expect((await sermonOn(phone)).notes).toBe('Unsent');
    await syncAll(phone, tablet);
    expect(await versionsOn(tablet)).toMatchObject([{notes: 'Pulled'}]);
    await expectAgreement(phone, tablet);
  });

  test("on a tie the server's row stays", async () => {
    const {phone, tablet, id, sermonOn, syncAll} = await setUpPair();
    await phone.save('sermons', {id, notes: 'Phone'});
    await tablet.save('sermons', {id, notes: 'Tablet'});
    await syncAll(tablet, phone);
    expect((await sermonOn(phone)).notes).toBe('Tablet');
    expect(await versionsOn(phone)).toMatchObject([{notes: 'Phone'}]);
  });
});

describe('rule 6: wrong clocks', () => {
  test('a slow clock is corrected by the server’s', async () => {
    const {phone, tablet, edit, sermonOn, syncAll} = await setUpPair();
    phone.skewMs = -3 * DAY;
    await syncAll(phone);
    await edit(tablet, {title: 'Earlier'});
    await edit(phone, {title: 'Later'});
    await syncAll(tablet, phone, tablet);
    expect((await sermonOn(tablet)).title).toBe('Later');
  });

  test('a clock that was set back while offline still follows what it saw', async () => {
    const {phone, tablet, edit, sermonOn, syncAll} = await setUpPair();
    phone.skewMs = -3 * DAY;
    await edit(phone, {title: 'Corrected'});
    await syncAll(phone, tablet);
    expect((await sermonOn(tablet)).title).toBe('Corrected');
    expect(await versionsOn(tablet)).toEqual([]);
  });

  test('a fast clock does not win for ever', async () => {
    const {phone, tablet, edit, sermonOn, syncAll} = await setUpPair();
    phone.skewMs = 3 * DAY;
    await edit(phone, {title: 'From the future'});
    await syncAll(phone);
    expect((await sermonOn(phone)).updated_at).toBe(at(3000));
    await edit(tablet, {title: 'Really later'});
    await syncAll(tablet, phone);
    expect((await sermonOn(phone)).title).toBe('Really later');
  });
});

test('rule 8: "Grace" and "grace" from two devices are one theme', async () => {
  const {phone, tablet, syncAll} = await setUpPair();
  await phone.addSermon({title: 'One', themes: ['Grace']});
  await tablet.addSermon({title: 'Two', themes: [' grace']});
  await syncAll(phone, tablet, phone);
  const [theme, ...others] = await phone.rows('themes');
  expect(others).toEqual([]);
  expect(await phone.rows('sermon_themes')).toMatchObject([
    {theme_id: theme.id},
    {theme_id: theme.id},
  ]);
  await expectAgreement(phone, tablet);
});

describe('rule 9', () => {
  test('of two primary references the newest counts', async () => {
    const {phone, tablet, id, wait, syncAll} = await setUpPair();
    const star = {sermon_id: id, is_primary: true};
    await phone.save('scripture_refs', {...star, id: 'z', label: 'Psalm 23'});
    wait();
    await tablet.save('scripture_refs', {...star, id: 'a', label: 'John 10'});
    await syncAll(tablet, phone, tablet);
    expect(primaryReference(await phone.rows('scripture_refs')).label).toBe(
      'John 10',
    );
    await expectAgreement(phone, tablet);
  });

  test('sync drops none of more than 20 attachments', async () => {
    const {phone, tablet, id, syncAll} = await setUpPair();
    for (let index = 0; index < 24; index += 1) {
      await [phone, tablet][index % 2].save('attachments', {
        id: `file-${index}`,
        sermon_id: id,
        kind: 'flyer',
        file_name: 'Flyer.png',
        mime: 'image/png',
        size_bytes: 10,
        storage_key: `${index}.png`,
        created_at: at(0),
      });
    }
    await syncAll(phone, tablet, phone);
    expect(await phone.rows('attachments')).toHaveLength(24);
    await expectAgreement(phone, tablet);
  });
});

describe('rule 10: a withdrawal survives a conflict', () => {
  test.each(['first', 'last'])('of a sermon, pushed %s', async (order) => {
    const {phone, tablet, edit, sermonOn, syncAll} = await setUpPair({
      is_public: true,
    });
    await edit(tablet, {is_public: false});
    await edit(phone, {title: 'Typo fixed'});
    await (order === 'first'
      ? syncAll(tablet, phone, tablet)
      : syncAll(phone, tablet, phone));
    expect(await sermonOn(phone)).toMatchObject({
      title: 'Typo fixed',
      is_public: false,
    });
    await expectAgreement(phone, tablet);

    await edit(phone, {is_public: true});
    await syncAll(phone, tablet);
    expect((await sermonOn(tablet)).is_public).toBe(true);
  });

  test('of the profile', async () => {
    const {phone, tablet, wire, wait, syncAll, visit} = await setUpPair();
    await phone.save('public_profiles', {
      id: wire.id,
      slug: 'anna',
      enabled: true,
    });
    await syncAll(phone, tablet);
    await tablet.save('public_profiles', {id: wire.id, enabled: false});
    wait();
    await phone.save('public_profiles', {id: wire.id, bio: 'Typo fixed'});
    await syncAll(tablet, phone);
    expect(await phone.rows('public_profiles')).toMatchObject([
      {bio: 'Typo fixed', enabled: false},
    ]);
    expect(await visit('anna')).toBeNull();
  });

  test('when the stale device never hears that it was overruled', async () => {
    const {phone, tablet, edit, sermonOn, syncAll} = await setUpPair({
      is_public: true,
    });
    await edit(tablet, {is_public: false});
    await syncAll(tablet);
    await edit(phone, {title: 'One typo'});
    phone.network = onFirst('/sync/push', loseAnswer);
    await phone.sync();
    await edit(phone, {title: 'Another typo'});
    await syncAll(phone);
    expect(await sermonOn(phone)).toMatchObject({
      title: 'Another typo',
      is_public: false,
    });
  });

  test('a deleted sermon that a stale edit brings back is private', async () => {
    const {phone, tablet, id, edit, wait, sermonOn, syncAll} = await setUpPair({
      is_public: true,
    });
    await tablet.remove('sermons', id);
    wait();
    await edit(phone, {title: 'Typo fixed'});
    await syncAll(tablet, phone);
    expect(await sermonOn(phone)).toMatchObject({
      deleted_at: null,
      is_public: false,
    });
  });
});

test('rule 15: a save of some fields keeps a pulled change to the others, and its versions sync', async () => {
  const {phone, tablet, id, edit, sermonOn, syncAll} = await setUpPair();
  const opened = await readSermon(phone.db, id);
  await edit(tablet, {manuscript: 'Pulled', notes: 'Pulled notes'});
  await syncAll(tablet, phone);
  await amendSermon(phone.db, opened, {notes: 'From the open editor'});
  await syncAll(phone, tablet);
  expect(await sermonOn(tablet)).toMatchObject({
    manuscript: 'Pulled',
    notes: 'From the open editor',
  });
  expect(await versionsOn(tablet)).toMatchObject([{notes: 'Pulled notes'}]);
});

test("rule 16: a push holds an attachment's synced fields, and nothing of the device's copy", async () => {
  const {phone, id, syncAll} = await setUpPair();
  const file = {storage_key: 'flyer.png', mime: 'image/png', size_bytes: 10};
  await recordNewFile(phone.db, file);
  await phone.save('attachments', {
    ...file,
    id: 'flyer',
    sermon_id: id,
    kind: 'flyer',
    file_name: 'Flyer.png',
    created_at: at(0),
  });
  let pushed;
  phone.network = onFirst('/sync/push', (send, {body}) => {
    pushed = JSON.parse(body).changes;
    return send();
  });
  await syncAll(phone);
  expect(pushed.map(({row}) => Object.keys(row).sort())).toEqual([
    Object.keys(TABLES.attachments).sort(),
  ]);
});
