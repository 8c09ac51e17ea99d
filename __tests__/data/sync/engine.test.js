import {
  findUnsent,
  listRejected,
  summariseOutbox,
} from '../../../data/database/sync/outbox.js';
import {readSyncState} from '../../../data/database/sync/syncState.js';
import {createSync} from '../../../data/sync/createSync.js';
import {openCrashingConnection} from '../../../jest/crashingConnection.js';
import {
  at,
  DAY,
  expectAgreement,
  HOUR,
  loseAnswer,
  meanwhile,
  noSignal,
  onFirst,
  setUpPair,
  setUpSync,
} from '../../../jest/syncSuite.js';

const answerWith = (status, text) => async () => ({
  ok: status < 300,
  status,
  text: async () => text,
});

test('rule 1: an edit made on Monday and pushed on Friday reaches a device that pulled between', async () => {
  const {phone, tablet, edit, wait, sermonOn, syncAll} = await setUpPair();
  await edit(phone, {notes: 'Monday'});
  wait(2 * DAY);
  await tablet.addSermon({title: 'Wednesday'});
  await syncAll(tablet);
  wait(2 * DAY);
  await syncAll(phone, tablet);
  expect((await sermonOn(tablet)).notes).toBe('Monday');
});

describe('rule 3: a crash at any statement', () => {
  async function crashAtEachStatement(connection, device, attempt) {
    let isDone = false;
    let statements = 0;
    for (; !isDone; statements += 1) {
      connection.crashAfter(statements);
      const check = await attempt();
      await connection.recover();
      await device.launch();
      isDone = await check();
    }
    expect(statements).toBeGreaterThan(3);
  }

  test('leaves an edit saved and unsent, or neither', async () => {
    const {addDevice, id, syncAll} = await setUpPair();
    const connection = openCrashingConnection();
    const device = await addDevice('Fragile', {connection});
    await syncAll(device);
    await crashAtEachStatement(connection, device, async () => {
      await device.save('sermons', {id, notes: 'Saved'}).catch(() => {});
      return async () => {
        const isSaved = (await device.row('sermons', id)).notes === 'Saved';
        expect((await findUnsent(device.db, 'sermons', [id])).has(id)).toBe(
          isSaved,
        );
        return isSaved;
      };
    });
  });

  test('leaves a page stored with its cursor, or neither', async () => {
    const {addDevice, id} = await setUpPair();
    const connection = openCrashingConnection();
    const device = await addDevice('Fragile', {connection});
    await crashAtEachStatement(connection, device, async () => {
      await device.sync();
      return async () => {
        const isStored = Boolean(await device.row('sermons', id));
        expect(Boolean((await readSyncState(device.db)).cursor)).toBe(isStored);
        return isStored;
      };
    });
  });
});

describe('rule 11: a rejected row', () => {
  test('stays on the device with its reason, blocks nothing, and goes once it is mended', async () => {
    const {phone, tablet, id, edit, sermonOn, syncAll} = await setUpPair();
    await phone.save('scripture_refs', {
      id: 'bad',
      sermon_id: id,
      label: 'Psalm 200',
      chapter: 200,
    });
    await edit(phone, {notes: 'Behind it'});
    await syncAll(phone, tablet);
    expect((await sermonOn(tablet)).notes).toBe('Behind it');
    expect(await listRejected(phone.db)).toEqual([
      {
        table: 'scripture_refs',
        id: 'bad',
        code: 'invalid_row',
        message: 'chapter must be <= 150.',
      },
    ]);
    expect(await summariseOutbox(phone.db)).toMatchObject({
      count: 1,
      rejected: 1,
    });

    await phone.save('scripture_refs', {id: 'bad', chapter: 20});
    await syncAll(phone, tablet);
    await expectAgreement(phone, tablet);
  });

  test('with a taken slug can still switch the profile off', async () => {
    const {phone, wire, stranger, syncAll, visit} = await setUpPair();
    await (
      await stranger()
    ).send('public_profiles', {
      slug: 'taken',
      enabled: true,
      updated_at: at(0),
    });
    await phone.save('public_profiles', {
      id: wire.id,
      slug: 'anna',
      enabled: true,
    });
    await syncAll(phone);
    await phone.save('public_profiles', {id: wire.id, slug: 'taken'});
    await syncAll(phone);
    expect(await listRejected(phone.db)).toMatchObject([
      {code: 'slug_taken', message: 'That link name is in use.'},
    ]);
    expect(await visit('anna')).not.toBeNull();

    await phone.save('public_profiles', {id: wire.id, enabled: false});
    await syncAll(phone);
    expect(await phone.unsentCount()).toBe(0);
    expect(await visit('anna')).toBeNull();
    expect(await visit('taken')).not.toBeNull();
  });
});

describe('rule 12: an expired token', () => {
  test.each([
    ['no signal', noSignal, 'unreachable'],
    ['a lost answer', loseAnswer, 'unreachable'],
    ['a Wi-Fi sign-in page', answerWith(401, '<html>'), 'bad_answer'],
  ])('and %s during the refresh signs nobody out', async (_, meddle, code) => {
    const {phone, edit, wait, syncAll} = await setUpPair();
    await edit(phone, {notes: 'Waiting'});
    wait(2 * HOUR);
    phone.network = onFirst('/auth/refresh', meddle);
    expect((await phone.sync()).code).toBe(code);
    await syncAll(phone);
    expect(phone.refusals).toEqual([]);
    expect(await phone.unsentCount()).toBe(0);
  });

  test('is refreshed once for requests that meet it together', async () => {
    const {phone, wait} = await setUpPair();
    const paths = [];
    phone.network = (send, {path}) => paths.push(path) && send();
    wait(2 * HOUR);
    await Promise.all([phone.sync(), phone.api.request('/profile/slug/free')]);
    expect(paths.filter((path) => path === '/auth/refresh')).toHaveLength(1);
  });

  test("and the server's refusal keeps unsent work", async () => {
    const {server, phone, edit} = await setUpPair();
    await edit(phone, {notes: 'Waiting'});
    await server.db.deleteFrom('sessions').execute();
    expect((await phone.sync()).code).toBe('unauthorized');
    expect(phone.refusals).toEqual(['unauthorized']);
    expect(await phone.unsentCount()).toBe(1);
  });
});

test.each([
  ['the engine has stopped', (device) => device.engine.stop()],
  ['the API client has closed', (device) => device.api.close()],
])('rule 13: an answer is dropped once %s', async (_, signOut) => {
  const {addDevice} = await setUpPair();
  const device = await addDevice('Leaving');
  device.network = onFirst(
    '/sync/pull',
    meanwhile(() => signOut(device)),
  );
  await device.sync();
  expect(await device.rows('sermons')).toEqual([]);
  expect(device.errors).toEqual([]);
});

describe('rule 17', () => {
  test('syncs never overlap, and calls made during one share the next', async () => {
    const {phone, edit} = await setUpPair();
    const background = createSync({
      db: phone.db,
      api: phone.api,
      device: {id: 'Phone', name: 'Phone'},
    });
    const paths = [];
    let later;
    const record = onFirst(
      '/sync/pull',
      meanwhile(async () => {
        await edit(phone, {notes: 'During'});
        later = Promise.all([phone.sync(), phone.sync(), background.syncNow()]);
        await new Promise((resolve) => setTimeout(resolve, 20));
        paths.push('first sync ends');
      }),
    );
    phone.network = (send, request) =>
      paths.push(request.path.slice(6, 10)) && record(send, request);
    await phone.sync();
    await later;
    expect(paths).toEqual(['pull', 'first sync ends', 'push', 'pull', 'pull']);
  });

  test('a part can arrive before its sermon', async () => {
    const {wire, addDevice, syncAll} = await setUpSync();
    const phone = await addDevice('Phone');
    await wire.send('scripture_refs', {
      id: 'r',
      sermon_id: 's',
      label: 'Jude 3',
      updated_at: at(0),
    });
    await syncAll(phone);
    await wire.send('sermons', {id: 's', title: 'Contend', updated_at: at(0)});
    await syncAll(phone);
    expect(await phone.everything()).toMatchObject({
      sermons: [{id: 's'}],
      scripture_refs: [{sermon_id: 's'}],
    });
  });
});

describe('status', () => {
  test('keeps the last time and names the reason when a sync fails, and clears it after', async () => {
    const {phone, edit, syncAll} = await setUpPair();
    await edit(phone, {notes: 'Waiting'});
    await phone.launch();
    phone.network = noSignal;
    await phone.sync();
    expect(phone.statuses.at(-1)).toMatchObject({
      phase: 'idle',
      lastSyncedAt: at(0),
      problem: {code: 'unreachable', message: 'The server cannot be reached.'},
    });
    expect(phone.errors).toEqual([]);
    phone.network = null;
    await syncAll(phone);
    expect(phone.statuses.at(-1)).toMatchObject({
      done: 1,
      total: 1,
      lastSyncedAt: at(3000),
    });
  });

  test.each(['{}', `{"server_time": "${at(0)}", "results": []}`])(
    'an answer of %s acknowledges nothing',
    async (text) => {
      const {phone, edit} = await setUpPair();
      await edit(phone, {notes: 'Waiting'});
      phone.network = answerWith(200, text);
      expect((await phone.sync()).code).toBe('bad_answer');
      expect(await phone.unsentCount()).toBe(1);
      expect(phone.errors).toHaveLength(1);
    },
  );

  test('a full disk says so, and the pull resumes when there is room', async () => {
    const {phone, tablet, edit, syncAll} = await setUpPair();
    await edit(tablet, {manuscript: 'word '.repeat(90_000)});
    await syncAll(tablet);
    await phone.db.get('PRAGMA max_page_count = 1');
    expect((await phone.sync()).code).toBe('storage_full');
    await phone.db.get('PRAGMA max_page_count = 1000000');
    await syncAll(phone);
    await expectAgreement(phone, tablet);
  });
});
