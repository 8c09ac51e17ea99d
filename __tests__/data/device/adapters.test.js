import NetInfo from '@react-native-community/netinfo';
import {once} from 'node:events';
import {createServer} from 'node:http';
import {ERROR_CODE, getGenericPassword} from 'react-native-keychain';
import {sendJson} from '../../../data/api/sendJson.js';
import {createPhone, discardPhones, switchPhone} from '../../../jest/phone.js';
import {
  registerHeadlessSync,
  scheduleBackgroundSync,
} from '../../../data/device/backgroundSync.js';
import {readDeviceName} from '../../../data/device/deviceName.js';
import {watchConnection} from '../../../data/device/network.js';
import {
  clearSecret,
  readSecret,
  saveSecret,
} from '../../../data/device/secrets.js';
import {openConnection} from '../../../data/device/sqlite.js';
import {transport} from '../../../data/device/transport.js';

let phone;
beforeEach(() => {
  phone = createPhone();
});
afterEach(discardPhones);

test('a database logs ahead, flushes every commit, and outlives its connection', async () => {
  const first = await openConnection('library.db');
  await first.execute('CREATE TABLE notes (text)');
  await first.execute('INSERT INTO notes VALUES (?)', ['kept']);
  await first.close();
  const second = await openConnection('library.db');
  const {rows} = await second.execute(
    'SELECT * FROM notes, pragma_journal_mode, pragma_synchronous, pragma_fullfsync',
  );
  expect(rows).toEqual([
    {text: 'kept', journal_mode: 'wal', synchronous: 2, fullfsync: 1},
  ]);
});

test('a secret stays on its phone until it is cleared', async () => {
  await saveSecret('token', 'abc');
  createPhone();
  expect(await readSecret('token')).toBeNull();
  switchPhone(phone);
  expect(await readSecret('token')).toBe('abc');
  await clearSecret('token');
  expect(await readSecret('token')).toBeNull();
});

test('the connection is probed at our own server, and only changes are told', async () => {
  const listener = jest.fn();
  const stop = watchConnection('https://sermons.example', listener);
  expect(NetInfo.configure.mock.lastCall[0].reachabilityUrl).toBe(
    'https://sermons.example/health',
  );
  await Promise.resolve();
  [true, false, false, true].forEach(phone.setOnline);
  stop();
  phone.setOnline(false);
  expect(listener.mock.calls.flat()).toEqual([true, false, true]);
});

test.each([
  ['Study tablet', 'Study tablet'],
  ['iPhone', 'iPhone 15'],
  ['unknown', 'iPhone 15'],
  ['📖'.repeat(300), '📖'.repeat(200)],
])('device name %#', async (name, expected) => {
  phone.name = name;
  expect(await readDeviceName()).toBe(expected);
});

test('a background turn ends even when the sync fails or runs out of time', async () => {
  const task = jest.fn().mockRejectedValue(new Error('failed'));
  const stop = scheduleBackgroundSync(task);
  registerHeadlessSync(task);
  await phone.runBackgroundFetch();
  await phone.runHeadlessTask();
  await phone.runBackgroundFetch({timeout: true});
  await phone.runHeadlessTask({timeout: true});
  expect(task).toHaveBeenCalledTimes(2);
  stop();
  expect(phone.runBackgroundFetch).toBeNull();
});

test('a secret whose key is lost is missing, and one behind a lock is not', async () => {
  getGenericPassword.mockRejectedValueOnce({code: ERROR_CODE.AUTH_INVALIDATED});
  expect(await readSecret('token')).toBeNull();
  const locked = {code: ERROR_CODE.AUTH_INTERACTION_NOT_ALLOWED};
  getGenericPassword.mockRejectedValueOnce(locked);
  await expect(readSecret('token')).rejects.toBe(locked);
});

test('a request is answered while timers are stopped, and can still time out', async () => {
  const server = createServer(
    (request, response) =>
      request.url === '/answers' && response.end('{"ok": true}'),
  );
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const ask = (path) =>
    sendJson(`http://127.0.0.1:${server.address().port}${path}`, {transport});
  jest.useFakeTimers({doNotFake: ['nextTick', 'setImmediate']});
  try {
    expect(await ask('/answers')).toEqual({ok: true});
    const unanswered = ask('/hangs');
    jest.advanceTimersByTime(30_000);
    await expect(unanswered).rejects.toMatchObject({code: 'timed_out'});
    phone.setOnline(false);
    await expect(ask('/answers')).rejects.toMatchObject({code: 'unreachable'});
  } finally {
    jest.useRealTimers();
    server.close().closeAllConnections();
  }
});
