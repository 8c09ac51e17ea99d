import {PassThrough} from 'node:stream';
import {change, fillLibrary, pngBytes} from '../../jest/httpClient.js';
import {
  countBlobs,
  dumpRows,
  emptyStorage,
  readFolder,
  refusal,
  serve,
  STORES,
  until,
} from '../../jest/serverSuite.js';
import {closeAccount} from '../../server/accounts/eraseAccounts.js';

test.each(STORES)(
  'nothing of the account is left in the database or on %s',
  async (store) => {
    const storage = await emptyStorage({store});
    const {guest, db, resetLinks} = await serve({
      storage,
      env: {AUTH_RATE_LIMIT: '10'},
    });
    const staying = await guest.signUp();
    await fillLibrary(staying, 'staying');
    const before = JSON.parse(await dumpRows(db));
    const leaving = await guest.signUp('leaving@example.org', 'leaving');
    await fillLibrary(leaving, 'leaving');
    await guest.call('POST', '/auth/reset', {email: leaving.user.email});
    await until(() => resetLinks.length);
    const traces = async () => {
      const all = [await dumpRows(db), ...readFolder(storage.DATA_DIR)].join();
      return ['leaving', leaving.user.id].filter((text) => all.includes(text));
    };
    expect(await traces()).toHaveLength(2);

    expect((await leaving.call('DELETE', '/account')).status).toBe(200);

    expect(await traces()).toEqual([]);
    expect(await countBlobs(storage)).toBe(2);
    expect(JSON.parse(await dumpRows(db))).toEqual({
      ...before,
      tries: expect.anything(),
      deleted_accounts: [{hash: expect.any(String)}],
    });
  },
);

test('other devices learn of it, and the e-mail and link name are free again', async () => {
  const {guest} = await serve();
  const phone = await guest.signUp();
  const {refresh_token, call} = await guest.signIn(phone.user.email);
  await fillLibrary(phone, 'ruth');
  await phone.call('DELETE', '/account');

  expect((await guest.call('GET', '/p/ruth')).status).toBe(404);
  const successor = await guest.signUp(phone.user.email);
  expect((await successor.pull()).rows).toEqual([]);
  await fillLibrary(successor, 'ruth');
  expect((await call('GET', '/sync/pull')).status).toBe(401);
  expect(
    await guest.call('POST', '/auth/refresh', {refresh_token}),
  ).toMatchObject(refusal(401, 'account_deleted'));
});

test('an upload that ends after the deletion is thrown away', async () => {
  const {guest, blobs, db} = await serve();
  const ruth = await guest.signUp();
  const body = new PassThrough();
  await ruth.announce('a', 3000);
  body.write(pngBytes(2000));
  const sending = ruth.call('PUT', '/files/a', body);
  await until(() =>
    db.selectFrom('loose_blobs').selectAll().executeTakeFirst(),
  );
  await ruth.call('DELETE', '/account');
  body.end(Buffer.alloc(1000));

  expect(await sending).toMatchObject(refusal(401, 'account_deleted'));
  expect(blobs.map.size).toBe(0);
});

test('files that the store fails to remove go at the next tidy-up', async () => {
  const {guest, blobs, tidyUp} = await serve();
  const ruth = await guest.signUp();
  await fillLibrary(ruth, 'ruth');
  jest.spyOn(blobs, 'remove').mockRejectedValueOnce(new Error('Store is down'));

  expect((await ruth.call('DELETE', '/account')).status).toBe(200);
  expect(blobs.map.size).toBe(2);
  await tidyUp();
  expect(blobs.map.size).toBe(0);
});

test('a large account that a crash left half erased is already gone, and the tidy-up finishes it', async () => {
  const {guest, db, tidyUp} = await serve();
  const ruth = await guest.signUp();
  await fillLibrary(ruth, 'ruth');
  const sermons = (count, manuscript) =>
    Array.from({length: count}, () =>
      change('sermons', {title: 'Grace', manuscript, is_public: true}),
    );
  await ruth.push([...sermons(600, ''), ...sermons(6, 'x'.repeat(500_000))]);
  await closeAccount(db, ruth.user.id);

  expect((await guest.call('GET', '/p/ruth')).status).toBe(404);
  expect((await ruth.call('GET', '/sync/pull')).status).toBe(401);
  await expect(guest.signIn(ruth.user.email)).rejects.toMatchObject({
    status: 401,
  });
  await guest.signUp(ruth.user.email);
  await tidyUp();
  expect(await dumpRows(db)).not.toContain(ruth.user.id);
});
