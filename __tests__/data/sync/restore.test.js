import {setFields} from '../../../data/database/edits.js';
import {
  expectAgreement,
  meanwhile,
  noSignal,
  onFirst,
  setUpPair,
} from '../../../jest/syncSuite.js';

describe('rule 14: after the server is restored from a backup', () => {
  test('devices send what it lacks, and nothing is taken for deleted or for a conflict', async () => {
    const {server, phone, tablet, edit, addDevice, sermonOn, syncAll} =
      await setUpPair();
    const restore = await server.backUp();
    await phone.addSermon({title: 'After the backup', themes: ['Hope']});
    await edit(phone, {manuscript: 'Second draft'});
    await syncAll(phone, tablet);
    await edit(phone, {manuscript: 'Third draft', is_public: true});
    await syncAll(phone);
    await restore();
    const fresh = await addDevice('New');
    await syncAll(fresh, tablet, phone, tablet, fresh);

    expect(await fresh.rows('sermons')).toHaveLength(2);
    expect(await sermonOn(fresh)).toMatchObject({
      manuscript: 'Third draft',
      is_public: true,
    });
    expect(
      (await fresh.rows('sermon_versions')).filter(
        ({is_reviewed}) => !is_reviewed,
      ),
    ).toEqual([]);
    await expectAgreement(phone, tablet, fresh);
  });

  test('a device pulls from the start, though its cursor was ahead of the restored stamps', async () => {
    const {server, phone, tablet, wait, syncAll} = await setUpPair();
    const restore = await server.backUp();
    wait(60_000);
    await phone.addSermon({title: 'After the backup'});
    await syncAll(phone);
    await restore();
    wait(-60_000);
    await tablet.addSermon({title: 'After the restore'});
    await syncAll(tablet, phone, tablet);
    expect(await phone.rows('sermons')).toHaveLength(3);
    await expectAgreement(phone, tablet);
  });

  test('text and a withdrawal that it forgot survive a later edit from a stale device', async () => {
    const {server, phone, tablet, edit, sermonOn, syncAll} = await setUpPair({
      is_public: true,
    });
    const restore = await server.backUp();
    await edit(tablet, {manuscript: 'Forgotten', is_public: false});
    await syncAll(tablet);
    await restore();
    await edit(phone, {manuscript: 'Typo fixed'});
    await syncAll(phone, tablet, phone);
    expect(await sermonOn(phone)).toMatchObject({
      manuscript: 'Typo fixed',
      is_public: false,
    });
    const versions = await phone.rows('sermon_versions');
    expect(versions.filter(({is_reviewed}) => !is_reviewed)).toMatchObject([
      {manuscript: 'Forgotten', device_name: 'Tablet'},
    ]);
  });

  test('an unsent edit and publish stand against what other devices remember', async () => {
    const {server, phone, tablet, syncAll} = await setUpPair();
    const restore = await server.backUp();
    const id = await phone.addSermon({title: 'After the backup'});
    await syncAll(phone, tablet);
    await phone.save('sermons', {id, title: 'Retitled', is_public: true});
    await restore();
    await syncAll(phone, tablet, phone);
    expect(await phone.row('sermons', id)).toMatchObject({
      title: 'Retitled',
      is_public: true,
    });
    expect(await phone.rows('sermon_versions')).toMatchObject([
      {is_reviewed: true},
    ]);
  });

  test('a version survives that only the losing device had been told of', async () => {
    const {server, phone, tablet, edit, syncAll} = await setUpPair();
    const restore = await server.backUp();
    await edit(phone, {notes: 'Loser'});
    await edit(tablet, {notes: 'Winner'});
    await syncAll(tablet);
    phone.network = onFirst('/sync/pull', noSignal);
    await phone.sync();
    await restore();
    await syncAll(phone, tablet);
    expect(await tablet.rows('sermon_versions')).toContainEqual(
      expect.objectContaining({notes: 'Loser'}),
    );
  });

  test('text survives a second restore, to a backup whose times it happens to share', async () => {
    const {server, phone, id, wait, syncAll} = await setUpPair();
    // With the server's clock behind, each write is stored a millisecond after the last.
    wait(-60_000);
    const restoreOlder = await server.backUp();
    for (const status of ['ready', 'archived']) {
      await phone.save('sermons', {id, status});
      await syncAll(phone);
    }
    const restoreNewer = await server.backUp();
    await restoreOlder();
    await phone.save('sermons', {id, notes: 'Between the restores'});
    await syncAll(phone);
    await restoreNewer();
    await syncAll(phone);
    expect(JSON.stringify(await phone.everything())).toContain(
      'Between the restores',
    );
  });

  test('a resent withdrawal that loses still stops a publish that never saw it', async () => {
    const {
      server,
      phone,
      tablet,
      id,
      edit,
      wait,
      addDevice,
      sermonOn,
      syncAll,
    } = await setUpPair({is_public: true});
    const laptop = await addDevice('Laptop');
    await syncAll(laptop);
    const restoreOlder = await server.backUp();
    await laptop.remove('sermons', id);
    wait();
    await edit(phone, {is_public: false});
    await syncAll(phone, tablet);
    const restoreNewer = await server.backUp();
    await edit(tablet, {is_public: true});
    await restoreOlder();
    await syncAll(laptop);
    await restoreNewer();
    await syncAll(laptop, tablet);
    expect((await sermonOn(tablet)).is_public).toBe(false);
  });

  test('a sermon purged since the backup is deleted again', async () => {
    const {server, phone, tablet, id, waitForPurge, sermonOn, syncAll} =
      await setUpPair({is_public: true});
    const restore = await server.backUp();
    await phone.remove('sermons', id);
    await syncAll(phone);
    await waitForPurge();
    await syncAll(phone, tablet);
    await restore();
    await syncAll(phone, tablet);
    expect(await sermonOn(tablet)).toMatchObject({
      deleted_at: expect.any(String),
      is_public: false,
    });
    await expectAgreement(phone, tablet);
  });

  test('a restore between the push and the pull loses nothing', async () => {
    const {server, phone, tablet, edit, sermonOn, syncAll} = await setUpPair();
    const restore = await server.backUp();
    await edit(phone, {notes: 'Acknowledged'});
    phone.network = onFirst('/sync/push', meanwhile(restore));
    await syncAll(phone, tablet);
    expect((await sermonOn(tablet)).notes).toBe('Acknowledged');
  });

  test('files are asked for again until that has been done, across a launch', async () => {
    const {server, addDevice, syncAll} = await setUpPair();
    const onEpochChange = jest.fn().mockRejectedValueOnce(new Error('Killed'));
    const device = await addDevice('Uploader', {onEpochChange});
    await syncAll(device);
    await (
      await server.backUp()
    )();
    await device.sync();
    await device.launch();
    await syncAll(device, device);
    expect(onEpochChange).toHaveBeenCalledTimes(2);
  });
});

test.each(['delete', 'edit'])(
  'a sermon deleted behind a bulk edit stays out of view when the %s is sent first',
  async (first) => {
    const {server, phone, tablet, id, wait, edit, sermonOn, syncAll} =
      await setUpPair({is_public: true});
    const restore = await server.backUp();
    await tablet.remove('sermons', id);
    wait();
    await phone.db.write((tx) =>
      setFields(tx, 'sermons', [id], {status: 'ready'}),
    );
    await syncAll(phone, tablet);
    await edit(phone, {notes: 'Unaware of the delete'});
    await restore();
    await syncAll(
      ...(first === 'delete' ? [tablet] : []),
      phone,
      tablet,
      phone,
    );
    expect(await sermonOn(phone)).toMatchObject({
      notes: 'Unaware of the delete',
      is_public: false,
    });
  },
);
