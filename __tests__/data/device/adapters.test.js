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
import NetInfo from '@react-native-community/netinfo';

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
    'SELECT * FROM notes, pragma_journal_mode, pragma_synchronous',
  );
  expect(rows).toEqual([{text: 'kept', journal_mode: 'wal', synchronous: 2}]);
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
