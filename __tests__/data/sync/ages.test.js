import '../../../jest/simulation/nextRelease.js';
import {
  answerBetween,
  requestBetween,
  upgradeDevice,
} from '../../../jest/simulation/ages.js';
import {summariseOutbox} from '../../../data/database/sync/outbox.js';
import {toggleArchived} from '../../../data/database/sermons.js';
import {
  expectAgreement,
  setUpPair,
  setUpSync,
} from '../../../jest/syncSuite.js';
import {beginNewEpoch} from '../../../server/records/epoch.js';

/** Makes the device, or the server as it sees it, as old as `device.age`. */
function age(device, server, name) {
  device.age = name;
  device.network = async (send, {path, body, ...request}) =>
    answerBetween(
      [device.age],
      await server.transport(server.url + path, {
        ...request,
        body: requestBetween([device.age], body),
      }),
    );
}

const addRemark = (device, sermon_id) =>
  device.save('remarks', {id: 'remark', sermon_id, theme_id: 'any'});

test.each(['older', 'wholeRow'])(
  'a device that is %s keeps what it does not know, and fetches it once upgraded',
  async (name) => {
    const {server, phone, tablet, id, edit, sermonOn, syncAll} =
      await setUpPair();
    age(tablet, server, name);
    await edit(phone, {remark: 'New field'});
    await addRemark(phone, id);
    await syncAll(phone, tablet);
    await edit(tablet, {title: 'Retitled'});
    await syncAll(tablet, phone);
    expect(await sermonOn(phone)).toMatchObject({
      title: 'Retitled',
      remark: 'New field',
    });
    expect(await tablet.rows('remarks')).toEqual([]);

    await edit(tablet, {notes: 'Unsent at the upgrade'});
    await upgradeDevice(tablet);
    await syncAll(tablet, phone);
    expect(await sermonOn(tablet)).toMatchObject({
      remark: 'New field',
      notes: 'Unsent at the upgrade',
    });
    await expectAgreement(phone, tablet);
  },
);

test.each(['older', 'wholeRow'])(
  'a server that is %s gets what it can store, and the rest once upgraded',
  async (name) => {
    const {server, wire, addDevice, wait, syncAll} = await setUpSync();
    const [phone, tablet] = [
      await addDevice('Phone'),
      await addDevice('Tablet'),
    ];
    [phone, tablet].forEach((device) => age(device, server, name));
    const id = await phone.addSermon({title: 'Grace', manuscript: 'Whole'});
    await syncAll(phone, tablet);
    await phone.save('sermons', {id, title: 'Retitled', remark: 'New field'});
    await addRemark(phone, id);
    await syncAll(phone, tablet);
    await tablet.save('sermons', {id, notes: 'Pulled meanwhile'});
    wait();
    await syncAll(tablet, phone);
    expect(await wire.rows('sermons')).toMatchObject([
      {title: 'Retitled', manuscript: 'Whole'},
    ]);
    expect(await phone.row('sermons', id)).toMatchObject({
      remark: 'New field',
      notes: 'Pulled meanwhile',
    });
    expect(await summariseOutbox(phone.db)).toMatchObject({
      count: 2,
      heldBack: 2,
      rejected: 0,
    });

    phone.age = tablet.age = 'newest';
    await syncAll(phone, tablet);
    expect((await tablet.row('sermons', id)).remark).toBe('New field');
    await expectAgreement(phone, tablet);
  },
);

test('a sermon that a whole-row client archives gets its status back elsewhere', async () => {
  const {server, phone, tablet, id, edit, sermonOn, syncAll} = await setUpPair({
    status: 'ready',
  });
  age(tablet, server, 'wholeRow');
  await edit(tablet, {status: 'archived'});
  await syncAll(tablet, phone);
  await toggleArchived(phone.db, {id});
  expect((await sermonOn(phone)).status).toBe('ready');
});

test('an edit that was held back keeps its time', async () => {
  const {server, phone, tablet, edit, sermonOn, syncAll} = await setUpPair();
  age(phone, server, 'older');
  await edit(tablet, {remark: 'Earlier'});
  await edit(phone, {remark: 'Later'});
  await syncAll(phone);
  phone.age = 'newest';
  await syncAll(phone, tablet);
  expect((await sermonOn(tablet)).remark).toBe('Later');
});

test('an edit that was held back gains no later time from restores', async () => {
  const {server, phone, tablet, edit, sermonOn, syncAll} = await setUpPair();
  age(phone, server, 'older');
  await edit(phone, {remark: 'Earlier'});
  await edit(tablet, {remark: 'Later'});
  await edit(phone, {status: 'ready'});
  for (let loss = 0; loss < 2; loss += 1) {
    await server.db.deleteFrom('records').execute();
    await beginNewEpoch(server.db);
    await syncAll(phone);
  }
  phone.age = 'newest';
  await syncAll(phone, tablet, phone);
  expect((await sermonOn(phone)).remark).toBe('Later');
});
